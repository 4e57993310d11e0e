import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Clock } from '../../src/services/types';
import { createDevClock } from './devClock';
import { createLocalBilling } from './localBilling';
import { createLocalHaptics } from './localHaptics';
import { createLocalLogger } from './localLogger';
import { createLocalReminders } from './localReminders';
import { createLocalWakeLock } from './localWakeLock';

export type DevServices = Awaited<ReturnType<typeof loadDevServices>>;

/** Creates a stand-in for every service, with the state that it last saved in `storage`. */
export async function loadDevServices(storage: AsyncStorage, baseClock: Clock) {
  const clock = createDevClock(storage, baseClock);
  const billing = createLocalBilling(storage, clock);
  const reminders = createLocalReminders(storage);
  await Promise.all(
    [clock, billing, reminders].map(service =>
      service.store.persist.rehydrate(),
    ),
  );
  return {
    clock,
    billing,
    reminders,
    haptics: createLocalHaptics(),
    wakeLock: createLocalWakeLock(),
    logger: createLocalLogger(),
  };
}
