import type { Page } from '@playwright/test';
import { getNoteBody, openNewNote, openStoredNote } from './support/editor';
import { expect, test } from './support/fixtures';
import { createNote, seedRecords } from './support/sampleData';

function createActiveHtml(baseUrl: string) {
  return `<p style="background: url(${baseUrl}/embedded/background.png)">光合作用</p>
    <img src="${baseUrl}/embedded/image.png" onerror="console.log('embedded handler')">
    <iframe src="${baseUrl}/embedded/page.html"></iframe>
    <script>console.log('embedded script')</script>`;
}

/** Returns an array that receives each log line and request that the HTML causes. */
function recordSideEffects(page: Page) {
  const sideEffects: string[] = [];
  function recordEffect(text: string) {
    if (text.includes('embedded')) sideEffects.push(text);
  }
  page.on('console', (message) => recordEffect(message.text()));
  page.on('request', (request) => recordEffect(request.url()));
  return sideEffects;
}

function getActiveElements(page: Page) {
  return getNoteBody(page).locator('img, iframe, script, [style*=url]');
}

test('pasted HTML runs no script and loads nothing', async ({ page, context, baseURL }) => {
  const sideEffects = recordSideEffects(page);
  await context.grantPermissions(['clipboard-write', 'clipboard-read']);
  await openNewNote(page);
  await page.evaluate(
    (html) => navigator.clipboard.write([new ClipboardItem({ 'text/html': html, 'text/plain': '光合作用' })]),
    createActiveHtml(baseURL),
  );

  await page.keyboard.press('ControlOrMeta+V');

  await expect(getNoteBody(page)).toHaveText('光合作用');
  await expect(getActiveElements(page)).toHaveCount(0);
  expect(sideEffects).toEqual([]);
});

test('stored HTML runs no script and loads nothing', async ({ page, baseURL }) => {
  const sideEffects = recordSideEffects(page);
  await seedRecords(page, 'notes', [createNote('自然課', createActiveHtml(baseURL))]);

  await openStoredNote(page, '自然課');

  await expect(getNoteBody(page)).toHaveText('光合作用');
  await expect(getActiveElements(page)).toHaveCount(0);
  expect(sideEffects).toEqual([]);
});
