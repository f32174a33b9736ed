import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, type View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { OVERLAY_LEVELS, OverlayContext, type OverlayStore } from '@/context/overlayContext';
import { useBackButton } from '@/hooks/useBackButton';
import { FocusLayer } from './FocusLayer';

function moveFocusTo(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Draws the open overlays above `children`. Only the front one receives focus and Back. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState<OverlayStore>(() => createStore(() => ({})));
  const overlays = sortBy(Object.entries(useStore(store)), [
    ([, { level }]) => OVERLAY_LEVELS.indexOf(level),
  ]);
  const frontOverlay = overlays.at(-1)?.[1];

  useBackButton(frontOverlay !== undefined, () => frontOverlay?.onRequestClose?.());

  return (
    <OverlayContext value={store}>
      <FocusLayer isCovered={frontOverlay !== undefined} style={styles.screens}>
        {children}
      </FocusLayer>
      {overlays.map(([id, overlay]) => (
        <FocusLayer
          key={id}
          ref={overlay === frontOverlay ? moveFocusTo : undefined}
          isCovered={overlay !== frontOverlay}
          role="dialog"
          aria-label={overlay.label}
          onAccessibilityEscape={overlay.onRequestClose}
          style={StyleSheet.absoluteFill}
        >
          {overlay.content}
        </FocusLayer>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
