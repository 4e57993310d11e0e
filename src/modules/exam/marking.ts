import type { QuestionRecord } from '../../content/types';
import type { Answer } from './records';

/**
 * Returns the correct value of each answer slot: an option index (single, rating), 1 or 0 for each
 * statement (yesno), or the indexes of the most and the least appropriate action (multi).
 */
export function getKey(question: QuestionRecord): readonly number[] {
  return question.kind === 'rating'
    ? [question.options.indexOf(question.correct)]
    : question.correct;
}

export function getMarksAvailable(question: QuestionRecord): number {
  return question.kind === 'yesno' ? 2 : 1;
}

/** Returns the fraction of the question's marks that `answer` earns: 0, 0.5 or 1. */
export function getCredit(question: QuestionRecord, answer: Answer): number {
  if (answer === null) {
    return 0;
  }
  const key = getKey(question);
  const wrongSlotCount = key.filter(
    (value, slot) => answer[slot] !== value,
  ).length;
  if (wrongSlotCount === 0) {
    return 1;
  }
  switch (question.kind) {
    case 'single':
      return 0;
    case 'rating':
      return answer[0] === key[0] - 1 || answer[0] === key[0] + 1 ? 0.5 : 0;
    case 'yesno':
    case 'multi':
      return wrongSlotCount === 1 ? 0.5 : 0;
  }
}

export function isAnswerComplete(answer: Answer): boolean {
  return answer !== null && !answer.includes(null);
}
