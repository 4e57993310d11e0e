import { addDays, listDates, WEEK_DAY_COUNT } from '../../utils/time';
import { findLatestDrillDate } from '../history/completions';
import { countUnseen } from '../history/seenLog';
import { countDueByDate } from '../mistakes/dueMistakes';
import { DRILL_QUESTION_COUNT } from '../planning/drillPlan';
import { planDay } from './dayPlan';
import { type DayKind, getComingTestDate, getDayKind } from './days';
import { getTypicalDrillMinutes } from './durations';
import { createRedoItem } from './itemFactories';
import { listPapers, type ScheduledPaper } from './papers';
import { findPaper, schedulePapers } from './paperSchedule';
import { findPendingAction, isActionDailyDrill } from './pendingAction';
import {
  findItem,
  isRequired,
  type ItemOfKind,
  type PlanItem,
} from './planItems';
import { createTask, isStarted, listOpenTasks, type PlanInputs } from './tasks';
import {
  getTrainerDates,
  listTrainerChoices,
  type TrainerDates,
} from './trainerChoice';

export interface PlannedDay {
  date: string;
  kind: DayKind;
  items: readonly PlanItem[];
}

export interface StudyPlan {
  /** Seven days from today, or up to the test if that is sooner. */
  week: PlannedDay[];
  /** Every paper still to be started, from today's. */
  papers: ScheduledPaper[];
}

/** The part of the history that a later day's plan depends on, assuming that the plan is followed. */
interface Projection {
  actionItem: ItemOfKind<'nextAction'> | null;
  lastTrainerDates: TrainerDates;
  lastDrillDate: string | null;
  unseenCount: number;
}

function applyItems(
  projection: Projection,
  date: string,
  items: readonly PlanItem[],
): Projection {
  const drillCount = items.filter(({ kind }) =>
    ['dailyDrill', 'drill', 'nextAction'].includes(kind),
  ).length;
  const trainerDates = items.flatMap(item =>
    item.kind === 'trainer' ? [[item.trainerId, date]] : [],
  );
  return {
    actionItem:
      findItem(items, 'nextAction') || findItem(items, 'paper')
        ? null
        : projection.actionItem,
    lastTrainerDates: {
      ...projection.lastTrainerDates,
      ...Object.fromEntries(trainerDates),
    },
    lastDrillDate: drillCount > 0 ? date : projection.lastDrillDate,
    unseenCount: projection.unseenCount - drillCount * DRILL_QUESTION_COUNT,
  };
}

function projectToday(
  todayItems: readonly PlanItem[],
  inputs: PlanInputs,
): Projection {
  const { context, dailyDrill, trainerProgress } = inputs;
  const { access, seenIds, summary, today } = context;
  const openItems = listOpenTasks(
    todayItems.map(item => createTask(item, inputs)),
  ).map(({ item }) => item);
  const actionItem = findPendingAction(context);
  const isActionCovered =
    actionItem &&
    findItem(openItems, 'dailyDrill') &&
    isActionDailyDrill(actionItem, dailyDrill);
  const current = {
    actionItem: isActionCovered ? null : actionItem,
    lastTrainerDates: getTrainerDates(trainerProgress, addDays(today, 1)),
    lastDrillDate: findLatestDrillDate(summary.completions, today),
    unseenCount: countUnseen(access.unlockedPacks, seenIds),
  };
  return applyItems(current, today, openItems);
}

/** Lists the papers still to be started. Today's comes from `todayItems`, which are fixed. */
export function listPlannedPapers(
  todayItems: readonly PlanItem[],
  inputs: PlanInputs,
): ScheduledPaper[] {
  const { context } = inputs;
  const item = findItem(todayItems, 'paper');
  const paper =
    item && !isStarted(createTask(item, inputs))
      ? findPaper(
          listPapers(context.access.unlockedMocks, context),
          item.request,
        )
      : undefined;
  const laterPapers = schedulePapers(
    context,
    addDays(context.today, 1),
    paper?.id,
  );
  return item && paper
    ? [{ ...paper, date: context.today, reason: item.reason }, ...laterPapers]
    : laterPapers;
}

/** Extends today's list to the week and the papers ahead. Nothing is carried over from a missed day. */
export function buildStudyPlan(
  todayItems: readonly PlanItem[],
  inputs: PlanInputs,
): StudyPlan {
  const { context, mistakeList } = inputs;
  const { settings, today } = context;
  const testDate = getComingTestDate(context);
  const papers = listPlannedPapers(todayItems, inputs);
  const trainerChoices = listTrainerChoices(context);
  const laterDates = listDates(addDays(today, 1), WEEK_DAY_COUNT - 1).filter(
    date => testDate === null || date <= testDate,
  );
  const week = [
    { date: today, kind: getDayKind(today, settings), items: todayItems },
  ];
  const dueCounts = countDueByDate(mistakeList, laterDates.at(-1) ?? today);
  let projection = projectToday(todayItems, inputs);
  for (const date of laterDates) {
    const dueCount = dueCounts[date];
    const usesUnseenQuestions = projection.unseenCount > 0;
    const isReview = !usesUnseenQuestions && dueCount > 0;
    const minutes = isReview
      ? createRedoItem(dueCount, settings).minutes
      : getTypicalDrillMinutes(settings);
    const items = planDay(
      {
        ...projection,
        date,
        dailyItem: {
          kind: 'dailyDrill',
          minutes,
          optionalReason: null,
          isReview,
          hasStrongResults: false,
        },
        dailyTarget: null,
        usesUnseenQuestions,
        paper: papers.find(paper => paper.date === date),
        dueCount: isReview ? 0 : dueCount,
        trainerChoices,
      },
      context,
    );
    week.push({ date, kind: getDayKind(date, settings), items });
    projection = applyItems(projection, date, items.filter(isRequired));
  }
  return { week, papers };
}
