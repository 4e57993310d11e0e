import { execFileSync } from 'node:child_process';
import { restartApp } from './app';
import { waitForWrites } from './storage';

/** Stores the records that the script at `scriptPath` prints, and restarts the app. */
async function seedRecords(page, scriptPath, scriptArguments) {
  // Runs under tsx, because Playwright's loader rejects the bank's dynamic JSON imports.
  const recordsJson = execFileSync(
    process.execPath,
    ['--import=tsx', require.resolve(scriptPath), ...scriptArguments],
    { encoding: 'utf8', maxBuffer: Infinity },
  );
  await waitForWrites(page);
  await page.evaluate(
    json => window.pacemarkDev.appStorage.setMany(JSON.parse(json)),
    recordsJson,
  );
  await restartApp(page);
}

/** Stores one completed session for each of `startTimesMs`, oldest first. */
export function seedHistory(page, startTimesMs) {
  return seedRecords(page, './printHistoryRecords', startTimesMs.map(String));
}

/** Each of `sessions`, oldest first, is a request and a key of `CANDIDATES`. */
export function seedScriptedSessions(page, sessions) {
  return seedRecords(page, './printScriptedRecords', [
    JSON.stringify(sessions),
  ]);
}
