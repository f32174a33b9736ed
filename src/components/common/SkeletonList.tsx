import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { Card } from './Card';
import { CardGrid } from './CardGrid';
import { PageColumn } from './PageColumn';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4];

export function SkeletonList(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PageColumn accessible role="progressbar" aria-label={t('common.loading')}>
      <CardGrid>
        {ROW_OPACITIES.map((opacity) => (
          <Card key={opacity} style={[styles.row, { opacity }]}>
            <View style={styles.icon} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: '45%' }]} />
              <View style={[styles.line, { width: '75%' }]} />
            </View>
          </Card>
        ))}
      </CardGrid>
    </PageColumn>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  icon: { width: 48, height: 48, borderRadius: RADIUS.control, backgroundColor: palette.border },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.round, backgroundColor: palette.border },
}));
