/* eslint-env jest */
import { countBy, groupBy, mean, meanBy, uniqBy } from 'es-toolkit';
import { LEVELS } from '../../../src/modules/trainers/trainers';
import { listFalseEquations, parseQuantity } from './arithmetic';

/** Returns the first few items that fail, so that one assertion covers them all. */
export function listFailures(items, isValid) {
  return items.filter(item => !isValid(item)).slice(0, 3);
}

export function getShare(items, predicate) {
  return meanBy(items, item => Number(predicate(item)));
}

export function listItems(rounds, level) {
  return rounds
    .filter(round => level === undefined || round.level === level)
    .flatMap(round => round.items);
}

function getWording({ blocks, stem }) {
  return JSON.stringify([blocks, stem]);
}

function listTexts({ stem, explanation, options = [] }) {
  return [
    stem,
    explanation,
    ...options.flatMap(({ text, mistake = '' }) => [text, mistake]),
  ];
}

/** Declares the tests that every unlimited generator must pass. */
export function testGeneratedText(rounds) {
  test('no round repeats an item', () => {
    const isUnrepeated = ({ items }) =>
      uniqBy(items, getWording).length === items.length;
    expect(listFailures(rounds, isUnrepeated)).toEqual([]);
  });

  test('items that read the same have the same id, so any round would see the repeat', () => {
    const groups = groupBy(listItems(rounds), getWording);
    expect(
      listFailures(
        Object.values(groups),
        group => uniqBy(group, item => item.id).length === 1,
      ),
    ).toEqual([]);
  });

  test.each([
    ['a missing value', /undefined|NaN|Infinity|null| {2}| [.,:](?!\d)/],
    ['floating-point error', /\.\d{5}|\de[-+]\d/],
    ['a negative number', /(^|[ £])-\d/],
    ['pence that are not two digits', /£[\d,]+\.(\d|\d{3,})\b/],
    ['a plural after 1', /(^| )1 (litres|hours|miles|pints|parts|minutes)/],
  ])('no text has %s', (_, pattern) => {
    const isClean = item => !listTexts(item).some(text => pattern.test(text));
    expect(listFailures(listItems(rounds), isClean)).toEqual([]);
  });
}

/** Declares the tests for generators of four options. */
export function testOptions(rounds) {
  const items = listItems(rounds);

  test('every item has four different options', () => {
    const isValid = ({ options }) =>
      options.length === 4 &&
      uniqBy(options, option => option.text).length === 4;
    expect(listFailures(items, isValid)).toEqual([]);
  });

  test('the right option is not described as a mistake', () => {
    expect(
      listFailures(items, item => !item.options[item.correctIndex].mistake),
    ).toEqual([]);
  });

  test('every equation in an explanation is true', () => {
    expect(
      listFailures(
        items,
        item => listFalseEquations(item.explanation).length === 0,
      ),
    ).toEqual([]);
  });

  test.each(LEVELS)(
    'no position is right over 28 times in 100 at level %i',
    level => {
      const levelItems = listItems(rounds, level);
      const counts = Object.values(
        countBy(levelItems, item => item.correctIndex),
      );
      expect(Math.max(...counts) / levelItems.length).toBeLessThan(0.28);
    },
  );

  test.each(LEVELS)('no form is over a third of level %i', level => {
    const levelItems = listItems(rounds, level);
    const counts = Object.values(countBy(levelItems, item => item.form));
    expect(Math.max(...counts) / levelItems.length).toBeLessThan(1 / 3);
  });
}

/** Declares a test for each way to choose among numbers without reading the question. */
export function testNumericTells(items) {
  const valueLists = items.map(({ options }) =>
    options.map(({ text }) => parseQuantity(text)),
  );
  test.each([
    [
      'a middle number',
      (value, values) =>
        Number(value > Math.min(...values) && value < Math.max(...values)),
    ],
    [
      'the number nearest the mean',
      (value, values) => -Math.abs(value - mean(values)),
    ],
    ['the outlier', (value, values) => Math.abs(value - mean(values))],
    [
      'the roundest number',
      value => [1, 5, 10, 100].filter(step => value % step === 0).length,
    ],
  ])('choosing %s scores at most 8 points over chance', (_, rateValue) => {
    const accuracies = valueLists.map((values, index) => {
      const ratings = values.map(value => rateValue(value, values));
      const best = Math.max(...ratings);
      return ratings[items[index].correctIndex] === best
        ? 1 / ratings.filter(rating => rating === best).length
        : 0;
    });
    expect(mean(accuracies)).toBeLessThan(0.33);
  });
}
