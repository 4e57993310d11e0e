import {
  checkKeys,
  parseOptionNumbers,
} from '../../scripts/content/checks/keys';
import {
  createQuestionRecord,
  createQuestionSet,
} from '../support/questionFixtures';

const PRICES = ['£960', '£1,200', '£1,250', '£1,440', "Can't tell"];

/** Checks one question, keyed to its second option unless `questionFields` says otherwise. */
function checkExpression(
  expression,
  { sectionId = 'QR', ...questionFields } = {},
) {
  const questions = [
    createQuestionRecord({ options: PRICES, correct: [1], ...questionFields }),
  ];
  return checkKeys([createQuestionSet({ sectionId, questions })], {
    'sample-1': expression,
  });
}

describe('passes', () => {
  test.each([
    ['a price', '960 * 1.25', PRICES],
    ['the last of several statements', 'net = 1000; net * 1.2', PRICES],
    ['a result with floating-point error', '0.1 + 0.2', ['0.2', '0.3', '0.4']],
    ['a fraction', '3 * 0.5 ^ 3', ['1/8', '3/8', '1/2']],
    ['a ratio', '[18, 24] / 6', ['4:3', '3:4', '3:5']],
    [
      'a text result',
      '3 * 4 > 11 ? "South" : "North"',
      ['North', 'South', 'East'],
    ],
  ])('an expression that gives the key as %s', (_, expression, options) => {
    expect(checkExpression(expression, { options })).toEqual([]);
  });

  test.each([
    ['text options', { options: ['North', 'South', 'East', 'West'] }],
    ['the key "Can\'t tell"', { correct: [4] }],
    [
      'five statements',
      { sectionId: 'DM', kind: 'yesno', correct: [1, 0, 1, 1, 0] },
    ],
    ['the section VR', { sectionId: 'VR' }],
  ])('no expression for a question with %s', (_, fields) => {
    expect(checkExpression(undefined, fields)).toEqual([]);
  });
});

describe('reports', () => {
  test.each(['QR', 'DM'])(
    'a numeric %s question with no expression',
    sectionId => {
      expect(checkExpression(undefined, { sectionId })).toEqual([
        'sample-1: numeric question has no expression',
      ]);
    },
  );

  test('an expression that only restates the key', () => {
    expect(checkExpression('1200')).toEqual([
      'sample-1: expression "1200" computes nothing',
    ]);
  });

  test('an expression that gives another option', () => {
    expect(checkExpression('1200 * 1.2')).toEqual([
      'sample-1: expression gives 1440, which matches ["£1,440"], expected only "£1,200"',
    ]);
  });

  test('an expression that misses the key by a penny', () => {
    expect(checkExpression('1200 + 0.01')).toEqual([
      'sample-1: expression gives 1200.01, which matches [], expected only "£1,200"',
    ]);
  });

  test('an expression that gives the key and a second option', () => {
    expect(
      checkExpression('1 - 0.5', { options: ['1/4', '1/2', '2/4'] }),
    ).toEqual([
      'sample-1: expression gives 0.5, which matches ["1/2","2/4"], expected only "1/2"',
    ]);
  });

  test('an expression that gives only part of a ratio', () => {
    expect(
      checkExpression('18 / 6', { options: ['4:3', '3:4', '2:5'] }),
    ).toEqual([
      'sample-1: expression gives 3, which matches [], expected only "3:4"',
    ]);
  });

  test.each(['960 *', 'price * 2'])(
    'the invalid expression "%s"',
    expression => {
      expect(checkExpression(expression)).toEqual([
        expect.stringContaining(
          `sample-1: expression "${expression}" failed: `,
        ),
      ]);
    },
  );
});

test.each([
  ['£1,200,000.50', [1200000.5]],
  ['12.5 km', [12.5]],
  ['−£5', [-5]],
  ['3/8', [0.375]],
  ['−3/8', [-0.375]],
  ['3:4', [3, 4]],
  ['09:05', [9, 5]],
  ['10-20', [10, 20]],
  ['2 h 5 min', [2, 5]],
  ["Can't tell", []],
])('parseOptionNumbers reads "%s" as %j', (option, expected) => {
  expect(parseOptionNumbers(option)).toEqual(expected);
});
