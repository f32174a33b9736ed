import type { Page } from '@playwright/test';
import type { TestClass } from '@dev/hub/testClass';
import { acceptCapture, joinClass, pressButton, scanCode, submitName, waitForText } from './support/actions';
import { findAxeViolations, findEnglishWords, findSmallTargets } from './support/audits';
import { expect, test } from './support/fixtures';
import { createSampleFiles, createSampleNotes, SAMPLE_LINKS, seedRecords } from './support/sampleData';

/** Visits each main screen, and returns what `findProblems` reports there. */
async function auditMainScreens(
  page: Page,
  { qrText, teacher }: TestClass,
  findProblems: (page: Page) => Promise<string[]>,
) {
  const problems: string[] = [];
  async function auditScreen(expectedText: string) {
    await waitForText(page, expectedText);
    problems.push(...(await findProblems(page)).map((problem) => `${expectedText}: ${problem}`));
  }

  await seedRecords(page, 'notes', createSampleNotes());
  await seedRecords(page, 'files', createSampleFiles());
  await teacher.publishLinks(SAMPLE_LINKS);
  await page.goto('/');
  await auditScreen('掃描課堂 QR Code');
  await pressButton(page, '手動輸入');
  await auditScreen('輸入老師畫面上的資料');
  await pressButton(page, '返回');
  await scanCode(page, qrText);
  await auditScreen('你要加入的是');
  await submitName(page, '小明');
  await auditScreen('已連線');

  await pressButton(page, /^書包/);
  await auditScreen('移項的規則');
  await pressButton(page, /^移項的規則/);
  await auditScreen('已儲存');
  await pressButton(page, '返回');
  await page.getByRole('tab', { name: '檔案' }).click();
  await auditScreen('實驗紀錄表.docx');
  await pressButton(page, '返回');

  await pressButton(page, /^雲端連結/);
  await auditScreen('國語辭典');
  await pressButton(page, '返回');
  await pressButton(page, /^訊息/);
  await pressButton(page, '我要舉手');
  await auditScreen('已傳送');

  await teacher.startPresenter({ studentId: 'classmate', name: '小美' });
  await auditScreen('小美 正在分享');
  await teacher.startDemo();
  await auditScreen('老師想看看你的畫面');
  await acceptCapture(page);
  await auditScreen('螢幕分享中');
  return problems;
}

test('the main screens have no serious axe-core violation', async ({ page, testClass }) => {
  expect(await auditMainScreens(page, testClass, findAxeViolations)).toEqual([]);
});

test('every control on the main screens is at least 44 pt', async ({ page, testClass }) => {
  expect(await auditMainScreens(page, testClass, findSmallTargets)).toEqual([]);
});

test('the main screens show no English and no untranslated key', async ({ page, testClass }) => {
  expect(await auditMainScreens(page, testClass, findEnglishWords)).toEqual([]);
});

test.describe('an open sheet', () => {
  test.beforeEach(async ({ page, testClass }) => {
    await joinClass(page, testClass.qrText, '小明');
    await pressButton(page, '離開課堂');
  });

  test('receives focus', async ({ page }) => {
    await expect(page.getByRole('dialog', { name: '要離開課堂嗎？' })).toBeFocused();
  });

  test('has the only controls that Tab reaches', async ({ page }) => {
    const focusedLabels = new Set<string>();

    for (let pressCount = 0; pressCount < 8; pressCount++) {
      await page.keyboard.press('Tab');
      for (const label of await page.locator(':focus').allTextContents()) focusedLabels.add(label);
    }

    expect([...focusedLabels]).toEqual(['取消', '離開']);
  });
});
