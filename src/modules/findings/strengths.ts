import { maxBy } from 'es-toolkit';
import type { SectionId } from '../../content/types';
import type { SessionOutcome } from '../history/sessionOutcome';
import { getMarkShare } from '../reports/score';
import { listClosedScores, STRONG_MARK_SHARE } from './freeFindings';
import { listSectionIdsOfKind } from './paceVerdict';
import { type QuestionGroup, summariseQuestions } from './questionGroups';
import type { FreeFigures, SectionMarks } from './types';

const MIN_PARKED_COUNT = 2;
const MIN_WORKED_COUNT = 8;

/** Something that went well in a paper. */
export type Strength =
  | { kind: 'promptParking'; parkedCount: number }
  | { kind: 'accurateWhenWorked'; worked: QuestionGroup }
  | { kind: 'strongSection'; score: SectionMarks }
  | { kind: 'steadyPace'; sectionIds: SectionId[] };

/** Counts the questions that were parked before they became time sinks. */
export function countPromptlyParked({ results }: SessionOutcome): number {
  return results.filter(result => result.isParked && result.isGoodTriageCall)
    .length;
}

export function findPromptParking(outcome: SessionOutcome): Strength | null {
  const parkedCount = countPromptlyParked(outcome);
  return parkedCount >= MIN_PARKED_COUNT && outcome.report.blankCount === 0
    ? { kind: 'promptParking', parkedCount }
    : null;
}

/** Applies to a paper whose main loss was timing, since it then shows that the method is sound. */
export function findAccurateWork({
  results,
  report,
}: SessionOutcome): Strength | null {
  const cause = report.nextAction?.cause;
  const worked = summariseQuestions(results.filter(result => result.isWorked));
  return (cause === 'time' || cause === 'rushing') &&
    worked.count >= MIN_WORKED_COUNT &&
    getMarkShare(worked) >= STRONG_MARK_SHARE
    ? { kind: 'accurateWhenWorked', worked }
    : null;
}

export function findStrongSection(
  figures: FreeFigures,
  excludedSectionId: SectionId | null,
): Strength | null {
  const scores = listClosedScores(figures).filter(
    ({ sectionId }) => sectionId !== excludedSectionId,
  );
  const score = maxBy(scores, getMarkShare);
  return score &&
    figures.scores.length > 1 &&
    getMarkShare(score) >= STRONG_MARK_SHARE
    ? { kind: 'strongSection', score }
    : null;
}

export function findSteadyPace(
  { verdicts }: FreeFigures,
  excludedSectionId: SectionId | null,
): Strength | null {
  const sectionIds = listSectionIdsOfKind(verdicts, 'onPace').filter(
    sectionId => sectionId !== excludedSectionId,
  );
  return sectionIds.length > 0 ? { kind: 'steadyPace', sectionIds } : null;
}
