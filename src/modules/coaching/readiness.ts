import { SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { minBy } from '../../utils/collections';
import type { ProgressSummary } from './progressSummary';
import {
  ACCURACY_SKILL_KEYS,
  getAccuracySkillKey,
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

export type Readiness =
  | {
      band: 'notEnoughData';
      isMockMissing: boolean;
      unratedSections: { sectionId: SectionId; missingCount: number }[];
    }
  | { band: RatedBand; trend: Trend; limitingSkill: SkillScore };

/** Returns the lowest of the four section accuracies and pace. */
export function findLimitingSkill(skills: Skills): SkillScore {
  return minBy(
    [...ACCURACY_SKILL_KEYS.map(skillKey => skills[skillKey]), skills.pace],
    skill => skill.value,
  );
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
  hasCountedMock,
  readinessValues,
}: ProgressSummary): Readiness {
  const unratedSections = SECTION_IDS.map(sectionId => ({
    sectionId,
    missingCount:
      RATED_EVIDENCE_COUNT -
      skills[getAccuracySkillKey(sectionId)].evidenceCount,
  })).filter(section => section.missingCount > 0);
  if (!hasCountedMock || unratedSections.length > 0) {
    return {
      band: 'notEnoughData',
      isMockMissing: !hasCountedMock,
      unratedSections,
    };
  }
  const limitingSkill = findLimitingSkill(skills);
  return {
    band: getBand(limitingSkill.value),
    trend: getTrend(limitingSkill.value - readinessValues[0]),
    limitingSkill,
  };
}
