import { messageSchema } from '@protocol/documents';
import { getCollectionPath, getDocumentPath } from '@protocol/paths';
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import type { MessageChannel } from '../hubClient';
import { isPermissionDenied, type ChannelContext } from './channelContext';

export function createMessageChannel(context: ChannelContext): MessageChannel {
  const { firestore, classId, studentId, listenToQuery } = context;
  const messagesReference = collection(firestore, getCollectionPath(classId, 'messages'));
  const studentReference = doc(firestore, getDocumentPath(classId, 'students', studentId));

  async function isMessageStored(messageId: string): Promise<boolean> {
    const snapshot = await getDocFromServer(doc(messagesReference, messageId));
    return snapshot.exists() && !snapshot.metadata.hasPendingWrites;
  }

  return {
    async sendMessage(messageId, text) {
      try {
        await writeBatch(firestore)
          .set(doc(messagesReference, messageId), {
            studentId,
            sender: 'student',
            text,
            sentAt: serverTimestamp(),
          })
          .update(studentReference, { lastMessageAt: serverTimestamp(), lastMessageId: messageId })
          .commit();
      } catch (error) {
        // Messages are create-only, so the rules also deny a resend of a message that is already stored.
        if (!isPermissionDenied(error) || !(await isMessageStored(messageId))) throw error;
      }
    },
    listenToMessages: (messageCount, onMessages) =>
      listenToQuery(
        query(
          messagesReference,
          where('studentId', '==', studentId),
          orderBy('sentAt', 'desc'),
          limit(messageCount),
        ),
        messageSchema,
        onMessages,
      ),
  };
}
