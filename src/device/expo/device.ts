import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import type { Unsubscribe } from '@/utils/subscriptions';
import { clearBrowsingData } from '../../../modules/local-data';
import type { Device } from '../device';
import { addForegroundListener } from './appState';
import { expoFileSharing } from './fileSharing';
import { expoFileStore } from './fileStore';
import { createExpoScreenCapture } from './screenCapture';

/** NetInfo also reports details such as signal strength, which are no reason to reconnect. */
function addNetworkListener(listener: () => void): Unsubscribe {
  let previousType: string | null = null;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    if (isConnected && type !== previousType) listener();
    previousType = isConnected ? type : null;
  });
}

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
    addNetworkListener,
  };
}
