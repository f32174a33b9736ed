import { getSiteHeading, joinClass, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('opens an https link in the in-app browser', async ({ page, testClass, siteUrl }) => {
  await testClass.teacher.publishLinks([{ title: '練習網站', url: siteUrl }]);
  await joinClass(page, testClass.qrText, '小明');
  await pressButton(page, /^雲端連結/);

  await pressButton(page, /^練習網站/);

  await expect(getSiteHeading(page)).toHaveText('方程式練習');
});
