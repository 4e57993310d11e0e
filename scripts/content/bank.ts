import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type {
  MockKind,
  QuestionRecord,
  QuestionSet,
  Stimulus,
} from '../../src/content/types';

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

/** Returns the set id of a question (`<setId>-<number>`) or a stimulus (`<setId>-s<number>`). */
export function getSetId(id: string): string {
  return id.replace(/-s?\d+$/, '');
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

/**
 * Parses a paper section's id, such as `full-2-qr`. A section paper has one set, whose id is the
 * paper's. Returns null for a pack.
 */
export function parsePaperSetId(
  setId: string,
): { paperId: string; kind: MockKind } | null {
  const match = /^((sprint|section|full)-\d+)-[a-z]{2}$/.exec(setId);
  if (!match) {
    return null;
  }
  const kind = match[2] as MockKind;
  return { paperId: kind === 'section' ? setId : match[1], kind };
}

/** True for a section paper, and for a section of a full paper. */
export function isFullLengthId(setId: string): boolean {
  const kind = parsePaperSetId(setId)?.kind;
  return kind === 'full' || kind === 'section';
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

export function getOptionFigures(question: QuestionRecord) {
  return question.kind === 'single' ? question.optionFigures : undefined;
}

/** Returns the questions on each stimulus, in paper order. */
export function groupByStimulus(
  questions: QuestionRecord[],
): QuestionRecord[][] {
  return [...new Set(questions.map(question => question.stimulusId))].map(
    stimulusId =>
      questions.filter(question => question.stimulusId === stimulusId),
  );
}

export function getSetSizes(set: QuestionSet): number[] {
  return groupByStimulus(set.questions).map(group => group.length);
}

/** The first question on a stimulus carries the time to read it. */
export function isFirstOnStimulus(
  set: QuestionSet,
  question: QuestionRecord,
): boolean {
  return (
    set.questions.find(other => other.stimulusId === question.stimulusId) ===
    question
  );
}

export function getParagraphs(stimulus: Stimulus): string[] {
  return stimulus.blocks.flatMap(block =>
    block.type === 'paragraph' ? [block.text] : [],
  );
}

export function countPassageWords(stimulus: Stimulus): number {
  return getParagraphs(stimulus).join(' ').split(/\s+/).length;
}

export function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
