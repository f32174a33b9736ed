import { getFirestore, GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { getDocumentPath, type ClassCollection } from '@protocol/paths';

export function getDocumentRef(
  classId: string,
  collection: ClassCollection,
  documentId: string,
): DocumentReference {
  return getFirestore().doc(getDocumentPath(classId, collection, documentId));
}

/** Awaits a commit that contains `create()`. Returns false when one of those documents already exists. */
export async function tryCreateDocuments(commit: Promise<unknown>): Promise<boolean> {
  try {
    await commit;
    return true;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
