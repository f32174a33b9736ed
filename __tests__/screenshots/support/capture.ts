import type { Page } from '@playwright/test';
import { waitForText } from '@tests/e2e/support/actions';
import { findAxeViolations, findSmallTargets } from '@tests/e2e/support/audits';
import { test as base, expect } from '@tests/e2e/support/fixtures';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
  'small-phone': { width: 320, height: 568 },
  'phone-landscape': { width: 844, height: 390 },
  'tablet-portrait': { width: 820, height: 1180 },
  // A browser shows no keyboard, so these are the areas that remain above one.
  'phone-keyboard': { width: 390, height: 460 },
  'tablet-keyboard': { width: 1180, height: 400 },
};

type ViewportName = keyof typeof VIEWPORTS;
type ColorScheme = 'light' | 'dark';

const DEFAULT_VIEWPORTS: ViewportName[] = ['tablet', 'phone'];
export const MAIN_SCREEN_VIEWPORTS: ViewportName[] = ['small-phone', 'phone-landscape', 'tablet-portrait'];
export const KEYBOARD_VIEWPORTS: ViewportName[] = ['phone-keyboard', 'tablet-keyboard'];

interface Fixtures {
  fontScale: number;
  /** Has a query string, so further preview options are appended with `&`. */
  previewUrl: string;
  /** Waits for `expectedText`, then saves and audits the state. It leaves the page at phone size, in light mode. */
  captureState(
    stateName: string,
    expectedText: string | RegExp,
    extraViewports?: ViewportName[],
  ): Promise<void>;
}

export function getScreenshotPath(variantName: string, stateName: string) {
  return `screenshots/${variantName}/${stateName}.png`;
}

async function waitForLayout(page: Page) {
  // The resize event, onLayout and the render that follows take one frame each.
  await page.evaluate(async () => {
    for (let frameCount = 0; frameCount < 4; frameCount++) await new Promise(requestAnimationFrame);
  });
}

function dropLongTimeouts() {
  const { setTimeout } = window;
  Object.assign(window, {
    setTimeout: (callback, delayMs, ...args) =>
      delayMs >= 1_000 ? 0 : setTimeout(callback, delayMs, ...args),
  });
}

/** Holds transient states: from now on, a new timeout of 1 s or more never fires. */
export async function suspendTimeouts(page: Page) {
  await page.addInitScript(dropLongTimeouts);
  await page.evaluate(dropLongTimeouts);
}

export const test = base.extend<Fixtures>({
  fontScale: [1, { option: true }],

  previewUrl: ({ fontScale }, provide) => provide(`/?fontScale=${fontScale}`),

  async captureState({ page, fontScale }, provide) {
    const hasLargeText = fontScale > 1;
    const colorSchemes: ColorScheme[] = hasLargeText ? ['light'] : ['dark', 'light'];

    await provide(async (stateName, expectedText, extraViewports = []) => {
      await waitForText(page, expectedText);
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await waitForLayout(page);
        for (const viewportName of [...extraViewports, ...DEFAULT_VIEWPORTS]) {
          await page.setViewportSize(VIEWPORTS[viewportName]);
          await waitForLayout(page);
          await page.screenshot({
            path: getScreenshotPath(
              `${viewportName}-${hasLargeText ? 'large-text' : colorScheme}`,
              stateName,
            ),
            style: '[data-stand-in] { opacity: 0 }',
          });
        }
        const violations = [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
        expect.soft(violations, `${stateName} in ${colorScheme} mode`).toEqual([]);
      }
      // Fails if the state ended before its last screenshot.
      await waitForText(page, expectedText);
    });
  },
});
