import { createStore } from 'zustand/vanilla';

export interface Status {
  isForeground: boolean;
  /** True from a failed write until its retry succeeds. */
  isWriteFailing: boolean;
  hasDamagedRecord: boolean;
  /** The finished share, from 0 to 1, of a long migration or replay at launch. */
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
