import { mean, range, round, sum } from 'es-toolkit';
import { MIN_TARGET_SECONDS } from '../../../src/content/schema';
import type { QuestionSet } from '../../../src/content/types';
import type { BlindSolveLog } from '../checks/blindSolves';
import {
  getEstimates,
  getPaperLimits,
  getTargetTolerance,
} from '../checks/timing';
import { parsePaperSetId } from '../sets';

const MIN_SCALE = 0.95;
const MAX_SCALE = 1.2;
const SCALE_STEPS_PER_UNIT = 1000;

/** Nearest to 1 first, so that targets stay as close to the estimates as the paper allows. */
const SCALES = range(
  MIN_SCALE * SCALE_STEPS_PER_UNIT,
  MAX_SCALE * SCALE_STEPS_PER_UNIT + 1,
)
  .map(step => step / SCALE_STEPS_PER_UNIT)
  .sort((a, b) => Math.abs(a - 1) - Math.abs(b - 1));

export type TargetFit =
  { scale: number; targets: number[] } | { error: string };

/** Rounding never takes a target outside its tolerance. */
function scaleEstimates(estimates: number[], scale: number): number[] {
  return estimates.map(estimate =>
    Math.max(
      MIN_TARGET_SECONDS,
      Math.min(
        Math.round(estimate * scale),
        estimate + getTargetTolerance(estimate),
      ),
    ),
  );
}

/** Derives a paper section's targets from its estimates, with one scale factor that fits its time. */
function fitPaperTargets(set: QuestionSet, estimates: number[]): TargetFit {
  const { minTargetTotal, maxTargetTotal, maxEstimateTotal } =
    getPaperLimits(set);
  const getTargetTotal = (scale: number) =>
    sum(scaleEstimates(estimates, scale));
  const estimateTotal = sum(estimates);
  const excess = Math.max(
    estimateTotal - maxEstimateTotal,
    Math.ceil((getTargetTotal(MIN_SCALE) - maxTargetTotal) / MIN_SCALE),
  );
  if (excess > 0) {
    return {
      error: `too heavy: estimates total ${estimateTotal} s; remove at least ${excess} s of work`,
    };
  }
  const shortfall = Math.ceil(
    (minTargetTotal - getTargetTotal(MAX_SCALE)) / MAX_SCALE,
  );
  if (shortfall > 0) {
    return {
      error: `too light: estimates total ${estimateTotal} s; add at least ${shortfall} s of work`,
    };
  }
  const scale = SCALES.find(candidate => {
    const total = getTargetTotal(candidate);
    return total >= minTargetTotal && total <= maxTargetTotal;
  });
  return scale
    ? { scale, targets: scaleEstimates(estimates, scale) }
    : {
        error: `no scale factor gives rounded targets that total ${minTargetTotal} to ${maxTargetTotal} s`,
      };
}

/**
 * Derives the targets of `set` from the estimates in `log`. A pack takes the mean scale factor of
 * its section's papers in `bank`, so that a drill allows the same time as a mock for the same work.
 */
export function fitTargets(
  set: QuestionSet,
  bank: QuestionSet[],
  log: BlindSolveLog,
): TargetFit {
  const estimates = getEstimates(set, log);
  if (!estimates) {
    return { error: 'some questions have no estimate' };
  }
  if (parsePaperSetId(set.id)) {
    return fitPaperTargets(set, estimates);
  }
  const paperScales = bank
    .filter(
      paper => paper.sectionId === set.sectionId && parsePaperSetId(paper.id),
    )
    .map(paper => fitTargets(paper, bank, log))
    .flatMap(fit => ('scale' in fit ? fit.scale : []));
  if (paperScales.length === 0) {
    return { error: `no ${set.sectionId} paper has a scale factor` };
  }
  const scale = round(mean(paperScales), 3);
  return { scale, targets: scaleEstimates(estimates, scale) };
}
