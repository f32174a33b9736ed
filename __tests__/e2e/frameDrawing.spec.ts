import { acceptCapture, findStudent, joinClass } from './support/actions';
import { expect, test } from './support/fixtures';
import { countDarkPixels, readRelayedPixels, recordPaintedFrames, shareSolidColors } from './support/pixels';

test.beforeEach(async ({ page: presenter, classmate: watcher, testClass }) => {
  await Promise.all([
    joinClass(presenter, testClass.qrText, '小明'),
    joinClass(watcher, testClass.qrText, '小美'),
  ]);
  await testClass.teacher.startPresenter(await findStudent(testClass, '小明'));
  await acceptCapture(presenter);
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
