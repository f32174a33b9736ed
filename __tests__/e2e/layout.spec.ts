import { getButton, getField, joinClass, pressButton, waitForText } from './support/actions';
import { expect, test } from './support/fixtures';
import { createOutgoingFile, createSampleFiles, createSampleNotes, seedRecords } from './support/sampleData';

test('keeps a typed name in the rename sheet when the phone rotates', async ({ page }) => {
  await seedRecords(page, 'notes', createSampleNotes());
  await page.goto('/');
  await pressButton(page, '書包');
  await pressButton(page, '「正負數」的更多選項');
  await pressButton(page, '重新命名');
  await getField(page, '新的名稱').fill('數線');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getField(page, '新的名稱')).toBeInViewport();
  await expect(getField(page, '新的名稱')).toHaveValue('數線');
});

test('keeps the sheet of a failed operation open when the phone rotates', async ({ page }) => {
  await seedRecords(page, 'files', createSampleFiles());
  await page.goto('/');
  await pressButton(page, '書包');
  await page.getByRole('tab', { name: '檔案' }).click();
  await pressButton(page, /^實驗紀錄表/);
  await waitForText(page, '這個檔案打不開');
  const portraitRow = await page.getByText('實驗紀錄表.docx').elementHandle();

  await page.setViewportSize({ width: 844, height: 390 });
  await portraitRow.waitForElementState('hidden');

  await expect(page.getByRole('dialog', { name: '這個檔案打不開' })).toBeVisible();
});

test('reduces a toast to its summary at 200% text in a short window', async ({ page, testClass }) => {
  await joinClass(page, testClass.qrText, '小明', '/?fontScale=2&freeBytes=0');
  await page.setViewportSize({ width: 390, height: 460 });

  await testClass.teacher.sendFile(createOutgoingFile('講義.pdf'));

  const toast = page.getByRole('status').filter({ has: getButton(page, '關閉') });
  await expect(toast).toContainText('平板空間不夠，請先刪除一些檔案・講義.pdf');
});

test('shows the exit button of a stalled relay above the note panel in a small window', async ({
  page,
  testClass,
}) => {
  await page.clock.install();
  await joinClass(page, testClass.qrText, '小明');
  await page.setViewportSize({ width: 320, height: 330 });
  await testClass.teacher.startPresenter({ studentId: 'classmate', name: '小美' });
  await pressButton(page.getByRole('dialog'), '寫筆記');

  await page.clock.fastForward('00:15');

  await expect(getButton(page, '先離開畫面')).toBeInViewport({ ratio: 1 });
});
