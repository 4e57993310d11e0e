import { unit } from 'mathjs';
import {
  convertHoursToMinutes,
  createStemSolver,
  isClose,
  listNumbers,
  parseQuantity,
} from './support/arithmetic';
import {
  listFailures,
  listItems,
  testGeneratedText,
  testNumericTells,
  testOptions,
} from './support/properties';
import { sampleRounds } from './support/rounds';

function getConversionFormula(...names) {
  const [from, to] = names.map(name =>
    name.replace('²', '^2').replace('³', '^3'),
  );
  return `a * ${unit(1, from).toNumber(to)}`;
}

function getRatioFormula(nameList, name, otherName) {
  const names = nameList.split(/, | and /);
  const terms = ['b', 'c', 'd'].slice(0, names.length);
  const getTerm = person => terms[names.indexOf(person)] ?? 0;
  return `a * (${getTerm(name)} - ${getTerm(otherName)}) / (${terms.join('+')})`;
}

const solveStem = createStemSolver([
  [
    /^(What is |A club spends |Which is nearest to )?#% of (its )?£?#/,
    'a / 100 * b',
  ],
  [/^# of # .* What percentage is that|# as a percentage of #/, 'a / b * 100'],
  [/What is the full (price|target)/, 'a / b * 100'],
  [/#% of those/, 'a * b / 100'],
  [/of £# rises by #%\. What is it now/, 'a * (1 + b / 100)'],
  [/of £# falls by #%\. What is it now/, 'a * (1 - b / 100)'],
  [/went from # to #.* increase/, '(b / a - 1) * 100'],
  [/went from # to #.* decrease/, '(1 - b / a) * 100'],
  [/rises by #% to £#/, 'b / (1 + a / 100)'],
  [/falls by #% to £#/, 'b / (1 - a / 100)'],
  [/£# rises by #%, then falls/, 'a * (1 + b / 100) * (1 - c / 100)'],
  [
    /rises by #%, then rises.* increase/,
    '((1 + a / 100) * (1 + b / 100) - 1) * 100',
  ],
  [
    /falls by #%, then falls.* decrease/,
    '(1 - (1 - a / 100) * (1 - b / 100)) * 100',
  ],
  [/^(What is )?#\/# of #/, 'a / b * c'],
  [/#\/# as a percentage\?/, 'a / b * 100'],
  [/contains # litres and is #\/# full/, 'a / (b / c)'],
  [/budget.* of the rest/, 'a * (1 - b / c) * (1 - d / f)'],
  [/^(.*) share £# .* does (\w+) get(?: than (\w+))?/, getRatioFormula],
  [
    /mix has (.+) and (.+) in the ratio #:#\. How much \2 goes with # \w+ of \1/,
    'c / a * b',
  ],
  [/recipe for #/, 'b / a * c'],
  [/^# identical/, 'a * b / c'],
  [/^What is # (\S+) in (\S+)\?/, getConversionFormula],
  [/^Take # (\w+) as # (\w+)\. What is # \1 in \2/, 'c / a * b'],
  [/^# g of .* price per kg/, 'b / (a / 1000)'],
  [/# cm long on a map/, 'a * c / b / 100 / 1000'],
  [/How far .* in # min at # km\/h/, 'a / 60 * b'],
  [/covers # km in # min/, 'a / (b / 60)'],
  [/How long .* # km at # km\/h/, 'a / b * 60'],
  [/leaves at #:# and arrives/, '(c - a) * 60 + d - b'],
  [/returns the same way/, '2 / (1 / b + 1 / c)'],
  [/nearest to the cost of/, 'a * b'],
  [/nearest to # ÷ #/, 'a / b'],
  [/nearest to # × # ÷ #/, 'a * b / c'],
]);

const rounds = sampleRounds('mentalMaths');
const items = listItems(rounds);

function getErrors({ stem, options }) {
  const expected = solveStem(stem);
  return options.map(({ text }) => Math.abs(parseQuantity(text) - expected));
}

function isEstimate(item) {
  return item.stem.startsWith('Which is nearest');
}

testGeneratedText(rounds);
testOptions(rounds);
testNumericTells(items);

test('the key is the only option that equals the value of the stem', () => {
  const isValid = item =>
    getErrors(item).every(
      (error, index) => isClose(error, 0) === (index === item.correctIndex),
    );
  expect(
    listFailures(
      items.filter(item => !isEstimate(item)),
      isValid,
    ),
  ).toEqual([]);
});

test('the key of an estimate is over twice as near as any other option', () => {
  const isValid = item =>
    getErrors(item).every(
      (error, index, errors) =>
        index === item.correctIndex || error > 1.99 * errors[item.correctIndex],
    );
  expect(listFailures(items.filter(isEstimate), isValid)).toEqual([]);
});

test('the shortcut ends at the key', () => {
  const isValid = ({ explanation, options, correctIndex }) =>
    listNumbers(convertHoursToMinutes(explanation)).at(-1) ===
    parseQuantity(options[correctIndex].text);
  expect(listFailures(items, isValid)).toEqual([]);
});

test('no option leaves more than the whole budget', () => {
  const isValid = ({ stem, options }) =>
    !stem.startsWith('Of a budget') ||
    options.every(({ text }) => parseQuantity(text) < parseQuantity(stem));
  expect(listFailures(items, isValid)).toEqual([]);
});

test('every exact item offers a named mistake', () => {
  const isValid = item =>
    isEstimate(item) || item.options.some(option => option.mistake);
  expect(listFailures(items, isValid)).toEqual([]);
});
