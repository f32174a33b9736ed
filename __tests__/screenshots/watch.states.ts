import {
  acceptCapture,
  findStudent,
  getField,
  getText,
  joinClass,
  pressButton,
} from '@tests/e2e/support/actions';
import { focusNoteBody } from '@tests/e2e/support/editor';
import { KEYBOARD_VIEWPORTS, MAIN_SCREEN_VIEWPORTS, test } from './support/capture';

test.beforeEach(async ({ page, previewUrl, testClass }) => {
  await joinClass(page, testClass.qrText, '小明', previewUrl);
});

test('a landscape relay that stalls', async ({ page, classmate, testClass, captureState }) => {
  await classmate.clock.install();
  await joinClass(classmate, testClass.qrText, '小美');
  await testClass.teacher.startPresenter(await findStudent(testClass, '小美'));
  await captureState('watch-waiting', '正在等 小美 的畫面');

  await acceptCapture(classmate);
  // The sample screen starts as a blank worksheet.
  await classmate.clock.fastForward('00:08');
  await getText(page, '正在等').waitFor({ state: 'hidden' });
  await captureState('watch-landscape-frame', '小美 正在分享', MAIN_SCREEN_VIEWPORTS);

  await pressButton(page, '寫筆記');
  await getField(page, '筆記標題').fill('小美的解法');
  await focusNoteBody(page);
  await page.keyboard.insertText('先把常數移到右邊，再同除以係數。');
  await captureState('watch-note-panel', '已儲存', [...MAIN_SCREEN_VIEWPORTS, ...KEYBOARD_VIEWPORTS]);

  await classmate.close();
  await captureState('watch-note-panel-paused', '畫面暫停了');
  await captureState('watch-note-panel-exit-button', '先離開畫面', [
    ...MAIN_SCREEN_VIEWPORTS,
    ...KEYBOARD_VIEWPORTS,
  ]);

  await pressButton(page, '收起筆記');
  await captureState('watch-exit-button', '先離開畫面', MAIN_SCREEN_VIEWPORTS);
});

test('a portrait relay', async ({ page, classmate, testClass, captureState }) => {
  await joinClass(classmate, testClass.qrText, '小美', '/?orientation=portrait&scene=slides');
  await testClass.teacher.startPresenter(await findStudent(testClass, '小美'));
  await acceptCapture(classmate);
  await getText(page, '正在等').waitFor({ state: 'hidden' });
  await captureState('watch-portrait-frame', '小美 正在分享');

  await classmate.close();
  await captureState('watch-paused', '畫面暫停了');
});
