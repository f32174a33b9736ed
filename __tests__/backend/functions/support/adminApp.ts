import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, TEST_PORTS } from '@dev/emulators/ports';

export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${TEST_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${TEST_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
Object.assign(process.env, EMULATOR_ENVIRONMENT);

const adminApp = initializeApp({ projectId: EMULATOR_PROJECT_ID });

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

afterAll(() => adminFirestore.terminate());
