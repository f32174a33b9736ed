import AsyncStorage from '@react-native-async-storage/async-storage';
import { invariant } from 'es-toolkit';
import { getReactNativePersistence } from 'firebase/auth';
import { createExpoDevice } from '@/device/expo/device';
import { expoDeviceViews } from '@/device/expo/deviceViews';
import { createFirebaseClient, LONG_POLLING_SETTINGS } from '@/hub/firebaseClient';
import { registerApp } from '@/registerApp';

const options = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  storageBucket: process.env.EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

for (const [name, value] of Object.entries(options)) {
  invariant(value, `Firebase option ${name} is missing. Set every variable of .env.example before building.`);
}

registerApp({
  firebase: createFirebaseClient({
    options,
    persistence: getReactNativePersistence(AsyncStorage),
    firestoreSettings: LONG_POLLING_SETTINGS,
  }),
  device: createExpoDevice(),
  views: expoDeviceViews,
});
