import * as v from 'valibot';
import { SCORING_VERSION } from '../../modules/history/scoringVersion';
import { assertSupportedVersion, FORMAT_VERSION } from './formatVersion';
import { formatKey, type RecordId } from './keys';
import type { WriteQueue } from './writeQueue';

export interface RecordDefinition {
  schema: v.GenericSchema;
  /**
   * A damaged original is set aside. A derived record is replayed from the originals, and a cache
   * is filled again.
   */
  role: 'original' | 'derived' | 'cache';
  /** Set for a collection, whose keys are `<name>:<id>`. */
  hasId?: true;
  /** Unless this is set, "Reset all progress" removes the record. */
  keptOnReset?: 'always' | 'forSameUser';
}

export type RecordTable = Record<string, RecordDefinition>;

/** Called with a record that failed validation, before it is removed or repaired. */
export type DamageHandler = (
  key: string,
  rawValue: string,
  definition: RecordDefinition,
  cause: unknown,
) => void;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.number(),
    scoringVersion: v.optional(v.number()),
    data: v.optional(v.unknown()),
  }),
);

function serialiseRecord({ role }: RecordDefinition, data: unknown): string {
  return JSON.stringify({
    version: FORMAT_VERSION,
    scoringVersion: role === 'derived' ? SCORING_VERSION : undefined,
    data,
  });
}

/** Returns null for a derived record of an earlier scoring version. Throws `NewerFormatError`. */
function parseRecord({ role, schema }: RecordDefinition, rawValue: string) {
  const envelope = v.safeParse(envelopeSchema, rawValue);
  if (!envelope.success) {
    return envelope;
  }
  const { version, scoringVersion, data } = envelope.output;
  assertSupportedVersion(version, scoringVersion);
  return role === 'derived' && scoringVersion !== SCORING_VERSION
    ? null
    : v.safeParse(schema, data, { abortEarly: true });
}

/** Reads and writes the records of `table`, typed by name, and validates them when they are read. */
export function createRecordAccess<Table extends RecordTable>(
  table: Table,
  queue: WriteQueue,
  handleDamage: DamageHandler,
) {
  type Name = keyof Table & string;
  type Data<Key extends Name> = v.InferOutput<Table[Key]['schema']>;
  type IdParameter<Key extends Name> = Table[Key] extends { hasId: true }
    ? [id: RecordId]
    : [];
  /** Checks what a schema cannot. Returns `data` if it is sound, a corrected copy, or null to reject it. */
  type Repair<Key extends Name> = (
    data: Data<Key>,
    index: number,
  ) => Data<Key> | null;

  async function readKeys<Key extends Name>(
    name: Key,
    keys: readonly string[],
    repair: Repair<Key> = data => data,
  ): Promise<(Data<Key> | null)[]> {
    const definition = table[name];
    return (await queue.getValues(keys)).map((rawValue, index) => {
      const result =
        rawValue === null ? null : parseRecord(definition, rawValue);
      if (rawValue === null || result === null) {
        return null;
      }
      const key = keys[index];
      const data = result.success ? repair(result.output, index) : null;
      if (data !== null && data === result.output) {
        return data;
      }
      const cause = result.issues
        ? v.summarize(result.issues)
        : 'It contradicts the other records of its session';
      handleDamage(key, rawValue, definition, cause);
      queue.enqueueChanges({
        [key]: data === null ? null : serialiseRecord(definition, data),
      });
      return data;
    });
  }

  const getKey = <Key extends Name>(name: Key, ...[id]: IdParameter<Key>) =>
    formatKey(name, id);

  function serialiseRecords<Key extends Name>(
    name: Key,
    entries: readonly (readonly [RecordId | undefined, Data<Key>])[],
  ) {
    return Object.fromEntries(
      entries.map(([id, data]) => [
        formatKey(name, id),
        serialiseRecord(table[name], data),
      ]),
    );
  }

  return {
    getKey,

    /** A missing record is null. So is a damaged one, and a derived one of an earlier scoring version. */
    readRecords: <Key extends Name>(
      name: Key,
      ids: readonly RecordId[],
      repair?: Repair<Key>,
    ) =>
      readKeys(
        name,
        ids.map(id => formatKey(name, id)),
        repair,
      ),

    readRecord: async <Key extends Name>(name: Key, ...id: IdParameter<Key>) =>
      (await readKeys(name, [getKey(name, ...id)]))[0],

    writeRecords: <Key extends Name>(
      name: Key,
      entries: readonly (readonly [RecordId, Data<Key>])[],
    ) => queue.enqueueChanges(serialiseRecords(name, entries)),

    writeRecord: <Key extends Name>(
      name: Key,
      data: Data<Key>,
      ...[id]: IdParameter<Key>
    ) => queue.enqueueChanges(serialiseRecords(name, [[id, data]])),

    /** Writes once, ahead of a failing write. Rejects if that fails. */
    writeRecordNow: <Key extends Name>(
      name: Key,
      data: Data<Key>,
      ...[id]: IdParameter<Key>
    ) => queue.applyChangesNow(serialiseRecords(name, [[id, data]])),
  };
}
