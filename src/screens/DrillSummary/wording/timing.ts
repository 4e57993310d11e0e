import { sumBy } from 'es-toolkit';
import { joinSentences } from '../../../config/findingPhrases';
import { getRules } from '../../../modules/exam/sessionKinds';
import { summariseQuestions } from '../../../modules/findings/questionGroups';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import { formatCount, formatDuration } from '../../../utils/format';

/** Only a new question stays unseen: an unreached repeat had been seen before. */
function describeUnreached({ results }: SessionOutcome): string | null {
  const unreached = results.filter(result => !result.isSeen);
  const newCount = unreached.filter(
    ({ response }) => response.isFirstSight,
  ).length;
  if (unreached.length === 0) {
    return null;
  }
  const subject =
    newCount === unreached.length ? 'which' : `of which ${newCount}`;
  const unseen = `, ${subject} still ${newCount === 1 ? 'counts' : 'count'} as new`;
  return `You did not reach ${formatCount(unreached.length, 'question')}${newCount > 0 ? unseen : ''}.`;
}

/** Returns the sentence below a drill's time bars. */
export function describeDrillTime(outcome: SessionOutcome): string {
  const { session, results, report } = outcome;
  const [{ ending, usedSeconds, durationSeconds }] = report.pacing;
  const limit = formatDuration(durationSeconds);
  if (getRules(session).clock === 'deadline') {
    return ending === 'expired' || ending === 'expiredWhileAway'
      ? joinSentences(
          `The clock ran out at ${limit}.`,
          describeUnreached(outcome),
        )
      : `You used ${formatDuration(usedSeconds)} of the ${limit} on the clock.`;
  }
  const { secondsSpent, targetSeconds } = summariseQuestions(results);
  const secondsAway = sumBy(results, ({ response }) => response.secondsAway);
  return joinSentences(
    `You took ${formatDuration(secondsSpent)}. The target was ${formatDuration(targetSeconds)}.`,
    secondsAway >= 1 &&
      `Time away from the drill added ${formatDuration(secondsAway)}.`,
  );
}
