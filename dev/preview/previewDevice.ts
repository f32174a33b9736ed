import { asyncNoop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { Device, KeyValueStorage } from '@/device/device';
import { addDomListener } from './domEvents';
import { previewFileSharing, previewFileStore } from './previewFiles';
import { createPreviewScreenCapture } from './previewScreenCapture';

/** sessionStorage survives a reload and is separate for each tab, so two tabs are two students. */
const tabStorage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(sessionStorage),
  multiGet: async (keys) => keys.map((key) => [key, sessionStorage.getItem(key)]),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export function createPreviewDevice(): Device {
  return {
    storage: tabStorage,
    screenCapture: createPreviewScreenCapture(),
    fileStore: previewFileStore,
    fileSharing: previewFileSharing,
    createUuid: randomUUID,
    // A page has no access to the cookies of the sites in its iframes.
    clearBrowsingData: asyncNoop,
    addForegroundListener: (listener) =>
      addDomListener(document, 'visibilitychange', () => listener(!document.hidden)),
    addNetworkListener: (listener) => addDomListener(window, 'online', listener),
  };
}
