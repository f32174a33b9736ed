import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, usePalette, type Tone } from '@/theme';
import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone: Tone;
  large?: boolean;
}

export function Pill({ label, tone, large }: PillProps): ReactNode {
  const palette = usePalette();

  return (
    <View style={[styles.pill, large && styles.large, { backgroundColor: palette[`${tone}Tint`] }]}>
      <AppText bold size={large ? 'small' : 'caption'} color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.round },
  large: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
