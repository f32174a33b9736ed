import { invariant } from 'es-toolkit';
import { createContext, use, type ReactNode } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** From back to front. Overlays of one level are stacked in the order in which they opened. */
export const OVERLAY_LEVELS = ['default', 'consent', 'identity'] as const;

export interface OverlayEntry {
  level: (typeof OVERLAY_LEVELS)[number];
  label: string;
  content: ReactNode;
  onRequestClose?: () => void;
}

export type OverlayStore = StoreApi<Record<string, OverlayEntry>>;

export const OverlayContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayContext);
  invariant(store, 'useOverlayStore() requires an OverlayHost ancestor');
  return store;
}
