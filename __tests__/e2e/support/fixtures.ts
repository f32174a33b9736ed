import { test as base, expect, type Page } from '@playwright/test';
import { createTestClass, SAMPLE_CLASS_NAME, type TestClass } from '@dev/hub/testClass';
import { startTestSite } from './testSite';

interface Fixtures {
  className: string;
  testClass: TestClass;
  /** The hub page of `testClass`. */
  hub: Page;
  /** A second tablet, with its own storage and network. */
  classmate: Page;
  /** An https page on loopback. */
  siteUrl: string;
}

export const test = base.extend<Fixtures>({
  className: [SAMPLE_CLASS_NAME, { option: true }],

  async testClass({ className }, provide) {
    const testClass = await createTestClass({ name: className });
    await provide(testClass);
    await testClass.dispose();
  },

  async hub({ browser, testClass }, provide) {
    // The page sends the presence heartbeat from here on.
    testClass.teacher.stopPresence();
    const hub = await browser.newPage({ viewport: { width: 1440, height: 900 } });
    await hub.goto(testClass.hubUrl);
    await expect(hub.getByText('上課中')).toBeVisible();
    await provide(hub);
    await hub.close();
  },

  async classmate({ browser }, provide) {
    const classmate = await browser.newPage();
    await provide(classmate);
    await classmate.close();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
  async siteUrl({}, provide) {
    const site = await startTestSite();
    await provide(site.url);
    site.stop();
  },
});

export { expect };
