import { createStore } from 'zustand/vanilla';
import type { Haptics } from '../../src/services/types';

/** Counts haptics instead of playing them. */
export function createLocalHaptics() {
  const store = createStore(() => ({ tapCount: 0, warningCount: 0 }));
  const haptics: Haptics = {
    playTap: () => store.setState(state => ({ tapCount: state.tapCount + 1 })),
    playWarning: () =>
      store.setState(state => ({ warningCount: state.warningCount + 1 })),
    playLongWarning: () => haptics.playWarning(),
  };
  return { ...haptics, store };
}
