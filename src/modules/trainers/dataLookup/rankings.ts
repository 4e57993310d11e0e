import { round, sortBy, upperFirst } from 'es-toolkit';
import { formatList } from '../../../utils/format';
import {
  type Candidate,
  type ChoiceDraft,
  listSequences,
  OPTION_COUNT,
} from '../choices';
import type { Forms } from '../forms';
import { formatText, formatValue, normaliseValue } from '../quantities';
import {
  sampleBoolean,
  sampleIndex,
  sampleItem,
  sampleNumber,
} from '../random';
import {
  createBlocks,
  describePeriod,
  describeSite,
  getCorrectedCells,
  type Grid,
  sampleGrid,
} from './grid';

const EXTREMES = [
  { sign: 1, quantity: 'most', order: 'highest', change: 'rise' },
  { sign: -1, quantity: 'fewest', order: 'lowest', change: 'fall' },
];

interface Entry {
  index: number;
  value: number;
}

/** Returns the four highest values, or with a negative `sign` the four lowest, from the extreme inwards. */
function listLeaders(values: number[], sign: number): Entry[] {
  const entries = values.map((value, index) => ({
    index,
    value: normaliseValue(value),
  }));
  return sortBy(entries, [entry => -sign * entry.value]).slice(0, OPTION_COUNT);
}

/** Offers the index of each leader. Returns no set if `winner` is tied. */
function offerLeaders(leaders: Entry[], winner: Entry): Candidate[][] {
  const others = leaders.filter(entry => entry.value !== winner.value);
  return others.length === OPTION_COUNT - 1
    ? [[winner, ...others].map(entry => ({ value: entry.index }))]
    : [];
}

function describeLeaders(
  leaders: Entry[],
  getName: (index: number) => string,
): string {
  return leaders
    .slice(0, 2)
    .map(({ index, value }) => formatText`${getName(index)} (${value})`)
    .join(', then ');
}

/** Returns '' without a footnote, or a sentence with a trailing space. */
function explainFootnote(
  { footnote, towns, cells }: Grid,
  column: number,
): string {
  if (!footnote) {
    return '';
  }
  const value = cells[footnote.row][column];
  return formatText`The footnote turns ${towns[footnote.row]}’s ${value} into ${value + footnote.correction}. `;
}

export const RANKING_FORMS: Forms<ChoiceDraft> = {
  rankedSite: {
    levels: [1, 2, 3, 4],
    create(rng, level) {
      const sampledGrid = sampleGrid(rng, level, ['table', 'table', 'bar']);
      const { sign, quantity, order } = sampleItem(rng, EXTREMES);
      const column = sampleIndex(rng, sampledGrid.periods);
      const rank = level < 3 ? 0 : sampleNumber(rng, 0, 1);
      const rankColumn = (cells: number[][]) =>
        listLeaders(
          cells.map(values => values[column]),
          sign,
        );
      // The footnote goes to a contender, so that it can change the answer.
      const contender = sampleItem(
        rng,
        rankColumn(sampledGrid.cells).slice(0, rank + 2),
      );
      const grid = {
        ...sampledGrid,
        footnote: sampledGrid.footnote && {
          ...sampledGrid.footnote,
          row: contender.index,
        },
      };
      const { site, pastVerb, things } = grid.activity;
      const leaders = rankColumn(getCorrectedCells(grid));
      const getTown = (row: number) => grid.towns[row];
      return {
        blocks: createBlocks(grid),
        stem: `Which ${site} ${pastVerb} the ${rank === 1 ? 'second ' : ''}${quantity} ${things} ${describePeriod(grid, column)}?`,
        explanation: `${explainFootnote(grid, column)}For ${grid.periods[column].name}, the ${order} is ${describeLeaders(leaders, getTown)}.`,
        format: getTown,
        candidateSets: offerLeaders(leaders, leaders[rank]),
      };
    },
  },
  rankedPeriod: {
    levels: [1, 2, 3],
    create(rng, level) {
      const grid = sampleGrid(
        rng,
        level,
        level === 1 ? ['line'] : ['table', 'line'],
      );
      const { activity, calendar } = grid;
      const { sign, quantity, order } = sampleItem(rng, EXTREMES);
      const row = sampleIndex(rng, grid.towns);
      const leaders = listLeaders(grid.cells[row], sign);
      const getPeriod = (column: number) => grid.periods[column].name;
      return {
        blocks: createBlocks(grid),
        stem: `${upperFirst(calendar.preposition)} which ${calendar.noun} did ${describeSite(grid, row)} ${activity.verb} the ${quantity} ${activity.things}?`,
        explanation: `${grid.towns[row]}’s ${order} is ${describeLeaders(leaders, getPeriod)}.${grid.footnote ? ' The footnote cannot change that order.' : ''}`,
        format: getPeriod,
        candidateSets: offerLeaders(leaders, leaders[0]),
      };
    },
  },
  largestChange: {
    levels: [4, 5],
    create(rng, level) {
      const grid = sampleGrid(rng, level, ['table', 'bar']);
      const { activity, periods } = grid;
      const { sign, change } = sampleItem(rng, EXTREMES);
      const column = sampleNumber(rng, 1, periods.length - 1);
      const leaders = listLeaders(
        grid.cells.map(values => sign * (values[column] - values[column - 1])),
        1,
      );
      const getTown = (row: number) => grid.towns[row];
      const [first, second] = leaders.map(({ index, value }) => {
        const pair = grid.cells[index].slice(column - 1, column + 1);
        return formatText`${getTown(index)} (${Math.max(...pair)} − ${Math.min(...pair)} = ${value})`;
      });
      const footnoteNote = grid.footnote
        ? ` The footnote moves both of ${getTown(grid.footnote.row)}’s figures alike, so it changes nothing.`
        : '';
      return {
        blocks: createBlocks(grid),
        stem: `Which ${activity.site} had the largest ${change} in the number of ${activity.things} from ${periods[column - 1].name} to ${periods[column].name}?`,
        explanation: `Skip any that did not ${change}. The largest ${change} is at ${first}, then ${second}.${footnoteNote}`,
        format: getTown,
        candidateSets:
          leaders[2].value > 0 ? offerLeaders(leaders, leaders[0]) : [],
      };
    },
  },
  siteCount: {
    levels: [2, 3, 4, 5],
    create(rng, level) {
      const grid = sampleGrid(rng, level, ['table']);
      const { activity, towns, scale } = grid;
      const column = sampleIndex(rng, grid.periods);
      const values = getCorrectedCells(grid).map(cells =>
        normaliseValue(cells[column]),
      );
      // The threshold is at or near one value, so that "at least" and "more than" can differ.
      const threshold = round(sampleItem(rng, values), scale ? 0 : -1);
      const isInclusive = sampleBoolean(rng);
      const comparison = isInclusive ? 'at least' : 'more than';
      const matches = towns.filter((_, row) =>
        isInclusive ? values[row] >= threshold : values[row] > threshold,
      );
      const amount = threshold * (scale?.factor ?? 1);
      const unitNote = scale
        ? formatText`In ${scale.name}, ${amount} is ${threshold}. `
        : '';
      const boundaryNote = values.includes(threshold)
        ? `“${upperFirst(comparison)}” ${isInclusive ? 'includes' : 'leaves out'} a figure of exactly ${threshold}. `
        : '';
      return {
        blocks: createBlocks(grid),
        stem: formatText`How many ${activity.sites} ${activity.pastVerb} ${comparison} ${amount} ${activity.things} ${describePeriod(grid, column)}?`,
        explanation: `${unitNote}${explainFootnote(grid, column)}${boundaryNote}Go down the column for ${grid.periods[column].name}, counting figures of ${comparison} ${threshold}: ${formatList(matches)}. That makes ${matches.length}.`,
        format: formatValue,
        candidateSets: listSequences(step => ({
          value: matches.length + step,
        })).filter(candidates =>
          candidates.every(({ value }) => value >= 1 && value <= towns.length),
        ),
      };
    },
  },
};
