import { useEffect, useEffectEvent } from 'react';

const AUTO_DISMISS_DELAY_MS = 6_000;

/** Calls `onDismiss` AUTO_DISMISS_DELAY_MS after `notice` becomes truthy. Another value restarts the delay. */
export function useAutoDismiss(notice: unknown, onDismiss: () => void): void {
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => handleTimeout(), AUTO_DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [notice]);
}
