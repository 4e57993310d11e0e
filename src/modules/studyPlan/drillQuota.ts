import { sum } from 'es-toolkit';
import { SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { addDays } from '../../utils/time';
import { countUnseen, getSeenIds, SEEN_DAY_COUNT } from '../history/seenLog';
import { DRILL_QUESTION_COUNT } from '../planning/drillPlan';
import {
  getSectionPacks,
  type PracticeContext,
} from '../planning/practiceContext';
import { countDaysUntil } from '../schedule/testDate';
import { ACCURACY_SKILL_KEYS, isRated } from '../skills/skills';
import { getComingTestDate } from './days';

/** The period before the test in which every day has a drill of unseen questions. */
const FINAL_PHASE_DAYS = 28;
const RESERVED_DRILLS_PER_SECTION = FINAL_PHASE_DAYS / SECTION_IDS.length;

/** How fast the plan may use unseen pack questions. */
export interface DrillQuota {
  /** The days from one drill to the next. Infinity if no question can be spared. */
  intervalDays: number;
  /** The sections that can spare a drill. */
  sectionIds: readonly SectionId[];
  allowsSecondDrill: boolean;
}

const DAILY_QUOTA: DrillQuota = {
  intervalDays: 1,
  sectionIds: SECTION_IDS,
  allowsSecondDrill: false,
};

/** Spreads the questions beyond the reserve up to `finalPhaseDate`. Those that are new again by then count as unseen. */
function spreadSpareDrills(
  date: string,
  finalPhaseDate: string,
  { access, seenLog }: PracticeContext,
): DrillQuota {
  const seenIds = getSeenIds(seenLog, finalPhaseDate);
  const spareCounts = SECTION_IDS.map(sectionId => {
    const unseenCount = countUnseen(
      getSectionPacks(access.unlockedPacks, sectionId),
      seenIds,
    );
    return Math.max(
      0,
      Math.floor(unseenCount / DRILL_QUESTION_COUNT) -
        RESERVED_DRILLS_PER_SECTION,
    );
  });
  const dayCount = Math.min(
    SEEN_DAY_COUNT,
    countDaysUntil(finalPhaseDate, date),
  );
  return {
    intervalDays: Math.ceil(dayCount / sum(spareCounts)),
    sectionIds: SECTION_IDS.filter((_, index) => spareCounts[index] > 0),
    allowsSecondDrill: false,
  };
}

/** Nothing is held back from a free user, or until every section is rated. */
export function getDrillQuota(
  date: string,
  context: PracticeContext,
): DrillQuota {
  const { access, seenIds, summary, today } = context;
  const testDate = getComingTestDate(context);
  if (testDate === null || !access.isPremium) {
    return DAILY_QUOTA;
  }
  const finalPhaseDate = addDays(testDate, -FINAL_PHASE_DAYS);
  if (date >= finalPhaseDate) {
    const drillCount =
      countUnseen(access.unlockedPacks, seenIds) / DRILL_QUESTION_COUNT;
    return {
      ...DAILY_QUOTA,
      allowsSecondDrill: drillCount >= 2 * countDaysUntil(testDate, today),
    };
  }
  return ACCURACY_SKILL_KEYS.every(key => isRated(summary.skills[key]))
    ? spreadSpareDrills(date, finalPhaseDate, context)
    : DAILY_QUOTA;
}
