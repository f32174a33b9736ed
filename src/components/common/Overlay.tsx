import { omit } from 'es-toolkit';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayStore, type OverlayEntry } from '@/context/overlayContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface OverlayProps {
  label: string;
  level?: OverlayEntry['level'];
  /** Called by Android's Back. Without it, Back does nothing. */
  onRequestClose?(): void;
  children: ReactNode;
}

/** Renders `children` in OverlayHost: above every screen and, unlike a native modal, below the capture banner. */
export function Overlay({ label, level = 'default', onRequestClose, children }: OverlayProps): null {
  const store = useOverlayStore();
  const id = useId();
  useAnnouncement(label);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => store.setState((overlays) => omit(overlays, [id]), true);
  }, [store, id]);

  useLayoutEffect(() => {
    store.setState({ [id]: { label, level, onRequestClose, content: children } });
  }, [store, id, label, level, onRequestClose, children]);

  return null;
}
