import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const STATUS_ICONS = { waiting: 'hourglass-outline', paused: 'pause-circle-outline' } as const;

interface StreamStatusProps {
  status: keyof typeof STATUS_ICONS;
  presenterName: string;
  /** Omits the icon and the explanation. */
  isCompact: boolean;
  children: ReactNode;
}

export function StreamStatus({ status, presenterName, isCompact, children }: StreamStatusProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`watch.${status}Title`, { name: presenterName });
  useAnnouncement(status === 'paused' ? title : null);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.scrim}
    >
      <View role="status" style={[styles.card, isCompact ? styles.compactCard : styles.fullCard]}>
        {!isCompact && <Icon name={STATUS_ICONS[status]} size={40} color="onDarkSecondary" />}
        <View style={styles.text}>
          <AppText bold centered size={isCompact ? 'body' : 'heading'} color="onDark">
            {title}
          </AppText>
          {!isCompact && (
            <AppText centered size="small" color="onDarkSecondary">
              {t(`watch.${status}Body`)}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    backgroundColor: palette.scrim,
  },
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.stageControl,
  },
  fullCard: { width: '100%', maxWidth: 320, paddingVertical: SPACING.xl },
  compactCard: { maxWidth: '100%', paddingVertical: SPACING.md },
  text: { alignSelf: 'stretch', gap: SPACING.xs },
}));
