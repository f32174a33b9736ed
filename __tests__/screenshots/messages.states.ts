import {
  disconnectNetwork,
  findStudent,
  getField,
  joinClass,
  pressButton,
  waitForText,
} from '@tests/e2e/support/actions';
import { KEYBOARD_VIEWPORTS, MAIN_SCREEN_VIEWPORTS, suspendTimeouts, test } from './support/capture';

test.beforeEach(async ({ page, previewUrl, testClass }) => {
  await page.clock.install();
  await joinClass(page, testClass.qrText, '小明', previewUrl);
  await pressButton(page, /^訊息/);
});

test('a thread', async ({ page, testClass, captureState }) => {
  await captureState('messages-empty', '還沒有訊息');

  await getField(page, '傳訊息給老師').fill('老師，第 2 題可以用畫圖的方法嗎？');
  await pressButton(page, '傳送');
  await waitForText(page, '已傳送');
  const { studentId } = await findStudent(testClass, '小明');
  await testClass.teacher.sendReply(studentId, '可以！畫完再試著列出算式。');
  await testClass.teacher.sendReply(studentId, '先把第 3 題寫完喔');
  await captureState('messages-sent', '先把第 3 題寫完喔', [...MAIN_SCREEN_VIEWPORTS, ...KEYBOARD_VIEWPORTS]);

  await getField(page, '傳訊息給老師').fill('我還是看不懂這一題。'.repeat(51));
  await captureState('messages-too-long', '510 / 500', KEYBOARD_VIEWPORTS);

  await getField(page, '傳訊息給老師').fill('可以幫我看看嗎');
  // Ends the rate limit interval of the first message.
  await page.clock.runFor('00:02');
  await page.context().setOffline(true);
  await pressButton(page, '我做完了');
  await disconnectNetwork(page);
  await captureState('messages-offline-failed', '沒有傳出去');
});

test('two messages in quick succession', async ({ page, captureState }) => {
  await suspendTimeouts(page);
  await page.context().setOffline(true);
  await pressButton(page, '我要舉手');
  await pressButton(page, '我需要幫忙');
  await captureState('messages-too-fast', '傳太快了');

  await getField(page, '傳訊息給老師').fill('可以幫我看看嗎');
  await captureState('messages-sending', '傳送中');
});
