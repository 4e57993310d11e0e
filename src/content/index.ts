import { meanBy } from '../utils/collections';
import catalogue from './generated/catalogue.json';
import { SET_LOADERS } from './generated/loaders';
import type {
  Catalogue,
  Question,
  QuestionRecord,
  QuestionSet,
  Stimulus,
} from './types';

export interface Content {
  catalogue: Catalogue;
  /** Resolves to the questions in the order of `questionIds`. */
  loadQuestions(questionIds: readonly string[]): Promise<Question[]>;
}

/** A question id is `<setId>-<number>`. */
function getSetId(questionId: string): string {
  return questionId.slice(0, questionId.lastIndexOf('-'));
}

/** Estimates the reading time as the first target on the stimulus, less the mean of the others. */
function getReadingSeconds(
  set: QuestionSet,
  question: QuestionRecord,
): number | undefined {
  const [first, ...others] = set.questions.filter(
    ({ stimulusId }) => stimulusId === question.stimulusId,
  );
  return question === first
    ? undefined
    : Math.max(
        0,
        Math.round(
          first.targetSeconds - meanBy(others, other => other.targetSeconds),
        ),
      );
}

// `npm run content:check` validates the bundled files, so they are not validated again here.
async function loadSet(setId: string): Promise<Question[]> {
  const set = (await SET_LOADERS[setId]()).default as QuestionSet;
  return set.questions.map(question => ({
    ...question,
    sectionId: set.sectionId,
    readingSeconds: getReadingSeconds(set, question),
    stimulus: set.stimuli.find(
      stimulus => stimulus.id === question.stimulusId,
    ) as Stimulus,
  }));
}

async function loadQuestions(
  questionIds: readonly string[],
): Promise<Question[]> {
  const sets = await Promise.all(
    [...new Set(questionIds.map(getSetId))].map(loadSet),
  );
  const questionsById = new Map(
    sets.flat().map(question => [question.id, question]),
  );
  return questionIds.map(questionId => {
    const question = questionsById.get(questionId);
    if (!question) {
      throw new Error(`Question "${questionId}" is not in the bank`);
    }
    return question;
  });
}

export const CATALOGUE = catalogue as Catalogue;
export const bundledContent: Content = { catalogue: CATALOGUE, loadQuestions };
