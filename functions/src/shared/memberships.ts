import {
  FieldValue,
  getFirestore,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { membershipSchema, studentSchema, type MembershipStatus } from '@protocol/documents';
import { MAX_CHUNK_COUNT } from '@protocol/limits';
import { getChunksPath } from '@protocol/paths';
import { getNameHash } from './documentIds';
import { getDocumentRef } from './firestore';

export interface Member {
  classId: string;
  studentId: string;
  name: string;
}

type EndedStatus = Exclude<MembershipStatus, 'active'>;

/** A WriteBatch or a Transaction. */
interface DocumentWriter {
  create(documentRef: DocumentReference, data: object): unknown;
}

export function parseMembershipStatus(snapshot: DocumentSnapshot): MembershipStatus | null {
  return snapshot.exists ? membershipSchema.parse(snapshot.data()).status : null;
}

export function getNameReservationRef({ classId, name }: Member): DocumentReference {
  return getDocumentRef(classId, 'nameReservations', getNameHash(name));
}

export async function readMember(
  transaction: Transaction,
  classId: string,
  studentId: string,
): Promise<Member & { lastSeenAt: number }> {
  const snapshot = await transaction.get(getDocumentRef(classId, 'students', studentId));
  return { classId, studentId, ...studentSchema.parse(snapshot.data()) };
}

/** The commit fails with ALREADY_EXISTS when the name is reserved or the membership exists. */
export function createMembership(writer: DocumentWriter, member: Member): void {
  const { classId, studentId, name } = member;
  writer.create(getNameReservationRef(member), { studentId });
  writer.create(getDocumentRef(classId, 'memberships', studentId), { role: 'student', status: 'active' });
  writer.create(getDocumentRef(classId, 'students', studentId), {
    name,
    lastSeenAt: FieldValue.serverTimestamp(),
    lastMessageAt: null,
    lastMessageId: null,
  });
}

/** `member` must be active. `students/{studentId}` stays, because the teacher's inbox shows its name. */
export function endMembership(transaction: Transaction, member: Member, status: EndedStatus): void {
  const { classId, studentId } = member;
  transaction.update(getDocumentRef(classId, 'memberships', studentId), { status });
  transaction.delete(getNameReservationRef(member));
  transaction.delete(getDocumentRef(classId, 'frames', studentId));

  const chunksRef = getFirestore().collection(getChunksPath(classId, studentId));
  for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex++) {
    transaction.delete(chunksRef.doc(String(chunkIndex)));
  }
}
