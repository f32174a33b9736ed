import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';
import { LOOPBACK_HOST, TEST_PORTS } from './dev/emulators/ports';

const PREVIEW_EXPORT_TIMEOUT_MS = 480_000;

export default defineConfig({
  testDir: '__tests__/e2e',
  outputDir: 'test-results/e2e',
  reporter: 'list',
  // The emulators and up to three pages already use two cores.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${TEST_PORTS.preview}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'zh-TW',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    // The loopback test site has a self-signed certificate.
    ignoreHTTPSErrors: true,
  },
  webServer: [
    {
      command: `tsx dev/preview/serveExport.ts --port ${TEST_PORTS.preview}`,
      port: TEST_PORTS.preview,
      timeout: PREVIEW_EXPORT_TIMEOUT_MS,
    },
    { command: `tsx dev/hub/serve.ts --port ${TEST_PORTS.hub}`, port: TEST_PORTS.hub },
  ],
});
