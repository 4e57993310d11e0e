import { canStart } from '../../../modules/planning/launch';
import type { PracticeContext } from '../../../modules/planning/practiceContext';
import { getDayKind } from '../../../modules/studyPlan/days';
import { sumMinutes } from '../../../modules/studyPlan/planItems';
import {
  getPractisedDates,
  type PracticeLog,
} from '../../../modules/studyPlan/practiceLog';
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

/** Practice is whatever the calendar marks, so it includes an abandoned session that has an answer. */
export function hasPractised(
  { summary, activeSession }: PracticeContext,
  log: PracticeLog,
): boolean {
  return (
    summary.completedSessionCount > 0 ||
    activeSession !== null ||
    getPractisedDates(log).size > 0
  );
}

export function getHeadline(
  tasks: readonly Task[],
  context: PracticeContext,
  isNewcomer: boolean,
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
  return isNewcomer ? 'Start here' : describeMinutes(sumMinutes(openItems));
}

export function describeEmptyState(context: PracticeContext): string {
  const hasSprint = canStart({ type: 'mock', kind: 'sprint' }, context);
  const sprint = context.access.isPremium
    ? ' or a sprint mock'
    : ' or your free sprint';
  return `No practice yet. Try a taster${hasSprint ? sprint : ''}.`;
}
