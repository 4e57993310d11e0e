import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/journeys/support/chromium';

const VITE_OPTIONS = '--config dev/web/vite.config.mts';

// Each test has a new renderer process, which exits too soon to gain from optimised code.
const V8_FLAGS = [
  '--no-maglev',
  '--no-turbofan',
  // Otherwise the debugger's stack traces make V8 parse functions a second time.
  '--no-enable-lazy-source-positions',
];

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.js',
  fullyParallel: true,
  // A journey often waits for a frame or a clock tick, so a third worker keeps two cores busy.
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // These timeouts only bound a failure, so they allow for a slow machine.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Dialog fades cost a quarter of a journey's CPU. The acceptance and repeated-tap journeys keep them.
    reducedMotion: 'reduce',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Otherwise Vite compresses the bundle again for every page load.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions([`--js-flags=${V8_FLAGS.join(',')}`]),
  },
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} --logLevel error && npx vite preview ${VITE_OPTIONS} --host 127.0.0.1`,
    // Vite picks a free port. Playwright exports the named group as PREVIEW_URL.
    wait: { stdout: /(?<preview_url>http:\/\/127\.0\.0\.1:\d+)/ },
    env: { NO_COLOR: '1', FORCE_COLOR: '0' },
    timeout: 300_000,
  },
});
