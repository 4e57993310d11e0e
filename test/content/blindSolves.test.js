import {
  checkBlindSolves,
  measureFirstPass,
} from '../../scripts/content/checks/blindSolves';
import { hashWording } from '../../scripts/content/hashes';
import { formatKey } from '../../scripts/content/solving/notation';
import {
  createQuestionRecord,
  createQuestionSet,
  createStimulus,
} from '../support/questionFixtures';

const UNSOLVED_ERROR =
  'sample-1: current wording has no blind solve with an estimate';
const DISPUTE_PREFIX = 'sample-1: current wording is disputed:';

const solvedSet = createQuestionSet();
const agreedSolve = {
  hash: hashWording(solvedSet, solvedSet.questions[0]),
  answer: 'B',
  agreed: true,
  assessment: { seconds: 60, hasReading: true, type: 'detail' },
};
const disputedSolve = { ...agreedSolve, answer: 'C', agreed: false };

const createAssessedSolve = fields => ({
  ...agreedSolve,
  assessment: { ...agreedSolve.assessment, ...fields },
});

const checkSolves = solves =>
  checkBlindSolves([solvedSet], { 'sample-1': solves });

function checkEditedSet(setFields) {
  return checkBlindSolves([createQuestionSet(setFields)], {
    'sample-1': [agreedSolve],
  });
}

const checkEditedQuestion = fields =>
  checkEditedSet({ questions: [createQuestionRecord(fields)] });

describe('passes', () => {
  test('a question with an agreed solve', () => {
    expect(checkSolves([agreedSolve])).toEqual([]);
  });

  test('a disputed question that was rewritten and solved again', () => {
    expect(
      checkSolves([{ ...disputedSolve, hash: '0123456789' }, agreedSolve]),
    ).toEqual([]);
  });

  test('a type that equals the latest of two labels', () => {
    expect(
      checkSolves([createAssessedSolve({ type: 'author' }), agreedSolve]),
    ).toEqual([]);
  });

  test('an edit to fields that the solver never saw', () => {
    expect(
      checkEditedQuestion({
        explanation: 'A faster route.',
        targetSeconds: 45,
      }),
    ).toEqual([]);
  });
});

describe('reports', () => {
  test.each([
    ['a question that was never solved', undefined, UNSOLVED_ERROR],
    [
      'a solve without an estimate',
      [{ ...agreedSolve, assessment: undefined }],
      UNSOLVED_ERROR,
    ],
    [
      'an estimate made before the question carried the reading',
      [createAssessedSolve({ hasReading: false })],
      UNSOLVED_ERROR,
    ],
    [
      'a solve that gave another answer',
      [disputedSolve],
      `${DISPUTE_PREFIX} key B, solver C.`,
    ],
    [
      'a solve that found a second defensible answer',
      [{ ...agreedSolve, agreed: false, dispute: 'C also holds' }],
      `${DISPUTE_PREFIX} key B, solver B. C also holds`,
    ],
    [
      'a disputed question that was solved again without a rewrite',
      [disputedSolve, agreedSolve],
      `${DISPUTE_PREFIX} key B, solver C.`,
    ],
    [
      'a type that differs from the latest label',
      [agreedSolve, createAssessedSolve({ type: 'author' })],
      `sample-1: type is "detail", but the solver's label is "author"`,
    ],
  ])('%s', (_, solves, expected) => {
    expect(checkSolves(solves)).toEqual([expected]);
  });

  test('an edit to the key after the solve', () => {
    expect(checkEditedQuestion({ correct: [2] })).toEqual([
      `${DISPUTE_PREFIX} key C, solver B.`,
    ]);
  });

  test.each([
    ['stem', { stem: 'Which option does not follow?' }],
    ['options', { options: ['North', 'South', 'East', 'Up'] }],
  ])('an edit to the %s after the solve', (_, fields) => {
    expect(checkEditedQuestion(fields)).toEqual([UNSOLVED_ERROR]);
  });

  test('an edit to the stimulus after the solve', () => {
    expect(
      checkEditedSet({ stimuli: [createStimulus('sample-s1', 'New text.')] }),
    ).toEqual([UNSOLVED_ERROR]);
  });
});

test.each([
  ['single', [2], 'C'],
  ['yesno', [1, 0, 0, 1, 1], 'YNNYY'],
  ['rating', 'Not important at all', 'D'],
  ['multi', [2, 0], 'CA'],
])('formatKey writes the %s key %j as %s', (kind, correct, expected) => {
  expect(formatKey(createQuestionRecord({ kind, correct }))).toBe(expected);
});

describe('measureFirstPass', () => {
  test('counts a rewritten question by its first solve', () => {
    expect(
      measureFirstPass([solvedSet], {
        'sample-1': [disputedSolve, agreedSolve],
      }),
    ).toEqual({ solvedCount: 1, agreedCount: 0 });
  });

  test('ignores questions that are not served', () => {
    expect(
      measureFirstPass([solvedSet], {
        'sample-1': [agreedSolve],
        'sample-2': [disputedSolve],
      }),
    ).toEqual({ solvedCount: 1, agreedCount: 1 });
  });
});
