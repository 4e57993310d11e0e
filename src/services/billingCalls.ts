import pTimeout from 'p-timeout';
import { type Billing, BillingError, type BillingFailure } from './billing';
import type { Services } from './types';

const BILLING_TIMEOUT_MS = 15_000;

/** "noAdapter": the build has no store adapter. "unknown": the adapter's error is not a `BillingError`. */
export type CallFailure = BillingFailure | 'noAdapter' | 'unknown';

export type CallResult<Value> =
  { value: Value; failure: null } | { value: null; failure: CallFailure };

/** Never rejects, and waits for as long as the store takes. */
export async function callBilling<Value>(
  { billing, logger }: Services,
  call: (adapter: Billing) => Promise<Value>,
): Promise<CallResult<Value>> {
  if (!billing) {
    return { value: null, failure: 'noAdapter' };
  }
  try {
    return { value: await call(billing), failure: null };
  } catch (error) {
    logger.logError('A billing call failed', error);
    return {
      value: null,
      failure: error instanceof BillingError ? error.reason : 'unknown',
    };
  }
}

/** Resolves to `result`, or to the "offline" failure after 15 s. The call itself continues. */
export function applyBillingTimeout<Value>(
  result: Promise<CallResult<Value>>,
): Promise<CallResult<Value>> {
  return pTimeout(result, {
    milliseconds: BILLING_TIMEOUT_MS,
    fallback: () => ({ value: null, failure: 'offline' }) as const,
  });
}
