import { readFileSync } from 'node:fs';
import appConfig from '../../app.config';
import { test } from './support/capture';

test('splash screen, drawn from its native configuration', async ({ page, captureState }) => {
  const [, splash] = appConfig.plugins.find(([pluginName]) => pluginName === 'expo-splash-screen');
  await page.setContent(`<!doctype html>
    <html lang="zh-Hant-TW" style="color-scheme: light dark">
    <meta name="viewport" content="width=device-width"><title>同窗</title>
    <body style="display: grid; place-items: center; height: 100vh; margin: 0;
      background: light-dark(${splash.backgroundColor}, ${splash.dark.backgroundColor})">
    <img alt="同窗" width="${splash.imageWidth}" src="data:image/png;base64,${readFileSync(splash.image, 'base64')}">`);
  await captureState('app-splash', /^$/);
});

test('unexpected error', async ({ page, previewUrl, captureState }) => {
  await page.goto(`${previewUrl}&camera=faulty`);
  await captureState('app-unexpected-error', '同窗出了一點問題');
});
