import type { Services } from '../types';
import { formatDamagedKey, parseKey } from './keys';
import {
  createRecordAccess,
  type DamageHandler,
  type RecordDefinition,
  type RecordTable,
} from './recordAccess';
import { RECORDS } from './records';
import { createWriteQueue, type KeyValueStorage } from './writeQueue';

interface DatabaseListeners {
  onWriteResult(hasFailed: boolean): void;
  onDamagedOriginal(): void;
}

export type Database = ReturnType<typeof createDatabase>;

const toRemovals = (keys: readonly string[]) =>
  Object.fromEntries(keys.map(key => [key, null]));

/** Returns undefined for a key that only an earlier format has. */
export function findDefinition(name: string): RecordDefinition | undefined {
  return (RECORDS as RecordTable)[name];
}

/** Stores the versioned JSON records of `RECORDS`. */
export function createDatabase(
  storage: KeyValueStorage,
  { clock, logger }: Services,
  listeners: DatabaseListeners,
) {
  const queue = createWriteQueue(storage, logger, listeners.onWriteResult);

  const handleDamage: DamageHandler = (key, rawValue, { role }, cause) => {
    logger.logError(`Record "${key}" failed validation`, cause);
    if (role === 'original') {
      queue.enqueueChanges({
        [formatDamagedKey(key, clock.getEpochMs())]: rawValue,
      });
      listeners.onDamagedOriginal();
    }
  };

  const openTable = <Table extends RecordTable>(table: Table) =>
    createRecordAccess(table, queue, handleDamage);

  return {
    ...openTable(RECORDS),
    /** Gives a migration access to the records of an earlier format. */
    openTable,
    listKeys: async () => (await queue.listKeys()).map(parseKey),
    removeKeys: (keys: readonly string[]) =>
      queue.enqueueChanges(toRemovals(keys)),
    /** Removes ahead of the queue, so that it can free a full device. Rejects if that fails. */
    removeKeysNow: (keys: readonly string[]) =>
      queue.applyChangesNow(toRemovals(keys)),
    isIdle: queue.isIdle,
    waitForWrites: queue.waitForWrites,
  };
}
