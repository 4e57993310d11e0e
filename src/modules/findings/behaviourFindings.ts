import { countBy, sortBy } from 'es-toolkit';
import { type GradedResponse, LATE_DECISION_THRESHOLD } from '../exam/grading';
import type { SessionOutcome } from '../history/sessionOutcome';
import { getCause } from '../reports/nextAction';
import type { Report } from '../reports/report';
import { splitIntoQuarters } from '../skills/metrics';
import { hasFatigueChart } from './measurability';
import { isBlank } from './questionGroups';

/** The fall from the first quarter to the last, in right answers, from which a drill shows a fade. */
const FADE_ANSWER_COUNT = 2;
/** Under this accuracy in the first quarter, there was too little to fade from. */
const MIN_INITIAL_ACCURACY = 0.5;

export type PaceFault = 'late' | 'rushed' | 'blank';
export type TriageFault = 'heldTooLong' | 'overParked' | 'unsolved' | 'blank';

/** The faults that occurred, the commonest first. */
export type FaultCounts<Fault> = { fault: Fault; count: number }[];

export type BehaviourFinding =
  | {
      kind: 'pace';
      questionCount: number;
      overTargetCount: number;
      /** The questions that the pace skill counts as lost. */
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

/** A quick right answer is no fault, and nor is a parked question, or an overrun that was made up. */
function getPaceFault(result: GradedResponse): PaceFault | null {
  if (isBlank(result)) {
    return 'blank';
  }
  if (result.isOverBudget) {
    return 'late';
  }
  return getCause(result) === 'rushing' ? 'rushed' : null;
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

/** Returns null for an unfinished drill, in which an overrun has yet to make any answer late. */
export function measurePaceDrill({
  results,
  report,
}: SessionOutcome): BehaviourFinding | null {
  if (report.pacing[0].ending === 'unfinished') {
    return null;
  }
  return {
    kind: 'pace',
    questionCount: results.length,
    overTargetCount: results.filter(
      result => result.response.secondsSpent > result.targetSeconds,
    ).length,
    faults: countFaults(results.map(getPaceFault)),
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

export function measureStaminaDrill(
  outcome: SessionOutcome,
): BehaviourFinding | null {
  const { session, results, report } = outcome;
  const [firstAccuracy, , , lastAccuracy] = report.fatigueQuarters;
  if (!hasFatigueChart(outcome) || firstAccuracy < MIN_INITIAL_ACCURACY) {
    return null;
  }
  const [, , , lastQuarter] = splitIntoQuarters(session, results);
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
