import {
  acceptCapture,
  disconnectNetwork,
  findStudent,
  joinClass,
  pressButton,
  waitForText,
} from '@tests/e2e/support/actions';
import {
  createOutgoingFile,
  createSampleFiles,
  createSampleNotes,
  SAMPLE_LINKS,
  seedRecords,
} from '@tests/e2e/support/sampleData';
import { MAIN_SCREEN_VIEWPORTS, suspendTimeouts, test } from './support/capture';

test('a new lesson and its connection', async ({ page, previewUrl, testClass, captureState }) => {
  await page.clock.install();
  await joinClass(page, testClass.qrText, '小明', previewUrl);
  await captureState('classroom-nothing-received', '已連線');

  await pressButton(page, '離開課堂');
  await captureState('classroom-leave-confirmation', '要離開課堂嗎？');
  await pressButton(page, '取消');

  await disconnectNetwork(page);
  await captureState('classroom-reconnecting', '重新連線中…');

  await page.clock.fastForward('02:00');
  await captureState('classroom-offline', '離線');

  await page.clock.fastForward('10:00');
  await captureState('classroom-identity-confirmation', '你是小明嗎？');
});

test.describe('a lesson in progress', () => {
  test.beforeEach(async ({ page, previewUrl, testClass }) => {
    const { teacher } = testClass;
    await seedRecords(page, 'notes', createSampleNotes(testClass.classId));
    await seedRecords(page, 'files', createSampleFiles());
    await joinClass(page, testClass.qrText, '小明', previewUrl);
    await suspendTimeouts(page);
    await teacher.publishLinks(SAMPLE_LINKS);
    await teacher.sendReply((await findStudent(testClass, '小明')).studentId, '先把第 3 題寫完喔');
    await teacher.sendFile(createOutgoingFile('一元一次方程式 學習單.pdf'));
    await waitForText(page, '已存到書包');
    await pressButton(page, '關閉');
  });

  test('home and a failed demo', async ({ page, testClass, captureState }) => {
    await captureState('classroom-unread-badges', '1 則未讀', MAIN_SCREEN_VIEWPORTS);

    await testClass.teacher.startDemo();
    await captureState('capture-demo-request', '老師想看看你的畫面');

    await pressButton(page, '開始分享');
    await captureState('capture-waiting-for-system', '請在跳出的視窗裡按下允許');

    await pressButton(page, '模擬啟動失敗');
    await captureState('capture-failed-to-start', '沒辦法分享螢幕');
  });

  test('presenting', async ({ page, testClass, captureState }) => {
    await testClass.teacher.startPresenter(await findStudent(testClass, '小明'));
    await captureState('capture-presenter-request', '老師請你分享螢幕', MAIN_SCREEN_VIEWPORTS);

    await acceptCapture(page);
    await captureState('capture-banner-classroom', '螢幕分享中', MAIN_SCREEN_VIEWPORTS);

    await pressButton(page, /^訊息/);
    await captureState('capture-banner-messages', '點一下顯示訊息');

    await pressButton(page, '返回');
    await pressButton(page, /^書包/);
    await page.getByRole('tab', { name: '筆記' }).click();
    await captureState('capture-banner-schoolbag', '段考複習清單');

    await pressButton(page, '「段考複習清單」的更多選項');
    await captureState('capture-banner-sheet', '重新命名');

    await pressButton(page, '編輯');
    await captureState('capture-banner-editor', '已儲存');

    await pressButton(page, '模擬系統停止');
    await captureState('capture-stopped-by-system', '平板結束了分享');
  });
});
