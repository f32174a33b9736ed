import { invariant, union } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { splitFileName } from '@/utils/fileNames';
import { combineUnsubscribes, runStoreEffect, type Unsubscribe } from '@/utils/subscriptions';
import type { CommandService } from '../commands/commandService';
import type { ClassSession, ReceivedFile } from '../models';
import type { ServiceContext } from '../serviceContext';
import { selectConnection, selectSession } from '../session/sessionStore';
import { startDownloadQueue, type DownloadProgress } from './downloadQueue';
import type { FileLibrary } from './fileLibrary';
import { listenToOffers, type OfferedTransfer } from './offerListener';

const MAX_AUTO_RETRY_COUNT = 2;

export interface TransferService {
  /** The files that the incoming file toast reports on, oldest first. */
  toastStore: StoreApi<{ fileIds: string[] }>;
  progressStore: StoreApi<DownloadProgress>;
  /** Throws when the student is not in the class that offered the file. */
  retryDownload(file: ReceivedFile): void;
  dismissToast(): void;
  dispose(): void;
}

export function canRetryDownload({ status, failureReason }: ReceivedFile): boolean {
  return status === 'failed' && failureReason !== 'file_too_large';
}

export function startTransferService(
  context: ServiceContext,
  commands: CommandService,
  library: FileLibrary,
): TransferService {
  const { sessionStore, device, reportError } = context;
  const toastStore = createStore<{ fileIds: string[] }>(() => ({ fileIds: [] }));
  const queue = startDownloadQueue(context, library);

  function addFileToToast(fileId: string): void {
    toastStore.setState(({ fileIds }) => ({ fileIds: union(fileIds, [fileId]) }));
  }

  function dismissToast(): void {
    toastStore.setState({ fileIds: [] });
  }

  function addFile({ classId, className }: ClassSession, transfer: OfferedTransfer): void {
    const id = device.createUuid();
    const file: ReceivedFile = {
      ...transfer,
      id,
      classId,
      className,
      localPath: id + splitFileName(transfer.fileName).extension.toLowerCase(),
      status: 'downloading',
      failureReason: null,
      isOpened: false,
      receivedAt: new Date().toISOString(),
    };
    library.addFile(file).catch((error) => reportError('transfers.addFile', error));
    addFileToToast(id);
  }

  function requeueFile(fileId: string): void {
    library
      .updateFile(fileId, { status: 'downloading', failureReason: null })
      .catch((error) => reportError('transfers.retry', error));
  }

  /** A short outage fails a download without changing the connection state, so each heartbeat is a retry trigger. */
  function retryDownloadsOnHeartbeat(classId: string): Unsubscribe {
    const retryCounts = new Map<string, number>();
    return sessionStore.subscribe((state, previousState) => {
      if (state.connectionState !== 'connected') return retryCounts.clear();
      if (state.lastHeartbeatAt === previousState.lastHeartbeatAt) return;
      for (const file of library.store.getState().files) {
        const retryCount = retryCounts.get(file.id) ?? 0;
        if (file.classId !== classId || !canRetryDownload(file) || retryCount >= MAX_AUTO_RETRY_COUNT) {
          continue;
        }
        retryCounts.set(file.id, retryCount + 1);
        requeueFile(file.id);
      }
    });
  }

  function receiveFiles(session: ClassSession): Unsubscribe {
    return combineUnsubscribes(
      retryDownloadsOnHeartbeat(session.classId),
      runStoreEffect(sessionStore, selectConnection, (connection) =>
        listenToOffers(context, {
          classId: session.classId,
          connection,
          commands,
          library,
          onNewTransfer: (transfer) => addFile(session, transfer),
        }),
      ),
      queue.cancelDownloads,
      dismissToast,
    );
  }

  return {
    toastStore,
    progressStore: queue.progressStore,
    retryDownload(file) {
      const isInClass = file.classId === sessionStore.getState().session?.classId;
      invariant(isInClass, `The session is not in classId=${file.classId}`);
      requeueFile(file.id);
      addFileToToast(file.id);
    },
    dismissToast,
    dispose: combineUnsubscribes(runStoreEffect(sessionStore, selectSession, receiveFiles), queue.dispose),
  };
}
