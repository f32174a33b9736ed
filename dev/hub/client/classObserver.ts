import {
  collection,
  doc,
  onSnapshot,
  orderBy,
  query,
  type Firestore,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';
import type { ZodType } from 'zod';
import type { WithId } from '@/hub/hubClient';
import { combineUnsubscribes } from '@/utils/subscriptions';
import { ackSchema, commandSchema, type Ack, type HubCommand } from '@protocol/commands';
import {
  hubPresenceSchema,
  linkSchema,
  membershipSchema,
  messageSchema,
  studentSchema,
  transferSchema,
  type LinkDocument,
  type MembershipStatus,
  type MessageDocument,
  type TransferDocument,
} from '@protocol/documents';
import { chunkSchema, type ChunkDocument } from '@protocol/frames';
import { getChunksPath, getCollectionPath, getHubPresencePath, type ClassCollection } from '@protocol/paths';

export interface RosterEntry {
  studentId: string;
  name: string;
  status: MembershipStatus;
  /** Server time, in epoch milliseconds. */
  lastSeenAt: number;
}

type Listener<Item> = (items: Item[]) => void;

/** Each observe method calls `listener` with the current value, at first and after every change. */
export interface ClassObserver {
  /** Includes students whose membership has ended. */
  observeRoster(listener: Listener<RosterEntry>): Unsubscribe;
  observeCommands(listener: Listener<HubCommand>): Unsubscribe;
  observeAcks(listener: Listener<Ack>): Unsubscribe;
  observeMessages(listener: Listener<WithId<MessageDocument>>): Unsubscribe;
  observeLinks(listener: Listener<WithId<LinkDocument>>): Unsubscribe;
  observeTransfers(listener: Listener<WithId<TransferDocument>>): Unsubscribe;
  observeChunks(studentId: string, listener: Listener<WithId<ChunkDocument>>): Unsubscribe;
  /** The server time of the last stored presence heartbeat, in epoch milliseconds. */
  observeHubTime(listener: (hubTime: number) => void): Unsubscribe;
  waitForMembershipEnd(studentId: string): Promise<void>;
}

export function createClassObserver(
  firestore: Firestore,
  classId: string,
  onError: (error: unknown) => void,
): ClassObserver {
  function getCollection(name: ClassCollection): Query {
    return collection(firestore, getCollectionPath(classId, name));
  }

  function observeQuery<Data>(
    source: Query,
    schema: ZodType<Data>,
    listener: Listener<WithId<Data>>,
  ): Unsubscribe {
    return onSnapshot(
      source,
      ({ docs }) =>
        listener(
          docs.map((snapshot) => ({
            ...schema.parse(snapshot.data({ serverTimestamps: 'estimate' })),
            id: snapshot.id,
          })),
        ),
      onError,
    );
  }

  function observeRoster(listener: Listener<RosterEntry>): Unsubscribe {
    let students: WithId<{ name: string; lastSeenAt: number }>[] = [];
    let statusById = new Map<string, MembershipStatus>();

    function emitRoster(): void {
      listener(
        students.flatMap(({ id, name, lastSeenAt }) => {
          const status = statusById.get(id);
          return status ? [{ studentId: id, name, status, lastSeenAt }] : [];
        }),
      );
    }

    return combineUnsubscribes(
      observeQuery(getCollection('students'), studentSchema, (documents) => {
        students = documents;
        emitRoster();
      }),
      observeQuery(getCollection('memberships'), membershipSchema, (documents) => {
        statusById = new Map(documents.map(({ id, status }) => [id, status]));
        emitRoster();
      }),
    );
  }

  function waitForMembershipEnd(studentId: string): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = observeRoster((roster) => {
        if (!roster.some((student) => student.studentId === studentId && student.status !== 'active')) return;
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    observeRoster,
    waitForMembershipEnd,
    observeCommands: (listener) =>
      observeQuery(query(getCollection('commands'), orderBy('issuedAt')), commandSchema, listener),
    observeAcks: (listener) => observeQuery(getCollection('acks'), ackSchema, listener),
    observeMessages: (listener) =>
      observeQuery(query(getCollection('messages'), orderBy('sentAt')), messageSchema, listener),
    observeLinks: (listener) =>
      observeQuery(query(getCollection('links'), orderBy('order')), linkSchema, listener),
    observeTransfers: (listener) => observeQuery(getCollection('transfers'), transferSchema, listener),
    observeChunks: (studentId, listener) =>
      observeQuery(collection(firestore, getChunksPath(classId, studentId)), chunkSchema, listener),
    observeHubTime: (listener) =>
      onSnapshot(
        doc(firestore, getHubPresencePath(classId)),
        (snapshot) => {
          if (snapshot.exists() && !snapshot.metadata.hasPendingWrites) {
            listener(hubPresenceSchema.parse(snapshot.data()).lastSeenAt);
          }
        },
        onError,
      ),
  };
}
