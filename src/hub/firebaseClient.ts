import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
  type FirestoreSettings,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { getStorage, type FirebaseStorage } from 'firebase/storage';
import { FUNCTIONS_REGION } from '@protocol/callables';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  storage: FirebaseStorage;
  /** Creates a new instance. Terminate the previous one first. */
  createFirestore(): Firestore;
}

export interface FirebaseClientOptions {
  options: FirebaseOptions;
  persistence: Persistence;
  appName?: string;
  firestoreSettings?: FirestoreSettings;
}

/** Streaming responses stall on React Native and behind school proxies. */
export const LONG_POLLING_SETTINGS: FirestoreSettings = {
  experimentalForceLongPolling: true,
  experimentalLongPollingOptions: { timeoutSeconds: 25 },
};

export function createFirebaseClient({
  options,
  persistence,
  appName,
  firestoreSettings,
}: FirebaseClientOptions): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    storage: getStorage(app),
    createFirestore: () =>
      initializeFirestore(app, {
        localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
        ...firestoreSettings,
      }),
  };
}
