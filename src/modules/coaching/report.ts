import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import type { SectionId } from '../../content/types';
import { sortBy, sumBy } from '../../utils/collections';
import {
  type GradedResponse,
  gradeSession,
  RUSHING_THRESHOLD,
} from '../exam/grading';
import { countSchema, type Session, type SessionState } from '../exam/records';
import { getQuestionNumber, getSectionRange } from '../exam/selectors';
import { isOverBudget } from './evidence';
import { buildHistoryEntry, historyEntrySchema } from './historyEntry';
import {
  countGoodTriageCalls,
  countGuesses,
  getMeanCredit,
  splitIntoQuarters,
} from './metrics';
import { chooseNextAction, nextActionSchema } from './nextAction';
import { computeScore, sectionScoreSchema } from './score';
import { applyEvidence, type Skills, skillScoreSchema } from './skills';

const TIME_OVERRUN_COUNT = 3;

export const reportSchema = v.object({
  ...historyEntrySchema.entries,
  sectionScores: v.array(sectionScoreSchema),
  /** Cumulative time after each question, and the same at the ideal pace. */
  pacePoints: v.array(
    v.object({
      index: countSchema,
      sectionId: sectionIdSchema,
      cumSeconds: v.number(),
      idealSeconds: v.number(),
    }),
  ),
  /** The questions furthest over their target time. `number` counts from 1 within the section. */
  timeOverruns: v.array(
    v.object({
      index: countSchema,
      sectionId: sectionIdSchema,
      number: countSchema,
      secondsSpent: v.number(),
      targetSeconds: v.number(),
      credit: v.number(),
    }),
  ),
  /** Mean credit in each quarter. Empty for fewer than four questions. */
  fatigueQuarters: v.array(v.number()),
  quarterSectionIds: v.array(v.array(sectionIdSchema)),
  /** The share of guesses that were planned. Null if there were no guesses. */
  guessRate: v.nullable(v.number()),
  guessCount: countSchema,
  plannedGuessCount: countSchema,
  blankCount: countSchema,
  goodTriageCallCount: countSchema,
  /** Answers that took from half the target time up to the target time. */
  onPaceCount: countSchema,
  seenCount: countSchema,
  repeatCount: countSchema,
  overBudgetCount: countSchema,
  skillChanges: v.array(
    v.object({ before: skillScoreSchema, after: skillScoreSchema }),
  ),
  nextAction: nextActionSchema,
});

export type Report = v.InferOutput<typeof reportSchema>;
export type PacePoint = Report['pacePoints'][number];

const roundToTenth = (value: number) => Math.round(value * 10) / 10;

function listSectionIds(results: readonly GradedResponse[]): SectionId[] {
  return [...new Set(results.map(result => result.sectionId))];
}

/** The ideal pace divides each section's time among its questions in proportion to their targets. */
function buildPacePoints(
  session: Session,
  results: GradedResponse[],
): PacePoint[] {
  let cumSeconds = 0;
  let idealSeconds = 0;
  return session.sections.flatMap((section, sectionIndex) => {
    const { start, end } = getSectionRange(session, sectionIndex);
    const sectionResults = results.slice(start, end);
    const targetTotal = sumBy(sectionResults, result => result.targetSeconds);
    return sectionResults.map(({ response, sectionId, targetSeconds }) => {
      cumSeconds += response.secondsSpent;
      idealSeconds += (section.durationSeconds * targetSeconds) / targetTotal;
      return {
        index: response.orderInSession,
        sectionId,
        cumSeconds: roundToTenth(cumSeconds),
        idealSeconds: roundToTenth(idealSeconds),
      };
    });
  });
}

function findTimeOverruns(
  session: Session,
  results: GradedResponse[],
): Report['timeOverruns'] {
  const getOverrunSeconds = (result: GradedResponse) =>
    result.response.secondsSpent - result.targetSeconds;
  const overruns = results.filter(result => getOverrunSeconds(result) >= 1);
  return sortBy(overruns, result => -getOverrunSeconds(result))
    .slice(0, TIME_OVERRUN_COUNT)
    .map(({ response, sectionId, targetSeconds, credit }) => ({
      index: response.orderInSession,
      sectionId,
      number: getQuestionNumber(session, response.orderInSession),
      secondsSpent: response.secondsSpent,
      targetSeconds,
      credit,
    }));
}

function isOnPace({
  isBlank,
  response,
  targetSeconds,
}: GradedResponse): boolean {
  return (
    !isBlank &&
    response.secondsSpent >= RUSHING_THRESHOLD * targetSeconds &&
    response.secondsSpent <= targetSeconds
  );
}

/** Builds the report of a completed mock or drill. `skillsBefore` are the skills without this session. */
export function buildReport(state: SessionState, skillsBefore: Skills): Report {
  const { session, responses } = state;
  const entry = buildHistoryEntry(state);
  const results = gradeSession(state);
  const quarters = splitIntoQuarters(results);
  const guesses = countGuesses(results);
  const skillsAfter = applyEvidence(
    skillsBefore,
    entry.evidence,
    entry.endedAt,
  );
  const sectionScores = listSectionIds(results).map(sectionId => ({
    sectionId,
    ...computeScore(results.filter(result => result.sectionId === sectionId)),
  }));
  return {
    ...entry,
    sectionScores,
    pacePoints: buildPacePoints(session, results),
    timeOverruns: findTimeOverruns(session, results),
    fatigueQuarters: quarters.map(getMeanCredit),
    quarterSectionIds: quarters.map(listSectionIds),
    guessRate:
      guesses.guessCount > 0
        ? guesses.plannedGuessCount / guesses.guessCount
        : null,
    ...guesses,
    goodTriageCallCount: countGoodTriageCalls(results),
    onPaceCount: results.filter(isOnPace).length,
    seenCount: session.seenCount,
    repeatCount: responses.filter(response => !response.isFirstSight).length,
    overBudgetCount: responses.filter(isOverBudget).length,
    skillChanges: entry.evidence.map(({ skillKey }) => ({
      before: skillsBefore[skillKey],
      after: skillsAfter[skillKey],
    })),
    nextAction: chooseNextAction(sectionScores),
  };
}
