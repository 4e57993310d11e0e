import {
  difference,
  groupBy,
  maxBy,
  medianBy,
  sortBy,
  sumBy,
  uniq,
} from 'es-toolkit';
import type { QuestionType } from '../../content/questionTypes';
import type { GradedResponse, LossCause } from '../exam/grading';
import { getCause } from '../reports/nextAction';
import { sumMarks } from '../reports/score';
import { listTimeSinks } from '../reports/timeSinks';

/** Fewer questions than this show no pattern. */
export const MIN_PATTERN_COUNT = 4;
/** The number of time sinks that a list names, and that a finding prefers. */
export const MAX_TIME_SINK_COUNT = 3;
/** A short question can exceed its target by half and still cost little time. */
const MIN_OVERRUN_SECONDS = 20;
/** The median time, as a multiple of the target, from which the pace is slow throughout. */
const SLOW_TIME_RATIO = 1.1;

/** The totals of the questions that a finding is about. */
export interface QuestionGroup {
  count: number;
  /** Their positions within the section, ascending. */
  numbers: number[];
  /** Null unless they all have the same type. */
  questionType: QuestionType | null;
  secondsSpent: number;
  targetSeconds: number;
  marks: number;
  marksAvailable: number;
  marksLost: number;
}

export function summariseQuestions(
  results: readonly GradedResponse[],
): QuestionGroup {
  const types = uniq(results.map(result => result.response.questionType));
  const { marks, marksAvailable } = sumMarks(results);
  return {
    count: results.length,
    numbers: sortBy(results, ['number']).map(result => result.number),
    questionType: types.length === 1 ? types[0] : null,
    secondsSpent: sumBy(results, result => result.response.secondsSpent),
    targetSeconds: sumBy(results, result => result.targetSeconds),
    marks,
    marksAvailable,
    marksLost: marksAvailable - marks,
  };
}

/** Returns one group for each question type. */
export function summariseTypes(
  results: readonly GradedResponse[],
): QuestionGroup[] {
  return Object.values(
    groupBy(results, result => result.response.questionType),
  ).map(summariseQuestions);
}

export function isBlank(result: GradedResponse): boolean {
  return result.outcome === 'blank';
}

export function listAnswered(
  results: readonly GradedResponse[],
): GradedResponse[] {
  return results.filter(result => !isBlank(result));
}

/** Lists the answers that followed a flag or a skip, including those beyond the parking allowance. */
export function listDeferredAnswers(
  results: readonly GradedResponse[],
): GradedResponse[] {
  return listAnswered(results).filter(
    result => result.response.wasDeferredBeforeAnswer,
  );
}

/** True for a question that was parked before it became a time sink. */
export function isPromptlyParked(result: GradedResponse): boolean {
  return result.isParked && result.isGoodTriageCall;
}

/** Lists the questions that lost marks to `cause`. Time and rushing leave out parked questions. */
export function listUnplannedLosses(
  results: readonly GradedResponse[],
  cause: LossCause,
): GradedResponse[] {
  return results.filter(result => getCause(result) === cause);
}

function sumOverruns(results: readonly GradedResponse[]): number {
  return sumBy(results, ({ response, targetSeconds }) =>
    Math.max(0, response.secondsSpent - targetSeconds),
  );
}

/**
 * Lists the time sinks that are long enough to mention, those that earned least first. A return to a
 * promptly parked question is no sink, unless its section was short of time.
 */
export function listLongTimeSinks(
  results: readonly GradedResponse[],
): GradedResponse[] {
  const wasShortOfTime = ({ sectionId }: GradedResponse) =>
    results.some(
      result =>
        result.sectionId === sectionId &&
        (result.isOverBudget || getCause(result) === 'time'),
    );
  return listTimeSinks(results).filter(
    sink =>
      sumOverruns([sink]) >= MIN_OVERRUN_SECONDS &&
      (!isPromptlyParked(sink) || wasShortOfTime(sink)),
  );
}

function holdsHalfOfOverrun(
  sinks: readonly GradedResponse[],
  results: readonly GradedResponse[],
): boolean {
  return sinks.length > 0 && sumOverruns(sinks) >= sumOverruns(results) / 2;
}

/**
 * Lists time sinks that hold at least half of all the time spent over target: those of one type
 * if possible, or else the fewest. The list is empty if the overrun is spread more widely.
 */
function listMainSinks(results: readonly GradedResponse[]): GradedResponse[] {
  const sinks = listLongTimeSinks(results);
  const sinksByType = groupBy(sinks, sink => sink.response.questionType);
  const longestFirst = sortBy(sinks, [sink => -sumOverruns([sink])]);
  const candidates = [
    maxBy(
      Object.values(sinksByType).filter(typeSinks => typeSinks.length > 1),
      sumOverruns,
    ) ?? [],
    sinks.slice(0, MAX_TIME_SINK_COUNT),
    longestFirst.slice(0, MAX_TIME_SINK_COUNT),
    sinks,
  ];
  return (
    candidates.find(candidate => holdsHalfOfOverrun(candidate, results)) ?? []
  );
}

/** Returns null if there are no main sinks. Mixed types are narrowed to those that lost marks, if they suffice. */
export function findTimeSinkGroup(
  results: readonly GradedResponse[],
): QuestionGroup | null {
  const sinks = listMainSinks(results);
  if (sinks.length === 0) {
    return null;
  }
  const group = summariseQuestions(sinks);
  const losses = sinks.filter(sink => sink.credit < 1);
  return group.questionType === null && holdsHalfOfOverrun(losses, results)
    ? summariseQuestions(losses)
    : group;
}

/** True if the answers outside the main sinks, of which there are several, kept to their target. */
function isOnTargetButForSinks(results: readonly GradedResponse[]): boolean {
  const others = summariseQuestions(
    difference(listAnswered(results), listMainSinks(results)),
  );
  return others.count > 1 && others.secondsSpent <= others.targetSeconds;
}

/** Returns a section's answers if both the typical one and their total were slow, otherwise null. */
export function findSlowAnswers(
  results: readonly GradedResponse[],
): QuestionGroup | null {
  if (isOnTargetButForSinks(results)) {
    return null;
  }
  const answered = listAnswered(results);
  const group = summariseQuestions(answered);
  const medianRatio = medianBy(
    answered,
    result => result.response.secondsSpent / result.targetSeconds,
  );
  return group.count >= MIN_PATTERN_COUNT &&
    Math.min(medianRatio, group.secondsSpent / group.targetSeconds) >=
      SLOW_TIME_RATIO
    ? group
    : null;
}
