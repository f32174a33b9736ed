import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_WIDTHS, SPACING } from '@/theme';
import { Button } from '../common/Button';

const QUICK_MESSAGES = [
  { key: 'raiseHand', icon: 'hand-left' },
  { key: 'done', icon: 'checkmark-circle' },
  { key: 'help', icon: 'help-buoy' },
  { key: 'noPicture', icon: 'eye-off' },
] as const;

export function QuickMessages({ onSend }: { onSend(text: string): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {QUICK_MESSAGES.map(({ key, icon }) => {
          const text = t(`messages.quick.${key}`);
          return (
            <Button
              key={key}
              shape="pill"
              variant="tinted"
              icon={icon}
              label={text}
              onPress={() => onSend(text)}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: MAX_WIDTHS.reading, alignSelf: 'center' },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
