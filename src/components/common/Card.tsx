import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADIUS } from '@/theme';

interface CardProps extends ViewProps {
  /** Stretches the card to the height of its neighbor in a grid row. */
  fillsCell?: boolean;
}

export function Card({ fillsCell, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, fillsCell && styles.stretched, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
  },
  stretched: { flexGrow: 1 },
}));
