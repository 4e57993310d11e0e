import * as v from 'valibot';
import { DAY_MS, timestampSchema } from '../../utils/time';

export const GRACE_DAYS = 3;

export const entitlementCacheSchema = v.object({
  premium: v.boolean(),
  plan: v.picklist(['monthly', 'block3', 'lifetime', 'none']),
  /** Null for the lifetime plan and for no plan. */
  expiresAt: v.nullable(timestampSchema),
  checkedAt: timestampSchema,
});

/** The store's latest answer. Each new answer replaces it, so grace applies only while there is none. */
export type EntitlementCache = v.InferOutput<typeof entitlementCacheSchema>;
export type Entitlement = Omit<EntitlementCache, 'checkedAt'>;
export type PlanId = Exclude<Entitlement['plan'], 'none'>;

export function isPremiumAt(
  cache: EntitlementCache | null,
  nowMs: number,
): boolean {
  if (!cache?.premium) {
    return false;
  }
  if (cache.plan === 'lifetime') {
    return true;
  }
  return (
    cache.expiresAt !== null &&
    nowMs <= Date.parse(cache.expiresAt) + GRACE_DAYS * DAY_MS
  );
}
