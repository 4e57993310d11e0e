import { chunk, upperFirst } from 'es-toolkit';
import type { Block } from '../../../content/types';
import { formatText } from '../quantities';
import {
  type Rng,
  sampleBoolean,
  sampleDistinct,
  sampleItem,
  sampleItems,
  sampleNumber,
  sampleSlice,
} from '../random';
import type { Level } from '../trainers';
import {
  ACTIVITIES,
  type Activity,
  type Calendar,
  DAYS,
  MONTHS,
  type Period,
  TOWNS,
  YEARS,
} from './vocabulary';

export type FigureType = 'table' | 'bar' | 'line';
type Trap = 'unit' | 'footnote';

/** Each level's combinations of traps. */
const TRAPS_BY_LEVEL: Record<Level, Trap[][]> = {
  1: [[]],
  2: [[], [], ['unit']],
  3: [[], ['unit'], ['footnote']],
  4: [['unit'], ['footnote']],
  5: [['footnote'], ['unit', 'footnote'], ['unit', 'footnote']],
};
const SCALES = [
  { factor: 100, name: 'hundreds', calendar: MONTHS },
  { factor: 1000, name: 'thousands', calendar: YEARS },
];
/** A narrower range is more plausible, but a line chart needs room between its labels. */
const MIN_CELL_VALUES: Record<FigureType, number> = {
  table: 45,
  bar: 45,
  line: 21,
};

/** Counts for towns (rows) over periods (columns), whichever figure draws them. */
export interface Grid {
  figureType: FigureType;
  activity: Activity;
  calendar: Calendar;
  towns: string[];
  periods: Period[];
  /** As printed. No two are equal. */
  cells: number[][];
  decimalCount: number;
  scale: { factor: number; name: string } | null;
  /** `correction` is added to every printed cell of `row`. */
  footnote: { row: number; correction: number } | null;
}

/** Returns sizes that fit a screen 320 points wide without scrolling sideways. */
function getSize(figureType: FigureType, level: Level) {
  switch (figureType) {
    case 'table':
      return {
        rowCount: [4, 5, 6, 6, 7][level - 1],
        columnCount: level === 1 ? 3 : 4,
      };
    case 'bar':
      return { rowCount: level < 3 ? 4 : 5, columnCount: level < 4 ? 2 : 3 };
    case 'line':
      return { rowCount: 2, columnCount: level < 3 ? 5 : 6 };
  }
}

export function sampleGrid(
  rng: Rng,
  level: Level,
  figureTypes: FigureType[],
): Grid {
  const figureType = sampleItem(rng, figureTypes);
  const { rowCount, columnCount } = getSize(figureType, level);
  const traps = sampleItem(rng, TRAPS_BY_LEVEL[level]);
  const scale = traps.includes('unit') ? sampleItem(rng, SCALES) : null;
  const decimalCount = scale?.factor === 1000 && sampleBoolean(rng) ? 1 : 0;
  const magnitude = scale || level < 3 ? 1 : 10;
  // An unscaled count of two digits is plausible only for a day.
  const calendar =
    scale?.calendar ??
    sampleItem(rng, magnitude === 1 ? [DAYS] : [DAYS, MONTHS]);
  const values = sampleDistinct(rowCount * columnCount, () =>
    sampleNumber(
      rng,
      MIN_CELL_VALUES[figureType] * magnitude,
      98 * magnitude,
      10 ** -decimalCount,
    ),
  );
  return {
    figureType,
    activity: sampleItem(rng, ACTIVITIES),
    calendar,
    towns:
      level < 3
        ? sampleItems(rng, TOWNS, rowCount).sort()
        : sampleSlice(rng, TOWNS, rowCount),
    periods: sampleSlice(rng, calendar.periods, columnCount),
    cells: chunk(values, columnCount),
    decimalCount,
    scale,
    footnote: traps.includes('footnote')
      ? {
          row: sampleNumber(rng, 0, rowCount - 1),
          correction:
            sampleItem(rng, [-1, 1]) *
            sampleItem(rng, [4, 5, 6, 8, 10, 15]) *
            magnitude,
        }
      : null,
  };
}

/** Returns the cells with the footnote applied, still in the printed unit. */
export function getCorrectedCells({ cells, footnote }: Grid): number[][] {
  return cells.map((values, row) =>
    row === footnote?.row
      ? values.map(value => value + footnote.correction)
      : values,
  );
}

export function listNeighbours(
  index: number,
  items: readonly unknown[],
): number[] {
  return [index - 1, index + 1].filter(
    other => other >= 0 && other < items.length,
  );
}

export function describeSite({ towns, activity }: Grid, row: number): string {
  return `the ${towns[row]} ${activity.site}`;
}

export function describePeriod(
  { calendar, periods }: Grid,
  column: number,
): string {
  return `${calendar.preposition} ${periods[column].name}`;
}

function createFigure(grid: Grid): Block {
  const { activity, calendar, periods, cells, scale } = grid;
  const rowLabels = grid.towns.map((town, row) =>
    row === grid.footnote?.row ? `${town}*` : town,
  );
  const columnLabels = periods.map(period => period.label);
  const title = `${upperFirst(activity.things)} ${activity.pastVerb}`;
  const unit = scale ? ` (${scale.name})` : '';
  const valueLabel = `${upperFirst(activity.things)}${unit}`;
  switch (grid.figureType) {
    case 'table':
      return {
        type: 'table',
        title: `${title}${unit}`,
        columns: [upperFirst(activity.site), ...columnLabels],
        rows: cells.map((values, row) => [
          rowLabels[row],
          ...values.map(value => value.toFixed(grid.decimalCount)),
        ]),
      };
    case 'bar':
      return {
        type: 'bar',
        title,
        categoryLabel: upperFirst(activity.site),
        valueLabel,
        categories: rowLabels,
        series: columnLabels.map((name, column) => ({
          name,
          values: cells.map(values => values[column]),
        })),
      };
    case 'line':
      return {
        type: 'line',
        title: `${title} by two ${activity.sites}`,
        categoryLabel: upperFirst(calendar.noun),
        valueLabel,
        categories: columnLabels,
        series: rowLabels.map((name, row) => ({ name, values: cells[row] })),
      };
  }
}

export function createBlocks(grid: Grid): Block[] {
  const { footnote, activity, calendar, scale } = grid;
  if (!footnote) {
    return [createFigure(grid)];
  }
  const amount = formatText`${Math.abs(footnote.correction) * (scale?.factor ?? 1)} ${activity.things} a ${calendar.noun}`;
  const text =
    footnote.correction > 0
      ? `* These figures leave out a further ${amount}.`
      : `* These figures include ${amount}, recorded in error.`;
  return [createFigure(grid), { type: 'paragraph', text }];
}
