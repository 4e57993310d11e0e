import type { KeyValueStorage } from '../../src/services/storage/writeQueue';

export type MemoryStorage = ReturnType<typeof createMemoryStorage>;

export function createMemoryStorage(values = new Map<string, string>()) {
  const storage: KeyValueStorage = {
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
  return { ...storage, values };
}
