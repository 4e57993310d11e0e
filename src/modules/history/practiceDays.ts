import { takeRight, union } from 'es-toolkit';
import * as v from 'valibot';
import { upsertDay } from '../../utils/dayLog';
import { countSchema } from '../../utils/schemas';
import { localDateSchema, WEEK_DAY_COUNT } from '../../utils/time';
import { getRules } from '../exam/sessionKinds';
import {
  getDisplayValue,
  isRated,
  skillKeySchema,
  type Skills,
} from '../skills/skills';
import type { HistoryEntry } from './historyEntry';

export const RETAINED_MONTH_COUNT = 12;
/** Today, the week before it, and the day that gives that week's opening skills. */
const RECENT_DAY_COUNT = WEEK_DAY_COUNT + 2;

const practiceDaySchema = v.object({
  date: localDateSchema,
  drillCount: countSchema,
  paperCount: countSchema,
  answeredCount: countSchema,
  /** The displayed value of each rated skill, after the day's last session. */
  skillValues: v.record(skillKeySchema, v.number()),
});

/** The days on which a session had an answer. Both lists are in the order of their last update. */
export const practiceDaysSchema = v.object({
  /** `month` is YYYY-MM, and each of `days` is DD. */
  months: v.array(v.object({ month: v.string(), days: v.array(v.string()) })),
  recentDays: v.array(practiceDaySchema),
});

export type PracticeDay = v.InferOutput<typeof practiceDaySchema>;
export type PracticeDays = v.InferOutput<typeof practiceDaysSchema>;

export const EMPTY_PRACTICE_DAYS: PracticeDays = { months: [], recentDays: [] };

function addToMonths(months: PracticeDays['months'], date: string) {
  const month = date.slice(0, 7);
  const previous = months.find(other => other.month === month);
  const days = union(previous?.days ?? [], [date.slice(8)]);
  return takeRight(
    [...months.filter(other => other !== previous), { month, days }],
    RETAINED_MONTH_COUNT,
  );
}

function addToRecentDays(
  days: readonly PracticeDay[],
  entry: HistoryEntry,
  skills: Skills,
): PracticeDay[] {
  const previous = days.find(({ date }) => date === entry.practisedOn);
  const isDrill = getRules(entry).player === 'drill';
  const day = {
    date: entry.practisedOn,
    drillCount: (previous?.drillCount ?? 0) + (isDrill ? 1 : 0),
    paperCount: (previous?.paperCount ?? 0) + (isDrill ? 0 : 1),
    answeredCount: (previous?.answeredCount ?? 0) + entry.answeredCount,
    skillValues: Object.fromEntries(
      Object.values(skills)
        .filter(isRated)
        .map(skill => [skill.skillKey, getDisplayValue(skill)]),
    ),
  };
  return upsertDay(days, day, RECENT_DAY_COUNT);
}

/** `skills` are those after `entry`. */
export function applyPracticeDay(
  practiceDays: PracticeDays,
  entry: HistoryEntry,
  skills: Skills,
): PracticeDays {
  return entry.answeredCount === 0
    ? practiceDays
    : {
        months: addToMonths(practiceDays.months, entry.practisedOn),
        recentDays: addToRecentDays(practiceDays.recentDays, entry, skills),
      };
}

export function listSessionDates({ months }: PracticeDays): string[] {
  return months.flatMap(({ month, days }) =>
    days.map(day => `${month}-${day}`),
  );
}
