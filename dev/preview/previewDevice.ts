import { asyncNoop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { Device } from '@/device/device';
import { addDomListener } from './domEvents';
import { previewFileSharing, previewFileStore } from './previewFiles';
import { createPreviewScreenCapture } from './previewScreenCapture';
import { previewStorage } from './previewStorage';

export function createPreviewDevice(): Device {
  return {
    storage: previewStorage,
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
