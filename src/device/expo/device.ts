import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { clearBrowsingData } from '../../../modules/local-data';
import type { Device } from '../device';
import { addForegroundListener } from './appState';
import { expoFileSharing } from './fileSharing';
import { expoFileStore } from './fileStore';
import { createExpoScreenCapture } from './screenCapture';

export function createExpoDevice(): Device {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    storage: AsyncStorage,
    screenCapture: createExpoScreenCapture(),
    fileStore: expoFileStore,
    fileSharing: expoFileSharing,
    createUuid: randomUUID,
    clearBrowsingData,
    addForegroundListener,
    addNetworkListener: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected) listener();
      }),
  };
}
