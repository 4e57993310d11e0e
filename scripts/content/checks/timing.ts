import { meanBy, sumBy } from 'es-toolkit';
import { QUESTION_TYPES } from '../../../src/content/questionTypes';
import {
  getMeanTargetSeconds,
  getSection,
} from '../../../src/content/sections';
import type { QuestionSet } from '../../../src/content/types';
import { getSectionMinutes, parsePaperSetId } from '../sets';
import { type BlindSolveLog, findAssessment } from './blindSolves';

const TARGET_TOLERANCE_PERCENT = 20;
const TARGET_TOLERANCE_SECONDS = 5;
const TOTAL_TOLERANCE_PERCENT = 5;
const MAX_ESTIMATE_TOTAL_PERCENT = 105;
/** About two standard errors of the mean of 12 estimates that vary by a third. */
const DIFFICULTY_TOLERANCE_PERCENT = 20;

/** Returns the whole seconds by which a target may differ from `estimate`. */
export function getTargetTolerance(estimate: number): number {
  return Math.max(
    TARGET_TOLERANCE_SECONDS,
    Math.floor((estimate * TARGET_TOLERANCE_PERCENT) / 100),
  );
}

/** Returns the inclusive limits, in seconds, on the totals of a paper section. */
export function getPaperLimits({ sectionId, questions }: QuestionSet) {
  const section = getSection(sectionId);
  const duration = 60 * getSectionMinutes(section, questions.length);
  const meanTotal = questions.length * getMeanTargetSeconds(section);
  const tolerance = Math.floor((meanTotal * TOTAL_TOLERANCE_PERCENT) / 100);
  return {
    minTargetTotal: meanTotal - tolerance,
    maxTargetTotal: Math.min(duration, meanTotal + tolerance),
    maxEstimateTotal: Math.floor((duration * MAX_ESTIMATE_TOTAL_PERCENT) / 100),
  };
}

function listAssessments(sets: QuestionSet[], log: BlindSolveLog) {
  return sets.flatMap(set =>
    set.questions.flatMap(question => findAssessment(set, question, log) ?? []),
  );
}

/** Returns each question's estimate in seconds, or undefined if any question lacks one. */
export function getEstimates(
  set: QuestionSet,
  log: BlindSolveLog,
): number[] | undefined {
  const estimates = listAssessments([set], log).map(({ seconds }) => seconds);
  return estimates.length === set.questions.length ? estimates : undefined;
}

/** Checks that each target is close to the solver's estimate. */
export function checkTargets(set: QuestionSet, log: BlindSolveLog): string[] {
  return set.questions.flatMap(question => {
    const estimate = findAssessment(set, question, log)?.seconds;
    return estimate &&
      Math.abs(question.targetSeconds - estimate) > getTargetTolerance(estimate)
      ? `${question.id}: target is ${question.targetSeconds} s, expected within ${getTargetTolerance(estimate)} s of the estimate, ${estimate} s`
      : [];
  });
}

/** Checks a paper section's targets and estimates against its time. A pack has no fixed total. */
export function checkPaperTotals(
  set: QuestionSet,
  log: BlindSolveLog,
): string[] {
  if (!parsePaperSetId(set.id)) {
    return [];
  }
  const errors: string[] = [];
  const { minTargetTotal, maxTargetTotal, maxEstimateTotal } =
    getPaperLimits(set);
  const targetTotal = sumBy(set.questions, question => question.targetSeconds);
  if (targetTotal < minTargetTotal || targetTotal > maxTargetTotal) {
    errors.push(
      `${set.id}: targets total ${targetTotal} s, expected ${minTargetTotal} to ${maxTargetTotal} s`,
    );
  }
  const estimateTotal = sumBy(
    listAssessments([set], log),
    ({ seconds }) => seconds,
  );
  if (estimateTotal > maxEstimateTotal) {
    errors.push(
      `${set.id}: estimates total ${estimateTotal} s, expected at most ${maxEstimateTotal} s`,
    );
  }
  return errors;
}

/**
 * Checks that each type takes about as long in the packs as in the papers. A pack question that
 * carries the reading is compared only with paper questions that do, and the others likewise.
 */
export function checkPackDifficulty(
  sets: QuestionSet[],
  log: BlindSolveLog,
): string[] {
  const packAssessments = listAssessments(
    sets.filter(set => !parsePaperSetId(set.id)),
    log,
  );
  const paperAssessments = listAssessments(
    sets.filter(set => parsePaperSetId(set.id)),
    log,
  );
  return QUESTION_TYPES.flatMap(type => {
    const pairs = packAssessments
      .filter(assessment => assessment.type === type)
      .flatMap(({ seconds, hasReading }) => {
        const peers = paperAssessments.filter(
          peer => peer.type === type && peer.hasReading === hasReading,
        );
        return peers.length > 0
          ? {
              packSeconds: seconds,
              paperSeconds: meanBy(peers, peer => peer.seconds),
            }
          : [];
      });
    if (pairs.length === 0) {
      return [];
    }
    const packMean = meanBy(pairs, pair => pair.packSeconds);
    const paperMean = meanBy(pairs, pair => pair.paperSeconds);
    return 100 * Math.abs(packMean - paperMean) >
      DIFFICULTY_TOLERANCE_PERCENT * paperMean
      ? `${type}: mean estimate in packs is ${packMean.toFixed(1)} s, expected within ${DIFFICULTY_TOLERANCE_PERCENT}% of the papers' ${paperMean.toFixed(1)} s`
      : [];
  });
}
