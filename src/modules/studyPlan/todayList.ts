import { pick, without } from 'es-toolkit';
import * as v from 'valibot';
import { addDays, localDateSchema } from '../../utils/time';
import { findLatestDrillDate } from '../history/completions';
import {
  countDueOn,
  listNextRedos,
  scheduledRedoSchema,
} from '../mistakes/dueMistakes';
import { getDailyTask } from '../planning/dailyDrill';
import { countDrillQuestions } from '../planning/drillPlan';
import { decideLaunch } from '../planning/launch';
import { hasStrongResults } from '../skills/weakness';
import { type DayInputs, getMinutesLeft, planDay } from './dayPlan';
import { getDayKind } from './days';
import { getDrillMinutes } from './durations';
import { createRedoItem } from './itemFactories';
import { listPapers } from './papers';
import { schedulePapers } from './paperSchedule';
import { findPendingAction, isActionDailyDrill } from './pendingAction';
import {
  findItem,
  MAX_ITEM_COUNT,
  type PlanItem,
  planItemSchema,
} from './planItems';
import { createTask, isStarted, type PlanInputs } from './tasks';
import { getTrainerDates, listTrainerChoices } from './trainerChoice';

/** One day's items. They are stored, so that working through them does not change them. */
export const todayListSchema = v.object({
  date: localDateSchema,
  /** The serialised choices that the list was planned for. */
  signature: v.string(),
  items: v.pipe(v.array(planItemSchema), v.maxLength(MAX_ITEM_COUNT)),
  /** Lets a later day's first launch show its list before the mistakes are loaded. */
  nextRedos: v.optional(v.array(scheduledRedoSchema)),
});

export type TodayList = v.InferOutput<typeof todayListSchema>;

function getSignature({
  context,
  dailyDrill,
  mistakeList,
}: PlanInputs): string {
  return JSON.stringify([
    pick(context.settings, [
      'testDate',
      'timeMultiplier',
      'minutesPerDay',
      'restWeekdays',
      'mockWeekdays',
    ]),
    context.access.isPremium,
    dailyDrill.pick?.target,
    getDailyTask(dailyDrill, context, mistakeList).request === null,
  ]);
}

/** Counts today's redos, done or still due. */
function countTodayRedos({ mistakeList }: PlanInputs): number {
  return (
    mistakeList.redoneTodayCount + countDueOn(mistakeList, mistakeList.today)
  );
}

/** An action that the open daily drill would complete needs no item of its own. */
function findActionItem({ context, dailyDrill, mistakeList }: PlanInputs) {
  const item = findPendingAction(context);
  return item &&
    isActionDailyDrill(item, dailyDrill) &&
    !getDailyTask(dailyDrill, context, mistakeList).isDone
    ? null
    : item;
}

function collectDayInputs(inputs: PlanInputs): DayInputs {
  const { context, dailyDrill, mistakeList, trainerProgress } = inputs;
  const { settings, summary, today } = context;
  const { request } = getDailyTask(dailyDrill, context, mistakeList);
  const dailyTarget = dailyDrill.pick?.target ?? null;
  const redoCount = countTodayRedos(inputs);
  const lastDrillDate = findLatestDrillDate(summary.completions, today);
  return {
    date: today,
    dailyItem: {
      kind: 'dailyDrill',
      minutes: request
        ? getDrillMinutes(request, context)
        : createRedoItem(redoCount, settings).minutes,
      optionalReason: request || redoCount > 0 ? null : 'nothingDue',
      isReview: request === null,
      hasStrongResults:
        dailyTarget !== null &&
        hasStrongResults(summary.skills[dailyTarget.skillKey]),
    },
    dailyTarget,
    usesUnseenQuestions:
      request !== null && countDrillQuestions(request, context).unseenCount > 0,
    paper: schedulePapers(context, today).find(({ date }) => date === today),
    actionItem: findActionItem(inputs),
    // Without a request, the redos are the daily drill.
    dueCount: request ? redoCount : 0,
    trainerChoices: listTrainerChoices(context),
    lastTrainerDates: getTrainerDates(trainerProgress, today),
    // A drill earlier today must not cancel the daily one.
    lastDrillDate:
      lastDrillDate && lastDrillDate >= today
        ? addDays(today, -1)
        : lastDrillDate,
  };
}

/** Returns an item for the latest paper, if it was completed today. */
function findSatPaper(inputs: PlanInputs): PlanItem | undefined {
  const { catalogue, summary } = inputs.context;
  const templates = catalogue.mocks.filter(
    ({ id }) => id === summary.latestMock?.templateOrPackId,
  );
  return listPapers(templates, inputs.context)
    .map(({ request, minutes }): PlanItem => ({
      kind: 'paper',
      request,
      reason: 'routine',
      minutes,
      optionalReason: null,
    }))
    .find(item => createTask(item, inputs).isDone);
}

/** Shortens or removes an item that can no longer be done, such as after a session is deleted. */
function reviseItem(item: PlanItem, inputs: PlanInputs): PlanItem[] {
  const { context } = inputs;
  if (item.kind === 'redo') {
    const questionCount = Math.min(item.questionCount, countTodayRedos(inputs));
    return questionCount > 0
      ? [createRedoItem(questionCount, context.settings)]
      : [];
  }
  const task = createTask(item, inputs);
  if (isStarted(task)) {
    return [item];
  }
  if (item.kind === 'paper') {
    // One paper is enough for a day, so any other that the user sat takes its place.
    return decideLaunch(item.request, context) === 'locked'
      ? []
      : [findSatPaper(inputs) ?? item];
  }
  const isSuperseded =
    item.kind === 'nextAction' &&
    item.mockSequenceNumber !== findPendingAction(context)?.mockSequenceNumber;
  if (isSuperseded) {
    return [];
  }
  // Other practice changes the questions that a drill would serve.
  return task.request?.type === 'drill'
    ? [{ ...item, minutes: getDrillMinutes(task.request, context) }]
    : [item];
}

/** A new report's action takes a free slot, or else that of the last filler not yet started. */
function addNextAction(
  items: readonly PlanItem[],
  inputs: PlanInputs,
): readonly PlanItem[] {
  const { settings, today } = inputs.context;
  const actionItem = findItem(items, 'nextAction')
    ? null
    : findActionItem(inputs);
  if (!actionItem || getDayKind(today, settings) !== 'study') {
    return items;
  }
  const fillers = items.filter(
    item =>
      ['trainer', 'drill', 'redo'].includes(item.kind) &&
      !isStarted(createTask(item, inputs)),
  );
  const keptItems =
    items.length < MAX_ITEM_COUNT
      ? items
      : without(items, ...fillers.slice(-1));
  const hasTime =
    actionItem.minutes <= getMinutesLeft(today, keptItems, settings);
  return keptItems.length < MAX_ITEM_COUNT
    ? [
        ...keptItems,
        { ...actionItem, optionalReason: hasTime ? null : 'noTime' },
      ]
    : items;
}

/**
 * Returns today's list, given the one stored for this date. It is planned again only if the settings,
 * the access or the daily drill have changed, and then around the items that the user has started.
 */
export function updateTodayList(
  previous: TodayList | undefined,
  inputs: PlanInputs,
): TodayList {
  const signature = getSignature(inputs);
  const previousItems = (previous?.items ?? []).flatMap(item =>
    reviseItem(item, inputs),
  );
  const items =
    previous?.signature === signature
      ? previousItems
      : planDay(
          collectDayInputs(inputs),
          inputs.context,
          previousItems.filter(item => isStarted(createTask(item, inputs))),
        );
  return {
    date: inputs.context.today,
    signature,
    items: [...addNextAction(items, inputs)],
    nextRedos: listNextRedos(inputs.mistakeList),
  };
}
