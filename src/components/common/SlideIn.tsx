import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 220;

interface SlideInProps extends ViewProps {
  /** The vertical offset at mount. Negative slides down from above. */
  fromOffset: number;
}

/** withTiming() skips the animation under Reduce Motion. */
export function SlideIn({ fromOffset, style, ...viewProps }: SlideInProps): ReactNode {
  const offset = useSharedValue(fromOffset);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }), [offset]);

  useEffect(
    () => offset.set(withTiming(0, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })),
    [offset],
  );

  return <Animated.View style={[style, offsetStyle]} {...viewProps} />;
}
