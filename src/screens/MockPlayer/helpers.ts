import type { ChipProps } from '../../components/atoms/Chip';
import { getSessionTitle } from '../../config/labels';
import { getSection } from '../../content/sections';
import type { Response, Session } from '../../modules/exam/records';
import {
  countBlanks,
  getResponseStatus,
  type ResponseStatus,
} from '../../modules/exam/selectors';
import { getRules } from '../../modules/exam/sessionKinds';
import { formatCount, formatList } from '../../utils/format';

type QuestionStatus = ResponseStatus | 'withdrawn';

export const STATUS_CHIPS: Record<QuestionStatus, ChipProps> = {
  answered: { label: 'Answered', tone: 'selected' },
  incomplete: { label: 'Incomplete', tone: 'danger' },
  unseen: { label: 'Unseen', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

/** A question that left the bank unanswered carries no marks, so it is not outstanding. */
export function getQuestionStatus(response: Response): QuestionStatus {
  return response.marksAvailable === 0
    ? 'withdrawn'
    : getResponseStatus(response);
}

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
      return getQuestionStatus(response) === 'incomplete';
    case 'Unseen':
      return getQuestionStatus(response) === 'unseen';
  }
}

export function describeOutstandingQuestions(
  responses: readonly Response[],
): string {
  const blankCount = countBlanks(responses);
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

/** Says what follows the current section, as the start of a sentence. */
export function describeNextStep(session: Session): string {
  const nextSection = session.sections.at(session.currentSectionIndex + 1);
  if (!nextSection) {
    return 'Your report opens';
  }
  const { name } = getSection(nextSection.sectionId);
  return getRules(session).hasInstructions
    ? `The ${name} instructions open`
    : `${name} starts`;
}

export function describeSectionPosition(session: Session): string {
  const { currentSectionIndex, sections } = session;
  return sections.length === 1
    ? getSessionTitle(session)
    : `Section ${currentSectionIndex + 1} of ${sections.length}`;
}
