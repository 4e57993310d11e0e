import {
  checkSchema,
  checkStructure,
} from '../../scripts/content/checks/structure';
import {
  createQuestionRecord,
  createQuestionSet,
  createStimulus,
} from '../support/questionFixtures';
import { createSizedSet } from './fixtures';

const THREE_OPTIONS = ['True', 'False', "Can't tell"];
const FIVE_OPTIONS = ['10', '20', '30', '40', '50'];

function createSet(sectionId, questionFields) {
  return createQuestionSet({
    sectionId,
    questions: [createQuestionRecord(questionFields)],
  });
}

/** Builds a valid VR set, whose passage starts with "The tide turned." */
function createPassageSet({ wordCount = 300, ...questionFields } = {}) {
  return createQuestionSet({
    sectionId: 'VR',
    stimuli: [
      createStimulus(
        'sample-s1',
        `The tide turned.${' word'.repeat(wordCount - 3)}`,
      ),
    ],
    questions: [
      createQuestionRecord({
        quotes: ['The tide turned'],
        explanation: 'It says "The tide turned".',
        ...questionFields,
      }),
    ],
  });
}

describe('checkSchema', () => {
  test.each(['single', 'yesno', 'rating', 'multi'])(
    'passes a valid %s question',
    kind => {
      expect(checkSchema('sample', createSet('DM', { kind }))).toEqual([]);
    },
  );

  test.each([
    ['an empty explanation', { explanation: '' }, 'explanation'],
    ['a missing stem', { stem: undefined }, 'stem'],
    ['an unknown field', { hint: 'Look again' }, 'hint'],
    ['an unknown kind', { kind: 'essay' }, 'kind'],
    ['a target under 10 s', { targetSeconds: 9 }, 'targetSeconds'],
    ['two keys for a single choice', { correct: [0, 1] }, 'correct'],
    [
      'four keys for five statements',
      { kind: 'yesno', correct: [1, 0, 1, 0] },
      'correct',
    ],
  ])('reports %s, with its path', (_, questionFields, fieldName) => {
    expect(checkSchema('sample', createSet('DM', questionFields))).toEqual([
      expect.stringContaining(`sample: questions.0.${fieldName}: `),
    ]);
  });

  test('reports an unknown section', () => {
    expect(checkSchema('sample', createSet('AR'))).toEqual([
      expect.stringContaining('sample: sectionId: '),
    ]);
  });

  test('reports an id that differs from the file name', () => {
    expect(checkSchema('other', createQuestionSet())).toEqual([
      'other: id "sample" differs from the file name',
    ]);
  });
});

describe('ids and references', () => {
  test('reports a question that two sets share', () => {
    const otherSet = createQuestionSet({
      id: 'other',
      stimuli: [createStimulus('other-s1')],
      questions: [createQuestionRecord({ stimulusId: 'other-s1' })],
    });
    expect(checkStructure([createQuestionSet(), otherSet])).toEqual([
      'sample-1: question id must be "other-<number>"',
    ]);
  });

  test('reports a stimulus whose questions are not consecutive', () => {
    const set = createSizedSet('sample', 'DM', [2, 1]);
    const [first, second, third] = set.questions;
    expect(
      checkStructure([{ ...set, questions: [first, third, second] }]),
    ).toEqual(['sample-s1: its questions are not consecutive']);
  });

  test.each([
    [
      'sample-1: id is used twice',
      { questions: [createQuestionRecord(), createQuestionRecord()] },
    ],
    [
      'sample-s1: id is used twice',
      { stimuli: [createStimulus('sample-s1'), createStimulus('sample-s1')] },
    ],
    [
      'sample-1a: question id must be "sample-<number>"',
      { questions: [createQuestionRecord({ id: 'sample-1a' })] },
    ],
    [
      'other-s1: stimulus id must start with "sample-s"',
      {
        stimuli: [createStimulus('other-s1')],
        questions: [createQuestionRecord({ stimulusId: 'other-s1' })],
      },
    ],
    [
      'sample-s2: no question refers to this stimulus',
      { stimuli: [createStimulus('sample-s1'), createStimulus('sample-s2')] },
    ],
    ['sample-1: stimulus "sample-s1" does not exist', { stimuli: [] }],
  ])('reports %s', (expected, setFields) => {
    expect(checkStructure([createQuestionSet(setFields)])).toEqual([expected]);
  });
});

describe('options and keys', () => {
  test.each([
    ['DM', { kind: 'single' }],
    ['DM', { kind: 'yesno' }],
    ['QR', { options: FIVE_OPTIONS, correct: [4] }],
    ['SJ', { kind: 'rating' }],
    ['SJ', { kind: 'multi' }],
  ])('passes %s with %j', (sectionId, questionFields) => {
    expect(checkStructure([createSet(sectionId, questionFields)])).toEqual([]);
  });

  test.each([
    [
      'option "north" appears twice',
      'DM',
      { options: ['North', 'South', 'East', ' north '] },
    ],
    ['form single:3 is not used in DM', 'DM', { options: THREE_OPTIONS }],
    ['form single:4 is not used in QR', 'QR', { kind: 'single' }],
    ['form yesno:5 is not used in SJ', 'SJ', { kind: 'yesno' }],
    ['key [4] does not fit the options', 'DM', { correct: [4] }],
    [
      'key "Vital" does not fit the options',
      'SJ',
      { kind: 'rating', correct: 'Vital' },
    ],
    [
      'key [1,1] does not fit the options',
      'SJ',
      { kind: 'multi', correct: [1, 1] },
    ],
  ])('reports %s', (expected, sectionId, questionFields) => {
    expect(checkStructure([createSet(sectionId, questionFields)])).toEqual([
      `sample-1: ${expected}`,
    ]);
  });
});

describe('VR passages', () => {
  test.each([
    { wordCount: 200 },
    { wordCount: 400 },
    { options: THREE_OPTIONS },
  ])('passes %j', fields => {
    expect(checkStructure([createPassageSet(fields)])).toEqual([]);
  });

  test.each([
    [
      { wordCount: 199 },
      'sample-s1: passage has 199 words, expected 200 to 400',
    ],
    [
      { wordCount: 401 },
      'sample-s1: passage has 401 words, expected 200 to 400',
    ],
    [
      { quotes: ['The tide turned', 'The tide rose'] },
      'sample-1: quotation "The tide rose" is not in the passage',
    ],
    [
      { explanation: 'It says so.' },
      'sample-1: explanation contains none of the quotations',
    ],
    [
      { quotes: undefined },
      'sample-1: explanation contains none of the quotations',
    ],
    [{ options: FIVE_OPTIONS }, 'sample-1: form single:5 is not used in VR'],
  ])('with %p, reports %s', (fields, expected) => {
    expect(checkStructure([createPassageSet(fields)])).toEqual([expected]);
  });
});
