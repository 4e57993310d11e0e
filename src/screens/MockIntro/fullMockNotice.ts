import { joinSentences } from '../../config/findingPhrases';
import { describePlanDate } from '../../config/planPhrases';
import { filterPapers } from '../../modules/planning/mockPlan';
import type { PracticeContext } from '../../modules/planning/practiceContext';
import { countDaysUntil } from '../../modules/schedule/testDate';
import { getComingTestDate } from '../../modules/studyPlan/days';
import {
  filterByKind,
  isUnseen,
  listPapers,
  type ScheduledPaper,
} from '../../modules/studyPlan/papers';
import { formatCount } from '../../utils/format';
import { WEEK_DAY_COUNT } from '../../utils/time';

function describeRemainder(
  remainingCount: number,
  context: PracticeContext,
): string {
  const testDate = getComingTestDate(context);
  const dayCount = testDate ? countDaysUntil(testDate, context.today) : null;
  const mocks =
    remainingCount === 0
      ? 'no unseen full mock'
      : formatCount(remainingCount, 'unseen full mock');
  if (dayCount === null) {
    return `Sitting it now leaves ${mocks}. It is best to keep one for your final week.`;
  }
  return dayCount > WEEK_DAY_COUNT
    ? `Sitting it now leaves ${mocks} for the ${dayCount} days to your test.`
    : `Sitting it now leaves ${mocks}.`;
}

/** Says when the plan has the next full mock, and what sitting it now leaves. Returns null if none is unseen. */
export function describeFullMockUse(
  context: PracticeContext,
  plannedPapers: readonly ScheduledPaper[],
): string | null {
  const fullMocks = filterPapers(context.catalogue.mocks, {
    type: 'mock',
    kind: 'full',
  });
  const unseenCount = listPapers(fullMocks, context).filter(isUnseen).length;
  const plannedDate = filterByKind(plannedPapers, 'full').at(0)?.date;
  return unseenCount === 0
    ? null
    : joinSentences(
        plannedDate !== undefined &&
          `Your plan has this mock ${describePlanDate(plannedDate, context.today)}.`,
        describeRemainder(unseenCount - 1, context),
      );
}
