import { test as baseTest, expect } from '@playwright/test';
import { freezeAppClock, START_TIME } from './clock';
import { trackTransactions } from './storage';
import { stampTaps } from './taps';

export { expect };

export const test = baseTest.extend({
  startTime: [START_TIME, { option: true }],
  /** If true, the app's clock advances only through `skipSeconds`. */
  isClockFrozen: [true, { option: true }],

  page: async ({ page, startTime, isClockFrozen }, runTest) => {
    await page.clock.install({ time: startTime });
    if (isClockFrozen) {
      await freezeAppClock(page, startTime);
    }
    await trackTransactions(page);
    await stampTaps(page);
    await runTest(page);
  },

  // Playwright's "only-on-failure" takes a screenshot after every test, and discards it if the test passed.
  failureScreenshot: [
    async ({ page }, runTest, testInfo) => {
      await runTest();
      if (testInfo.status !== testInfo.expectedStatus) {
        const path = testInfo.outputPath('failure.png');
        await page.screenshot({ path });
        await testInfo.attach('screenshot', { path });
      }
    },
    { auto: true },
  ],

  externalRequestGuard: [
    async ({ context, page, baseURL }, runTest) => {
      const urls = [];
      context.on('request', request => urls.push(request.url()));
      page.on('websocket', socket => urls.push(socket.url()));
      await runTest();
      const externalUrls = urls.filter(
        url => new URL(url).host !== new URL(baseURL).host,
      );
      expect(externalUrls).toEqual([]);
    },
    { auto: true },
  ],

  pageErrorGuard: [
    async ({ page }, runTest) => {
      const pageErrors = [];
      page.on('pageerror', error => pageErrors.push(error));
      // Playwright's clock and React's error boundary catch errors, and only log them.
      page.on('console', message => {
        if (message.type() === 'error') {
          pageErrors.push(message.text());
        }
      });
      await runTest();
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});
