import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import {
  type CurrentPlan,
  type Entitlement,
  type EntitlementCache,
  getCurrentPlan,
} from '../modules/access/entitlement';
import type { Billing } from '../services/billing';
import { callBilling, type CallResult } from '../services/billingCalls';
import type { Database } from '../services/storage/database';
import type { Services } from '../services/types';
import { toTimestamp } from '../utils/time';

interface EntitlementState {
  cache: EntitlementCache | null;
  currentPlan: CurrentPlan | null;
  isPremium: boolean;
}

export type EntitlementStore = ReturnType<typeof createEntitlementStore>;

/** Holds what the store last granted. An answer applies whenever it arrives, however late. */
export function createEntitlementStore(database: Database, services: Services) {
  const { billing, clock } = services;
  const store = createStore<EntitlementState>(() => ({
    cache: null,
    currentPlan: null,
    isPremium: false,
  }));
  // Calls can overlap and finish in any order, so each answer carries a sequence number.
  let nextSequenceNumber = 0;
  let savedSequenceNumber = -1;

  function setCache(cache: EntitlementCache | null): void {
    const currentPlan = billing && getCurrentPlan(cache, clock.getEpochMs());
    const state = { cache, currentPlan, isPremium: currentPlan !== null };
    if (!isEqual(state, store.getState())) {
      store.setState(state);
    }
  }

  /** Evaluates the cached entitlement at the current time. */
  function applyExpiry(): void {
    setCache(store.getState().cache);
  }

  /** Ignores an answer that is older than the saved one. */
  function saveEntitlement(
    { premium, plan, expiresAt }: Entitlement,
    sequenceNumber: number,
  ): void {
    if (sequenceNumber < savedSequenceNumber) {
      return;
    }
    savedSequenceNumber = sequenceNumber;
    const cache = {
      premium,
      plan,
      expiresAt,
      checkedAt: toTimestamp(clock.getEpochMs()),
    };
    database.writeRecord('entitlement', cache);
    setCache(cache);
  }

  /** Runs a purchase or a restore, and saves its answer. */
  async function runTransaction(
    call: (adapter: Billing) => Promise<Entitlement>,
  ): Promise<CallResult<Entitlement>> {
    const sequenceNumber = nextSequenceNumber++;
    const result = await callBilling(services, call);
    if (result.value) {
      // A grant is newer than every call that started while the transaction was open.
      saveEntitlement(
        result.value,
        result.value.premium ? nextSequenceNumber++ : sequenceNumber,
      );
    }
    return result;
  }

  /** Applies the cache's expiry at once, then the store's answer if one arrives. */
  async function refreshEntitlement(): Promise<void> {
    applyExpiry();
    const sequenceNumber = nextSequenceNumber++;
    const { value } = await callBilling(services, adapter =>
      adapter.getEntitlement(),
    );
    if (value) {
      saveEntitlement(value, sequenceNumber);
    }
  }

  return {
    ...store,
    applyExpiry,
    refreshEntitlement,
    runTransaction,
    loadEntitlement: async () =>
      setCache(await database.readRecord('entitlement')),
  };
}
