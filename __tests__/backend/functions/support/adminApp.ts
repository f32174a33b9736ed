import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID, TEST_EMULATOR_ENVIRONMENT } from '@dev/emulators/ports';

export const EMULATOR_ENVIRONMENT = { ...TEST_EMULATOR_ENVIRONMENT, METADATA_SERVER_DETECTION: 'none' };
Object.assign(process.env, EMULATOR_ENVIRONMENT);

const adminApp = initializeApp({ projectId: EMULATOR_PROJECT_ID });

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

afterAll(() => adminFirestore.terminate());
