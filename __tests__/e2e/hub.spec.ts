import { getField, getText, joinClass, pressButton, scanCode, waitForText } from './support/actions';
import { expect, test } from './support/fixtures';

test('shows six simulated students side by side in a demo', async ({ hub }) => {
  await pressButton(hub, '加入 6 位模擬學生');
  await expect(getText(hub, '6 人')).toBeVisible({ timeout: 60_000 });
  await waitForText(hub, '重設模擬學生');

  await pressButton(hub, '開始多人示範');

  const screens = hub.getByRole('img', { name: /的畫面$/ });
  await expect(screens).toHaveCount(6);
  await hub.evaluate(() => scrollTo(0, 0));
  for (const screen of await screens.all()) await expect(screen).toBeInViewport({ ratio: 0.99 });
});

test('lists two tabs of one browser as two students', async ({ hub, context, page, testClass }) => {
  await joinClass(page, testClass.qrText, '小明');

  await joinClass(await context.newPage(), testClass.qrText, '小美');

  await expect(hub.getByRole('listitem', { name: '小明' })).toContainText('已連線');
  await expect(hub.getByRole('listitem', { name: '小美' })).toContainText('已連線');
});

test.describe('after the join code is rotated', () => {
  test.beforeEach(async ({ hub, page, testClass }) => {
    await pressButton(hub, '更換加入代碼');
    await expect(getField(hub, 'QR Code 文字')).not.toHaveValue(testClass.qrText);
    await page.goto('/');
  });

  test('refuses the previous QR code', async ({ page, testClass }) => {
    await scanCode(page, testClass.qrText);

    await expect(getText(page, '加入代碼已經換了')).toBeVisible();
  });

  test('accepts the new QR code', async ({ hub, page }) => {
    await scanCode(page, await getField(hub, 'QR Code 文字').inputValue());

    await expect(page.getByRole('heading', { name: '七年甲班 數學' })).toBeVisible();
  });
});

test.describe('with a student in class', () => {
  test.beforeEach(async ({ hub, page }) => {
    await page.clock.install();
    await joinClass(page, await getField(hub, 'QR Code 文字').inputValue(), '小明');
  });

  test('disconnects the student for as long as the switch is off', async ({ hub, page }) => {
    await hub.getByRole('switch', { name: '教師端連線' }).uncheck();
    await expect(async () => {
      await page.clock.runFor('00:10');
      await expect(getText(page, '重新連線中…')).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [100] });

    await hub.getByRole('switch', { name: '教師端連線' }).check();

    await expect(getText(page, '已連線')).toBeVisible();
  });

  test('returns a kicked student to the Join screen', async ({ hub, page }) => {
    await pressButton(hub, '將小明移出課堂');

    await expect(getText(page, '老師已將你移出課堂')).toBeVisible();
  });

  test('shows who has saved a file that it sent', async ({ hub }) => {
    const file = { name: '講義.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(100_000) };

    await hub.getByLabel('傳送檔案').setInputFiles(file);

    await expect(hub.getByRole('listitem', { name: '講義.pdf' })).toContainText('小明・已儲存');
  });

  test('sends a reply to the student who wrote last', async ({ hub, page }) => {
    await pressButton(page, /^訊息/);
    await pressButton(page, '我要舉手');
    await waitForText(hub, '我要舉手');

    await getField(hub, '回覆內容').fill('請說');
    await pressButton(hub, '傳送回覆');

    await expect(getText(page, '請說')).toBeVisible();
  });

  test('publishes each edit of the link list', async ({ hub, page }) => {
    await pressButton(page, /^雲端連結/);

    for (const title of ['甲網站', '乙網站', '丙網站']) {
      await getField(hub, '連結標題').fill(title);
      await getField(hub, '連結網址').fill('https://school.example/');
      await pressButton(hub, '新增連結');
      await expect(getField(hub, '連結標題')).toBeEmpty();
    }
    await pressButton(hub, '上移丙網站');
    await pressButton(hub, '刪除甲網站');

    await expect(page.getByRole('button', { name: /school.example/ })).toContainText(['丙網站', '乙網站']);
    await expect(getText(page, '甲網站')).toBeHidden();
  });
});
