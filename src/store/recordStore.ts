import { createStore } from 'zustand/vanilla';
import type { Database } from '../services/storage/database';
import type { RecordData, SingleRecordName } from '../services/storage/records';

/** Creates a store whose state is the record `name`, or `defaultData` while none is stored. */
export function createRecordStore<Name extends SingleRecordName>(
  database: Database,
  name: Name,
  defaultData: RecordData<Name>,
) {
  const store = createStore(() => defaultData);

  async function loadRecord(): Promise<void> {
    const data = await database.readRecord<SingleRecordName>(name);
    store.setState((data as RecordData<Name>) ?? defaultData, true);
  }

  function saveRecord(data: RecordData<Name>): void {
    database.writeRecord<SingleRecordName>(name, data);
    store.setState(data, true);
  }

  return { ...store, loadRecord, saveRecord };
}
