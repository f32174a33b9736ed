export type ClassCollection =
  | 'memberships'
  | 'nameReservations'
  | 'students'
  | 'presence'
  | 'commands'
  | 'acks'
  | 'messages'
  | 'links'
  | 'transfers'
  | 'frames';

export const CLASSES_PATH = 'classes';
export const JOIN_CODES_PATH = 'joinCodes';

export function getJoinCodePath(joinCode: string): string {
  return `${JOIN_CODES_PATH}/${joinCode}`;
}

export function getClassPath(classId: string): string {
  return `${CLASSES_PATH}/${classId}`;
}

export function getCollectionPath(classId: string, collection: ClassCollection): string {
  return `${getClassPath(classId)}/${collection}`;
}

export function getDocumentPath(classId: string, collection: ClassCollection, documentId: string): string {
  return `${getCollectionPath(classId, collection)}/${documentId}`;
}

export function getHubPresencePath(classId: string): string {
  return getDocumentPath(classId, 'presence', 'hub');
}

export function getAckPath(classId: string, commandId: string, studentId: string): string {
  return getDocumentPath(classId, 'acks', `${commandId}_${studentId}`);
}

export function getChunksPath(classId: string, studentId: string): string {
  return `${getDocumentPath(classId, 'frames', studentId)}/chunks`;
}

export function getWrongCodesPath(counterId: string): string {
  return `wrongCodeCounters/${counterId}/wrongCodes`;
}
