import { createStore } from 'zustand/vanilla';
import type { WakeLock } from '../../src/services/types';

/** Records whether the screen would be kept on. */
export function createLocalWakeLock() {
  const store = createStore(() => ({ isHeld: false }));
  const wakeLock: WakeLock = {
    acquire: () => store.setState({ isHeld: true }),
    release: () => store.setState({ isHeld: false }),
  };
  return { ...wakeLock, store };
}
