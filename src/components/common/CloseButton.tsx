import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '@/theme';
import { IconButton } from './IconButton';

interface CloseButtonProps {
  color?: ColorName;
  onPress(): void;
}

export function CloseButton({ color = 'secondaryText', onPress }: CloseButtonProps): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="close" size={20} color={color} label={t('common.close')} onPress={onPress} />;
}
