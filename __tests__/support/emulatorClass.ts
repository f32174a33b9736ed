import { deleteApp } from 'firebase/app';
import { createFirebaseHubClient } from '@/hub/firebaseHubClient';
import { createEmulatorClient } from '@dev/emulators/emulatorClient';
import { LOOPBACK_HOST, TEST_PORTS } from '@dev/emulators/ports';
import { createTestClass } from '@dev/hub/testClass';
import { addCleanup } from './cleanup';

/** Returns a getter for the latest list that `observe` delivered. */
export function trackLatestItems(observe) {
  let latestItems = [];
  observe((items) => {
    latestItems = items;
  });
  return () => latestItems;
}

/** Creates a class on the emulators, with getters for the documents that its teacher observes. */
export async function startEmulatorClass() {
  const testClass = await createTestClass();
  addCleanup(testClass.dispose);
  const getAcks = trackLatestItems(testClass.teacher.observeAcks);
  return {
    ...testClass,
    getRoster: trackLatestItems(testClass.teacher.observeRoster),
    getMessages: trackLatestItems(testClass.teacher.observeMessages),
    getAckStatuses: () => getAcks().map(({ status }) => status),
  };
}

/** `ports` replaces emulator ports with those of a proxy. */
export function createEmulatorHubClient({ ports, reportError = jest.fn() } = {}) {
  const firebase = createEmulatorClient({ host: LOOPBACK_HOST, ports: { ...TEST_PORTS, ...ports } });
  addCleanup(() => deleteApp(firebase.app));
  return createFirebaseHubClient(firebase, reportError);
}
