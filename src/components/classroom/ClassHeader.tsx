import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnectionState } from '@/hooks/useClassSession';
import type { ClassSession } from '@/services/models';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LogoMark } from '../common/LogoMark';
import { NameAvatar } from '../common/NameAvatar';
import { ClassTitle } from './ClassTitle';
import { LeaveButton } from './LeaveButton';

export function ClassHeader({ session }: { session: ClassSession }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const connectionState = useConnectionState();
  return (
    <View style={styles.header}>
      <View needsOffscreenAlphaCompositing style={styles.watermark}>
        <LogoMark width={120} />
      </View>
      <View style={styles.topRow}>
        <View style={styles.connection}>
          <Icon
            name="ellipse"
            size={9}
            color={connectionState === 'connected' ? 'onDarkSuccess' : 'onDarkWarning'}
          />
          <AppText bold size="caption" color="onDark">
            {t(`classroom.connection.${connectionState}`)}
          </AppText>
        </View>
        <LeaveButton />
      </View>
      <ClassTitle name={session.className} color="onDark" numberOfLines={3} />
      <View style={styles.student}>
        <NameAvatar name={session.displayName} color="brand" fill="onDark" />
        <AppText color="onDark" style={styles.studentName}>
          {session.displayName}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    overflow: 'hidden',
    gap: 6,
    padding: 20,
    paddingTop: 10,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.classHeader,
  },
  watermark: { position: 'absolute', right: SPACING.lg, bottom: -SPACING.md, opacity: 0.13 },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.lg,
  },
  connection: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: palette.onDarkFill,
  },
  student: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  studentName: { flex: 1 },
}));
