import { bundledContent } from '../../src/content';
import type { Services } from '../../src/services/types';
import { createStores, type Stores } from '../../src/store';
import { createLocalHaptics } from '../services/localHaptics';
import { createMemoryStorage } from './memoryStorage';

/** Set `nowMs` to move the simulated time. */
export interface Simulation {
  stores: Stores;
  time: { nowMs: number };
}

/** Runs `simulate` on an onboarded, in-memory app that starts at `startMs`. Resolves to what it stored. */
export async function generateRecords(
  services: Services,
  startMs: number,
  simulate?: (simulation: Simulation) => Promise<void>,
): Promise<Record<string, string>> {
  const time = { nowMs: startMs };
  const storage = createMemoryStorage();
  const clock = {
    ...services.clock,
    getEpochMs: () => time.nowMs,
    getUptimeMs: () => time.nowMs,
  };
  const stores = createStores(
    { ...services, clock, haptics: createLocalHaptics() },
    storage,
    bundledContent,
  );
  await stores.loadStores();
  await stores.entitlement.refreshEntitlement();
  stores.settings.updateSettings({ onboarded: true });
  await simulate?.({ stores, time });
  await stores.waitForWrites();
  return Object.fromEntries(storage.values);
}
