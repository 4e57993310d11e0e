import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { delay } from 'es-toolkit';
import type { Entitlement, PlanId } from '../../src/modules/access/entitlement';
import {
  type Billing,
  BillingError,
  type Plan,
} from '../../src/services/billing';
import type { Clock } from '../../src/services/types';
import { createPersistentStore } from './devStorage';
import {
  type AccountPurchase,
  getAccountEntitlement,
  TRIAL_DAYS,
} from './localAccount';

export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'offline',
  'refused',
  /** Never settles. */
  'noAnswer',
  /** Succeeds after `LATE_ANSWER_MS`. */
  'lateSuccess',
  /** Takes effect at the store, but never settles. */
  'lostAnswer',
  /** A purchase waits for `approvePendingPurchase`. Other calls succeed. */
  'pending',
] as const;
export const BILLING_CALLS = [
  'getPlans',
  'purchase',
  'restore',
  'getEntitlement',
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

interface LocalBillingState {
  purchases: AccountPurchase[];
  pendingPlanId: PlanId | null;
  outcomes: Partial<Record<keyof Billing, BillingOutcome>>;
}

const LATE_ANSWER_MS = 18_000;
const PLANS: Plan[] = [
  { id: 'monthly', price: '£9.99', trialDays: TRIAL_DAYS },
  { id: 'block3', price: '£22.99', trialDays: 0 },
  { id: 'lifetime', price: '£39.99', trialDays: 0 },
];

/** A store with fixed plans and one account. */
export function createLocalBilling(storage: AsyncStorage, clock: Clock) {
  const store = createPersistentStore<LocalBillingState>(storage, 'billing', {
    purchases: [],
    pendingPlanId: null,
    outcomes: {},
  });

  const getEntitlement = () =>
    getAccountEntitlement(store.getState().purchases, clock.getEpochMs());

  function addPurchase(planId: PlanId): void {
    store.setState(({ purchases }) => ({
      purchases: [...purchases, { planId, purchasedMs: clock.getEpochMs() }],
    }));
  }

  /** Replaces the account's purchases. Pass null to cancel or refund them all. */
  function setAccountPlan(planId: PlanId | null): void {
    store.setState({ purchases: [], pendingPlanId: null });
    if (planId) {
      addPurchase(planId);
    }
  }

  function takePurchase(planId: PlanId): Entitlement {
    if (store.getState().outcomes.purchase === 'pending') {
      store.setState({ pendingPlanId: planId });
    } else {
      addPurchase(planId);
    }
    return getEntitlement();
  }

  function approvePendingPurchase(): void {
    const { pendingPlanId } = store.getState();
    if (pendingPlanId) {
      store.setState({ pendingPlanId: null });
      addPurchase(pendingPlanId);
    }
  }

  function setOutcome(
    outcome: BillingOutcome,
    calls: readonly (keyof Billing)[] = BILLING_CALLS,
  ): void {
    store.setState(({ outcomes }) => ({
      outcomes: {
        ...outcomes,
        ...Object.fromEntries(calls.map(call => [call, outcome])),
      },
    }));
  }

  async function answerCall<Value>(
    call: keyof Billing,
    getValue: () => Value,
  ): Promise<Value> {
    const outcome = store.getState().outcomes[call] ?? 'success';
    switch (outcome) {
      case 'success':
      case 'pending':
        return getValue();
      case 'lateSuccess':
        await delay(LATE_ANSWER_MS);
        return getValue();
      case 'lostAnswer':
        getValue();
        return new Promise(() => {});
      case 'noAnswer':
        return new Promise(() => {});
      default:
        throw new BillingError(outcome);
    }
  }

  const billing: Billing = {
    getPlans: () => answerCall('getPlans', () => PLANS),
    purchase: planId => answerCall('purchase', () => takePurchase(planId)),
    restore: () => answerCall('restore', getEntitlement),
    getEntitlement: () => answerCall('getEntitlement', getEntitlement),
  };
  return {
    ...billing,
    store,
    setAccountPlan,
    approvePendingPurchase,
    setOutcome,
  };
}
