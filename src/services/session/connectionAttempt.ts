import type { MembershipStatus } from '@protocol/documents';
import { HEARTBEAT_INTERVAL_MS } from '@protocol/limits';
import { getEndedMembershipStatus, getRefusalReason, type HubConnection } from '@/hub/hubClient';
import { combineUnsubscribes, type Unsubscribe } from '@/utils/subscriptions';
import type { ClassSession } from '../models';
import type { ServiceContext } from '../serviceContext';
import type { RemovalReason } from './sessionStore';

/** The hub writes once per HEARTBEAT_INTERVAL_MS. The extra half interval allows for jitter. */
const MAX_HUB_SILENCE_MS = 1.5 * HEARTBEAT_INTERVAL_MS;
const PROGRESS_TIMEOUT_MS = 8_000;

type HeartbeatStatus = 'pending' | 'succeeded' | 'hub_silent' | 'failed';

/** One connection from sign-in to close, and the result of its latest heartbeat. */
export interface ConnectionAttempt {
  getHeartbeatStatus(): HeartbeatStatus;
  /** Does nothing while a heartbeat is pending. */
  sendHeartbeat(): void;
  /** The time left of PROGRESS_TIMEOUT_MS. It is 0 when no heartbeat is pending or the server is unreachable. */
  getRemainingTimeoutMs(): number;
  close(): void;
}

interface ConnectionAttemptOptions {
  session: ClassSession;
  /** Calls joinClass even when Auth still has the student. */
  forceSignIn: boolean;
  onHeartbeatSucceeded(connection: HubConnection): void;
  onPermissionDenied(): void;
  onListenerFailed(): void;
  onRemoved(reason: RemovalReason): void;
}

function toRemovalReason(status: MembershipStatus | undefined): RemovalReason {
  return status === 'replaced' ? 'replaced' : 'kicked';
}

export function startConnectionAttempt(
  { hub, reportError }: ServiceContext,
  options: ConnectionAttemptOptions,
): ConnectionAttempt {
  const { classId, studentId, joinCode, joinSecret, displayName } = options.session;
  let connection: HubConnection | null = null;
  let removeListeners: Unsubscribe | null = null;
  let heartbeatStatus: HeartbeatStatus = 'pending';
  let heartbeatServerTime = 0;
  let hubServerTime = 0;
  let timeoutAt = 0;
  let isClosed = false;

  function extendTimeout(): void {
    timeoutAt = performance.now() + PROGRESS_TIMEOUT_MS;
  }

  async function restoreSignIn(): Promise<void> {
    if (!options.forceSignIn && (await hub.getSignedInStudentId()) === studentId) return;
    if (isClosed) return;
    const { token } = await hub.joinClass({ classId, joinCode, joinSecret, name: displayName });
    extendTimeout();
    if (!isClosed) await hub.signIn(token);
  }

  function openConnection(): HubConnection {
    const openedConnection = hub.openConnection({
      classId,
      studentId,
      getServerTime: () => heartbeatServerTime,
      onPermissionDenied() {
        if (!isClosed) options.onPermissionDenied();
      },
      onListenerFailed() {
        if (!isClosed) options.onListenerFailed();
      },
    });
    removeListeners = combineUnsubscribes(
      openedConnection.listenToHub(
        (serverTime) => {
          if (hubServerTime === 0) extendTimeout();
          hubServerTime = serverTime;
          if (heartbeatStatus === 'hub_silent') evaluateHeartbeat(openedConnection);
        },
        () => {
          timeoutAt = 0;
        },
      ),
      openedConnection.listenToMembership((status) => {
        if (status !== 'active') options.onRemoved(toRemovalReason(status));
      }),
    );
    return openedConnection;
  }

  function evaluateHeartbeat(openedConnection: HubConnection): void {
    heartbeatStatus = heartbeatServerTime - hubServerTime <= MAX_HUB_SILENCE_MS ? 'succeeded' : 'hub_silent';
    if (heartbeatStatus === 'succeeded') options.onHeartbeatSucceeded(openedConnection);
  }

  async function runHeartbeat(): Promise<void> {
    heartbeatStatus = 'pending';
    extendTimeout();
    if (!connection) await restoreSignIn();
    if (isClosed) return;
    connection ??= openConnection();
    heartbeatServerTime = await connection.sendHeartbeat();
    if (!isClosed) evaluateHeartbeat(connection);
  }

  function handleFailure(error: unknown): void {
    if (isClosed) return;
    heartbeatStatus = 'failed';
    const reason = getRefusalReason(error);
    if (reason === 'membership_ended') {
      options.onRemoved(toRemovalReason(getEndedMembershipStatus(error)));
    } else if (reason === 'invalid_code') {
      // joinClass checks the code only when it finds no membership, so the class has been deleted.
      options.onRemoved('class_ended');
    } else {
      reportError('session.heartbeat', error);
    }
  }

  runHeartbeat().catch(handleFailure);

  return {
    getHeartbeatStatus: () => heartbeatStatus,
    sendHeartbeat() {
      if (heartbeatStatus !== 'pending') runHeartbeat().catch(handleFailure);
    },
    getRemainingTimeoutMs: () =>
      heartbeatStatus === 'pending' ? Math.max(0, timeoutAt - performance.now()) : 0,
    close() {
      if (isClosed) return;
      isClosed = true;
      heartbeatStatus = 'failed';
      removeListeners?.();
      connection?.close();
    },
  };
}
