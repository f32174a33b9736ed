import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CameraPermission } from '@/device/deviceViews';
import { RADIUS, SPACING } from '@/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Headline } from '../common/Headline';

export function CameraPermissionCard({ permission }: { permission: CameraPermission }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Headline icon="camera-outline" title={t('join.camera.title')} body={t('join.camera.body')} />
      {permission.status === 'blocked' ? (
        <Button
          icon="settings-outline"
          label={t('join.camera.openSettings')}
          onPress={permission.openSettings}
        />
      ) : (
        <Button icon="camera-outline" label={t('join.camera.allow')} onPress={permission.requestPermission} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
});
