import dayjs from 'dayjs';

/** Both parameters are local dates. The result is negative once the test date has passed. */
export function countDaysUntil(testDate: string, today: string): number {
  // Rounding absorbs the hour gained or lost at a daylight saving change.
  return Math.round(dayjs(testDate).diff(today, 'day', true));
}

/** Returns the first day of the next July, when testing opens in both regions, or `today` during July. */
export function getNextTestSeasonDate(today: string): string {
  const year = dayjs(today).year();
  if (today.startsWith(`${year}-07`)) {
    return today;
  }
  return `${today < `${year}-07` ? year : year + 1}-07-01`;
}
