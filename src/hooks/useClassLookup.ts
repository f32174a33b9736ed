import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useServices } from '@/context/appContext';
import type { ClassQuery, JoinError } from '@/services/session/joinService';

export interface ClassLookup {
  isLookingUp: boolean;
  /** Opens the Name screen, or calls `onError`. Ignored while another lookup runs. */
  lookUpClass(query: ClassQuery, onError: (error: JoinError) => void): void;
}

export function useClassLookup(): ClassLookup {
  const { join } = useServices();
  const navigation = useNavigation();
  const [isLookingUp, setIsLookingUp] = useState(false);
  // The scanner can report a code again before the next render.
  const isLocked = useRef(false);

  async function lookUpClass(query: ClassQuery, onError: (error: JoinError) => void): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsLookingUp(true);
    const result = await join.findClass(query);
    isLocked.current = false;
    setIsLookingUp(false);
    if ('error' in result) onError(result.error);
    else if (navigation.isFocused()) navigation.navigate('Name', result.classDetails);
  }

  return { isLookingUp, lookUpClass };
}

/** A code that was scanned or stored cannot have a typing error, so `invalid_code` means that it has changed. */
export function toStoredCodeError(error: JoinError): JoinError | 'stale_code' {
  return error === 'invalid_code' ? 'stale_code' : error;
}
