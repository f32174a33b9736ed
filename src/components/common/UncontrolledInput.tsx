import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, useWindowDimensions, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  TEXT_SIZES,
  usePalette,
} from '@/theme';
import { useTabIndex } from './FocusLayer';

export interface UncontrolledInputProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Pass the current text. It is read only when the native input mounts. */
  defaultValue?: string;
}

/** The app's only TextInput. On iOS, `value`, `maxLength` and a changing `defaultValue` interrupt Zhuyin composition. */
export function UncontrolledInput(props: UncontrolledInputProps): ReactNode {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  // React Native restores the initial text when the text's color or scale changes, so such a change remounts it.
  const appearanceKey = `${palette.text} ${fontScale}`;
  return <NativeInput key={props.defaultValue === undefined ? null : appearanceKey} {...props} />;
}

function NativeInput({ label, defaultValue, style, ...inputProps }: UncontrolledInputProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const tabIndex = useTabIndex();
  const [initialValue] = useState(defaultValue);
  return (
    <TextInput
      aria-label={label}
      tabIndex={tabIndex}
      defaultValue={initialValue}
      placeholderTextColor={palette.secondaryText}
      cursorColor={palette.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Android's full-screen editor in landscape would cover the capture banner.
      disableFullscreenUI
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: palette.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_SIZES.body.fontSize,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
