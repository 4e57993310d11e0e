import { createStore } from 'zustand/vanilla';

export interface Status {
  isForeground: boolean;
  /** True from a failed write until its retry succeeds. */
  isWriteFailing: boolean;
  hasDamagedRecord: boolean;
}

export type StatusStore = ReturnType<typeof createStatusStore>;

export function createStatusStore() {
  const store = createStore<Status>(() => ({
    isForeground: true,
    isWriteFailing: false,
    hasDamagedRecord: false,
  }));
  return {
    ...store,
    dismissDamageNotice: () => store.setState({ hasDamagedRecord: false }),
  };
}
