import { NotoSansTC_400Regular } from '@expo-google-fonts/noto-sans-tc/400Regular';
import { NotoSansTC_700Bold } from '@expo-google-fonts/noto-sans-tc/700Bold';

export const FONT_ASSETS = { NotoSansTC_400Regular, NotoSansTC_700Bold };
export const FONT_FAMILIES = { regular: 'NotoSansTC_400Regular', bold: 'NotoSansTC_700Bold' };

export const TEXT_SIZES = {
  display: { fontSize: 28, lineHeight: 38 },
  title: { fontSize: 22, lineHeight: 30 },
  heading: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 21 },
  caption: { fontSize: 12, lineHeight: 18 },
  badge: { fontSize: 10, lineHeight: 14 },
};

export type TextSize = keyof typeof TEXT_SIZES;

export const MAX_FONT_SCALE = 2;
