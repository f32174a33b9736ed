import { noop } from 'es-toolkit';
import { getSiteHeading, joinClass, pressButton, scanCode, submitName } from '@tests/e2e/support/actions';
import { SAMPLE_LINKS } from '@tests/e2e/support/sampleData';
import { SITE_HTML } from '@tests/e2e/support/testSite';
import { MAIN_SCREEN_VIEWPORTS, suspendTimeouts, test } from './support/capture';

test('links before the first snapshot', async ({ page, previewUrl, testClass, captureState }) => {
  await page.route(/Firestore\/Listen/, noop);
  await page.goto(previewUrl);
  await suspendTimeouts(page);
  await scanCode(page, testClass.qrText);
  await submitName(page, '小明');
  await captureState('classroom-connecting', '上課用的學習網站');

  await pressButton(page, /^雲端連結/);
  await captureState('links-loading', '雲端連結');
});

test('links and the browser', async ({ page, previewUrl, testClass: { qrText, teacher }, captureState }) => {
  const [loadedLink, stalledLink, failedLink] = SAMPLE_LINKS;
  await page.route(loadedLink.url, (route) => route.fulfill({ contentType: 'text/html', body: SITE_HTML }));
  await page.route(stalledLink.url, noop);
  await page.route(failedLink.url, (route) => route.abort());
  await joinClass(page, qrText, '小明', previewUrl);
  await pressButton(page, /^雲端連結/);
  await captureState('links-empty', '老師分享的學習網站會出現在這裡。');

  await teacher.publishLinks(SAMPLE_LINKS);
  await captureState('links-list', '國語辭典', MAIN_SCREEN_VIEWPORTS);

  await teacher.publishLinks([...SAMPLE_LINKS, { title: '舊版題庫', url: 'http://old.school.example/' }]);
  await captureState('links-not-https', '不是安全的 https 網址');

  await pressButton(page, new RegExp(loadedLink.title));
  await getSiteHeading(page).waitFor();
  await captureState('browser-loaded', 'practice.school.example');

  await pressButton(page, '關閉網頁');
  await pressButton(page, new RegExp(failedLink.title));
  await captureState('browser-error', '這個網頁打不開');

  await pressButton(page, '關閉網頁');
  await pressButton(page, new RegExp(stalledLink.title));
  await captureState('browser-loading', 'lab.school.example');
});
