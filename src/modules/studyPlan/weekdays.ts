import { without, xor } from 'es-toolkit';
import { WEEK_DAY_COUNT } from '../../utils/time';
import type { Settings } from '../settings/settings';

type Weekdays = Pick<Settings, 'restWeekdays' | 'mockWeekdays'>;

/** At least one day must be left to plan. */
export function canToggleRestDay(
  { restWeekdays }: Weekdays,
  weekday: number,
): boolean {
  return xor(restWeekdays, [weekday]).length < WEEK_DAY_COUNT;
}

/** No weekday is both a rest day and a mock day. */
export function toggleRestDay(
  { restWeekdays, mockWeekdays }: Weekdays,
  weekday: number,
): Weekdays {
  return {
    restWeekdays: xor(restWeekdays, [weekday]),
    mockWeekdays: without(mockWeekdays, weekday),
  };
}

export function toggleMockDay(
  { restWeekdays, mockWeekdays }: Weekdays,
  weekday: number,
): Weekdays {
  return {
    restWeekdays: without(restWeekdays, weekday),
    mockWeekdays: xor(mockWeekdays, [weekday]),
  };
}
