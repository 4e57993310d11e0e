import {
  type GradedResponse,
  type LossCause,
  wasGuessed,
} from '../exam/grading';
import { isTimeSink } from '../reports/timeSinks';

/** The filters that the map always offers. A report can also open one cause of lost marks. */
export const MAP_FILTERS = [
  'all',
  'lost',
  'flagged',
  'guessed',
  'slow',
  'saved',
] as const;

export type ReviewFilter = (typeof MAP_FILTERS)[number] | LossCause;

/** Includes a first flag that the user later removed. */
export function wasFlagged({ response }: GradedResponse): boolean {
  return response.flagged || response.firstAction === 'flag';
}

function matchesFilter(
  result: GradedResponse,
  filter: ReviewFilter,
  savedIds: ReadonlySet<string>,
): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'lost':
      return result.lossCause !== null;
    case 'flagged':
      return wasFlagged(result);
    case 'guessed':
      return wasGuessed(result);
    case 'slow':
      return isTimeSink(result);
    case 'saved':
      return savedIds.has(result.response.questionId);
    default:
      return result.lossCause === filter;
  }
}

/** Never includes a question that a drill did not reach, so that it is still unseen next time. */
export function filterResults(
  results: readonly GradedResponse[],
  filter: ReviewFilter,
  savedIds: ReadonlySet<string>,
): GradedResponse[] {
  return results.filter(
    result => result.isSeen && matchesFilter(result, filter, savedIds),
  );
}

/** Returns the index in `results` of the question `orderInSession`, or else of the first lost mark, or else 0. */
export function findOpeningIndex(
  results: readonly GradedResponse[],
  orderInSession?: number,
): number {
  const requestedIndex = results.findIndex(
    result => result.response.orderInSession === orderInSession,
  );
  const firstLossIndex = results.findIndex(result => result.lossCause !== null);
  return requestedIndex >= 0 ? requestedIndex : Math.max(0, firstLossIndex);
}
