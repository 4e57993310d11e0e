import { createStore } from 'zustand/vanilla';
import type { PlanId } from '../modules/access/entitlement';
import {
  hasPurchaseExpired,
  isPurchaseGranted,
  type OpenPurchase,
} from '../modules/access/purchase';
import {
  applyBillingTimeout,
  callBilling,
  type CallFailure,
} from '../services/billingCalls';
import type { Database } from '../services/storage/database';
import type { Services } from '../services/types';
import { toTimestamp } from '../utils/time';
import type { EntitlementStore } from './entitlementStore';

export type PurchaseOutcome =
  | CallFailure
  | 'timedOut'
  | 'pending'
  | 'purchased'
  | 'restored'
  | 'nothingToRestore';

interface PurchaseState {
  openPurchase: OpenPurchase | null;
  /** Remains after the purchase has closed. */
  latestPurchase: OpenPurchase | null;
  isRestoring: boolean;
  /** The result of the latest purchase or restore, for as long as it is true. */
  outcome: PurchaseOutcome | null;
}

export type PurchaseStore = ReturnType<typeof createPurchaseStore>;

export function canPurchase(state: PurchaseState): boolean {
  return !state.isRestoring && state.openPurchase === null;
}

export function canRestore(state: PurchaseState): boolean {
  return !state.isRestoring && state.openPurchase?.status !== 'requested';
}

/** Runs one purchase at a time, and follows it to its result whichever screen is open. */
export function createPurchaseStore(
  database: Database,
  entitlement: EntitlementStore,
  services: Services,
) {
  const { clock } = services;
  const store = createStore<PurchaseState>(() => ({
    openPurchase: null,
    latestPurchase: null,
    isRestoring: false,
    outcome: null,
  }));

  /** Only a pending purchase is stored. The entitlement check at launch settles the others. */
  function setOpenPurchase(
    openPurchase: OpenPurchase | null,
    outcome: PurchaseOutcome | null,
  ): void {
    if (openPurchase?.status === 'pending') {
      database.writeRecord('pendingPurchase', openPurchase);
    } else if (store.getState().openPurchase?.status === 'pending') {
      database.writeRecord('pendingPurchase', null);
    }
    store.setState({ openPurchase, outcome });
  }

  function applyAnswer(purchase: OpenPurchase, failure: CallFailure | null) {
    if (purchase !== store.getState().latestPurchase) {
      return;
    }
    if (isPurchaseGranted(purchase, entitlement.getState().currentPlan)) {
      setOpenPurchase(null, 'purchased');
    } else if (failure) {
      setOpenPurchase(null, failure);
    } else {
      setOpenPurchase({ ...purchase, status: 'pending' }, 'pending');
    }
  }

  /** Resolves at the store's answer or at the timeout, whichever is first. */
  async function purchasePlan(planId: PlanId): Promise<void> {
    if (!canPurchase(store.getState())) {
      return;
    }
    const purchase: OpenPurchase = {
      planId,
      status: 'requested',
      startedAt: toTimestamp(clock.getEpochMs()),
      previousPlan: entitlement.getState().currentPlan,
    };
    store.setState({ latestPurchase: purchase });
    setOpenPurchase(purchase, null);

    const answer = entitlement.runTransaction(adapter =>
      adapter.purchase(planId),
    );
    answer.then(({ failure }) => applyAnswer(purchase, failure));
    await applyBillingTimeout(answer);

    const isUnanswered = store.getState().openPurchase === purchase;
    if (isUnanswered) {
      setOpenPurchase({ ...purchase, status: 'timedOut' }, 'timedOut');
      entitlement.refreshEntitlement();
    }
  }

  /** Resolves at the store's answer or at the timeout, whichever is first. */
  async function restorePurchases(): Promise<void> {
    if (!canRestore(store.getState())) {
      return;
    }
    const purchaseAtStart = store.getState().latestPurchase;
    store.setState({ isRestoring: true, outcome: null });

    function showResult({ failure }: { failure: CallFailure | null }): void {
      if (store.getState().latestPurchase === purchaseAtStart) {
        const { isPremium } = entitlement.getState();
        store.setState({
          outcome: failure ?? (isPremium ? 'restored' : 'nothingToRestore'),
        });
      }
    }

    const answer = entitlement.runTransaction(adapter => adapter.restore());
    showResult(await applyBillingTimeout(answer));
    store.setState({ isRestoring: false });
    // After a timeout, the store's answer replaces "offline".
    answer.then(showResult);
  }

  /** Stops waiting for the open purchase. If the store grants it later, Premium still unlocks. */
  function discardOpenPurchase(): void {
    setOpenPurchase(null, null);
  }

  function discardExpiredPurchase(): void {
    const { openPurchase } = store.getState();
    if (openPurchase && hasPurchaseExpired(openPurchase, clock.getEpochMs())) {
      discardOpenPurchase();
    }
  }

  function dismissOutcome(): void {
    store.setState({ outcome: null });
  }

  async function loadPendingPurchase(): Promise<void> {
    const purchase = await database.readRecord('pendingPurchase');
    store.setState({ openPurchase: purchase, latestPurchase: purchase });
  }

  entitlement.subscribe(({ currentPlan, isPremium }, previous) => {
    const { openPurchase } = store.getState();
    if (openPurchase && isPurchaseGranted(openPurchase, currentPlan)) {
      setOpenPurchase(null, 'purchased');
    } else if (isPremium !== previous.isPremium) {
      dismissOutcome();
    }
  });

  return {
    ...store,
    hasAdapter: services.billing !== null,
    fetchPlans: () =>
      applyBillingTimeout(callBilling(services, adapter => adapter.getPlans())),
    purchasePlan,
    restorePurchases,
    discardOpenPurchase,
    discardExpiredPurchase,
    dismissOutcome,
    loadPendingPurchase,
  };
}
