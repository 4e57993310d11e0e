// Usage: npm run content:blind -- <command>
//   export <outputDirectory> [--all] [<setId or questionId>...]   write unsolved questions for a solver
//   record <answerFile>...                                        log the answers, and print disputes
//   types [--adopt] [<setId or questionId>...]                    list or adopt differing type labels
//   targets [<setId>...]                                          write targets from the estimates
//   summary [<setId>...]                                          print first-pass agreement
import { parseArgs } from 'node:util';
import { SECTION_IDS } from '../../src/content/sections';
import {
  BANK_DIRECTORY,
  BLIND_SOLVE_DIRECTORY,
  listSetIds,
  readSets,
  selectQuestions,
} from './bank';
import {
  describeDispute,
  listTypeMismatches,
  measureFirstPass,
} from './checks/blindSolves';
import { reportErrors, runSubcommand } from './commandLine';
import { writeSetFile } from './generatedFiles';
import { BLIND_METHOD, readBlindSolveLog } from './solving/methods';
import { exportQuestions, readAnswerFiles } from './solving/solverFiles';
import { fitTargets } from './solving/targets';

async function recordAnswers(answerFiles: string[]): Promise<void> {
  const { results, errors } = readAnswerFiles(BLIND_METHOD, answerFiles);
  for (const { set, solves } of results) {
    const log = readBlindSolveLog([set]);
    for (const [question, solve] of solves) {
      log[question.id] ??= [];
      // Recording a file twice adds nothing.
      if (JSON.stringify(log[question.id].at(-1)) !== JSON.stringify(solve)) {
        log[question.id].push(solve);
      }
      if (!solve.agreed) {
        console.log(
          `DISPUTE ${question.id}: ${describeDispute(question, solve)}`,
        );
      }
    }
    await writeSetFile(BLIND_SOLVE_DIRECTORY, set.id, log);
    console.log(
      `${set.id}: recorded ${solves.size} solves; ${listTypeMismatches(set, log).length} type labels differ`,
    );
  }
  reportErrors(errors);
}

async function compareTypes(args: string[]): Promise<void> {
  const { values, positionals: ids } = parseArgs({
    args,
    options: { adopt: { type: 'boolean' } },
    allowPositionals: true,
  });
  for (const { set, questions } of selectQuestions(
    ids.length > 0 ? ids : listSetIds(),
  )) {
    const mismatches = listTypeMismatches(set, readBlindSolveLog([set])).filter(
      ({ question }) => questions.includes(question),
    );
    for (const { question, label } of mismatches) {
      console.log(`${question.id}: ${question.type}, solver ${label}`);
    }
    if (values.adopt && mismatches.length > 0) {
      for (const { question, label } of mismatches) {
        question.type = label;
      }
      await writeSetFile(BANK_DIRECTORY, set.id, set);
      console.log(`${set.id}: adopted ${mismatches.length} labels`);
    }
  }
}

async function writeTargets(setIds: string[]): Promise<void> {
  const errors: string[] = [];
  const bank = readSets(listSetIds());
  const log = readBlindSolveLog(bank);
  for (const set of readSets(setIds)) {
    const fit = fitTargets(set, bank, log);
    if ('error' in fit) {
      errors.push(`${set.id}: unchanged, ${fit.error}`);
      continue;
    }
    const changes: string[] = [];
    for (const [index, question] of set.questions.entries()) {
      if (question.targetSeconds !== fit.targets[index]) {
        changes.push(
          `${question.id.replace(set.id, '')} ${question.targetSeconds}→${fit.targets[index]}`,
        );
        question.targetSeconds = fit.targets[index];
      }
    }
    if (changes.length > 0) {
      await writeSetFile(BANK_DIRECTORY, set.id, set);
    }
    console.log(
      `${set.id}: scale ${fit.scale}; changed ${changes.join(', ') || 'nothing'}`,
    );
  }
  reportErrors(errors);
}

function printSummary(setIds: string[]): void {
  const sets = readSets(setIds);
  const log = readBlindSolveLog(sets);
  for (const sectionId of SECTION_IDS) {
    const { solvedCount, agreedCount } = measureFirstPass(
      sets.filter(set => set.sectionId === sectionId),
      log,
    );
    if (solvedCount > 0) {
      const percent = ((100 * agreedCount) / solvedCount).toFixed(1);
      console.log(
        `${sectionId}: ${agreedCount} of ${solvedCount} agreed on the first pass (${percent}%)`,
      );
    }
  }
}

runSubcommand({
  export: args => exportQuestions(BLIND_METHOD, args),
  record: recordAnswers,
  types: compareTypes,
  targets: writeTargets,
  summary: printSummary,
});
