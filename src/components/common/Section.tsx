import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme';
import { AppText } from './AppText';

export function SectionHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AppText role="heading" bold size="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SectionPlaceholder({ text }: { text: string }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.placeholder}>
      <AppText centered size="small" color="secondaryText">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
  placeholder: {
    paddingVertical: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.border,
    borderRadius: RADIUS.card,
  },
}));
