import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Logger } from '../types';

const RETRY_DELAY_MS = 2000;
/** Below the limit of 999 bound variables in the SQLite of older Android versions. */
const MAX_BATCH_SIZE = 400;

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/** Either values to store, or null for every key, to remove them. */
type Changes = Record<string, string | null>;

export type WriteQueue = ReturnType<typeof createWriteQueue>;

function splitIntoBatches(changes: Changes): Changes[] {
  return chunk(Object.entries(changes), MAX_BATCH_SIZE).map(entries =>
    Object.fromEntries(entries),
  );
}

/**
 * Applies writes in order, one call at a time, and retries each until it succeeds. Reads include the
 * writes that are still queued. The keys of one call may be stored in any order, or only in part.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  logger: Logger,
  onWriteResult: (hasFailed: boolean) => void,
) {
  const runInOrder = pLimit(1);
  const runExclusively = pLimit(1);
  /** Oldest first. */
  const pendingBatches: Changes[] = [];
  let endRetryDelay = () => {};

  async function applyBatch(batch: Changes): Promise<void> {
    const keys = Object.keys(batch);
    if (keys.length > 0) {
      await (batch[keys[0]] === null
        ? storage.removeMany(keys)
        : storage.setMany({ ...batch } as Record<string, string>));
    }
  }

  async function applyUntilSuccess(batch: Changes): Promise<void> {
    for (let attemptIndex = 0; ; attemptIndex++) {
      try {
        return await runExclusively(applyBatch, batch);
      } catch (error) {
        if (attemptIndex === 0) {
          logger.logError(`Writing "${Object.keys(batch)[0]}" failed`, error);
        }
        onWriteResult(true);
        await new Promise<void>(resolve => {
          endRetryDelay = resolve;
          setTimeout(resolve, RETRY_DELAY_MS);
        });
      }
    }
  }

  /** The queued changes to the same keys are older, so they are dropped. */
  async function applyAheadOfQueue(batch: Changes): Promise<void> {
    await applyBatch(batch);
    for (const pendingBatch of pendingBatches) {
      Object.keys(pendingBatch)
        .filter(key => key in batch)
        .forEach(key => delete pendingBatch[key]);
    }
  }

  const getPendingValues = (): Changes => Object.assign({}, ...pendingBatches);

  return {
    enqueueChanges(changes: Changes): void {
      for (const batch of splitIntoBatches(changes)) {
        pendingBatches.push(batch);
        runInOrder(async () => {
          await applyUntilSuccess(batch);
          pendingBatches.shift();
          onWriteResult(false);
        });
      }
    },

    /** Applies `changes` without waiting for a failing write, which is then tried again at once. */
    async applyChangesNow(changes: Changes): Promise<void> {
      for (const batch of splitIntoBatches(changes)) {
        await runExclusively(applyAheadOfQueue, batch);
      }
      endRetryDelay();
    },

    async getValues(keys: readonly string[]): Promise<(string | null)[]> {
      const pendingValues = getPendingValues();
      const batches = await Promise.all(
        chunk(keys, MAX_BATCH_SIZE).map(batchKeys =>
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
