import { doc, setDoc } from 'firebase/firestore';
import sharp from 'sharp';
import { getField, joinClass, pressButton, waitForText } from '@tests/e2e/support/actions';
import { createOutgoingFile, createSampleFiles, MEGABYTE, seedRecords } from '@tests/e2e/support/sampleData';
import { KEYBOARD_VIEWPORTS, MAIN_SCREEN_VIEWPORTS, suspendTimeouts, test } from './support/capture';
import { failDownloads, stallDownloads } from './support/routes';

test('incoming files', async ({ page, previewUrl, testClass: { qrText, teacher }, captureState }) => {
  await seedRecords(page, 'files', createSampleFiles());
  // Before the join, because a second heartbeat would retry the failed download.
  await suspendTimeouts(page);
  await joinClass(page, qrText, '小明', previewUrl);
  await teacher.sendFile(createOutgoingFile('一元一次方程式 學習單.pdf'));
  await captureState('incoming-done', '已存到書包');

  await pressButton(page, '關閉');
  await failDownloads(page);
  await teacher.sendFile(createOutgoingFile('第三章 簡報.pptx'));
  await captureState('incoming-retry', '重新下載');

  await pressButton(page, '關閉');
  await stallDownloads(page, 5 * MEGABYTE);
  await teacher.sendFile(createOutgoingFile('天平與等式.mp4', 8 * MEGABYTE));
  await captureState('incoming-progress', '5.0 MB / 8.0 MB');

  await pressButton(page, '寫筆記');
  await captureState('incoming-over-editor', '把重點寫下來…', KEYBOARD_VIEWPORTS);

  await pressButton(page, '返回');
  await pressButton(page, /^訊息/);
  await captureState('incoming-over-messages', '還沒有訊息');

  await pressButton(page, '返回');
  await pressButton(page, /^書包/);
  await teacher.sendFile(createOutgoingFile('小考成績.xlsx'));
  await captureState('incoming-several-files', '共 2 個檔案');

  await pressButton(page, '關閉');
  await captureState('files-downloading-and-failed', '下載失敗', MAIN_SCREEN_VIEWPORTS);
});

test('refused files', async ({ page, previewUrl, testClass, captureState }) => {
  await joinClass(page, testClass.qrText, '小明', `${previewUrl}&freeBytes=0`);
  await suspendTimeouts(page);
  await testClass.teacher.sendFile(createOutgoingFile('第三章 簡報.pptx'));
  await captureState('incoming-no-space', '平板空間不夠');

  await pressButton(page, '關閉');
  // Storage refuses an upload of this size, so only the offer is written.
  const storagePath = `classes/${testClass.classId}/transfers/oversized`;
  const transfer = {
    fileName: '校外教學.mp4',
    mimeType: 'video/mp4',
    sizeBytes: 300 * MEGABYTE,
    storagePath,
  };
  await setDoc(doc(testClass.session.firestore, storagePath), transfer);
  await testClass.teacher.sendCommand({ type: 'file_offer', payload: { transferId: 'oversized' } });
  await captureState('incoming-too-large', '檔案超過 200 MB');
});

test('stored files', async ({ page, previewUrl, captureState }) => {
  await seedRecords(page, 'files', createSampleFiles());
  await page.goto(previewUrl);
  await pressButton(page, '書包');
  await page.getByRole('tab', { name: '檔案' }).click();
  await captureState('files-list', '實驗紀錄表.docx');

  await pressButton(page, '「實驗紀錄表.docx」的更多選項');
  await captureState('files-actions', '重新命名', MAIN_SCREEN_VIEWPORTS);

  await pressButton(page, '重新命名');
  await captureState('files-rename', '新的名稱');
  await pressButton(page, '取消');

  await pressButton(page, '「實驗紀錄表.docx」的更多選項');
  await pressButton(page, '刪除');
  await captureState('files-delete-confirmation', '刪除後就找不回來了。');
  await pressButton(page, '取消');

  await pressButton(page, '「實驗紀錄表.docx」的更多選項');
  await pressButton(page, '開啟');
  await captureState('files-cannot-open', '這個檔案打不開');
  await pressButton(page, '知道了');

  await getField(page, '搜尋檔案').fill('考卷');
  await captureState('files-no-search-results', '找不到「考卷」');
});

test('file viewer', async ({ page, previewUrl, testClass, captureState }) => {
  await joinClass(page, testClass.qrText, '小明', previewUrl);
  const content = await sharp('assets/icon.png').resize(390).toBuffer();
  await testClass.teacher.sendFile({ fileName: '班徽.png', mimeType: 'image/png', content });
  await waitForText(page, '已存到書包');
  await pressButton(page, /已存到書包/);
  await captureState('files-viewer', 'KB・七年甲班 數學');
});
