import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { QuestionRecord, QuestionSet } from '../../src/content/types';
import { getSetId } from './sets';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const resolvePath = (relativePath: string) =>
  path.join(ROOT_DIRECTORY, relativePath);
export const BANK_DIRECTORY = resolvePath('src/content/bank');
export const RETIRED_DIRECTORY = resolvePath('src/content/retired');
export const EXPRESSION_DIRECTORY = resolvePath('test/content/expressions');
export const BLIND_SOLVE_DIRECTORY = resolvePath('test/content/blind-solves');
export const HIDDEN_SOLVE_DIRECTORY = resolvePath('test/content/hidden-solves');
export const RELEASED_IDS_PATH = resolvePath('test/content/releasedIds.json');

export function listSetIds(directory = BANK_DIRECTORY): string[] {
  return (existsSync(directory) ? readdirSync(directory) : [])
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => path.basename(fileName, '.json'))
    .sort();
}

export function getSetFilePath(directory: string, setId: string): string {
  return path.join(directory, `${setId}.json`);
}

export function readJsonFile<Value>(filePath: string): Value {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
}

/** Returns undefined if `<directory>/<setId>.json` does not exist. */
export function readSetFile<Value>(
  directory: string,
  setId: string,
): Value | undefined {
  const filePath = getSetFilePath(directory, setId);
  return existsSync(filePath) ? readJsonFile(filePath) : undefined;
}

/** Reads a set without validating it; `checkSchema` does that. */
export function readSet(setId: string): QuestionSet {
  return readJsonFile(getSetFilePath(BANK_DIRECTORY, setId));
}

/** Reads the named sets, or every set if `setIds` is empty. */
export function readSets(setIds: string[] = []): QuestionSet[] {
  return (setIds.length > 0 ? setIds : listSetIds()).map(readSet);
}

export function readRetiredSet(setId: string): QuestionSet {
  return readJsonFile(getSetFilePath(RETIRED_DIRECTORY, setId));
}

/** Merges the files of `sets` in `directory`, each keyed by question id. */
export function readQuestionRecords<Value>(
  directory: string,
  sets: QuestionSet[],
): Record<string, Value> {
  return Object.assign({}, ...sets.map(set => readSetFile(directory, set.id)));
}

export interface Selection {
  set: QuestionSet;
  questions: QuestionRecord[];
}

/** Resolves command-line ids, each of a set or of a served question. Reads only the sets concerned. */
export function selectQuestions(ids: string[]): Selection[] {
  const bankSetIds = listSetIds();
  const setIds = ids.map(id => (bankSetIds.includes(id) ? id : getSetId(id)));
  const selections = bankSetIds
    .filter(setId => setIds.includes(setId))
    .map(readSet)
    .map(set => ({
      set,
      questions: set.questions.filter(
        question => ids.includes(set.id) || ids.includes(question.id),
      ),
    }));
  const knownIds = selections.flatMap(({ set, questions }) =>
    [set, ...questions].map(item => item.id),
  );
  const unknownIds = ids.filter(id => !knownIds.includes(id));
  if (unknownIds.length > 0) {
    throw new Error(`Not a set or a served question: ${unknownIds.join(', ')}`);
  }
  return selections;
}
