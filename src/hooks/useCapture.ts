import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/context/appContext';
import type { CaptureState } from '@/services/capture/captureService';

export function useCaptureState(): CaptureState {
  return useStore(useServices().capture.store);
}

/** The id of the accepted capture command. It is set before the first frame, so private text is covered in time. */
export function useActiveCaptureId(): string | null {
  const state = useCaptureState();
  return state.status === 'starting' || state.status === 'capturing' ? state.command.id : null;
}

export function useElapsedSeconds(startedAt: number): number {
  const [now, setNow] = useState(startedAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, Math.round((now - startedAt) / 1_000));
}
