import { CATALOGUE } from '../content';
import type { MockKind } from '../content/types';
import { useStores } from '../context/StoresContext';
import { listSeenPaperIds, planMock } from '../modules/coaching/mockPlan';
import { countUnseen, logSeenQuestions } from '../modules/coaching/questionLog';
import { getQuestionIds } from '../modules/exam/selectors';
import { getActiveSession } from '../store/sessionStore';
import { sumBy } from '../utils/collections';
import { formatCount, formatDuration } from '../utils/format';
import { useProgress, useSettings } from './useStoreState';

/** Returns the mock that would start now, after abandoning any session in progress. */
export function useMockPlan(kind: MockKind) {
  const storedLog = useProgress(progress => progress.questionLog);
  // Not a subscription: a session shows no new question while another screen is open.
  const activeSession = getActiveSession(useStores().session.getState());
  const questionLog = activeSession
    ? logSeenQuestions(storedLog, activeSession)
    : storedLog;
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
    repeatCount: questionCount - countUnseen(plan.sections, questionLog),
    sizeText: `${formatCount(questionCount, 'question')} · ${formatDuration(durationSeconds)}`,
  };
}
