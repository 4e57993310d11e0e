import { meanBy } from 'es-toolkit';
import type { CandidateKind } from './candidate';
import {
  type CandidateRun,
  type GroundTruth,
  simulateCandidates,
  type SimulationOptions,
} from './simulation';

/** One candidate in this many gives the kind's ground truth. */
const GROUND_TRUTH_INTERVAL = 15;

/** A bound on the share of a kind's candidates for whom `isMatch` holds. */
export interface Check {
  kind: CandidateKind;
  description: string;
  /** Selects the candidates that the check applies to. Defaults to all of the kind. */
  isEligible?(run: CandidateRun): boolean;
  isMatch(run: CandidateRun): boolean;
  comparison: '≤' | '≥';
  bound: number;
}

export interface CheckResult {
  check: Check;
  eligibleCount: number;
  matchCount: number;
}

/** A check with no eligible candidate has a rate of NaN, and fails. */
export function isPassed({ check, eligibleCount, matchCount }: CheckResult) {
  const rate = matchCount / eligibleCount;
  return check.comparison === '≤' ? rate <= check.bound : rate >= check.bound;
}

/** Simulates `kind` once, and applies those of `checks` that are about it. */
export function runKindChecks(
  kind: CandidateKind,
  checks: readonly Check[],
  options: SimulationOptions,
) {
  const results: CheckResult[] = checks
    .filter(check => check.kind === kind)
    .map(check => ({ check, eligibleCount: 0, matchCount: 0 }));
  const groundTruthGetters: (() => GroundTruth)[] = [];
  for (const run of simulateCandidates(kind, options)) {
    if (run.candidate.index % GROUND_TRUTH_INTERVAL === 0) {
      groundTruthGetters.push(run.getGroundTruth);
    }
    for (const result of results) {
      if (result.check.isEligible?.(run) ?? true) {
        result.eligibleCount += 1;
        result.matchCount += Number(result.check.isMatch(run));
      }
    }
  }
  return {
    results,
    measureWeakestSectionShare: () =>
      meanBy(groundTruthGetters, getTruth => getTruth().weakestSectionShare),
  };
}
