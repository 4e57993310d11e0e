import { sumBy } from 'es-toolkit';
import { CATALOGUE } from '../../content';
import type { MockKind } from '../../content/types';
import {
  type Access,
  getAccess,
  listUnlockedSets,
} from '../../modules/access/access';
import type { Plan } from '../../services/billing';
import { formatCount, formatNumber } from '../../utils/format';

export function describePlan({ id, price, trialDays }: Plan): string {
  switch (id) {
    case 'monthly':
      return trialDays > 0
        ? `${formatCount(trialDays, 'day')} free, then ${price} a month. Renews until you cancel. Cancel in your app store at least 24 hours before the trial ends to pay nothing.`
        : `${price} a month. Renews until you cancel in your app store.`;
    case 'block3':
      return 'One payment for 3 months. Does not renew.';
    case 'lifetime':
      return 'One payment. Never expires.';
  }
}

function listAllowances(access: Access): Record<string, string> {
  const { unlockedPacks, unlockedMocks, isPremium } = access;
  const countMocks = (kind: MockKind) =>
    String(unlockedMocks.filter(mock => mock.kind === kind).length);
  return {
    Questions: formatNumber(
      sumBy(listUnlockedSets(access), set => set.questionIds.length),
    ),
    'Packs, with tasters': String(unlockedPacks.length),
    'Sprint papers': countMocks('sprint'),
    'Full papers': countMocks('full'),
    'Coaching report': isPremium ? 'Full' : 'Basic',
  };
}

/** Returns [feature, free, premium] rows, counted from the catalogue through the access rule. */
export function getComparisonRows(): string[][] {
  const premium = listAllowances(getAccess(CATALOGUE, true, false));
  return Object.entries(listAllowances(getAccess(CATALOGUE, false, false))).map(
    ([feature, free]) => [feature, free, premium[feature]],
  );
}
