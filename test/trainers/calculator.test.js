import {
  INITIAL_CALCULATOR,
  pressKey,
  pressKeys,
} from '../../src/modules/calculator/calculator';
import {
  findShortcut,
  groupKeys,
} from '../../src/modules/trainers/calculator/keys';
import {
  getFeedback,
  isCorrectAnswer,
} from '../../src/modules/trainers/marking';
import { createStemSolver, isClose, parseQuantity } from './support/arithmetic';
import { parseKeys } from './support/calculatorKeys';
import {
  getShare,
  listFailures,
  listItems,
  testGeneratedText,
} from './support/properties';
import { sampleRounds } from './support/rounds';

const solveStem = createStemSolver([
  [/^What is the cost of # \w+ at £# each\?/, 'a * b'],
  [/^£# buys/, 'c / a * b'],
  [/shared equally/, 'a / b'],
  [/train tickets/, 'a + b + c'],
  [/shifts of # and # hours/, 'a * c + b * c'],
  [/shifts of #, # and # hours/, 'a * d + b * d + c * d'],
  [/^Hiring/, 'a + b * c'],
  [/weigh #, #, # and # kg/, 'mean(a, b, c, d)'],
  [/weigh #, #, #, # and # kg/, 'mean(a, b, c, d, f)'],
  [/at that rate/, 'b * c / a'],
  [/square plot/, '4 * sqrt(a)'],
  [/What is left/, 'a - b * c'],
  [/average speed/, 'a / (b / 60)'],
  [/litres per # km/, 'd / b * a * c'],
  [/^What is #% of/, 'a / 100 * b'],
  [/rises by #%\. What/, 'a * (1 + b / 100)'],
  [/£# falls by #%\. What/, 'a * (1 - b / 100)'],
  [/What percentage is that/, 'a / b * 100'],
  [/percentage increase/, '(b / a - 1) * 100'],
  [/percentage decrease/, '(1 - b / a) * 100'],
  [/After a rise/, 'b / (1 + a / 100)'],
  [/After a cut/, 'b / (1 - a / 100)'],
  [/then falls/, 'a * (1 + b / 100) * (1 - c / 100)'],
  [/compound interest/, 'a * (1 + b / 100) ^ c'],
  [/remaining value/, 'a * (1 - b / 100) ^ c'],
  [/total cost of [^,]*$/, 'a * b + c * d'],
  [/total cost of .*,/, 'a * b + c * d + f * g'],
  [/How much more do # payments/, 'a * b - c * d'],
  [
    /of the total did (\w) see/,
    clinic => `${clinic.toLowerCase()} / (a + b + c) * 100`,
  ],
  [/per square metre/, 'c / (a * b)'],
  [/off the whole order/, '(a * b + c * d) * (1 - f / 100)'],
  [/diagonal/, 'sqrt(a ^ 2 + b ^ 2)'],
  [/^Electricity costs/, '(a * c + b * d) / 100'],
  [/^Tax is/, '(a * b + c * (d - b)) / 100'],
  [/students average/, '(a * b + c * d) / (a + c)'],
]);

describe('generated chains', () => {
  const rounds = sampleRounds('calculator');
  const items = listItems(rounds);

  testGeneratedText(rounds);

  test('the taught keys bring the value of the stem to the display', () => {
    const isValid = ({ keys, stem }) =>
      isClose(Math.abs(pressKeys(keys).display), solveStem(stem), 0.001);
    expect(listFailures(items, isValid)).toEqual([]);
  });

  test('the stated answer is the value of the stem', () => {
    const isValid = ({ valueText, stem }) =>
      isClose(
        parseQuantity(valueText),
        solveStem(stem),
        valueText.startsWith('about') ? 0.006 : 0.001,
      );
    expect(listFailures(items, isValid)).toEqual([]);
  });

  test.each([
    [0, true],
    [0.02, false],
    [-0.02, false],
  ])(
    'the value plus %d, to two decimal places, is marked %s',
    (offset, expected) => {
      const isValid = item =>
        isCorrectAnswer(item, [
          ...(solveStem(item.stem) + offset).toFixed(2),
        ]) === expected;
      expect(listFailures(items, isValid)).toEqual([]);
    },
  );

  test('every = follows two operands, so the constant is never taught', () => {
    const isValid = ({ keys }) => {
      let state = INITIAL_CALCULATOR;
      return keys.every(key => {
        const hasOperands =
          state.pending !== null && state.phase !== 'operator';
        state = pressKey(state, key);
        return key !== '=' || hasOperands;
      });
    };
    expect(listFailures(items, isValid)).toEqual([]);
  });

  test('no memory key is taught to complete an operation', () => {
    const isValid = ({ keys }) =>
      keys.every(
        (key, index) =>
          !['M+', 'M−'].includes(key) || ['=', '%'].includes(keys[index - 1]),
      );
    expect(listFailures(items, isValid)).toEqual([]);
  });

  test.each(['M+', 'M−', 'MRC', '%', '√'])('%s is practised', key => {
    expect(getShare(items, item => item.keys.includes(key))).toBeGreaterThan(
      0.03,
    );
  });
});

const ITEM = {
  kind: 'calculator',
  stem: 'What is the total cost of 12 mugs at £2.50 each and 14 jugs at £3.25 each?',
  explanation: 'Use the memory.',
  value: 75.5,
  valueText: '£75.50',
  keys: parseKeys('12 × 2.5 = M+ 14 × 3.25 = M+ MRC'),
};

describe('marking', () => {
  test.each([
    ['another method', '14 × 3.25 + 30 =', true],
    ['a minus sign', '75.5 +/−', true],
    ['a chain keyed left to right', '12 × 2.5 + 14 × 3.25 =', false],
    ['an error', '1 ÷ 0 =', false],
  ])('%s, %s, is marked %s', (_, sequence, expected) => {
    expect(isCorrectAnswer(ITEM, parseKeys(sequence))).toBe(expected);
  });

  test('feedback names an unfinished step', () => {
    expect(getFeedback(ITEM, parseKeys('14 × 3.25 + 30'))).toMatchObject({
      givenAnswer: '30',
      mistake: 'Your last step was not finished.',
    });
  });
});

describe('shortcuts', () => {
  test.each([
    ['12 × 2.5 = ON/C 14 × 3.25 = M+ 12 × 2.5 = + MRC =', 'Use the memory.'],
    ['12 × 2.5 = M+ ON/C 14 × 3.25 = M+ MRC', 'Use the memory.'],
    ['12 × 2.50 = M+ 14 × 3.25 = M+ MRC', 'Leave out zeros'],
  ])('%s gets the tip "%s"', (sequence, expected) => {
    expect(findShortcut(ITEM, parseKeys(sequence)).tip).toContain(expected);
  });

  test('= in the middle of a chain gets its own tip', () => {
    const item = { ...ITEM, keys: parseKeys('14 × 3.25 + 30 =') };
    expect(findShortcut(item, parseKeys('14 × 3.25 = + 30 =')).tip).toContain(
      'no need for =',
    );
  });

  test.each([
    ['the taught keys', '12 × 2.5 = M+ 14 × 3.25 = M+ MRC'],
    ['fewer keys', '14 × 3.25 + 30 ='],
    ['a false start', '13 × ON/C 12 × 2.5 = M+ 14 × 3.25 = M+ MRC'],
    ['a miss', '12 × 2.50 = M+ 15 × 3.25 = M+ MRC'],
  ])('there is none after %s', (_, sequence) => {
    expect(findShortcut(ITEM, parseKeys(sequence))).toBeNull();
  });

  test('retyping a result after ON/C counts the keys that found it', () => {
    const keys = parseKeys('12 × 2.5 = ON/C 14 × 3.25 = ON/C 30 + 45.5 =');
    expect(findShortcut(ITEM, keys).usedKeys).toEqual(keys);
  });

  test('groupKeys joins the keys of each number', () => {
    expect(groupKeys(parseKeys('12 × .5 M+ MRC'))).toEqual([
      '12',
      '×',
      '.5',
      'M+',
      'MRC',
    ]);
  });
});
