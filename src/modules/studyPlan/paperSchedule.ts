import { compact, partition, sortBy } from 'es-toolkit';
import type { MockKind } from '../../content/types';
import { addDays } from '../../utils/time';
import { findLatestDate } from '../history/completions';
import type { PracticeContext } from '../planning/practiceContext';
import type { MockRequest } from '../planning/requests';
import { getComingTestDate } from './days';
import { scheduleFullMocks } from './fullMockSchedule';
import {
  getRequestKey,
  listPapers,
  type Paper,
  type ScheduledPaper,
} from './papers';
import { MIN_PAPER_GAP_DAYS, scheduleShortPapers } from './shortPaperSchedule';

/** Returns the paper that `request` would open. */
export function findPaper(
  papers: readonly Paper[],
  request: MockRequest,
): Paper | undefined {
  return papers.find(
    paper => getRequestKey(paper.request) === getRequestKey(request),
  );
}

/**
 * Schedules the unlocked papers from `firstDate` to the test, or for about a week if there is no test
 * date. A paper in progress counts as sat today, and so does `todayPaperId`.
 */
export function schedulePapers(
  context: PracticeContext,
  firstDate: string,
  todayPaperId?: string,
): ScheduledPaper[] {
  const { access, activeSession, settings, summary, today } = context;
  const testDate = getComingTestDate(context);
  const [todayPapers, otherPapers] = partition(
    listPapers(access.unlockedMocks, context),
    ({ id }) => id === todayPaperId || id === activeSession?.templateOrPackId,
  );
  const [fullPapers, shortPapers] = partition(
    otherPapers,
    ({ request }) => request.kind === 'full',
  );
  const isSatToday = (kinds: MockKind[]) =>
    todayPapers.some(({ request }) => kinds.includes(request.kind));
  const findLastDate = (kinds: MockKind[]) =>
    isSatToday(kinds)
      ? today
      : findLatestDate(summary.completions, kinds, today);
  const lastFullDate = findLastDate(['full']);
  const lastShortDate = findLastDate(['sprint', 'section']);
  const needsFirstMock =
    !summary.hasReadinessMock && !isSatToday(['sprint', 'full']);

  const fullMockLowerBounds = compact([
    firstDate,
    lastShortDate && addDays(lastShortDate, MIN_PAPER_GAP_DAYS),
    // A full mock is never a user's first session.
    summary.completedSessionCount === 0 && addDays(today, 1),
  ]);
  const fullMocks = scheduleFullMocks({
    // With no test date, a sprint comes first.
    papers: testDate === null && needsFirstMock ? [] : fullPapers,
    firstDate: fullMockLowerBounds.sort().at(-1)!,
    lastDate: lastFullDate,
    testDate,
    settings,
  });
  const shortSchedule = scheduleShortPapers(
    {
      papers: shortPapers,
      firstDate,
      lastDate: lastShortDate,
      fullMockDates: compact([
        lastFullDate,
        ...fullMocks.map(({ date }) => date),
      ]),
      needsFirstMock,
    },
    context,
  );
  return sortBy([...fullMocks, ...shortSchedule], ['date']);
}
