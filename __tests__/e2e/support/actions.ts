import { expect, type Page } from '@playwright/test';
import type { RosterEntry } from '@dev/hub/client/classObserver';
import type { TestClass } from '@dev/hub/testClass';
import { getButton, getField, pressButton } from '@dev/pageControls';

export { getButton, getField, pressButton };

/** The screens below the current one stay in the DOM, so the match is restricted to visible text. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(getText(page, text)).toBeVisible();
}

export async function scanCode(page: Page, qrText: string) {
  await getField(page, '模擬相機').fill(qrText);
}

export async function submitName(page: Page, name: string) {
  await getField(page, '你的名字').fill(name);
  await getField(page, '你的名字').press('Enter');
}

export async function joinClass(page: Page, qrText: string, name: string, previewUrl = '/') {
  await page.goto(previewUrl);
  await scanCode(page, qrText);
  await submitName(page, name);
  await waitForText(page, '已連線');
  // On the emulator, a listener that is starting can miss a write. The link listener is the last one to start.
  await waitForText(page, /老師還沒有分享連結|老師分享了 \d+ 個網站/);
}

export async function acceptCapture(page: Page) {
  await pressButton(page, '開始分享');
  await pressButton(page, '允許');
  await waitForText(page, '螢幕分享中');
}

/** Requires `page.clock.install()` before the page loads. */
export async function disconnectNetwork(page: Page) {
  await page.context().setOffline(true);
  await page.clock.runFor('00:25');
  await waitForText(page, '重新連線中…');
}

export function findStudent({ teacher }: TestClass, name: string) {
  return new Promise<RosterEntry>((resolve) => {
    teacher.observeRoster((roster) => {
      const student = roster.find((entry) => entry.name === name);
      if (student) resolve(student);
    });
  });
}

export function getSiteHeading(page: Page) {
  return page.getByTitle('網頁').contentFrame().getByRole('heading');
}
