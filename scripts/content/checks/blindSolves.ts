import { createHash } from 'node:crypto';
import type { QuestionRecord, QuestionSet } from '../../../src/content/types';
import { findStimulus } from '../bank';

/** One model's attempt at one wording of a question, made without its key or explanation. */
export interface BlindSolve {
  /** Hash of the stimulus, stem and options that the solver saw. */
  hash: string;
  answer: string;
  /** True if `answer` was the key and the solver found no second defensible answer. */
  agreed: boolean;
}

/** Each question's solves, oldest first. */
export type BlindSolveLog = Record<string, BlindSolve[]>;

export const OPTION_LETTERS = 'ABCDE';

export function hashQuestion(
  set: QuestionSet,
  question: QuestionRecord,
): string {
  const visibleParts = [
    findStimulus(set, question)?.blocks,
    question.stem,
    question.options,
  ];
  return createHash('sha256')
    .update(JSON.stringify(visibleParts))
    .digest('hex')
    .slice(0, 10);
}

/** The key in a solver's notation: "C", "YNNYY", or "AC" for most then least. */
export function formatKey(question: QuestionRecord): string {
  if (question.kind === 'rating') {
    return OPTION_LETTERS[question.options.indexOf(question.correct)];
  }
  const letters = question.kind === 'yesno' ? 'NY' : OPTION_LETTERS;
  return question.correct.map(value => letters[value]).join('');
}

export function hasAgreedSolve(
  set: QuestionSet,
  question: QuestionRecord,
  log: BlindSolveLog,
): boolean {
  const hash = hashQuestion(set, question);
  const solves = (log[question.id] ?? []).filter(solve => solve.hash === hash);
  return (
    solves.length > 0 &&
    solves.every(solve => solve.agreed && solve.answer === formatKey(question))
  );
}

/** Checks that each question's current wording was solved blind and never disputed. */
export function checkBlindSolves(
  sets: QuestionSet[],
  log: BlindSolveLog,
): string[] {
  return sets.flatMap(set =>
    set.questions
      .filter(question => !hasAgreedSolve(set, question, log))
      .map(
        question =>
          `${question.id}: current wording has no undisputed blind solve`,
      ),
  );
}
