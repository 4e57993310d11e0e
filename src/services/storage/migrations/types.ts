import type { ProgressListener } from '../batches';
import type { Database } from '../database';

export interface MigrationContext {
  database: Database;
  nowMs: number;
  onProgress: ProgressListener;
}

export interface Migration {
  /** The format version that it produces. */
  version: number;
  /** Must be idempotent, because a kill at any write makes it run again. */
  migrate(context: MigrationContext): Promise<void>;
}
