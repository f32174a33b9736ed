import type { Ack, AckStatus, HubCommand } from '@protocol/commands';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { HubConnection } from '@/hub/hubClient';
import { combineUnsubscribes, runStoreEffect, type Unsubscribe } from '@/utils/subscriptions';
import type { ServiceContext } from '../serviceContext';
import { selectConnection, selectSession } from '../session/sessionStore';
import { getCommandsNeedingReceipt, reduceCommands, type HubRequests } from './hubRequests';

export interface CommandState extends HubRequests {
  /** Whether the current connection has delivered the commands and acks. */
  isSynced: boolean;
}

export interface CommandService {
  store: StoreApi<CommandState>;
  /** This student's latest answer to each command, by command id. */
  ackStatuses: ReadonlyMap<string, AckStatus>;
  /** Without a connection, the ack is sent by the next one. */
  acknowledgeCommand(commandId: string, status: AckStatus): void;
  dispose(): void;
}

export function startCommandService(
  { sessionStore, reportError }: ServiceContext,
  onKick: () => void,
): CommandService {
  const store = createStore<CommandState>(() => ({ ...reduceCommands([]), isSynced: false }));
  const ackStatuses = new Map<string, AckStatus>();

  function writeAck(commandId: string, status: AckStatus): void {
    const { connection } = sessionStore.getState();
    connection?.writeAck(commandId, status).catch((error) => reportError('commands.acknowledge', error));
  }

  function acknowledgeCommand(commandId: string, status: AckStatus): void {
    if (!sessionStore.getState().session || ackStatuses.get(commandId) === status) return;
    ackStatuses.set(commandId, status);
    writeAck(commandId, status);
  }

  /** Resends the acks that a closed connection dropped, and restores those from before a restart. */
  function mergeServerAcks(acks: Ack[]): void {
    const serverStatuses = new Map(acks.map(({ commandId, status }) => [commandId, status]));
    for (const [commandId, status] of ackStatuses) {
      if (serverStatuses.get(commandId) !== status) writeAck(commandId, status);
    }
    for (const [commandId, status] of serverStatuses) {
      if (!ackStatuses.has(commandId)) ackStatuses.set(commandId, status);
    }
  }

  function applyCommands(commands: HubCommand[]): void {
    const studentId = sessionStore.getState().session?.studentId;
    const isKicked = commands.some(({ type, recipientId }) => type === 'kick' && recipientId === studentId);
    if (isKicked) return onKick();
    store.setState({ ...reduceCommands(commands), isSynced: true });
    getCommandsNeedingReceipt(commands).forEach(({ id }) => acknowledgeCommand(id, 'received'));
  }

  function listenToConnection(connection: HubConnection): Unsubscribe {
    let latestCommands: HubCommand[] | null = null;
    let hasServerAcks = false;
    return combineUnsubscribes(
      connection.listenToAcks((acks) => {
        if (hasServerAcks) return;
        hasServerAcks = true;
        mergeServerAcks(acks);
        if (latestCommands) applyCommands(latestCommands);
      }),
      connection.listenToCommands((commands) => {
        latestCommands = commands;
        if (hasServerAcks) applyCommands(commands);
      }),
      () => store.setState({ isSynced: false }),
    );
  }

  function clearCommands(): void {
    store.setState(store.getInitialState());
    ackStatuses.clear();
  }

  return {
    store,
    ackStatuses,
    acknowledgeCommand,
    dispose: combineUnsubscribes(
      runStoreEffect(sessionStore, selectConnection, listenToConnection),
      // clearCommands is the cleanup of this effect, so it runs when the session ends.
      runStoreEffect(sessionStore, selectSession, () => clearCommands),
    ),
  };
}
