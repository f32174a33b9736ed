// These tests use a fake clock and hub. Fake timers would stop Firestore's own timers, so they have their own file.
import { screen } from '@testing-library/react-native';
import { advanceAppTime, renderJoinedFakeHubApp } from '@tests/support/fakeHubApp';
import { pressButton } from '@tests/support/renderApp';

jest.useFakeTimers();

async function startCapture(mode) {
  const { hub } = await renderJoinedFakeHubApp();
  hub.requestCapture(mode);
  await advanceAppTime();
  await pressButton('開始分享');
  return hub;
}

describe('acceptance check 5: presenter capture timing', () => {
  it('sends 10 frames a second', async () => {
    const hub = await startCapture('presenting');

    await advanceAppTime(2_950);

    expect(hub.getChunkBatches()).toHaveLength(30);
  });

  it('removes the banner within 1 s of capture_stop', async () => {
    const hub = await startCapture('presenting');

    hub.sendCommand('capture_stop', { requestId: 'request-1' });
    await advanceAppTime(999);

    expect(screen.queryByText('螢幕分享中')).toBeNull();
  });
});

describe('acceptance check 7: demo timing', () => {
  it('sends 3 frames a second', async () => {
    const hub = await startCapture('demo');

    await advanceAppTime(2_950);

    expect(hub.getChunkBatches()).toHaveLength(9);
  });
});
