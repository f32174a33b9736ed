import type { FileStore } from '@/device/files';
import { fetchBytes } from './fetchBytes';

// On a device, path syntax escapes the directory, brackets fail on Android, and a name has at most 255 bytes.
const PORTABLE_PATH_PATTERN = /^\w[\w.-]{0,254}$/;

export interface MemoryFileStore extends FileStore {
  contents: Map<string, Uint8Array>;
}

export function createMemoryFileStore(downloadBytes = fetchBytes): MemoryFileStore {
  const contents = new Map<string, Uint8Array>();

  function writeFile(localPath: string, bytes: Uint8Array): void {
    if (!PORTABLE_PATH_PATTERN.test(localPath)) throw new Error(`localPath=${localPath} is not portable`);
    contents.set(localPath, bytes);
  }

  return {
    contents,
    getFreeBytes: () => Infinity,
    async downloadFile(url, localPath, options) {
      // Like Android, a failed download leaves a partial file.
      writeFile(localPath, new Uint8Array());
      const bytes = await downloadBytes(url, options);
      writeFile(localPath, bytes);
      return bytes.length;
    },
    async moveFile(sourcePath, destinationPath) {
      const bytes = contents.get(sourcePath);
      if (!bytes) throw new Error(`sourcePath=${sourcePath} does not exist`);
      writeFile(destinationPath, bytes);
      contents.delete(sourcePath);
    },
    async deleteFile(localPath) {
      contents.delete(localPath);
    },
  };
}
