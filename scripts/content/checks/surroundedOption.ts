import { range, meanBy } from 'es-toolkit';
import { isNumericOption, parseOptionNumbers } from './keys';

const MIN_NUMERIC_OPTION_COUNT = 3;
/** The factors that one slip introduces: a fraction of integers up to 10, or a unit conversion. */
const SIMPLE_RATIOS = [
  ...range(2, 11).flatMap(numerator =>
    range(1, numerator).map(denominator => numerator / denominator),
  ),
  12,
  60,
  100,
  1000,
];
/** Allows for options that were rounded. */
const RATIO_TOLERANCE = 0.002;

function hasSimpleRatio(first: number, second: number): boolean {
  const ratio = Math.max(first / second, second / first);
  return SIMPLE_RATIOS.some(
    simpleRatio => Math.abs(ratio / simpleRatio - 1) <= RATIO_TOLERANCE,
  );
}

/** True for numbers of three or more significant digits that differ in just one, such as 1,284 and 1,384. */
function hasSharedDigits(first: number, second: number): boolean {
  const [firstDigits, secondDigits] = [first, second].map(value =>
    String(value)
      .replace(/\D/g, '')
      .replace(/^0+|0+$/g, ''),
  );
  return (
    firstDigits.length >= 3 &&
    firstDigits.length === secondDigits.length &&
    [...firstDigits].filter((digit, index) => digit !== secondDigits[index])
      .length === 1
  );
}

function filterHighest<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): Item[] {
  const highest = Math.max(...items.map(getValue));
  return items.filter(item => getValue(item) === highest);
}

/**
 * Picks the number with the most neighbours by a simple ratio or shared digits, and among those
 * the nearest to the mean. It is the key when every wrong option is one slip from it.
 */
export function pickSurroundedOption(options: string[]): number[] {
  const numbers = options.flatMap((option, index) =>
    isNumericOption(option)
      ? { index, value: parseOptionNumbers(option)[0] }
      : [],
  );
  if (numbers.length < MIN_NUMERIC_OPTION_COUNT) {
    return [];
  }
  const mostConnected = filterHighest(
    numbers,
    ({ value }) =>
      numbers.filter(
        other =>
          hasSimpleRatio(value, other.value) ||
          hasSharedDigits(value, other.value),
      ).length,
  );
  const mean = meanBy(numbers, ({ value }) => value);
  return filterHighest(
    mostConnected,
    ({ value }) => -Math.abs(value - mean),
  ).map(({ index }) => index);
}
