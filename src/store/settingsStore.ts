import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { timeMultiplierSchema } from '../modules/exam/records';
import type { Database } from '../services/storage/database';
import { SETTINGS_KEY } from '../services/storage/keys';
import { localDateSchema } from '../utils/time';

const settingsSchema = v.object({
  region: v.picklist(['UK', 'ANZ']),
  testDate: v.nullable(localDateSchema),
  timeMultiplier: timeMultiplierSchema,
  reminderOn: v.boolean(),
  /** HH:mm, local time. */
  reminderTime: v.pipe(v.string(), v.isoTime()),
  /** Optional, because the first release did not store it. */
  appearance: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  onboarded: v.boolean(),
  freeSprintUsed: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Region = Settings['region'];
export type SettingsStore = ReturnType<typeof createSettingsStore>;

const DEFAULT_SETTINGS: Settings = {
  region: 'UK',
  testDate: null,
  timeMultiplier: 1,
  reminderOn: false,
  reminderTime: '18:00',
  appearance: 'system',
  onboarded: false,
  freeSprintUsed: false,
};

export function createSettingsStore(database: Database) {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  async function loadSettings(): Promise<void> {
    store.setState(
      (await database.readRecord(SETTINGS_KEY, settingsSchema)) ??
        DEFAULT_SETTINGS,
    );
  }

  function updateSettings(changes: Partial<Settings>): void {
    store.setState(changes);
    database.writeRecord(SETTINGS_KEY, store.getState());
  }

  return { ...store, loadSettings, updateSettings };
}
