import { capitalize, compact } from 'es-toolkit';
import { splitStem } from '../../components/organisms/question/stem';
import {
  describeFutureDate,
  describeNextDue,
  REASON_PHRASES,
} from '../../config/mistakePhrases';
import type { Block, Question } from '../../content/types';
import {
  countDueOn,
  DAILY_REDO_LIMIT,
} from '../../modules/mistakes/dueMistakes';
import type { Mistake } from '../../modules/mistakes/mistake';
import type { MistakeList } from '../../modules/mistakes/mistakeList';

export function describeToday(list: MistakeList) {
  const dueCount = countDueOn(list, list.today);
  const nextDue = describeNextDue(list);
  if (dueCount === 0) {
    return {
      title: list.redoneTodayCount > 0 ? 'Done for today' : 'Nothing due today',
      text: `${nextDue}. After a gap, a redo tests your method, not your memory of the answer.`,
    };
  }
  const hasBacklog =
    list.mistakes.filter(mistake => mistake.dueDate <= list.today).length >
    dueCount;
  return {
    title: nextDue,
    text: `Untimed, with the explanation after each answer.${hasBacklog ? ` It is never more than ${DAILY_REDO_LIMIT} a day: the rest can wait.` : ''}`,
  };
}

export function describeMistake(
  mistake: Mistake,
  today: string,
  isDue: boolean,
): string {
  const overdueText = isDue ? 'due today' : 'waiting its turn';
  return compact([
    capitalize(
      mistake.dueDate > today
        ? `due ${describeFutureDate(mistake.dueDate, today)}`
        : overdueText,
    ),
    mistake.rightCount > 0 && 'Right once',
    mistake.isSaved && 'Saved',
    mistake.reason && REASON_PHRASES[mistake.reason].name,
  ]).join(' · ');
}

function getBlockText(block: Block): string {
  switch (block.type) {
    case 'paragraph':
      return block.text;
    case 'list':
      return block.items[0];
    default:
      return block.title;
  }
}

/** Returns the words by which a user would know the question. Many DM and most-least questions share one stem. */
export function getQuestionPreview({
  sectionId,
  kind,
  stem,
  stimulus,
}: Question): string {
  return sectionId === 'DM' || kind === 'multi'
    ? getBlockText(stimulus.blocks[0])
    : splitStem(stem).prompt;
}
