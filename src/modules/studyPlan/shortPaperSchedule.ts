// A short paper is a sprint or a section paper.
import { clamp, sortBy, union, without } from 'es-toolkit';
import type { MockKind } from '../../content/types';
import { addDays, listDates, WEEK_DAY_COUNT } from '../../utils/time';
import { filterPapers } from '../planning/mockPlan';
import type { PracticeContext } from '../planning/practiceContext';
import { countDaysUntil } from '../schedule/testDate';
import { findWeakSection, rankSections } from '../skills/weakness';
import {
  countDaysSince,
  getComingTestDate,
  getDayKind,
  isMockDay,
} from './days';
import {
  filterByKind,
  getRequestKey,
  isMostlyUnseen,
  isUnseen,
  type Paper,
  type ScheduledPaper,
} from './papers';

/** No two papers fall on consecutive days. */
export const MIN_PAPER_GAP_DAYS = 2;
const MAX_GAP_DAYS = WEEK_DAY_COUNT;

export interface ShortPaperInputs {
  papers: readonly Paper[];
  firstDate: string;
  /** When the previous short paper was sat. */
  lastDate: string | null;
  /** The latest full mock that was sat, and those that are scheduled. */
  fullMockDates: readonly string[];
  needsFirstMock: boolean;
}

/** Only the first mock can fall before the weeks that the papers fill, so the dates between are left out. */
function listCandidateDates(
  { firstDate, papers }: ShortPaperInputs,
  testDate: string | null,
): string[] {
  if (testDate === null) {
    return listDates(firstDate, WEEK_DAY_COUNT);
  }
  const spanDays = papers.length * MAX_GAP_DAYS;
  return union(
    listDates(firstDate, WEEK_DAY_COUNT),
    listDates(addDays(testDate, -spanDays), spanDays),
  ).filter(date => date >= firstDate && date < testDate);
}

/**
 * Returns the days that must separate a paper on `date` from the previous one. Papers are weekly, from
 * as late as lets them all fit, and closer together if fewer weeks are left. Null means too early.
 */
function getGapDays(
  date: string,
  paperCount: number,
  { fullMockDates }: ShortPaperInputs,
  testDate: string | null,
): number | null {
  if (testDate === null) {
    return MAX_GAP_DAYS;
  }
  const daysLeft = countDaysUntil(testDate, date);
  const fullMockCount = fullMockDates.filter(
    mockDate => mockDate > date,
  ).length;
  return daysLeft > paperCount * MAX_GAP_DAYS
    ? null
    : clamp(
        Math.floor(daysLeft / (paperCount + fullMockCount)),
        MIN_PAPER_GAP_DAYS,
        MAX_GAP_DAYS,
      );
}

/**
 * Sprints and section papers are used up at the same rate. The sections take turns, from the weakest.
 * A partly seen paper waits until no unseen one of its kind is left.
 */
function sortByPriority(
  remaining: readonly Paper[],
  { access, summary }: PracticeContext,
): Paper[] {
  const sectionIds = rankSections(summary.skills);
  const getRemainingShare = (kind: MockKind) =>
    filterByKind(remaining, kind).length /
    access.unlockedMocks.filter(mock => mock.kind === kind).length;
  const countUsed = ({ request }: Paper) =>
    filterPapers(access.unlockedMocks, request).length -
    remaining.filter(
      other => getRequestKey(other.request) === getRequestKey(request),
    ).length;
  const candidates = remaining
    .filter(
      paper =>
        isUnseen(paper) ||
        !filterByKind(remaining, paper.request.kind).some(isUnseen),
    )
    .map(paper => ({
      paper,
      usedShare: 1 - getRemainingShare(paper.request.kind),
      usedCount: countUsed(paper),
      sectionRank:
        paper.request.kind === 'section'
          ? sectionIds.indexOf(paper.request.sectionId)
          : -1,
    }));
  return sortBy(candidates, ['usedShare', 'usedCount', 'sectionRank']).map(
    ({ paper }) => paper,
  );
}

function getReason(
  { request }: Paper,
  { summary }: PracticeContext,
): ScheduledPaper['reason'] {
  return request.kind === 'section' &&
    request.sectionId === findWeakSection(summary.skills)
    ? 'weakSection'
    : 'routine';
}

/** A paper longer than the day's minutes needs a mock day. One for which no day is left is not scheduled. */
export function scheduleShortPapers(
  inputs: ShortPaperInputs,
  context: PracticeContext,
): ScheduledPaper[] {
  const { settings } = context;
  const testDate = getComingTestDate(context);
  const freeDates = listCandidateDates(inputs, testDate).filter(
    date =>
      getDayKind(date, settings) === 'study' &&
      inputs.fullMockDates.every(
        mockDate =>
          Math.abs(countDaysUntil(mockDate, date)) >= MIN_PAPER_GAP_DAYS,
      ),
  );
  const schedule: ScheduledPaper[] = [];
  let remaining = inputs.papers.filter(isMostlyUnseen);
  let { lastDate } = inputs;
  for (const date of freeDates) {
    const fitsDay = ({ minutes }: Paper) =>
      minutes <= settings.minutesPerDay || isMockDay(date, settings);
    // Readiness needs one mock, however far off the test is.
    const isFirstMock =
      inputs.needsFirstMock &&
      schedule.length === 0 &&
      filterByKind(remaining, 'sprint').length > 0;
    const gapDays = isFirstMock
      ? MIN_PAPER_GAP_DAYS
      : getGapDays(date, remaining.length, inputs, testDate);
    const isDue = gapDays !== null && countDaysSince(lastDate, date) >= gapDays;
    const paper =
      isDue &&
      sortByPriority(
        isFirstMock ? filterByKind(remaining, 'sprint') : remaining,
        context,
      ).find(fitsDay);
    if (paper) {
      schedule.push({
        ...paper,
        date,
        reason: isFirstMock ? 'firstMock' : getReason(paper, context),
      });
      remaining = without(remaining, paper);
      lastDate = date;
    }
  }
  return schedule;
}
