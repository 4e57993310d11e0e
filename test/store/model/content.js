import { range } from 'es-toolkit';
import { createQuestions, getIds } from '../../support/questionFixtures';

export const SECTION_IDS = ['VR', 'DM', 'QR', 'SJ'];
export const QUESTIONS_PER_SECTION = 2;
export const SECTION_MS = 60000;
export const CORRECT_OPTION = 1;
/** More than a sequence can start, so that every question is met for the first time. */
const PAPER_COUNT = 100;

const questionsById = new Map();

function createSection(paperId, sectionId) {
  const questions = createQuestions(
    `${paperId}-${sectionId}`,
    QUESTIONS_PER_SECTION,
    { sectionId, correct: [CORRECT_OPTION] },
  );
  questions.forEach(question => questionsById.set(question.id, question));
  return {
    sectionId,
    questionIds: getIds(questions),
    minutes: SECTION_MS / 60000,
  };
}

function createPaper(index) {
  const id = `paper-${index}`;
  const sections = SECTION_IDS.map(sectionId => createSection(id, sectionId));
  return { id, kind: 'full', sections };
}

/** Papers short enough for a random sequence to finish several. */
export const SHORT_PAPER_CONTENT = {
  catalogue: { packs: [], mocks: range(0, PAPER_COUNT).map(createPaper) },
  loadQuestions: async ids => ids.map(id => questionsById.get(id)),
};
