import { createRefusal } from '@tests/support/fakeHub';
import { advanceTime, startJoinedServices } from '@tests/support/testServices';

jest.useFakeTimers();

// The last heartbeat succeeds at 0 s. Those at 5, 10 and 15 s are missed, which is known at 20 s.
const TIME_TO_RECONNECTING_MS = 20_000;

describe('heartbeat', () => {
  it('is sent every 5 s', async () => {
    const { hub } = await startJoinedServices();

    await advanceTime(20_000);

    expect(hub.connections[0].sendHeartbeat).toHaveBeenCalledTimes(5);
  });

  it('is not sent again while one is pending', async () => {
    const { hub } = await startJoinedServices();

    hub.disconnectNetwork();
    await advanceTime(19_000);

    expect(hub.connections[0].sendHeartbeat).toHaveBeenCalledTimes(2);
  });

  it('keeps the student in class after 70 idle minutes and one unavailable error', async () => {
    const { hub, session } = await startJoinedServices();
    await advanceTime(70 * 60_000);

    hub.connections[0].sendHeartbeat.mockRejectedValueOnce(
      Object.assign(new Error(), { code: 'unavailable' }),
    );
    await advanceTime(30_000);

    expect(session.store.getState()).toMatchObject({
      connectionState: 'connected',
      removalReason: null,
      needsIdentityConfirmation: false,
    });
  });
});

describe('without a network', () => {
  it.each([
    { elapsedMs: TIME_TO_RECONNECTING_MS - 1, expected: 'connected' },
    { elapsedMs: TIME_TO_RECONNECTING_MS, expected: 'reconnecting' },
    { elapsedMs: TIME_TO_RECONNECTING_MS + 119_999, expected: 'reconnecting' },
    { elapsedMs: TIME_TO_RECONNECTING_MS + 120_000, expected: 'offline' },
  ])('is $expected after $elapsedMs ms', async ({ elapsedMs, expected }) => {
    const { hub, session } = await startJoinedServices();

    hub.disconnectNetwork();
    await advanceTime(elapsedMs);

    expect(session.store.getState().connectionState).toBe(expected);
  });

  it('opens a new connection after 1, 2, 4 and then every 8 s', async () => {
    const { hub } = await startJoinedServices();
    const reconnectingAt = Date.now() + TIME_TO_RECONNECTING_MS;

    hub.disconnectNetwork();
    await advanceTime(TIME_TO_RECONNECTING_MS + 31_000);

    const retryTimes = hub.connections.slice(1).map(({ openedAt }) => openedAt - reconnectingAt);
    expect(retryTimes).toEqual([1_000, 3_000, 7_000, 15_000, 23_000, 31_000]);
  });

  it('replaces a stalled attempt after a timeout of 8 s', async () => {
    const { hub } = await startJoinedServices();
    const reconnectingAt = Date.now() + TIME_TO_RECONNECTING_MS;

    hub.connections[0].isStalled = true;
    hub.server.setState({ areNewConnectionsStalled: true });
    await advanceTime(TIME_TO_RECONNECTING_MS + 25_000);

    const retryTimes = hub.connections.slice(1).map(({ openedAt }) => openedAt - reconnectingAt);
    expect(retryTimes).toEqual([1_000, 9_000, 17_000, 25_000]);
  });

  it('keeps its connection on a foreground event after one missed heartbeat', async () => {
    const { hub, device } = await startJoinedServices();
    hub.disconnectNetwork();
    await advanceTime(11_000);

    device.setForeground(true);

    expect(hub.connections[0].isClosed).toBe(false);
  });

  it.each([21_001, 27_001, 300_000])('recovers within 10 s of an outage of %i ms', async (outageMs) => {
    const { hub, session } = await startJoinedServices();
    hub.disconnectNetwork();
    await advanceTime(outageMs);

    hub.connections.at(-1).isStalled = true;
    hub.restoreNetwork();
    await advanceTime(10_000);

    expect(session.store.getState().connectionState).toBe('connected');
  });

  it.each([
    { trigger: 'a network change', emitTrigger: (device) => device.emitNetworkChange() },
    { trigger: 'a return to the foreground', emitTrigger: (device) => device.setForeground(true) },
  ])('retries at once on $trigger', async ({ emitTrigger }) => {
    const { hub, session, device } = await startJoinedServices();
    hub.disconnectNetwork();
    await advanceTime(TIME_TO_RECONNECTING_MS);
    hub.restoreNetwork();

    emitTrigger(device);
    await advanceTime();

    expect(session.store.getState().connectionState).toBe('connected');
  });

  it('replaces the connection after the device slept', async () => {
    const { hub, device } = await startJoinedServices();

    jest.setSystemTime(Date.now() + 60_000);
    device.setForeground(true);
    await advanceTime();

    expect(hub.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });
});

describe('with a stopped hub', () => {
  async function startWithStoppedHub() {
    const services = await startJoinedServices();
    services.hub.stopPresence();
    await advanceTime(60_000);
    return services;
  }

  it('is reconnecting', async () => {
    const { session } = await startWithStoppedHub();

    expect(session.store.getState().connectionState).toBe('reconnecting');
  });

  it('keeps its connection', async () => {
    const { hub } = await startWithStoppedHub();

    expect(hub.connections.map(({ isClosed }) => isClosed)).toEqual([false]);
  });

  it('is connected as soon as the hub starts again', async () => {
    const { hub, session } = await startWithStoppedHub();

    hub.startPresence();
    await advanceTime();

    expect(session.store.getState().connectionState).toBe('connected');
  });
});

it('replaces a connection whose listener failed', async () => {
  const { hub } = await startJoinedServices();

  hub.connections[0].failListener();
  await advanceTime(8_000);

  expect(hub.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

describe('on permission-denied', () => {
  it('signs in again as the same student while the membership is active', async () => {
    const { hub, session } = await startJoinedServices();
    const joinedSession = session.store.getState().session;

    hub.connections[0].denyPermission();
    await advanceTime();

    expect(hub.client.joinClass).toHaveBeenCalledTimes(2);
    expect(session.store.getState()).toMatchObject({ session: joinedSession, connectionState: 'connected' });
  });

  it.each([
    { reason: 'membership_ended', status: 'kicked', expected: 'kicked' },
    { reason: 'membership_ended', status: 'replaced', expected: 'replaced' },
    { reason: 'invalid_code', expected: 'class_ended' },
  ])(
    'ends the session as $expected when joinClass refuses with $reason',
    async ({ reason, status, expected }) => {
      const { hub, session } = await startJoinedServices();
      hub.client.joinClass.mockRejectedValue(createRefusal(reason, status));

      hub.connections[0].denyPermission();
      await advanceTime();

      expect(session.store.getState()).toMatchObject({ session: null, removalReason: expected });
    },
  );

  it('keeps the session when joinClass cannot be reached', async () => {
    const { hub, session } = await startJoinedServices();
    hub.disconnectNetwork();

    hub.connections[0].denyPermission();
    await advanceTime(30_000);

    expect(session.store.getState()).toMatchObject({
      session: { displayName: '小明' },
      connectionState: 'reconnecting',
    });
  });
});
