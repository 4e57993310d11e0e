import { maxBy } from 'es-toolkit';
import { isTimingCause } from '../exam/grading';
import type { SessionOutcome } from '../history/sessionOutcome';
import { findErrorPattern } from './errorPatterns';
import {
  countAnswers,
  findFewLosses,
  findLowestScore,
  findTrivialFinding,
} from './freeFindings';
import { explainRushingLosses } from './rushingFindings';
import { explainTimeLosses } from './timeFindings';
import type { Finding, FreeFigures, PaperFinding } from './types';

/** Applies if most lost marks were planned, nothing is blank, and the next action is not about timing. */
function findGoodTriage(
  { report, results }: SessionOutcome,
  { verdicts }: FreeFigures,
): PaperFinding | null {
  const marksLost = report.marksAvailable - report.marks;
  const plannedMarksLost = report.plannedLostTime + report.plannedLostRushing;
  const cause = report.nextAction?.cause;
  if (
    plannedMarksLost <= marksLost / 2 ||
    report.blankCount > 0 ||
    isTimingCause(cause)
  ) {
    return null;
  }
  const guessed = results.filter(result => result.isParked && !result.isWorked);
  const spareTimePace = maxBy(
    verdicts.filter(
      pace =>
        pace.kind !== 'unfinished' &&
        guessed.some(
          ({ sectionId, targetSeconds }) =>
            sectionId === pace.sectionId && targetSeconds <= pace.secondsLeft,
        ),
    ),
    pace => pace.secondsLeft,
  );
  return {
    kind: 'goodTriage',
    plannedMarksLost,
    marksLost,
    spareTimePace: spareTimePace ?? null,
  };
}

/** The paper must have lost a mark that was not planned. */
function explainNextAction(
  outcome: SessionOutcome,
  figures: FreeFigures,
): Finding {
  const { cause, sectionId } = outcome.report.nextAction!;
  const { scores, verdicts } = figures;
  const index = verdicts.findIndex(pace => pace.sectionId === sectionId);
  const section = {
    results: outcome.results.filter(result => result.sectionId === sectionId),
    pacing: outcome.report.pacing[index],
    pace: verdicts[index],
    verdicts,
  };
  if (cause === 'time') {
    // Questions that were blank when the user stopped say nothing about pace.
    return section.pace.kind === 'unfinished'
      ? { kind: 'stoppedEarly', answeredCount: countAnswers(figures) }
      : explainTimeLosses(section);
  }
  if (cause === 'rushing') {
    return explainRushingLosses(section, outcome.results);
  }
  return {
    ...findErrorPattern(section.results),
    score: scores[index],
    isLowestSection: findLowestScore(figures)?.sectionId === sectionId,
    pace: section.pace,
  };
}

/**
 * Returns the lead finding of a full report. Findings about the whole paper rank first. Any other
 * explains the cause and the section of the next action, so that the two cannot disagree.
 */
export function findLeadFinding(
  outcome: SessionOutcome,
  figures: FreeFigures,
): Finding {
  return (
    findTrivialFinding(figures) ??
    findGoodTriage(outcome, figures) ??
    findFewLosses(figures) ??
    explainNextAction(outcome, figures)
  );
}
