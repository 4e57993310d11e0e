import { bundledContent } from '../../src/content';
import type { Services } from '../../src/services/types';
import { createStores, type Stores } from '../../src/store';
import { createLocalHaptics } from '../services/localHaptics';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';

/** Set `nowMs` to move the simulated time. */
export interface Simulation {
  stores: Stores;
  storage: MemoryStorage;
  time: { nowMs: number };
}

/** Creates an in-memory app whose clock starts at `startMs`. Its stores are not loaded. */
export function createSimulation(
  services: Services,
  startMs: number,
  storage = createMemoryStorage(),
): Simulation {
  const time = { nowMs: startMs };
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
  return { stores, storage, time };
}

/** Runs `simulate` on an onboarded, in-memory app that starts at `startMs`. Resolves to what it stored. */
export async function generateRecords(
  services: Services,
  startMs: number,
  simulate?: (simulation: Simulation) => Promise<void>,
): Promise<Record<string, string>> {
  const simulation = createSimulation(services, startMs);
  const { stores, storage } = simulation;
  await stores.loadStores();
  await stores.entitlement.refreshEntitlement();
  stores.settings.updateSettings({ onboarded: true });
  await simulate?.(simulation);
  await stores.waitForWrites();
  return Object.fromEntries(storage.values);
}
