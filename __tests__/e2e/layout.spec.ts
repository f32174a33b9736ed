import { getButton, getField, joinClass, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createSampleNotes, seedRecords } from './support/sampleData';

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
