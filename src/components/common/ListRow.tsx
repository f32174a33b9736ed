import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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
          {hasLargeText && <View style={styles.badgeLine}>{badge}</View>}
        </View>
        {!hasLargeText && badge}
        {hasChevron && <Icon name="chevron-forward" size={18} color="secondaryText" />}
      </Content>
      {actions}
    </View>
  );
}

interface RowDetailProps {
  children: string;
  color?: ColorName;
  /** Limits the text to one line. */
  truncated?: boolean;
}

export function RowDetail({ children, color = 'secondaryText', truncated }: RowDetailProps): ReactNode {
  return (
    <AppText size="small" color={color} numberOfLines={truncated ? 1 : undefined}>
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
  badgeLine: { flexDirection: 'row' },
});
