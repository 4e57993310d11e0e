// A solver writes an answer as "C", as "YNNYY" for five statements, or as "AC" for most then least.
import type { QuestionRecord } from '../../../src/content/types';
import { getKey } from '../../../src/modules/exam/marking';

export const OPTION_LETTERS = 'ABCDE';

/** A letter's index is the value that it stands for. */
function getAnswerLetters({ kind, options }: QuestionRecord): string {
  return kind === 'yesno' ? 'NY' : OPTION_LETTERS.slice(0, options.length);
}

export function formatKey(question: QuestionRecord): string {
  return getKey(question)
    .map(value => getAnswerLetters(question)[value])
    .join('');
}

/** Returns the value of each answer slot, or -1 for a letter that the question does not have. */
export function parseAnswer(
  question: QuestionRecord,
  answer: string,
): number[] {
  return [...answer].map(letter => getAnswerLetters(question).indexOf(letter));
}

/** Returns `text` in upper case. Throws if it is not a complete answer to `question`. */
export function normaliseAnswer(question: QuestionRecord, text = ''): string {
  const answer = text.toUpperCase();
  const slotCount = getKey(question).length;
  if (
    answer.length !== slotCount ||
    parseAnswer(question, answer).includes(-1)
  ) {
    throw new Error(
      `answer is "${text}", expected ${slotCount} of the letters ${getAnswerLetters(question)}`,
    );
  }
  return answer;
}
