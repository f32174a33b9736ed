import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Overlay } from '@/components/common/Overlay';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { StatusView } from '@/components/common/StatusView';
import { useServices } from '@/context/appContext';
import { useClassSession, useSessionState } from '@/hooks/useClassSession';
import { SPACING } from '@/theme';

export function IdentityOverlay({ isInSchoolbag }: { isInSchoolbag: boolean }): ReactNode {
  const { t } = useTranslation();
  const { confirmIdentity, leaveClass } = useServices().session;
  const session = useClassSession();
  const isSuspended = useSessionState((state) => state.isSuspended);
  const needsConfirmation = useSessionState((state) => state.needsIdentityConfirmation);
  // The schoolbag belongs to the tablet, so work in it is not interrupted while an outage lasts.
  if (!session || !needsConfirmation || (isInSchoolbag && !isSuspended)) return null;

  const title = t('classroom.identity.title', { name: session.displayName });
  return (
    <Overlay level="identity" label={title}>
      <ScreenFrame>
        <StatusView
          icon="person"
          title={title}
          titleSize="title"
          body={t('classroom.identity.body', { className: session.className })}
        >
          <View style={styles.buttons}>
            <Button label={t('classroom.identity.confirm')} onPress={confirmIdentity} />
            <Button variant="outlined" label={t('classroom.identity.deny')} onPress={leaveClass} />
          </View>
        </StatusView>
      </ScreenFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  buttons: { width: '100%', maxWidth: 360, gap: SPACING.md },
});
