import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ReceivedFile } from '../models';
import type { ServiceContext } from '../serviceContext';
import { downloadFile } from './downloadFile';
import type { FileLibrary } from './fileLibrary';

export interface DownloadProgress {
  /** The file being downloaded. The other files with status `downloading` are waiting. */
  fileId: string | null;
  bytesWritten: number;
}

export interface DownloadQueue {
  progressStore: StoreApi<DownloadProgress>;
  cancelDownloads(): void;
  dispose(): void;
}

/** Downloads the files whose status is `downloading`, one at a time and oldest first. */
export function startDownloadQueue(context: ServiceContext, library: FileLibrary): DownloadQueue {
  const progressStore = createStore<DownloadProgress>(() => ({ fileId: null, bytesWritten: 0 }));
  let running: { fileId: string; controller: AbortController } | null = null;

  function getQueuedFiles(): ReceivedFile[] {
    return library.store.getState().files.filter(({ status }) => status === 'downloading');
  }

  function saveResult(fileId: string, failureReason: ReceivedFile['failureReason']): void {
    library
      .updateFile(fileId, { status: failureReason ? 'failed' : 'done', failureReason })
      .catch((error) => context.reportError('transfers.saveResult', error));
  }

  async function runDownload(file: ReceivedFile): Promise<void> {
    running = { fileId: file.id, controller: new AbortController() };
    progressStore.setState({ fileId: file.id, bytesWritten: 0 });
    const failureReason = await downloadFile(context, file, running.controller, (bytesWritten) =>
      progressStore.setState({ bytesWritten }),
    );
    progressStore.setState(progressStore.getInitialState());
    saveResult(file.id, failureReason);
    running = null;
    syncQueue();
  }

  function syncQueue(): void {
    if (running) {
      const isStillQueued = library.getFile(running.fileId)?.status === 'downloading';
      if (!isStillQueued) running.controller.abort();
      return;
    }
    const oldestFile = getQueuedFiles().at(-1);
    if (oldestFile) void runDownload(oldestFile);
  }

  return {
    progressStore,
    cancelDownloads: () => getQueuedFiles().forEach(({ id }) => saveResult(id, 'download_failed')),
    dispose: library.store.subscribe(syncQueue),
  };
}
