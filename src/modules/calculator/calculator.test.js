import fc from 'fast-check';
import { parseKeys } from '../../../test/trainers/support/calculatorKeys';
import { INITIAL_CALCULATOR, pressKey, pressKeys } from './calculator';

const DIGIT_KEYS = [...'0123456789'];
const FUNCTION_KEYS = '. + − × ÷ = +/− √ % MRC M− M+'.split(' ');

function getDisplay(sequence) {
  return pressKeys(parseKeys(sequence)).display;
}

const CASES_BY_TOPIC = {
  entry: [
    ['007', '7'],
    ['.5', '0.5'],
    ['1.50', '1.50'],
    ['1.2.3', '1.23'],
    ['123456789', '12345678'],
    ['0.123456789', '0.1234567'],
    ['2 + 3 = 7', '7'],
  ],
  'the four functions': [
    ['12 + 30 =', '42'],
    ['5 − 8 =', '-3'],
    ['25 × 40 =', '1000'],
    ['7 ÷ 8 =', '0.875'],
    ['5 − 5 =', '0'],
  ],
  'left-to-right evaluation': [
    ['3 + 4 × 5 =', '35'],
    ['3 + 4 ×', '7'],
    ['2 + 3 = × 4 =', '20'],
    ['6 + × 2 =', '12'],
  ],
  'repeating with a constant': [
    ['100 − 5 = =', '90'],
    ['2 + 3 = = =', '11'],
    ['2 + 3 = 10 =', '13'],
    ['2 × 3 = =', '12'],
    ['2 × 3 = 4 =', '8'],
    ['66 ÷ 3 = 90 =', '30'],
    ['1.05 × = =', '1.157625'],
    ['1 + 2 × 4 = 5 =', '15'],
    ['2 × 3 = 9 √ =', '6'],
    ['9999 × = =', 'Error'],
  ],
  'keys that do not apply the constant': [
    ['5 = =', '5'],
    ['2 × 3 = + 1 =', '7'],
    ['2 × 3 = 4 + 1 =', '5'],
    ['2 × 3 = M+ MRC', '6'],
    ['2 × 3 = 4 M− MRC', '-4'],
  ],
  'keys that clear the constant': [
    ['2 × 3 = ON/C 4 =', '4'],
    ['2 × 3 = 200 + 10 % =', '220'],
    ['2 × 3 = 4 + 5 M+ =', '9'],
  ],
  'decimal results': [
    ['0.1 + 0.2 =', '0.3'],
    ['0.3 − 0.1 =', '0.2'],
    ['4.35 × 100 =', '435'],
    ['0.3 ÷ 0.1 =', '3'],
    ['1000000.1 − 1000000 =', '0.1'],
  ],
  'the eight-digit display': [
    ['1 ÷ 3 =', '0.3333333'],
    ['200 ÷ 3 =', '66.666666'],
    ['5000 × 2000 =', '10000000'],
    ['99999998 + 1 =', '99999999'],
    ['12345678 + 0.9999999 =', '12345678'],
    ['99999999 + 0.9999999 =', '99999999'],
    ['0.0000001 +/− ÷ 10 =', '0'],
  ],
  'the sign key': [
    ['5 +/−', '-5'],
    ['5 +/− +/−', '5'],
    ['1 +/− 2', '-12'],
    ['4 × 2 +/− =', '-8'],
    ['2 + 3 = +/−', '-5'],
    ['+/−', '0'],
  ],
  'square root': [
    ['144 √', '12'],
    ['2 √', '1.4142135'],
    ['1 + 9 √ =', '4'],
    ['9 √ 5', '5'],
  ],
  percentages: [
    ['200 + 10 %', '220'],
    ['200 − 10 %', '180'],
    ['200 × 10 %', '20'],
    ['30 ÷ 120 %', '25'],
    ['200 + 10 % =', '220'],
  ],
  memory: [
    ['5 M+ 9 MRC', '5'],
    ['5 M+ 7 M+ 2 M− MRC', '10'],
    ['2 × 3 M+ 4 × 5 M+ MRC', '26'],
    ['5 M+ 100 ÷ MRC =', '20'],
    ['5 M+ MRC MRC 9 MRC', '0'],
    ['5 M+ MRC + MRC = MRC', '5'],
    ['5 M+ ON/C MRC', '5'],
  ],
  'ON/C': [
    ['123 ON/C', '0'],
    ['8 × ON/C 2 =', '2'],
    ['1 ÷ 0 = ON/C 2 + 2 =', '4'],
  ],
  errors: [
    ['1 ÷ 0 =', 'Error'],
    ['0 ÷ 0 =', 'Error'],
    ['1 ÷ 0 +', 'Error'],
    ['4 +/− √', 'Error'],
    ['99999999 + 1 =', 'Error'],
    ['99999999 +/− − 1 =', 'Error'],
    ['7000000 ÷ 0.07 =', 'Error'],
    ['99999999 M+ M+', 'Error'],
    ['5 M+ 1 ÷ 0 M+ ON/C MRC', '5'],
  ],
};

describe.each(Object.entries(CASES_BY_TOPIC))('%s', (_, cases) => {
  test.each(cases.map(([keys, expected]) => ({ keys, expected })))(
    '$keys shows $expected',
    ({ keys, expected }) => {
      expect(getDisplay(keys)).toBe(expected);
    },
  );
});

test.each(['7', ...FUNCTION_KEYS])('an error remains after %s', key => {
  expect(getDisplay(`1 ÷ 0 = ${key}`)).toBe('Error');
});

describe('properties', () => {
  const RUN_OPTIONS = { seed: 20270301, numRuns: 500 };

  test('the display is an error or a decimal of eight digits at most', () => {
    const tokenArbitrary = fc.oneof(
      fc.string({
        unit: fc.constantFrom(...DIGIT_KEYS, '.'),
        minLength: 1,
        maxLength: 10,
      }),
      fc.constantFrom(...FUNCTION_KEYS, 'ON/C'),
    );
    fc.assert(
      fc.property(
        fc.array(tokenArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
        tokens => {
          let state = INITIAL_CALCULATOR;
          return parseKeys(tokens.join(' ')).every(key => {
            state = pressKey(state, key);
            return (
              /^(Error|-?\d+\.?\d*)$/.test(state.display) &&
              state.display.replace(/\D/g, '').length <= 8
            );
          });
        },
      ),
      RUN_OPTIONS,
    );
  });

  test('a price times a quantity is exact', () => {
    fc.assert(
      fc.property(fc.nat(99999), fc.nat(999), (pence, quantity) => {
        expect(getDisplay(`${pence / 100} × ${quantity} =`)).toBe(
          String((pence * quantity) / 100),
        );
      }),
      RUN_OPTIONS,
    );
  });
});
