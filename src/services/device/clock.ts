import { AppState } from 'react-native';
import type { Clock } from '../types';

// React Native provides this global but does not declare its type.
declare const performance: { now(): number };

export const deviceClock: Clock = {
  getEpochMs: () => Date.now(),
  getUptimeMs: () => performance.now(),
  subscribeToForeground(listener) {
    let wasForeground: boolean | null = null;
    const subscription = AppState.addEventListener('change', status => {
      const isForeground = status === 'active';
      // iOS emits both "inactive" and "background" when the app leaves the foreground.
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
