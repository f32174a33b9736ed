import { createFakeHub } from '@tests/support/fakeHub';
import { advanceTime, restartServices, startJoinedServices } from '@tests/support/testServices';

jest.useFakeTimers();

async function startWithRequest(mode) {
  const services = await startJoinedServices();
  const commandId = services.hub.requestCapture(mode);
  await advanceTime();
  return { ...services, commandId, screenCapture: services.device.screenCapture };
}

async function startCapturing(mode) {
  const services = await startWithRequest(mode);
  await services.capture.acceptRequest();
  await advanceTime(1_000);
  return services;
}

function sendStop({ hub }) {
  hub.sendCommand('capture_stop', { requestId: 'request-1' });
}

describe('a request', () => {
  it('does not start capture before the student accepts', async () => {
    const { screenCapture } = await startWithRequest();

    await advanceTime(60_000);

    expect(screenCapture.startCapture).not.toHaveBeenCalled();
  });

  it('is acknowledged as capture_denied when the student declines', async () => {
    const { capture, hub, commandId } = await startWithRequest();

    capture.withdrawConsent();
    await advanceTime();

    expect(hub.getAckStatus(commandId)).toBe('capture_denied');
  });

  it('is acknowledged as capture_failed when capture cannot start', async () => {
    const { capture, hub, commandId, screenCapture } = await startWithRequest();
    screenCapture.startCapture.mockRejectedValue(new Error('Restricted by device management'));

    await capture.acceptRequest();
    await advanceTime();

    expect(hub.getAckStatus(commandId)).toBe('capture_failed');
  });

  it('ignores a system consent that arrives after capture_stop', async () => {
    const services = await startWithRequest();
    let grantConsent;
    services.screenCapture.startCapture.mockReturnValue(new Promise((resolve) => (grantConsent = resolve)));
    services.capture.acceptRequest();
    sendStop(services);
    await advanceTime();

    grantConsent('started');
    await advanceTime(1_000);

    expect(services.capture.store.getState().status).toBe('idle');
  });

  it('stays declined after a restart', async () => {
    const services = await startWithRequest();
    services.capture.withdrawConsent();
    await advanceTime();

    const { capture } = await restartServices(services);

    expect(capture.store.getState().status).toBe('idle');
  });

  it.each([
    { history: 'open', isStopped: false, expected: 'requested' },
    { history: 'stopped', isStopped: true, expected: 'idle' },
  ])('that is $history leaves a late joiner $expected', async ({ isStopped, expected }) => {
    const hub = createFakeHub();
    hub.requestCapture('demo');
    if (isStopped) sendStop({ hub });

    const { capture } = await startJoinedServices({ hub });

    expect(capture.store.getState().status).toBe(expected);
  });

  it('to present stops a running demo', async () => {
    const { hub, screenCapture } = await startCapturing('demo');

    hub.requestCapture('presenting', 'request-2');
    await advanceTime();

    expect(screenCapture.isCapturing).toBe(false);
  });

  it('to present requires new consent during a running demo', async () => {
    const { capture, hub } = await startCapturing('demo');

    hub.requestCapture('presenting', 'request-2');
    await advanceTime();

    expect(capture.store.getState()).toMatchObject({
      status: 'requested',
      command: { payload: { mode: 'presenting' } },
    });
  });
});

describe('a running capture', () => {
  const ENDINGS = [
    { cause: 'capture_stop', endCapture: sendStop },
    { cause: 'the Stop button', endCapture: ({ capture }) => capture.withdrawConsent() },
    { cause: 'the system', endCapture: ({ screenCapture }) => screenCapture.endFromSystem() },
  ];

  it('is acknowledged as capture_started', async () => {
    const { hub, commandId } = await startCapturing();

    expect(hub.getAckStatus(commandId)).toBe('capture_started');
  });

  it.each([
    ...ENDINGS,
    { cause: 'leaving', endCapture: ({ session }) => session.leaveClass() },
    { cause: 'a kick', endCapture: ({ hub }) => hub.setMembershipStatus('kicked') },
    { cause: 'permission-denied', endCapture: ({ hub }) => hub.connections[0].denyPermission() },
    { cause: 'a crash of the app', endCapture: ({ dispose }) => dispose() },
  ])('is ended at once by $cause, and does not restart', async ({ endCapture }) => {
    const services = await startCapturing();
    const batchCount = services.hub.getChunkBatches().length;

    endCapture(services);
    await advanceTime(30_000);

    expect(services.screenCapture.isCapturing).toBe(false);
    expect(services.hub.getChunkBatches()).toHaveLength(batchCount);
  });

  it.each(ENDINGS)('is acknowledged as capture_stopped when ended by $cause', async ({ endCapture }) => {
    const services = await startCapturing();

    endCapture(services);
    await advanceTime();

    expect(services.hub.getAckStatus(services.commandId)).toBe('capture_stopped');
  });

  it('delivers no queued frame after a disconnect', async () => {
    const { hub } = await startCapturing();
    const batchCount = hub.getChunkBatches().length;
    hub.disconnectNetwork();
    await advanceTime(19_000);

    hub.restoreNetwork();
    await advanceTime(30_000);

    expect(hub.getChunkBatches()).toHaveLength(batchCount);
  });

  it('is acknowledged as capture_stopped on the connection after a disconnect', async () => {
    const { hub, commandId } = await startCapturing();
    hub.disconnectNetwork();
    await advanceTime(30_000);

    hub.restoreNetwork();
    await advanceTime(10_000);

    expect(hub.getAckStatus(commandId)).toBe('capture_stopped');
  });

  it('is acknowledged as capture_stopped after a force-quit', async () => {
    const services = await startCapturing();

    const { hub } = await restartServices(services);

    expect(hub.getAckStatus(services.commandId)).toBe('capture_stopped');
  });

  it('has its frame deleted after a force-quit', async () => {
    const { hub } = await restartServices(await startCapturing());

    expect(hub.server.getState().frameDeletionCount).toBe(1);
  });
});
