import { createHash } from 'node:crypto';
import { getNameKey } from '@protocol/studentName';

const ID_LENGTH = 32;

function hashValues(...values: (string | null)[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, ID_LENGTH);
}

/** Classmates can see a `studentId`; the hash keeps them from deriving its `joinSecret`. */
export function getStudentId(classId: string, joinSecret: string): string {
  return hashValues(classId, joinSecret);
}

export function getNameHash(name: string): string {
  return hashValues(getNameKey(name));
}

/** `classId` is null for a lookup by host. */
export function getWrongCodeCounterId(clientAddress: string, classId: string | null): string {
  return hashValues(clientAddress, classId);
}
