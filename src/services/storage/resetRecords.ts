import { partition } from 'es-toolkit';
import type { Logger } from '../types';
import { type Database, findDefinition } from './database';
import type { ParsedKey } from './keys';

/** A key whose removal waits behind a failing write is still on the device, so it is included. */
async function listProgressKeys(database: Database, isForNewUser: boolean) {
  const keys = await database.listKeys({ includesQueuedRemovals: true });
  return keys.filter(({ name }) => {
    const keptOnReset = findDefinition(name)?.keptOnReset;
    return !keptOnReset || (keptOnReset === 'forSameUser' && isForNewUser);
  });
}

const toKeys = (parsedKeys: ParsedKey[]) => parsedKeys.map(({ key }) => key);

/**
 * Removes every record that a reset does not keep, even while writes are failing. Rejects if storage
 * refuses. A marker lets the next launch finish a reset that a kill interrupted.
 */
export async function removeProgressRecords(
  database: Database,
  logger: Logger,
  isForNewUser: boolean,
): Promise<void> {
  const [derivedKeys, otherKeys] = partition(
    await listProgressKeys(database, isForNewUser),
    ({ name }) => findDefinition(name)?.role === 'derived',
  );
  await database.removeKeysNow([database.getKey('overview')]);
  // On a full device, this makes room for the marker.
  await database.removeKeysNow(toKeys(derivedKeys));
  await database
    .writeRecordNow('pendingReset', isForNewUser)
    .catch(error => logger.logError('Resetting without a marker', error));
  try {
    await database.removeKeysNow(toKeys(otherKeys));
  } finally {
    database.removeKeys([database.getKey('pendingReset')]);
  }
}

/** `isForNewUser` is the value of the stored marker. */
export async function finishPendingReset(
  database: Database,
  isForNewUser: boolean,
): Promise<void> {
  database.removeKeys(toKeys(await listProgressKeys(database, isForNewUser)));
  database.removeKeys([database.getKey('pendingReset')]);
}
