import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/theme';

export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaView edges={['bottom']} style={useStyles().bar}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { backgroundColor: palette.surface, borderTopWidth: 1, borderColor: palette.border },
}));
