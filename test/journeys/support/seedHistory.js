import { execFileSync } from 'node:child_process';
import { memoize } from 'es-toolkit';
import { restartApp } from './app';
import { waitForWrites } from './storage';

/** `command` is a script's path and its arguments. Each worker runs a command once. */
const runScript = memoize(
  // Runs under tsx, because Playwright's loader rejects the bank's dynamic JSON imports.
  command =>
    execFileSync(process.execPath, ['--import=tsx', ...command], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    }),
  { getCacheKey: command => command.join(' ') },
);

/** Stores the records that the script at `scriptPath` prints, and restarts the app. */
async function seedRecords(page, scriptPath, scriptArguments) {
  const recordsJson = runScript([
    require.resolve(scriptPath),
    ...scriptArguments,
  ]);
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
