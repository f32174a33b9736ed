import { onSnapshot, type DocumentReference, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import type { Unsubscribe } from '@/utils/subscriptions';
import type { WithId } from './hubClient';

export interface SnapshotListeners {
  listenToDocument<Value>(
    reference: DocumentReference,
    schema: z.ZodType<Value>,
    onValue: (value: Value) => void,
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

/**
 * The listeners deliver only data that the server has confirmed. A document that fails its schema is skipped
 * and passed to `onError`, as is an error that ends a listener.
 */
export function createSnapshotListeners(onError: (error: unknown) => void): SnapshotListeners {
  return {
    listenToDocument: (reference, schema, onValue) =>
      onSnapshot(reference, LISTEN_OPTIONS, {
        error: onError,
        next(snapshot) {
          if (snapshot.metadata.fromCache || !snapshot.exists()) return;
          const result = schema.safeParse(snapshot.data());
          if (result.success) onValue(result.data);
          else onError(result.error);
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
            else onError(result.error);
          }
          if (!snapshot.metadata.fromCache)
            onValues(snapshot.docs.flatMap(({ id }) => valuesById.get(id) ?? []));
        },
      });
    },
  };
}
