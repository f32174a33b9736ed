import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/context/appContext';
import { useHasFrame, useRelayState } from '@/hooks/useRelay';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { NameAvatar } from '../common/NameAvatar';
import { FrameView } from './FrameView';

interface RelayStageProps {
  presenterName: string;
  /** A button for the bottom right corner. */
  action: ReactNode;
}

export function RelayStage({ presenterName: name, action }: RelayStageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPaused } = useRelayState();
  const hasFrame = useHasFrame();

  return (
    <View style={styles.stage}>
      <FrameView label={t('watch.frameLabel', { name })} />
      {!hasFrame && (
        <StreamStatus
          icon="hourglass-outline"
          title={t('watch.waitingTitle', { name })}
          body={t('watch.waitingBody')}
        />
      )}
      {hasFrame && isPaused && (
        <StreamStatus
          icon="pause-circle-outline"
          title={t('watch.pausedTitle')}
          body={t('watch.pausedBody')}
        />
      )}
      <View style={styles.presenter}>
        <NameAvatar name={name} color="onDark" fill="brand" />
        <AppText bold color="onDark" style={styles.presenterName}>
          {t('watch.presenter', { name })}
        </AppText>
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

function StreamStatus({ icon, title, body }: { icon: IconName; title: string; body: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { relay } = useServices();
  const { canExit } = useRelayState();
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View role="status" style={styles.status}>
        <Icon name={icon} size={40} color="onDarkSecondary" />
        <AppText bold centered size="heading" color="onDark">
          {title}
        </AppText>
        <AppText centered size="small" color="onDarkSecondary">
          {body}
        </AppText>
        {canExit && (
          <View style={styles.exitButton}>
            <Button icon="exit-outline" label={t('watch.exit')} onPress={relay.exitRelay} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  stage: { flex: 1, alignItems: 'flex-start', justifyContent: 'space-between', padding: SPACING.lg },
  presenter: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 7,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.stageControl,
  },
  presenterName: { flexShrink: 1 },
  action: { alignSelf: 'flex-end' },
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: palette.scrim,
  },
  status: {
    width: '100%',
    maxWidth: 360,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.stageControl,
  },
  exitButton: { marginTop: SPACING.sm },
}));
