import { range } from 'es-toolkit';
import { QUESTION_TYPES_BY_SECTION } from '../../src/content/questionTypes';
import { SECTION_IDS } from '../../src/content/sections';

const FIELDS_BY_KIND = {
  single: { options: ['North', 'South', 'East', 'West'], correct: [1] },
  yesno: {
    options: ['First', 'Second', 'Third', 'Fourth', 'Fifth'],
    correct: [1, 0, 1, 1, 0],
  },
  rating: {
    options: [
      'Very important',
      'Important',
      'Of minor importance',
      'Not important at all',
    ],
    correct: 'Important',
  },
  multi: { options: ['Speak up', 'Wait', 'Conceal it'], correct: [0, 2] },
};

/** Answers that earn a credit of 1, 0.5 and 0 against the default key of each kind. */
export const ANSWERS_BY_KIND = {
  single: { correct: [1], wrong: [0] },
  yesno: {
    correct: [1, 0, 1, 1, 0],
    half: [1, 0, 1, 1, 1],
    wrong: [0, 1, 0, 0, 1],
  },
  rating: { correct: [1], half: [2], wrong: [3] },
  multi: { correct: [0, 2], half: [0, 1], wrong: [2, 0] },
};

export function createStimulus(id, text = `Text of ${id}`) {
  return { id, blocks: [{ type: 'paragraph', text }] };
}

/** Builds a question as a bank file stores it. The default target is 60 seconds. */
export function createQuestionRecord({ kind = 'single', ...overrides } = {}) {
  return {
    id: 'sample-1',
    stimulusId: 'sample-s1',
    kind,
    type: 'detail',
    stem: 'Which option follows?',
    targetSeconds: 60,
    explanation: 'Only the keyed option follows.',
    ...FIELDS_BY_KIND[kind],
    ...overrides,
  };
}

/** Builds a bank file. By default it holds one valid DM question. */
export function createQuestionSet(overrides) {
  return {
    id: 'sample',
    sectionId: 'DM',
    title: 'Sample pack',
    stimuli: [createStimulus('sample-s1')],
    questions: [createQuestionRecord()],
    ...overrides,
  };
}

/** Builds a loaded question. In a session, the first on a stimulus gets `readingSeconds` on top of `targetSeconds`. */
export function createQuestion({ sectionId = 'DM', ...overrides } = {}) {
  const record = createQuestionRecord({
    type: QUESTION_TYPES_BY_SECTION[sectionId][0],
    ...overrides,
  });
  return {
    sectionId,
    stimulus: createStimulus(record.stimulusId),
    readingSeconds: 0,
    workSeconds: record.targetSeconds,
    availability: 'served',
    ...record,
  };
}

/** Builds loaded questions with the ids `<setId>-1` to `<setId>-<count>`. */
export function createQuestions(
  setId,
  count,
  { questionsPerStimulus = 1, ...overrides } = {},
) {
  return range(0, count).map(index =>
    createQuestion({
      id: `${setId}-${index + 1}`,
      stimulusId: `${setId}-s${Math.floor(index / questionsPerStimulus) + 1}`,
      ...overrides,
    }),
  );
}

export function getIds(items) {
  return items.map(item => item.id);
}

/** Returns the ids from `<setId>-<first>` to `<setId>-<last>`, inclusive. */
export function listQuestionIds(setId, first, last) {
  return range(first, last + 1).map(number => `${setId}-${number}`);
}

/** Builds a catalogue entry from an id such as `qr-rates` (20 questions) or `qr-taster` (12). The section's types take turns. */
export function createPack(id) {
  const isTaster = id.endsWith('-taster');
  const sectionId = id.slice(0, 2).toUpperCase();
  const questionIds = listQuestionIds(id, 1, isTaster ? 12 : 20);
  const types = QUESTION_TYPES_BY_SECTION[sectionId];
  return {
    id,
    sectionId,
    title: `Title of ${id}`,
    isTaster,
    questionIds,
    questionTypes: questionIds.map((_, index) => types[index % types.length]),
    setSizes: questionIds.map(() => 1),
    readingSeconds: questionIds.map(() => 0),
    workSeconds: questionIds.map(() => 60),
  };
}

/** Builds the loaded questions of a pack from `createPack`. */
export function createPackQuestions({ sectionId, questionIds, questionTypes }) {
  return questionIds.map((id, index) =>
    createQuestion({
      id,
      sectionId,
      stimulusId: `${id}-s`,
      type: questionTypes[index],
    }),
  );
}

/** Builds a paper from an id such as `full-2`. Each section has 4 minutes and the ids `full-2-vr-1` to `full-2-vr-4`. */
export function createPaper(id, sectionIds = SECTION_IDS) {
  return {
    id,
    kind: id.split('-')[0],
    sections: sectionIds.map(sectionId => ({
      sectionId,
      questionIds: listQuestionIds(`${id}-${sectionId.toLowerCase()}`, 1, 4),
      minutes: 4,
    })),
  };
}

export const TASTER_PACKS = ['vr', 'dm', 'qr', 'sj'].map(prefix =>
  createPack(`${prefix}-taster`),
);

export const THEMED_PACKS = ['vr', 'dm', 'qr', 'sj'].map(prefix =>
  createPack(`${prefix}-themed`),
);

export const FIXTURE_CATALOGUE = {
  packs: [...TASTER_PACKS, ...THEMED_PACKS],
  mocks: [
    ...['sprint-1', 'sprint-2', 'sprint-3', 'full-1', 'full-2'].map(id =>
      createPaper(id),
    ),
    createPaper('section-1', ['VR']),
    createPaper('section-2', ['QR']),
    createPaper('section-3', ['QR']),
  ],
};
