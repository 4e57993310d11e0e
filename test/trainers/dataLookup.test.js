import { sum, uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import { getColumnWidths } from '../../src/components/organisms/figures/tableColumns';
import { blockSchema } from '../../src/content/schema';
import { isClose, parseQuantity } from './support/arithmetic';
import { solveFigure } from './support/figureSolver';
import {
  getShare,
  listFailures,
  listItems,
  testGeneratedText,
  testNumericTells,
  testOptions,
} from './support/properties';
import { sampleRounds } from './support/rounds';

/** A screen of 320 points, less its margins. */
const CONTENT_WIDTH = 288;

const rounds = sampleRounds('dataLookup');
const items = listItems(rounds);

testGeneratedText(rounds);
testOptions(rounds);
testNumericTells(items.filter(item => /^£?\d/.test(item.options[0].text)));

test('the key is the only option that the figure gives', () => {
  const isValid = item => {
    const expected = solveFigure(item);
    const isRight = text =>
      typeof expected === 'number'
        ? isClose(parseQuantity(text), expected)
        : text.startsWith(expected);
    return item.options.every(
      ({ text }, index) => isRight(text) === (index === item.correctIndex),
    );
  };
  expect(listFailures(items, isValid)).toEqual([]);
});

test('the explanation states the key', () => {
  const isValid = ({ explanation, options, correctIndex }) =>
    explanation.includes(options[correctIndex].text.replace('%', ''));
  expect(listFailures(items, isValid)).toEqual([]);
});

test('no printed monthly or yearly count is under 100', () => {
  const isValid = item =>
    !/^How many \w+ did the \w+ \w+ \w+ in /.test(item.stem) ||
    item.blocks.length > 1 ||
    solveFigure(item) >= 100;
  expect(listFailures(items, isValid)).toEqual([]);
});

test('every block is within the limits of the content schema', () => {
  const blocks = items.flatMap(item => item.blocks);
  expect(listFailures(blocks, block => v.is(blockSchema, block))).toEqual([]);
});

test('no table scrolls sideways on a screen of 320 points', () => {
  const tables = uniqBy(
    items.map(item => item.blocks[0]).filter(block => block.type === 'table'),
    ({ title, columns, rows }) => [title, columns.length, rows[0][0]].join(),
  );
  const isValid = table =>
    sum(getColumnWidths(table, CONTENT_WIDTH, 1)) <= CONTENT_WIDTH + 1;
  expect(listFailures(tables, isValid)).toEqual([]);
});

test.each(['table', 'bar', 'line', 'pie'])('%s figures are used', type => {
  expect(getShare(items, item => item.blocks[0].type === type)).toBeGreaterThan(
    0.08,
  );
});

test.each([
  ['units', /the figures are in/],
  ['a footnote', /footnote/],
  ['a neighbouring row', /in place of/],
  ['a neighbouring column', /too (early|late)/],
])('options fall into the trap of %s', (_, pattern) => {
  const hasTrap = item =>
    item.options.some(({ mistake = '' }) => pattern.test(mistake));
  expect(getShare(items, hasTrap)).toBeGreaterThan(0.05);
});
