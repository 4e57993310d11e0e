import type { Sample } from '../skills/sample';
import type { WeightedTally } from './typeRecords';

/** Means for one answer, with recent answers weighted more. */
export interface TypeFigures {
  answerCount: number;
  /** The mean credit, from 0 to 1. */
  accuracy: number;
  seconds: number;
  targetSeconds: number;
  timeRatio: number;
  marksPerMinute: number;
}

/** Returns null if there is no attempt. */
export function computeFigures(
  tally: WeightedTally | null | undefined,
): TypeFigures | null {
  if (!tally || tally.answerCount === 0) {
    return null;
  }
  return {
    answerCount: tally.answerCount,
    accuracy: tally.credit / tally.weight,
    seconds: tally.seconds / tally.weight,
    targetSeconds: tally.targetSeconds / tally.weight,
    timeRatio: tally.seconds / tally.targetSeconds,
    marksPerMinute: (60 * tally.marks) / tally.seconds,
  };
}

/** Rescales weighted sums to Kish's effective sample size, so that standard errors allow for the weights. */
function createEffectiveSample(
  { weight, squaredWeight }: WeightedTally,
  total: number,
  squaredTotal: number,
): Sample {
  const scale = weight / squaredWeight;
  return {
    count: scale * weight,
    total: scale * total,
    squaredTotal: scale * squaredTotal,
  };
}

export function createCreditSample(tally: WeightedTally): Sample {
  return createEffectiveSample(tally, tally.credit, tally.squaredCredit);
}

export function createOverrunSample(tally: WeightedTally): Sample {
  return createEffectiveSample(
    tally,
    tally.seconds - tally.targetSeconds,
    tally.squaredOverrun,
  );
}
