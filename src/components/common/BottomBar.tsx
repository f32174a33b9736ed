import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/theme';

export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { backgroundColor: palette.surface, borderTopWidth: 1, borderColor: palette.border },
}));
