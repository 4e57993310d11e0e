import type { QuestionType } from '../../../content/questionTypes';

/** A drill's finding in words, and the one thing to do about it. */
export interface Lesson {
  lead: string;
  detail?: string;
  /** Left out if the finding names no fault. */
  advice?: string;
  /** The type whose method card would help, if the fault lies in one type. */
  questionType?: QuestionType | null;
}

export const ADVICE = {
  guess:
    'A wrong answer costs no more than a blank. Pick an option before you move on, and flag it if you are unsure.',
  guessEarly:
    'Decide in the first few seconds. If a question looks long, guess and flag it then, while the choice is still yours.',
  keepGuessing:
    'Do the same in your next mock: when a question looks long, guess, flag and move on.',
  moveOn:
    'Every extra second comes out of a later question. At the target time, take your best option and move on, without checking it again.',
  paceFirst:
    'Work on pace before stamina. When a question passes its target, pick your best option and move on.',
  parkEarly:
    'A slow question is worth no more than a quick one. If you have no route by its target time, guess, flag and move on.',
  parkLess:
    'Park only the slowest quarter or so. The test leaves no time to go back to more.',
  flagDoubts:
    'When you are not sure of an answer, flag it. Any spare time then goes where it can still win a mark.',
  slowDown:
    'Spare seconds earn nothing. Before you answer, read the question once more and check your option against it.',
  refocus:
    'Halfway through, take one slow breath, and read the next question as if it were the first.',
  stayInApp:
    'This drill’s clock never pauses, as in the test. Pick a few minutes when you will not be interrupted.',
  review:
    'Open each question that lost a mark, and find the step where the explanation parts from your thinking.',
  reviewParked:
    'Open the questions that you parked, and look for the quick route in each explanation.',
  doMore: 'Do a whole drill in one go, to see a pattern in your timing.',
  carryOn:
    'Keep this rhythm. A mock will show whether it holds without a target on screen.',
};
