import { CURRENT_RECORD_ID } from '@/database/database';
import { combineUnsubscribes, runStoreEffect, type Unsubscribe } from '@/utils/subscriptions';
import type { ClassSession } from '../models';
import type { ServiceContext } from '../serviceContext';
import { startConnectionMonitor, type ConnectionMonitor } from './connectionMonitor';
import { startIdentityCheck, type IdentityCheck } from './identityCheck';
import type { JoinCredentials } from './joinCredentials';
import type { RecentClasses } from './recentClasses';
import type { RemovalReason, SessionStore } from './sessionStore';

export interface SessionService {
  store: SessionStore;
  startSession(session: ClassSession): Promise<void>;
  /** Takes effect on the device at once, also offline. */
  leaveClass(): void;
  handleRemoval(reason: RemovalReason): void;
  dismissRemovalNotice(): void;
  confirmIdentity(): void;
  resetConnection(): void;
  dispose(): void;
}

/** Resumes the stored session, if there is one, without waiting for the network. */
export async function startSessionService(
  context: ServiceContext,
  credentials: JoinCredentials,
  recentClasses: RecentClasses,
): Promise<SessionService> {
  const { sessionStore: store, database, device, hub, reportError } = context;
  let monitor: ConnectionMonitor | null = null;
  let runningSession: { identityCheck: IdentityCheck; stopMonitoring: Unsubscribe } | null = null;

  function monitorConnection(session: ClassSession): Unsubscribe {
    monitor = startConnectionMonitor(context, session, endSession);
    return combineUnsubscribes(monitor.stop, () => {
      monitor = null;
    });
  }

  function runSession(session: ClassSession, lastSeenAt: string): void {
    store.setState({ ...store.getInitialState(), session });
    runningSession = {
      identityCheck: startIdentityCheck(context, session, new Date(lastSeenAt)),
      stopMonitoring: runStoreEffect(
        store,
        (state) => (state.isSuspended ? null : session),
        monitorConnection,
      ),
    };
  }

  function stopRunningSession(): void {
    runningSession?.identityCheck.stop();
    runningSession?.stopMonitoring();
    runningSession = null;
  }

  function clearBrowsingData(): void {
    device.clearBrowsingData().catch((error) => reportError('session.clearBrowsingData', error));
  }

  function endSession(removalReason: RemovalReason | null): void {
    const { session } = store.getState();
    if (!session) return;
    stopRunningSession();
    store.setState({ ...store.getInitialState(), removalReason });
    hub.signOut().catch((error) => reportError('session.signOut', error));
    clearBrowsingData();
    if (removalReason === null) {
      credentials
        .queueLeave(session)
        .then(credentials.sendPendingLeaves, (error) => reportError('session.queueLeave', error));
    } else if (removalReason !== 'replaced') {
      recentClasses.removeClass(session.classId);
    }
    database.session.deleteRecord(CURRENT_RECORD_ID).catch((error) => reportError('session.delete', error));
  }

  const savedSession = await database.session.readRecord(CURRENT_RECORD_ID);
  if (savedSession) runSession(savedSession.session, savedSession.lastSeenAt);

  void credentials.sendPendingLeaves();

  return {
    store,
    async startSession(session) {
      // A page that was open when the previous session ended can have written its cookies again.
      clearBrowsingData();
      await database.session.writeRecord(CURRENT_RECORD_ID, { session, lastSeenAt: session.joinedAt });
      runSession(session, session.joinedAt);
    },
    leaveClass: () => endSession(null),
    handleRemoval: endSession,
    dismissRemovalNotice: () => store.setState({ removalReason: null }),
    confirmIdentity: () => runningSession?.identityCheck.confirmIdentity(),
    resetConnection: () => monitor?.resetConnection(),
    dispose: stopRunningSession,
  };
}
