import { maxBy, minBy, sumBy } from 'es-toolkit';
import * as v from 'valibot';
import { upsertDay } from '../../utils/dayLog';
import { countSchema } from '../../utils/schemas';
import {
  addDays,
  listDates,
  localDateSchema,
  toLocalDate,
  WEEK_DAY_COUNT,
} from '../../utils/time';
import {
  listSessionDates,
  type PracticeDay,
  type PracticeDays,
} from '../history/practiceDays';
import type { PacerPaper } from '../pacer/records';
import { SKILL_KEYS, type SkillKey } from '../skills/skills';
import { MAX_STORED_DAYS, type TrainerProgress } from '../trainers/progress';

/** The number of redos on each local date. A question's note keeps only its latest. */
export const redoDaysSchema = v.pipe(
  v.array(v.object({ date: localDateSchema, count: countSchema })),
  v.maxLength(MAX_STORED_DAYS),
);

export type RedoDays = v.InferOutput<typeof redoDaysSchema>;

/** Every kind of practice, by day. */
export interface PracticeLog {
  practiceDays: PracticeDays;
  redoDays: RedoDays;
  trainerDays: TrainerProgress['days'];
  pacerPapers: readonly PacerPaper[];
}

export interface SkillMove {
  skillKey: SkillKey;
  before: number;
  after: number;
}

export type WeekSummary = ReturnType<typeof summariseLastWeek>;

export function getRedoCount(redoDays: RedoDays, date: string): number {
  return redoDays.find(day => day.date === date)?.count ?? 0;
}

export function setRedoCount(
  redoDays: RedoDays,
  date: string,
  count: number,
): RedoDays {
  return upsertDay(redoDays, { date, count }, MAX_STORED_DAYS);
}

const listPacerDates = ({ pacerPapers }: PracticeLog) =>
  pacerPapers.map(({ startedAt }) => toLocalDate(startedAt));

export function getPractisedDates(log: PracticeLog): Set<string> {
  return new Set([
    ...listSessionDates(log.practiceDays),
    ...[...log.redoDays, ...log.trainerDays].map(({ date }) => date),
    ...listPacerDates(log),
  ]);
}

/** Returns the skills at the start of `date`. */
function findSkillValues(
  days: readonly PracticeDay[],
  date: string,
): PracticeDay['skillValues'] {
  return days.filter(day => day.date < date).at(-1)?.skillValues ?? {};
}

function compareSkills(
  days: readonly PracticeDay[],
  firstDate: string,
  today: string,
) {
  const opening = findSkillValues(days, firstDate);
  const closing = findSkillValues(days, today);
  const ratedKeys = SKILL_KEYS.filter(key => key in closing);
  const moves = ratedKeys
    .filter(key => key in opening)
    .map((skillKey): SkillMove => ({
      skillKey,
      before: opening[skillKey]!,
      after: closing[skillKey]!,
    }));
  const getChange = ({ before, after }: SkillMove) => after - before;
  return {
    ratedCount: ratedKeys.length,
    newlyRatedKeys: ratedKeys.filter(key => !(key in opening)),
    largestRise: maxBy(
      moves.filter(move => getChange(move) > 0),
      getChange,
    ),
    largestFall: minBy(
      moves.filter(move => getChange(move) < 0),
      getChange,
    ),
  };
}

/** Summarises the seven days before `today`. */
export function summariseLastWeek(log: PracticeLog, today: string) {
  const firstDate = addDays(today, -WEEK_DAY_COUNT);
  const dates = listDates(firstDate, WEEK_DAY_COUNT);
  const isInWeek = ({ date }: { date: string }) => dates.includes(date);
  const practisedDates = getPractisedDates(log);
  const { recentDays } = log.practiceDays;
  const sessionDays = recentDays.filter(isInWeek);
  return {
    firstDate,
    lastDate: addDays(today, -1),
    dayCount: dates.filter(date => practisedDates.has(date)).length,
    answeredCount: sumBy(sessionDays, day => day.answeredCount),
    drillCount: sumBy(sessionDays, day => day.drillCount),
    paperCount: sumBy(sessionDays, day => day.paperCount),
    redoCount: sumBy(log.redoDays.filter(isInWeek), day => day.count),
    trainerDayCount: log.trainerDays.filter(isInWeek).length,
    pacerCount: listPacerDates(log).filter(date => dates.includes(date)).length,
    ...compareSkills(recentDays, firstDate, today),
  };
}
