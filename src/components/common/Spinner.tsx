import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette, type ColorName } from '@/theme';

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ color }: { color: ColorName }): ReactNode {
  const palette = usePalette();

  return <ActivityIndicator aria-hidden color={palette[color]} />;
}
