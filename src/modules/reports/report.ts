import { sum, uniq } from 'es-toolkit';
import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { countSchema } from '../../utils/schemas';
import { type GradedResponse, gradeSession } from '../exam/grading';
import type { SessionRecord } from '../exam/records';
import {
  countGuesses,
  getMeanCredit,
  splitIntoQuarters,
} from '../skills/metrics';
import { chooseNextAction, nextActionSchema } from './nextAction';
import { buildPacing, sectionPacingSchema } from './pacing';
import { computeScore, scoreSchema } from './score';

/** The figures of one ended session. It holds no text, and nothing that depends on another session. */
export const reportSchema = v.object({
  sessionId: v.string(),
  ...scoreSchema.entries,
  pacing: v.array(sectionPacingSchema),
  /** Mean credit in each quarter of the seen questions. Empty for fewer than four. */
  fatigueQuarters: v.array(v.number()),
  quarterSectionIds: v.array(v.array(sectionIdSchema)),
  /** The share of all guesses that were planned. Null if there were no guesses. */
  guessRate: v.nullable(v.number()),
  guessCounts: v.object({
    planned: countSchema,
    workedLate: countSchema,
    unplanned: countSchema,
  }),
  blankCount: countSchema,
  parkedCount: countSchema,
  goodTriageCallCount: countSchema,
  seenCount: countSchema,
  repeatCount: countSchema,
  overBudgetCount: countSchema,
  nextAction: nextActionSchema,
});

export type Report = v.InferOutput<typeof reportSchema>;

export function buildReport(record: SessionRecord): Report {
  const results = gradeSession(record);
  const countResults = (predicate: (result: GradedResponse) => boolean) =>
    results.filter(predicate).length;
  const quarters = splitIntoQuarters(record.session, results);
  const guessCounts = countGuesses(results);
  const guessCount = sum(Object.values(guessCounts));
  return {
    sessionId: record.session.id,
    ...computeScore(results),
    pacing: buildPacing(record, results),
    fatigueQuarters: quarters.map(getMeanCredit),
    quarterSectionIds: quarters.map(quarter =>
      uniq(quarter.map(result => result.sectionId)),
    ),
    guessRate: guessCount > 0 ? guessCounts.planned / guessCount : null,
    guessCounts,
    blankCount: countResults(result => result.outcome === 'blank'),
    parkedCount: countResults(result => result.isParked),
    goodTriageCallCount: countResults(result => result.isGoodTriageCall),
    seenCount: countResults(result => result.isSeen),
    repeatCount: countResults(result => !result.response.isFirstSight),
    overBudgetCount: countResults(result => result.isOverBudget),
    nextAction: chooseNextAction(results),
  };
}
