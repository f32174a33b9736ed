import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme';

/** Two overlapping screens, in white. */
export function LogoMark({ width }: { width: number }): ReactNode {
  const styles = useStyles();
  const screenShape = { width: width * 0.74, height: width * 0.58, borderRadius: width * 0.16 };
  return (
    <View style={{ width, height: width * 0.84 }}>
      <View style={[screenShape, styles.backScreen, { borderWidth: width * 0.085 }]} />
      <View style={[screenShape, styles.frontScreen]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backScreen: { borderColor: palette.onDark, opacity: 0.6 },
  frontScreen: { position: 'absolute', right: 0, bottom: 0, backgroundColor: palette.onDark },
}));
