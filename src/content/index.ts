import { groupBy, uniq } from 'es-toolkit';
import catalogue from './generated/catalogue.json';
import { RETIRED_SET_LOADERS, SET_LOADERS } from './generated/loaders';
import { estimateReadingSeconds } from './readingTime';
import type { Catalogue, Question, QuestionSet } from './types';

export interface Content {
  /** Lists the served questions only. */
  catalogue: Catalogue;
  /** Resolves to the served and retired questions in the order of `questionIds`, omitting unknown ids. */
  loadQuestions(questionIds: readonly string[]): Promise<Question[]>;
}

const LOADERS = { served: SET_LOADERS, retired: RETIRED_SET_LOADERS };

/** A question id is `<setId>-<number>`. */
function getSetId(questionId: string): string {
  return questionId.slice(0, questionId.lastIndexOf('-'));
}

/** Joins each question of `set` to its stimulus, in the order of the set. */
export function resolveSet(
  set: QuestionSet,
  availability: Question['availability'],
): Question[] {
  const groups = groupBy(set.questions, question => question.stimulusId);
  return Object.entries(groups).flatMap(([stimulusId, questions]) => {
    const stimulus = set.stimuli.find(({ id }) => id === stimulusId)!;
    const readingSeconds = estimateReadingSeconds(stimulus, questions);
    return questions.map((question, index) => ({
      ...question,
      sectionId: set.sectionId,
      stimulus,
      readingSeconds,
      workSeconds: question.targetSeconds - (index === 0 ? readingSeconds : 0),
      availability,
    }));
  });
}

// `npm run content:check` validates the bundled files, so they are not validated again here.
async function loadQuestionsById(
  questionIds: readonly string[],
  availability: keyof typeof LOADERS,
): Promise<Map<string, Question>> {
  const modules = await Promise.all(
    uniq(questionIds.map(getSetId)).flatMap(
      setId => LOADERS[availability][setId]?.() ?? [],
    ),
  );
  return new Map(
    modules
      .flatMap(module =>
        resolveSet(module.default as QuestionSet, availability),
      )
      .map(question => [question.id, question]),
  );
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

export const CATALOGUE = catalogue as Catalogue;
export const bundledContent: Content = { catalogue: CATALOGUE, loadQuestions };
