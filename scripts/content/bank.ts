import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type {
  MockKind,
  QuestionRecord,
  QuestionSet,
  Stimulus,
} from '../../src/content/types';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BANK_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/content/bank');
export const EXPRESSION_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'test/content/expressions',
);
export const BLIND_SOLVE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'test/content/blind-solves',
);

export function listSetIds(): string[] {
  return readdirSync(BANK_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => path.basename(fileName, '.json'))
    .sort();
}

export function readJsonFile<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Reads a set without validating it; `checkSchema` does that. */
export function readSet(setId: string): QuestionSet {
  return readJsonFile(path.join(BANK_DIRECTORY, `${setId}.json`));
}

/** Merges the `<setId>.json` files in `directory`, each keyed by question id. */
export function readQuestionRecords<Value>(
  directory: string,
  setIds: string[],
): Record<string, Value> {
  const records = setIds
    .map(setId => path.join(directory, `${setId}.json`))
    .filter(existsSync)
    .map(readJsonFile);
  return Object.assign({}, ...records);
}

/** Parses a paper section's id, such as `full-2-qr`. Returns null for a pack. */
export function parsePaperSetId(
  setId: string,
): { paperId: string; kind: MockKind } | null {
  const match = /^((sprint|full)-\d+)-[a-z]{2}$/.exec(setId);
  return match && { paperId: match[1], kind: match[2] as MockKind };
}

export function isTasterId(setId: string): boolean {
  return setId.endsWith('-taster');
}

export function findStimulus(
  set: QuestionSet,
  question: QuestionRecord,
): Stimulus | undefined {
  return set.stimuli.find(stimulus => stimulus.id === question.stimulusId);
}

export function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
