import { range } from 'es-toolkit';
import { addDays, getWeekday, toLocalDate } from '../../utils/time';
import { findLatestDrillDate } from '../history/completions';
import type { PracticeContext } from '../planning/practiceContext';
import type { Settings } from '../settings/settings';

/** Below the limits on pending notifications: 64 on iOS and 50 in notifee on Android. */
export const SCHEDULED_DAY_COUNT = 45;

/**
 * Returns the epoch milliseconds of each coming reminder. There is none on a rest day, on `doneDate`,
 * or from the test date on. Each is computed from its own local date, so it keeps its time across
 * daylight saving changes.
 */
export function getReminderTimes(
  {
    reminderTime,
    restWeekdays,
    testDate,
  }: Pick<Settings, 'reminderTime' | 'restWeekdays' | 'testDate'>,
  doneDate: string | null,
  nowMs: number,
): number[] {
  const [hour, minute] = reminderTime.split(':').map(Number);
  const hasWork = (date: string) =>
    date !== doneDate &&
    !restWeekdays.includes(getWeekday(date)) &&
    (testDate === null || date < testDate);
  const now = new Date(nowMs);
  return range(0, SCHEDULED_DAY_COUNT)
    .map(dayOffset =>
      new Date(
        now.getFullYear(),
        now.getMonth(),
        now.getDate() + dayOffset,
        hour,
        minute,
      ).getTime(),
    )
    .filter(timeMs => timeMs > nowMs && hasWork(toLocalDate(timeMs)));
}

/** The offer follows the first drill, and stands until the user makes a choice. */
export function shouldOfferReminder({
  settings,
  summary,
  today,
}: PracticeContext): boolean {
  const { hasChosenReminder, reminderOn, testDate } = settings;
  return (
    !hasChosenReminder &&
    !reminderOn &&
    (testDate === null || addDays(today, 1) < testDate) &&
    findLatestDrillDate(summary.completions, today) !== null
  );
}
