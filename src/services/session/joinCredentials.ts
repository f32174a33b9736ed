import { debounce } from 'es-toolkit';
import type { JoinCredential } from '@/database/records';
import type { ClassSession } from '../models';
import type { ServiceContext } from '../serviceContext';

const LEAVE_RETRY_INTERVAL_MS = 8_000;

/** Stores join secrets, so that a retried join finds its membership and a leave can be resent after a restart. */
export interface JoinCredentials {
  /** Returns the secret of an unfinished join with the same class and name, or stores a new one. */
  prepareJoinSecret(classId: string, displayName: string): Promise<string>;
  discardJoinSecret(joinSecret: string): Promise<void>;
  queueLeave(session: ClassSession): Promise<void>;
  /** Never rejects. Retries every LEAVE_RETRY_INTERVAL_MS until the server has confirmed every leave. */
  sendPendingLeaves(): Promise<void>;
  dispose(): void;
}

export function createJoinCredentials({
  database,
  device,
  hub,
  reportError,
}: ServiceContext): JoinCredentials {
  const collection = database.joinCredentials;
  const retryController = new AbortController();
  const scheduleRetry = debounce(sendPendingLeaves, LEAVE_RETRY_INTERVAL_MS, {
    signal: retryController.signal,
  });

  function queueLeave({ classId, displayName, joinSecret }: ClassSession | JoinCredential): Promise<void> {
    return collection.writeRecord(joinSecret, { classId, displayName, joinSecret, status: 'leaving' });
  }

  async function readCredentials(status: JoinCredential['status']): Promise<JoinCredential[]> {
    const { records } = await collection.readAllRecords();
    return records.filter((credential) => credential.status === status);
  }

  async function prepareJoinSecret(classId: string, displayName: string): Promise<string> {
    const [unfinishedJoin] = await readCredentials('joining');
    if (unfinishedJoin?.classId === classId && unfinishedJoin.displayName === displayName) {
      return unfinishedJoin.joinSecret;
    }
    // A join that timed out may have succeeded on the server, where it would keep its name reserved.
    if (unfinishedJoin) await queueLeave(unfinishedJoin);
    const joinSecret = device.createUuid();
    await collection.writeRecord(joinSecret, { classId, displayName, joinSecret, status: 'joining' });
    return joinSecret;
  }

  async function sendPendingLeaves(): Promise<void> {
    try {
      for (const { classId, joinSecret } of await readCredentials('leaving')) {
        // Scheduled before the request, because a stalled request does not reject.
        scheduleRetry();
        await hub.leaveClass({ classId, joinSecret });
        await collection.deleteRecord(joinSecret);
      }
    } catch (error) {
      reportError('session.leave', error);
    }
  }

  return {
    prepareJoinSecret,
    discardJoinSecret: collection.deleteRecord,
    queueLeave,
    sendPendingLeaves,
    dispose: () => retryController.abort(),
  };
}
