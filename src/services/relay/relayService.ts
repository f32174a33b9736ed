import { debounce } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HubConnection } from '@/hub/hubClient';
import { combineUnsubscribes, runStoreEffect, type Unsubscribe } from '@/utils/subscriptions';
import type { CaptureService } from '../capture/captureService';
import type { CommandService } from '../commands/commandService';
import type { RelayCommand } from '../commands/hubRequests';
import type { ServiceContext } from '../serviceContext';
import { selectConnection } from '../session/sessionStore';
import { assembleFrame } from './assembleFrame';
import { createBacklogMonitor } from './backlogMonitor';
import { createFrameBuffer, type FrameBuffer } from './frameBuffer';

const PAUSE_TIMEOUT_MS = 6_000;
const EXIT_TIMEOUT_MS = 15_000;

export type Relay = RelayCommand['payload'];

export interface RelayState {
  /** The relay that this student receives. */
  relay: Relay | null;
  isPaused: boolean;
  canExit: boolean;
  /** The student left a stalled relay. It opens again when the stream resumes. */
  isExited: boolean;
}

export interface RelayService {
  store: StoreApi<RelayState>;
  frameBuffer: FrameBuffer;
  exitRelay(): void;
  dispose(): void;
}

interface RelayDependencies {
  commands: CommandService;
  capture: CaptureService;
  resetConnection(): void;
}

export function startRelayService(
  { sessionStore }: ServiceContext,
  { commands, capture, resetConnection }: RelayDependencies,
): RelayService {
  const store = createStore<RelayState>(() => ({
    relay: null,
    isPaused: false,
    canExit: false,
    isExited: false,
  }));
  const frameBuffer = createFrameBuffer();
  const schedulePause = debounce(() => store.setState({ isPaused: true }), PAUSE_TIMEOUT_MS);
  const scheduleExitButton = debounce(() => store.setState({ canExit: true }), EXIT_TIMEOUT_MS);
  let lastStatusUpdatedAt = 0;

  function markStreamAlive(): void {
    schedulePause();
    scheduleExitButton();
    if (store.getState().isPaused) store.setState({ isPaused: false, canExit: false, isExited: false });
  }

  function getWatchableRelay(): Relay | null {
    const { session, connectionState, needsIdentityConfirmation } = sessionStore.getState();
    const relay = commands.store.getState().relayCommand?.payload;
    const captureStatus = capture.store.getState().status;
    if (!session || connectionState === 'offline' || needsIdentityConfirmation) return null;
    if (captureStatus === 'starting' || captureStatus === 'capturing') return null;
    return relay && relay.presenterId !== session.studentId ? relay : null;
  }

  function syncRelay(): void {
    const relay = getWatchableRelay();
    if (relay?.requestId === store.getState().relay?.requestId) return;
    // Commands from before an outage can name a relay that has ended since.
    if (relay && !commands.store.getState().isSynced) return;
    store.setState({ ...store.getInitialState(), relay });
  }

  function listenToPresenter(connection: HubConnection, { presenterId, requestId }: Relay): Unsubscribe {
    // Firestore queues every version for a slow listener, and only a new connection discards that queue.
    const backlogMonitor = createBacklogMonitor(connection, resetConnection);
    return combineUnsubscribes(
      backlogMonitor.stop,
      connection.listenToFrameStatus(presenterId, (status) => {
        if (status.requestId !== requestId) return;
        // A new connection delivers the last status again, also when the presenter is gone.
        if (status.updatedAt > lastStatusUpdatedAt) markStreamAlive();
        lastStatusUpdatedAt = status.updatedAt;
        backlogMonitor.recordStatus(status.updatedAt);
      }),
      connection.listenToChunks(presenterId, (chunks) => {
        backlogMonitor.recordChunks();
        const frame = assembleFrame(chunks, requestId);
        if (frame) frameBuffer.submitFrame(frame);
      }),
    );
  }

  function watchRelay(relay: Relay): Unsubscribe {
    markStreamAlive();
    return combineUnsubscribes(
      runStoreEffect(sessionStore, selectConnection, (connection) => listenToPresenter(connection, relay)),
      schedulePause.cancel,
      scheduleExitButton.cancel,
      frameBuffer.clear,
    );
  }

  return {
    store,
    frameBuffer,
    exitRelay: () => store.setState(({ canExit }) => ({ isExited: canExit })),
    dispose: combineUnsubscribes(
      sessionStore.subscribe(syncRelay),
      commands.store.subscribe(syncRelay),
      capture.store.subscribe(syncRelay),
      runStoreEffect(store, ({ relay }) => relay, watchRelay),
    ),
  };
}
