import {
  countDueOn,
  findNextDueDate,
  type RedoSchedule,
} from '../modules/mistakes/dueMistakes';
import type { MistakeReason } from '../modules/mistakes/notes';
import { countDaysUntil } from '../modules/schedule/testDate';

export const MISTAKES_FAILURE = {
  title: 'Your mistakes couldn’t be opened',
  text: 'Go back and try again. Nothing has been lost.',
};

export const REASON_PHRASES: Record<
  MistakeReason,
  { name: string; meaning: string; advice: string }
> = {
  misread: {
    name: 'Misread',
    meaning: 'You missed or mistook a word or a figure.',
    advice:
      'Before you answer, check your choice against the question’s exact words.',
  },
  method: {
    name: 'Method',
    meaning: 'You did not know a good way in.',
    advice: 'Read the method card for those questions, then redo them untimed.',
  },
  slip: {
    name: 'Slip',
    meaning: 'You knew how, but made a small error.',
    advice:
      'Jot down each step rather than hold it in your head, and ask whether the result makes sense.',
  },
  time: {
    name: 'Time',
    meaning: 'You could have done it with longer.',
    advice:
      'Guess and flag the slow questions sooner, so that the others get the time they need.',
  },
};

/** `date` must be after `today`. */
export function describeFutureDate(date: string, today: string): string {
  const dayCount = countDaysUntil(date, today);
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

/** Says how many questions are due next, and when: "3 due today". */
export function describeNextDue(list: RedoSchedule): string {
  const dueCount = countDueOn(list, list.today);
  if (dueCount > 0) {
    return `${dueCount} due today`;
  }
  const nextDate = findNextDueDate(list);
  return nextDate
    ? `${countDueOn(list, nextDate)} due ${describeFutureDate(nextDate, list.today)}`
    : 'Nothing to redo';
}
