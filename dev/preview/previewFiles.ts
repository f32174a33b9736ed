import { invariant } from 'es-toolkit';
import type { FileSharing, FileStore, LocalFile } from '@/device/files';
import { toPathSegment } from '@/utils/fileNames';
import { fetchBytes } from '@dev/fakes/fetchBytes';
import { previewOptions } from './previewOptions';

const VIEWABLE_MIME_TYPE_PATTERN = /^(application\/pdf|image\/(png|jpeg|gif|webp)|video\/|audio\/)/;

function openCache(): Promise<Cache> {
  return caches.open('schoolbag');
}

async function readResponse(localPath: string): Promise<Response> {
  const response = await (await openCache()).match(localPath);
  invariant(response, `localPath=${localPath} does not exist`);
  return response;
}

async function readBlob({ localPath, mimeType }: LocalFile): Promise<Blob> {
  return new Blob([await (await readResponse(localPath)).blob()], { type: mimeType });
}

/** A browser download stands in for the share sheet. */
function saveBlob(blob: Blob, fileName: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: toPathSegment(fileName) }).click();
  URL.revokeObjectURL(href);
}

async function shareFile(file: LocalFile): Promise<void> {
  saveBlob(await readBlob(file), file.fileName);
}

async function deleteFile(localPath: string): Promise<void> {
  await (await openCache()).delete(localPath);
}

export const previewFileStore: FileStore = {
  getFreeBytes: () => previewOptions.freeBytes,
  async downloadFile(url, localPath, options) {
    const bytes = await fetchBytes(url, options);
    await (await openCache()).put(localPath, new Response(bytes));
    return bytes.length;
  },
  async moveFile(sourcePath, destinationPath) {
    await (await openCache()).put(destinationPath, await readResponse(sourcePath));
    await deleteFile(sourcePath);
  },
  deleteFile,
};

export const previewFileSharing: FileSharing = {
  getViewerUri: async (file) =>
    VIEWABLE_MIME_TYPE_PATTERN.test(file.mimeType) ? URL.createObjectURL(await readBlob(file)) : null,
  openFile: shareFile,
  shareFile,
  shareText: async ({ fileName, mimeType, content }) =>
    saveBlob(new Blob([content], { type: mimeType }), fileName),
};
