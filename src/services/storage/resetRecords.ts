import * as v from 'valibot';
import type { Database } from './database';
import {
  ENTITLEMENT_KEY,
  OVERVIEW_KEY,
  parseKey,
  PENDING_RESET_KEY,
  SETTINGS_KEY,
} from './keys';

const RETAINED_KINDS = [SETTINGS_KEY, ENTITLEMENT_KEY, PENDING_RESET_KEY];

/** Removes everything but the settings and the entitlement. A marker is stored until that is finished. */
export async function removeProgressRecords(database: Database): Promise<void> {
  const keys = (await database.listKeys()).filter(
    key => !RETAINED_KINDS.includes(parseKey(key).kind),
  );
  // Launch looks for the marker only when it rebuilds, which a missing overview triggers.
  database.removeKeys([OVERVIEW_KEY]);
  database.writeRecord(PENDING_RESET_KEY, true);
  database.removeKeys(keys);
  database.removeKeys([PENDING_RESET_KEY]);
}

export async function finishPendingReset(database: Database): Promise<void> {
  if (await database.readRecord(PENDING_RESET_KEY, v.literal(true))) {
    await removeProgressRecords(database);
  }
}
