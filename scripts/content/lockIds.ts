// Usage: npm run content:lock
// Adds every served question to the released-ids lock, after which its options and key are permanent.
import { readJsonFile, readSets, RELEASED_IDS_PATH } from './bank';
import { extendLock, type ReleasedIds } from './checks/releasedIds';
import { runCommand } from './commandLine';
import { writeFormattedFile } from './generatedFiles';

runCommand(async () => {
  const lock = readJsonFile<ReleasedIds>(RELEASED_IDS_PATH);
  const extendedLock = extendLock(lock, readSets());
  await writeFormattedFile(RELEASED_IDS_PATH, JSON.stringify(extendedLock));
  console.log(
    `Locked ${Object.keys(extendedLock).length - Object.keys(lock).length} new ids`,
  );
});
