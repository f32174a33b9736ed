import { getFirestore, Timestamp, type CollectionReference } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import { MAX_WRONG_CODE_COUNT, WRONG_CODE_WINDOW_MS } from '@protocol/limits';
import { getWrongCodesPath } from '@protocol/paths';
import { createRefusal } from './callable';

/** The caller controls every X-Forwarded-For entry, and so `rawRequest.ip`, except the last one. */
export function getClientAddress({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}

// One document per wrong code gives a sliding window, and simultaneous requests contend for no lock.
function getWrongCodesRef(counterId: string): CollectionReference {
  return getFirestore().collection(getWrongCodesPath(counterId));
}

export async function enforceWrongCodeLimit(counterId: string): Promise<void> {
  const snapshot = await getWrongCodesRef(counterId).where('expiresAt', '>', Timestamp.now()).count().get();
  if (snapshot.data().count >= MAX_WRONG_CODE_COUNT) {
    throw createRefusal(
      'rate_limited',
      `The client address reached MAX_WRONG_CODE_COUNT=${MAX_WRONG_CODE_COUNT}`,
    );
  }
}

export async function recordWrongCode(counterId: string): Promise<void> {
  await getWrongCodesRef(counterId).add({
    expiresAt: Timestamp.fromMillis(Date.now() + WRONG_CODE_WINDOW_MS),
  });
}
