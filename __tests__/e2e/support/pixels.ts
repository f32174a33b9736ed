import type { Page } from '@playwright/test';
import sharp from 'sharp';

export const FRAME_SIZE = { width: 1280, height: 800 };

export function getRelayedFrame(watcher: Page) {
  return watcher.getByRole('img', { name: /的螢幕$/ });
}

export function getSharedScreen(presenter: Page) {
  return presenter.getByRole('region', { name: '模擬的螢幕' }).locator('canvas');
}

/** Grayscale pixels from 0 to 255, without the black bars around the frame. */
export async function readRelayedPixels(watcher: Page) {
  const { data, info } = await sharp(await getRelayedFrame(watcher).screenshot())
    .trim({ background: 'black' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export async function readSharedPixels(presenter: Page) {
  const dataUrl = await getSharedScreen(presenter).evaluate((canvas: HTMLCanvasElement) =>
    canvas.toDataURL(),
  );
  return sharp(Buffer.from(dataUrl.split(',')[1], 'base64'))
    .grayscale()
    .raw()
    .toBuffer();
}

/** Stops the sample scene and alternates the shared screen between `colors`, ten times a second. */
export async function shareSolidColors(presenter: Page, colors: string[]) {
  await getSharedScreen(presenter).click();
  await getSharedScreen(presenter).evaluate((canvas: HTMLCanvasElement, fillStyles) => {
    const context = canvas.getContext('2d');
    let tickCount = 0;
    setInterval(() => {
      context.fillStyle = fillStyles[tickCount++ % fillStyles.length];
      context.fillRect(0, 0, canvas.width, canvas.height);
    }, 100);
  }, colors);
}

export function countDarkPixels(pixels: Buffer) {
  return pixels.filter((value) => value < 200).length;
}

/** Returns an array that receives the brightness of `region` in each frame that Chromium paints from now on. */
export async function recordPaintedFrames(page: Page, region: sharp.Region) {
  const frames: { meanValue: number; darkPixelCount: number }[] = [];
  const session = await page.context().newCDPSession(page);
  session.on('Page.screencastFrame', async ({ data, sessionId }) => {
    // The acknowledgement is rejected once the page has closed.
    await Promise.allSettled([session.send('Page.screencastFrameAck', { sessionId })]);
    const pixels = await sharp(Buffer.from(data, 'base64')).extract(region).grayscale().raw().toBuffer();
    frames.push({
      meanValue: Math.round(pixels.reduce((total, value) => total + value) / pixels.length),
      darkPixelCount: countDarkPixels(pixels),
    });
  });
  await session.send('Page.startScreencast', { format: 'png' });
  return frames;
}
