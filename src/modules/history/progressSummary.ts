import { uniq } from 'es-toolkit';
import * as v from 'valibot';
import { countSchema } from '../../utils/schemas';
import { localDateSchema } from '../../utils/time';
import { isSetAside } from '../exam/selectors';
import { getRules } from '../exam/sessionKinds';
import { habitLossesSchema, RECENT_PAPER_COUNT } from '../findings/habits';
import {
  applyTypeTallies,
  typeRecordsSchema,
} from '../questionTypes/typeRecords';
import {
  applyComparableMock,
  comparableMockSchema,
} from '../reports/mockChange';
import {
  applyFadeEvidence,
  EMPTY_FADE_EVIDENCE,
  fadeEvidenceSchema,
} from '../skills/fade';
import { getReadiness, TREND_SESSION_COUNT } from '../skills/readiness';
import { applyEvidence, INITIAL_SKILLS, skillsSchema } from '../skills/skills';
import { extendSkillTrends, skillTrendsSchema } from '../skills/skillTrends';
import { applyCompletion, completionsSchema } from './completions';
import { type HistoryEntry, historyEntrySchema } from './historyEntry';
import {
  applyPracticeDay,
  EMPTY_PRACTICE_DAYS,
  practiceDaysSchema,
} from './practiceDays';

/** More than one, because a change of time zone can bring back an earlier date. */
export const RETAINED_DATE_COUNT = 7;

/** The fold of all history entries. Its size does not depend on their number. */
export const progressSummarySchema = v.object({
  skills: skillsSchema,
  readinessValues: v.array(v.number()),
  hasReadinessMock: v.boolean(),
  skillTrends: skillTrendsSchema,
  typeRecords: typeRecordsSchema,
  fadeEvidence: fadeEvidenceSchema,
  completedSessionCount: countSchema,
  latestMock: v.nullable(historyEntrySchema),
  /** The latest mock of each kind that the next one can be compared with. */
  comparableMocks: v.array(comparableMockSchema),
  recentHabitLosses: v.array(habitLossesSchema),
  completions: completionsSchema,
  practiceDays: practiceDaysSchema,
  abandonedFreeSprintId: v.nullable(v.string()),
  /** The latest local dates on which the daily drill was done. */
  dailyDrillDates: v.array(localDateSchema),
  /** True from a guess drill that needed no guess, and so moved nothing, until the next guess. */
  isGuessDrillIneffective: v.boolean(),
});

export type ProgressSummary = v.InferOutput<typeof progressSummarySchema>;

export const EMPTY_SUMMARY: ProgressSummary = {
  skills: INITIAL_SKILLS,
  readinessValues: [],
  hasReadinessMock: false,
  skillTrends: {},
  typeRecords: {},
  fadeEvidence: EMPTY_FADE_EVIDENCE,
  completedSessionCount: 0,
  latestMock: null,
  comparableMocks: [],
  recentHabitLosses: [],
  completions: {},
  practiceDays: EMPTY_PRACTICE_DAYS,
  abandonedFreeSprintId: null,
  dailyDrillDates: [],
  isGuessDrillIneffective: false,
};

function applyToReadiness(summary: ProgressSummary, entry: HistoryEntry) {
  const inputs = {
    skills: applyEvidence(summary.skills, entry.evidence, entry.endedAt),
    hasReadinessMock:
      summary.hasReadinessMock ||
      (getRules(entry).isReadinessMock &&
        entry.isCounted &&
        !entry.wasEndedEarly),
    readinessValues: summary.readinessValues,
  };
  const readiness = getReadiness(inputs);
  if (readiness.band === 'notEnoughData' || entry.evidence.length === 0) {
    return inputs;
  }
  return {
    ...inputs,
    readinessValues: [
      ...summary.readinessValues.slice(-TREND_SESSION_COUNT),
      readiness.limitingSkill.value,
    ],
  };
}

export function applyHistoryEntry(
  summary: ProgressSummary,
  entry: HistoryEntry,
): ProgressSummary {
  const { player, measures } = getRules(entry);
  const isCompleted = entry.status === 'completed';
  const hasGuess = entry.evidence.some(({ skillKey }) => skillKey === 'guess');
  const readinessInputs = applyToReadiness(summary, entry);
  return {
    ...readinessInputs,
    skillTrends: extendSkillTrends(
      summary.skillTrends,
      readinessInputs.skills,
      entry.evidence,
    ),
    typeRecords: applyTypeTallies(
      summary.typeRecords,
      entry,
      entry.typeTallies,
    ),
    fadeEvidence: applyFadeEvidence(
      summary.fadeEvidence,
      entry,
      entry.sectionHalves,
    ),
    completedSessionCount:
      summary.completedSessionCount + (isCompleted ? 1 : 0),
    latestMock: player === 'mock' && isCompleted ? entry : summary.latestMock,
    comparableMocks: applyComparableMock(
      summary.comparableMocks,
      entry.comparableMock,
    ),
    recentHabitLosses: entry.habitLosses
      ? [...summary.recentHabitLosses, entry.habitLosses].slice(
          -RECENT_PAPER_COUNT,
        )
      : summary.recentHabitLosses,
    completions: applyCompletion(summary.completions, entry),
    practiceDays: applyPracticeDay(
      summary.practiceDays,
      entry,
      readinessInputs.skills,
    ),
    abandonedFreeSprintId: isSetAside(entry)
      ? entry.sessionId
      : summary.abandonedFreeSprintId,
    dailyDrillDates: entry.completesDailyDrill
      ? uniq([...summary.dailyDrillDates, entry.endedOn]).slice(
          -RETAINED_DATE_COUNT,
        )
      : summary.dailyDrillDates,
    isGuessDrillIneffective:
      !hasGuess &&
      (summary.isGuessDrillIneffective ||
        (measures === 'guessOnly' && entry.isCounted && !entry.wasEndedEarly)),
  };
}

/** `entries` must be in the order in which the sessions ended. */
export function summariseHistory(
  entries: readonly HistoryEntry[],
  openingSummary = EMPTY_SUMMARY,
): ProgressSummary {
  return entries.reduce(applyHistoryEntry, openingSummary);
}
