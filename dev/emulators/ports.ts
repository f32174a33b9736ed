export const EMULATOR_PROJECT_ID = 'demo-tongchuang';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  storage: 9199,
  hub: 8765,
  preview: 8082,
};

export type Ports = typeof DEV_PORTS;

/** Tests and benchmarks use their own ports, so they can run beside `npm run dev`. */
export const TEST_PORTS: Ports = {
  auth: 19099,
  firestore: 18080,
  functions: 15001,
  storage: 19199,
  hub: 18765,
  preview: 18082,
};

export const LOOPBACK_HOST = '127.0.0.1';

/** Where a client reaches one set of emulators. */
export interface EmulatorAddress {
  host: string;
  ports: Ports;
}

export const TEST_EMULATORS: EmulatorAddress = { host: LOOPBACK_HOST, ports: TEST_PORTS };

/** firebase-admin and @firebase/rules-unit-testing find the emulators through these variables. */
export const TEST_EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${TEST_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${TEST_PORTS.firestore}`,
};

/** Selects the emulators for the hub or preview page whose `location.port` is `pagePort`. */
export function getPortsForPage(pagePort: string): Ports {
  return Object.values(DEV_PORTS).includes(Number(pagePort)) ? DEV_PORTS : TEST_PORTS;
}
