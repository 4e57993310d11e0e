import { createStore } from 'zustand/vanilla';

export interface Status {
  isForeground: boolean;
  /** True from a failed write until every queued write has succeeded. */
  isWriteFailing: boolean;
  hasDamagedRecord: boolean;
  /** The finished share, from 0 to 1, of the launch's migration or replay. Null if it needs neither. */
  upgradeFraction: number | null;
}

export type StatusStore = ReturnType<typeof createStatusStore>;

export function createStatusStore() {
  const store = createStore<Status>(() => ({
    isForeground: true,
    isWriteFailing: false,
    hasDamagedRecord: false,
    upgradeFraction: null,
  }));
  return {
    ...store,
    dismissDamageNotice: () => store.setState({ hasDamagedRecord: false }),
  };
}
