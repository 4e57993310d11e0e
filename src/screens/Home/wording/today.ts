import { canStart } from '../../../modules/planning/launch';
import type { PracticeContext } from '../../../modules/planning/practiceContext';
import { getDayKind } from '../../../modules/studyPlan/days';
import { sumMinutes } from '../../../modules/studyPlan/planItems';
import {
  isStarted,
  listOpenTasks,
  type Task,
} from '../../../modules/studyPlan/tasks';
import { attachUnit } from '../../../utils/format';

const MIN_MINUTES_AS_HOURS = 90;

/** Rounds a long day to the nearest half hour. */
function describeMinutes(minutes: number): string {
  return minutes < MIN_MINUTES_AS_HOURS
    ? `About ${attachUnit(minutes, 'min')}`
    : `About ${attachUnit(Math.round(minutes / 30) / 2, 'hours')}`;
}

/** An abandoned session is practice if it has an answer. */
function isNewcomer({ summary, activeSession }: PracticeContext): boolean {
  return (
    summary.completedSessionCount === 0 &&
    summary.practiceDays.recentDays.length === 0 &&
    !activeSession
  );
}

export function getHeadline(
  tasks: readonly Task[],
  context: PracticeContext,
): string {
  const dayKind = getDayKind(context.today, context.settings);
  const openItems = listOpenTasks(tasks).map(({ item }) => item);
  if (dayKind === 'test' || dayKind === 'rest') {
    return dayKind === 'test' ? 'Good luck' : 'Rest day';
  }
  if (openItems.length === 0) {
    return 'Done for today';
  }
  if (dayKind === 'light') {
    return 'A light last day';
  }
  if (tasks.some(isStarted)) {
    return `${describeMinutes(sumMinutes(openItems))} to go`;
  }
  return isNewcomer(context)
    ? 'Start here'
    : describeMinutes(sumMinutes(openItems));
}

/** Returns null once the user has begun. */
export function describeEmptyState(context: PracticeContext): string | null {
  const hasSprint = canStart({ type: 'mock', kind: 'sprint' }, context);
  const sprint = context.access.isPremium
    ? ' or a sprint mock'
    : ' or your free sprint';
  return isNewcomer(context)
    ? `No practice yet. Try a taster${hasSprint ? sprint : ''}.`
    : null;
}
