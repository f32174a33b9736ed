import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../common/Pill';

/** The enclosing row is the button, so the whole row retries. */
export function RetryBadge(): ReactNode {
  const { t } = useTranslation();
  return <Pill large tone="primary" label={t('files.retry')} />;
}
