import { meanBy, range } from 'es-toolkit';
import type { GradedResponse, GuessKind } from '../exam/grading';

export function getMeanCredit(results: readonly GradedResponse[]): number {
  return meanBy(results, result => result.credit);
}

/** Splits the seen questions into four consecutive parts. Returns none for fewer than four. */
export function splitIntoQuarters(
  results: readonly GradedResponse[],
): GradedResponse[][] {
  const seenResults = results.filter(result => result.isSeen);
  const getBoundary = (quarter: number) =>
    Math.round((seenResults.length * quarter) / 4);
  return seenResults.length < 4
    ? []
    : range(4).map(index =>
        seenResults.slice(getBoundary(index), getBoundary(index + 1)),
      );
}

export function countGuesses(
  results: readonly GradedResponse[],
): Record<GuessKind, number> {
  const countKind = (kind: GuessKind) =>
    results.filter(result => result.guessKind === kind).length;
  return {
    planned: countKind('planned'),
    workedLate: countKind('workedLate'),
    unplanned: countKind('unplanned'),
  };
}
