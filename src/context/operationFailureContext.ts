import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

export type ItemOperationName = 'open' | 'share' | 'rename' | 'delete' | 'retry';

type ShowOperationFailure = (operationName: ItemOperationName) => void;

/** The failure sheet belongs to AppShell, because a row can unmount while its operation runs or its failure shows. */
export const OperationFailureContext = createContext<ShowOperationFailure | null>(null);

export function useShowOperationFailure(): ShowOperationFailure {
  const showFailure = use(OperationFailureContext);
  invariant(showFailure, 'useShowOperationFailure() requires an OperationFailureContext provider');
  return showFailure;
}
