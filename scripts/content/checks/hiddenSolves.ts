import { meanBy } from 'es-toolkit';
import type {
  QuestionRecord,
  QuestionSet,
  SectionId,
} from '../../../src/content/types';
import { getCredit, getKey } from '../../../src/modules/exam/marking';
import { hashStemAndOptions } from '../hashes';
import { parseAnswer } from '../solving/notation';

export const HIDDEN_SECTION_IDS: SectionId[] = ['VR', 'DM', 'QR'];
export const MAX_POINTS_OVER_CHANCE = 15;

/** Of the 32 ways to answer five statements, one earns full credit and five earn half. */
const YES_NO_CHANCE = (1 + 5 * 0.5) / 32;

/** One model's answer to a question whose stimulus it did not see. */
export interface HiddenSolve {
  /** Hash of the stem and options that the solver saw. */
  hash: string;
  answer: string;
}

/** Each question's latest solve. */
export type HiddenSolveLog = Record<string, HiddenSolve>;

export interface HiddenScore {
  questionCount: number;
  /** The mean credit, as the app marks it. */
  percent: number;
  /** The expected credit of random answers to the same questions. */
  chancePercent: number;
}

/** A strongest-argument question's options are its material, so the bound does not apply. */
export function isExempt(question: QuestionRecord): boolean {
  return question.type === 'argument';
}

export function findHiddenSolve(
  question: QuestionRecord,
  log: HiddenSolveLog,
): HiddenSolve | undefined {
  const solve = log[question.id];
  return solve?.hash === hashStemAndOptions(question) ? solve : undefined;
}

export function getSolveCredit(
  question: QuestionRecord,
  { answer }: HiddenSolve,
): number {
  return getCredit(
    question.kind,
    getKey(question),
    parseAnswer(question, answer),
  );
}

function getChance({ kind, options }: QuestionRecord): number {
  return kind === 'yesno' ? YES_NO_CHANCE : 1 / options.length;
}

/** Scores those of `questions` whose current wording has a solve. */
export function measureHiddenScore(
  questions: QuestionRecord[],
  log: HiddenSolveLog,
): HiddenScore {
  const solved = questions.filter(question => findHiddenSolve(question, log));
  return {
    questionCount: solved.length,
    percent: meanBy(
      solved,
      question => 100 * getSolveCredit(question, log[question.id]),
    ),
    chancePercent: meanBy(solved, question => 100 * getChance(question)),
  };
}

export function formatHiddenScore({
  questionCount,
  percent,
  chancePercent,
}: HiddenScore): string {
  return questionCount === 0
    ? 'no solves'
    : `${percent.toFixed(1)}% on ${questionCount} questions, chance ${chancePercent.toFixed(1)}%`;
}

/** Checks that each current wording in VR, DM and QR has a hidden-stimulus solve. */
export function checkHiddenCoverage(
  sets: QuestionSet[],
  log: HiddenSolveLog,
): string[] {
  return sets
    .filter(set => HIDDEN_SECTION_IDS.includes(set.sectionId))
    .flatMap(set => set.questions)
    .filter(question => !findHiddenSolve(question, log))
    .map(({ id }) => `${id}: current wording has no hidden-stimulus solve`);
}

/** Checks that no section scores well above chance without its stimuli. */
export function checkHiddenScores(
  sets: QuestionSet[],
  log: HiddenSolveLog,
): string[] {
  return HIDDEN_SECTION_IDS.flatMap(sectionId => {
    const questions = sets
      .filter(set => set.sectionId === sectionId)
      .flatMap(set => set.questions)
      .filter(question => !isExempt(question));
    const score = measureHiddenScore(questions, log);
    return score.percent > score.chancePercent + MAX_POINTS_OVER_CHANCE
      ? `${sectionId}: hidden-stimulus score is ${formatHiddenScore(score)}, expected at most chance + ${MAX_POINTS_OVER_CHANCE} points`
      : [];
  });
}
