import { useRef, useState } from 'react';
import { useAppContext } from '@/context/appContext';

export type ItemOperationName = 'open' | 'share' | 'rename' | 'delete' | 'retry';

export interface ItemOperation {
  failedOperation: ItemOperationName | null;
  /** Ignored while another operation runs, so a double tap opens one share sheet. */
  runOperation(name: ItemOperationName, operation: () => Promise<void>): void;
  dismissFailure(): void;
}

export function useItemOperation(): ItemOperation {
  const { reportError } = useAppContext();
  const [failedOperation, setFailedOperation] = useState<ItemOperationName | null>(null);
  const isRunning = useRef(false);

  return {
    failedOperation,
    async runOperation(name, operation) {
      if (isRunning.current) return;
      isRunning.current = true;
      try {
        await operation();
      } catch (error) {
        reportError(`schoolbag.${name}`, error);
        setFailedOperation(name);
      } finally {
        isRunning.current = false;
      }
    },
    dismissFailure: () => setFailedOperation(null),
  };
}
