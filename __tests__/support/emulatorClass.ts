import { deleteApp } from 'firebase/app';
import { LONG_POLLING_SETTINGS } from '@/hub/firebaseClient';
import { createFirebaseHubClient } from '@/hub/firebaseHubClient';
import { createEmulatorClient } from '@dev/emulators/emulatorClient';
import { LOOPBACK_HOST, TEST_PORTS } from '@dev/emulators/ports';
import { createTestClass } from '@dev/hub/testClass';
import { addCleanup } from './cleanup';

/** Resolves on the first list that `observeItems` delivers, with a getter for the latest one. */
function trackLatestItems(observeItems) {
  let latestItems;
  return new Promise((resolve) => {
    observeItems((items) => {
      latestItems = items;
      resolve(() => latestItems);
    });
  });
}

/** Creates a class on the emulators, with getters for the documents that its teacher observes. */
export async function startEmulatorClass() {
  const testClass = await createTestClass();
  addCleanup(testClass.dispose);
  const getAcks = await trackLatestItems(testClass.teacher.observeAcks);
  return {
    ...testClass,
    getRoster: await trackLatestItems(testClass.teacher.observeRoster),
    getMessages: await trackLatestItems(testClass.teacher.observeMessages),
    getAckStatuses: () => getAcks().map(({ status }) => status),
  };
}

/** `ports` replaces emulator ports with those of a proxy. */
export function createEmulatorHubClient({ ports, reportError = jest.fn() } = {}) {
  const firebase = createEmulatorClient({
    host: LOOPBACK_HOST,
    ports: { ...TEST_PORTS, ...ports },
    firestoreSettings: LONG_POLLING_SETTINGS,
  });
  addCleanup(() => deleteApp(firebase.app));
  return createFirebaseHubClient(firebase, reportError);
}
