import { orderBy } from 'es-toolkit';
import { addDays } from '../../utils/time';
import { createStage, type Mistake } from './mistake';
import type { MistakeList } from './mistakeList';

export const DAILY_REDO_LIMIT = 10;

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
  ).slice(0, Math.max(0, DAILY_REDO_LIMIT - redoneTodayCount));
}

function projectNextDay(list: MistakeList): MistakeList {
  const dueMistakes = listDueMistakes(list);
  return {
    ...list,
    today: addDays(list.today, 1),
    redoneTodayCount: 0,
    mistakes: list.mistakes.flatMap(mistake => {
      if (!dueMistakes.includes(mistake)) {
        return mistake;
      }
      const stage = createStage(
        list.today,
        mistake.rightCount + 1,
        mistake.isSaved,
      );
      return stage ? { ...mistake, ...stage } : [];
    }),
  };
}

/**
 * Counts the questions due on the local date `date`. For today, that is those still to do. A later
 * day assumes that every redo before it is done and right. An earlier day has none.
 */
export function countDueOn(list: MistakeList, date: string): number {
  let projectedList = list;
  while (projectedList.today < date && projectedList.mistakes.length > 0) {
    projectedList = projectNextDay(projectedList);
  }
  return date < list.today ? 0 : listDueMistakes(projectedList).length;
}

/** Returns the next date on which a question is due. None may be due today. */
export function findNextDueDate({
  mistakes,
  today,
}: MistakeList): string | null {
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
  list: MistakeList,
): 'open' | 'done' | 'none' {
  const { mistakes, today, redoneTodayCount } = list;
  if (
    redoneTodayCount > 0 &&
    redoneTodayCount >= listDueMistakes(list).length
  ) {
    return 'done';
  }
  const tomorrow = addDays(today, 1);
  return mistakes.some(mistake => mistake.dueDate <= tomorrow)
    ? 'open'
    : 'none';
}
