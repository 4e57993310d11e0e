import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../src/services/types';
import { createPersistentStore } from './devStorage';

/** Wraps `baseClock`, and can skip time, change the wall clock and background the app. */
export function createDevClock(storage: AsyncStorage, baseClock: Clock) {
  const store = createPersistentStore(storage, 'clock', {
    skippedMs: 0,
    wallClockOffsetMs: 0,
  });
  const foreground = createStore(() => ({ isForeground: true }));

  const clock: Clock = {
    getEpochMs: () =>
      baseClock.getEpochMs() +
      store.getState().skippedMs +
      store.getState().wallClockOffsetMs,
    getUptimeMs: () => baseClock.getUptimeMs() + store.getState().skippedMs,
    subscribeToForeground(listener) {
      const unsubscribeFromDevice = baseClock.subscribeToForeground(
        isForeground => foreground.setState({ isForeground }),
      );
      const unsubscribeFromStore = foreground.subscribe(state =>
        listener(state.isForeground),
      );
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromStore();
      };
    },
  };

  return {
    ...clock,
    store,
    foreground,
    skipSeconds: (seconds: number) =>
      store.setState(state => ({
        skippedMs: state.skippedMs + Math.round(seconds * 1000),
      })),
    /** As if the user changed the device's time. The monotonic clock is unaffected. */
    shiftWallClock: (seconds: number) =>
      store.setState(state => ({
        wallClockOffsetMs: state.wallClockOffsetMs + seconds * 1000,
      })),
    setForeground: (isForeground: boolean) =>
      foreground.setState({ isForeground }),
  };
}
