import type { Unsubscribe } from '@/utils/subscriptions';
import type { FileSharing, FileStore } from './files';
import type { ScreenCapture } from './screenCapture';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The native capabilities that services use. An entry point supplies them. */
export interface Device {
  storage: KeyValueStorage;
  screenCapture: ScreenCapture;
  fileStore: FileStore;
  fileSharing: FileSharing;
  createUuid(): string;
  /** Deletes the in-app browser's cookies, web storage and cache. */
  clearBrowsingData(): Promise<void>;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Calls `listener` when the device connects to a network or changes network. */
  addNetworkListener(listener: () => void): Unsubscribe;
}
