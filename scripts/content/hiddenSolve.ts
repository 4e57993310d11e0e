// Usage: npm run content:hidden -- <command>
//   export <outputDirectory> [--all] [<setId or questionId>...]   write unsolved stems and options for a solver
//   record <answerFile>...                                        replace the logged answers, and print the right ones
//   summary [<setId>...]                                          print scores by section and type
import { QUESTION_TYPES_BY_SECTION } from '../../src/content/questionTypes';
import type { QuestionRecord } from '../../src/content/types';
import { HIDDEN_SOLVE_DIRECTORY, readSets } from './bank';
import {
  formatHiddenScore,
  getSolveCredit,
  HIDDEN_SECTION_IDS,
  type HiddenSolveLog,
  isExempt,
  MAX_POINTS_OVER_CHANCE,
  measureHiddenScore,
} from './checks/hiddenSolves';
import { reportErrors, runSubcommand } from './commandLine';
import { writeSetFile } from './generatedFiles';
import { HIDDEN_METHOD, readHiddenSolveLog } from './solving/methods';
import { exportQuestions, readAnswerFiles } from './solving/solverFiles';

const describeScore = (questions: QuestionRecord[], log: HiddenSolveLog) =>
  formatHiddenScore(measureHiddenScore(questions, log));

function printIds(heading: string, questions: QuestionRecord[]): void {
  if (questions.length > 0) {
    console.log(`  ${heading}: ${questions.map(({ id }) => id).join(' ')}`);
  }
}

async function recordAnswers(answerFiles: string[]): Promise<void> {
  const { results, errors } = readAnswerFiles(HIDDEN_METHOD, answerFiles);
  for (const { set, solves } of results) {
    const log = readHiddenSolveLog([set]);
    for (const [question, solve] of solves) {
      log[question.id] = solve;
    }
    await writeSetFile(HIDDEN_SOLVE_DIRECTORY, set.id, log);

    const filterByCredit = (questions: QuestionRecord[], credit: number) =>
      questions.filter(
        question => getSolveCredit(question, log[question.id]) === credit,
      );
    const counted = [...solves.keys()].filter(question => !isExempt(question));
    const exempt = [...solves.keys()].filter(isExempt);
    console.log(`${set.id}: ${describeScore(counted, log)}`);
    printIds('right', filterByCredit(counted, 1));
    printIds('four of five right', filterByCredit(counted, 0.5));
    printIds('right, but exempt', filterByCredit(exempt, 1));
  }
  reportErrors(errors);
}

function printSummary(setIds: string[]): void {
  const sets = readSets(setIds);
  const log = readHiddenSolveLog(sets);
  for (const sectionId of HIDDEN_SECTION_IDS) {
    const questions = sets
      .filter(set => set.sectionId === sectionId)
      .flatMap(set => set.questions);
    if (questions.length === 0) {
      continue;
    }
    const counted = questions.filter(question => !isExempt(question));
    const unsolvedCount =
      questions.length - measureHiddenScore(questions, log).questionCount;
    console.log(
      `${sectionId}: ${describeScore(counted, log)}; bound is chance + ${MAX_POINTS_OVER_CHANCE} points; ${unsolvedCount} unsolved`,
    );
    for (const type of QUESTION_TYPES_BY_SECTION[sectionId]) {
      const typeQuestions = questions.filter(
        question => question.type === type,
      );
      const name = typeQuestions.some(isExempt) ? `${type} (exempt)` : type;
      console.log(`  ${name}: ${describeScore(typeQuestions, log)}`);
    }
  }
}

runSubcommand({
  export: args => exportQuestions(HIDDEN_METHOD, args),
  record: recordAnswers,
  summary: printSummary,
});
