import { startFrameSender } from '@/services/capture/frameSender';
import { assembleFrame } from '@/services/relay/assembleFrame';
import { createFakeScreenCapture } from '@tests/support/fakeScreenCapture';

/** The JPEG size of a page of dense text. */
const DENSE_BYTES_PER_PIXEL = 0.15;

/**
 * Starts a sender and lets it pull its first frame. With `isDense`, chunks have a realistic size, and
 * scrollScreen() changes all of them. `acknowledgeWrite` returns the promise of each batch.
 */
export async function startTestSender({
  mode = 'presenting',
  isDense = false,
  acknowledgeWrite = async () => {},
  ...screenOptions
} = {}) {
  const screen = createFakeScreenCapture({ width: 1280, height: 800, ...screenOptions });
  const documentsById = new Map();
  let scrollOffset = 0;

  async function captureDenseFrame(options) {
    const frame = await screen.captureFrame(options);
    if (!frame) return null;
    const chunkLength = (frame.width * frame.height * DENSE_BYTES_PER_PIXEL) / frame.chunks.length;
    return {
      ...frame,
      chunks: frame.chunks.map((chunk) => btoa(`${scrollOffset}${chunk}`.padEnd(chunkLength))),
    };
  }

  const channel = {
    writeChunks: jest.fn((chunks, obsoleteChunkIds) => {
      obsoleteChunkIds.forEach((id) => documentsById.delete(id));
      chunks.forEach((chunk) => documentsById.set(chunk.id, chunk));
      return acknowledgeWrite();
    }),
    writeFrameStatus: jest.fn(async () => {}),
  };
  const callbacks = { reportError: jest.fn(), onCaptureError: jest.fn() };
  await screen.startCapture();
  const stopSender = startFrameSender({
    request: { requestId: 'request-1', mode },
    screenCapture: isDense ? { ...screen, captureFrame: captureDenseFrame } : screen,
    channel,
    ...callbacks,
  });
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...channel,
    ...callbacks,
    screen,
    stopSender,
    getLastBatch: () => channel.writeChunks.mock.lastCall[0],
    getWatchedFrame: () => assembleFrame([...documentsById.values()], 'request-1'),
    async scrollScreen(stepCount) {
      for (let step = 0; step < stepCount; step += 1) {
        scrollOffset += 1;
        screen.changeScreen();
        await jest.advanceTimersByTimeAsync(100);
      }
    },
  };
}
