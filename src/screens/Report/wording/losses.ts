import { compact } from 'es-toolkit';
import { joinSentences } from '../../../config/findingPhrases';
import { LOSS_CAUSES, type LossCause } from '../../../modules/exam/grading';
import { countPromptlyParked } from '../../../modules/findings/strengths';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import type { Report } from '../../../modules/reports/report';
import {
  getMarksLost,
  getPlannedLoss,
  type Score,
} from '../../../modules/reports/score';
import type { FadeVerdict } from '../../../modules/skills/fade';
import {
  formatCount,
  formatMarkCount,
  formatMarks,
} from '../../../utils/format';

/** Formats the marks scored and lost as a sum, such as "20 scored + 8 time + 5 accuracy = 33". */
export function describeMarkSum(score: Score): string {
  const terms = compact([
    `${formatMarks(score.marks)} scored`,
    ...LOSS_CAUSES.map(
      cause =>
        getMarksLost(score, cause) > 0 &&
        `${formatMarks(getMarksLost(score, cause))} ${cause}`,
    ),
  ]);
  return `${terms.join(' + ')} = ${score.marksAvailable}`;
}

/** Returns null for a cause that lost no marks, or that cannot be planned. */
export function describePlannedLoss(
  score: Score,
  cause: LossCause,
): string | null {
  const marksLost = getMarksLost(score, cause);
  const plannedMarks = getPlannedLoss(score, cause);
  if (cause === 'accuracy' || marksLost === 0) {
    return null;
  }
  if (plannedMarks === marksLost) {
    return 'all planned';
  }
  return `${plannedMarks === 0 ? 'none' : formatMarks(plannedMarks)} planned`;
}

/** Returns null if no question was parked. */
export function describeParking(outcome: SessionOutcome): string | null {
  const { parkedCount, plannedLostTime, plannedLostRushing } = outcome.report;
  if (parkedCount === 0) {
    return null;
  }
  const plannedMarks = plannedLostTime + plannedLostRushing;
  const lateCount = parkedCount - countPromptlyParked(outcome);
  const parking = `You parked ${formatCount(parkedCount, 'question')}`;
  return joinSentences(
    lateCount === 0
      ? `${parking} promptly, which is good triage.`
      : `${parking}, ${lateCount === parkedCount ? 'but' : `${lateCount} of them`} only after running well over the target.`,
    plannedMarks > 0 &&
      `The planned loss of ${formatMarkCount(plannedMarks)} does not count against your pace.`,
  );
}

/** Reads an answer that was worked late as a lack of spare time, never as a guess. */
export function describeGuesses({ guessCounts, blankCount }: Report): string {
  const { planned, workedLate, unplanned } = guessCounts;
  const guessCount = planned + unplanned;
  const guesses =
    guessCount === 1
      ? `Your one guess was ${planned === 1 ? 'planned' : 'not planned'}.`
      : `You planned ${planned} of your ${guessCount} guesses.`;
  return joinSentences(
    guessCount > 0 && guesses,
    guessCount + workedLate === 0 && 'You made no guesses.',
    workedLate > 0 &&
      `You worked through ${formatCount(workedLate, 'answer')} as a clock ran down, with no time in reserve.`,
    `You left ${blankCount === 0 ? 'nothing' : formatCount(blankCount, 'question')} blank.`,
  );
}

export function describeFade(verdict: FadeVerdict): string {
  if (verdict.kind === 'notEnoughData') {
    return 'It is too early to say whether you fade. Working through a full mock of new questions will show it.';
  }
  const scope = `Over ${formatCount(verdict.mockCount, 'full mock')}, the answers that you worked through`;
  switch (verdict.kind) {
    case 'steady':
      return `No clear sign of fading. ${scope} held up to the end of ${verdict.wasPaperTested ? 'the paper' : 'a section'}.`;
    case 'fadesWithinSections':
      return `You fade within sections. ${scope} were ${verdict.dropPoints} points less accurate in a section’s second half.`;
    case 'fadesAcrossPaper':
      return `You fade across the paper. ${scope} fell ${verdict.dropPoints} points in the last two sections, against your usual level in each.`;
  }
}
