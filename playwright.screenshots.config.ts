import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

const LESSON_HOUR = 11;

/** A time zone in which it is late morning now, so that the timestamps suit a lesson. */
function getLessonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - LESSON_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export default defineConfig<{ fontScale: number }>({
  ...baseConfig,
  testDir: '__tests__/screenshots',
  outputDir: 'test-results/screenshots',
  workers: '50%',
  fullyParallel: true,
  timeout: 300_000,
  use: { ...baseConfig.use, isMobile: true, timezoneId: getLessonTimeZone() },
  projects: [
    { name: 'states', testMatch: '*.states.ts' },
    { name: 'large-text', testMatch: '*.states.ts', use: { fontScale: 2 } },
    { name: 'doc-images', testMatch: 'docImages.ts', dependencies: ['states'], use: { isMobile: false } },
  ],
});
