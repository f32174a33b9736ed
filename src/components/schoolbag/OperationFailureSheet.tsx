import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemOperationName } from '@/context/operationFailureContext';
import { Button } from '../common/Button';
import { Headline } from '../common/Headline';
import { Sheet } from '../common/Sheet';

interface OperationFailureSheetProps {
  operationName: ItemOperationName;
  onDismiss(): void;
}

export function OperationFailureSheet({ operationName, onDismiss }: OperationFailureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { title, body } = t(`schoolbag.failures.${operationName}`, { returnObjects: true });
  return (
    <Sheet label={title} onRequestClose={onDismiss}>
      <Headline icon="alert-circle-outline" tone="warning" title={title} body={body} />
      <Button label={t('common.acknowledge')} onPress={onDismiss} />
    </Sheet>
  );
}
