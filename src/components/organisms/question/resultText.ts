import { joinSentences } from '../../../config/findingPhrases';
import { getOutcome } from '../../../modules/exam/grading';
import { isAnswerComplete } from '../../../modules/exam/marking';
import type { Answer, Response } from '../../../modules/exam/records';
import { outcomeTones } from '../../../theme';
import { formatList } from '../../../utils/format';
import type { ChipProps } from '../../atoms/Chip';
import { BAR_STATUSES } from '../timeBars/StatusBadge';

const STATEMENT_ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

/** Uses the time bars' names and icons, except that an unfinished answer is not called wrong. */
export function getOutcomeChip(
  response: Pick<Response, 'answer' | 'credit'>,
): ChipProps {
  const outcome = getOutcome(response);
  const { name, icon } = BAR_STATUSES[outcome];
  const isIncomplete =
    outcome === 'wrong' && !isAnswerComplete(response.answer);
  return {
    label: isIncomplete ? 'Incomplete' : name,
    icon,
    tone: outcomeTones[outcome],
  };
}

/** Explains the marks of a five-statement answer. Returns null for any other answer, and for a blank or fully right one. */
export function describeStatements(
  answer: Answer,
  key: readonly number[] | null,
): string | null {
  if (!answer || key?.length !== STATEMENT_ORDINALS.length) {
    return null;
  }
  const rightCount = key.filter((value, slot) => answer[slot] === value).length;
  const blankOrdinals = STATEMENT_ORDINALS.filter(
    (_, slot) => answer[slot] === null,
  );
  return rightCount === key.length
    ? null
    : joinSentences(
        `You had ${rightCount} of the 5 statements right.`,
        blankOrdinals.length > 0 &&
          `You left the ${formatList(blankOrdinals)} blank.`,
        'Four right earn one mark, and five earn two.',
      );
}
