import type { AckStatus } from '@protocol/commands';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CaptureScope } from '@/device/screenCapture';
import { i18n } from '@/i18n';
import { combineUnsubscribes, runStoreEffect, type Unsubscribe } from '@/utils/subscriptions';
import type { CommandService } from '../commands/commandService';
import type { CaptureCommand } from '../commands/hubRequests';
import type { ServiceContext } from '../serviceContext';
import { selectLiveConnection } from '../session/sessionStore';
import { startFrameSender } from './frameSender';

/** Why capture ended, when neither the student nor the teacher ended it in the app. */
export type CaptureNotice = 'failed' | 'stopped_by_system' | 'disconnected';

export type CaptureState =
  | { status: 'idle'; notice: CaptureNotice | null }
  | { status: 'requested' | 'starting'; command: CaptureCommand }
  | { status: 'capturing'; command: CaptureCommand; startedAt: number };

export interface CaptureService {
  store: StoreApi<CaptureState>;
  captureScope: CaptureScope;
  acceptRequest(): Promise<void>;
  /** Declines the request, or stops the running capture. */
  withdrawConsent(): void;
  dismissNotice(): void;
  dispose(): void;
}

export function startCaptureService(context: ServiceContext, commands: CommandService): CaptureService {
  const { sessionStore, reportError } = context;
  const { screenCapture } = context.device;
  const store = createStore<CaptureState>(() => ({ status: 'idle', notice: null }));
  let stopFrameSender: Unsubscribe | null = null;

  function replaceState(state: CaptureState): void {
    store.setState(state, true);
  }

  function deleteFrame(): void {
    const { connection } = sessionStore.getState();
    connection?.deleteFrame().catch((error) => reportError('capture.deleteFrame', error));
  }

  function releaseScreen(): void {
    stopFrameSender?.();
    stopFrameSender = null;
    screenCapture.stopCapture().catch((error) => reportError('capture.stop', error));
  }

  /** The one teardown for every way in which a request ends. A null `ackStatus` leaves it unanswered. */
  function endRequest(ackStatus: AckStatus | null, notice: CaptureNotice | null = null): void {
    const state = store.getState();
    if (state.status === 'idle') return;
    releaseScreen();
    if (ackStatus) commands.acknowledgeCommand(state.command.id, ackStatus);
    if (state.status === 'capturing') deleteFrame();
    replaceState({ status: 'idle', notice });
  }

  function handleCaptureError(error: unknown): void {
    reportError('capture.run', error);
    endRequest('capture_failed', 'failed');
  }

  function syncWithHub(): void {
    const sessionState = sessionStore.getState();
    const { captureCommand, isSynced } = commands.store.getState();
    const isLive = isSynced && selectLiveConnection(sessionState) !== null;
    const command = isLive ? captureCommand : null;
    const state = store.getState();
    if (state.status !== 'idle' && state.command.id === command?.id) return;

    if (state.status === 'capturing') {
      endRequest('capture_stopped', sessionState.session && !isLive ? 'disconnected' : null);
    } else {
      endRequest(null);
    }
    if (command && !commands.ackStatuses.has(command.id)) replaceState({ status: 'requested', command });
  }

  /** No capture outlives its connection, so `capture_started` on a new one means that the app was killed. */
  function endInterruptedCaptures(): void {
    for (const [commandId, status] of commands.ackStatuses) {
      if (status === 'capture_started') commands.acknowledgeCommand(commandId, 'capture_stopped');
    }
    const hasCaptured = [...commands.ackStatuses.values()].some(
      (status) => status === 'capture_stopped' || status === 'capture_failed',
    );
    if (hasCaptured) deleteFrame();
  }

  function beginCapture(command: CaptureCommand): void {
    const { connection } = sessionStore.getState();
    if (!connection) return endRequest(null);
    replaceState({ status: 'capturing', command, startedAt: Date.now() });
    commands.acknowledgeCommand(command.id, 'capture_started');
    stopFrameSender = startFrameSender({
      request: command.payload,
      screenCapture,
      channel: connection,
      reportError,
      onCaptureError: handleCaptureError,
    });
  }

  async function acceptRequest(): Promise<void> {
    const state = store.getState();
    if (state.status !== 'requested') return;
    const startingState: CaptureState = { status: 'starting', command: state.command };
    replaceState(startingState);
    try {
      const result = await screenCapture.startCapture(
        i18n.t('capture.notification', { returnObjects: true }),
      );
      // The request can end while the system dialog is open.
      if (store.getState() !== startingState) return;
      if (result === 'started') beginCapture(state.command);
      else endRequest('capture_denied');
    } catch (error) {
      if (store.getState() === startingState) handleCaptureError(error);
    }
  }

  return {
    store,
    captureScope: screenCapture.captureScope,
    acceptRequest,
    withdrawConsent: () =>
      endRequest(store.getState().status === 'capturing' ? 'capture_stopped' : 'capture_denied'),
    dismissNotice() {
      if (store.getState().status === 'idle') replaceState({ status: 'idle', notice: null });
    },
    dispose: combineUnsubscribes(
      sessionStore.subscribe(syncWithHub),
      commands.store.subscribe(syncWithHub),
      runStoreEffect(commands.store, ({ isSynced }) => (isSynced ? true : null), endInterruptedCaptures),
      screenCapture.addEndListener(() => {
        if (store.getState().status !== 'requested') endRequest('capture_stopped', 'stopped_by_system');
      }),
      releaseScreen,
    ),
  };
}
