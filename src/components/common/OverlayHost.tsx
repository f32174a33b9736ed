import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { OVERLAY_LEVELS, OverlayContext, type OverlayStore } from '@/context/overlayContext';
import { useBackButton } from '@/hooks/useBackButton';

/** Draws the open overlays above `children`. Only the front one is exposed to screen readers and to Back. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState<OverlayStore>(() => createStore(() => ({})));
  const overlays = sortBy(Object.entries(useStore(store)), [
    ([, { level }]) => OVERLAY_LEVELS.indexOf(level),
  ]);
  const frontOverlay = overlays.at(-1)?.[1];

  useBackButton(frontOverlay !== undefined, () => frontOverlay?.onRequestClose?.());

  return (
    <OverlayContext value={store}>
      {/* Without collapsable={false}, toggling aria-hidden would reparent the native views below. */}
      <View collapsable={false} aria-hidden={frontOverlay !== undefined} style={styles.screens}>
        {children}
      </View>
      {overlays.map(([id, overlay]) => (
        <View
          key={id}
          collapsable={false}
          role="dialog"
          aria-label={overlay.label}
          aria-hidden={overlay !== frontOverlay}
          onAccessibilityEscape={overlay.onRequestClose}
          style={StyleSheet.absoluteFill}
        >
          {overlay.content}
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
