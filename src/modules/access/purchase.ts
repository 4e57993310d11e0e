import * as v from 'valibot';
import { DAY_MS, timestampSchema } from '../../utils/time';
import { type CurrentPlan, PLAN_IDS, type PlanId } from './entitlement';

export const openPurchaseSchema = v.object({
  planId: v.picklist(PLAN_IDS),
  /** "pending": the store answered without granting it, for example until a parent approves. */
  status: v.picklist(['requested', 'timedOut', 'pending']),
  startedAt: timestampSchema,
  /** The current plan at `startedAt`. */
  previousPlan: v.nullable(
    v.object({
      planId: v.picklist(PLAN_IDS),
      expiresAt: v.nullable(timestampSchema),
    }),
  ),
});

/** A purchase that the store has neither granted nor rejected. It blocks other purchases. */
export type OpenPurchase = v.InferOutput<typeof openPurchaseSchema>;

/** A store reports neither a lost call nor a declined approval, so each needs a time limit. */
const UNANSWERED_LIMIT_MS = 5 * 60_000;
const PENDING_LIMIT_MS = 3 * DAY_MS;

/** The monthly plan is never offered on top of another plan, since both would cover the same days. */
const OFFERS_BY_CURRENT_PLAN: Record<PlanId, readonly PlanId[]> = {
  monthly: ['block3', 'lifetime'],
  block3: ['block3', 'lifetime'],
  lifetime: [],
};

export function listOfferedPlanIds(
  currentPlan: CurrentPlan | null,
): readonly PlanId[] {
  return currentPlan ? OFFERS_BY_CURRENT_PLAN[currentPlan.planId] : PLAN_IDS;
}

/** For a user who already had Premium, only a new period of the purchased plan is a grant. */
export function isPurchaseGranted(
  { planId, previousPlan }: OpenPurchase,
  currentPlan: CurrentPlan | null,
): boolean {
  if (currentPlan === null) {
    return false;
  }
  return (
    previousPlan === null ||
    (currentPlan.planId === planId &&
      currentPlan.expiresAt !== previousPlan.expiresAt)
  );
}

export function hasPurchaseExpired(
  { status, startedAt }: OpenPurchase,
  nowMs: number,
): boolean {
  // The absolute value keeps a clock that was set back from extending the limit.
  return (
    Math.abs(nowMs - Date.parse(startedAt)) >=
    (status === 'pending' ? PENDING_LIMIT_MS : UNANSWERED_LIMIT_MS)
  );
}
