import type { Services } from '../types';
import { formatDamagedKey, parseKey } from './keys';
import { VERSION_1_RECORDS } from './migrations/version2/version1Records';
import {
  createRecordAccess,
  type DamageHandler,
  type RecordDefinition,
  type RecordTable,
} from './recordAccess';
import { RECORDS } from './records';
import { createWriteQueue, type KeyValueStorage } from './writeQueue';

interface DatabaseListeners {
  onWriteFailingChange(isFailing: boolean): void;
  onDamagedOriginal(): void;
}

export type Database = ReturnType<typeof createDatabase>;

const toRemovals = (keys: readonly string[]) =>
  Object.fromEntries(keys.map(key => [key, null]));

/** Includes the records that a migration has yet to convert. */
export function findDefinition(name: string): RecordDefinition | undefined {
  return (
    (RECORDS as RecordTable)[name] ?? (VERSION_1_RECORDS as RecordTable)[name]
  );
}

/** Stores the versioned JSON records of `RECORDS`. */
export function createDatabase(
  storage: KeyValueStorage,
  { clock, logger }: Services,
  listeners: DatabaseListeners,
) {
  const queue = createWriteQueue(
    storage,
    logger,
    listeners.onWriteFailingChange,
  );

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
    listKeys: async (options?: { includesQueuedRemovals: boolean }) =>
      (await queue.listKeys(options)).map(parseKey),
    removeKeys: (keys: readonly string[]) =>
      queue.enqueueChanges(toRemovals(keys)),
    /** Overtakes a failing write, so that it can free a full device. Resolves once the keys are gone. */
    removeKeysNow: (keys: readonly string[]) =>
      queue.applyChangesNow(toRemovals(keys)),
    isIdle: queue.isIdle,
    waitForWrites: queue.waitForWrites,
  };
}
