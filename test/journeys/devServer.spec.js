// The dev server compiles libraries apart from the app, so it can fail where the production build works.
import { openApp, tapButton } from './support/app';
import { test as baseTest, expect } from './support/fixtures';
import { getHistoryRows } from './support/progress';

const test = baseTest.extend({
  baseURL: async ({}, runTest, testInfo) => {
    const { createServer } = await import('vite');
    const server = await createServer({
      configFile: 'dev/web/vite.config.mts',
      cacheDir: testInfo.outputPath('node_modules/.vite'),
      logLevel: 'error',
      server: { port: 0, watch: null },
    });
    await server.listen();
    await runTest(new URL(server.resolvedUrls.local[0]).origin);
    await server.close();
  },
});

test('the dev server shows the history, whose rows use a library’s worklets', async ({
  page,
}) => {
  await openApp(page, 'veteran');

  await tapButton(page, 'Progress');

  await expect(getHistoryRows(page).first()).toBeVisible();
});
