import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { commandSchema } from '@protocol/commands';
import { getDocumentRef } from './shared/firestore';
import { endMembership, parseMembershipStatus, readMember } from './shared/memberships';
import { DEFAULT_OPTIONS } from './shared/options';

/** Idempotent, because an event can be delivered more than once. */
export const revokeKickedStudent = onDocumentCreated(
  { ...DEFAULT_OPTIONS, document: 'classes/{classId}/commands/{commandId}', retry: true },
  async (event) => {
    const command = commandSchema.safeParse(event.data?.data()).data;
    if (command?.type !== 'kick') return;

    const { classId } = event.params;
    await getFirestore().runTransaction(async (transaction) => {
      const membership = await transaction.get(getDocumentRef(classId, 'memberships', command.recipientId));
      if (parseMembershipStatus(membership) !== 'active') return;
      endMembership(transaction, await readMember(transaction, classId, command.recipientId), 'kicked');
    });
  },
);
