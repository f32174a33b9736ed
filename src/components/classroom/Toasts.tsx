import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTHS, SPACING } from '@/theme';
import { CaptureNoticeToast } from '../capture/CaptureNoticeToast';
import { IncomingFileToast } from '../schoolbag/IncomingFileToast';

function ToastStack({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return (
    <View style={[styles.stack, style]}>
      <CaptureNoticeToast />
      <IncomingFileToast />
    </View>
  );
}

/** Floats over the bottom of the current screen. */
export function FloatingToasts(): ReactNode {
  const insets = useSafeAreaInsets();

  return <ToastStack style={{ position: 'absolute', bottom: insets.bottom + SPACING.sm }} />;
}

/** Takes a row of its own, in a screen where a floating toast would cover a field or a control. */
export function InlineToasts(): ReactNode {
  const isFocused = useIsFocused();

  return isFocused && <ToastStack />;
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTHS.form, paddingHorizontal: SPACING.md },
});
