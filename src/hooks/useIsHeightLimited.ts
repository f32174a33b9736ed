import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const MIN_FULL_LAYOUT_HEIGHT = 600;

/** Whether decoration should give way to controls, because the window is short or the keyboard is open. */
export function useIsHeightLimited(): boolean {
  const { height } = useWindowDimensions();
  return useKeyboardState(({ isVisible }) => isVisible) || height < MIN_FULL_LAYOUT_HEIGHT;
}
