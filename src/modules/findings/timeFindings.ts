import { intersection, union } from 'es-toolkit';
import type { GradedResponse } from '../exam/grading';
import { listSectionIdsOfKind, type PaceVerdict } from './paceVerdict';
import {
  findSlowAnswers,
  findTimeSinkGroup,
  isBlank,
  listAnswered,
  listLongTimeSinks,
  listUnplannedLosses,
  MAX_TIME_SINK_COUNT,
  MIN_PATTERN_COUNT,
  summariseQuestions,
} from './questionGroups';
import type {
  Finding,
  SectionFigures,
  TimeFinding,
  TimeShortage,
} from './types';

export function createEndedWithBlanksFinding(
  verdicts: readonly PaceVerdict[],
): TimeFinding {
  return {
    kind: 'endedWithBlanks',
    verdicts: verdicts.filter(verdict => verdict.kind === 'endedWithBlanks'),
  };
}

function measureShortage({
  results,
  pace,
  verdicts,
}: SectionFigures): TimeShortage {
  return {
    pace,
    lateLosses: summariseQuestions(
      listAnswered(listUnplannedLosses(results, 'time')),
    ),
    otherSectionIds: listSectionIdsOfKind(verdicts, 'ranOutOfTime').filter(
      sectionId => sectionId !== pace.sectionId,
    ),
  };
}

/** Explains a closed section's unplanned time losses by the first kind that applies. */
export function explainTimeLosses(section: SectionFigures): TimeFinding {
  const { results, pace, verdicts } = section;
  if (pace.kind === 'expiredWhileAway') {
    return { kind: 'expiredWhileAway', pace };
  }
  if (pace.kind === 'endedWithBlanks' && pace.hadTimeLeft) {
    return createEndedWithBlanksFinding(verdicts);
  }
  const shortage = measureShortage(section);
  // A guess takes no time, so slowness does not explain a skipped question's blank.
  const skippedCount = results.filter(
    result => isBlank(result) && result.response.wasDeferred,
  ).length;
  if (skippedCount > (pace.blankCount + shortage.lateLosses.count) / 2) {
    return {
      kind: 'skippedWithoutGuess',
      sectionId: pace.sectionId,
      skippedCount,
    };
  }
  const answers = findSlowAnswers(results);
  if (answers) {
    return { kind: 'slowThroughout', answers, shortage };
  }
  const sinks = findTimeSinkGroup(results);
  if (sinks) {
    return { kind: 'timeSinks', sinks, shortage };
  }
  // With no clearer cause, a mean overrun of a second or more is the explanation.
  const answered = summariseQuestions(listAnswered(results));
  return answered.count >= MIN_PATTERN_COUNT &&
    answered.secondsSpent - answered.targetSeconds >= answered.count
    ? { kind: 'slowThroughout', answers: answered, shortage }
    : { kind: 'shortOfTime', shortage };
}

/** Chooses the time sinks that a report lists. Those that `finding` is about displace any others. */
export function listReportedTimeSinks(
  results: readonly GradedResponse[],
  finding: Finding,
): GradedResponse[] {
  const sinks = listLongTimeSinks(results);
  const findingSinks = sinks.filter(
    ({ sectionId, number }) =>
      finding.kind === 'timeSinks' &&
      sectionId === finding.shortage.pace.sectionId &&
      finding.sinks.numbers.includes(number),
  );
  return intersection(
    sinks,
    union(findingSinks, sinks).slice(0, MAX_TIME_SINK_COUNT),
  );
}
