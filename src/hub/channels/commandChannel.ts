import { ackSchema, ALL_RECIPIENTS, commandSchema } from '@protocol/commands';
import { COMMAND_TTL_MS } from '@protocol/limits';
import { getAckPath, getCollectionPath } from '@protocol/paths';
import {
  collection,
  doc,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { CommandChannel } from '../hubClient';
import type { ChannelContext } from './channelContext';

export function createCommandChannel(context: ChannelContext): CommandChannel {
  const { firestore, classId, studentId, listenToQuery, getServerTime } = context;

  return {
    listenToCommands: (onCommands) =>
      listenToQuery(
        query(
          collection(firestore, getCollectionPath(classId, 'commands')),
          where('recipientId', 'in', [studentId, ALL_RECIPIENTS]),
          where('issuedAt', '>', Timestamp.fromMillis(getServerTime() - COMMAND_TTL_MS)),
          orderBy('issuedAt'),
        ),
        commandSchema,
        (commands) => onCommands(commands.filter(({ expiresAt }) => expiresAt > getServerTime())),
      ),
    listenToAcks: (onAcks) =>
      listenToQuery(
        query(collection(firestore, getCollectionPath(classId, 'acks')), where('studentId', '==', studentId)),
        ackSchema,
        onAcks,
      ),
    writeAck: async (commandId, status) =>
      setDoc(doc(firestore, getAckPath(classId, commandId, studentId)), {
        commandId,
        studentId,
        status,
        updatedAt: serverTimestamp(),
        expiresAt: Timestamp.fromMillis(getServerTime() + COMMAND_TTL_MS),
      }),
  };
}
