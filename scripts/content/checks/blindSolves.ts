import type { QuestionType } from '../../../src/content/questionTypes';
import type { QuestionRecord, QuestionSet } from '../../../src/content/types';
import { hashWording } from '../hashes';
import { isFirstOnStimulus } from '../sets';
import { formatKey } from '../solving/notation';

/** A solver's time estimate and type label. */
export interface Assessment {
  seconds: number;
  /** True if `seconds` includes reading the stimulus. */
  hasReading: boolean;
  type: QuestionType;
}

/** One model's attempt at one wording of a question, made without its key, explanation, target or type. */
export interface BlindSolve {
  /** Hash of the stimulus, stem and options that the solver saw. */
  hash: string;
  answer: string;
  /** True if `answer` was the key and the solver raised no dispute. */
  agreed: boolean;
  dispute?: string;
  assessment?: Assessment;
}

/** Each question's solves, oldest first. */
export type BlindSolveLog = Record<string, BlindSolve[]>;

function listCurrentSolves(
  set: QuestionSet,
  question: QuestionRecord,
  log: BlindSolveLog,
): BlindSolve[] {
  const hash = hashWording(set, question);
  return (log[question.id] ?? []).filter(solve => solve.hash === hash);
}

/**
 * Returns the latest assessment of the current wording. An assessment lapses if the question
 * becomes, or ceases to be, the first on its stimulus.
 */
export function findAssessment(
  set: QuestionSet,
  question: QuestionRecord,
  log: BlindSolveLog,
): Assessment | undefined {
  return listCurrentSolves(set, question, log)
    .flatMap(solve => solve.assessment ?? [])
    .filter(({ hasReading }) => hasReading === isFirstOnStimulus(set, question))
    .at(-1);
}

/** Returns the questions whose type differs from the solver's latest label. */
export function listTypeMismatches(
  set: QuestionSet,
  log: BlindSolveLog,
): { question: QuestionRecord; label: QuestionType }[] {
  return set.questions.flatMap(question => {
    const label = findAssessment(set, question, log)?.type;
    return label && label !== question.type ? [{ question, label }] : [];
  });
}

export function describeDispute(
  question: QuestionRecord,
  { answer, dispute }: BlindSolve,
): string {
  return `key ${formatKey(question)}, solver ${answer}. ${dispute ?? ''}`.trim();
}

function checkAgreement(
  set: QuestionSet,
  question: QuestionRecord,
  log: BlindSolveLog,
): string[] {
  const disputedSolve = listCurrentSolves(set, question, log).find(
    solve => !solve.agreed || solve.answer !== formatKey(question),
  );
  if (disputedSolve) {
    return [
      `${question.id}: current wording is disputed: ${describeDispute(question, disputedSolve)}`,
    ];
  }
  return findAssessment(set, question, log)
    ? []
    : [`${question.id}: current wording has no blind solve with an estimate`];
}

/** Checks that each current wording was solved blind, was never disputed, and has the solver's type. */
export function checkBlindSolves(
  sets: QuestionSet[],
  log: BlindSolveLog,
): string[] {
  return sets.flatMap(set => [
    ...set.questions.flatMap(question => checkAgreement(set, question, log)),
    ...listTypeMismatches(set, log).map(
      ({ question, label }) =>
        `${question.id}: type is "${question.type}", but the solver's label is "${label}"`,
    ),
  ]);
}

/** Counts the served questions that have been solved, and those whose first solve agreed. */
export function measureFirstPass(
  sets: QuestionSet[],
  log: BlindSolveLog,
): { solvedCount: number; agreedCount: number } {
  const firstSolves = sets
    .flatMap(set => set.questions)
    .flatMap(question => log[question.id]?.[0] ?? []);
  return {
    solvedCount: firstSolves.length,
    agreedCount: firstSolves.filter(solve => solve.agreed).length,
  };
}
