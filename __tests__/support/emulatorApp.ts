import { configure, screen, waitFor } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { createEmulatorHubClient, startEmulatorClass } from './emulatorClass';
import { createFakeDevice } from './fakeDevice';
import { joinByQrCode, renderApp } from './renderApp';

// These tests run in real time, and three missed heartbeats take up to 25 s.
configure({ asyncUtilTimeout: 40_000 });
// The SDK logs every simulated outage.
setLogLevel('silent');

// Snapshots from the emulators arrive at any time, so they cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/**
 * Renders the real app on the emulators. Each call has its own Auth, with no stored sign-in. The screen is still,
 * because the emulator resends every chunk on each change, and at 10 fps that saturates a slow test process.
 */
export function renderEmulatorApp({
  device = createFakeDevice({ isAnimated: false }),
  ...clientOptions
} = {}) {
  return renderApp({ hubClient: createEmulatorHubClient(clientOptions), device });
}

/** On the emulator, a listener that is starting can miss a write. The link listener is the last one to start. */
export async function waitForListeners() {
  await screen.findByText('老師還沒有分享連結');
}

export async function renderJoinedApp(options) {
  const emulatorClass = await startEmulatorClass();
  const app = await renderEmulatorApp(options);
  await joinByQrCode(emulatorClass.qrText);
  await waitForListeners();
  await waitFor(() => expect(emulatorClass.getRoster()).toHaveLength(1));
  return { ...app, ...emulatorClass, student: emulatorClass.getRoster()[0] };
}

/** The new launch sees only what was stored before the call, because a force-quit runs no unmount code. */
export async function forceQuitAndReopen({ view, device }) {
  const relaunchedDevice = { ...createFakeDevice(), fileStore: device.fileStore };
  device.storage.entries.forEach((value, key) => relaunchedDevice.storage.entries.set(key, value));
  view.unmount();
  return renderEmulatorApp({ device: relaunchedDevice });
}
