import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useIsCovered } from '@/components/common/FocusLayer';
import { Notice } from '@/components/common/Notice';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { StatusView } from '@/components/common/StatusView';
import { BrowserToolbar } from '@/components/links/BrowserToolbar';
import { useAppContext } from '@/context/appContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useBrowser } from '@/hooks/useBrowser';
import type { ScreenProps } from '@/navigation/routes';
import { createThemedStyles, SPACING } from '@/theme';

export function BrowserScreen({ route, navigation }: ScreenProps<'Browser'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { WebView } = useAppContext().views;
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const isInFront = isFocused && !isCovered;
  const browser = useBrowser(route.params.url, isInFront);
  useBackButton(isInFront && browser.canGoBack, browser.goBack);

  return (
    <ScreenFrame>
      <BrowserToolbar title={route.params.title} browser={browser} onClose={navigation.goBack} />
      {browser.hasBlockedNavigation && (
        <View style={styles.notice}>
          <Notice title={t('browser.errors.insecure')} onDismiss={browser.dismissBlockedNavigation} />
        </View>
      )}
      <View style={styles.page}>
        <View collapsable={false} aria-hidden={browser.error !== null} style={styles.page}>
          <WebView
            key={browser.webViewKey}
            {...browser.webViewProps}
            lackPermissionToDownloadMessage={t('browser.downloadRefused')}
          />
        </View>
        {browser.error && (
          <View style={[StyleSheet.absoluteFill, styles.errorPage]}>
            <StatusView
              icon="cloud-offline-outline"
              title={t('browser.errorTitle')}
              body={t(`browser.errors.${browser.error}`)}
            >
              <Button icon="refresh" label={t('browser.reload')} onPress={browser.reloadPage} />
            </StatusView>
          </View>
        )}
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  notice: { padding: SPACING.sm },
  page: { flex: 1 },
  errorPage: { backgroundColor: palette.background },
}));
