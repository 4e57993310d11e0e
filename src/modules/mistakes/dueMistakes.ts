import { orderBy, sortBy } from 'es-toolkit';
import * as v from 'valibot';
import { countSchema } from '../../utils/schemas';
import { addDays, localDateSchema } from '../../utils/time';
import { type Mistake, SECOND_INTERVAL_DAYS } from './mistake';
import type { MistakeList } from './mistakeList';

export const DAILY_REDO_LIMIT = 10;

export const scheduledRedoSchema = v.object({
  dueDate: localDateSchema,
  rightCount: countSchema,
});

type ScheduledRedo = v.InferOutput<typeof scheduledRedoSchema>;

/** The part of a `MistakeList` that says how many redos are due, and when. */
export interface RedoSchedule extends Pick<
  MistakeList,
  'today' | 'redoneTodayCount'
> {
  mistakes: readonly ScheduledRedo[];
}

/** Lists the earliest redos. Until the list changes, they give the due count of any later day. */
export function listNextRedos({ mistakes }: RedoSchedule): ScheduledRedo[] {
  return sortBy(mistakes, ['dueDate'])
    .slice(0, DAILY_REDO_LIMIT)
    .map(({ dueDate, rightCount }) => ({ dueDate, rightCount }));
}

function getRemainingLimit(redoneCount: number): number {
  return Math.max(0, DAILY_REDO_LIMIT - redoneCount);
}

/**
 * Lists what is still due today. Within the daily limit, saved and started questions come first, so
 * that a backlog cannot keep them from clearing, and then the latest mistakes.
 */
export function listDueMistakes({
  mistakes,
  today,
  redoneTodayCount,
}: MistakeList): Mistake[] {
  return orderBy(
    mistakes.filter(mistake => mistake.dueDate <= today),
    [
      ({ isSaved, wasRedone, rightCount }) =>
        isSaved || wasRedone || rightCount > 0,
      'dueDate',
      'questionId',
    ],
    ['desc', 'desc', 'asc'],
  ).slice(0, getRemainingLimit(redoneTodayCount));
}

/**
 * Counts the questions due on each local date from today to `lastDate`. For today, that is those still
 * to do. A later day assumes that every redo before it is done and right.
 */
export function countDueByDate(
  { mistakes, today, redoneTodayCount }: RedoSchedule,
  lastDate: string,
): Record<string, number> {
  const firstRedosByDate: Record<string, number> = {};
  const secondRedosByDate: Record<string, number> = {};
  for (const { dueDate, rightCount } of mistakes) {
    const counts = rightCount === 0 ? firstRedosByDate : secondRedosByDate;
    const date = dueDate > today ? dueDate : today;
    counts[date] = (counts[date] ?? 0) + 1;
  }
  let firstBacklog = 0;
  let secondBacklog = 0;
  const dueCounts: Record<string, number> = {};
  for (let day = today; day <= lastDate; day = addDays(day, 1)) {
    const limit = getRemainingLimit(day === today ? redoneTodayCount : 0);
    firstBacklog += firstRedosByDate[day] ?? 0;
    secondBacklog += secondRedosByDate[day] ?? 0;
    const secondCount = Math.min(secondBacklog, limit);
    const firstCount = Math.min(firstBacklog, limit - secondCount);
    firstBacklog -= firstCount;
    secondBacklog -= secondCount;
    const returnDate = addDays(day, SECOND_INTERVAL_DAYS);
    secondRedosByDate[returnDate] =
      (secondRedosByDate[returnDate] ?? 0) + firstCount;
    dueCounts[day] = firstCount + secondCount;
  }
  return dueCounts;
}

/** A date before today has none. */
export function countDueOn(list: RedoSchedule, date: string): number {
  return countDueByDate(list, date)[date] ?? 0;
}

/** Returns the next date on which a question is due. None may be due today. */
export function findNextDueDate({
  mistakes,
  today,
}: RedoSchedule): string | null {
  const tomorrow = addDays(today, 1);
  const dates = mistakes.map(({ dueDate }) =>
    dueDate > today ? dueDate : tomorrow,
  );
  return dates.sort().at(0) ?? null;
}

/**
 * The state of the redos as the day's practice. Like a daily drill, they are done once half are
 * answered. "none" means that nothing is due today or tomorrow.
 */
export function getDailyRedoStatus(
  list: RedoSchedule,
): 'open' | 'done' | 'none' {
  const { mistakes, today, redoneTodayCount } = list;
  if (redoneTodayCount > 0 && redoneTodayCount >= countDueOn(list, today)) {
    return 'done';
  }
  const tomorrow = addDays(today, 1);
  return mistakes.some(mistake => mistake.dueDate <= tomorrow)
    ? 'open'
    : 'none';
}
