import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTHS, SPACING } from '@/theme';

const HEADER_CLEARANCE = 68;

export function ToastArea({
  position,
  children,
}: {
  position: 'top' | 'bottom';
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const offset =
    position === 'top' ? { top: insets.top + HEADER_CLEARANCE } : { bottom: insets.bottom + SPACING.lg };
  return <View style={[styles.area, offset]}>{children}</View>;
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTHS.form,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
