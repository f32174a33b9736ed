import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { AppText } from '../common/AppText';
import { LogoMark } from '../common/LogoMark';
import { SchoolbagButton } from './SchoolbagButton';

export function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={styles.header}>
      <View style={styles.logo}>
        <LogoMark width={26} />
      </View>
      <View style={styles.titles}>
        <AppText role="heading" bold size="title">
          {t('app.name')}
        </AppText>
        {!hasLargeText && (
          <AppText size="caption" color="secondaryText">
            {t('app.tagline')}
          </AppText>
        )}
      </View>
      <SchoolbagButton />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  logo: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.brand,
  },
  titles: { flex: 1 },
}));
