import type { CaptureMode } from '@protocol/commands';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '@/context/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCaptureState, useElapsedSeconds } from '@/hooks/useCapture';
import { createThemedStyles, SPACING } from '@/theme';
import { formatElapsedTime } from '@/utils/formatting';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';

export function CaptureBanner(): ReactNode {
  const { t } = useTranslation();
  const state = useCaptureState();
  useAnnouncement(
    t(state.status === 'capturing' ? 'capture.banner' : 'capture.stopped'),
    t('capture.stopped'),
  );
  return (
    state.status === 'capturing' && (
      <ActiveBanner mode={state.command.payload.mode} startedAt={state.startedAt} />
    )
  );
}

/** It has no entrance animation, because it must be fully visible in the first frame that is sent. */
function ActiveBanner({ mode, startedAt }: { mode: CaptureMode; startedAt: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { capture } = useServices();
  const elapsedSeconds = useElapsedSeconds(startedAt);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
      <StatusBar style="light" />
      <Icon name="ellipse" size={12} color="onDark" />
      <View accessible style={styles.text}>
        <View style={styles.titleRow}>
          <AppText bold color="onDark">
            {t('capture.banner')}
          </AppText>
          <AppText role="timer" bold color="onDark">
            {formatElapsedTime(elapsedSeconds)}
          </AppText>
        </View>
        <AppText size="caption" color="onDark">
          {t(`capture.bannerAudience.${mode}`)}
        </AppText>
      </View>
      <Button
        shape="pill"
        variant="onBanner"
        label={t('capture.stop')}
        accessibilityLabel={t('capture.stopLabel')}
        onPress={capture.withdrawConsent}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.captureBanner,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
}));
