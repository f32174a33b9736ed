import { acceptCapture, getText, joinClass, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  countDarkPixels,
  FRAME_SIZE,
  getRelayedFrame,
  getSharedScreen,
  readRelayedPixels,
  readSharedPixels,
  recordPaintedFrames,
  shareSolidColors,
} from './support/pixels';

/** JPEG at quality 0.6 shifts a pixel by less than this. A missing pen stroke shifts it by more. */
const MAX_JPEG_ERROR = 80;

test.beforeEach(async ({ hub, page: presenter, classmate: watcher, testClass: { qrText } }) => {
  await Promise.all([joinClass(presenter, qrText, '小明'), joinClass(watcher, qrText, '小美')]);
  await pressButton(hub, '請小明發表');
  await acceptCapture(presenter);
  await expect(getText(watcher, '小明 正在分享')).toBeVisible();
  await expect(getText(watcher, '正在等 小明 的畫面')).toBeHidden();
});

test('shows the moving screen of the presenter to a classmate', async ({ classmate: watcher }) => {
  const distinctFrames = new Set<string>();

  await expect
    .poll(
      async () => distinctFrames.add((await getRelayedFrame(watcher).screenshot()).toString('base64')).size,
    )
    .toBeGreaterThanOrEqual(3);
});

test('draws the pixels of the presenter, within the JPEG error', async ({
  page: presenter,
  classmate: watcher,
}) => {
  await watcher.setViewportSize({ width: FRAME_SIZE.width, height: 1_000 });
  await expect(presenter.getByRole('timer')).not.toHaveText(/00:0[01]/);

  await getSharedScreen(presenter).click();

  const expectedPixels = await readSharedPixels(presenter);
  await expect
    .poll(async () => {
      const { pixels, ...size } = await readRelayedPixels(watcher);
      const mismatches = pixels.filter(
        (value, index) => Math.abs(value - expectedPixels[index]) > MAX_JPEG_ERROR,
      );
      return { ...size, mismatchCount: mismatches.length };
    })
    .toEqual({ width: 1280, height: 800, mismatchCount: 0 });
});

test.describe('at a pixel ratio of 2', () => {
  test.use({ deviceScaleFactor: 2 });

  test('leaves no seam between chunks at fractional scales', async ({
    page: presenter,
    classmate: watcher,
  }) => {
    await shareSolidColors(presenter, ['white']);

    for (const width of [333, 391, 701, 1_013]) {
      await watcher.setViewportSize({ width, height: 777 });
      await expect
        .poll(async () => {
          const frame = await readRelayedPixels(watcher);
          return { width: frame.width, darkPixelCount: countDarkPixels(frame.pixels) };
        })
        .toEqual({ width: width * 2, darkPixelCount: 0 });
    }
  });
});

test('paints no blank chunk between frames', async ({ page: presenter, classmate: watcher }) => {
  await shareSolidColors(presenter, ['#FFF', '#F5F5F5', '#EBEBEB', '#E1E1E1', '#D7D7D7']);
  await expect.poll(async () => countDarkPixels((await readRelayedPixels(watcher)).pixels)).toBe(0);

  const frames = await recordPaintedFrames(watcher, { left: 0, top: 340, width: 390, height: 228 });
  await expect
    .poll(() => frames.filter((frame, index) => frame.meanValue !== frames[index - 1]?.meanValue).length)
    .toBeGreaterThan(15);

  expect(frames.filter(({ darkPixelCount }) => darkPixelCount > 0)).toEqual([]);
});
