import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PageColumn, type ColumnWidth } from './PageColumn';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  width?: ColumnWidth;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, width, children }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useWindowLayout();
  return (
    <PageColumn width={width} style={styles.header}>
      <View style={styles.backButton}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      </View>
      <View style={styles.titles}>
        <AppText role="heading" bold size={hasLargeText ? 'heading' : 'title'} numberOfLines={1}>
          {title}
        </AppText>
        {subtitle && (
          <AppText size="caption" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </PageColumn>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  backButton: { marginLeft: -SPACING.md },
  titles: { flex: 1, paddingRight: SPACING.sm },
});
