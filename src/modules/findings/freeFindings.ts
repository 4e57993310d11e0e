import { pick, sortBy, sumBy } from 'es-toolkit';
import type { SessionOutcome } from '../history/sessionOutcome';
import { getMarkShare, sumMarks } from '../reports/score';
import {
  findWorstPace,
  getPaceVerdict,
  listSectionIdsOfKind,
} from './paceVerdict';
import { MIN_PATTERN_COUNT } from './questionGroups';
import { createEndedWithBlanksFinding } from './timeFindings';
import type { Finding, FreeFigures, PaperFinding, SectionMarks } from './types';

/** The share of the marks from which a result is called strong. */
export const STRONG_MARK_SHARE = 0.75;
/** The share of the marks from which a result is never called low. */
const HIGH_MARK_SHARE = 0.9;
/** Sections whose shares of their marks span no more than this are level. */
const LEVEL_SHARE_RANGE = 0.05;
/** A high-scoring paper that loses at most this many marks shows no pattern. */
const FEW_MARKS_LOST = 2;

export function getFreeFigures({ entry, report }: SessionOutcome): FreeFigures {
  return {
    scores: entry.sectionScores.map(score =>
      pick(score, ['sectionId', 'marks', 'marksAvailable']),
    ),
    verdicts: report.pacing.map(getPaceVerdict),
    isFinished: entry.status === 'completed' && !entry.wasEndedEarly,
    isMostlyRepeats: report.repeatCount > entry.questionCount / 2,
  };
}

/** Leaves out a section that was stopped part of the way through. */
export function listClosedScores({
  scores,
  verdicts,
}: FreeFigures): SectionMarks[] {
  const unfinishedIds = listSectionIdsOfKind(verdicts, 'unfinished');
  return scores.filter(score => !unfinishedIds.includes(score.sectionId));
}

export function areSectionsLevel(figures: FreeFigures): boolean {
  const shares = listClosedScores(figures).map(getMarkShare);
  return Math.max(...shares) - Math.min(...shares) <= LEVEL_SHARE_RANGE;
}

/** Returns null if fewer than two sections closed, if they are level, or if the lowest share is tied or high. */
export function findLowestScore(figures: FreeFigures): SectionMarks | null {
  const [lowest, next] = sortBy(listClosedScores(figures), [getMarkShare]);
  return next &&
    !areSectionsLevel(figures) &&
    getMarkShare(lowest) < Math.min(getMarkShare(next), HIGH_MARK_SHARE)
    ? lowest
    : null;
}

export function countAnswers({ verdicts }: FreeFigures): number {
  return sumBy(verdicts, pace => pace.questionCount - pace.blankCount);
}

export function findFewLosses(figures: FreeFigures): PaperFinding | null {
  const total = sumMarks(figures.scores);
  const marksLost = total.marksAvailable - total.marks;
  const blankCount = sumBy(figures.verdicts, pace => pace.blankCount);
  return figures.isFinished &&
    marksLost <= FEW_MARKS_LOST &&
    getMarkShare(total) >= HIGH_MARK_SHARE
    ? { kind: 'fewLosses', marksLost, blankCount }
    : null;
}

/** Returns the finding of a paper that has nothing to diagnose, otherwise null. */
export function findTrivialFinding(figures: FreeFigures): PaperFinding | null {
  const answeredCount = countAnswers(figures);
  const markShare = getMarkShare(sumMarks(figures.scores));
  if (answeredCount === 0) {
    return { kind: 'nothingAnswered' };
  }
  if (
    !figures.isFinished &&
    (answeredCount < MIN_PATTERN_COUNT || markShare === 1)
  ) {
    return { kind: 'stoppedEarly', answeredCount };
  }
  if (figures.isMostlyRepeats && markShare >= HIGH_MARK_SHARE) {
    return { kind: 'highScoreOnRepeats' };
  }
  return markShare === 1 ? { kind: 'fullMarks' } : null;
}

/** Returns the lead finding of a free user's report, from the score and the curve alone. */
export function findFreeFinding(figures: FreeFigures): Finding {
  const paperFinding = findTrivialFinding(figures) ?? findFewLosses(figures);
  if (paperFinding) {
    return paperFinding;
  }
  const { scores, verdicts } = figures;
  const pace = findWorstPace(verdicts);
  const sectionIds = listSectionIdsOfKind(verdicts, pace.kind);
  if (pace.kind === 'unfinished') {
    return { kind: 'stoppedEarly', answeredCount: countAnswers(figures) };
  }
  if (pace.kind === 'expiredWhileAway') {
    return { kind: 'expiredWhileAway', pace };
  }
  if (pace.kind === 'endedWithBlanks') {
    return createEndedWithBlanksFinding(verdicts);
  }
  const [score] = sortBy(
    scores.filter(({ sectionId }) => sectionIds.includes(sectionId)),
    [getMarkShare],
  );
  if (
    pace.kind === 'finishedEarly' &&
    getMarkShare(score) < STRONG_MARK_SHARE
  ) {
    const sectionPace = findWorstPace(verdicts, score.sectionId);
    return { kind: 'unusedTime', pace: sectionPace, score };
  }
  return {
    kind: 'curve',
    pace,
    verdicts: verdicts.filter(({ kind }) => kind === pace.kind),
    lowestScore: findLowestScore(figures),
  };
}
