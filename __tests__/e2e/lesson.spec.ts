import {
  acceptCapture,
  disconnectNetwork,
  getField,
  getSiteHeading,
  getText,
  joinClass,
  pressButton,
} from './support/actions';
import { focusNoteBody } from './support/editor';
import { expect, test } from './support/fixtures';

const FILE_NAMES = ['講義.pdf', '學習單.pdf', '解答.pdf'];

test('a whole lesson leaves its notes and files in the schoolbag', async ({
  hub,
  page,
  classmate,
  testClass,
  siteUrl,
}) => {
  await test.step('join', async () => {
    await page.clock.install();
    await Promise.all([
      joinClass(page, testClass.qrText, '小明'),
      joinClass(classmate, testClass.qrText, '小美'),
    ]);
  });

  await test.step('receive three files', async () => {
    const files = FILE_NAMES.map((name) => ({
      name,
      mimeType: 'application/pdf',
      buffer: Buffer.alloc(100_000),
    }));
    await hub.getByLabel('傳送檔案').setInputFiles(files);
    await expect(getText(page, '3 個新檔案')).toBeVisible();
  });

  await test.step('write a note', async () => {
    await pressButton(page, '寫筆記');
    await getField(page, '筆記標題').fill('移項的規則');
    await focusNoteBody(page);
    await page.keyboard.insertText('加變減，減變加');
    await pressButton(page, '返回');
  });

  await test.step('message the teacher', async () => {
    await pressButton(page, /^訊息/);
    await getField(page, '傳訊息給老師').fill('第 2 題怎麼算？');
    await pressButton(page, '傳送');
    await expect(hub.getByRole('log')).toContainText('第 2 題怎麼算？');
    await pressButton(page, '返回');
  });

  await test.step('open a link', async () => {
    await testClass.teacher.publishLinks([{ title: '練習網站', url: siteUrl }]);
    await pressButton(page, /^雲端連結/);
    await pressButton(page, /^練習網站/);
    await expect(getSiteHeading(page)).toHaveText('方程式練習');
    await pressButton(page, '關閉網頁');
    await pressButton(page, '返回');
  });

  await test.step('take part in a demo', async () => {
    await pressButton(hub, '開始多人示範');
    await acceptCapture(page);
    await expect(hub.getByRole('img', { name: '小明的畫面' })).toBeVisible();
    await pressButton(hub, '結束多人示範');
    await expect(getText(page, '螢幕分享中')).toBeHidden();
    await expect(classmate.getByRole('dialog')).toBeHidden();
  });

  await test.step('watch a classmate', async () => {
    await pressButton(hub, '請小美發表');
    await expect(getText(page, '正在等 小美 的畫面')).toBeVisible();
    await acceptCapture(classmate);
    await expect(getText(page, '正在等 小美 的畫面')).toBeHidden();
    await pressButton(hub, '結束發表');
    await expect(getText(page, '小美 正在分享')).toBeHidden();
  });

  await test.step('lose the network, reconnect and receive the changes', async () => {
    await disconnectNetwork(page);
    await testClass.teacher.publishLinks([]);
    await page.context().setOffline(false);
    await expect(getText(page, '已連線')).toBeVisible();
    await expect(getText(page, '老師還沒有分享連結')).toBeVisible();
  });

  await test.step('present', async () => {
    await pressButton(hub, '請小明發表');
    await acceptCapture(page);
    await expect(hub.getByRole('img', { name: '小明的畫面' })).toBeVisible();
  });

  await test.step('be removed', async () => {
    await pressButton(hub, '將小明移出課堂');
    await expect(getText(page, '老師已將你移出課堂')).toBeVisible();
    await expect(getText(page, '螢幕分享中')).toBeHidden();
  });

  await test.step('find the note and the files after a restart', async () => {
    await page.reload();
    await pressButton(page, '書包');
    await expect(page.getByRole('button', { name: /^移項的規則/ })).toContainText('加變減，減變加');
    await page.getByRole('tab', { name: '檔案' }).click();
    for (const fileName of FILE_NAMES) await expect(getText(page, fileName)).toBeVisible();
  });
});
