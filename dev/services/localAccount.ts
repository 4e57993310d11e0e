import dayjs from 'dayjs';
import type { Entitlement, PlanId } from '../../src/modules/access/entitlement';

export const TRIAL_DAYS = 7;
const BLOCK_MONTHS = 3;

export interface AccountPurchase {
  planId: PlanId;
  purchasedMs: number;
}

function getNextRenewalMs(purchasedMs: number, nowMs: number): number {
  const trialEnd = dayjs(purchasedMs).add(TRIAL_DAYS, 'day');
  const paidMonthCount = trialEnd.isAfter(nowMs)
    ? 0
    : dayjs(nowMs).diff(trialEnd, 'month') + 1;
  return trialEnd.add(paidMonthCount, 'month').valueOf();
}

/** Returns the longest-lasting active plan among `purchases`, which are in time order. */
export function getAccountEntitlement(
  purchases: readonly AccountPurchase[],
  nowMs: number,
): Entitlement {
  let monthlyEndMs = 0;
  let blockEndMs = 0;
  for (const { planId, purchasedMs } of purchases) {
    if (planId === 'lifetime') {
      return { premium: true, plan: 'lifetime', expiresAt: null };
    }
    if (planId === 'monthly') {
      monthlyEndMs = getNextRenewalMs(purchasedMs, nowMs);
    } else {
      // A block that is bought during another starts at that one's end.
      blockEndMs = dayjs(Math.max(blockEndMs, purchasedMs))
        .add(BLOCK_MONTHS, 'month')
        .valueOf();
    }
  }
  const endMs = Math.max(monthlyEndMs, blockEndMs);
  return nowMs < endMs
    ? {
        premium: true,
        plan: endMs === blockEndMs ? 'block3' : 'monthly',
        expiresAt: dayjs(endMs).toISOString(),
      }
    : { premium: false, plan: 'none', expiresAt: null };
}
