// Answers a data lookup item from its stem and blocks alone.
import { sortBy } from 'es-toolkit';
import { unit } from 'mathjs';
import {
  convertHoursToMinutes,
  evaluateFormula,
  isClose,
  listNumbers,
  parseQuantity,
} from './arithmetic';

/** Returns the entry at `rank` from the highest `value`, or undefined if it is tied. */
function findRanked(entries, sign, rank = 0) {
  const winner = sortBy(entries, [entry => -sign * entry.value])[rank];
  return entries.filter(entry => isClose(entry.value, winner.value)).length ===
    1
    ? winner
    : undefined;
}

function listPrintedCells(figure) {
  if (figure.type === 'table') {
    return figure.rows.flatMap(([town, ...cells]) =>
      cells.map((cell, index) => ({
        town,
        period: figure.columns[index + 1],
        value: Number(cell),
      })),
    );
  }
  return figure.series.flatMap(({ name, values }) =>
    figure.categories.map((category, index) => {
      const [town, period] =
        figure.type === 'bar' ? [category, name] : [name, category];
      return { town, period, value: values[index] };
    }),
  );
}

function listTrueCells([figure, footnote]) {
  const scaleName = /\((\w+)\)/.exec(figure.valueLabel ?? figure.title)?.[1];
  const factor = { hundreds: 100, thousands: 1000 }[scaleName] ?? 1;
  const correction =
    footnote &&
    parseQuantity(footnote.text) *
      (footnote.text.includes('leave out') ? 1 : -1);
  return listPrintedCells(figure).map(({ town, period, value }) => ({
    town: town.replace('*', ''),
    period,
    value: Math.round(value * factor) + (town.endsWith('*') ? correction : 0),
  }));
}

function solveGrid({ stem, blocks }) {
  const cells = listTrueCells(blocks);
  const towns = [...stem.matchAll(/the ([A-Z]\w+)/g)].map(match => match[1]);
  const periods = [
    ...stem.matchAll(/ (?:in|on|and|from|to) ([A-Z]\w+|20\d\d)\b/g),
  ].map(match => match[1]);
  const selectPeriod = name =>
    cells.filter(cell => name.startsWith(cell.period));
  const getValue = (town, period) =>
    selectPeriod(period).find(cell => cell.town === town).value;
  const sign = /fewest|fewer|fall/.test(stem) ? -1 : 1;

  if (/largest (rise|fall)/.test(stem)) {
    const changes = selectPeriod(periods[1]).map(({ town, value }) => ({
      town,
      value: value - getValue(town, periods[0]),
    }));
    return findRanked(changes, sign)?.town;
  }
  if (stem.startsWith('Which')) {
    return findRanked(
      selectPeriod(periods[0]),
      sign,
      stem.includes('second') ? 1 : 0,
    )?.town;
  }
  if (/^(In|On) which/.test(stem)) {
    return findRanked(
      cells.filter(cell => cell.town === towns[0]),
      sign,
    )?.period;
  }
  if (towns.length === 0) {
    const formula = stem.includes('at least') ? 'a >= b' : 'a > b';
    return selectPeriod(periods[0]).filter(({ value }) =>
      evaluateFormula(formula, [value, parseQuantity(stem)]),
    ).length;
  }
  if (towns.length === 2) {
    return evaluateFormula('(a - b) * c', [
      ...towns.map(town => getValue(town, periods[0])),
      sign,
    ]);
  }
  return evaluateFormula(
    periods.length === 1 ? 'a' : 'a + b',
    periods.map(period => getValue(towns[0], period)),
  );
}

function solveSurvey({ stem, blocks: [{ title, slices }] }) {
  const values = slices
    .filter(({ label }) => stem.includes(`“${label}”`))
    .map(slice => slice.value);
  const total = evaluateFormula(
    'a + b + c + d + f',
    slices.map(slice => slice.value),
  );
  return stem.startsWith('What percentage')
    ? evaluateFormula('(a + b) / c * 100', [...values, total])
    : evaluateFormula('a / b * c', [...values, total, parseQuantity(title)]);
}

function solveOffers({ stem, blocks: [{ columns, rows }] }) {
  const findColumn = name =>
    columns.findIndex(header => header.toLowerCase().startsWith(name));
  const superlative = /with the (\w+) (.+)\?/.exec(stem);
  if (superlative) {
    const entries = rows.map(row => ({
      price: Number(row[1]),
      value: Number(row[findColumn(superlative[2])]),
    }));
    return findRanked(entries, /highest|longest/.test(superlative[1]) ? 1 : -1)
      ?.price;
  }
  const conditions = [
    ...convertHoursToMinutes(stem).matchAll(
      / a ([a-z ]+?) of at (most|least) ([\d,.]*\d)(?: (?!and)(\w+))?/g,
    ),
  ].map(([, name, bound, digits, limitUnit]) => {
    const column = findColumn(name);
    const [amount] = listNumbers(digits);
    const limit = limitUnit
      ? unit(amount, limitUnit).toNumber(/\((.+)\)/.exec(columns[column])[1])
      : amount;
    return row =>
      evaluateFormula(bound === 'most' ? 'a <= b + 1e-9' : 'a >= b - 1e-9', [
        Number(row[column]),
        limit,
      ]);
  });
  const matches = rows.filter(row => conditions.every(isMet => isMet(row)));
  return findRanked(
    matches.map(([brand, price]) => ({ brand, value: Number(price) })),
    -1,
  )?.brand;
}

/** Returns a number, a label of the figure, or undefined for a tie. */
export function solveFigure(item) {
  const [figure] = item.blocks;
  if (figure.type === 'pie') {
    return solveSurvey(item);
  }
  return figure.title.endsWith('comparison')
    ? solveOffers(item)
    : solveGrid(item);
}
