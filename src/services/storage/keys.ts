export const DATABASE_NAME = 'pacemark';

export type RecordId = string | number;

export interface ParsedKey {
  key: string;
  name: string;
  /** The part after the name, up to any further colon. */
  id: string;
  isDamagedCopy: boolean;
}

export function formatKey(name: string, id?: RecordId): string {
  return id === undefined ? name : `${name}:${id}`;
}

export function formatDamagedKey(key: string, epochMs: number): string {
  return `damaged:${epochMs}:${key}`;
}

/** For the copy of a damaged record, `name` and `id` are those of the original key. */
export function parseKey(key: string): ParsedKey {
  const parts = key.split(':');
  const isDamagedCopy = parts[0] === 'damaged';
  const [name, id] = isDamagedCopy ? parts.slice(2) : parts;
  return { key, name, id, isDamagedCopy };
}

/** Lists the ids of the collection `name`, without those of damaged copies. */
export function listIds(keys: readonly ParsedKey[], name: string): string[] {
  return keys
    .filter(key => key.name === name && !key.isDamagedCopy)
    .map(key => key.id);
}
