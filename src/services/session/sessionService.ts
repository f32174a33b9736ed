import { CURRENT_RECORD_ID } from '@/database/database';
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
  let running: { monitor: ConnectionMonitor; identityCheck: IdentityCheck } | null = null;

  function runSession(session: ClassSession, lastSeenAt: string): void {
    store.setState({ ...store.getInitialState(), session });
    running = {
      identityCheck: startIdentityCheck(context, session, new Date(lastSeenAt)),
      monitor: startConnectionMonitor(context, session, endSession),
    };
  }

  function stopRunning(): void {
    running?.identityCheck.stop();
    running?.monitor.stop();
    running = null;
  }

  function clearSignIns(): void {
    hub.signOut().catch((error) => reportError('session.signOut', error));
    device.clearBrowsingData().catch((error) => reportError('session.clearBrowsingData', error));
  }

  function endSession(removalReason: RemovalReason | null): void {
    const { session } = store.getState();
    if (!session) return;
    store.setState({ ...store.getInitialState(), removalReason });
    stopRunning();
    clearSignIns();
    if (removalReason === null) {
      credentials
        .queueLeave(session)
        .then(credentials.sendPendingLeaves, (error) => reportError('session.queueLeave', error));
    } else if (removalReason !== 'replaced') {
      recentClasses.removeClass(session.classId);
    }
    database.session.deleteRecord(CURRENT_RECORD_ID).catch((error) => reportError('session.delete', error));
  }

  const saved = await database.session.readRecord(CURRENT_RECORD_ID);
  if (saved) runSession(saved.session, saved.lastSeenAt);
  // The app may have been killed while the previous session was ending.
  else clearSignIns();
  void credentials.sendPendingLeaves();

  return {
    store,
    async startSession(session) {
      await database.session.writeRecord(CURRENT_RECORD_ID, { session, lastSeenAt: session.joinedAt });
      runSession(session, session.joinedAt);
    },
    leaveClass: () => endSession(null),
    handleRemoval: endSession,
    dismissRemovalNotice: () => store.setState({ removalReason: null }),
    confirmIdentity: () => running?.identityCheck.confirmIdentity(),
    resetConnection: () => running?.monitor.resetConnection(),
    dispose: stopRunning,
  };
}
