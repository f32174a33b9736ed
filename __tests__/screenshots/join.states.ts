import {
  findStudent,
  getField,
  joinClass,
  pressButton,
  scanCode,
  submitName,
} from '@tests/e2e/support/actions';
import { getPastDateTime, seedRecords } from '@tests/e2e/support/sampleData';
import { KEYBOARD_VIEWPORTS, MAIN_SCREEN_VIEWPORTS, suspendTimeouts, test } from './support/capture';
import { failFunction, refuseFunction, stallFunction } from './support/routes';

test('camera permission', async ({ page, previewUrl, captureState }) => {
  await page.goto(`${previewUrl}&camera=requestable`);
  await captureState('join-permission-not-asked', '開啟相機');

  await page.goto(`${previewUrl}&camera=blocked`);
  await captureState('join-permission-denied', '開啟設定');
});

test('scanning', async ({ page, previewUrl, testClass, captureState }) => {
  await page.goto(previewUrl);
  await suspendTimeouts(page);
  await captureState('join-scanning-no-recent-classes', '掃描課堂 QR Code');

  await scanCode(page, 'hello');
  await captureState('join-not-a-class-code', '這不是課堂的 QR Code');

  const joinCode = await testClass.teacher.rotateJoinCode();
  await scanCode(page, testClass.qrText);
  await captureState('join-stale-code', '加入代碼已經換了');

  await stallFunction(page, 'findClass');
  await scanCode(page, testClass.qrText.replace(testClass.joinCode, joinCode));
  await captureState('join-looking-up', '正在尋找課堂…');
});

test('scanning without a hub', async ({ page, previewUrl, testClass, captureState }) => {
  await page.goto(previewUrl);
  await suspendTimeouts(page);
  await failFunction(page, 'findClass');
  await scanCode(page, testClass.qrText);
  await captureState('join-hub-not-found', '找不到老師的電腦');
});

test('recent classes and removal', async ({ page, previewUrl, testClass, captureState }) => {
  const recentClasses = ['七年甲班 國文', '七年甲班 自然'].map((className, index) => {
    const { hubHost, hubPort, joinCode } = testClass;
    const classId = `class-${index}`;
    return {
      id: classId,
      classId,
      className,
      hubHost,
      hubPort,
      joinCode,
      joinedAt: getPastDateTime(index + 1),
    };
  });
  await seedRecords(page, 'recentClasses', recentClasses);
  await page.goto(previewUrl);
  await captureState('join-recent-classes', '七年甲班 自然', MAIN_SCREEN_VIEWPORTS);

  await joinClass(page, testClass.qrText, '小明', previewUrl);
  await testClass.teacher.kickStudent((await findStudent(testClass, '小明')).studentId);
  await captureState('join-removed', '老師已將你移出課堂');
});

test('manual entry', async ({ page, previewUrl, captureState }) => {
  await page.goto(previewUrl);
  await suspendTimeouts(page);
  await pressButton(page, '手動輸入');
  await captureState('manual-entry-empty', '下一步', [...MAIN_SCREEN_VIEWPORTS, ...KEYBOARD_VIEWPORTS]);

  await pressButton(page, '下一步');
  await captureState('manual-entry-field-errors', '加入代碼是 6 位數字。');

  await getField(page, '老師電腦的位址').fill('127.0.0.2');
  await getField(page, '加入代碼').fill('418203');
  await pressButton(page, '下一步');
  await captureState('manual-entry-wrong-code', '找不到這堂課');

  await refuseFunction(page, 'findClass', 'rate_limited');
  await pressButton(page, '下一步');
  await captureState('manual-entry-too-many-attempts', '輸入錯誤太多次了');

  await failFunction(page, 'findClass');
  await pressButton(page, '下一步');
  await captureState('manual-entry-hub-not-found', '找不到老師的電腦');

  await stallFunction(page, 'findClass');
  await pressButton(page, '下一步');
  await captureState('manual-entry-looking-up', '正在尋找課堂…');
});

test('name', async ({ page, classmate, previewUrl, testClass, captureState }) => {
  await joinClass(classmate, testClass.qrText, '小明');
  await page.goto(previewUrl);
  await suspendTimeouts(page);
  await scanCode(page, testClass.qrText);
  await captureState('name-empty', '你要加入的是', [...MAIN_SCREEN_VIEWPORTS, ...KEYBOARD_VIEWPORTS]);

  await submitName(page, '王小明'.repeat(7));
  await captureState('name-too-long', '名字最多 20 個字。');

  await submitName(page, '小明');
  await captureState('name-taken', '已經有人用這個名字了');

  await refuseFunction(page, 'joinClass', 'class_full');
  await submitName(page, '小明 12');
  await captureState('name-class-full', '人數已經滿了');

  await failFunction(page, 'joinClass');
  await pressButton(page, '再試一次');
  await captureState('name-failure', '找不到老師的電腦');

  await stallFunction(page, 'joinClass');
  await pressButton(page, '再試一次');
  await captureState('name-joining', '正在加入…');
});
