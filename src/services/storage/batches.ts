import { chunk } from 'es-toolkit';

/** Bounds both the memory in use and the time between two frames. */
const SESSION_BATCH_SIZE = 25;

/** Receives the finished share of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Runs `processBatch` on consecutive batches. With no sessions, it reports no progress. */
export async function processSessionBatches<Item>(
  sessions: readonly Item[],
  onProgress: ProgressListener | undefined,
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  const batches = chunk(sessions, SESSION_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    onProgress?.(index / batches.length);
    await processBatch(batch);
  }
}
