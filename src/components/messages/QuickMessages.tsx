import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsHeightLimited } from '@/hooks/useIsHeightLimited';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_WIDTHS, SPACING } from '@/theme';
import { Button } from '../common/Button';

const QUICK_MESSAGES = [
  { key: 'raiseHand', icon: 'hand-left' },
  { key: 'done', icon: 'checkmark-circle' },
  { key: 'help', icon: 'help-circle' },
  { key: 'noPicture', icon: 'eye-off' },
] as const;

/** Two rows on a phone that has the height for them, otherwise one row that scrolls. */
export function QuickMessages({ onSend }: { onSend(text: string): void }): ReactNode {
  const { t } = useTranslation();
  const { isTablet, hasLargeText } = useWindowLayout();
  const isHeightLimited = useIsHeightLimited();
  const hasTwoRows = !isHeightLimited && !isTablet && !hasLargeText;

  const buttons = QUICK_MESSAGES.map(({ key, icon }, index) => {
    const text = t(`messages.quick.${key}`);
    // With one icon, a phone's edge cuts through a button, which shows that the row scrolls.
    const hasIcon = hasTwoRows || isTablet || index === 0;
    return (
      <View key={key} style={hasTwoRows ? styles.gridCell : styles.rowCell}>
        <Button
          shape="pill"
          variant="tinted"
          icon={hasIcon ? icon : undefined}
          label={text}
          onPress={() => onSend(text)}
        />
      </View>
    );
  });

  if (hasTwoRows) return <View style={[styles.buttons, styles.grid]}>{buttons}</View>;
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.buttons, styles.row]}
      >
        {buttons}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: MAX_WIDTHS.reading, alignSelf: 'center' },
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCell: { flexGrow: 1, flexBasis: '40%' },
  row: { flexGrow: 1 },
  rowCell: { flexGrow: 1 },
});
