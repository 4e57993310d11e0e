import { getWeekday } from '../../utils/time';
import type { PracticeContext } from '../planning/practiceContext';
import { countDaysUntil } from '../schedule/testDate';
import type { Settings } from '../settings/settings';

/** The limit on the day before the test, at standard time. */
const LIGHT_DAY_MINUTES = 15;

/** "light" is the day before the test. */
export type DayKind = 'study' | 'rest' | 'light' | 'test';

export function getDayKind(
  date: string,
  { testDate, restWeekdays }: Pick<Settings, 'testDate' | 'restWeekdays'>,
): DayKind {
  if (date === testDate) {
    return 'test';
  }
  if (restWeekdays.includes(getWeekday(date))) {
    return 'rest';
  }
  return testDate && countDaysUntil(testDate, date) === 1 ? 'light' : 'study';
}

export function getDayMinutes(date: string, settings: Settings): number {
  const { minutesPerDay, timeMultiplier } = settings;
  return {
    study: minutesPerDay,
    light: Math.min(minutesPerDay, LIGHT_DAY_MINUTES * timeMultiplier),
    rest: 0,
    test: 0,
  }[getDayKind(date, settings)];
}

/** True if the user has time on `date` for a paper of any length. */
export function isMockDay(date: string, settings: Settings): boolean {
  return (
    settings.mockWeekdays.includes(getWeekday(date)) &&
    getDayKind(date, settings) === 'study'
  );
}

/** A test date that has passed is planned for like no date. */
export function getComingTestDate({
  settings: { testDate },
  today,
}: PracticeContext): string | null {
  return testDate !== null && testDate >= today ? testDate : null;
}

/** Returns Infinity if `earlierDate` is null. */
export function countDaysSince(
  earlierDate: string | null,
  date: string,
): number {
  return earlierDate === null ? Infinity : countDaysUntil(date, earlierDate);
}
