import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { StatusView } from '@/components/common/StatusView';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  // The error may have occurred during start-up.
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScreenFrame>
      <StatusView
        icon="construct-outline"
        tone="warning"
        title={t('app.crashTitle')}
        body={t('app.crashBody')}
      >
        <Button icon="refresh" label={t('app.restart')} onPress={resetErrorBoundary} />
      </StatusView>
    </ScreenFrame>
  );
}
