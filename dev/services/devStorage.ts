import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** Separate from the app's database, so that it outlives a simulated reinstall. */
export const DEV_DATABASE_NAME = 'pacemark-dev';

/** Creates a store that is saved under `name`. Call `persist.rehydrate()` before using it. */
export function createPersistentStore<State extends object>(
  storage: AsyncStorage,
  name: string,
  initialState: State,
) {
  return createStore(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
