import { AppState, type AppStateStatus } from 'react-native';
import type { Clock } from '../types';

// React Native provides this global but does not declare its type.
declare const performance: { now(): number };

/** An "inactive" iOS app is still running and visible, as under a system alert or in the app switcher. */
function isOnScreen(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const deviceClock: Clock = {
  getEpochMs: () => Date.now(),
  getUptimeMs: () => performance.now(),
  subscribeToForeground(listener) {
    let wasForeground = isOnScreen(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      const isForeground = isOnScreen(status);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
