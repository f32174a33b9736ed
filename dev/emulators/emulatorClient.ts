import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, type FirestoreSettings } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectStorageEmulator } from 'firebase/storage';
import { createFirebaseClient, type FirebaseClient } from '@/hub/firebaseClient';
import { EMULATOR_PROJECT_ID, type EmulatorAddress } from './ports';

export interface EmulatorClientOptions extends EmulatorAddress {
  /** Defaults to in-memory persistence. */
  persistence?: Persistence;
  firestoreSettings?: FirestoreSettings;
  /** Defaults to a unique name. Auth stores the user under this name, so set it together with `persistence`. */
  appName?: string;
}

const EMULATOR_OPTIONS: FirebaseOptions = {
  apiKey: 'emulator-api-key',
  projectId: EMULATOR_PROJECT_ID,
  storageBucket: `${EMULATOR_PROJECT_ID}.appspot.com`,
};

let clientCount = 0;

export function createEmulatorClient({
  host,
  ports,
  persistence = inMemoryPersistence,
  firestoreSettings,
  appName = `emulator-client-${++clientCount}`,
}: EmulatorClientOptions): FirebaseClient {
  const client = createFirebaseClient({ options: EMULATOR_OPTIONS, persistence, appName, firestoreSettings });
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(client.functions, host, ports.functions);
  connectStorageEmulator(client.storage, host, ports.storage);

  return {
    ...client,
    createFirestore() {
      const firestore = client.createFirestore();
      connectFirestoreEmulator(firestore, host, ports.firestore);
      return firestore;
    },
  };
}
