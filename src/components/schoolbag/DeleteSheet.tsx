import truncate from 'es-toolkit/compat/truncate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

const MAX_QUOTED_NAME_LENGTH = 24;

interface DeleteSheetProps {
  name: string;
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteSheet({ name, ...callbacks }: DeleteSheetProps): ReactNode {
  const { t } = useTranslation();
  const title = t('schoolbag.deleteTitle', {
    name: truncate(name, { length: MAX_QUOTED_NAME_LENGTH, omission: '…' }),
  });
  return (
    <ConfirmationSheet
      icon="trash-outline"
      title={title}
      body={t('schoolbag.deleteBody')}
      confirmLabel={t('common.delete')}
      {...callbacks}
    />
  );
}
