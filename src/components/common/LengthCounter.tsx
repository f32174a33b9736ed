import { countCodePoints } from '@protocol/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function LengthCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const length = countCodePoints(text.trim());
  return (
    <AppText
      size="caption"
      bold={length > limit}
      color={length > limit ? 'danger' : 'secondaryText'}
      style={styles.counter}
    >
      {`${length} / ${limit}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { paddingRight: 14, textAlign: 'right' },
});
