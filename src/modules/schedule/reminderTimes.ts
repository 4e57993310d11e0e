import { range } from 'es-toolkit';
import { toLocalDate } from '../../utils/time';

/** Below the limits on pending notifications: 64 on iOS and 50 in notifee on Android. */
export const SCHEDULED_DAY_COUNT = 45;

/**
 * Returns the epoch milliseconds of each coming reminder, up to and including `testDate`.
 * Each is computed from its own local date, so it keeps `time` (HH:mm) across daylight saving changes.
 */
export function getReminderTimes(
  time: string,
  testDate: string | null,
  nowMs: number,
): number[] {
  const [hour, minute] = time.split(':').map(Number);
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
    .filter(
      timeMs =>
        timeMs > nowMs &&
        (testDate === null || toLocalDate(timeMs) <= testDate),
    );
}
