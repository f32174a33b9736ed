import fc from 'fast-check';
import { TEST_CLASS } from '@tests/support/fakeHub';
import { advanceTime, startTestServices } from '@tests/support/testServices';

jest.useFakeTimers();

/** `model` records what the teacher and the student did, independently of the services. */
const EVENTS = {
  requestCapture({ hub }, model) {
    model.requestCount += 1;
    model.openRequestIds.push(`request-${model.requestCount}`);
    hub.requestCapture(model.requestCount % 2 ? 'presenting' : 'demo', model.openRequestIds.at(-1));
  },
  stopRequest({ hub }, model) {
    hub.sendCommand('capture_stop', { requestId: model.openRequestIds.pop() ?? 'unknown' });
  },
  acceptRequest({ capture }, model) {
    const { status, command } = capture.store.getState();
    if (status === 'requested') model.acceptedRequestId = command.payload.requestId;
    capture.acceptRequest();
  },
  withdrawConsent({ capture }, model) {
    model.acceptedRequestId = null;
    capture.withdrawConsent();
  },
  grantSystemConsent: ({ device }) => device.screenCapture.answerSystemDialog('started'),
  denySystemConsent: ({ device }) => device.screenCapture.answerSystemDialog('denied'),
  endFromSystem: ({ device }) => device.screenCapture.endFromSystem(),
  async loseConnection({ hub }, model) {
    hub.disconnectNetwork();
    await advanceTime(20_000);
    model.acceptedRequestId = null;
    hub.restoreNetwork();
  },
  leaveClass({ session }, model) {
    model.acceptedRequestId = null;
    session.leaveClass();
  },
  async joinClass({ session, join }) {
    if (!session.store.getState().session) await join.joinClass(TEST_CLASS, '小明');
  },
  advanceClock: () => advanceTime(1_100),
};

// Random events rarely form the sequence that starts a capture, so that sequence is also generated as a unit.
const eventSequences = fc
  .array(
    fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
      { weight: 1, arbitrary: fc.constant(['requestCapture', 'acceptRequest']) },
      {
        weight: 1,
        arbitrary: fc.constant(['joinClass', 'requestCapture', 'acceptRequest', 'grantSystemConsent']),
      },
    ),
    { maxLength: 25, size: 'max' },
  )
  .map((eventNames) => eventNames.flat());

/** Runs the events and returns the conditions that held at each frame write. */
async function recordFrameWrites(eventNames) {
  const services = await startTestServices();
  const { hub, device, capture } = services;
  const model = { requestCount: 0, openRequestIds: [], acceptedRequestId: null };
  const frameWrites = [];
  const { openConnection } = hub.client;
  device.screenCapture.systemAnswer = null;
  hub.client.openConnection = (options) => ({
    ...openConnection(options),
    async writeChunks([{ requestId }]) {
      frameWrites.push({
        isRequestLive: model.openRequestIds.includes(requestId),
        hasStudentConsent: model.acceptedRequestId === requestId,
        hasSystemConsent: device.screenCapture.isCapturing,
        // CaptureBanner renders exactly when this is true; screens/screenSharing.test.tsx covers that step.
        isInBannerState: capture.store.getState().status === 'capturing',
      });
    },
  });

  for (const eventName of ['joinClass', ...eventNames, 'advanceClock']) {
    await EVENTS[eventName](services, model);
    await advanceTime();
  }
  services.dispose();
  hub.stopPresence();
  return frameWrites;
}

it('never writes a frame without a live request, consent and the banner', async () => {
  let frameWriteCount = 0;

  await fc.assert(
    fc.asyncProperty(eventSequences, async (eventNames) => {
      const frameWrites = await recordFrameWrites(eventNames);
      frameWriteCount += frameWrites.length;
      expect(frameWrites.filter((conditions) => Object.values(conditions).includes(false))).toEqual([]);
    }),
    { seed: 20_270_108, numRuns: 150 },
  );

  expect(frameWriteCount).toBeGreaterThan(1_000);
});
