import { delay, noop, range, sumBy } from 'es-toolkit';
import { getJpegs } from './support/frames';
import { startTestSender } from './support/startTestSender';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function stallWrite() {
  return new Promise(noop);
}

describe('pacing', () => {
  it.each([
    ['presenting', 100],
    ['demo', 30],
  ])('in %s mode, writes %i frames in 10 s', async (mode, expectedCount) => {
    const sender = await startTestSender({ mode });

    await jest.advanceTimersByTimeAsync(9_950);

    expect(sender.writeChunks).toHaveBeenCalledTimes(expectedCount);
  });

  it('keeps 10 fps when each ack takes 250 ms', async () => {
    const sender = await startTestSender({ acknowledgeWrite: () => delay(250) });

    await jest.advanceTimersByTimeAsync(9_950);

    expect(sender.writeChunks).toHaveBeenCalledTimes(100);
  });

  it('writes no frame while 3 writes are pending', async () => {
    const sender = await startTestSender({ acknowledgeWrite: stallWrite });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(sender.writeChunks).toHaveBeenCalledTimes(3);
  });

  it('pulls a frame every 5 s while the write window is closed', async () => {
    const sender = await startTestSender({ acknowledgeWrite: stallWrite });
    await jest.advanceTimersByTimeAsync(200);
    sender.screen.captureFrame.mockClear();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(sender.screen.captureFrame).toHaveBeenCalledTimes(4);
  });

  it('discards a frame that is still being encoded when the sender stops', async () => {
    const sender = await startTestSender();
    jest.advanceTimersByTime(100);

    sender.stopSender();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(sender.writeChunks).toHaveBeenCalledTimes(1);
  });
});

describe('batches', () => {
  it.each([
    ['presenting', 1280, 800],
    ['demo', 640, 400],
  ])('in %s mode, starts with a whole %i x %i frame', async (mode, width, height) => {
    const sender = await startTestSender({ mode });

    expect(sender.getWatchedFrame()).toMatchObject({ width, height });
  });

  it('writes only the changed chunk of the next frame', async () => {
    const sender = await startTestSender();

    await jest.advanceTimersByTimeAsync(100);

    expect(sender.getLastBatch()).toMatchObject([{ id: '0', sequenceNumber: 2, requestId: 'request-1' }]);
  });

  it('writes a chunk without its JPEG metadata', async () => {
    const sender = await startTestSender({ width: 640, height: 160 });
    const jpegBase64 = btoa('\xff\xd8\xff\xe2\x00\x05ICCimage');
    sender.screen.captureFrame.mockResolvedValue({
      width: 640,
      height: 160,
      chunks: [jpegBase64, jpegBase64],
    });

    await jest.advanceTimersByTimeAsync(100);

    expect(atob(sender.getLastBatch()[0].jpegBase64)).toBe('\xff\xd8image');
  });

  it('writes no chunk for a still screen', async () => {
    const sender = await startTestSender({ isAnimated: false });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(sender.writeChunks).toHaveBeenCalledTimes(1);
  });

  it('rewrites every chunk after a failed batch, also on a still screen', async () => {
    const sender = await startTestSender({ isAnimated: false });
    sender.writeChunks.mockRejectedValueOnce(new Error('unavailable'));

    sender.screen.changeScreen();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(sender.writeChunks.mock.calls.map(([chunks]) => chunks.length)).toEqual([20, 1, 20]);
  });

  it('reports a failed batch', async () => {
    const error = new Error('unavailable');

    const sender = await startTestSender({ acknowledgeWrite: () => Promise.reject(error) });

    expect(sender.reportError).toHaveBeenCalledWith('capture.writeChunks', error);
  });

  it('passes an encoder fault to onCaptureError', async () => {
    const error = new Error('compress failed');
    const sender = await startTestSender();
    sender.screen.captureFrame.mockRejectedValueOnce(error);

    await jest.advanceTimersByTimeAsync(100);

    expect(sender.onCaptureError).toHaveBeenCalledWith(error);
  });
});

it('writes the status document every 2 s for a still screen', async () => {
  const sender = await startTestSender({ isAnimated: false });

  await jest.advanceTimersByTimeAsync(9_950);

  expect(sender.writeFrameStatus).toHaveBeenCalledTimes(5);
});

describe('a page of dense text', () => {
  function startDenseSender(screenOptions = {}) {
    return startTestSender({ isDense: true, isAnimated: false, ...screenOptions });
  }

  it('is sent at 480 px while it scrolls', async () => {
    const sender = await startDenseSender();

    await sender.scrollScreen(2);

    expect(sender.getWatchedFrame()).toMatchObject({ width: 480, height: 300 });
  });

  it('has chunks 3 to 19 deleted in the batch of the first reduced frame', async () => {
    const sender = await startDenseSender();

    await sender.scrollScreen(2);

    expect(sender.writeChunks).toHaveBeenLastCalledWith(expect.any(Array), range(3, 20).map(String));
  });

  it('returns to full resolution 600 ms after scrolling ends', async () => {
    const sender = await startDenseSender();
    await sender.scrollScreen(20);

    await jest.advanceTimersByTimeAsync(600);

    expect(sender.getWatchedFrame()).toMatchObject({ width: 1280, height: 800 });
  });

  it('returns to full resolution within 1 s when pen input follows scrolling', async () => {
    const sender = await startDenseSender({ height: 1200, isAnimated: true });
    await sender.scrollScreen(20);

    await jest.advanceTimersByTimeAsync(1_000);

    expect(sender.getWatchedFrame()).toMatchObject({ width: 1280, height: 1200 });
  });

  it('is sent after a page turn that the bitrate limit delayed', async () => {
    const sender = await startDenseSender({ height: 960 });
    await sender.scrollScreen(1);
    sender.writeChunks.mockClear();

    await jest.advanceTimersByTimeAsync(1_000);

    expect(sender.writeChunks).toHaveBeenCalledTimes(1);
  });

  it('costs at most 3 Mbit/s plus one burst', async () => {
    const sender = await startDenseSender({ height: 1280 });

    await sender.scrollScreen(100);

    const chunks = sender.writeChunks.mock.calls.flatMap(([batch]) => batch);
    expect(sumBy(chunks, ({ jpegBase64 }) => jpegBase64.length)).toBeLessThanOrEqual(4_125_000);
  });
});

describe('a rotation from 2160 x 1620 to 1620 x 2160', () => {
  async function getRotatedFrame() {
    const sender = await startTestSender({ width: 2160, height: 1620 });
    sender.screen.rotateScreen();
    await jest.advanceTimersByTimeAsync(100);
    return sender.getWatchedFrame();
  }

  it('gives the watcher the new aspect ratio', async () => {
    expect(await getRotatedFrame()).toMatchObject({ width: 960, height: 1280 });
  });

  it('gives the watcher no chunk of the old frame', async () => {
    const sourceSizes = getJpegs(await getRotatedFrame()).map((jpeg) => atob(jpeg).split(' ')[0]);

    expect(sourceSizes).toEqual(Array(18).fill('960x1280'));
  });
});
