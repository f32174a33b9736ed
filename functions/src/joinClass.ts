import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { callableSchemas, type CallableOutput } from '@protocol/callables';
import { nameReservationSchema, type MembershipStatus } from '@protocol/documents';
import { MAX_CLASS_SIZE, STUDENT_IDLE_TIMEOUT_MS } from '@protocol/limits';
import { getCollectionPath } from '@protocol/paths';
import { getNameError } from '@protocol/studentName';
import { createMembershipEndedRefusal, createRefusal, parseRequest } from './shared/callable';
import { findJoinableClass } from './shared/classLookup';
import { getStudentId } from './shared/documentIds';
import { getDocumentRef, tryCreateDocuments } from './shared/firestore';
import {
  createMembership,
  endMembership,
  getNameReservationRef,
  parseMembershipStatus,
  readMember,
  type Member,
} from './shared/memberships';
import { JOIN_OPTIONS } from './shared/options';
import { getClientAddress } from './shared/wrongCodeLimit';

export const joinClass = onCall(JOIN_OPTIONS, async (request): Promise<CallableOutput<'joinClass'>> => {
  const { classId, joinCode, name, joinSecret } = parseRequest(callableSchemas.joinClass.request, request);
  const studentId = getStudentId(classId, joinSecret);

  // An existing membership skips every other check, so a retry succeeds after the join code has changed.
  let status = parseMembershipStatus(await getDocumentRef(classId, 'memberships', studentId).get());
  if (status === null) {
    await findJoinableClass({ classId, joinCode }, getClientAddress(request));
    validateName(name);
    await enforceClassSizeLimit(classId, studentId);
    status = await addMember({ classId, studentId, name: name.trim() });
  }
  if (status !== 'active') throw createMembershipEndedRefusal(studentId, status);

  await ensureAuthUser(studentId);
  const token = await getAuth().createCustomToken(studentId, { role: 'student', classId });
  return { token, studentId };
});

function validateName(name: string): void {
  const nameError = getNameError(name);
  if (nameError) throw createRefusal('invalid_name', `name failed validation with nameError=${nameError}`);
}

/** Runs outside a transaction, where it would lock every heartbeat, so simultaneous joins can exceed the limit. */
async function enforceClassSizeLimit(classId: string, studentId: string): Promise<void> {
  const recentStudentsQuery = getFirestore()
    .collection(getCollectionPath(classId, 'students'))
    .where('lastSeenAt', '>', Timestamp.fromMillis(Date.now() - STUDENT_IDLE_TIMEOUT_MS));
  if ((await recentStudentsQuery.count().get()).data().count < MAX_CLASS_SIZE) return;

  // That count includes ended memberships, and this student if a simultaneous retry has committed.
  const { docs } = await recentStudentsQuery.get();
  const memberships = await getFirestore().getAll(
    ...docs.map(({ id }) => getDocumentRef(classId, 'memberships', id)),
  );
  const classmates = memberships.filter(
    (membership) => membership.id !== studentId && parseMembershipStatus(membership) === 'active',
  );
  if (classmates.length >= MAX_CLASS_SIZE) {
    throw createRefusal('class_full', `classId=${classId} reached MAX_CLASS_SIZE=${MAX_CLASS_SIZE}`);
  }
}

/** Tries a batch first, because simultaneous transactions on one unreserved name deadlock and retry for seconds. */
async function addMember(member: Member): Promise<MembershipStatus> {
  const batch = getFirestore().batch();
  createMembership(batch, member);
  return (await tryCreateDocuments(batch.commit())) ? 'active' : resolveJoinConflict(member);
}

function resolveJoinConflict(member: Member): Promise<MembershipStatus> {
  const { classId, studentId } = member;
  return getFirestore().runTransaction(async (transaction) => {
    // A simultaneous joinClass or leaveClass with the same joinSecret may have committed first.
    const status = parseMembershipStatus(
      await transaction.get(getDocumentRef(classId, 'memberships', studentId)),
    );
    if (status !== null) return status;

    const reservation = await transaction.get(getNameReservationRef(member));
    if (reservation.exists) {
      const nameOwnerId = nameReservationSchema.parse(reservation.data()).studentId;
      const nameOwner = await readMember(transaction, classId, nameOwnerId);
      if (Date.now() - nameOwner.lastSeenAt < STUDENT_IDLE_TIMEOUT_MS) {
        throw createRefusal('name_taken', `name is reserved by another student of classId=${classId}`);
      }
      endMembership(transaction, nameOwner, 'replaced');
    }
    createMembership(transaction, member);
    return 'active';
  });
}

/** Sign-in would create the user too, but that is limited to 100 users an hour per IP address. */
async function ensureAuthUser(uid: string): Promise<void> {
  try {
    await getAuth().createUser({ uid });
  } catch (error) {
    const isExistingUser = error instanceof FirebaseAuthError && error.code === 'auth/uid-already-exists';
    if (!isExistingUser) throw error;
  }
}
