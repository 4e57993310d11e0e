import { maxBy, sum, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { countSchema } from '../../utils/schemas';
import type { GradedResponse } from '../exam/grading';
import type { SessionRecord } from '../exam/records';
import { buildPacing } from '../reports/pacing';
import { computeScore, getUnplannedLoss } from '../reports/score';
import { getPaceVerdict } from './paceVerdict';
import { explainTimeLosses } from './timeFindings';
import type { TimeFinding } from './types';

export const RECENT_PAPER_COUNT = 5;
/** More than any one sprint or section paper has, and no more than any two. */
const MIN_MARKS_AVAILABLE = 70;
/** A habit that costs a smaller share of the marks is not named. */
const MIN_LOSS_SHARE = 0.03;

const HABITS = ['overstaying', 'slowPace', 'leavingBlanks', 'rushing'] as const;
export type Habit = (typeof HABITS)[number];

const HABITS_BY_FINDING: Record<TimeFinding['kind'], Habit | null> = {
  timeSinks: 'overstaying',
  slowThroughout: 'slowPace',
  shortOfTime: 'slowPace',
  skippedWithoutGuess: 'leavingBlanks',
  endedWithBlanks: 'leavingBlanks',
  expiredWhileAway: null,
};

export const habitLossesSchema = v.object({
  marksAvailable: countSchema,
  /** The unplanned losses, by habit and then by section. None is 0. */
  marksLost: v.record(
    v.picklist(HABITS),
    v.record(sectionIdSchema, v.number()),
  ),
});

export type HabitLosses = v.InferOutput<typeof habitLossesSchema>;

export interface HabitCost {
  /** "isolated": it cost marks in one section of one paper, so it may be no habit. */
  kind: 'repeated' | 'isolated';
  paperCount: number;
  habit: Habit;
  marksLost: number;
  /** The section where it cost most. */
  sectionId: SectionId;
  sectionMarksLost: number;
}

export type HabitVerdict =
  HabitCost | { kind: 'tooEarly' | 'none'; paperCount: number };

/** Puts each section's time losses down to the cause that a report would give for them. */
export function measureHabitLosses(
  record: SessionRecord,
  paperResults: readonly GradedResponse[],
): HabitLosses {
  const marksLost: HabitLosses['marksLost'] = {};
  for (const pacing of buildPacing(record, paperResults)) {
    const { sectionId } = pacing;
    const results = paperResults.filter(item => item.sectionId === sectionId);
    const score = computeScore(results);
    const addLoss = (habit: Habit | null, marks: number) => {
      if (habit && marks > 0) {
        marksLost[habit] = { ...marksLost[habit], [sectionId]: marks };
      }
    };
    addLoss('rushing', getUnplannedLoss(score, 'rushing'));
    const timeLoss = getUnplannedLoss(score, 'time');
    if (timeLoss > 0) {
      const pace = getPaceVerdict(pacing);
      const figures = { results, pacing, pace, verdicts: [pace] };
      addLoss(HABITS_BY_FINDING[explainTimeLosses(figures).kind], timeLoss);
    }
  }
  return {
    marksAvailable: sumBy(paperResults, result => result.marksAvailable),
    marksLost,
  };
}

function assessHabit(papers: readonly HabitLosses[], habit: Habit): HabitCost {
  const sections = SECTION_IDS.map(sectionId => ({
    sectionId,
    losses: papers.flatMap(paper => paper.marksLost[habit]?.[sectionId] ?? []),
  }));
  const losses = sections.flatMap(section => section.losses);
  const worstSection = maxBy(sections, section => sum(section.losses))!;
  return {
    kind: losses.length > 1 ? 'repeated' : 'isolated',
    paperCount: papers.length,
    habit,
    marksLost: sum(losses),
    sectionId: worstSection.sectionId,
    sectionMarksLost: sum(worstSection.losses),
  };
}

export function findCostliestHabit(
  papers: readonly HabitLosses[],
): HabitVerdict {
  const paperCount = papers.length;
  const marksAvailable = sumBy(papers, paper => paper.marksAvailable);
  if (marksAvailable < MIN_MARKS_AVAILABLE) {
    return { kind: 'tooEarly', paperCount };
  }
  const costliest = maxBy(
    HABITS.map(habit => assessHabit(papers, habit)),
    cost => cost.marksLost,
  )!;
  return costliest.marksLost >= MIN_LOSS_SHARE * marksAvailable
    ? costliest
    : { kind: 'none', paperCount };
}
