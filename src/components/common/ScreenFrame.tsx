import type { ReactNode } from 'react';
import { SafeAreaView, type Edges } from 'react-native-safe-area-context';
import { usePalette } from '@/theme';

/** For a screen whose bottom bar extends under the home indicator. */
export const EDGES_ABOVE_BOTTOM_BAR: Edges = ['top', 'left', 'right'];

export function ScreenFrame({ edges, children }: { edges?: Edges; children: ReactNode }): ReactNode {
  const palette = usePalette();

  return (
    <SafeAreaView edges={edges} style={{ flex: 1, backgroundColor: palette.background }}>
      {children}
    </SafeAreaView>
  );
}
