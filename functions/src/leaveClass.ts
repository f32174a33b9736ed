import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { callableSchemas, type CallableOutput } from '@protocol/callables';
import { getClassPath } from '@protocol/paths';
import { parseRequest } from './shared/callable';
import { getStudentId } from './shared/documentIds';
import { getDocumentRef } from './shared/firestore';
import { endMembership, parseMembershipStatus, readMember } from './shared/memberships';
import { DEFAULT_OPTIONS } from './shared/options';

export const leaveClass = onCall(DEFAULT_OPTIONS, async (request): Promise<CallableOutput<'leaveClass'>> => {
  const { classId, joinSecret } = parseRequest(callableSchemas.leaveClass.request, request);
  const classSnapshot = await getFirestore().doc(getClassPath(classId)).get();
  if (!classSnapshot.exists) return {};

  const studentId = getStudentId(classId, joinSecret);
  const membershipRef = getDocumentRef(classId, 'memberships', studentId);
  await getFirestore().runTransaction(async (transaction) => {
    const status = parseMembershipStatus(await transaction.get(membershipRef));
    if (status === 'active') {
      endMembership(transaction, await readMember(transaction, classId, studentId), 'left');
    } else if (status === null) {
      // A joinClass with this joinSecret may still be in flight. The tombstone keeps it from reserving the name.
      transaction.create(membershipRef, { role: 'student', status: 'left' });
    }
  });
  return {};
});
