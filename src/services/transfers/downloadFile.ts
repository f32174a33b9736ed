import { MAX_FILE_SIZE_BYTES } from '@protocol/limits';
import { debounce, withTimeout } from 'es-toolkit';
import type { DownloadOptions } from '@/device/files';
import type { ReceivedFile } from '../models';
import type { ServiceContext } from '../serviceContext';

const FREE_SPACE_RESERVE_BYTES = 50 * 1024 * 1024;
const STALL_TIMEOUT_MS = 15_000;

export function getPartialPath({ id }: ReceivedFile): string {
  return `${id}-partial`;
}

/** Resolves null when the whole file is at `file.localPath`, otherwise with the cause. Leaves no partial file. */
export async function downloadFile(
  { device: { fileStore }, hub, reportError }: ServiceContext,
  file: ReceivedFile,
  controller: AbortController,
  onProgress: DownloadOptions['onProgress'],
): Promise<ReceivedFile['failureReason']> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return 'file_too_large';
  const partialPath = getPartialPath(file);
  const restartStallTimeout = debounce(() => controller.abort(), STALL_TIMEOUT_MS);

  try {
    if (fileStore.getFreeBytes() < file.sizeBytes + FREE_SPACE_RESERVE_BYTES) return 'no_space';
    const url = await withTimeout(() => hub.getDownloadUrl(file.storagePath), STALL_TIMEOUT_MS);
    restartStallTimeout();
    const downloadedBytes = await fileStore.downloadFile(url, partialPath, {
      signal: controller.signal,
      onProgress(bytesWritten) {
        // The size and free-space checks hold only for the size that was offered.
        if (bytesWritten > file.sizeBytes) return controller.abort();
        restartStallTimeout();
        onProgress(bytesWritten);
      },
    });
    if (downloadedBytes !== file.sizeBytes) {
      throw new Error(`downloadedBytes=${downloadedBytes} differs from sizeBytes=${file.sizeBytes}`);
    }
    await fileStore.moveFile(partialPath, file.localPath);
    return null;
  } catch (error) {
    reportError('transfers.download', error);
    await fileStore
      .deleteFile(partialPath)
      .catch((deleteError) => reportError('files.deletePartial', deleteError));
    return 'download_failed';
  } finally {
    restartStallTimeout.cancel();
  }
}
