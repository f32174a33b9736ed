import { foldText } from '@protocol/text';
import { orderBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeletedTransfer } from '@/database/records';
import { getUniqueFileName, splitFileName } from '@/utils/fileNames';
import { filterByQuery } from '@/utils/search';
import type { LoadStatus, ReceivedFile } from '../models';
import type { ServiceContext } from '../serviceContext';
import { getPartialPath } from './downloadFile';

export interface FileLibraryState {
  loadStatus: LoadStatus;
  unreadableCount: number;
  /** Newest first. */
  files: ReceivedFile[];
  deletedTransfers: DeletedTransfer[];
}

/** The received files on this device, with or without a class. */
export interface FileLibrary {
  store: StoreApi<FileLibraryState>;
  loadFiles(): Promise<void>;
  getFile(fileId: string): ReceivedFile | undefined;
  /** Gives the file a unique name. Like updateFile(), it changes the store at once and rejects if storage fails. */
  addFile(file: ReceivedFile): Promise<void>;
  updateFile(fileId: string, changes: Partial<ReceivedFile>): Promise<void>;
  /** Keeps the extension. */
  renameFile(file: ReceivedFile, baseName: string): Promise<void>;
  deleteFile(file: ReceivedFile): Promise<void>;
  /** Resolves with a URI for the in-app viewer, or with null after passing the file to another app. */
  openFile(file: ReceivedFile): Promise<string | null>;
  shareFile(file: ReceivedFile): Promise<void>;
}

export function searchFiles(files: ReceivedFile[], query: string): ReceivedFile[] {
  return filterByQuery(files, query, ({ fileName }) => foldText(fileName));
}

export function createFileLibrary({ database, device, reportError }: ServiceContext): FileLibrary {
  const { fileStore, fileSharing } = device;
  const store = createStore<FileLibraryState>(() => ({
    loadStatus: 'loading',
    unreadableCount: 0,
    files: [],
    deletedTransfers: [],
  }));

  function getFile(fileId: string): ReceivedFile | undefined {
    return store.getState().files.find(({ id }) => id === fileId);
  }

  function getOtherFiles(fileId: string): ReceivedFile[] {
    return store.getState().files.filter(({ id }) => id !== fileId);
  }

  function getAvailableName(fileId: string, fileName: string): string {
    return getUniqueFileName(
      fileName,
      getOtherFiles(fileId).map((file) => file.fileName),
    );
  }

  async function updateFile(fileId: string, changes: Partial<ReceivedFile>): Promise<void> {
    const currentFile = getFile(fileId);
    if (!currentFile) return;
    const updatedFile = { ...currentFile, ...changes };
    store.setState(({ files }) => ({
      files: files.map((file) => (file === currentFile ? updatedFile : file)),
    }));
    await database.files.writeRecord(fileId, updatedFile);
  }

  function failInterruptedDownload(file: ReceivedFile): ReceivedFile {
    if (file.status !== 'downloading') return file;
    fileStore.deleteFile(getPartialPath(file)).catch((error) => reportError('files.deletePartial', error));
    return { ...file, status: 'failed', failureReason: 'download_failed' };
  }

  return {
    store,
    getFile,
    updateFile,
    async loadFiles() {
      store.setState({ loadStatus: 'loading' });
      try {
        const { records, unreadableCount } = await database.files.readAllRecords();
        const { records: deletedTransfers } = await database.deletedTransfers.readAllRecords();
        const files = orderBy(records.map(failInterruptedDownload), ['receivedAt'], ['desc']);
        store.setState({ loadStatus: 'loaded', unreadableCount, files, deletedTransfers });
      } catch (error) {
        reportError('files.load', error);
        store.setState({ loadStatus: 'failed' });
      }
    },
    addFile(file) {
      const namedFile = { ...file, fileName: getAvailableName(file.id, file.fileName) };
      store.setState(({ files }) => ({ files: [namedFile, ...files] }));
      return database.files.writeRecord(file.id, namedFile);
    },
    renameFile(file, baseName) {
      const { extension } = splitFileName(file.fileName);
      const typedName = baseName.trim();
      const hasExtension = typedName.toLowerCase().endsWith(extension.toLowerCase());
      return updateFile(file.id, {
        fileName: getAvailableName(file.id, hasExtension ? typedName : typedName + extension),
      });
    },
    async deleteFile({ id, localPath, classId, transferId, offeredAt }) {
      const deletedTransfer = { classId, transferId, offeredAt };
      await database.deletedTransfers.writeRecord(id, deletedTransfer);
      await fileStore.deleteFile(localPath);
      store.setState(({ deletedTransfers }) => ({
        files: getOtherFiles(id),
        deletedTransfers: [...deletedTransfers, deletedTransfer],
      }));
      await database.files.deleteRecord(id);
    },
    async openFile(file) {
      updateFile(file.id, { isOpened: true }).catch((error) => reportError('files.markOpened', error));
      const viewerUri = await fileSharing.getViewerUri(file);
      if (viewerUri === null) await fileSharing.openFile(file);
      return viewerUri;
    },
    shareFile: (file) => fileSharing.shareFile(file),
  };
}
