import type { GradedResponse } from '../exam/grading';
import { getSessionKind, type SessionKind } from '../exam/sessionKinds';
import type { SessionOutcome } from '../history/sessionOutcome';
import {
  type BehaviourFinding,
  measureGuessDrill,
  measurePaceDrill,
  measureStaminaDrill,
  measureTriageDrill,
} from './behaviourFindings';
import { findErrorPattern } from './errorPatterns';
import {
  findSlowAnswers,
  findTimeSinkGroup,
  isBlank,
  listAnswered,
  listDeferredAnswers,
  listUnplannedLosses,
  MIN_PATTERN_COUNT,
  type QuestionGroup,
  summariseQuestions,
} from './questionGroups';
import type { ErrorPattern } from './types';

/** The one thing to learn from a drill. */
export type DrillFinding =
  | { kind: 'nothingAnswered' }
  | { kind: 'expiredWhileAway'; blankCount: number }
  | BehaviourFinding
  | { kind: 'review'; rightCount: number; questionCount: number }
  | { kind: 'slowThroughout'; answers: QuestionGroup }
  | { kind: 'timeSinks'; sinks: QuestionGroup }
  | { kind: 'overBudget' }
  | { kind: 'tooFewAnswers'; answered: QuestionGroup }
  | { kind: 'leftBlank'; blankCount: number }
  | { kind: 'overParked'; deferredCount: number }
  | { kind: 'rushed'; rushed: QuestionGroup }
  | ErrorPattern
  | { kind: 'parkedOnly' }
  | { kind: 'allRight'; answered: QuestionGroup; hasBlank: boolean };

/** Lists the blanks, less the question that was on screen when the user ended the drill. */
function listBlanks({ session, results }: SessionOutcome): GradedResponse[] {
  const isClosed = session.sectionEndings.length > 0;
  return results.filter(
    result => isBlank(result) && (isClosed || result.response.wasDeferred),
  );
}

/** Names the largest of the unplanned losses, with ties to blanks and then to rushing. */
function explainLosses(outcome: SessionOutcome): DrillFinding {
  const { results } = outcome;
  const rushedResults = listUnplannedLosses(results, 'rushing');
  const [blanks, rushed, errors, answered] = [
    listBlanks(outcome),
    rushedResults,
    listUnplannedLosses(results, 'accuracy'),
    listAnswered(results),
  ].map(summariseQuestions);
  if (blanks.marksLost >= Math.max(1, rushed.marksLost, errors.marksLost)) {
    return { kind: 'leftBlank', blankCount: blanks.count };
  }
  if (rushed.count > 0 && rushed.marksLost >= errors.marksLost) {
    return listDeferredAnswers(rushedResults).length > rushed.count / 2
      ? {
          kind: 'overParked',
          deferredCount: listDeferredAnswers(results).length,
        }
      : { kind: 'rushed', rushed };
  }
  if (errors.count > 0) {
    return findErrorPattern(results);
  }
  return answered.marksLost > 0
    ? { kind: 'parkedOnly' }
    : { kind: 'allRight', answered, hasBlank: results.some(isBlank) };
}

/** A few late answers do not outrank a larger pattern of errors. */
function isOverrunMainLoss({ report, results }: SessionOutcome): boolean {
  const errorCount = listUnplannedLosses(results, 'accuracy').length;
  return (
    report.overBudgetCount >=
    (errorCount < MIN_PATTERN_COUNT ? 1 : errorCount / 2)
  );
}

/** Time ranks above marks: on the test's clock, an overrun would have cost later questions. */
function explainPractice(outcome: SessionOutcome): DrillFinding {
  const { results } = outcome;
  const answers = findSlowAnswers(results);
  if (answers) {
    return { kind: 'slowThroughout', answers };
  }
  const sinks = findTimeSinkGroup(results);
  const total = summariseQuestions(results);
  if (
    sinks &&
    (total.secondsSpent > total.targetSeconds ||
      sinks.marksLost > total.marksLost / 2)
  ) {
    return { kind: 'timeSinks', sinks };
  }
  if (isOverrunMainLoss(outcome)) {
    return { kind: 'overBudget' };
  }
  const answered = summariseQuestions(listAnswered(results));
  return answered.count + listBlanks(outcome).length < MIN_PATTERN_COUNT
    ? { kind: 'tooFewAnswers', answered }
    : explainLosses(outcome);
}

function measureReviewDrill({ results }: SessionOutcome): DrillFinding {
  return {
    kind: 'review',
    rightCount: results.filter(result => result.outcome === 'right').length,
    questionCount: results.length,
  };
}

/** The drills that have a measure of their own. A measure returns null if the drill does not suit it. */
const DRILL_MEASURES: Partial<
  Record<SessionKind, (outcome: SessionOutcome) => DrillFinding | null>
> = {
  pace: measurePaceDrill,
  triage: measureTriageDrill,
  guess: measureGuessDrill,
  stamina: measureStaminaDrill,
  review: measureReviewDrill,
};

/** Returns the first kind of finding that applies to a drill. */
export function findDrillFinding(outcome: SessionOutcome): DrillFinding {
  const [{ ending, ranOutOfTime }] = outcome.report.pacing;
  const answered = summariseQuestions(listAnswered(outcome.results));
  if (ranOutOfTime && ending === 'expiredWhileAway') {
    return { kind: 'expiredWhileAway', blankCount: outcome.report.blankCount };
  }
  if (answered.count === 0) {
    return { kind: 'nothingAnswered' };
  }
  const measureDrill = DRILL_MEASURES[getSessionKind(outcome.session)];
  return measureDrill?.(outcome) ?? explainPractice(outcome);
}
