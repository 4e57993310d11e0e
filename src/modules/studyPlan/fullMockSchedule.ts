import { minBy } from 'es-toolkit';
import { addDays, listDates, WEEK_DAY_COUNT } from '../../utils/time';
import { countDaysUntil } from '../schedule/testDate';
import type { Settings } from '../settings/settings';
import { countDaysSince, isMockDay } from './days';
import { isMostlyUnseen, type Paper, type ScheduledPaper } from './papers';

/** The days before the test for the last full mock, by preference. They cover every weekday. */
const FINAL_MOCK_OFFSETS = [4, 3, 5, 6, 2, 7, 8];
const MIN_GAP_DAYS = 3;
const MAX_GAP_DAYS = 14;
const UNDATED_GAP_DAYS = 28;

export interface FullMockInputs {
  /** The full papers, in the order in which they open. */
  papers: readonly Paper[];
  firstDate: string;
  /** When the previous full mock was sat. */
  lastDate: string | null;
  testDate: string | null;
  settings: Settings;
}

function isAvailable(
  date: string,
  { firstDate, lastDate, settings }: FullMockInputs,
  gapDays: number,
): boolean {
  return (
    date >= firstDate &&
    countDaysSince(lastDate, date) >= gapDays &&
    isMockDay(date, settings)
  );
}

function findFinalDate(
  testDate: string,
  inputs: FullMockInputs,
  gapDays: number,
): string | undefined {
  return FINAL_MOCK_OFFSETS.map(offset => addDays(testDate, -offset)).find(
    date => isAvailable(date, inputs, gapDays),
  );
}

/**
 * Spreads up to `mockCount` dates evenly back from `finalDate`. The spacing does not depend on today's
 * date, so a mock stays on its day as that day approaches.
 */
function spreadDates(
  finalDate: string,
  mockCount: number,
  inputs: FullMockInputs,
): string[] {
  const spanDays = mockCount * MAX_GAP_DAYS;
  const availableDates = listDates(
    addDays(finalDate, -spanDays),
    spanDays,
  ).filter(date => isAvailable(date, inputs, MIN_GAP_DAYS));
  const dates = [finalDate];
  for (
    let remainingCount = mockCount - 1;
    remainingCount > 0;
    remainingCount--
  ) {
    const getGapDays = (date: string) => countDaysUntil(dates[0], date);
    const candidates = availableDates.filter(
      date => getGapDays(date) >= MIN_GAP_DAYS,
    );
    if (candidates.length === 0) {
      break;
    }
    const idealGapDays = Math.min(
      MAX_GAP_DAYS,
      getGapDays(candidates[0]) / remainingCount,
      countDaysSince(inputs.lastDate, dates[0]) / (remainingCount + 1),
    );
    // Reversed, so that a tie goes to the later date and leaves room for the remaining mocks.
    dates.unshift(
      minBy(candidates.reverse(), date =>
        Math.abs(getGapDays(date) - idealGapDays),
      )!,
    );
  }
  return dates;
}

/** The last unseen paper is kept for a test date. */
function scheduleWithoutDate(
  unseenPapers: readonly Paper[],
  inputs: FullMockInputs,
): ScheduledPaper[] {
  const date = listDates(inputs.firstDate, WEEK_DAY_COUNT + 1).find(candidate =>
    isAvailable(candidate, inputs, UNDATED_GAP_DAYS),
  );
  return date && unseenPapers.length > 1
    ? [{ ...unseenPapers[0], date, reason: 'routine' }]
    : [];
}

/** With every paper seen, one is repeated for its timing, unless a full mock was sat in the fortnight before. */
function scheduleRepeat(
  testDate: string,
  inputs: FullMockInputs,
): ScheduledPaper[] {
  const date = findFinalDate(testDate, inputs, MAX_GAP_DAYS);
  const paper = inputs.papers.at(0);
  return date && paper ? [{ ...paper, date, reason: 'repeat' }] : [];
}

/** A paper for which no day is left is not scheduled. */
export function scheduleFullMocks(inputs: FullMockInputs): ScheduledPaper[] {
  const { testDate } = inputs;
  const unseenPapers = inputs.papers.filter(isMostlyUnseen);
  if (testDate === null) {
    return scheduleWithoutDate(unseenPapers, inputs);
  }
  if (unseenPapers.length === 0) {
    return scheduleRepeat(testDate, inputs);
  }
  const finalDate = findFinalDate(testDate, inputs, MIN_GAP_DAYS);
  const dates = finalDate
    ? spreadDates(finalDate, unseenPapers.length, inputs)
    : [];
  return dates.map((date, index) => ({
    ...unseenPapers[index],
    date,
    reason: date === finalDate ? 'final' : 'routine',
  }));
}
