import { sortBy } from 'es-toolkit';
import { addDays } from '../../utils/time';
import type { PracticeContext } from '../planning/practiceContext';
import type { Settings } from '../settings/settings';
import { type DrillTarget, isAccuracySkillKey } from '../skills/skills';
import { countDaysSince, getDayKind, getDayMinutes, isMockDay } from './days';
import { type DrillQuota, getDrillQuota } from './drillQuota';
import {
  createDrillFactory,
  createFixedFactory,
  createRedoFactory,
  createTrainerFactory,
  type ItemFactory,
  TEST_DAY_PLAN_ITEM,
} from './itemFactories';
import type { ScheduledPaper } from './papers';
import {
  findItem,
  getItemId,
  isRequired,
  type ItemOfKind,
  MAX_ITEM_COUNT,
  type PlanItem,
  sumMinutes,
} from './planItems';
import {
  rankTrainers,
  type TrainerChoice,
  type TrainerDates,
} from './trainerChoice';

const MOCK_DAY_MINUTES = 120;

/** What one day's plan can be made of. */
export interface DayInputs {
  date: string;
  dailyItem: ItemOfKind<'dailyDrill'>;
  /** Null for a later day, and if no skill can move. */
  dailyTarget: DrillTarget | null;
  /** True if the daily drill serves any unseen question. */
  usesUnseenQuestions: boolean;
  paper: ScheduledPaper | undefined;
  actionItem: ItemOfKind<'nextAction'> | null;
  dueCount: number;
  trainerChoices: readonly TrainerChoice[];
  lastTrainerDates: TrainerDates;
  lastDrillDate: string | null;
}

/** A mock day's two hours are used only for a paper that is longer than the day's minutes. */
export function getMinutesLeft(
  date: string,
  items: readonly PlanItem[],
  settings: Settings,
): number {
  const paperMinutes = findItem(items, 'paper')?.minutes ?? 0;
  const limit =
    paperMinutes > settings.minutesPerDay && isMockDay(date, settings)
      ? MOCK_DAY_MINUTES
      : getDayMinutes(date, settings);
  return limit - sumMinutes(items);
}

function addPaper(
  items: readonly PlanItem[],
  { date, paper }: DayInputs,
  settings: Settings,
): readonly PlanItem[] {
  const otherItems = items.filter(({ kind }) => kind !== 'dailyDrill');
  if (
    !paper ||
    findItem(items, 'paper') ||
    otherItems.length >= MAX_ITEM_COUNT - 1
  ) {
    return items;
  }
  const { request, reason, minutes } = paper;
  const hasTime =
    minutes > settings.minutesPerDay ||
    minutes <= getMinutesLeft(date, items, settings);
  return hasTime
    ? [
        ...items,
        { kind: 'paper', request, reason, minutes, optionalReason: null },
      ]
    : items;
}

function isDrillDue(
  { date, lastDrillDate }: DayInputs,
  { intervalDays, sectionIds }: DrillQuota,
): boolean {
  return (
    sectionIds.length > 0 && countDaysSince(lastDrillDate, date) >= intervalDays
  );
}

/** The daily drill is always on offer. Returns why it is outside the day's plan, if it is. */
function getDailyOptionalReason(
  items: readonly PlanItem[],
  day: DayInputs,
  quota: DrillQuota,
  settings: Settings,
): PlanItem['optionalReason'] {
  const { date, dailyItem, dailyTarget } = day;
  if (dailyItem.optionalReason) {
    return dailyItem.optionalReason;
  }
  if (getDayMinutes(date, settings) === 0) {
    return 'dayOff';
  }
  const isReserved =
    dailyTarget !== null && !quota.sectionIds.includes(dailyTarget.sectionId);
  if (day.usesUnseenQuestions && (isReserved || !isDrillDue(day, quota))) {
    return 'savingQuestions';
  }
  return dailyItem.minutes > getMinutesLeft(date, items, settings)
    ? 'noTime'
    : null;
}

/** Lists what may fill a study day without a paper, by priority. */
function listStudyFactories(
  day: DayInputs,
  dailyItem: PlanItem,
  quota: DrillQuota,
  context: PracticeContext,
): ItemFactory[] {
  const { date, dailyTarget, actionItem, lastTrainerDates } = day;
  const sectionIds = quota.sectionIds.filter(
    id => id !== dailyTarget?.sectionId && id !== actionItem?.action.sectionId,
  );
  const skillKey =
    dailyTarget && !isAccuracySkillKey(dailyTarget.skillKey)
      ? dailyTarget.skillKey
      : undefined;
  const needsSubstitute =
    dailyItem.optionalReason === 'savingQuestions' && isDrillDue(day, quota);
  // Second drills alternate with the trainers, which they would otherwise displace.
  const hasSecondDrill =
    quota.allowsSecondDrill &&
    Object.values(lastTrainerDates).includes(addDays(date, -1));
  return [
    createFixedFactory(actionItem),
    ...(needsSubstitute
      ? [createDrillFactory(sectionIds, context, skillKey)]
      : []),
    createRedoFactory(day.dueCount, context.settings),
    ...(hasSecondDrill ? [createDrillFactory(sectionIds, context)] : []),
    ...rankTrainers(day.trainerChoices, lastTrainerDates, date).map(
      createTrainerFactory,
    ),
  ];
}

function listFactories(
  items: readonly PlanItem[],
  day: DayInputs,
  quota: DrillQuota,
  context: PracticeContext,
): ItemFactory[] {
  switch (getDayKind(day.date, context.settings)) {
    case 'rest':
      return [];
    case 'test':
      return [() => ({ ...TEST_DAY_PLAN_ITEM, optionalReason: 'dayOff' })];
    case 'light':
      return [createFixedFactory(TEST_DAY_PLAN_ITEM)];
    case 'study':
      // Beside a paper, the last slot is kept for its report's next action.
      return findItem(items, 'paper')
        ? []
        : listStudyFactories(
            day,
            findItem(items, 'dailyDrill')!,
            quota,
            context,
          );
  }
}

/** Fills one day around `keptItems`. The daily drill leads, unless it is optional. */
export function planDay(
  day: DayInputs,
  context: PracticeContext,
  keptItems: readonly PlanItem[] = [],
): PlanItem[] {
  const { settings } = context;
  const quota = getDrillQuota(day.date, context);
  const items = [...addPaper(keptItems, day, settings)];
  if (!findItem(items, 'dailyDrill')) {
    items.push({
      ...day.dailyItem,
      optionalReason: getDailyOptionalReason(items, day, quota, settings),
    });
  }
  for (const createItem of listFactories(items, day, quota, context)) {
    const item =
      items.length < MAX_ITEM_COUNT &&
      createItem(getMinutesLeft(day.date, items, settings));
    if (item && !items.map(getItemId).includes(getItemId(item))) {
      items.push(item);
    }
  }
  const getDailyRank = (item: PlanItem) => (isRequired(item) ? -1 : 1);
  return sortBy(items, [
    item => (item.kind === 'dailyDrill' ? getDailyRank(item) : 0),
  ]);
}
