import {
  checkSchema,
  checkStructure,
} from '../../scripts/content/checks/structure';
import { createQuestionSet } from '../support/questionFixtures';
import {
  createSizedSet,
  DIAGRAM_FIELDS,
  replaceFirstDiagram,
} from './fixtures';

const LIST = { type: 'list', items: ['Ann is first.', 'Raj is last.'] };
const TABLE = {
  type: 'table',
  title: 'Fares',
  columns: ['Route', 'Fare'],
  rows: [['Coast', '£4']],
};
const BAR = {
  type: 'bar',
  title: 'Sales',
  categoryLabel: 'Month',
  valueLabel: 'Units',
  categories: ['Jan', 'Feb', 'Mar'],
  series: [{ name: 'Shop', values: [3, 5, 4] }],
};
const LINE = { ...BAR, type: 'line' };
const VENN = {
  type: 'venn',
  title: 'Clubs',
  sets: ['Chess', 'Choir'],
  regions: { A: '4', B: '6', AB: '2' },
};
const MIXED_VENN = {
  ...VENN,
  layout: 'three-chain',
  sets: ['Chess', 'Choir', 'Drama'],
  regions: { A: '4', B: '6', C: '', AB: '2', BC: 'x' },
};

function createPie(unit, values) {
  return {
    type: 'pie',
    title: 'Costs',
    unit,
    slices: values.map((value, index) => ({ label: `Cost ${index}`, value })),
  };
}

function createFigureSet(block) {
  return createQuestionSet({ stimuli: [{ id: 'sample-s1', blocks: [block] }] });
}

test.each([
  ['a list', LIST],
  ['a table', TABLE],
  ['a bar chart', BAR],
  ['a line chart', LINE],
  ['a pie chart in percentages', createPie('%', [33.4, 33.3, 33.3])],
  ['a pie chart in degrees', createPie('°', [90, 270])],
  ['a pie chart of counts', createPie(undefined, [7, 12])],
  ['a Venn diagram', VENN],
  ['a mixed-shape Venn diagram', MIXED_VENN],
])('the schema and structure checks pass %s', (_, block) => {
  const set = createFigureSet(block);
  expect([...checkSchema('sample', set), ...checkStructure([set])]).toEqual([]);
});

test.each([
  [
    'table row "Coast" has 1 cells, expected 2',
    { ...TABLE, rows: [['Coast']] },
  ],
  [
    'series "Shop" has 2 values, expected 3',
    { ...BAR, series: [{ name: 'Shop', values: [3, 5] }] },
  ],
  [
    'series "Shop" has 4 values, expected 3',
    { ...LINE, series: [{ name: 'Shop', values: [3, 5, 4, 1] }] },
  ],
  ['pie slices total 99, expected 100', createPie('%', [40, 59])],
  ['pie slices total 100, expected 360', createPie('°', [40, 60])],
  [
    'Venn regions are A, B, expected A, B, AB',
    { ...VENN, regions: { A: '4', B: '6' } },
  ],
  [
    'Venn regions are A, B, AC, expected A, B, AB',
    { ...VENN, regions: { A: '4', B: '6', AC: '2' } },
  ],
  [
    'Venn regions are A, B, C, AB, AC, BC, expected A, B, C, AB, BC',
    { ...MIXED_VENN, regions: { ...MIXED_VENN.regions, AC: '1' } },
  ],
  [
    'Venn diagram has 3 sets, expected 6 for layout "six-chain"',
    { ...MIXED_VENN, layout: 'six-chain' },
  ],
  ['Venn diagram of 5 sets needs a layout', { ...VENN, sets: [...'VWXYZ'] }],
  [
    'Venn label "120" has 3 characters, expected at most 2',
    { ...MIXED_VENN, outside: '120' },
  ],
])('checkStructure reports %s', (expected, block) => {
  expect(checkStructure([createFigureSet(block)])).toEqual([
    `sample-s1: ${expected}`,
  ]);
});

test.each([
  ['an unknown block type', { type: 'image' }, 'type'],
  [
    'a label that would be clipped',
    { ...LINE, categories: ['Jan', 'The whole of February', 'Mar'] },
    'categories.1',
  ],
  [
    'a negative bar',
    { ...BAR, series: [{ name: 'Shop', values: [3, -5, 4] }] },
    'series.0.values.1',
  ],
  ['an empty pie slice', createPie('%', [100, 0]), 'slices.1.value'],
  [
    'a Venn region key out of order',
    { ...VENN, regions: { A: '4', B: '6', BA: '2' } },
    'regions.BA',
  ],
  ['an unknown Venn layout', { ...MIXED_VENN, layout: 'ring' }, 'layout'],
])('checkSchema reports %s', (_, block, path) => {
  expect(checkSchema('sample', createFigureSet(block))).toEqual([
    expect.stringContaining(`sample: stimuli.0.blocks.0.${path}: `),
  ]);
});

describe('a choose-the-diagram question', () => {
  test('passes the schema and structure checks', () => {
    const set = createSizedSet('sample', 'DM', [1], DIAGRAM_FIELDS);
    expect([...checkSchema('sample', set), ...checkStructure([set])]).toEqual(
      [],
    );
  });

  test.each([
    [
      'no layout of 2 sets has the regions A, C',
      replaceFirstDiagram({ regions: { A: '', C: '' } }),
    ],
    [
      'Venn label "400" has 3 characters, expected at most 2',
      replaceFirstDiagram({ regions: { A: '400', B: '6' } }),
    ],
    [
      'two option diagrams are equal',
      replaceFirstDiagram({ regions: { AB: '2', A: '4' } }),
    ],
    [
      'options with optionFigures must be Diagram A, Diagram B, Diagram C, Diagram D',
      { ...DIAGRAM_FIELDS, options: ['W', 'X', 'Y', 'Z'] },
    ],
  ])('reports %s', (expected, fields) => {
    expect(
      checkStructure([createSizedSet('sample', 'DM', [1], fields)]),
    ).toEqual([`sample-1: ${expected}`]);
  });
});
