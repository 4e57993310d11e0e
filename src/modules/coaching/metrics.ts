import { createRange, meanBy } from '../../utils/collections';
import { type GradedResponse, GUESS_THRESHOLD } from '../exam/grading';
import { wasDeferredFirst } from '../exam/selectors';

/** The latest first action that counts as a good call, as a multiple of the target time. */
const LATE_DECISION_THRESHOLD = 1.5;

export function getMeanCredit(results: readonly GradedResponse[]): number {
  return meanBy(results, result => result.credit);
}

/** Splits results into four consecutive parts. Returns none for fewer than four results. */
export function splitIntoQuarters(
  results: readonly GradedResponse[],
): GradedResponse[][] {
  const getBoundary = (quarter: number) =>
    Math.round((results.length * quarter) / 4);
  return results.length < 4
    ? []
    : createRange(0, 4).map(index =>
        results.slice(getBoundary(index), getBoundary(index + 1)),
      );
}

export function countGuesses(results: readonly GradedResponse[]) {
  const guesses = results.filter(result => result.isGuess);
  return {
    guessCount: guesses.length,
    plannedGuessCount: guesses.filter(
      result => result.response.wasDeferredBeforeAnswer,
    ).length,
    blankCount: results.filter(result => result.isBlank).length,
  };
}

/** Deferring is a good call for at most a quarter of the questions. */
export function countGoodTriageCalls(
  results: readonly GradedResponse[],
): number {
  const allowedDeferrals = results
    .filter(({ response }) => wasDeferredFirst(response))
    .slice(0, Math.ceil(results.length / 4));
  return results.filter(result => {
    const { firstAction, firstActionSeconds } = result.response;
    const isTimely =
      firstActionSeconds !== null &&
      firstActionSeconds >= GUESS_THRESHOLD * result.targetSeconds &&
      firstActionSeconds <= LATE_DECISION_THRESHOLD * result.targetSeconds;
    const isSolved = firstAction === 'answer' && result.credit === 1;
    return (
      !result.isBlank &&
      isTimely &&
      (isSolved || allowedDeferrals.includes(result))
    );
  }).length;
}
