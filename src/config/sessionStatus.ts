import { getQuestionIds } from '../modules/exam/selectors';
import { getRules } from '../modules/exam/sessionKinds';
import type { SessionOutcome } from '../modules/history/sessionOutcome';
import { joinSentences } from './findingPhrases';

/** Says what is marked and what counts in a session that did not run normally. Returns null for any other. */
export function describeSessionStatus({
  session,
  entry,
  summaryAfter,
}: SessionOutcome): string | null {
  const { player, isReadinessMock } = getRules(session);
  const plannedCount = getQuestionIds(session).length;
  const marked =
    entry.questionCount < plannedCount &&
    `The score covers ${entry.questionCount} of its ${plannedCount} questions.`;
  if (session.status === 'abandoned') {
    return joinSentences(
      `This ${player} was left unfinished, so it does not count towards your skills or readiness.`,
      marked,
      session.isFreeSprint && 'You can still finish it from Home.',
    );
  }
  if (!entry.isCounted) {
    return joinSentences(
      'This sprint was set aside and resumed later, so it does not count towards your skills or readiness.',
      marked,
    );
  }
  if (!session.wasEndedEarly) {
    return null;
  }
  return joinSentences(
    `You ended this ${player} early.`,
    marked,
    entry.evidence.length > 0 && 'What you saw counts towards your skills.',
    isReadinessMock &&
      !summaryAfter.hasReadinessMock &&
      'Readiness needs a mock that you finish.',
  );
}
