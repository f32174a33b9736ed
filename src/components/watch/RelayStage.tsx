import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/context/appContext';
import { useHasFrame, useRelayState } from '@/hooks/useRelay';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { NameAvatar } from '../common/NameAvatar';
import { FrameView } from './FrameView';
import { StreamStatus } from './StreamStatus';

interface RelayStageProps {
  presenterName: string;
  isNotePanelOpen: boolean;
  onWriteNote(): void;
}

/** The controls have a row of their own, so they cover no part of the frame. */
export function RelayStage({
  presenterName: name,
  isNotePanelOpen,
  onWriteNote,
}: RelayStageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { exitRelay } = useServices().relay;
  const { isPaused, canExit } = useRelayState();
  const { hasLargeText } = useWindowLayout();
  const hasFrame = useHasFrame();
  const status = hasFrame ? 'paused' : 'waiting';
  const exitButton = canExit && (
    <Button
      shape={isNotePanelOpen ? 'pill' : 'block'}
      icon="exit-outline"
      label={t('watch.exit')}
      onPress={exitRelay}
    />
  );

  return (
    <View style={styles.fill}>
      <View style={[styles.controls, hasLargeText && styles.wrappingControls]}>
        <View style={styles.presenter}>
          <NameAvatar name={name} color="onDark" fill="brand" />
          <AppText bold color="onDark" numberOfLines={1} ellipsizeMode="middle" style={styles.presenterName}>
            {t('watch.presenter', { name })}
          </AppText>
        </View>
        {/* The note panel can leave too little height for a button in StreamStatus. */}
        {isNotePanelOpen ? (
          exitButton
        ) : (
          <Button
            shape="pill"
            variant="onStage"
            icon="create-outline"
            label={t('notes.write')}
            onPress={onWriteNote}
          />
        )}
      </View>
      <View style={styles.fill}>
        <FrameView label={t('watch.frameLabel', { name })} />
        {(!hasFrame || isPaused) && (
          <StreamStatus status={status} presenterName={name} isCompact={isNotePanelOpen}>
            {!isNotePanelOpen && exitButton}
          </StreamStatus>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  fill: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  wrappingControls: { flexWrap: 'wrap' },
  presenter: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 7,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.round,
    backgroundColor: palette.stageControl,
  },
  presenterName: { flexShrink: 1 },
}));
