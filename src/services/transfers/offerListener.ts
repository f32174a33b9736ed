import type { TransferDocument } from '@protocol/documents';
import type { DeletedTransfer } from '@/database/records';
import type { HubConnection } from '@/hub/hubClient';
import { combineUnsubscribes, runStoreEffect, type Unsubscribe } from '@/utils/subscriptions';
import type { CommandService } from '../commands/commandService';
import type { FileOffer } from '../commands/hubRequests';
import type { ServiceContext } from '../serviceContext';
import { selectLastHeartbeatAt } from '../session/sessionStore';
import type { FileLibrary } from './fileLibrary';

export interface OfferedTransfer extends TransferDocument {
  transferId: string;
  offeredAt: string;
}

interface OfferListenerOptions {
  classId: string;
  connection: HubConnection;
  commands: CommandService;
  library: FileLibrary;
  /** Must add the file to `library`. */
  onNewTransfer(transfer: OfferedTransfer): void;
}

/** Fetches each offered transfer that this device does not have, and acknowledges each offer with its outcome. */
export function listenToOffers(
  { sessionStore, reportError }: ServiceContext,
  options: OfferListenerOptions,
): Unsubscribe {
  const { classId, connection, commands, library, onNewTransfer } = options;
  const pendingTransferIds = new Set<string>();
  const failedTransferIds = new Set<string>();

  async function fetchTransfer(transferId: string, offeredAt: string): Promise<void> {
    if (pendingTransferIds.has(transferId) || failedTransferIds.has(transferId)) return;
    pendingTransferIds.add(transferId);
    try {
      const transfer = await connection.fetchTransfer(transferId);
      if (sessionStore.getState().connection === connection) {
        onNewTransfer({ ...transfer, transferId, offeredAt });
      }
    } catch (error) {
      failedTransferIds.add(transferId);
      reportError('transfers.fetch', error);
    } finally {
      pendingTransferIds.delete(transferId);
    }
  }

  function syncOffer({ id: commandId, issuedAt, payload: { transferId } }: FileOffer): void {
    const { files, deletedTransfers } = library.store.getState();
    const offeredAt = new Date(issuedAt).toISOString();
    const isSameTransfer = (item: DeletedTransfer): boolean =>
      item.classId === classId && item.transferId === transferId;
    const file = files.find(isSameTransfer);
    const isDeleted = deletedTransfers.some(
      (deletion) => isSameTransfer(deletion) && deletion.offeredAt >= offeredAt,
    );

    if (file) {
      if (file.status !== 'downloading') {
        commands.acknowledgeCommand(commandId, file.failureReason ?? 'file_saved');
      }
      if (offeredAt > file.offeredAt) {
        library
          .updateFile(file.id, { offeredAt })
          .catch((error) => reportError('transfers.saveOffer', error));
      }
    } else if (isDeleted) {
      // With no ack so far, this student never had the file. The teacher can then offer it again.
      if (!commands.ackStatuses.has(commandId)) commands.acknowledgeCommand(commandId, 'download_failed');
    } else {
      void fetchTransfer(transferId, offeredAt);
    }
  }

  function syncOffers(): void {
    if (library.store.getState().loadStatus === 'loaded') {
      commands.store.getState().fileOffers.forEach(syncOffer);
    }
  }

  function retryFailedFetches(): void {
    failedTransferIds.clear();
    syncOffers();
  }

  return combineUnsubscribes(
    commands.store.subscribe(syncOffers),
    library.store.subscribe(syncOffers),
    runStoreEffect(sessionStore, selectLastHeartbeatAt, retryFailedFetches),
  );
}
