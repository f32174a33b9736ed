import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/theme';
import { Headline, type HeadlineProps } from './Headline';

interface StatusViewProps extends HeadlineProps {
  /** What the student can do next. */
  children?: ReactNode;
}

/** Fills its parent with an empty or error state. */
export function StatusView({ children, ...headlineProps }: StatusViewProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <Headline {...headlineProps} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
});
