import { minBy } from 'es-toolkit';
import { SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import {
  ACCURACY_SKILL_KEYS,
  getAccuracySkillKey,
  getRecentValue,
  RATED_EVIDENCE_COUNT,
  type Skills,
  type SkillScore,
} from './skills';

export const CLOSE_THRESHOLD = 50;
export const READY_THRESHOLD = 70;
export const TREND_SESSION_COUNT = 3;
const FLAT_TREND_TOLERANCE = 2;

export type Trend = 'up' | 'flat' | 'down';
export type RatedBand = 'building' | 'close' | 'ready';

const NEXT_THRESHOLDS = {
  building: CLOSE_THRESHOLD,
  close: READY_THRESHOLD,
  ready: Infinity,
};

export interface ReadinessInputs {
  skills: Skills;
  hasReadinessMock: boolean;
  /** The readiness value after each of the latest counted sessions that left a band, oldest first. */
  readinessValues: readonly number[];
}

export type Readiness =
  | {
      band: 'notEnoughData';
      isMockMissing: boolean;
      unratedSections: { sectionId: SectionId; missingCount: number }[];
    }
  | {
      band: RatedBand;
      /** Flat unless `hasEarlierBand`. */
      trend: Trend;
      hasEarlierBand: boolean;
      limitingSkill: SkillScore;
      /** True if the limiting skill's recent results are above the next threshold, so that only evidence is lacking. */
      needsOnlyEvidence: boolean;
    };

/** Returns the lowest of the four section accuracies and pace. */
function findLimitingSkill(skills: Skills): SkillScore {
  return minBy(
    [...ACCURACY_SKILL_KEYS.map(skillKey => skills[skillKey]), skills.pace],
    skill => skill.value,
  )!;
}

function getBand(value: number): RatedBand {
  if (value >= READY_THRESHOLD) {
    return 'ready';
  }
  return value >= CLOSE_THRESHOLD ? 'close' : 'building';
}

function getTrend(change: number): Trend {
  if (Math.abs(change) <= FLAT_TREND_TOLERANCE) {
    return 'flat';
  }
  return change > 0 ? 'up' : 'down';
}

export function getReadiness({
  skills,
  hasReadinessMock,
  readinessValues,
}: ReadinessInputs): Readiness {
  const unratedSections = SECTION_IDS.map(sectionId => ({
    sectionId,
    missingCount:
      RATED_EVIDENCE_COUNT -
      skills[getAccuracySkillKey(sectionId)].evidenceCount,
  })).filter(section => section.missingCount > 0);
  if (!hasReadinessMock || unratedSections.length > 0) {
    return {
      band: 'notEnoughData',
      isMockMissing: !hasReadinessMock,
      unratedSections,
    };
  }
  const limitingSkill = findLimitingSkill(skills);
  const band = getBand(limitingSkill.value);
  const hasEarlierBand = readinessValues.length > TREND_SESSION_COUNT;
  return {
    band,
    trend: hasEarlierBand
      ? getTrend(limitingSkill.value - readinessValues[0])
      : 'flat',
    hasEarlierBand,
    limitingSkill,
    needsOnlyEvidence:
      (getRecentValue(limitingSkill) ?? 0) >= NEXT_THRESHOLDS[band],
  };
}
