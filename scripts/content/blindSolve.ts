// Usage:
//   npm run content:blind -- export <outputDirectory> [<setId>...]   write unsolved questions, without keys
//   npm run content:blind -- record <answerFile>...                  log a solver's answers, print disputes
//   npm run content:blind -- summary                                 print first-pass agreement
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SECTION_IDS } from '../../src/content/sections';
import type { QuestionRecord, QuestionSet } from '../../src/content/types';
import {
  BLIND_SOLVE_DIRECTORY,
  listSetIds,
  readJsonFile,
  readQuestionRecords,
  readSet,
} from './bank';
import {
  type BlindSolveLog,
  formatKey,
  hashQuestion,
  OPTION_LETTERS,
} from './checks/blindSolves';
import { writeFormattedFile } from './generatedFiles';

/** `dispute` names a second defensible answer or a defect in the question. */
type SolverAnswers = Record<string, { answer: string; dispute?: string }>;

const readLog = (setIds: string[]): BlindSolveLog =>
  readQuestionRecords(BLIND_SOLVE_DIRECTORY, setIds);

function isSolved(
  set: QuestionSet,
  question: QuestionRecord,
  log: BlindSolveLog,
): boolean {
  return (log[question.id] ?? []).some(
    solve => solve.hash === hashQuestion(set, question),
  );
}

function formatQuestion({ id, kind, stem, options }: QuestionRecord): string {
  const optionLines = options.map(
    (option, index) => `  ${OPTION_LETTERS[index]}. ${option}`,
  );
  return [`${id} (${kind}): ${stem}`, ...optionLines].join('\n');
}

function exportQuestions([outputDirectory, ...setIds]: string[]): void {
  mkdirSync(outputDirectory, { recursive: true });
  for (const set of (setIds.length > 0 ? setIds : listSetIds()).map(readSet)) {
    const log = readLog([set.id]);
    const parts = set.stimuli.flatMap(stimulus => {
      const questions = set.questions.filter(
        question =>
          question.stimulusId === stimulus.id && !isSolved(set, question, log),
      );
      const blocks = stimulus.blocks.map(block =>
        block.type === 'paragraph' ? block.text : JSON.stringify(block),
      );
      return questions.length > 0
        ? ['-----', ...blocks, ...questions.map(formatQuestion)]
        : [];
    });
    if (parts.length > 0) {
      writeFileSync(
        path.join(outputDirectory, `${set.id}.txt`),
        parts.join('\n\n'),
      );
    }
  }
}

async function recordAnswers(answerFiles: string[]): Promise<void> {
  const answers: SolverAnswers = Object.assign(
    {},
    ...answerFiles.map(readJsonFile),
  );
  for (const set of listSetIds().map(readSet)) {
    const log = readLog([set.id]);
    const questions = set.questions.filter(
      question => answers[question.id] && !isSolved(set, question, log),
    );
    for (const question of questions) {
      const { answer, dispute } = answers[question.id];
      const agreed = answer === formatKey(question) && !dispute;
      log[question.id] = [
        ...(log[question.id] ?? []),
        { hash: hashQuestion(set, question), answer, agreed },
      ];
      if (!agreed) {
        console.log(
          `${question.id}: key ${formatKey(question)}, solver ${answer}. ${dispute ?? ''}`,
        );
      }
    }
    if (questions.length > 0) {
      await writeFormattedFile(
        path.join(BLIND_SOLVE_DIRECTORY, `${set.id}.json`),
        JSON.stringify(log),
      );
    }
  }
}

function printSummary(): void {
  const sets = listSetIds().map(readSet);
  for (const sectionId of SECTION_IDS) {
    const solveLists = Object.values(
      readLog(
        sets.filter(set => set.sectionId === sectionId).map(set => set.id),
      ),
    );
    const agreedCount = solveLists.filter(solves => solves[0].agreed).length;
    const percent = ((100 * agreedCount) / solveLists.length).toFixed(1);
    console.log(
      `${sectionId}: ${agreedCount} of ${solveLists.length} agreed on the first pass (${percent}%)`,
    );
  }
}

const commands: Record<string, (parameters: string[]) => unknown> = {
  export: exportQuestions,
  record: recordAnswers,
  summary: printSummary,
};
const [commandName, ...commandParameters] = process.argv.slice(2);
if (!commands[commandName]) {
  throw new Error(
    `Unknown command "${commandName}", expected one of: ${Object.keys(commands).join(', ')}`,
  );
}
commands[commandName](commandParameters);
