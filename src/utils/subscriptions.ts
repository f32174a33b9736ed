import type { StoreApi } from 'zustand/vanilla';

export type Unsubscribe = () => void;

export function combineUnsubscribes(...unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/**
 * The store equivalent of useEffect: runs `effect` for each non-null value of `selectValue`, the current one
 * included, and calls its cleanup when the value changes. `effect` must not change that value synchronously.
 */
export function runStoreEffect<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value | null,
  effect: (value: Value) => Unsubscribe | void,
): Unsubscribe {
  let currentValue: Value | null = null;
  let cleanUp: Unsubscribe | void;

  function applyValue(value: Value | null): void {
    if (value === currentValue) return;
    currentValue = value;
    cleanUp?.();
    cleanUp = value === null ? undefined : effect(value);
  }

  applyValue(selectValue(store.getState()));
  const unsubscribe = store.subscribe(() => applyValue(selectValue(store.getState())));
  return combineUnsubscribes(unsubscribe, () => applyValue(null));
}
