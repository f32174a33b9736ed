import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppContext } from '@/context/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useClassScanner } from '@/hooks/useClassScanner';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { ScanTarget } from './ScanTarget';

export function Viewfinder(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { QrScanner } = useAppContext().views;
  const isFocused = useIsFocused();
  const { error, isLookingUp, handleScan } = useClassScanner();
  const caption = error ? t(`join.errors.${error}`) : t(isLookingUp ? 'join.lookingUp' : 'join.scanHint');
  useAnnouncement(error || isLookingUp ? caption : null);

  return (
    <View style={styles.viewfinder}>
      {isFocused && <QrScanner onScan={handleScan} />}
      <ScanTarget />
      <View style={[styles.caption, error && styles.errorCaption]}>
        {isLookingUp && <Spinner color="onDark" />}
        {error && <Icon name="alert-circle" size={18} color="onDark" />}
        <AppText bold centered size="small" color="onDark" style={styles.captionText}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  viewfinder: {
    flexGrow: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.viewfinder,
  },
  caption: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: palette.stage,
  },
  errorCaption: { backgroundColor: palette.captureBanner },
  captionText: { flexShrink: 1 },
}));
