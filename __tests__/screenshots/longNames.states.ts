import { pressButton, scanCode, submitName, waitForText } from '@tests/e2e/support/actions';
import { createNote, createOutgoingFile, seedRecords } from '@tests/e2e/support/sampleData';
import { MAIN_SCREEN_VIEWPORTS, suspendTimeouts, test } from './support/capture';

const STUDENT_NAME = ''.padEnd(20, '歐陽小明');
const FILE_NAME = `${''.padEnd(96, '一元一次方程式應用問題學習單')}.pdf`;
const NOTE_TITLE = ''.padEnd(80, '移項的規則和常見的錯誤');

test.use({ className: ''.padEnd(60, '市立同窗國民中學七年甲班數學補救教學') });

test('the longest names', async ({
  page,
  previewUrl,
  testClass: { classId, qrText, teacher },
  captureState,
}) => {
  await seedRecords(page, 'notes', [createNote(NOTE_TITLE, '<div>加變減，減變加</div>', 0, classId)]);
  await page.goto(previewUrl);
  await scanCode(page, qrText);
  await captureState('long-names-name', '你要加入的是', MAIN_SCREEN_VIEWPORTS);

  await submitName(page, STUDENT_NAME);
  await waitForText(page, '已連線');
  await suspendTimeouts(page);
  await teacher.sendFile(createOutgoingFile(FILE_NAME));
  await captureState('long-names-classroom', '已存到書包', MAIN_SCREEN_VIEWPORTS);

  await pressButton(page, '關閉');
  await pressButton(page, `「${FILE_NAME}」的更多選項`);
  await captureState('long-names-file-actions', '重新命名');

  await pressButton(page, '刪除');
  await captureState('long-names-delete-confirmation', '刪除後就找不回來了。');

  await pressButton(page, '取消');
  await pressButton(page, /^移項的規則/);
  await captureState('long-names-editor', '已儲存');

  await teacher.startPresenter({ studentId: 'classmate', name: STUDENT_NAME });
  await captureState('long-names-watch', '畫面一傳過來就會出現。', MAIN_SCREEN_VIEWPORTS);
});
