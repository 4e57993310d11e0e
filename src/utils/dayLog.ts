import { takeRight } from 'es-toolkit';

/** Appends `day`, in place of any entry of the same date, and keeps the last `maxLength` entries. */
export function upsertDay<Day extends { date: string }>(
  days: readonly Day[],
  day: Day,
  maxLength: number,
): Day[] {
  return takeRight(
    [...days.filter(({ date }) => date !== day.date), day],
    maxLength,
  );
}
