import { createQuestion } from '../../../test/support/questionFixtures';
import {
  getCredit,
  getKey,
  getMarksAvailable,
  isAnswerComplete,
} from './marking';

function getMarks(question, answer) {
  const { kind } = question;
  return getCredit(kind, getKey(question), answer) * getMarksAvailable(kind);
}

test.each([
  ['single', 1],
  ['yesno', 2],
  ['rating', 1],
  ['multi', 1],
])('a %s question has %d marks available', (kind, expected) => {
  expect(getMarksAvailable(kind)).toBe(expected);
});

test.each(['single', 'yesno', 'rating', 'multi'])(
  'a blank %s question earns nothing',
  kind => {
    expect(getMarks(createQuestion({ kind }), null)).toBe(0);
  },
);

describe('single choice', () => {
  const question = createQuestion({ kind: 'single', correct: [2] });

  test.each([
    ['the keyed option', 1, [2]],
    ['an adjacent option', 0, [1]],
    ['a distant option', 0, [0]],
  ])('%s earns %d', (_, expected, answer) => {
    expect(getMarks(question, answer)).toBe(expected);
  });
});

describe('five Yes/No statements', () => {
  const question = createQuestion({ kind: 'yesno', correct: [1, 0, 1, 1, 0] });

  test.each([
    ['five right', 2, [1, 0, 1, 1, 0]],
    ['four right and one wrong', 1, [0, 0, 1, 1, 0]],
    ['four right and an unfilled No', 1, [1, 0, 1, 1, null]],
    ['three right and two wrong', 0, [0, 1, 1, 1, 0]],
    ['three right and two unfilled', 0, [1, 0, 1, null, null]],
    ['none right', 0, [0, 1, 0, 0, 1]],
  ])('%s earns %d', (_, expected, answer) => {
    expect(getMarks(question, answer)).toBe(expected);
  });
});

describe('rating', () => {
  test('the key is the index of the keyed text', () => {
    const question = createQuestion({
      kind: 'rating',
      correct: 'Of minor importance',
    });
    expect(getKey(question)).toEqual([2]);
  });

  test.each([
    ['Very important', [1, 0.5, 0, 0]],
    ['Important', [0.5, 1, 0.5, 0]],
    ['Of minor importance', [0, 0.5, 1, 0.5]],
    ['Not important at all', [0, 0, 0.5, 1]],
  ])('with the key "%s", the four ratings earn %j', (correct, expected) => {
    const question = createQuestion({ kind: 'rating', correct });
    expect([0, 1, 2, 3].map(index => getMarks(question, [index]))).toEqual(
      expected,
    );
  });
});

describe('most and least appropriate', () => {
  const question = createQuestion({ kind: 'multi', correct: [0, 2] });

  test.each([
    ['both placements right', 1, [0, 2]],
    ['only the most right', 0.5, [0, 1]],
    ['only the least right', 0.5, [1, 2]],
    ['one right and one unfilled', 0.5, [null, 2]],
    ['one wrong and one unfilled', 0, [1, null]],
    ['swapped placements', 0, [2, 0]],
  ])('%s earns %d', (_, expected, answer) => {
    expect(getMarks(question, answer)).toBe(expected);
  });
});

test.each([
  [null, false],
  [[0], true],
  [[0, null], false],
  [[0, 0, 0, 0, 0], true],
])('isAnswerComplete(%j) is %s', (answer, expected) => {
  expect(isAnswerComplete(answer)).toBe(expected);
});
