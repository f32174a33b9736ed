import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/appContext';
import { Button } from '../common/Button';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

export function LeaveButton(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        shape="pill"
        variant="onHeader"
        icon="log-out-outline"
        label={t('classroom.leave')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon="log-out-outline"
          title={t('classroom.leaveTitle')}
          body={t('classroom.leaveBody')}
          confirmLabel={t('classroom.leaveConfirm')}
          onConfirm={session.leaveClass}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
