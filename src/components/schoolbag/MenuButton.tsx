import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';

export function MenuButton({ name, onPress }: { name: string; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="ellipsis-vertical"
      size={18}
      color="secondaryText"
      label={t('schoolbag.moreActions', { name })}
      onPress={onPress}
    />
  );
}
