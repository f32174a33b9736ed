import { getFirestore } from 'firebase-admin/firestore';
import type { CallableInput, CallableOutput } from '@protocol/callables';
import { classSchema, hubPresenceSchema, joinCodeDocumentSchema } from '@protocol/documents';
import { HUB_PRESENCE_TIMEOUT_MS } from '@protocol/limits';
import { getClassPath, getHubPresencePath, getJoinCodePath } from '@protocol/paths';
import { createRefusal } from './callable';
import { getWrongCodeCounterId } from './documentIds';
import { enforceWrongCodeLimit, recordWrongCode } from './wrongCodeLimit';

type ClassQuery = CallableInput<'findClass'>;
type ClassSummary = CallableOutput<'findClass'>;

async function readMatchingClass(query: ClassQuery): Promise<ClassSummary | null> {
  const codeSnapshot = await getFirestore().doc(getJoinCodePath(query.joinCode)).get();
  if (!codeSnapshot.exists) return null;

  const { classId } = joinCodeDocumentSchema.parse(codeSnapshot.data());
  const classSnapshot = await getFirestore().doc(getClassPath(classId)).get();
  if (!classSnapshot.exists) return null;

  const { name, hubHost, hubPort } = classSchema.parse(classSnapshot.data());
  const isMatch = 'classId' in query ? query.classId === classId : query.hubHost === hubHost;
  return isMatch ? { classId, className: name, hubHost, hubPort } : null;
}

async function isHubOnline(classId: string): Promise<boolean> {
  const snapshot = await getFirestore().doc(getHubPresencePath(classId)).get();
  if (!snapshot.exists) return false;
  return Date.now() - hubPresenceSchema.parse(snapshot.data()).lastSeenAt <= HUB_PRESENCE_TIMEOUT_MS;
}

/** Refuses with `rate_limited`, `invalid_code` or `hub_offline`, in that order. */
export async function findJoinableClass(query: ClassQuery, clientAddress: string): Promise<ClassSummary> {
  const counterId = getWrongCodeCounterId(clientAddress, 'classId' in query ? query.classId : null);
  await enforceWrongCodeLimit(counterId);

  const classSummary = await readMatchingClass(query);
  if (!classSummary) {
    await recordWrongCode(counterId);
    throw createRefusal('invalid_code', 'joinCode does not belong to the given classId or hubHost');
  }
  if (!(await isHubOnline(classSummary.classId))) {
    throw createRefusal(
      'hub_offline',
      `presence/hub was not updated within HUB_PRESENCE_TIMEOUT_MS=${HUB_PRESENCE_TIMEOUT_MS}`,
    );
  }
  return classSummary;
}
