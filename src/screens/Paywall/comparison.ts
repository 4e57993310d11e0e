import { sumBy } from 'es-toolkit';
import type { Catalogue, MockKind } from '../../content/types';
import {
  type Access,
  getAccess,
  listUnlockedSets,
} from '../../modules/access/access';
import { formatNumber } from '../../utils/format';

/** Included, not included, or the part that is. */
export type Allowance = boolean | string;

export interface ComparisonRow {
  feature: string;
  detail?: string;
  free: Allowance;
  premium: Allowance;
}

export const COACHING_ROWS: readonly ComparisonRow[] = [
  {
    feature: 'The full report',
    detail: 'Time bars, lost marks, guesses, stamina and your next action',
    free: false,
    premium: true,
  },
  {
    feature: 'Question types',
    detail:
      'Your slow and weak types, an order of attack, and a drill for each',
    free: false,
    premium: true,
  },
  {
    feature: 'Study plan',
    free: 'Free practice',
    premium: 'All practice',
  },
  {
    feature: 'Redo your mistakes',
    free: 'Free questions',
    premium: 'All questions',
  },
  {
    feature: 'Pacer',
    detail: 'For papers that you sit elsewhere',
    free: 'Clock',
    premium: 'Clock and trends',
  },
  { feature: 'Score and pacing curve', free: true, premium: true },
  { feature: 'Method cards', free: true, premium: true },
  { feature: 'Checkpoints', free: true, premium: true },
];

const countMocks = (kind: MockKind) => (access: Access) =>
  access.unlockedMocks.filter(mock => mock.kind === kind).length;

const PRACTICE_COUNTERS: Record<string, (access: Access) => number> = {
  'Full mocks': countMocks('full'),
  'Section papers': countMocks('section'),
  'Sprint mocks': countMocks('sprint'),
  'Speed trainers': access => access.unlockedTrainerIds.length,
  'Packs, with tasters': access => access.unlockedPacks.length,
  Questions: access =>
    sumBy(listUnlockedSets(access), set => set.questionIds.length),
};

/** Counts `catalogue` through the access rule. Leaves out what it has none of. */
export function listPracticeRows(catalogue: Catalogue): ComparisonRow[] {
  const freeAccess = getAccess(catalogue, false, false);
  const premiumAccess = getAccess(catalogue, true, false);
  const toAllowance = (count: number) => count > 0 && formatNumber(count);
  return Object.entries(PRACTICE_COUNTERS)
    .map(([feature, getCount]) => ({
      feature,
      free: toAllowance(getCount(freeAccess)),
      premium: toAllowance(getCount(premiumAccess)),
    }))
    .filter(row => row.premium !== false);
}
