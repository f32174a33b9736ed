import { deleteApp } from 'firebase/app';
import { createFirebaseHubClient } from '@/hub/firebaseHubClient';
import { createEmulatorClient } from '@dev/emulators/emulatorClient';
import { LOOPBACK_HOST, TEST_PORTS } from '@dev/emulators/ports';
import { createTestClass } from '@dev/hub/testClass';
import { addCleanup } from './cleanup';

/** Returns a function that gives the latest list that `observe` delivered. */
export function trackLatest(observe) {
  let latestItems = [];
  observe((items) => (latestItems = items));
  return () => latestItems;
}

/** A new class on the emulators, with what its hub sees. */
export async function startEmulatorClass() {
  const testClass = await createTestClass();
  addCleanup(testClass.dispose);
  const getAcks = trackLatest(testClass.teacher.observeAcks);
  return {
    ...testClass,
    getRoster: trackLatest(testClass.teacher.observeRoster),
    getMessages: trackLatest(testClass.teacher.observeMessages),
    getAckStatuses: () => getAcks().map(({ status }) => status),
  };
}

/** `ports` replaces emulator ports with those of a proxy. */
export function createEmulatorHubClient({ ports, reportError = jest.fn() } = {}) {
  const firebase = createEmulatorClient({ host: LOOPBACK_HOST, ports: { ...TEST_PORTS, ...ports } });
  addCleanup(() => deleteApp(firebase.app));
  return createFirebaseHubClient(firebase, reportError);
}
