import { meanBy, range } from 'es-toolkit';
import type { GradedResponse, GuessKind } from '../exam/grading';
import { getRules, type SessionFormat } from '../exam/sessionKinds';

export function getMeanCredit(results: readonly GradedResponse[]): number {
  return meanBy(results, result => result.credit);
}

/**
 * Splits a session into four consecutive parts, or none if it has fewer than four questions. A drill
 * leaves out those that it ended before the user acted on, so that the clock does not read as fatigue.
 */
export function splitIntoQuarters(
  format: SessionFormat,
  results: readonly GradedResponse[],
): GradedResponse[][] {
  const chartedResults =
    getRules(format).player === 'drill'
      ? results.filter(({ response }) => response.firstAction !== null)
      : results;
  const getBoundary = (quarter: number) =>
    Math.round((chartedResults.length * quarter) / 4);
  return chartedResults.length < 4
    ? []
    : range(4).map(index =>
        chartedResults.slice(getBoundary(index), getBoundary(index + 1)),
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
