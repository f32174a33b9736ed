import { useWindowDimensions } from 'react-native';
import { SPACING, TABLET_MIN_WIDTH } from '@/theme';

const LARGE_TEXT_MIN_FONT_SCALE = 1.5;

export interface WindowLayout {
  isTablet: boolean;
  isLandscape: boolean;
  hasLargeText: boolean;
  /** The horizontal padding of a page. */
  gutter: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= TABLET_MIN_WIDTH;
  return {
    isTablet,
    isLandscape: width > height,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
    gutter: isTablet ? SPACING.xxxl : SPACING.lg,
  };
}
