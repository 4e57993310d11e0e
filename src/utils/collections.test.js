import {
  createRange,
  maxBy,
  meanBy,
  minBy,
  sortBy,
  splitIntoChunks,
  sumBy,
} from './collections';

const WORDS = Object.freeze(['pace', 'no', 'discipline', 'go', 'percentage']);
const getLength = word => word.length;

test.each([
  [WORDS, 28],
  [[], 0],
])('sumBy of the lengths of %j is %d', (words, expected) => {
  expect(sumBy(words, getLength)).toBe(expected);
});

test('meanBy returns the arithmetic mean', () => {
  expect(meanBy(WORDS, getLength)).toBe(5.6);
});

test('minBy returns the first of the lowest items', () => {
  expect(minBy(WORDS, getLength)).toBe('no');
});

test('maxBy returns the first of the highest items', () => {
  expect(maxBy(WORDS, getLength)).toBe('discipline');
});

test('sortBy returns a stable, numerically ascending copy', () => {
  expect(sortBy(WORDS, getLength)).toEqual([
    'no',
    'go',
    'pace',
    'discipline',
    'percentage',
  ]);
});

test.each([
  [2, 5, [2, 3, 4]],
  [3, 3, []],
])('createRange(%d, %d) is %j', (start, end, expected) => {
  expect(createRange(start, end)).toEqual(expected);
});

test.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('splitIntoChunks(%j, 2) is %j', (items, expected) => {
  expect(splitIntoChunks(items, 2)).toEqual(expected);
});
