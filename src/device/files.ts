export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(bytesWritten: number): void;
}

/** The directory of received files. Paths are relative to it, because its location changes on iOS updates. */
export interface FileStore {
  getFreeBytes(): number;
  /** Streams `url` to `localPath` and resolves with the size on disk. A failure can leave a partial file. */
  downloadFile(url: string, localPath: string, options: DownloadOptions): Promise<number>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(localPath: string): Promise<void>;
}

export interface LocalFile {
  localPath: string;
  fileName: string;
  mimeType: string;
}

export interface FileSharing {
  /** The URI for the in-app viewer, or null when the platform's web view cannot display `file`. */
  getViewerUri(file: LocalFile): Promise<string | null>;
  /** Opens `file` in another app, or else in the share sheet. */
  openFile(file: LocalFile): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  shareText(file: { fileName: string; mimeType: string; content: string }): Promise<void>;
}
