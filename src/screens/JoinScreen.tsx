import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ScrollingPageColumn } from '@/components/common/PageColumn';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { BrandHeader } from '@/components/join/BrandHeader';
import { RecentClassList } from '@/components/join/RecentClassList';
import { ScannerPane } from '@/components/join/ScannerPane';
import { useServices } from '@/context/appContext';
import { useSessionState } from '@/hooks/useClassSession';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/theme';

/** The height of the brand header and the page's vertical padding. */
const PAGE_CHROME_HEIGHT = 108;

export function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useServices();
  const removalReason = useSessionState((state) => state.removalReason);
  const { isTablet, isLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const hasTwoPanes = isTablet && isLandscape;
  const scannerStyle = hasTwoPanes
    ? [styles.scannerPane, { minHeight: height - insets.top - insets.bottom - PAGE_CHROME_HEIGHT }]
    : { minHeight: isTablet ? 520 : 340 };

  const removalNotice = removalReason && (
    <Notice
      icon="information-circle"
      title={t(`join.removal.${removalReason}`)}
      body={t('join.removal.body')}
      onDismiss={session.dismissRemovalNotice}
    />
  );

  return (
    <ScreenFrame>
      <ScrollingPageColumn>
        <BrandHeader />
        {!hasTwoPanes && removalNotice}
        <View style={hasTwoPanes ? styles.twoPanes : styles.stack}>
          <View style={scannerStyle}>
            <ScannerPane />
          </View>
          <View style={[styles.stack, hasTwoPanes && styles.detailsPane]}>
            {hasTwoPanes && removalNotice}
            {isTablet && (
              <View style={styles.introduction}>
                <AppText role="heading" bold size="display">
                  {t('join.title')}
                </AppText>
                <AppText color="secondaryText">{t('join.instructions')}</AppText>
              </View>
            )}
            <Button
              variant="outlined"
              icon="keypad"
              label={t('join.manualEntry')}
              onPress={() => navigation.navigate('ManualEntry')}
            />
            <RecentClassList />
          </View>
        </View>
      </ScrollingPageColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  twoPanes: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xxl },
  scannerPane: { flex: 3 },
  detailsPane: { flex: 2 },
  introduction: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
