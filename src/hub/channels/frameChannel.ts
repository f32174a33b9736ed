import { chunkSchema, frameStatusSchema } from '@protocol/frames';
import { FRAME_TTL_MS, MAX_CHUNK_COUNT } from '@protocol/limits';
import { getChunksPath, getDocumentPath } from '@protocol/paths';
import {
  collection,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import type { FrameChannel } from '../hubClient';
import type { ChannelContext } from './channelContext';

export function createFrameChannel(context: ChannelContext): FrameChannel {
  const { firestore, classId, studentId, listenToDocument, listenToQuery, detectDenial } = context;
  const frameReference = doc(firestore, getDocumentPath(classId, 'frames', studentId));
  const chunksReference = collection(firestore, getChunksPath(classId, studentId));

  function getExpiresAt(): Timestamp {
    return Timestamp.fromMillis(context.getServerTime() + FRAME_TTL_MS);
  }

  return {
    async writeChunks(chunks, obsoleteChunkIds = []) {
      const batch = writeBatch(firestore);
      for (const { id, ...chunk } of chunks) {
        batch.set(doc(chunksReference, id), { ...chunk, expiresAt: getExpiresAt() });
      }
      for (const id of obsoleteChunkIds) batch.delete(doc(chunksReference, id));
      await batch.commit().catch(detectDenial);
    },
    async writeFrameStatus({ requestId, mode }) {
      const frameStatus = { requestId, mode, updatedAt: serverTimestamp(), expiresAt: getExpiresAt() };
      await setDoc(frameReference, frameStatus).catch(detectDenial);
    },
    async deleteFrame() {
      const batch = writeBatch(firestore);
      for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex += 1) {
        batch.delete(doc(chunksReference, String(chunkIndex)));
      }
      // The batch already uses all of its rule lookups, so the frame document is a separate write.
      await Promise.all([batch.commit(), deleteDoc(frameReference)]);
    },
    listenToChunks: (presenterId, onChunks) =>
      listenToQuery(
        query(collection(firestore, getChunksPath(classId, presenterId)), where('mode', '==', 'presenting')),
        chunkSchema,
        onChunks,
      ),
    listenToFrameStatus: (presenterId, onStatus) =>
      listenToDocument(
        doc(firestore, getDocumentPath(classId, 'frames', presenterId)),
        frameStatusSchema,
        onStatus,
      ),
  };
}
