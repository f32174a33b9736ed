import { parseClassCode, type ClassCode } from '@protocol/classCode';
import { useRef, useState } from 'react';
import type { JoinError } from '@/services/session/joinService';
import { useAutoDismiss } from './useAutoDismiss';
import { toStoredCodeError, useClassLookup } from './useClassLookup';

export type ScanError = JoinError | 'not_class_code' | 'stale_code';

export interface ClassScanner {
  isLookingUp: boolean;
  error: ScanError | null;
  handleScan(qrText: string): void;
}

export function useClassScanner(): ClassScanner {
  const { isLookingUp, lookUpClass } = useClassLookup();
  const [failure, setFailure] = useState<{ error: ScanError; qrText: string } | null>(null);
  // Wrong codes count toward a limit that the whole class shares, so a stale code in view is looked up only once.
  const staleQrText = useRef<string>(undefined);

  useAutoDismiss(failure, () => setFailure(null));

  function lookUpScannedClass({ classId, joinCode }: ClassCode, qrText: string): void {
    setFailure(null);
    lookUpClass({ classId, joinCode }, (error) => {
      if (error === 'invalid_code') staleQrText.current = qrText;
      setFailure({ error: toStoredCodeError(error), qrText });
    });
  }

  function handleScan(qrText: string): void {
    if (failure?.qrText === qrText) return;
    const classCode = parseClassCode(qrText);
    if (!classCode) setFailure({ error: 'not_class_code', qrText });
    else if (qrText === staleQrText.current) setFailure({ error: 'stale_code', qrText });
    else lookUpScannedClass(classCode, qrText);
  }

  return { isLookingUp, error: failure?.error ?? null, handleScan };
}
