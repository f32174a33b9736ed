import { useCallback, useState } from 'react';
import { useActiveCaptureId } from './useCapture';

export interface PrivacyCover {
  isCovered(itemId: string): boolean;
  revealItem(itemId: string): void;
}

/** While the screen is shared, each item is covered until it is revealed. The next capture covers it again. */
export function usePrivacyCover(): PrivacyCover {
  const captureId = useActiveCaptureId();
  const [captureIdByRevealedItem, setCaptureIdByRevealedItem] = useState<Record<string, string | null>>({});

  return {
    isCovered: (itemId) => captureId !== null && captureIdByRevealedItem[itemId] !== captureId,
    revealItem: useCallback(
      (itemId) => setCaptureIdByRevealedItem((current) => ({ ...current, [itemId]: captureId })),
      [captureId],
    ),
  };
}
