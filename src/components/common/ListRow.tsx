import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** In a narrower window, a badge beside the text would leave the title a few characters. */
const MIN_INLINE_BADGE_WIDTH = 360;

interface ListRowProps {
  leading: ReactNode;
  title: string;
  /** The lines below the title. */
  children?: ReactNode;
  badge?: ReactNode;
  hasChevron?: boolean;
  /** Buttons beside the pressable area. */
  actions?: ReactNode;
  disabled?: boolean;
  onPress?(): void;
  onLongPress?(): void;
}

export function ListRow({
  leading,
  title,
  children,
  badge,
  hasChevron,
  actions,
  ...pressProps
}: ListRowProps): ReactNode {
  const { hasLargeText } = useWindowLayout();
  const isBadgeBelow = useWindowDimensions().width < MIN_INLINE_BADGE_WIDTH || hasLargeText;
  const Content = pressProps.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Content {...pressProps} style={[styles.content, Boolean(actions) && styles.contentBeforeActions]}>
        {leading}
        <View style={styles.text}>
          <AppText bold numberOfLines={2} color={pressProps.disabled ? 'secondaryText' : 'text'}>
            {title}
          </AppText>
          {children}
          {isBadgeBelow && badge && <View style={styles.badgeLine}>{badge}</View>}
        </View>
        {!isBadgeBelow && badge}
        {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
      </Content>
      {actions}
    </View>
  );
}

interface RowDetailProps {
  children: string;
  color?: ColorName;
  /** Limits the text to one line, or two at a large text size. */
  truncated?: boolean;
}

export function RowDetail({ children, color = 'secondaryText', truncated }: RowDetailProps): ReactNode {
  const maxLineCount = useWindowLayout().hasLargeText ? 2 : 1;
  return (
    <AppText size="small" color={color} numberOfLines={truncated ? maxLineCount : undefined}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
  },
  contentBeforeActions: { paddingRight: SPACING.xs },
  text: { flex: 1 },
  badgeLine: { flexDirection: 'row', marginTop: SPACING.xs },
});
