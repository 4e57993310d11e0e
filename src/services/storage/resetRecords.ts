import { partition } from 'es-toolkit';
import type { Logger } from '../types';
import { type Database, findDefinition } from './database';
import type { ParsedKey } from './keys';

async function listProgressKeys(database: Database, isForNewUser: boolean) {
  return (await database.listKeys()).filter(({ name }) => {
    const keptOnReset = findDefinition(name)?.keptOnReset;
    return !keptOnReset || (keptOnReset === 'forSameUser' && isForNewUser);
  });
}

const toKeys = (parsedKeys: ParsedKey[]) => parsedKeys.map(({ key }) => key);

/**
 * Removes every record that a reset does not keep, ahead of the write queue. Rejects if storage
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

export async function finishPendingReset(database: Database): Promise<void> {
  const isForNewUser = await database.readRecord('pendingReset');
  if (isForNewUser !== null) {
    database.removeKeys(toKeys(await listProgressKeys(database, isForNewUser)));
    database.removeKeys([database.getKey('pendingReset')]);
  }
}
