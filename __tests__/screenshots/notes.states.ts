import { getField, pressButton } from '@tests/e2e/support/actions';
import { focusNoteBody, openNewNote } from '@tests/e2e/support/editor';
import { createSampleFiles, createSampleNotes, seedRecords } from '@tests/e2e/support/sampleData';
import { KEYBOARD_VIEWPORTS, MAIN_SCREEN_VIEWPORTS, suspendTimeouts, test } from './support/capture';

for (const { stateName, storage, expectedText } of [
  { stateName: 'loading', storage: 'stalled', expectedText: '書包' },
  { stateName: 'storage-error', storage: 'unreadable', expectedText: '書包暫時打不開' },
]) {
  test(`schoolbag with ${storage} storage`, async ({ page, previewUrl, captureState }) => {
    await seedRecords(page, 'notes', createSampleNotes());
    await seedRecords(page, 'files', createSampleFiles());
    await page.goto(`${previewUrl}&storage=${storage}`);
    await pressButton(page, '書包');
    await captureState(`notes-${stateName}`, expectedText);

    await page.getByRole('tab', { name: '檔案' }).click();
    await captureState(`files-${stateName}`, expectedText);
  });
}

test('an unreadable note', async ({ page, previewUrl, captureState }) => {
  await seedRecords(page, 'notes', [...createSampleNotes(), { id: 'incomplete' }]);
  await page.goto(previewUrl);
  await pressButton(page, '書包');
  await captureState('notes-unreadable-record', '有 1 個項目讀不出來');
});

test('empty schoolbag', async ({ page, previewUrl, captureState }) => {
  await page.goto(previewUrl);
  await pressButton(page, '書包');
  await captureState('notes-empty', '還沒有筆記');

  await page.getByRole('tab', { name: '檔案' }).click();
  await captureState('files-empty', '還沒有收到檔案');
});

test.describe('stored notes', () => {
  test.beforeEach(async ({ page, previewUrl }) => {
    await seedRecords(page, 'notes', createSampleNotes());
    await page.goto(previewUrl);
    await pressButton(page, '書包');
  });

  test('list', async ({ page, captureState }) => {
    await captureState('notes-list', '移項的規則', MAIN_SCREEN_VIEWPORTS);

    await pressButton(page, '「移項的規則」的更多選項');
    await captureState('notes-actions', '匯出');

    await pressButton(page, '重新命名');
    await captureState('notes-rename', '新的名稱', KEYBOARD_VIEWPORTS);
    await pressButton(page, '取消');

    await pressButton(page, '「移項的規則」的更多選項');
    await pressButton(page, '刪除');
    await captureState('notes-delete-confirmation', '刪除後就找不回來了。');
    await pressButton(page, '取消');

    await getField(page, '搜尋筆記').fill('光合作用');
    await captureState('notes-no-search-results', '找不到「光合作用」', KEYBOARD_VIEWPORTS);
  });

  test('editor', async ({ page, captureState }) => {
    await pressButton(page, /^移項的規則/);
    await focusNoteBody(page);
    await captureState('editor-saved', '已儲存', [...MAIN_SCREEN_VIEWPORTS, ...KEYBOARD_VIEWPORTS]);

    await suspendTimeouts(page);
    await page.keyboard.insertText('一次');
    await captureState('editor-saving', '儲存中…');

    await page.keyboard.insertText('學'.repeat(70_000));
    await captureState('editor-size-limit', '這篇筆記寫滿了');

    await pressButton(page, '刪除筆記');
    await captureState('editor-delete-confirmation', '刪除後就找不回來了。');
  });
});

test('new note on full storage', async ({ page, previewUrl, captureState }) => {
  await openNewNote(page, `${previewUrl}&storage=full`);
  await captureState('editor-new', '把重點寫下來…');

  await page.keyboard.insertText('明天交作業');
  await captureState('editor-save-failed', '儲存失敗', KEYBOARD_VIEWPORTS);
});
