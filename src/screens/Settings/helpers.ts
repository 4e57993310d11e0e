import { PLAN_NAMES } from '../../config/labels';
import type { EntitlementState } from '../../store/entitlementStore';
import { formatDate } from '../../utils/format';

export const RESET_WORD = 'RESET';

export function isResetConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === RESET_WORD;
}

export function describeCurrentPlan({ cache, isPremium }: EntitlementState) {
  if (!isPremium || !cache || cache.plan === 'none') {
    return { title: 'Free plan', subtitle: 'See what Premium unlocks' };
  }
  const title = `Premium: ${PLAN_NAMES[cache.plan]}`;
  if (cache.expiresAt === null) {
    return { title, subtitle: 'Never expires' };
  }
  const date = formatDate(cache.expiresAt);
  return {
    title,
    subtitle:
      cache.plan === 'monthly'
        ? `Renewal date: ${date}. Cancel in your app store.`
        : `End date: ${date}`,
  };
}
