import { startServices } from '@/services/startServices';
import { addCleanup } from './cleanup';
import { createFakeDevice } from './fakeDevice';
import { createFakeHub, TEST_CLASS } from './fakeHub';

/** Advances the fake clock. With no argument, it only runs the work that is already due. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function createPendingPromise() {
  return new Promise(() => undefined);
}

/** Starts the real services on a fake hub and device. Requires fake timers. */
export async function startTestServices({ hub = createFakeHub(), device = createFakeDevice(hub) } = {}) {
  const reportError = jest.fn();
  const services = await startServices({ hub: hub.client, device, reportError });
  addCleanup(services.dispose);
  await advanceTime();
  return { ...services, hub, device, reportError };
}

export async function startJoinedServices(options) {
  const services = await startTestServices(options);
  await services.join.joinClass(TEST_CLASS, '小明');
  await advanceTime();
  return services;
}

/** Simulates a relaunch: disposes the services and starts new ones with the same `hub` and `device`. */
export function restartServices({ dispose, hub, device }) {
  dispose();
  return startTestServices({ hub, device });
}
