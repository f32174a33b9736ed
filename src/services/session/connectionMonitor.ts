import { HEARTBEAT_INTERVAL_MS, MAX_MISSED_HEARTBEAT_COUNT } from '@protocol/limits';
import type { HubConnection } from '@/hub/hubClient';
import { combineUnsubscribes } from '@/utils/subscriptions';
import type { ClassSession } from '../models';
import type { ServiceContext } from '../serviceContext';
import { startConnectionAttempt, type ConnectionAttempt } from './connectionAttempt';
import type { RemovalReason } from './sessionStore';

const OFFLINE_TIMEOUT_MS = 2 * 60_000;
const MAX_RECONNECT_DELAY_MS = 8_000;

export interface ConnectionMonitor {
  /** Replaces the connection, which discards everything that is queued in either direction. */
  resetConnection(): void;
  stop(): void;
}

function getReconnectDelayMs(retryCount: number): number {
  return Math.min(1_000 * 2 ** retryCount, MAX_RECONNECT_DELAY_MS);
}

/** Schedules the heartbeats and retries of `session`, and publishes the connection and its state. */
export function startConnectionMonitor(
  context: ServiceContext,
  session: ClassSession,
  onRemoved: (reason: RemovalReason) => void,
): ConnectionMonitor {
  const { sessionStore, device } = context;
  let missedHeartbeatCount = 0;
  let isRetrying = false;
  let forceSignIn = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;
  let attempt = startAttempt();

  function startAttempt(): ConnectionAttempt {
    return startConnectionAttempt(context, {
      session,
      forceSignIn,
      onHeartbeatSucceeded: handleHeartbeatSucceeded,
      onPermissionDenied: handlePermissionDenied,
      onListenerFailed: handleListenerFailed,
      onRemoved,
    });
  }

  function closeAttempt(): void {
    sessionStore.setState({ connection: null });
    attempt.close();
  }

  function resetConnection(): void {
    closeAttempt();
    attempt = startAttempt();
  }

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function runHeartbeatInterval(): void {
    if (attempt.getHeartbeatStatus() !== 'succeeded') missedHeartbeatCount += 1;
    if (missedHeartbeatCount >= MAX_MISSED_HEARTBEAT_COUNT) return startRetrying();
    restartTimer(runHeartbeatInterval, HEARTBEAT_INTERVAL_MS);
    attempt.sendHeartbeat();
  }

  function startRetrying(): void {
    if (isRetrying) return;
    isRetrying = true;
    // Closing now drops the queued frames, which the SDK would otherwise deliver when the network returns.
    if (attempt.getHeartbeatStatus() !== 'hub_silent') closeAttempt();
    sessionStore.setState({ connectionState: 'reconnecting' });
    offlineTimer = setTimeout(
      () => sessionStore.setState({ connectionState: 'offline' }),
      OFFLINE_TIMEOUT_MS,
    );
    scheduleRetry(0);
  }

  function scheduleRetry(retryCount: number, delayMs = getReconnectDelayMs(retryCount)): void {
    restartTimer(() => {
      // On a slow link an attempt takes longer than the first delays, and must not be interrupted.
      const remainingTimeoutMs = attempt.getRemainingTimeoutMs();
      if (remainingTimeoutMs > 0) return scheduleRetry(retryCount, remainingTimeoutMs);
      scheduleRetry(retryCount + 1);
      retryConnection();
    }, delayMs);
  }

  function retryConnection(): void {
    if (attempt.getHeartbeatStatus() === 'hub_silent') attempt.sendHeartbeat();
    else resetConnection();
  }

  function handleHeartbeatSucceeded(connection: HubConnection): void {
    if (isRetrying) restartTimer(runHeartbeatInterval, HEARTBEAT_INTERVAL_MS);
    clearTimeout(offlineTimer);
    missedHeartbeatCount = 0;
    isRetrying = false;
    forceSignIn = false;
    sessionStore.setState({ connection, connectionState: 'connected', lastHeartbeatAt: Date.now() });
  }

  /** joinClass distinguishes a removal from a lost sign-in. A repeated denial waits for the next retry. */
  function handlePermissionDenied(): void {
    const isFirstDenial = !forceSignIn;
    forceSignIn = true;
    closeAttempt();
    startRetrying();
    if (isFirstDenial) resetConnection();
  }

  /** The cause is on the server, such as a quota, so the retry takes the longest delay. */
  function handleListenerFailed(): void {
    closeAttempt();
    startRetrying();
    scheduleRetry(0, MAX_RECONNECT_DELAY_MS);
  }

  /** Timers stop in the background, so the elapsed time decides whether heartbeats were missed. */
  function checkConnection(): void {
    const { lastHeartbeatAt, isSuspended } = sessionStore.getState();
    // An earlier listener of the same event can have stopped this monitor.
    if (isSuspended) return;
    const heartbeatAgeMs = lastHeartbeatAt === null ? 0 : Math.abs(Date.now() - lastHeartbeatAt);
    if (heartbeatAgeMs > MAX_MISSED_HEARTBEAT_COUNT * HEARTBEAT_INTERVAL_MS) startRetrying();
    if (isRetrying) retryConnection();
  }

  restartTimer(runHeartbeatInterval, HEARTBEAT_INTERVAL_MS);
  const removeListeners = combineUnsubscribes(
    device.addNetworkListener(checkConnection),
    device.addForegroundListener((isForeground) => {
      if (isForeground) checkConnection();
    }),
  );

  return {
    resetConnection,
    stop() {
      removeListeners();
      clearTimeout(timer);
      clearTimeout(offlineTimer);
      attempt.close();
    },
  };
}
