import type { AckStatus } from '@protocol/commands';
import type { TransferDocument } from '@protocol/documents';
import type { DeletedTransfer } from '@/database/records';
import type { HubConnection } from '@/hub/hubClient';
import { combineUnsubscribes, runStoreEffect, type Unsubscribe } from '@/utils/subscriptions';
import type { CommandService } from '../commands/commandService';
import type { ServiceContext } from '../serviceContext';
import type { FileLibrary } from './fileLibrary';

const MAX_FETCH_ATTEMPT_COUNT = 3;

interface OfferListenerOptions {
  classId: string;
  connection: HubConnection;
  commands: CommandService;
  library: FileLibrary;
  /** Must add the file to `library`. */
  onNewTransfer(transferId: string, transfer: TransferDocument): void;
}

function getAckStatus({ status, failureReason }: DeletedTransfer): AckStatus {
  return status === 'done' ? 'file_saved' : (failureReason ?? 'download_failed');
}

/** Fetches each offered transfer that this device has not seen, and acknowledges each offer with its outcome. */
export function listenToOffers(
  { sessionStore, reportError }: ServiceContext,
  options: OfferListenerOptions,
): Unsubscribe {
  const { classId, connection, commands, library, onNewTransfer } = options;
  const pendingTransferIds = new Set<string>();
  const attemptCounts = new Map<string, number>();

  async function fetchTransfer(transferId: string): Promise<void> {
    const attemptCount = attemptCounts.get(transferId) ?? 0;
    if (pendingTransferIds.has(transferId) || attemptCount >= MAX_FETCH_ATTEMPT_COUNT) return;
    pendingTransferIds.add(transferId);
    attemptCounts.set(transferId, attemptCount + 1);
    try {
      const transfer = await connection.fetchTransfer(transferId);
      if (sessionStore.getState().connection === connection) onNewTransfer(transferId, transfer);
    } catch (error) {
      reportError('transfers.fetch', error);
    } finally {
      pendingTransferIds.delete(transferId);
    }
  }

  function indexByTransferId<Item extends DeletedTransfer>(items: Item[]): Map<string, Item> {
    return new Map(items.filter((item) => item.classId === classId).map((item) => [item.transferId, item]));
  }

  function syncOffers(): void {
    const { loadStatus, files, deletedTransfers } = library.store.getState();
    if (loadStatus !== 'loaded') return;
    const filesByTransferId = indexByTransferId(files);
    const deletionsByTransferId = indexByTransferId(deletedTransfers);
    for (const { id, payload } of commands.store.getState().fileOffers) {
      const file = filesByTransferId.get(payload.transferId);
      if (file?.status === 'downloading') continue;
      const outcome = file ?? deletionsByTransferId.get(payload.transferId);
      if (outcome) commands.acknowledgeCommand(id, getAckStatus(outcome));
      else void fetchTransfer(payload.transferId);
    }
  }

  return combineUnsubscribes(
    commands.store.subscribe(syncOffers),
    library.store.subscribe(syncOffers),
    runStoreEffect(sessionStore, (state) => state.lastHeartbeatAt, syncOffers),
  );
}
