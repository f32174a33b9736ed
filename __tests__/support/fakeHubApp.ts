import { formatClassCode } from '@protocol/classCode';
import { act } from '@testing-library/react-native';
import { createFakeDevice } from './fakeDevice';
import { createFakeHub, TEST_CLASS } from './fakeHub';
import { joinByQrCode, renderApp } from './renderApp';
import { advanceTime } from './testServices';

export const TEST_QR_TEXT = formatClassCode(TEST_CLASS);

export function advanceAppTime(durationMs = 0) {
  return act(() => advanceTime(durationMs));
}

/** Renders the real app on a fake hub. Requires fake timers. */
export async function renderFakeHubApp({
  hub = createFakeHub(),
  device = createFakeDevice(hub),
  views,
} = {}) {
  return { ...(await renderApp({ hubClient: hub.client, device, views })), hub };
}

export async function renderJoinedFakeHubApp(options) {
  const app = await renderFakeHubApp(options);
  await joinByQrCode(TEST_QR_TEXT);
  return app;
}
