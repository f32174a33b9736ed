import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HubConnection } from '@/hub/hubClient';
import type { ClassSession } from '../models';

export type ConnectionState = 'connecting' | 'connected' | 'reconnecting' | 'offline';

/** Why a session ended without the student leaving. `replaced` means that another device took over the name. */
export type RemovalReason = 'kicked' | 'replaced' | 'class_ended';

export interface SessionState {
  /** Keeps its identity from the join until the session ends. */
  session: ClassSession | null;
  connectionState: ConnectionState;
  /** Set after its first successful heartbeat. It stays open while only the hub is silent. */
  connection: HubConnection | null;
  /** Device time of the latest successful heartbeat since launch. */
  lastHeartbeatAt: number | null;
  needsIdentityConfirmation: boolean;
  /** No heartbeat is sent until the identity is confirmed, so that an unattended tablet does not hold the name. */
  isSuspended: boolean;
  removalReason: RemovalReason | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    session: null,
    connectionState: 'connecting',
    connection: null,
    lastHeartbeatAt: null,
    needsIdentityConfirmation: false,
    isSuspended: false,
    removalReason: null,
  }));
}

export function selectSession({ session }: SessionState): ClassSession | null {
  return session;
}

export function selectConnection({ connection }: SessionState): HubConnection | null {
  return connection;
}

export function selectLastHeartbeatAt({ lastHeartbeatAt }: SessionState): number | null {
  return lastHeartbeatAt;
}

/** The connection, while both the server and the hub are reachable. */
export function selectLiveConnection({ connection, connectionState }: SessionState): HubConnection | null {
  return connectionState === 'connected' ? connection : null;
}
