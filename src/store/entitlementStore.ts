import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';
import {
  type Entitlement,
  type EntitlementCache,
  isPremiumAt,
  type PlanId,
} from '../modules/access/entitlement';
import {
  type Billing,
  BillingError,
  type BillingFailure,
} from '../services/billing';
import type { Database } from '../services/storage/database';
import type { Services } from '../services/types';
import { toTimestamp } from '../utils/time';

const BILLING_TIMEOUT_MS = 15_000;

/** "pending": the store took the purchase but has not granted it, for example until a parent approves. */
export type PurchaseFailure =
  BillingFailure | 'unavailable' | 'pending' | 'nothingToRestore';
export type PurchaseOutcome = PurchaseFailure | 'success';
type BillingResult<Value> =
  { value: Value; failure: null } | { value: null; failure: PurchaseFailure };

export interface EntitlementState {
  cache: EntitlementCache | null;
  isPremium: boolean;
}

export type EntitlementStore = ReturnType<typeof createEntitlementStore>;

export function createEntitlementStore(
  database: Database,
  { billing, clock, logger }: Services,
) {
  const store = createStore<EntitlementState>(() => ({
    cache: null,
    isPremium: false,
  }));
  // Calls can overlap and finish in any order, so each answer carries a sequence number.
  let nextSequenceNumber = 0;
  let savedSequenceNumber = -1;

  function setCache(cache: EntitlementCache | null): void {
    store.setState({
      cache,
      isPremium: billing !== null && isPremiumAt(cache, clock.getEpochMs()),
    });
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
    setCache(cache);
    database.writeRecord('entitlement', cache);
  }

  async function callBilling<Value>(
    call: (adapter: Billing) => Promise<Value>,
  ): Promise<BillingResult<Value>> {
    if (!billing) {
      return { value: null, failure: 'unavailable' };
    }
    try {
      const value = await pTimeout(call(billing), {
        milliseconds: BILLING_TIMEOUT_MS,
        message: new BillingError('offline'),
      });
      return { value, failure: null };
    } catch (error) {
      logger.logError('A billing call failed', error);
      return {
        value: null,
        failure: error instanceof BillingError ? error.reason : 'unavailable',
      };
    }
  }

  async function runTransaction(
    call: (adapter: Billing) => Promise<Entitlement>,
    notPremiumOutcome: PurchaseFailure,
  ): Promise<PurchaseOutcome> {
    const sequenceNumber = nextSequenceNumber++;
    const { value, failure } = await callBilling(call);
    if (failure !== null) {
      return failure;
    }
    // A grant is newer than every call that started while the transaction was open.
    saveEntitlement(
      value,
      value.premium ? nextSequenceNumber++ : sequenceNumber,
    );
    return store.getState().isPremium ? 'success' : notPremiumOutcome;
  }

  /** Applies the cache's expiry at once, then the store's answer if one arrives. */
  async function refreshEntitlement(): Promise<void> {
    setCache(store.getState().cache);
    const sequenceNumber = nextSequenceNumber++;
    const { value } = await callBilling(adapter => adapter.getEntitlement());
    if (value) {
      saveEntitlement(value, sequenceNumber);
    }
  }

  return {
    ...store,
    refreshEntitlement,
    loadEntitlement: async () =>
      setCache(await database.readRecord('entitlement')),
    fetchPlans: () => callBilling(adapter => adapter.getPlans()),
    purchasePlan: (planId: PlanId) =>
      runTransaction(adapter => adapter.purchase(planId), 'pending'),
    restorePurchases: () =>
      runTransaction(adapter => adapter.restore(), 'nothingToRestore'),
  };
}
