import { AppState } from 'react-native';
import type { Clock } from '../types';

// React Native provides this global but does not declare its type.
declare const performance: { now(): number };

export const deviceClock: Clock = {
  getEpochMs: () => Date.now(),
  getUptimeMs: () => performance.now(),
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(status === 'active'),
    );
    return () => subscription.remove();
  },
};
