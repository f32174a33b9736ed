import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsHeightLimited } from '@/hooks/useIsHeightLimited';
import { SPACING, type Tone } from '@/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import type { IconName } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListRow, RowDetail } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

interface FeatureTileProps {
  layout: 'row' | 'column';
  icon: IconName;
  tone: Tone;
  title: string;
  summary: string;
  badge?: string | null;
  onPress(): void;
}

export function FeatureTile({
  layout,
  icon,
  tone,
  title,
  summary,
  badge,
  onPress,
}: FeatureTileProps): ReactNode {
  const isHeightLimited = useIsHeightLimited();
  const iconBox = <IconBox icon={icon} tone={tone} />;
  const pill = badge && <Pill label={badge} tone={tone} />;
  const detail = <RowDetail truncated>{summary}</RowDetail>;

  if (layout === 'row') {
    return (
      <Card>
        <ListRow leading={iconBox} title={title} badge={pill} hasChevron onPress={onPress}>
          {detail}
        </ListRow>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={[styles.column, isHeightLimited && styles.shortColumn]}>
        {iconBox}
        <View>
          <AppText bold size="title">
            {title}
          </AppText>
          {detail}
        </View>
        <View style={styles.pill}>{pill}</View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  column: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.xxl, padding: SPACING.xl },
  shortColumn: { gap: SPACING.sm, paddingVertical: SPACING.md },
  pill: { position: 'absolute', top: SPACING.xl, right: SPACING.xl },
});
