import { advanceTime, restartServices, startJoinedServices } from '@tests/support/testServices';

jest.useFakeTimers();

async function startWatching() {
  const services = await startJoinedServices();
  services.hub.startRelay();
  await advanceTime();
  return services;
}

it('returns to a running relay after a restart', async () => {
  const { relay } = await restartServices(await startWatching());

  expect(relay.store.getState().relay).toMatchObject({ presenterName: '小美' });
});

it('does not return to a stopped relay after a restart', async () => {
  const services = await startWatching();
  services.hub.stopRelay();

  const { relay } = await restartServices(services);

  expect(relay.store.getState().relay).toBeNull();
});

it('shows only the newest of two relays', async () => {
  const { hub, relay } = await startWatching();

  hub.startRelay({ requestId: 'relay-2', presenterName: '小華' });
  await advanceTime();

  expect(relay.store.getState().relay).toMatchObject({ presenterName: '小華' });
});

it("does not show the student's own relay", async () => {
  const { hub, relay, session } = await startJoinedServices();

  hub.startRelay({ presenterId: session.store.getState().session.studentId });
  await advanceTime();

  expect(relay.store.getState().relay).toBeNull();
});

it('does not show a relay while the student is capturing', async () => {
  const { hub, relay, capture } = await startWatching();
  hub.requestCapture('demo');
  await advanceTime();

  await capture.acceptRequest();

  expect(relay.store.getState().relay).toBeNull();
});

it.each([
  { silenceMs: 5_999, expected: { isPaused: false, canExit: false } },
  { silenceMs: 6_000, expected: { isPaused: true, canExit: false } },
  { silenceMs: 15_000, expected: { isPaused: true, canExit: true } },
])('is $expected after $silenceMs ms without a frame status', async ({ silenceMs, expected }) => {
  const { relay } = await startWatching();

  await advanceTime(silenceMs);

  expect(relay.store.getState()).toMatchObject(expected);
});

it('opens an exited relay again when the stream resumes', async () => {
  const { hub, relay } = await startWatching();
  await advanceTime(15_000);
  relay.exitRelay();

  hub.publishFrameStatus();
  await advanceTime();

  expect(relay.store.getState().isExited).toBe(false);
});

it('replaces its connection when the frame status arrives 7 s late', async () => {
  const { hub } = await startWatching();
  const firstStatusAt = Date.now();
  hub.publishFrameStatus(firstStatusAt);
  await advanceTime(9_000);

  hub.publishFrameStatus(firstStatusAt + 2_000);
  await advanceTime();

  expect(hub.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('keeps an exited relay closed when a new connection repeats the old status', async () => {
  const { hub, relay, session } = await startWatching();
  hub.publishFrameStatus();
  await advanceTime(16_000);
  relay.exitRelay();

  session.resetConnection();
  await advanceTime();

  expect(relay.store.getState().isExited).toBe(true);
});

it('never reopens a relay that ended while the student was offline', async () => {
  const { hub, relay } = await startWatching();
  hub.disconnectNetwork();
  await advanceTime(180_000);
  hub.stopRelay();
  const onRelayChange = jest.fn();
  relay.store.subscribe(onRelayChange);

  hub.restoreNetwork();
  await advanceTime(10_000);

  expect(onRelayChange).not.toHaveBeenCalled();
});

it('discards the frame when the relay stops', async () => {
  const { hub, relay } = await startWatching();
  hub.publishFrame(['left', 'right']);
  await advanceTime(1_000);

  hub.stopRelay();
  await advanceTime();

  expect(relay.frameBuffer.store.getState()).toEqual({ visibleFrame: null, hiddenFrame: null });
});
