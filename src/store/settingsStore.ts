import { DEFAULT_SETTINGS, type Settings } from '../modules/settings/settings';
import type { Database } from '../services/storage/database';
import { createRecordStore } from './recordStore';

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(database: Database) {
  const { loadRecord, saveRecord, ...store } = createRecordStore(
    database,
    'settings',
    DEFAULT_SETTINGS,
  );
  return {
    ...store,
    loadSettings: loadRecord,
    updateSettings: (changes: Partial<Settings>) =>
      saveRecord({ ...store.getState(), ...changes }),
  };
}
