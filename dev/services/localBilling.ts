import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import type { Entitlement, PlanId } from '../../src/modules/access/entitlement';
import {
  type Billing,
  BillingError,
  type Plan,
} from '../../src/services/billing';
import type { Clock } from '../../src/services/types';
import { createPersistentStore } from './devStorage';

/** "noAnswer" never settles. "lateSuccess" takes effect at the store, but never settles either. */
export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'offline',
  'refused',
  'noAnswer',
  'lateSuccess',
] as const;
export const BILLING_CALLS = [
  'getPlans',
  'purchase',
  'restore',
  'getEntitlement',
] as const;

export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

interface LocalBillingState {
  purchase: { planId: PlanId; purchasedMs: number } | null;
  outcomes: Partial<Record<keyof Billing, BillingOutcome>>;
}

const TRIAL_DAYS = 7;
const PLANS: Plan[] = [
  { id: 'monthly', price: '£9.99', trialDays: TRIAL_DAYS },
  { id: 'block3', price: '£22.99', trialDays: 0 },
  { id: 'lifetime', price: '£39.99', trialDays: 0 },
];
const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  plan: 'none',
  expiresAt: null,
};

/** A store with fixed plans and one account. */
export function createLocalBilling(storage: AsyncStorage, clock: Clock) {
  const store = createPersistentStore<LocalBillingState>(storage, 'billing', {
    purchase: null,
    outcomes: {},
  });

  function getAccountEntitlement(): Entitlement {
    const { purchase } = store.getState();
    if (!purchase) {
      return NO_ENTITLEMENT;
    }
    if (purchase.planId === 'lifetime') {
      return { premium: true, plan: 'lifetime', expiresAt: null };
    }
    const now = dayjs(clock.getEpochMs());
    const trialEnd = dayjs(purchase.purchasedMs).add(TRIAL_DAYS, 'day');
    const nextRenewal = now.isBefore(trialEnd)
      ? trialEnd
      : trialEnd.add(now.diff(trialEnd, 'month') + 1, 'month');
    const expiry =
      purchase.planId === 'monthly'
        ? nextRenewal
        : dayjs(purchase.purchasedMs).add(3, 'month');
    return now.isBefore(expiry)
      ? {
          premium: true,
          plan: purchase.planId,
          expiresAt: expiry.toISOString(),
        }
      : NO_ENTITLEMENT;
  }

  /** Pass null to cancel or refund the account's purchase. */
  function setAccountPlan(planId: PlanId | null): Entitlement {
    store.setState({
      purchase: planId && { planId, purchasedMs: clock.getEpochMs() },
    });
    return getAccountEntitlement();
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

  async function respond<Value>(
    call: keyof Billing,
    getValue: () => Value,
  ): Promise<Value> {
    const outcome = store.getState().outcomes[call] ?? 'success';
    switch (outcome) {
      case 'success':
        return getValue();
      case 'lateSuccess':
        getValue();
        return new Promise(() => {});
      case 'noAnswer':
        return new Promise(() => {});
      default:
        throw new BillingError(outcome);
    }
  }

  const billing: Billing = {
    getPlans: () => respond('getPlans', () => PLANS),
    purchase: planId => respond('purchase', () => setAccountPlan(planId)),
    restore: () => respond('restore', getAccountEntitlement),
    getEntitlement: () => respond('getEntitlement', getAccountEntitlement),
  };
  return { ...billing, store, setAccountPlan, setOutcome };
}
