import { groupBy, mapValues, round, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { questionTypeSchema } from '../../content/schema';
import { countSchema } from '../../utils/schemas';
import { type GradedResponse, RUSHING_THRESHOLD } from '../exam/grading';
import type { Session } from '../exam/records';
import { doesMeasureAccuracy } from '../skills/evidence';

/** Sums over a type's attempts. Every time excludes the reading of a shared stimulus. */
export const tallySchema = v.object({
  answerCount: countSchema,
  credit: v.number(),
  squaredCredit: v.number(),
  marks: v.number(),
  marksAvailable: v.number(),
  seconds: v.number(),
  targetSeconds: v.number(),
  /** An overrun is `seconds - targetSeconds`, of either sign. */
  squaredOverrun: v.number(),
});

export const typeTalliesSchema = v.record(questionTypeSchema, tallySchema);

export type Tally = v.InferOutput<typeof tallySchema>;
export type TypeTallies = v.InferOutput<typeof typeTalliesSchema>;

/** Limits the effect of a phone left on one question, as a multiple of the target. */
const MAX_TIME_RATIO = 4;

/**
 * A question that was unreached, cut off by the clock, guessed or parked without work says nothing
 * about its type. The result is never consulted, so the selection cannot favour right answers.
 */
function isAttempt({ response, guessKind }: GradedResponse): boolean {
  const timeRatio = response.secondsSpent / response.targetSeconds;
  if (response.firstAction === null) {
    return timeRatio >= 1;
  }
  const isQuickAnswer =
    response.answer !== null &&
    guessKind === null &&
    !response.wasDeferredBeforeAnswer;
  return timeRatio >= RUSHING_THRESHOLD || isQuickAnswer;
}

/** The reading is assumed to have taken the same share of the time as of the target. */
function tallyAttempt(result: GradedResponse): Tally {
  const { response, credit, marks, marksAvailable } = result;
  const targetSeconds = response.targetSeconds - response.readingSeconds;
  const seconds =
    targetSeconds *
    Math.min(MAX_TIME_RATIO, response.secondsSpent / response.targetSeconds);
  return {
    answerCount: 1,
    credit,
    squaredCredit: credit ** 2,
    marks,
    marksAvailable,
    seconds,
    targetSeconds,
    squaredOverrun: (seconds - targetSeconds) ** 2,
  };
}

/** An answer after a drill's budget keeps its credit here, because slowness has its own figure. */
export function tallyTypes(
  session: Session,
  results: readonly GradedResponse[],
): TypeTallies {
  if (!doesMeasureAccuracy(session)) {
    return {};
  }
  const attemptsByType = groupBy(
    results.filter(result => result.response.isFirstSight && isAttempt(result)),
    result => result.response.questionType,
  );
  return mapValues(attemptsByType, attempts => {
    const tallies = attempts.map(tallyAttempt);
    return mapValues(tallySchema.entries, (_, field) =>
      round(
        sumBy(tallies, tally => tally[field]),
        2,
      ),
    );
  });
}
