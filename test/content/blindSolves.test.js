import {
  checkBlindSolves,
  formatKey,
  hashQuestion,
} from '../../scripts/content/checks/blindSolves';
import {
  createQuestionRecord,
  createQuestionSet,
  createStimulus,
} from '../support/questionFixtures';

const EXPECTED_ERRORS = [
  'sample-1: current wording has no undisputed blind solve',
];

const solvedSet = createQuestionSet();
const agreedSolve = {
  hash: hashQuestion(solvedSet, solvedSet.questions[0]),
  answer: 'B',
  agreed: true,
};
const disputedSolve = { ...agreedSolve, answer: 'C', agreed: false };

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
    ['a question that was never solved', undefined],
    ['a solve that gave another answer', [disputedSolve]],
    [
      'a solve that found a second defensible answer',
      [{ ...agreedSolve, agreed: false }],
    ],
    [
      'a disputed question that was solved again without a rewrite',
      [disputedSolve, agreedSolve],
    ],
  ])('%s', (_, solves) => {
    expect(checkSolves(solves)).toEqual(EXPECTED_ERRORS);
  });

  test.each([
    ['stem', { stem: 'Which option does not follow?' }],
    ['options', { options: ['North', 'South', 'East', 'Up'] }],
    ['key', { correct: [2] }],
  ])('an edit to the %s after the solve', (_, fields) => {
    expect(checkEditedQuestion(fields)).toEqual(EXPECTED_ERRORS);
  });

  test('an edit to the stimulus after the solve', () => {
    expect(
      checkEditedSet({ stimuli: [createStimulus('sample-s1', 'New text.')] }),
    ).toEqual(EXPECTED_ERRORS);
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
