import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createExpoDevice } from '@/device/expo/device';
import { expoDeviceViews } from '@/device/expo/deviceViews';
import { LONG_POLLING_SETTINGS } from '@/hub/firebaseClient';
import { registerApp } from '@/registerApp';
import { createEmulatorClient } from '@dev/emulators/emulatorClient';
import { DEV_PORTS, LOOPBACK_HOST } from '@dev/emulators/ports';

registerApp({
  firebase: createEmulatorClient({
    // The emulators run on the computer that serves the bundle.
    host: Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST,
    ports: DEV_PORTS,
    appName: 'device',
    persistence: getReactNativePersistence(AsyncStorage),
    firestoreSettings: LONG_POLLING_SETTINGS,
  }),
  device: createExpoDevice(),
  views: expoDeviceViews,
});
