import { sum } from 'es-toolkit';
import { formatList } from '../../../utils/format';
import { type ChoiceDraft, crossSlips, type Slip } from '../choices';
import type { Forms } from '../forms';
import { formatText, formatValue, normaliseValue } from '../quantities';
import { type Rng, sampleIndex, sampleItem, sampleNumber } from '../random';
import {
  createBlocks,
  describePeriod,
  describeSite,
  getCorrectedCells,
  type Grid,
  listNeighbours,
  sampleGrid,
} from './grid';

/** A quantity that is read from the cells at `row` and `column`, or starts there. */
interface Lookup {
  row: number;
  column: number;
  /** How many columns it reads. */
  columnSpan: number;
  measure(cells: number[][], row: number, column: number): number;
  stem: string;
  /** The working up to the result in the printed unit, before any footnote. */
  working: string;
  /** Introduces the step that adds the footnote's net `correction`. */
  describeFootnote(correction: number): string;
}

interface Reading {
  row: number;
  column: number;
  factor: number;
  correction: number;
}

/** Favours the row with the footnote, and otherwise one beside it. */
function sampleRow(rng: Rng, { footnote, towns }: Grid): number {
  if (!footnote) {
    return sampleIndex(rng, towns);
  }
  const neighbour = sampleItem(rng, listNeighbours(footnote.row, towns));
  return sampleItem(rng, [footnote.row, footnote.row, footnote.row, neighbour]);
}

function listUnitSlips({ scale, decimalCount }: Grid): Slip<Reading>[] {
  if (!scale) {
    return [];
  }
  return [decimalCount === 0 ? 1 : scale.factor / 10, scale.factor * 10].map(
    factor => ({
      change: { factor },
      mistake:
        factor === 1
          ? `That misses that the figures are in ${scale.name}.`
          : formatText`That multiplies by ${factor}, but the figures are in ${scale.name}.`,
    }),
  );
}

function listFootnoteSlips(
  grid: Grid,
  { row, column, measure }: Lookup,
  correction: number,
): Slip<Reading>[] {
  const { footnote, cells } = grid;
  if (!footnote) {
    return [];
  }
  const miscorrectedCells = getCorrectedCells({
    ...grid,
    footnote: { ...footnote, row },
  });
  const createSlip = (value: number, mistake: string) => ({
    change: { correction: value },
    mistake,
  });
  return correction === 0
    ? [
        createSlip(
          measure(miscorrectedCells, row, column) - measure(cells, row, column),
          `That applies the footnote, which is not about ${grid.towns[row]}.`,
        ),
      ]
    : [
        createSlip(0, 'That misses the footnote.'),
        createSlip(-correction, 'That applies the footnote the wrong way.'),
      ];
}

function explainTraps(
  grid: Grid,
  lookup: Lookup,
  printedValue: number,
  { factor, correction }: Reading,
): string[] {
  const { scale, footnote, towns } = grid;
  const value = printedValue * factor;
  const sentences = scale
    ? [
        formatText`The figures are in ${scale.name}: ${printedValue} × ${factor} = ${value}.`,
      ]
    : [];
  if (footnote) {
    sentences.push(
      correction === 0
        ? `The footnote is about ${towns[footnote.row]} only.`
        : formatText`${lookup.describeFootnote(correction)}: ${value} ${correction > 0 ? '+' : '−'} ${Math.abs(correction) * factor} = ${value + correction * factor}.`,
    );
  }
  return sentences;
}

function createDraft(grid: Grid, lookup: Lookup): ChoiceDraft {
  const { towns, periods, cells, calendar } = grid;
  const { row, column, columnSpan, measure } = lookup;
  const printedValue = measure(cells, row, column);
  const correction = normaliseValue(
    measure(getCorrectedCells(grid), row, column) - printedValue,
  );
  const reading = { row, column, factor: grid.scale?.factor ?? 1, correction };
  const rowSlips = listNeighbours(row, towns)
    .filter(other => measure(cells, other, column) > 0)
    .map(other => ({
      change: { row: other },
      mistake: `That reads ${towns[other]} in place of ${towns[row]}.`,
    }));
  const columnSlips = listNeighbours(column, periods.slice(columnSpan - 1)).map(
    other => ({
      change: { column: other },
      mistake: `That reads a ${calendar.noun} too ${other < column ? 'early' : 'late'}.`,
    }),
  );
  const trapSlips = [
    ...listUnitSlips(grid),
    ...listFootnoteSlips(grid, lookup, correction),
  ];
  const [firstSlips, secondSlips] =
    trapSlips.length > 0
      ? [[...rowSlips, ...columnSlips], trapSlips]
      : [rowSlips, columnSlips];
  const calculateResult = (other: Reading) =>
    (measure(cells, other.row, other.column) + other.correction) * other.factor;
  return {
    blocks: createBlocks(grid),
    stem: lookup.stem,
    explanation: [
      lookup.working,
      ...explainTraps(grid, lookup, printedValue, reading),
    ].join(' '),
    format: formatValue,
    candidateSets: crossSlips<Reading>(
      reading,
      calculateResult,
      firstSlips,
      secondSlips,
    ),
  };
}

export const VALUE_FORMS: Forms<ChoiceDraft> = {
  singleValue: {
    levels: [1, 2, 3, 4, 5],
    create(rng, level) {
      const grid = sampleGrid(rng, level, ['table', 'table', 'bar', 'line']);
      const { things, verb } = grid.activity;
      const row = sampleRow(rng, grid);
      const column = sampleIndex(rng, grid.periods);
      return createDraft(grid, {
        row,
        column,
        columnSpan: 1,
        measure: (cells, rowIndex, columnIndex) => cells[rowIndex][columnIndex],
        stem: `How many ${things} did ${describeSite(grid, row)} ${verb} ${describePeriod(grid, column)}?`,
        working: `${grid.towns[row]} shows ${grid.cells[row][column]} for ${grid.periods[column].name}.`,
        describeFootnote: () => 'Allow for the footnote',
      });
    },
  },
  difference: {
    levels: [2, 3, 4, 5],
    create(rng, level) {
      const grid = sampleGrid(rng, level, ['table', 'bar', 'line']);
      const { towns, activity } = grid;
      const row = sampleRow(rng, grid);
      const otherRow =
        (row + sampleNumber(rng, 1, towns.length - 1)) % towns.length;
      const column = sampleIndex(rng, grid.periods);
      const [value, otherValue] = [row, otherRow].map(
        index => grid.cells[index][column],
      );
      const sign = Math.sign(value - otherValue);
      return createDraft(grid, {
        row,
        column,
        columnSpan: 1,
        measure: (cells, rowIndex, columnIndex) =>
          sign * (cells[rowIndex][columnIndex] - cells[otherRow][columnIndex]),
        stem: `How many ${sign > 0 ? 'more' : 'fewer'} ${activity.things} did ${describeSite(grid, row)} ${activity.verb} than ${describeSite(grid, otherRow)} ${describePeriod(grid, column)}?`,
        working: formatText`For ${grid.periods[column].name}, ${towns[row]} shows ${value} and ${towns[otherRow]} ${otherValue}, a gap of ${sign * (value - otherValue)}.`,
        describeFootnote: correction =>
          `The footnote ${correction > 0 ? 'widens' : 'narrows'} the gap`,
      });
    },
  },
  total: {
    levels: [3, 4, 5],
    create(rng, level) {
      const grid = sampleGrid(rng, level, ['table', 'line']);
      const { activity, calendar, periods } = grid;
      const columnSpan = 2;
      const row = sampleRow(rng, grid);
      const column = sampleNumber(rng, 0, periods.length - columnSpan);
      const names = periods
        .slice(column, column + columnSpan)
        .map(period => period.name);
      const values = grid.cells[row].slice(column, column + columnSpan);
      return createDraft(grid, {
        row,
        column,
        columnSpan,
        measure: (cells, rowIndex, columnIndex) =>
          sum(cells[rowIndex].slice(columnIndex, columnIndex + columnSpan)),
        stem: `In total, how many ${activity.things} did ${describeSite(grid, row)} ${activity.verb} ${calendar.preposition} ${formatList(names)}?`,
        working: formatText`${grid.towns[row]} shows ${values.join(' + ')} = ${sum(values)} for the two ${calendar.noun}s.`,
        describeFootnote: () =>
          `The footnote applies to both ${calendar.noun}s`,
      });
    },
  },
};
