import {
  countStandardErrors,
  createSample,
  getSampleMean,
  mergeSamples,
  shiftSample,
} from './sample';

test('merging samples equals sampling all of their values', () => {
  expect(mergeSamples([createSample([1, 0.5]), createSample([0, 1])])).toEqual({
    count: 4,
    total: 2.5,
    squaredTotal: 2.25,
  });
});

test('shifting a sample equals shifting each value', () => {
  expect(shiftSample(createSample([1, 0.5, 0]), 0.25)).toEqual(
    createSample([0.75, 0.25, -0.25]),
  );
});

test.each([
  [[1, 0.5], 0.75],
  [[], 0],
])('the mean of %j is %d', (values, expected) => {
  expect(getSampleMean(createSample(values))).toBe(expected);
});

test.each([
  // The pooled variance is 1/3, so the standard error is the root of 1/3 × (1/2 + 1/2).
  [[1, 1], [0, 0], Math.sqrt(3)],
  [[0, 0], [1, 1], -Math.sqrt(3)],
  [[0.3, 0.3, 0.3], [0.3, 0.3], 0],
  [[1, 0], [], 0],
])('%j exceeds %j by %d standard errors', (first, second, expected) => {
  expect(
    countStandardErrors(createSample(first), createSample(second)),
  ).toBeCloseTo(expected, 10);
});
