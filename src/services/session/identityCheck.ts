import { HEARTBEAT_INTERVAL_MS, STUDENT_IDLE_TIMEOUT_MS } from '@protocol/limits';
import { CURRENT_RECORD_ID } from '@/database/database';
import { combineUnsubscribes, runStoreEffect } from '@/utils/subscriptions';
import type { ClassSession } from '../models';
import type { ServiceContext } from '../serviceContext';
import { selectLastHeartbeatAt } from './sessionStore';

export interface IdentityCheck {
  confirmIdentity(): void;
  stop(): void;
}

/** Tablets are shared, so after STUDENT_IDLE_TIMEOUT_MS without a heartbeat the student must confirm their name. */
export function startIdentityCheck(
  context: ServiceContext,
  session: ClassSession,
  initialLastSeenAt: Date,
): IdentityCheck {
  const { sessionStore, database, device, reportError } = context;
  let lastSeenAt = initialLastSeenAt;

  function checkIdleTime(): void {
    // A tablet with an empty battery can restart with its clock in the past.
    const isIdle = Math.abs(Date.now() - lastSeenAt.getTime()) >= STUDENT_IDLE_TIMEOUT_MS;
    if (isIdle) sessionStore.setState({ needsIdentityConfirmation: true });
  }

  function suspendIfIdle(): void {
    checkIdleTime();
    if (!sessionStore.getState().needsIdentityConfirmation) return;
    sessionStore.setState({ isSuspended: true, connection: null, connectionState: 'connecting' });
  }

  function saveLastSeenAt(): void {
    lastSeenAt = new Date();
    database.session
      .writeRecord(CURRENT_RECORD_ID, { session, lastSeenAt: lastSeenAt.toISOString() })
      .catch((error) => reportError('session.save', error));
  }

  function handleHeartbeat(): void {
    suspendIfIdle();
    // lastSeenAt stays old until the student confirms, so a restart asks again.
    if (!sessionStore.getState().needsIdentityConfirmation) saveLastSeenAt();
  }

  suspendIfIdle();
  // During an outage the session is not suspended, so that its reconnect attempts continue.
  const timer = setInterval(checkIdleTime, HEARTBEAT_INTERVAL_MS);

  return {
    confirmIdentity() {
      saveLastSeenAt();
      sessionStore.setState({ needsIdentityConfirmation: false, isSuspended: false, lastHeartbeatAt: null });
    },
    stop: combineUnsubscribes(
      () => clearInterval(timer),
      device.addForegroundListener(suspendIfIdle),
      runStoreEffect(sessionStore, selectLastHeartbeatAt, handleHeartbeat),
    ),
  };
}
