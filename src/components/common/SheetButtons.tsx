import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';
import { Button } from './Button';

export interface SheetButtonsProps {
  confirmLabel: string;
  confirmVariant?: 'primary' | 'danger';
  onConfirm(): void;
  onCancel(): void;
}

export function SheetButtons({
  confirmLabel,
  confirmVariant,
  onConfirm,
  onCancel,
}: SheetButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.button}>
        <Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />
      </View>
      <View style={styles.button}>
        <Button variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
  button: { flex: 1 },
});
