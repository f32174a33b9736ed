import { invariant } from 'es-toolkit';
import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';
import type { HubState } from '../client/hubController';
import type { ConnectedHub } from './connectHub';
import { showError } from './errorStore';

export const HubContext = createContext<ConnectedHub | null>(null);

export function useHub(): ConnectedHub {
  const hub = use(HubContext);
  invariant(hub, 'useHub() requires a HubContext provider.');
  return hub;
}

export function useHubState(): HubState {
  return useStore(useHub().controller.store);
}

/** Returns whether an action is pending, and a function that runs one and shows `failureMessage` if it rejects. */
export function useAction(failureMessage: string): [boolean, (action: () => Promise<unknown>) => void] {
  const [isPending, setIsPending] = useState(false);

  function runAction(action: () => Promise<unknown>): void {
    setIsPending(true);
    action()
      .catch((error: unknown) => showError(failureMessage, error))
      .finally(() => setIsPending(false));
  }

  return [isPending, runAction];
}
