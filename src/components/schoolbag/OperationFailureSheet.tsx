import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemOperation } from '@/hooks/useItemOperation';
import { Button } from '../common/Button';
import { Headline } from '../common/Headline';
import { Sheet } from '../common/Sheet';

export function OperationFailureSheet({ operation }: { operation: ItemOperation }): ReactNode {
  const { t } = useTranslation();
  const { failedOperation, dismissFailure } = operation;
  if (!failedOperation) return null;

  const { title, body } = t(`schoolbag.failures.${failedOperation}`, { returnObjects: true });
  return (
    <Sheet label={title} onRequestClose={dismissFailure}>
      <Headline icon="alert-circle-outline" tone="warning" title={title} body={body} />
      <Button label={t('common.acknowledge')} onPress={dismissFailure} />
    </Sheet>
  );
}
