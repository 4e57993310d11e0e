import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Reminders } from '../../src/services/types';
import { createPersistentStore } from './devStorage';

/** Records the schedule instead of showing notifications. `isAllowed` is the user's system-level choice. */
export function createLocalReminders(storage: AsyncStorage) {
  const store = createPersistentStore(storage, 'reminders', {
    isAllowed: true,
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    scheduledTimesMs: [] as readonly number[],
  });

  const reminders: Reminders = {
    hasPermission: async () =>
      store.getState().isAllowed && store.getState().permissionRequestCount > 0,
    async requestPermission() {
      store.setState(state => ({
        permissionRequestCount: state.permissionRequestCount + 1,
      }));
      return store.getState().isAllowed;
    },
    async replaceSchedule(scheduledTimesMs) {
      store.setState({ scheduledTimesMs });
    },
    async openSystemSettings() {
      store.setState(state => ({
        settingsOpenCount: state.settingsOpenCount + 1,
      }));
    },
  };
  return { ...reminders, store };
}
