import { EventEmitter } from 'node:events';
import { createMemoryDevice } from '@dev/fakes/memoryDevice';
import { createMemoryFileStore } from '@dev/fakes/memoryFileStore';
import { createFakeScreenCapture } from './fakeScreenCapture';

/** Without `downloadBytes`, downloads use fetch. */
export function createFakeDevice({ downloadBytes, isAnimated } = {}) {
  const events = new EventEmitter();

  function addListener(eventName, listener) {
    events.on(eventName, listener);
    return () => events.off(eventName, listener);
  }

  return {
    ...createMemoryDevice(createFakeScreenCapture({ isAnimated })),
    fileStore: createMemoryFileStore(downloadBytes),
    fileSharing: {
      getViewerUri: jest.fn().mockResolvedValue(null),
      openFile: jest.fn().mockResolvedValue(),
      shareFile: jest.fn().mockResolvedValue(),
      shareText: jest.fn().mockResolvedValue(),
    },
    clearBrowsingData: jest.fn().mockResolvedValue(),
    addForegroundListener: (listener) => addListener('foreground', listener),
    addNetworkListener: (listener) => addListener('network', listener),
    setForeground: (isForeground) => events.emit('foreground', isForeground),
    emitNetworkChange: () => events.emit('network'),
  };
}
