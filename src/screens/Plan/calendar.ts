import dayjs from 'dayjs';
import { WEEKDAYS } from '../../config/planPhrases';
import { RETAINED_MONTH_COUNT } from '../../modules/history/practiceDays';
import {
  addDays,
  getWeekday,
  listDates,
  toLocalDate,
  WEEK_DAY_COUNT,
} from '../../utils/time';

const PAGE_DAY_COUNT = 6 * WEEK_DAY_COUNT;
const PAST_DAY_COUNT = 2 * WEEK_DAY_COUNT;

function getMonday(date: string): string {
  return addDays(date, -WEEKDAYS.indexOf(getWeekday(date)));
}

/**
 * Returns six whole weeks. Page 0 starts two weeks before this one, or with the first week that
 * has a mark. Paging reaches `markedDates`, but no month whose sessions may have been dropped.
 */
export function getCalendarPage(
  pageIndex: number,
  markedDates: readonly string[],
  today: string,
) {
  const recentDate = addDays(today, -PAST_DAY_COUNT);
  const [firstMarkedDate] = [today, ...markedDates].sort();
  const firstDate = addDays(
    getMonday(firstMarkedDate > recentDate ? firstMarkedDate : recentDate),
    pageIndex * PAGE_DAY_COUNT,
  );
  const lastDate = addDays(firstDate, PAGE_DAY_COUNT - 1);
  const earliestDate = toLocalDate(
    dayjs(today)
      .startOf('month')
      .subtract(RETAINED_MONTH_COUNT - 1, 'month'),
  );
  return {
    firstDate,
    lastDate,
    dates: listDates(firstDate, PAGE_DAY_COUNT),
    hasPrevious:
      [today, ...markedDates].some(date => date < firstDate) &&
      addDays(firstDate, -PAGE_DAY_COUNT) >= earliestDate,
    hasNext: [today, ...markedDates].some(date => date > lastDate),
  };
}
