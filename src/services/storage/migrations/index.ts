import type { Database } from '../database';
import { assertSupportedVersion } from '../formatVersion';
import { finishPendingReset } from '../resetRecords';
import type { Migration, MigrationContext } from './types';
import { migrateToVersion2 } from './version2';

/** In ascending order. The last one produces `FORMAT_VERSION`. */
const MIGRATIONS: Migration[] = [{ version: 2, migrate: migrateToVersion2 }];

async function readStoredVersion(database: Database): Promise<number> {
  const version = await database.readRecord('formatVersion');
  if (version !== null) {
    return version;
  }
  // Version 1 has no version record. These reads reject if a newer release wrote the data.
  await Promise.all([
    database.readRecord('settings'),
    database.readRecord('overview'),
  ]);
  return 1;
}

/** Brings the stored data to the current format. Rejects with `NewerFormatError`, before any write, if it is newer. */
export async function migrateDatabase(
  context: MigrationContext,
): Promise<void> {
  const { database } = context;
  const [storedVersion, pendingReset] = await Promise.all([
    readStoredVersion(database),
    database.readRecord('pendingReset'),
  ]);
  assertSupportedVersion(storedVersion);
  if (pendingReset !== null) {
    await finishPendingReset(database, pendingReset);
  }
  for (const { version, migrate } of MIGRATIONS) {
    if (version > storedVersion) {
      await migrate(context);
      database.writeRecord('formatVersion', version);
    }
  }
}
