import { FINAL_WINDOW_FRACTION } from '../exam/timing';
import { listSectionIdsOfKind, type PaceVerdict } from './paceVerdict';
import {
  findSlowAnswers,
  findTimeSinkGroup,
  isBlank,
  listAnswered,
  listUnplannedLosses,
  MIN_PATTERN_COUNT,
  summariseQuestions,
} from './questionGroups';
import type { SectionFigures, TimeFinding, TimeShortage } from './types';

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
  const { results, pacing, pace, verdicts } = section;
  if (pace.kind === 'expiredWhileAway') {
    return { kind: 'expiredWhileAway', pace };
  }
  if (
    pace.kind === 'endedWithBlanks' &&
    pace.secondsLeft > FINAL_WINDOW_FRACTION * pacing.durationSeconds
  ) {
    return createEndedWithBlanksFinding(verdicts);
  }
  const shortage = measureShortage(section);
  const answers = findSlowAnswers(results);
  if (answers) {
    return { kind: 'slowThroughout', answers, shortage };
  }
  const sinks = findTimeSinkGroup(results);
  if (sinks) {
    return { kind: 'timeSinks', sinks, shortage };
  }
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
  // With no clearer cause, a mean overrun of a second or more is the explanation.
  const answered = summariseQuestions(listAnswered(results));
  return answered.count >= MIN_PATTERN_COUNT &&
    answered.secondsSpent - answered.targetSeconds >= answered.count
    ? { kind: 'slowThroughout', answers: answered, shortage }
    : { kind: 'shortOfTime', shortage };
}
