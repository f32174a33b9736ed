import { acceptCapture, getText, joinClass, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  FRAME_SIZE,
  getRelayedFrame,
  getSharedScreen,
  readRelayedPixels,
  readSharedPixels,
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
    .poll(async () => {
      const screenshot = await getRelayedFrame(watcher).screenshot();
      distinctFrames.add(screenshot.toString('base64'));
      return distinctFrames.size;
    })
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
