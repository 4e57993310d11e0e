// An export directory holds `<setId>.txt` for the solver, the solver's answer files, and
// `hashes/<setId>.json`, which identifies the wordings that were exported.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { QuestionRecord, QuestionSet } from '../../../src/content/types';
import {
  getSetFilePath,
  listSetIds,
  readQuestionRecords,
  readSet,
  type Selection,
  selectQuestions,
} from '../bank';
import { getSetId } from '../sets';

/** What differs between a blind solve and a hidden-stimulus solve. */
export interface SolveMethod<Solve> {
  isApplicable(set: QuestionSet): boolean;
  listUnsolved(set: QuestionSet): QuestionRecord[];
  /** Identifies everything that the export shows of a question. */
  hashQuestion(set: QuestionSet, question: QuestionRecord): string;
  formatExport(selection: Selection): string;
  /** Parses the fields that follow the id in an answer line. Throws if they are invalid. */
  parseSolve(
    set: QuestionSet,
    question: QuestionRecord,
    fields: string[],
  ): Solve;
}

export interface SetSolves<Solve> {
  set: QuestionSet;
  solves: Map<QuestionRecord, Solve>;
}

const getHashDirectory = (exportDirectory: string) =>
  path.join(exportDirectory, 'hashes');

/**
 * Handles `export <outputDirectory> [--all] [<setId or questionId>...]`. A solved question is
 * exported only with `--all`, or if its own id is given.
 */
export function exportQuestions<Solve>(
  method: SolveMethod<Solve>,
  args: string[],
): void {
  const { values, positionals } = parseArgs({
    args,
    options: { all: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [outputDirectory, ...ids] = positionals;
  if (!outputDirectory || listSetIds().includes(outputDirectory)) {
    throw new Error('Expected an output directory as the first parameter');
  }
  const getExportPath = (set: QuestionSet) =>
    path.join(outputDirectory, `${set.id}.txt`);
  const selections = selectQuestions(ids.length > 0 ? ids : listSetIds())
    .filter(({ set }) => method.isApplicable(set))
    .map(({ set, questions }) => {
      const pending = values.all ? questions : method.listUnsolved(set);
      return {
        set,
        questions: questions.filter(
          question => pending.includes(question) || ids.includes(question.id),
        ),
      };
    })
    .filter(({ questions }) => questions.length > 0);
  // Overwriting an export would let answers to the old wordings be recorded for the new ones.
  const existingPath = selections
    .map(({ set }) => getExportPath(set))
    .find(existsSync);
  if (existingPath) {
    throw new Error(
      `${existingPath} already exists; export to a new directory`,
    );
  }
  const hashDirectory = getHashDirectory(outputDirectory);
  for (const { set, questions } of selections) {
    const hashes = questions.map(question => [
      question.id,
      method.hashQuestion(set, question),
    ]);
    mkdirSync(hashDirectory, { recursive: true });
    writeFileSync(
      getSetFilePath(hashDirectory, set.id),
      JSON.stringify(Object.fromEntries(hashes)),
    );
    writeFileSync(
      getExportPath(set),
      `${method.formatExport({ set, questions })}\n`,
    );
    console.log(`${getExportPath(set)}: ${questions.length} questions`);
  }
  console.log(`Exported ${selections.length} sets`);
}

/** Reads answer files, each in its export directory. An invalid line gives an error, and the others are kept. */
export function readAnswerFiles<Solve>(
  method: SolveMethod<Solve>,
  filePaths: string[],
): { results: SetSolves<Solve>[]; errors: string[] } {
  if (filePaths.length === 0) {
    throw new Error('Expected at least one answer file');
  }
  const bankSetIds = listSetIds();
  const resultsBySetId: Record<string, SetSolves<Solve>> = {};
  const errors: string[] = [];

  function readLine(line: string, exportDirectory: string): void {
    const [id, ...fields] = line.split(/\s+/);
    const setId = getSetId(id);
    if (!bankSetIds.includes(setId)) {
      throw new Error(`line starts with "${id}", expected a question id`);
    }
    resultsBySetId[setId] ??= { set: readSet(setId), solves: new Map() };
    const { set, solves } = resultsBySetId[setId];
    const question = set.questions.find(candidate => candidate.id === id);
    if (!question) {
      throw new Error(`"${id}" is not a served question`);
    }
    const exportedHash = readQuestionRecords(
      getHashDirectory(exportDirectory),
      [set],
    )[id];
    if (!exportedHash) {
      throw new Error(
        `"${id}" was not exported to ${exportDirectory}; an answer file belongs in its export directory`,
      );
    }
    if (exportedHash !== method.hashQuestion(set, question)) {
      throw new Error(
        `"${id}" differs from its exported wording; export it again`,
      );
    }
    solves.set(question, method.parseSolve(set, question, fields));
  }

  for (const filePath of filePaths) {
    const lines = readFileSync(filePath, 'utf8').split('\n');
    for (const [index, line] of lines.entries()) {
      try {
        if (line.trim() !== '') {
          readLine(line.trim(), path.dirname(filePath));
        }
      } catch (error) {
        errors.push(`${filePath}:${index + 1}: ${(error as Error).message}`);
      }
    }
  }
  return {
    results: Object.values(resultsBySetId).filter(
      ({ solves }) => solves.size > 0,
    ),
    errors,
  };
}
