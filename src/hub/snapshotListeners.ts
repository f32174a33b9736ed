import { onSnapshot, type DocumentReference, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import type { Unsubscribe } from '@/utils/subscriptions';
import type { WithId } from './hubClient';

export interface SnapshotListeners {
  listenToDocument<Value>(
    reference: DocumentReference,
    schema: z.ZodType<Value>,
    onValue: (value: Value) => void,
    onUnreachable?: () => void,
  ): Unsubscribe;
  /** An unchanged document keeps its object identity from one call of `onValues` to the next. */
  listenToQuery<Value>(
    query: Query,
    schema: z.ZodType<Value>,
    onValues: (values: WithId<Value>[]) => void,
  ): Unsubscribe;
}

// Without metadata changes, no snapshot marks the moment at which the server confirms cached data.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

interface ErrorHandlers {
  /** The listener has ended. */
  onError(error: unknown): void;
  /** The document failed its schema and is skipped. */
  onInvalidDocument(error: unknown): void;
}

/** The listeners deliver only data that the server has confirmed. */
export function createSnapshotListeners({ onError, onInvalidDocument }: ErrorHandlers): SnapshotListeners {
  return {
    listenToDocument: (reference, schema, onValue, onUnreachable) =>
      onSnapshot(reference, LISTEN_OPTIONS, {
        error: onError,
        next(snapshot) {
          if (snapshot.metadata.fromCache) return onUnreachable?.();
          if (!snapshot.exists()) return;
          const result = schema.safeParse(snapshot.data());
          if (result.success) onValue(result.data);
          else onInvalidDocument(result.error);
        },
      }),

    listenToQuery(query, schema, onValues) {
      const valuesById = new Map<string, WithId<z.infer<typeof schema>>>();
      return onSnapshot(query, LISTEN_OPTIONS, {
        error: onError,
        next(snapshot) {
          for (const { type, doc } of snapshot.docChanges(LISTEN_OPTIONS)) {
            valuesById.delete(doc.id);
            if (type === 'removed' || doc.metadata.hasPendingWrites) continue;
            const result = schema.safeParse(doc.data());
            if (result.success) valuesById.set(doc.id, { ...result.data, id: doc.id });
            else onInvalidDocument(result.error);
          }
          if (!snapshot.metadata.fromCache) {
            onValues(snapshot.docs.flatMap(({ id }) => valuesById.get(id) ?? []));
          }
        },
      });
    },
  };
}
