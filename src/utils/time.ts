import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import * as v from 'valibot';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const WEEK_DAY_COUNT = 7;

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** A calendar date, YYYY-MM-DD, with no time zone. */
export const localDateSchema = v.pipe(v.string(), v.isoDate());

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toLocalDate(instant: dayjs.ConfigType): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** `date` is a calendar date. The arithmetic is in UTC, where every day has 24 hours. */
export function addDays(date: string, dayCount: number): string {
  return toTimestamp(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** Lists `dayCount` consecutive calendar dates from `firstDate`. */
export function listDates(firstDate: string, dayCount: number): string[] {
  return range(0, dayCount).map(offset => addDays(firstDate, offset));
}

/** Returns the weekday of the calendar date `date`, from 0 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}
