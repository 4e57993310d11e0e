import { difference, sumBy } from 'es-toolkit';
import { describePart, joinSentences } from '../../../config/findingPhrases';
import type { GradedResponse, LossCause } from '../../../modules/exam/grading';
import { hasGuesses } from '../../../modules/findings/measurability';
import {
  isPromptlyParked,
  listDeferredAnswers,
} from '../../../modules/findings/questionGroups';
import type { SessionOutcome } from '../../../modules/history/sessionOutcome';
import type { Report } from '../../../modules/reports/report';
import {
  getHeadlineSections,
  getMarksLost,
  getPlannedLoss,
  type SectionScore,
} from '../../../modules/reports/score';
import type { FadeVerdict } from '../../../modules/skills/fade';
import {
  formatCount,
  formatList,
  formatMarkCount,
  formatMarks,
} from '../../../utils/format';

function summariseLosses(scores: readonly SectionScore[]) {
  return {
    marksLost: sumBy(scores, score => score.marksAvailable - score.marks),
    names: formatList(scores.map(score => score.sectionId)),
  };
}

/** Gives the losses inside and outside the headline total, so that they can be checked against it. */
export function describeMarksLost({ entry }: SessionOutcome): string {
  const headlineScores = getHeadlineSections(entry);
  const headline = summariseLosses(headlineScores);
  const other = summariseLosses(
    difference(entry.sectionScores, headlineScores),
  );
  const marksLost = headline.marksLost + other.marksLost;
  const total = `You lost ${marksLost === 0 ? 'no marks' : formatMarkCount(marksLost)}`;
  if (other.marksLost === 0) {
    return `${total}.`;
  }
  return headline.marksLost === 0
    ? `${total} in ${other.names}, and none elsewhere.`
    : `${total}: ${formatMarks(headline.marksLost)} in ${headline.names}, and ${formatMarks(other.marksLost)} in ${other.names}.`;
}

/** Returns null if the cause lost no marks or cannot be planned, or if nothing was parked. */
export function describePlannedLoss(
  report: Report,
  cause: LossCause,
): string | null {
  const marksLost = getMarksLost(report, cause);
  const plannedMarks = getPlannedLoss(report, cause);
  if (cause === 'accuracy' || marksLost === 0 || report.parkedCount === 0) {
    return null;
  }
  if (plannedMarks === marksLost) {
    return 'all planned';
  }
  return `${plannedMarks === 0 ? 'none' : formatMarks(plannedMarks)} planned`;
}

function describeParkedCount({ results, report }: SessionOutcome): string {
  const { parkedCount } = report;
  const deferredCount = listDeferredAnswers(results).length;
  if (deferredCount > parkedCount) {
    return `You flagged or skipped ${deferredCount} of the questions that you answered. About a quarter of a section can count as parked: here, ${parkedCount}.`;
  }
  const lateCount = parkedCount - results.filter(isPromptlyParked).length;
  const parking = `You parked ${formatCount(parkedCount, 'question')}`;
  return lateCount === 0
    ? `${parking} promptly, which is good triage.`
    : `${parking}, ${lateCount === parkedCount ? 'but' : `${lateCount} of them`} only after running well over the target.`;
}

/** Returns null if no question was parked. */
export function describeParking(outcome: SessionOutcome): string | null {
  const { parkedCount, plannedLostTime, plannedLostRushing } = outcome.report;
  const plannedMarks = plannedLostTime + plannedLostRushing;
  return parkedCount === 0
    ? null
    : joinSentences(
        describeParkedCount(outcome),
        plannedMarks > 0 &&
          `The planned loss of ${formatMarkCount(plannedMarks)} does not count against your pace.`,
      );
}

function describePlannedGuesses({ guessCounts }: Report): string {
  const { planned, unplanned } = guessCounts;
  const guessCount = planned + unplanned;
  if (guessCount === 1) {
    return `Your one guess was ${planned === 1 ? 'planned' : 'not planned'}.`;
  }
  return planned === 0
    ? `None of your ${guessCount} guesses was planned.`
    : `You planned ${describePart(planned, guessCount)} guesses that you made.`;
}

/** Accounts for answers that the user guessed and parked after `GUESS_THRESHOLD`, which the guess counts leave out. */
function describeUncountedGuesses(
  results: readonly GradedResponse[],
): string | null {
  const count = results.filter(
    ({ isParked, isWorked, guessKind }) =>
      isParked && !isWorked && guessKind === null,
  ).length;
  return count === 0
    ? null
    : `You parked ${formatCount(count, 'question')} after a short look, but only a near-instant answer counts as a guess.`;
}

/** Reads an answer that was worked late as a lack of spare time, never as a guess. */
export function describeGuesses({ report, results }: SessionOutcome): string {
  const { blankCount, guessCounts } = report;
  const uncountedGuesses = describeUncountedGuesses(results);
  const hasLastMinuteGuess = results.some(
    ({ guessKind, lossCause }) =>
      guessKind === 'unplanned' && lossCause === 'time',
  );
  return joinSentences(
    hasGuesses(report)
      ? describePlannedGuesses(report)
      : `You made no ${uncountedGuesses ? 'unplanned ' : ''}guesses.`,
    hasLastMinuteGuess && 'A last-minute guess still beats a blank.',
    uncountedGuesses,
    `You left ${blankCount === 0 ? 'nothing' : formatCount(blankCount, 'question')} blank.`,
    guessCounts.workedLate > 0 &&
      `You finished ${formatCount(guessCounts.workedLate, 'answer')} as the clock ran down, with no time in reserve.`,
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
