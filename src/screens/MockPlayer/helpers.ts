import type { ChipProps } from '../../components/atoms/Chip';
import type { Response } from '../../modules/exam/records';
import {
  getResponseStatus,
  type ResponseStatus,
} from '../../modules/exam/selectors';
import { formatCount, formatList } from '../../utils/format';

export const STATUS_CHIPS: Record<ResponseStatus, ChipProps> = {
  answered: { label: 'Answered', tone: 'selected' },
  incomplete: { label: 'Incomplete', tone: 'danger' },
  unseen: { label: 'Unseen', tone: 'neutral' },
};

export const REVIEW_FILTERS = [
  'All',
  'Flagged',
  'Incomplete',
  'Unseen',
] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

export function matchesFilter(
  response: Response,
  filter: ReviewFilter,
): boolean {
  switch (filter) {
    case 'All':
      return true;
    case 'Flagged':
      return response.flagged;
    case 'Incomplete':
      return getResponseStatus(response) === 'incomplete';
    case 'Unseen':
      return getResponseStatus(response) === 'unseen';
  }
}

export function describeOutstandingQuestions(
  responses: readonly Response[],
): string {
  const blankCount = responses.filter(
    response => response.answer === null,
  ).length;
  const partialCount = responses.filter(response =>
    response.answer?.includes(null),
  ).length;
  const flaggedCount = responses.filter(response => response.flagged).length;
  const parts = [
    formatCount(blankCount, 'blank question'),
    ...(partialCount > 0 ? [`${partialCount} partly answered`] : []),
    `${flaggedCount} flagged`,
  ];
  return `You have ${formatList(parts)}.`;
}
