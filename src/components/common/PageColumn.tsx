import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_WIDTHS, SPACING } from '@/theme';

export type ColumnWidth = keyof typeof MAX_WIDTHS;

interface PageColumnProps extends ViewProps {
  width?: ColumnWidth;
}

/** A centered column with the page's horizontal padding. */
export function PageColumn({ width = 'page', style, ...viewProps }: PageColumnProps): ReactNode {
  const { gutter } = useWindowLayout();
  const dimensions = {
    maxWidth: MAX_WIDTHS[width],
    paddingHorizontal: width === 'page' ? gutter : SPACING.lg,
  };
  return <View style={[styles.column, dimensions, style]} {...viewProps} />;
}

export function ScrollingPageColumn({ style, ...columnProps }: PageColumnProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
      <PageColumn style={[styles.scrollingColumn, style]} {...columnProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1 },
  scrollingColumn: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xxl },
});
