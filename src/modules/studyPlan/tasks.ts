import dayjs from 'dayjs';
import { toTimestamp } from '../../utils/time';
import { listSessionKeys } from '../history/completions';
import { countDueOn, type RedoSchedule } from '../mistakes/dueMistakes';
import { type DailyDrill, getDailyTask } from '../planning/dailyDrill';
import type { PracticeContext } from '../planning/practiceContext';
import {
  createDrillRequest,
  createNextActionRequest,
  type DrillRequest,
  getTargetKey,
  type MockRequest,
} from '../planning/requests';
import { getTrainerRecord, type TrainerProgress } from '../trainers/progress';
import type { TrainerId } from '../trainers/trainers';
import { getRequestKey } from './papers';
import { getActionKey, isActionDone } from './pendingAction';
import { isRequired, type PlanItem } from './planItems';

/** All that a plan depends on. The size of none of it grows with the history. */
export interface PlanInputs {
  context: PracticeContext;
  dailyDrill: DailyDrill;
  mistakeList: RedoSchedule;
  trainerProgress: TrainerProgress;
}

/** One of today's items, and how far the user has got with it. */
export interface Task {
  item: PlanItem;
  /** Null unless the item is a session. */
  request: DrillRequest | MockRequest | null;
  isDone: boolean;
  /** True if its session is the one in progress. */
  isActive: boolean;
  /** The redos or the rounds done so far. */
  doneCount: number;
}

function getSessionStatus(
  key: string,
  { activeSession, summary, today }: PracticeContext,
) {
  return {
    isDone: summary.completions[key]?.date === today,
    isActive:
      activeSession !== null &&
      listSessionKeys(
        activeSession,
        activeSession.sections[0].sectionId,
      ).includes(key),
  };
}

function countRoundsToday(
  trainerId: TrainerId,
  { context, trainerProgress }: PlanInputs,
): number {
  const start = dayjs(context.today);
  const [startedAt, endsAt] = [start, start.add(1, 'day')].map(time =>
    toTimestamp(time.valueOf()),
  );
  return getTrainerRecord(trainerProgress, trainerId).recentRounds.filter(
    ({ endedAt }) => endedAt >= startedAt && endedAt < endsAt,
  ).length;
}

/** Progress is read from the history, so it does not matter where the work was started. */
function measureProgress(item: PlanItem, inputs: PlanInputs): Partial<Task> {
  const { context, dailyDrill, mistakeList } = inputs;
  switch (item.kind) {
    case 'dailyDrill':
      return {
        ...getDailyTask(dailyDrill, context, mistakeList),
        isActive: context.activeSession?.isDailyDrill ?? false,
      };
    case 'paper':
      return {
        request: item.request,
        ...getSessionStatus(getRequestKey(item.request), context),
      };
    case 'nextAction':
      return {
        request: createNextActionRequest(item.action, context),
        isActive: getSessionStatus(getActionKey(item.action), context).isActive,
        isDone: isActionDone(item, context),
      };
    case 'drill':
      return {
        request: createDrillRequest(item.target, context),
        ...getSessionStatus(getTargetKey(item.target), context),
      };
    case 'redo': {
      const doneCount = mistakeList.redoneTodayCount;
      return { doneCount, isDone: doneCount >= item.questionCount };
    }
    case 'trainer': {
      const doneCount = countRoundsToday(item.trainerId, inputs);
      return { doneCount, isDone: doneCount >= item.roundCount };
    }
    case 'testDayPlan':
      return { isDone: item.isRead };
  }
}

export function createTask(item: PlanItem, inputs: PlanInputs): Task {
  return {
    item,
    request: null,
    isDone: false,
    isActive: false,
    doneCount: 0,
    ...measureProgress(item, inputs),
  };
}

export function isStarted({ isDone, isActive, doneCount }: Task): boolean {
  return isDone || isActive || doneCount > 0;
}

/** Lists the tasks that the day still asks for. The day is done when there are none. */
export function listOpenTasks(tasks: readonly Task[]): Task[] {
  return tasks.filter(({ item, isDone }) => isRequired(item) && !isDone);
}

/** Counts the due mistakes if no open task asks for them, as on a day with a paper. */
export function countOptionalRedos(
  tasks: readonly Task[],
  mistakeList: RedoSchedule,
): number {
  const hasOpenRedo = listOpenTasks(tasks).some(
    ({ item }) =>
      item.kind === 'redo' || (item.kind === 'dailyDrill' && item.isReview),
  );
  return hasOpenRedo ? 0 : countDueOn(mistakeList, mistakeList.today);
}
