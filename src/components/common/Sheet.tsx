import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createThemedStyles, MAX_WIDTHS, RADIUS, SPACING } from '@/theme';
import { Overlay, type OverlayProps } from './Overlay';
import { SlideIn } from './SlideIn';

interface SheetProps extends OverlayProps {
  /** A tap outside the sheet does not close it. */
  requiresAnswer?: boolean;
}

/** A bottom sheet on a phone, and a centered dialog on a tablet. */
export function Sheet({ requiresAnswer, children, ...overlayProps }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowLayout();
  return (
    <Overlay {...overlayProps}>
      <View style={[styles.scrim, isTablet && styles.dialogScrim, { paddingTop: insets.top + SPACING.lg }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requiresAnswer ? undefined : overlayProps.onRequestClose}
          style={StyleSheet.absoluteFill}
        />
        <SlideIn
          fromOffset={isTablet ? 24 : 240}
          style={[styles.panel, isTablet ? styles.dialog : { paddingBottom: insets.bottom }]}
        >
          {!isTablet && <View style={styles.handle} />}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </SlideIn>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  dialogScrim: { justifyContent: 'center', paddingBottom: SPACING.lg },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTHS.form,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  dialog: { padding: SPACING.xs, borderWidth: 1, borderColor: palette.border, borderRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACING.md,
    marginBottom: -SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: palette.track,
  },
  content: { gap: SPACING.lg, padding: 20 },
}));
