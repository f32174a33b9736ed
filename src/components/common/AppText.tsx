import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_SIZES,
  usePalette,
  type ColorName,
  type TextSize,
} from '@/theme';

interface AppTextProps extends TextProps {
  size?: TextSize;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
}

export function AppText({
  size = 'body',
  color = 'text',
  bold,
  centered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_SIZES[size],
        {
          color: palette[color],
          fontFamily: bold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular,
          includeFontPadding: false,
        },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
