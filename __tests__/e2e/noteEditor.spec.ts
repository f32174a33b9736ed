import { getButton, getField, getText, pressButton, waitForText } from './support/actions';
import { getNoteBody, openNewNote, openStoredNote } from './support/editor';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => openNewNote(page));

for (const { toolName, selector } of [
  { toolName: '粗體', selector: 'b' },
  { toolName: '大標題', selector: 'h1' },
  { toolName: '小標題', selector: 'h2' },
  { toolName: '項目清單', selector: 'ul > li' },
  { toolName: '編號清單', selector: 'ol > li' },
]) {
  test(`${toolName} formats the selection as ${selector}`, async ({ page }) => {
    await page.keyboard.insertText('光合作用');
    await page.keyboard.press('ControlOrMeta+A');

    await page.getByRole('switch', { name: toolName }).click();

    await expect(getNoteBody(page).locator(selector)).toHaveText('光合作用');
  });
}

test('undo removes the last edit', async ({ page }) => {
  await page.keyboard.insertText('光合作用');

  await pressButton(page, '復原');

  await expect(getNoteBody(page)).toHaveText('');
});

test('redo restores an undone edit', async ({ page }) => {
  await page.keyboard.insertText('光合作用');
  await pressButton(page, '復原');
  await expect(getNoteBody(page)).toHaveText('');

  await pressButton(page, '重做');

  await expect(getNoteBody(page)).toHaveText('光合作用');
});

test('keeps an autosaved note across a reload', async ({ page }) => {
  await page.keyboard.insertText('光合作用');
  await getField(page, '筆記標題').fill('自然課');
  await waitForText(page, '已儲存');

  await openStoredNote(page, '自然課');

  await expect(getNoteBody(page)).toHaveText('光合作用');
});

test('saves every character when Back follows the typing within 50 ms', async ({ page }) => {
  const elements = {
    title: await getField(page, '筆記標題').elementHandle(),
    backButton: await getButton(page, '返回').elementHandle(),
  };

  // Runs in the page, because a Playwright round trip can exceed the editor's 50 ms debounce.
  await page.evaluate(({ title, backButton }) => {
    frames[0].document.execCommand('insertText', false, '明天交作業');
    title.focus();
    document.execCommand('insertText', false, '提醒');
    // Messages are delivered in order, so this one follows the editor's immediately.
    addEventListener('message', ({ data }) => data === 'back' && backButton.click());
    postMessage('back');
  }, elements);
  await waitForText(page, '1 篇筆記');
  await openStoredNote(page, '提醒');

  await expect(getNoteBody(page)).toHaveText('明天交作業');
});

test('refuses an edit beyond 200 KB and keeps the earlier text', async ({ page }) => {
  await page.keyboard.insertText('光合作用');

  await page.keyboard.insertText('學'.repeat(70_000));

  await expect(getText(page, '這篇筆記寫滿了')).toBeVisible();
  await expect(getNoteBody(page)).toHaveText('光合作用');
  await waitForText(page, '已儲存');
  await openStoredNote(page, '未命名筆記');
  await expect(getNoteBody(page)).toHaveText('光合作用');
});
