import dayjs from 'dayjs';
import { chunk } from 'es-toolkit';
import { WEEKDAYS } from '../../config/planPhrases';
import { RETAINED_MONTH_COUNT } from '../../modules/history/practiceDays';
import { getWeekday, listDates, WEEK_DAY_COUNT } from '../../utils/time';

// A month is YYYY-MM.

export function shiftMonth(dateOrMonth: string, monthCount: number): string {
  return dayjs(dateOrMonth).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns rows of seven dates, with null for the days of other months. */
export function listWeeks(month: string): (string | null)[][] {
  const dates = listDates(`${month}-01`, dayjs(month).daysInMonth());
  const [firstColumn, lastColumn] = [dates[0], dates[dates.length - 1]].map(
    date => WEEKDAYS.indexOf(getWeekday(date)),
  );
  return chunk(
    [
      ...Array(firstColumn).fill(null),
      ...dates,
      ...Array(WEEK_DAY_COUNT - 1 - lastColumn).fill(null),
    ],
    WEEK_DAY_COUNT,
  );
}

/** The calendar spans today and `markedDates`, but no month whose sessions may have been dropped. */
export function getMonthRange(markedDates: readonly string[], today: string) {
  const earliestMonth = shiftMonth(today, 1 - RETAINED_MONTH_COUNT);
  const months = [today, ...markedDates]
    .map(date => date.slice(0, 7))
    .filter(month => month >= earliestMonth)
    .sort();
  return { firstMonth: months[0], lastMonth: months[months.length - 1] };
}
