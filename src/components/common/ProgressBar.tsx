import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, RADIUS } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  height?: number;
}

export function ProgressBar({ label, progress, height = 6 }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }), [percent]);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: palette.track },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: palette.primary },
}));
