import {
  type CurrentPlan,
  getGraceEndMs,
  type PlanId,
} from '../modules/access/entitlement';
import type { PurchaseOutcome } from '../store/purchaseStore';
import { formatDate } from '../utils/format';
import { toTimestamp } from '../utils/time';

export const PLAN_NAMES: Record<PlanId, string> = {
  monthly: 'Monthly',
  block3: '3 months',
  lifetime: 'Lifetime',
};

/** A late result can appear on any screen, so each message stands alone. */
export const PURCHASE_MESSAGES: Record<PurchaseOutcome, string> = {
  purchased: 'Your purchase went through. Premium is unlocked.',
  restored: 'Premium is restored.',
  nothingToRestore:
    'This store account has no active Premium purchase to restore.',
  pending: 'Premium unlocks once the store confirms your purchase.',
  timedOut:
    'You seem to be offline, or the store is slow. If your purchase goes through, Premium unlocks by itself.',
  offline:
    'You seem to be offline, or the store is not answering. Check your connection and try again.',
  cancelled: 'You cancelled in the store, so nothing has changed.',
  refused:
    'The store refused the request, so nothing has changed. Check your store account and try again.',
  unknown: 'Something went wrong with the store. Please try again later.',
  noAdapter:
    'Premium cannot be bought or restored in this version of Pacemark. Everything free still works.',
};

/** An entitlement shows neither a trial nor a cancellation, so the monthly text must hold for both. */
export function describePlanEnd({
  planId,
  expiresAt,
  isInGrace,
}: CurrentPlan): string {
  if (expiresAt === null) {
    return 'Never expires.';
  }
  const endDate = formatDate(expiresAt);
  const graceEndDate = formatDate(toTimestamp(getGraceEndMs(expiresAt)));
  if (planId === 'monthly') {
    return isInGrace
      ? `The store has not confirmed your plan past ${endDate}. Go online to check it, or Premium locks on ${graceEndDate}.`
      : `Runs until ${endDate}. You then pay each month, unless you have cancelled at least 24 hours before.`;
  }
  return isInGrace
    ? `Ended on ${endDate}. Premium locks once the store is reached, or on ${graceEndDate} at the latest.`
    : `Ends on ${endDate}, and does not renew.`;
}
