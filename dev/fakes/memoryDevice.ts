import { asyncNoop, noop } from 'es-toolkit';
import type { Device } from '@/device/device';
import type { ScreenCapture } from '@/device/screenCapture';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryStorage } from './memoryStorage';

/** A device with no user interface, always in the foreground, for simulated students and benchmarks. */
export function createMemoryDevice(screenCapture: ScreenCapture): Device {
  return {
    screenCapture,
    storage: createMemoryStorage(),
    fileStore: createMemoryFileStore(),
    fileSharing: {
      getViewerUri: async () => null,
      openFile: asyncNoop,
      shareFile: asyncNoop,
      shareText: asyncNoop,
    },
    createUuid: () => crypto.randomUUID(),
    clearBrowsingData: asyncNoop,
    addForegroundListener: () => noop,
    addNetworkListener: () => noop,
  };
}
