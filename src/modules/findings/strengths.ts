import { maxBy, orderBy } from 'es-toolkit';
import type { SectionId } from '../../content/types';
import { isTimingCause, RUSHING_THRESHOLD } from '../exam/grading';
import type { SessionOutcome } from '../history/sessionOutcome';
import { getMarkShare } from '../reports/score';
import {
  areSectionsLevel,
  listClosedScores,
  STRONG_MARK_SHARE,
} from './freeFindings';
import { listSectionIdsOfKind } from './paceVerdict';
import {
  type QuestionGroup,
  summariseQuestions,
  summariseTypes,
} from './questionGroups';
import type { FreeFigures, SectionMarks } from './types';

const MIN_PARKED_COUNT = 2;
const MIN_WORKED_COUNT = 8;
const MIN_TYPE_COUNT = 5;
/** Under this share of its marks, even the best section is not said to have gone well. */
const MIN_BEST_MARK_SHARE = 0.6;

/** Something that went well in a paper. */
export type Strength =
  | { kind: 'promptParking'; parkedCount: number }
  | { kind: 'accurateWhenWorked'; worked: QuestionGroup }
  | { kind: 'strongSection' | 'bestSection'; score: SectionMarks }
  | { kind: 'strongType'; questions: QuestionGroup }
  | { kind: 'steadyPace'; sectionIds: SectionId[] }
  | { kind: 'nothingBlank' };

/** A flag on a question that was worked through marks a doubt, and saves no time. */
export function findPromptParking({
  results,
  report,
}: SessionOutcome): Strength | null {
  const parkedCount = results.filter(
    result =>
      result.isParked &&
      result.firstVisitSeconds < RUSHING_THRESHOLD * result.targetSeconds,
  ).length;
  return parkedCount >= MIN_PARKED_COUNT && report.blankCount === 0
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
  return isTimingCause(cause) &&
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

/** Leaves out the type that the next action names. */
export function findStrongType({
  results,
  report,
}: SessionOutcome): Strength | null {
  const questions = maxBy(
    summariseTypes(results).filter(
      ({ count, questionType }) =>
        count >= MIN_TYPE_COUNT &&
        questionType !== report.nextAction?.questionType,
    ),
    getMarkShare,
  );
  return questions && getMarkShare(questions) >= STRONG_MARK_SHARE
    ? { kind: 'strongType', questions }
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

/** Returns what can be said for a paper with no strong result: its one best section, or that it has no blank. */
export function findMinorStrength(figures: FreeFigures): Strength | null {
  const [best, next] = orderBy(
    listClosedScores(figures),
    [getMarkShare],
    ['desc'],
  );
  if (
    next &&
    !areSectionsLevel(figures) &&
    getMarkShare(best) > Math.max(getMarkShare(next), MIN_BEST_MARK_SHARE)
  ) {
    return { kind: 'bestSection', score: best };
  }
  return figures.isFinished &&
    figures.verdicts.every(pace => pace.blankCount === 0)
    ? { kind: 'nothingBlank' }
    : null;
}
