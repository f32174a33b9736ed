import type { Page } from '@playwright/test';
import { getField, scanCode } from './support/actions';
import { getNoteBody, openNewNote } from './support/editor';
import { expect, test } from './support/fixtures';

/** An interrupted composition leaves its symbols in the text. */
async function composeCharacter(page: Page, symbols: string, character: string) {
  const session = await page.context().newCDPSession(page);
  for (let length = 1; length <= symbols.length; length++) {
    const text = symbols.slice(0, length);
    await session.send('Input.imeSetComposition', { text, selectionStart: length, selectionEnd: length });
    // Lets the app render between keystrokes.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await session.send('Input.insertText', { text: character });
}

test('composes the first characters of a note body', async ({ page }) => {
  await openNewNote(page);

  await composeCharacter(page, 'ㄇㄧㄥˊ', '明');
  await composeCharacter(page, 'ㄊㄧㄢ', '天');

  await expect(getNoteBody(page)).toHaveText('明天');
});

test('composes character 20 of a name', async ({ page, testClass }) => {
  await page.goto('/');
  await scanCode(page, testClass.qrText);
  await getField(page, '你的名字').fill('小'.repeat(19));

  await composeCharacter(page, 'ㄇㄧㄥˊ', '明');

  await expect(getField(page, '你的名字')).toHaveValue(`${'小'.repeat(19)}明`);
});
