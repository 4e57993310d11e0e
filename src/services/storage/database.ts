import * as v from 'valibot';
import type { Clock } from '../types';
import { getDamagedKey } from './keys';
import { createWriteQueue, type KeyValueStorage } from './writeQueue';

export const FORMAT_VERSION = 1;

interface DatabaseListeners {
  onWriteResult(hasFailed: boolean): void;
  onDamagedRecord(): void;
}

export type Database = ReturnType<typeof createDatabase>;

/** Stores versioned JSON records, and validates them when they are read. */
export function createDatabase(
  storage: KeyValueStorage,
  clock: Clock,
  listeners: DatabaseListeners,
) {
  const { getValues, setValues, ...queue } = createWriteQueue(
    storage,
    listeners.onWriteResult,
  );

  function moveDamagedRecord(key: string, rawValue: string): void {
    setValues({ [getDamagedKey(key, clock.getEpochMs())]: rawValue });
    queue.removeKeys([key]);
    listeners.onDamagedRecord();
  }

  /** A missing record is null. So is an invalid one, which is moved to a `damaged:` key. */
  async function readRecords<Data>(
    keys: readonly string[],
    schema: v.GenericSchema<unknown, Data>,
  ): Promise<(Data | null)[]> {
    const storedSchema = v.pipe(
      v.string(),
      v.parseJson(),
      v.object({ version: v.literal(FORMAT_VERSION), data: schema }),
    );
    return (await getValues(keys)).map((rawValue, index) => {
      if (rawValue === null) {
        return null;
      }
      const result = v.safeParse(storedSchema, rawValue);
      if (!result.success) {
        moveDamagedRecord(keys[index], rawValue);
        return null;
      }
      return result.output.data;
    });
  }

  async function readRecord<Data>(
    key: string,
    schema: v.GenericSchema<unknown, Data>,
  ): Promise<Data | null> {
    const [record] = await readRecords([key], schema);
    return record;
  }

  function writeRecords(
    entries: readonly [key: string, data: unknown][],
  ): void {
    setValues(
      Object.fromEntries(
        entries.map(([key, data]) => [
          key,
          JSON.stringify({ version: FORMAT_VERSION, data }),
        ]),
      ),
    );
  }

  function writeRecord(key: string, data: unknown): void {
    writeRecords([[key, data]]);
  }

  return { ...queue, readRecord, readRecords, writeRecord, writeRecords };
}
