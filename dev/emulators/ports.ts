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
