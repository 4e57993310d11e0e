import { getAxisTicks } from './scale';

test.each([
  [15, [0, 5, 10, 15]],
  [100, [0, 25, 50, 75, 100]],
  [101, [0, 50, 100, 150]],
  [5800, [0, 2000, 4000, 6000]],
  [1.2, [0, 0.5, 1, 1.5]],
])('getAxisTicks covers %d with round ticks', (maxValue, expected) => {
  expect(getAxisTicks(maxValue)).toEqual(expected);
});

test('getAxisTicks gives an all-zero series a positive range', () => {
  expect(Math.max(...getAxisTicks(0))).toBeGreaterThan(0);
});
