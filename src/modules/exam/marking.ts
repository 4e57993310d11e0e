import type { QuestionForm } from '../../content/types';
import type { Answer, Credit } from './records';

/**
 * Returns the correct value of each answer slot: an option index (single, rating), 1 or 0 for each
 * statement (yesno), or the indexes of the most and the least appropriate action (multi).
 */
export function getKey(question: QuestionForm): readonly number[] {
  return question.kind === 'rating'
    ? [question.options.indexOf(question.correct)]
    : question.correct;
}

export function getMarksAvailable(kind: QuestionForm['kind']): number {
  return kind === 'yesno' ? 2 : 1;
}

/** Returns the fraction of a question's marks that `answer` earns against `key`. */
export function getCredit(
  kind: QuestionForm['kind'],
  key: readonly number[],
  answer: Answer,
): Credit {
  if (answer === null) {
    return 0;
  }
  const wrongSlotCount = key.filter(
    (value, slot) => answer[slot] !== value,
  ).length;
  if (wrongSlotCount === 0) {
    return 1;
  }
  switch (kind) {
    case 'single':
      return 0;
    case 'rating':
      return answer[0] === key[0] - 1 || answer[0] === key[0] + 1 ? 0.5 : 0;
    case 'yesno':
    case 'multi':
      return wrongSlotCount === 1 ? 0.5 : 0;
  }
}

/** Marks an answer that belongs to no session. */
export function markAnswer(question: QuestionForm, answer: Answer) {
  const key = [...getKey(question)];
  return {
    answer,
    key,
    credit: getCredit(question.kind, key, answer),
    marksAvailable: getMarksAvailable(question.kind),
  };
}

export function isAnswerComplete(answer: Answer): boolean {
  return answer !== null && !answer.includes(null);
}

/** Returns `answer` with `value` in `slot`. One action cannot be both the most and the least appropriate. */
export function fillSlot(
  question: QuestionForm,
  answer: Answer,
  slot: number,
  value: number,
): NonNullable<Answer> {
  return getKey(question).map((_, index) => {
    const previousValue = answer?.[index] ?? null;
    if (index === slot) {
      return value;
    }
    return question.kind === 'multi' && previousValue === value
      ? null
      : previousValue;
  });
}
