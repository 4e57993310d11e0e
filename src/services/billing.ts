import type { Entitlement, PlanId } from '../modules/access/entitlement';

export interface Plan {
  id: PlanId;
  /** Localised by the store, and displayed unchanged. */
  price: string;
  /** 0 if the plan has no trial, or if the user is not eligible for it. */
  trialDays: number;
}

export type BillingFailure = 'cancelled' | 'offline' | 'refused';

export class BillingError extends Error {
  readonly reason: BillingFailure;

  constructor(reason: BillingFailure) {
    super(`Billing call failed with reason "${reason}"`);
    this.name = 'BillingError';
    this.reason = reason;
  }
}

/** The app store's billing. Each method rejects with a `BillingError` when it fails. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
