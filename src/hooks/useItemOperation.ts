import { useRef } from 'react';
import { useAppContext } from '@/context/appContext';
import { useShowOperationFailure, type ItemOperationName } from '@/context/operationFailureContext';

/** Ignored while another operation runs, so a double tap opens one share sheet. */
type RunOperation = (name: ItemOperationName, operation: () => Promise<void>) => void;

export function useItemOperation(): RunOperation {
  const { reportError } = useAppContext();
  const showFailure = useShowOperationFailure();
  const isRunning = useRef(false);

  return async (name, operation) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await operation();
    } catch (error) {
      reportError(`schoolbag.${name}`, error);
      showFailure(name);
    } finally {
      isRunning.current = false;
    }
  };
}
