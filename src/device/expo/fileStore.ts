import { Directory, File, Paths } from 'expo-file-system';
import { excludeFromBackup } from '../../../modules/local-data';
import type { FileStore } from '../files';

const DIRECTORY_NAME = 'schoolbag';

export function getStoredFile(localPath: string): File {
  return new File(Paths.document, DIRECTORY_NAME, localPath);
}

export const expoFileStore: FileStore = {
  // iOS can report no value. The download then fails by itself if the disk is full.
  getFreeBytes: () => Paths.availableDiskSpace ?? Infinity,

  async downloadFile(url, localPath, { signal, onProgress }) {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    directory.create({ idempotent: true });
    await excludeFromBackup(directory.uri);
    const file = await File.downloadFileAsync(url, getStoredFile(localPath), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.size;
  },

  moveFile: (sourcePath, destinationPath) =>
    getStoredFile(sourcePath).move(getStoredFile(destinationPath), { overwrite: true }),

  async deleteFile(localPath) {
    const file = getStoredFile(localPath);
    if (file.exists) file.delete();
  },
};
