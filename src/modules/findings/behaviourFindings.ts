import { countBy, sortBy } from 'es-toolkit';
import { type GradedResponse, LATE_DECISION_THRESHOLD } from '../exam/grading';
import type { SessionOutcome } from '../history/sessionOutcome';
import { isOnPace, type Report } from '../reports/report';
import { splitIntoQuarters } from '../skills/metrics';
import { isBlank } from './questionGroups';

/** The fall from the first quarter to the last, in right answers, from which a drill shows a fade. */
const FADE_ANSWER_COUNT = 2;

export type PaceFault = 'overTarget' | 'rushed' | 'blank';
export type TriageFault = 'heldTooLong' | 'overParked' | 'unsolved' | 'blank';

/** The faults that occurred, the commonest first. */
export type FaultCounts<Fault> = { fault: Fault; count: number }[];

export type BehaviourFinding =
  | {
      kind: 'pace';
      questionCount: number;
      onPaceCount: number;
      faults: FaultCounts<PaceFault>;
    }
  | {
      kind: 'triage';
      reachedCount: number;
      goodCallCount: number;
      faults: FaultCounts<TriageFault>;
      ranOutOfTime: boolean;
    }
  | ({ kind: 'guess' } & Pick<Report, 'guessCounts' | 'blankCount'>)
  | {
      kind: 'stamina';
      /** "dipped": it fell by too few answers to be a fade. */
      trend: 'held' | 'dipped' | 'faded';
      firstAccuracy: number;
      lastAccuracy: number;
      ranOutOfTime: boolean;
    };

/** Null in `faults` is a question with no fault. */
function countFaults<Fault extends string>(
  faults: readonly (Fault | null)[],
): FaultCounts<Fault> {
  const counts = countBy(
    faults.filter(fault => fault !== null),
    fault => fault,
  );
  return sortBy(
    (Object.keys(counts) as Fault[]).map(fault => ({
      fault,
      count: counts[fault],
    })),
    [({ count }) => -count],
  );
}

/** A quick right answer is no fault, and nor is a question that was parked within its target. */
function getPaceFault(result: GradedResponse): PaceFault | null {
  if (isBlank(result)) {
    return 'blank';
  }
  if (result.response.secondsSpent > result.targetSeconds) {
    return 'overTarget';
  }
  return isOnPace(result) || result.isParked ? null : 'rushed';
}

function getTriageFault(result: GradedResponse): TriageFault | null {
  const { firstVisitSeconds, targetSeconds, response } = result;
  if (result.isGoodTriageCall) {
    return null;
  }
  if (firstVisitSeconds > LATE_DECISION_THRESHOLD * targetSeconds) {
    return 'heldTooLong';
  }
  if (isBlank(result)) {
    return 'blank';
  }
  return response.wasDeferredBeforeAnswer ? 'overParked' : 'unsolved';
}

export function measurePaceDrill({
  results,
}: SessionOutcome): BehaviourFinding {
  const faults = results.map(getPaceFault);
  return {
    kind: 'pace',
    questionCount: results.length,
    onPaceCount: faults.filter(fault => fault === null).length,
    faults: countFaults(faults),
  };
}

export function measureTriageDrill({
  results,
  report,
}: SessionOutcome): BehaviourFinding {
  return {
    kind: 'triage',
    reachedCount: report.seenCount,
    goodCallCount: report.goodTriageCallCount,
    faults: countFaults(
      results.filter(result => result.isSeen).map(getTriageFault),
    ),
    ranOutOfTime: report.pacing[0].ranOutOfTime,
  };
}

export function measureGuessDrill({
  report: { guessCounts, blankCount },
}: SessionOutcome): BehaviourFinding {
  return { kind: 'guess', guessCounts, blankCount };
}

export function measureStaminaDrill({
  session,
  results,
  report,
}: SessionOutcome): BehaviourFinding | null {
  const lastQuarter = splitIntoQuarters(session, results).at(-1);
  if (!lastQuarter) {
    return null;
  }
  const [firstAccuracy, , , lastAccuracy] = report.fatigueQuarters;
  const drop = firstAccuracy - lastAccuracy;
  const fallTrend =
    Math.round(drop * lastQuarter.length) >= FADE_ANSWER_COUNT
      ? 'faded'
      : 'dipped';
  return {
    kind: 'stamina',
    trend: drop > 0 ? fallTrend : 'held',
    firstAccuracy,
    lastAccuracy,
    ranOutOfTime: report.pacing[0].ranOutOfTime,
  };
}
