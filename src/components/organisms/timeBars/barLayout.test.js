import { range } from 'es-toolkit';
import { getAxisSeconds, splitIntoPages } from './barLayout';

/** The content width of a card on a 320-point screen. */
const NARROW_WIDTH = 254;

test.each([
  [12, [12]],
  [13, [10, 3]],
  [69, [14, 14, 14, 14, 13]],
])('%d bars at 320 points make pages of %j', (barCount, expected) => {
  const bars = range(barCount).map(index => ({ number: index + 1 }));
  expect(splitIntoPages(bars, NARROW_WIDTH).map(page => page.length)).toEqual(
    expected,
  );
});

test.each([
  ['just beyond the longest target', 10, 55],
  ['at the longest time', 120, 120],
  ['at four times the longest target', 900, 200],
])('the axis ends %s when a question takes %d s', (_, seconds, expected) => {
  const bars = [
    { seconds, targetSeconds: 20 },
    { seconds: 30, targetSeconds: 50 },
  ];
  expect(getAxisSeconds(bars)).toBeCloseTo(expected);
});
