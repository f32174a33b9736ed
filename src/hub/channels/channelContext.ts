import type { Firestore } from 'firebase/firestore';
import { getErrorCode, type ReportError } from '@/utils/errorReporter';
import type { ConnectionOptions } from '../hubClient';
import { createSnapshotListeners, type SnapshotListeners } from '../snapshotListeners';

export interface ChannelContext extends ConnectionOptions, SnapshotListeners {
  firestore: Firestore;
  /** A rejection handler that calls onPermissionDenied() for a denial, and rethrows every error. */
  detectDenial(error: unknown): never;
}

export function isPermissionDenied(error: unknown): boolean {
  return getErrorCode(error) === 'permission-denied';
}

export function createChannelContext(
  firestore: Firestore,
  options: ConnectionOptions,
  reportError: ReportError,
): ChannelContext {
  return {
    ...options,
    ...createSnapshotListeners({
      onError(error) {
        if (isPermissionDenied(error)) return options.onPermissionDenied();
        reportError('hub.listen', error);
        options.onListenerFailed();
      },
      onInvalidDocument: (error) => reportError('hub.parse', error),
    }),
    firestore,
    detectDenial(error) {
      if (isPermissionDenied(error)) options.onPermissionDenied();
      throw error;
    },
  };
}
