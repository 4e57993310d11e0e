import { sortBy } from 'es-toolkit';
import { type GradedResponse, LATE_DECISION_THRESHOLD } from '../exam/grading';

export function isTimeSink({
  response,
  targetSeconds,
}: GradedResponse): boolean {
  return response.secondsSpent > LATE_DECISION_THRESHOLD * targetSeconds;
}

/** Lists the questions that took far longer than their target: those that earned least first, then the longest overruns. */
export function listTimeSinks(
  results: readonly GradedResponse[],
): GradedResponse[] {
  return sortBy(results.filter(isTimeSink), [
    'credit',
    result => result.targetSeconds - result.response.secondsSpent,
  ]);
}
