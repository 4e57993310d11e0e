import { CATALOGUE } from '../content';
import type { MockKind } from '../content/types';
import { listSeenPaperIds, planMock } from '../modules/coaching/mockPlan';
import { getQuestionIds } from '../modules/exam/selectors';
import { sumBy } from '../utils/collections';
import { formatCount, formatDuration } from '../utils/format';
import { useProgress, useSettings } from './useStoreState';

/** Returns the mock that would start now. */
export function useMockPlan(kind: MockKind) {
  const questionLog = useProgress(progress => progress.questionLog);
  const seenPaperIds = listSeenPaperIds(CATALOGUE.mocks, questionLog);
  const timeMultiplier = useSettings(settings => settings.timeMultiplier);
  const plan = planMock(kind, CATALOGUE.mocks, seenPaperIds, timeMultiplier);
  const questionCount = getQuestionIds(plan).length;
  const durationSeconds = sumBy(
    plan.sections,
    section => section.durationSeconds,
  );
  return {
    plan,
    questionCount,
    sizeText: `${formatCount(questionCount, 'question')} · ${formatDuration(durationSeconds)}`,
  };
}
