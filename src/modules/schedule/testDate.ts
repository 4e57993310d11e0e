import dayjs from 'dayjs';
import { DAY_MS } from '../../utils/time';
import type { Region } from '../settings/settings';

/** Testing opens in July. It runs through September in the UK, and into early August in ANZ (MM-DD). */
const SEASON_START_MONTH = '07';
const SEASON_END_DAYS: Record<Region, string> = { UK: '09-30', ANZ: '08-10' };

/** Both parameters are local dates. The result is negative if `date` is before `fromDate`. */
export function countDaysUntil(date: string, fromDate: string): number {
  return (Date.parse(date) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns the month, as YYYY-MM, where the date picker opens: this one during the region's season, otherwise the next July. */
export function getOpeningMonth(region: Region, today: string): string {
  const year = dayjs(today).year();
  const seasonYear =
    today <= `${year}-${SEASON_END_DAYS[region]}` ? year : year + 1;
  const startMonth = `${seasonYear}-${SEASON_START_MONTH}`;
  return today < startMonth ? startMonth : dayjs(today).format('YYYY-MM');
}
