import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { Button } from '../common/Button';

export function SchoolbagButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useWindowLayout();
  return (
    <Button
      shape="pill"
      variant="outlined"
      icon={hasLargeText ? undefined : 'bag-handle-outline'}
      label={t('schoolbag.title')}
      onPress={() => navigation.navigate('Schoolbag')}
    />
  );
}
