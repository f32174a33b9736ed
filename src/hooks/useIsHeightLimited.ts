import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_FULL_LAYOUT_HEIGHT = 600;

/** True when the keyboard is visible or the window is shorter than MIN_FULL_LAYOUT_HEIGHT. */
export function useIsHeightLimited(): boolean {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return isKeyboardVisible || height < MIN_FULL_LAYOUT_HEIGHT;
}
