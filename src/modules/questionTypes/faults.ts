import {
  countStandardErrors,
  getSampleMean,
  getSampleVariance,
  mergeSamples,
} from '../skills/sample';
import { createCreditSample, createOverrunSample } from './typeFigures';
import type { WeightedTally } from './typeRecords';

/** Below this, the normal approximation behind each test is too poor to use. */
export const MIN_TESTED_ANSWER_COUNT = 10;
/** In standard errors. It is high because every user has 21 types tested. */
const FAULT_THRESHOLD = 2.8;
/** In standard errors. It is lower, because postponing an ordinary type by mistake costs little. */
const LOW_YIELD_THRESHOLD = 2;

// A difference must also be large enough to matter.
const STRONG_ACCURACY = 0.8;
const MIN_ACCURACY_GAP = 0.1;
const MIN_SLOW_TIME_RATIO = 1.15;
const MAX_LOW_YIELD_RATIO = 0.75;

/** "suspected" is a fault that is large enough to matter, but within noise. */
export type FaultStatus = 'untested' | 'absent' | 'suspected' | 'confirmed';

function getFaultStatus(
  isMaterial: boolean,
  isSignificant: boolean,
): FaultStatus {
  if (!isMaterial) {
    return 'absent';
  }
  return isSignificant ? 'confirmed' : 'suspected';
}

function isTestable(tally: WeightedTally): boolean {
  return tally.answerCount >= MIN_TESTED_ANSWER_COUNT;
}

export function testWeakness(
  tally: WeightedTally,
  rest: WeightedTally,
): FaultStatus {
  if (!isTestable(tally) || !isTestable(rest)) {
    return 'untested';
  }
  const credits = createCreditSample(tally);
  const restCredits = createCreditSample(rest);
  const accuracy = getSampleMean(credits);
  return getFaultStatus(
    accuracy < STRONG_ACCURACY &&
      getSampleMean(restCredits) - accuracy >= MIN_ACCURACY_GAP,
    countStandardErrors(restCredits, credits) >= FAULT_THRESHOLD,
  );
}

export function testSlowness(tally: WeightedTally): FaultStatus {
  if (!isTestable(tally)) {
    return 'untested';
  }
  const overruns = createOverrunSample(tally);
  const standardError = Math.sqrt(getSampleVariance(overruns) / overruns.count);
  return getFaultStatus(
    tally.seconds >= MIN_SLOW_TIME_RATIO * tally.targetSeconds,
    getSampleMean(overruns) >= FAULT_THRESHOLD * standardError,
  );
}

/** Compares an answer's marks with what its time would earn on the other types. Both credit and time add noise. */
export function testLowYield(
  tally: WeightedTally,
  rest: WeightedTally,
): FaultStatus {
  if (!isTestable(tally) || !isTestable(rest)) {
    return 'untested';
  }
  const restMarksPerSecond = rest.marks / rest.seconds;
  const marks = tally.marks / tally.weight;
  const expectedMarks = (restMarksPerSecond * tally.seconds) / tally.weight;
  const credits = [tally, rest].map(createCreditSample);
  const overruns = [tally, rest].map(createOverrunSample);
  const variance =
    (tally.marksAvailable / tally.weight) ** 2 *
      getSampleVariance(mergeSamples(credits)) +
    restMarksPerSecond ** 2 * getSampleVariance(mergeSamples(overruns));
  const standardError = Math.sqrt(
    variance * (1 / credits[0].count + 1 / credits[1].count),
  );
  return getFaultStatus(
    marks < MAX_LOW_YIELD_RATIO * expectedMarks,
    expectedMarks - marks >= LOW_YIELD_THRESHOLD * standardError,
  );
}
