import { PLAN_NAMES } from '../../config/purchaseText';
import type { CurrentPlan } from '../../modules/access/entitlement';
import type { OpenPurchase } from '../../modules/access/purchase';
import type { Plan } from '../../services/billing';
import { formatCount } from '../../utils/format';

interface OfferText {
  /** The line under the plan's name. */
  summary: string;
  /** Follows the price. */
  period: string;
  buttonLabel: string;
  /** What the button commits the user to. */
  terms: string;
}

function describeMonthlyOffer({ price, trialDays }: Plan): OfferText {
  if (trialDays === 0) {
    return {
      summary: 'Renews until you cancel',
      period: 'a month',
      buttonLabel: `Subscribe for ${price} a month`,
      terms: 'Renews each month until you cancel in your app store.',
    };
  }
  const trial = formatCount(trialDays, 'day');
  return {
    summary: `First ${trial} free`,
    period: 'a month',
    buttonLabel: `Start ${trialDays}-day free trial`,
    terms: `${trial} free, then ${price} a month until you cancel. To pay nothing, cancel in your app store at least 24 hours before the trial ends.`,
  };
}

export function describeOffer(
  plan: Plan,
  currentPlan: CurrentPlan | null,
): OfferText {
  if (plan.id === 'monthly') {
    return describeMonthlyOffer(plan);
  }
  const singlePayment = {
    period: 'once',
    terms:
      currentPlan?.planId === 'monthly'
        ? 'One payment. Monthly keeps renewing until you cancel it.'
        : 'One payment. Nothing renews.',
  };
  if (plan.id === 'lifetime') {
    return {
      ...singlePayment,
      summary: 'Never expires',
      buttonLabel: `Buy Lifetime for ${plan.price}`,
    };
  }
  const isExtension =
    currentPlan?.planId === 'block3' && !currentPlan.isInGrace;
  return {
    ...singlePayment,
    summary: isExtension ? 'Added to your current months' : 'Does not renew',
    buttonLabel: `${isExtension ? 'Add' : 'Buy'} 3 months for ${plan.price}`,
  };
}

/** Returns null if no paid time is left to overlap. */
export function describeOverlap({
  planId,
  isInGrace,
}: CurrentPlan): string | null {
  if (planId === 'monthly') {
    return 'Don’t pay twice: a new plan starts today, and does not end Monthly. Cancel Monthly in your app store as well.';
  }
  return isInGrace
    ? null
    : 'Don’t pay twice: Lifetime starts today, and the rest of your 3 months is not refunded.';
}

export function describeOpenPurchase({ planId, status }: OpenPurchase): string {
  const name = `“${PLAN_NAMES[planId]}”`;
  switch (status) {
    case 'requested':
      return `Finish buying ${name} in your app store.`;
    case 'timedOut':
      return `${name} is not confirmed yet. So that you can’t pay twice, buying is paused for a few minutes.`;
    case 'pending':
      return `${name} is waiting for approval or payment. So that you can’t pay twice, buying is paused.`;
  }
}
