import { PURCHASE_MESSAGES } from '../../../config/purchaseText';
import type { PlanId } from '../../../modules/access/entitlement';
import type { PurchaseOutcome } from '../../../store/purchaseStore';

const PLAN_CHANGE_MESSAGES: Record<PurchaseOutcome, string> = {
  ...PURCHASE_MESSAGES,
  purchased: 'Your purchase went through. Your plan is updated.',
  pending: 'Your plan changes once the store confirms your purchase.',
  timedOut:
    'You seem to be offline, or the store is slow. If your purchase goes through, your plan changes by itself.',
};

/** `previousPlanId` is the plan that the user had when the purchase started, if any. */
export function describeOutcome(
  outcome: PurchaseOutcome,
  previousPlanId: PlanId | undefined,
): string {
  if (outcome === 'purchased' && previousPlanId === 'monthly') {
    return 'Your purchase went through. Monthly keeps renewing until you cancel it in your app store.';
  }
  return (previousPlanId ? PLAN_CHANGE_MESSAGES : PURCHASE_MESSAGES)[outcome];
}
