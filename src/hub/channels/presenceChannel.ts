import { hubPresenceSchema, membershipSchema, studentSchema } from '@protocol/documents';
import { getDocumentPath, getHubPresencePath } from '@protocol/paths';
import { doc, getDocFromServer, serverTimestamp, updateDoc } from 'firebase/firestore';
import type { PresenceChannel } from '../hubClient';
import type { ChannelContext } from './channelContext';

export function createPresenceChannel(context: ChannelContext): PresenceChannel {
  const { firestore, classId, studentId, listenToDocument, detectDenial } = context;
  const studentReference = doc(firestore, getDocumentPath(classId, 'students', studentId));
  const membershipReference = doc(firestore, getDocumentPath(classId, 'memberships', studentId));
  const hubReference = doc(firestore, getHubPresencePath(classId));

  return {
    async sendHeartbeat() {
      await updateDoc(studentReference, { lastSeenAt: serverTimestamp() }).catch(detectDenial);
      // The write and listen streams fail independently, and this read uses the listen stream.
      const snapshot = await getDocFromServer(studentReference).catch(detectDenial);
      return studentSchema.parse(snapshot.data()).lastSeenAt;
    },
    listenToHub: (onHubSeen, onUnreachable) =>
      listenToDocument(
        hubReference,
        hubPresenceSchema,
        ({ lastSeenAt }) => onHubSeen(lastSeenAt),
        onUnreachable,
      ),
    listenToMembership: (onStatus) =>
      listenToDocument(membershipReference, membershipSchema, ({ status }) => onStatus(status)),
  };
}
