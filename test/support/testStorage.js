import { sumBy } from 'es-toolkit';
import { createMemoryStorage } from '../../dev/scenarios/memoryStorage';

/** A batch is one storage call, as `[key, value]` pairs. A null value is a removal. */
export function applyBatch(records, batch) {
  for (const [key, value] of batch) {
    if (value === null) {
      records.delete(key);
    } else {
      records.set(key, value);
    }
  }
  return records;
}

/**
 * Creates a storage that holds a copy of `records` and logs its calls. Replace `beforeRead`,
 * `beforeListKeys` or `beforeWrite` to delay or fail a call.
 */
export function createTestStorage(records = []) {
  const memory = createMemoryStorage(new Map(records));

  async function writeBatch(batch) {
    await storage.beforeWrite(batch);
    applyBatch(memory.values, batch);
    storage.writtenBatches.push(batch);
  }

  const storage = {
    records: memory.values,
    readKeys: [],
    writtenBatches: [],
    beforeRead() {},
    beforeListKeys() {},
    beforeWrite() {},
    async getMany(keys) {
      await storage.beforeRead(keys);
      storage.readKeys.push(...keys);
      return memory.getMany(keys);
    },
    async getAllKeys() {
      await storage.beforeListKeys();
      return memory.getAllKeys();
    },
    setMany: values => writeBatch(Object.entries(values)),
    removeMany: keys => writeBatch(keys.map(key => [key, null])),
  };
  return storage;
}

export function failCall() {
  throw new Error('Simulated failure');
}

/** As `beforeWrite`, fails every write but a removal. */
export function failUnlessRemoval([[, value]]) {
  if (value !== null) {
    failCall();
  }
}

export function blockCall() {
  return new Promise(() => {});
}

export function delayCall(delayMs) {
  return () => new Promise(resolve => setTimeout(resolve, delayMs));
}

function countBytes(records) {
  return sumBy([...records], ([key, value]) => Buffer.byteLength(key + value));
}

/** Makes `storage` refuse any write that would take it more than `freeBytes` past its present size. */
export function setQuota(storage, freeBytes = 0) {
  const quotaBytes = countBytes(storage.records) + freeBytes;
  storage.beforeWrite = batch => {
    if (countBytes(applyBatch(new Map(storage.records), batch)) > quotaBytes) {
      throw new Error(`Quota of ${quotaBytes} bytes exceeded`);
    }
  };
}

/** Rewrites the record at `key`. `editEnvelope` mutates its parsed `{ version, scoringVersion, data }`. */
export function editRecord(records, key, editEnvelope) {
  const envelope = JSON.parse(records.get(key));
  editEnvelope(envelope);
  return records.set(key, JSON.stringify(envelope));
}

export function getStoredData(records, key) {
  return JSON.parse(records.get(key)).data;
}

/** Returns the data of every record by key, for a comparison that ignores the order of fields. */
export function parseRecords(records) {
  return Object.fromEntries(
    [...records].map(([key, value]) => [
      key,
      key.startsWith('damaged:') ? value : getStoredData(records, key),
    ]),
  );
}

export function findKeys(records, pattern) {
  return [...records.keys()].filter(key => key.match(pattern));
}

function listPartialBatches(batch) {
  const middleIndex = Math.floor(batch.length / 2);
  return middleIndex === 0
    ? []
    : [batch.slice(0, middleIndex), batch.slice(middleIndex)];
}

/** Returns what storage holds after a kill before, between or after `batches`, or with half of one written. */
export function listKillStates(initialRecords, batches) {
  const states = [initialRecords];
  for (const batch of batches) {
    const records = states.at(-1);
    for (const writtenPart of [...listPartialBatches(batch), batch]) {
      states.push(applyBatch(new Map(records), writtenPart));
    }
  }
  return states;
}
