import { getGraceEndMs } from '../modules/access/entitlement';
import type { Clock } from '../services/types';
import type { EntitlementStore } from './entitlementStore';
import type { PurchaseStore } from './purchaseStore';

const OPEN_PURCHASE_DELAY_MS = 10_000;
/** Bounds how long a restored connection or a change of the clock goes unnoticed. */
const MAX_EXPIRY_DELAY_MS = 60_000;

/**
 * Keeps the entitlement current while the app is in the foreground. `Billing` has no events, so
 * the store is polled while a purchase is open and once a plan is past its expiry.
 */
export function createEntitlementPoller(
  entitlement: EntitlementStore,
  purchase: PurchaseStore,
  clock: Clock,
) {
  let isPolling = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const hasOpenPurchase = () => purchase.getState().openPurchase !== null;

  function getExpiresAt(): string | null {
    const { cache } = entitlement.getState();
    return cache?.premium ? cache.expiresAt : null;
  }

  /** Returns null if nothing can change with time. */
  function getDelayMs(): number | null {
    if (hasOpenPurchase()) {
      return OPEN_PURCHASE_DELAY_MS;
    }
    const expiresAt = getExpiresAt();
    if (expiresAt === null) {
      return null;
    }
    const deadlineDelaysMs = [Date.parse(expiresAt), getGraceEndMs(expiresAt)]
      .map(deadlineMs => deadlineMs + 1 - clock.getEpochMs())
      .filter(delayMs => delayMs > 0);
    return Math.min(MAX_EXPIRY_DELAY_MS, ...deadlineDelaysMs);
  }

  function schedulePoll(): void {
    clearTimeout(timer);
    const delayMs = isPolling ? getDelayMs() : null;
    if (delayMs !== null) {
      timer = setTimeout(runPoll, delayMs);
    }
  }

  function checkStore(): void {
    purchase.discardExpiredPurchase();
    entitlement.refreshEntitlement();
  }

  function runPoll(): void {
    const expiresAt = getExpiresAt();
    const isPastExpiry =
      expiresAt !== null && clock.getEpochMs() > Date.parse(expiresAt);
    if (isPastExpiry || hasOpenPurchase()) {
      checkStore();
    } else {
      entitlement.applyExpiry();
    }
    schedulePoll();
  }

  function startPolling(): void {
    isPolling = true;
    checkStore();
    schedulePoll();
  }

  function stopPolling(): void {
    isPolling = false;
    clearTimeout(timer);
  }

  entitlement.subscribe(schedulePoll);
  purchase.subscribe(schedulePoll);
  return { startPolling, stopPolling };
}
