import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { getScreenshotPath } from './support/capture';

const MAX_IMAGE_BYTES = 300_000;

/** Each screen is `[variantName, stateName]`. */
const SCREENS_BY_IMAGE_NAME = {
  phone: [
    ['phone-light', 'classroom-unread-badges'],
    ['phone-light', 'files-downloading-and-failed'],
    ['phone-dark', 'editor-saved'],
    ['phone-light', 'messages-sent'],
  ],
  tablet: [
    ['tablet-light', 'capture-banner-classroom'],
    ['tablet-dark', 'watch-note-panel'],
  ],
  'join-and-share': [
    ['phone-light', 'join-recent-classes'],
    ['phone-light', 'name-empty'],
    ['phone-light', 'capture-presenter-request'],
    ['phone-light', 'capture-banner-classroom'],
  ],
};

const STYLE_SHEET = `
  body { display: flex; gap: 24px; width: 1656px; margin: 0; padding: 32px; background: #E4E7F5 }
  img { flex: 1; min-width: 0; align-self: start; border: 3px solid #17181C; border-radius: 20px }`;

for (const [imageName, screens] of Object.entries(SCREENS_BY_IMAGE_NAME)) {
  test(`docs/images/${imageName}.png`, async ({ page }) => {
    const imageTags = screens.map(([variantName, stateName]) => {
      const base64 = readFileSync(getScreenshotPath(variantName, stateName), 'base64');
      return `<img src="data:image/png;base64,${base64}">`;
    });
    await page.setContent(`<!doctype html><style>${STYLE_SHEET}</style>${imageTags.join('')}`);

    const { size } = await sharp(await page.locator('body').screenshot())
      .png({ palette: true })
      .toFile(`docs/images/${imageName}.png`);

    expect(size).toBeLessThan(MAX_IMAGE_BYTES);
  });
}
