import * as v from 'valibot';
import { DAY_MS, timestampSchema } from '../../utils/time';

export const GRACE_DAYS = 3;

export const PLAN_IDS = ['monthly', 'block3', 'lifetime'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const entitlementCacheSchema = v.object({
  premium: v.boolean(),
  plan: v.picklist([...PLAN_IDS, 'none']),
  /** Null for the lifetime plan and for no plan. */
  expiresAt: v.nullable(timestampSchema),
  checkedAt: timestampSchema,
});

/** The store's latest answer. Each new answer replaces it, so grace applies only while there is none. */
export type EntitlementCache = v.InferOutput<typeof entitlementCacheSchema>;
export type Entitlement = Omit<EntitlementCache, 'checkedAt'>;

/** The plan that unlocks Premium at a given time. */
export interface CurrentPlan {
  planId: PlanId;
  /** Null for the lifetime plan. */
  expiresAt: string | null;
  isInGrace: boolean;
}

export function getGraceEndMs(expiresAt: string): number {
  return Date.parse(expiresAt) + GRACE_DAYS * DAY_MS;
}

/** Returns null if `cache` does not unlock Premium at `nowMs`. */
export function getCurrentPlan(
  cache: EntitlementCache | null,
  nowMs: number,
): CurrentPlan | null {
  if (!cache?.premium || cache.plan === 'none') {
    return null;
  }
  const { plan: planId, expiresAt } = cache;
  if (planId === 'lifetime') {
    return { planId, expiresAt: null, isInGrace: false };
  }
  return expiresAt !== null && nowMs <= getGraceEndMs(expiresAt)
    ? { planId, expiresAt, isInGrace: nowMs > Date.parse(expiresAt) }
    : null;
}
