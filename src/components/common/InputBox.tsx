import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, usePalette } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { UncontrolledInput, type UncontrolledInputProps } from './UncontrolledInput';

export interface InputBoxProps extends UncontrolledInputProps {
  icon: IconName;
  hasError?: boolean;
  trailing?: ReactNode;
}

export function InputBox({ icon, hasError, trailing, ...inputProps }: InputBoxProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Card
      style={[
        styles.box,
        isFocused && { borderColor: palette.primary },
        hasError && { borderColor: palette.danger },
      ]}
    >
      <Icon name={icon} size={20} color="secondaryText" />
      <UncontrolledInput
        {...inputProps}
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, borderRadius: RADIUS.control },
  input: { flex: 1, minHeight: 48, marginHorizontal: SPACING.sm },
});
