import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';

interface TextFieldProps extends InputBoxProps {
  error: string | null;
}

export function TextField({ error, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText aria-hidden bold size="small">
        {inputProps.label}
      </AppText>
      <InputBox autoComplete="off" hasError={error !== null} {...inputProps} />
      {error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
