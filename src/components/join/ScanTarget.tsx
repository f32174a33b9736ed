import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, RADIUS } from '@/theme';

const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

/** The four corner marks in the part of the viewfinder that the caption leaves free. */
export function ScanTarget(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <View style={styles.target}>
        {CORNER_ROTATIONS.map((rotate) => (
          <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
            <View style={styles.corner} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  area: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  target: { position: 'absolute', height: '76%', maxHeight: 360, aspectRatio: 1 },
  corner: {
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADIUS.card,
    borderColor: palette.onDark,
  },
}));
