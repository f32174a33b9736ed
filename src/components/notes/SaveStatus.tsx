import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const STATUS_ICONS = {
  saving: { name: 'ellipsis-horizontal-circle-outline', color: 'secondaryText' },
  saved: { name: 'checkmark-circle', color: 'success' },
  failed: { name: 'alert-circle', color: 'danger' },
} as const;

export function SaveStatus({ status }: { status: keyof typeof STATUS_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      <Icon {...STATUS_ICONS[status]} size={16} />
      <AppText size="caption" color={status === 'failed' ? 'danger' : 'secondaryText'}>
        {t(`notes.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginLeft: 'auto',
    marginRight: SPACING.sm,
  },
});
