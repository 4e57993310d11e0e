import { uniq } from 'es-toolkit';
import catalogue from './generated/catalogue.json';
import { RETIRED_SET_LOADERS, SET_LOADERS } from './generated/loaders';
import { resolveSet } from './resolveSet';
import type { Catalogue, Question, QuestionSet, SectionId } from './types';

export interface Content {
  /** Lists the served questions only. */
  catalogue: Catalogue;
  /** Resolves to the served and retired questions in the order of `questionIds`, omitting unknown ids. */
  loadQuestions(questionIds: readonly string[]): Promise<Question[]>;
  /** Resolves to every served and retired question of the section. */
  loadSectionQuestions(sectionId: SectionId): Promise<Question[]>;
}

const LOADERS = { served: SET_LOADERS, retired: RETIRED_SET_LOADERS };

/** A question id is `<setId>-<number>`. */
function getSetId(questionId: string): string {
  return questionId.slice(0, questionId.lastIndexOf('-'));
}

// `npm run content:check` validates the bundled files, so they are not validated again here.
async function loadSets(
  setIds: readonly string[],
  availability: keyof typeof LOADERS,
): Promise<Question[]> {
  const modules = await Promise.all(
    setIds.flatMap(setId => LOADERS[availability][setId]?.() ?? []),
  );
  return modules.flatMap(module =>
    resolveSet(module.default as QuestionSet, availability),
  );
}

async function loadQuestionsById(
  questionIds: readonly string[],
  availability: keyof typeof LOADERS,
): Promise<Map<string, Question>> {
  const questions = await loadSets(
    uniq(questionIds.map(getSetId)),
    availability,
  );
  return new Map(questions.map(question => [question.id, question]));
}

async function loadQuestions(
  questionIds: readonly string[],
): Promise<Question[]> {
  const served = await loadQuestionsById(questionIds, 'served');
  const retired = await loadQuestionsById(
    questionIds.filter(id => !served.has(id)),
    'retired',
  );
  return questionIds.flatMap(id => served.get(id) ?? retired.get(id) ?? []);
}

/** One segment of a set id is its section, as in "vr-taster" and "full-1-vr". */
async function loadSectionQuestions(sectionId: SectionId): Promise<Question[]> {
  const setIds = Object.keys({ ...SET_LOADERS, ...RETIRED_SET_LOADERS }).filter(
    setId => setId.split('-').includes(sectionId.toLowerCase()),
  );
  const groups = await Promise.all([
    loadSets(setIds, 'served'),
    loadSets(setIds, 'retired'),
  ]);
  return groups.flat();
}

export const CATALOGUE = catalogue as Catalogue;
export const bundledContent: Content = {
  catalogue: CATALOGUE,
  loadQuestions,
  loadSectionQuestions,
};
