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
  let runningDownload: { fileId: string; controller: AbortController } | null = null;

  function getQueuedFiles(): ReceivedFile[] {
    return library.store.getState().files.filter(({ status }) => status === 'downloading');
  }

  function saveResult(fileId: string, failureReason: ReceivedFile['failureReason']): void {
    library
      .updateFile(fileId, { status: failureReason ? 'failed' : 'done', failureReason })
      .catch((error) => context.reportError('transfers.saveResult', error));
  }

  async function runDownload(file: ReceivedFile): Promise<void> {
    runningDownload = { fileId: file.id, controller: new AbortController() };
    progressStore.setState({ fileId: file.id, bytesWritten: 0 });
    const failureReason = await downloadFile(context, file, runningDownload.controller, (bytesWritten) =>
      progressStore.setState({ bytesWritten }),
    );
    progressStore.setState(progressStore.getInitialState());
    saveResult(file.id, failureReason);
    runningDownload = null;
    syncQueue();
  }

  function syncQueue(): void {
    if (runningDownload) {
      const isStillQueued = library.getFile(runningDownload.fileId)?.status === 'downloading';
      if (!isStillQueued) runningDownload.controller.abort();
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
