import { getAccuracySkillKey } from '../../src/modules/skills/skills';
import type { KindId } from './candidateKinds';
import type { GroundTruth, Outcome } from './simulation';

export interface Check {
  kindId: KindId;
  description: string;
  /** Selects the candidates that the check applies to. Defaults to all of the kind. */
  isEligible?: (truth: GroundTruth) => boolean;
  isMatch: (outcome: Outcome) => boolean;
  comparison: '≤' | '≥';
  bound: number;
}

function createEverReadyCheck(kindId: KindId, bound: number): Check {
  return {
    kindId,
    description: 'ever "Ready"',
    isMatch: outcome => outcome.wasEverReady,
    comparison: '≤',
    bound,
  };
}

export const CHECKS: Check[] = [
  createEverReadyCheck('weak', 0.01),
  createEverReadyCheck('randomTapper', 0.01),
  createEverReadyCheck('memoriser', 0.01),
  createEverReadyCheck('cherryPicker', 0.01),
  createEverReadyCheck('overTime', 0.01),
  createEverReadyCheck('overTimeInBackground', 0.01),
  createEverReadyCheck('borderline', 0.05),
  createEverReadyCheck('quitter', 0.05),
  createEverReadyCheck('deleter', 0.05),
  {
    kindId: 'strong',
    description: 'not "Ready" on the last day',
    isEligible: truth => truth.weakestSectionShare >= 0.75 && truth.isOnTime,
    isMatch: outcome => !outcome.isReadyOnLastDay,
    comparison: '≤',
    bound: 0.1,
  },
  {
    kindId: 'rusher',
    description: 'next action names rushing',
    isMatch: outcome => outcome.nextActionSkillKey === 'pace',
    comparison: '≥',
    bound: 0.95,
  },
  {
    kindId: 'perfectionist',
    description: 'next action names time',
    isMatch: outcome => outcome.nextActionSkillKey === 'triage',
    comparison: '≥',
    bound: 0.95,
  },
  {
    kindId: 'oneWeakSection',
    description: 'next action names the section',
    isMatch: outcome =>
      outcome.nextActionSkillKey ===
      getAccuracySkillKey(outcome.weakestSectionId),
    comparison: '≥',
    bound: 0.85,
  },
];

/** A check with no eligible candidate has a rate of NaN, and fails. */
export function evaluateCheck(
  { isEligible, isMatch, comparison, bound }: Check,
  outcomes: Outcome[],
) {
  const eligible = isEligible
    ? outcomes.filter(
        ({ groundTruth }) => groundTruth && isEligible(groundTruth),
      )
    : outcomes;
  const matchCount = eligible.filter(isMatch).length;
  const rate = matchCount / eligible.length;
  return {
    matchCount,
    eligibleCount: eligible.length,
    rate,
    isPassed: comparison === '≤' ? rate <= bound : rate >= bound,
  };
}
