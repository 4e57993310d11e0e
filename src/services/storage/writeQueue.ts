import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { splitIntoChunks } from '../../utils/collections';

const RETRY_DELAY_MS = 2000;
/** Below the limit of 999 bound variables in the SQLite of older Android versions. */
const MAX_BATCH_SIZE = 400;

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/**
 * Applies writes in order, one call at a time, and retries each until it succeeds. Reads include the
 * writes that are still queued. The keys of one call may be stored in any order, or only in part.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onWriteResult: (hasFailed: boolean) => void,
) {
  const runInOrder = pLimit(1);
  /** Oldest first. A null value is a removal. */
  const pendingBatches: Record<string, string | null>[] = [];

  async function writeUntilSuccess(write: () => Promise<void>): Promise<void> {
    for (;;) {
      try {
        return await write();
      } catch {
        onWriteResult(true);
        await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
  }

  function enqueueBatch(
    batch: Record<string, string | null>,
    write: () => Promise<void>,
  ): void {
    pendingBatches.push(batch);
    runInOrder(async () => {
      await writeUntilSuccess(write);
      pendingBatches.shift();
      onWriteResult(false);
    });
  }

  const getPendingValues = (): Record<string, string | null> =>
    Object.assign({}, ...pendingBatches);

  return {
    setValues(values: Record<string, string>): void {
      for (const entries of splitIntoChunks(
        Object.entries(values),
        MAX_BATCH_SIZE,
      )) {
        const batch = Object.fromEntries(entries);
        enqueueBatch(batch, () => storage.setMany(batch));
      }
    },

    removeKeys(keys: readonly string[]): void {
      for (const batchKeys of splitIntoChunks(keys, MAX_BATCH_SIZE)) {
        enqueueBatch(
          Object.fromEntries(batchKeys.map(key => [key, null])),
          () => storage.removeMany(batchKeys),
        );
      }
    },

    async getValues(keys: readonly string[]): Promise<(string | null)[]> {
      const pendingValues = getPendingValues();
      const batches = await Promise.all(
        splitIntoChunks(keys, MAX_BATCH_SIZE).map(batchKeys =>
          storage.getMany(batchKeys),
        ),
      );
      const values = Object.assign({}, ...batches, pendingValues);
      return keys.map(key => values[key] ?? null);
    },

    async listKeys(): Promise<string[]> {
      const pendingValues = getPendingValues();
      const keys = new Set([
        ...(await storage.getAllKeys()),
        ...Object.keys(pendingValues),
      ]);
      return [...keys].filter(key => pendingValues[key] !== null);
    },

    isIdle: () => pendingBatches.length === 0,

    /** Resolves once every write queued so far has completed. */
    waitForWrites: () => runInOrder(() => {}),
  };
}
