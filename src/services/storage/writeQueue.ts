import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk, union } from 'es-toolkit';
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
  onFailingChange: (isFailing: boolean) => void,
) {
  const runExclusively = pLimit(1);
  /** Oldest first. */
  const pendingWrites: { batch: Changes; onComplete(): void }[] = [];
  let latestWrite = Promise.resolve();
  let isFailing = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function applyBatch(batch: Changes): Promise<void> {
    const keys = Object.keys(batch);
    if (keys.length > 0) {
      await (batch[keys[0]] === null
        ? storage.removeMany(keys)
        : storage.setMany({ ...batch } as Record<string, string>));
    }
  }

  function setFailing(nextIsFailing: boolean): void {
    if (isFailing !== nextIsFailing) {
      isFailing = nextIsFailing;
      onFailingChange(isFailing);
    }
  }

  /** Stops at the first write that fails. The queue counts as failing until it is next empty. */
  async function flushQueue(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      while (pendingWrites.length > 0) {
        await applyBatch(pendingWrites[0].batch);
        pendingWrites.shift()!.onComplete();
      }
    } catch (error) {
      if (!isFailing) {
        const [key] = Object.keys(pendingWrites[0].batch);
        logger.logError(`Writing "${key}" failed`, error);
      }
      retryTimer = setTimeout(scheduleFlush, RETRY_DELAY_MS);
    }
    setFailing(pendingWrites.length > 0);
  }

  function scheduleFlush(): void {
    runExclusively(flushQueue);
  }

  /** The queued changes to the same keys are older, so they are dropped. */
  async function applyAheadOfQueue(changes: Changes): Promise<void> {
    for (const batch of splitIntoBatches(changes)) {
      await applyBatch(batch);
      for (const { batch: pendingBatch } of pendingWrites) {
        Object.keys(pendingBatch)
          .filter(key => key in batch)
          .forEach(key => delete pendingBatch[key]);
      }
    }
  }

  const getPendingValues = (): Changes =>
    Object.assign({}, ...pendingWrites.map(({ batch }) => batch));

  return {
    enqueueChanges(changes: Changes): void {
      for (const batch of splitIntoBatches(changes)) {
        latestWrite = new Promise(onComplete =>
          pendingWrites.push({ batch, onComplete }),
        );
        if (pendingWrites.length === 1) {
          scheduleFlush();
        }
      }
    },

    /**
     * Applies `changes` once, and rejects if that fails. It follows the queued writes, but overtakes a
     * failing one, which is then tried again at once.
     */
    async applyChangesNow(changes: Changes): Promise<void> {
      await runExclusively(applyAheadOfQueue, changes);
      scheduleFlush();
    },

    async getValues(keys: readonly string[]): Promise<(string | null)[]> {
      const pendingValues = getPendingValues();
      const batches = await Promise.all(
        chunk(keys, MAX_BATCH_SIZE).map(batchKeys =>
          storage.getMany(batchKeys),
        ),
      );
      const values = Object.assign({}, ...batches);
      return keys.map(key =>
        key in pendingValues ? pendingValues[key] : (values[key] ?? null),
      );
    },

    /** With `includesQueuedRemovals`, it lists every key that a kill could leave in storage. */
    async listKeys({ includesQueuedRemovals = false } = {}): Promise<string[]> {
      const pendingValues = getPendingValues();
      return union(
        await storage.getAllKeys(),
        Object.keys(pendingValues),
      ).filter(key => includesQueuedRemovals || pendingValues[key] !== null);
    },

    isIdle: () => pendingWrites.length === 0,

    /** Resolves once every write queued so far has completed. */
    waitForWrites: () => latestWrite,
  };
}
