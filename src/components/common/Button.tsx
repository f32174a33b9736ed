import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, usePalette, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface ButtonColors {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { label: 'onTone', fill: 'primary' },
  danger: { label: 'onTone', fill: 'danger' },
  tinted: { label: 'primary', fill: 'primaryTint' },
  outlined: { label: 'text', fill: 'surface', border: 'border' },
  plain: { label: 'secondaryText' },
  link: { label: 'primary' },
  onHeader: { label: 'onDark' },
  onStage: { label: 'onDark', fill: 'stageControl' },
  onBanner: { label: 'captureBanner', fill: 'onDark' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  shape?: 'block' | 'pill';
  icon?: IconName;
  isBusy?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  isBusy,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const colors: ButtonColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[
        styles[shape],
        colors.fill && { backgroundColor: palette[colors.fill] },
        colors.border && { borderWidth: 1, borderColor: palette[colors.border] },
      ]}
    >
      {isBusy ? (
        <Spinner color={colors.label} />
      ) : (
        icon && <Icon name={icon} size={shape === 'pill' ? 18 : 20} color={colors.label} />
      )}
      <AppText
        bold
        centered
        size={shape === 'pill' ? 'small' : 'body'}
        color={colors.label}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: 52,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  pill: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: RADIUS.round },
  label: { flexShrink: 1 },
});
