import { chunk, range } from 'es-toolkit';
import version1Bank from '../../../src/services/storage/migrations/version2/version1Bank.json';
import { createQuestion } from '../../support/questionFixtures';

export const SECTION_IDS = ['VR', 'DM', 'QR', 'SJ'];
export const QUESTIONS_PER_SECTION = 2;
export const QUESTION_COUNT = SECTION_IDS.length * QUESTIONS_PER_SECTION;
export const SECTION_MS = 60000;
export const CORRECT_OPTION = 1;
/** More than a sequence can start, so that every question is met for the first time. */
const PAPER_COUNT = 100;

const questionsById = new Map();

function createSections(paperQuestionIds) {
  return chunk(paperQuestionIds, QUESTIONS_PER_SECTION).map(
    (questionIds, sectionIndex) => {
      const sectionId = SECTION_IDS[sectionIndex];
      for (const id of questionIds) {
        questionsById.set(
          id,
          createQuestion({
            id,
            sectionId,
            stimulusId: id,
            correct: [CORRECT_OPTION],
          }),
        );
      }
      return { sectionId, questionIds, minutes: SECTION_MS / 60000 };
    },
  );
}

function createPaper(paperIndex) {
  const id = `paper-${paperIndex}`;
  const questionIds = range(QUESTION_COUNT).map(index => `${id}-${index}`);
  return { id, kind: 'full', sections: createSections(questionIds) };
}

const version1QuestionIds = Object.entries(version1Bank)
  .filter(([, [, kind, key]]) => kind === 'single' && key[0] === CORRECT_OPTION)
  .map(([id]) => id);

/** The sections of retired papers. The migration marks these questions by version 1's keys. */
export const VERSION_1_PAPERS = chunk(version1QuestionIds, QUESTION_COUNT).map(
  createSections,
);

/** Papers short enough for a random sequence to finish several. */
export const SHORT_PAPER_CONTENT = {
  catalogue: { packs: [], mocks: range(0, PAPER_COUNT).map(createPaper) },
  loadQuestions: async ids => ids.map(id => questionsById.get(id)),
};
