import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Browser } from '@/hooks/useBrowser';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '@/theme';
import { getHostname } from '@/utils/urls';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';

/** The web view reports no progress until the server responds. */
const MIN_VISIBLE_PROGRESS = 0.15;

interface BrowserToolbarProps {
  title: string;
  browser: Browser;
  onClose(): void;
}

export function BrowserToolbar({ title, browser, onClose }: BrowserToolbarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <IconButton icon="close" label={t('browser.close')} onPress={onClose} />
      <IconButton
        icon="arrow-back"
        label={t('browser.back')}
        disabled={!browser.canGoBack}
        onPress={browser.goBack}
      />
      <View style={styles.titles}>
        <AppText role="heading" bold centered numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.domain}>
          <Icon name="lock-closed" size={12} color="secondaryText" />
          {/* The end of a host name identifies the site, so a long one is truncated at the start. */}
          <AppText
            size="caption"
            color="secondaryText"
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.hostname}
          >
            {getHostname(browser.currentUrl)}
          </AppText>
        </View>
      </View>
      <IconButton icon="refresh" label={t('browser.reload')} onPress={browser.reloadPage} />
      {browser.progress < 1 && !browser.error && (
        <View style={styles.progress}>
          <ProgressBar
            label={t('browser.progressLabel')}
            progress={Math.max(browser.progress, MIN_VISIBLE_PROGRESS)}
            height={3}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  titles: { flex: 1, marginRight: MIN_TOUCH_SIZE },
  domain: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  hostname: { flexShrink: 1 },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
