import { execFileSync } from 'node:child_process';
import { restartApp } from './app';
import { waitForWrites } from './storage';

/** Stores one completed session for each of `startTimesMs`, oldest first, and restarts the app. */
export async function seedHistory(page, startTimesMs) {
  // Runs under tsx, because Playwright's loader rejects the bank's dynamic JSON imports.
  const recordsJson = execFileSync(
    process.execPath,
    [
      '--import=tsx',
      require.resolve('./printHistoryRecords'),
      ...startTimesMs.map(String),
    ],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  await waitForWrites(page);
  await page.evaluate(
    json => window.pacemarkDev.appStorage.setMany(JSON.parse(json)),
    recordsJson,
  );
  await restartApp(page);
}
