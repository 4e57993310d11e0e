import { summariseSessions } from '../../../test/support/sessionFixtures';
import {
  completeTypeDrill,
  completeTypeMock,
  createTypeAttempts,
  createTypeRecords,
} from '../../../test/support/typeFixtures';
import { assessType } from './typeAssessment';

const createPuzzles = (...parameters) =>
  createTypeAttempts('puzzle', ...parameters);
const getVerdict = (...attemptLists) =>
  assessType(createTypeRecords(...attemptLists), 'puzzle').verdict;

describe('against 48 of 60 on the rest of the section, with a 60 s target', () => {
  const rest = createTypeAttempts('venn', 48, 60);

  test.each([
    // 2.98 and 2.59 standard errors.
    [9, 20, 60, 'weak'],
    [10, 20, 60, 'tooEarly'],
    [0, 10, 60, 'weak'],
    [0, 9, 120, 'tooEarly'],
    [15, 20, 60, 'noFault'],
    [19, 19, 60, 'tooEarly'],
    [16, 20, 68, 'noFault'],
    [16, 20, 70, 'slow'],
    [4, 20, 90, 'weakAndSlow'],
  ])(
    '%d of %d, at %d s each, is %s',
    (rightCount, count, seconds, expected) => {
      expect(
        getVerdict(createPuzzles(rightCount, count, { seconds }), rest),
      ).toBe(expected);
    },
  );

  test('two very long answers in twenty do not make a type slow', () => {
    expect(
      getVerdict(
        createPuzzles(18, 18),
        createPuzzles(2, 2, { seconds: 240 }),
        rest,
      ),
    ).toBe('tooEarly');
  });
});

test('85% is not weak, even beside a perfect rest', () => {
  expect(
    getVerdict(createPuzzles(34, 40), createTypeAttempts('venn', 100, 100)),
  ).toBe('noFault');
});

test('a type is not singled out when the whole section is as poor', () => {
  expect(
    getVerdict(createPuzzles(6, 20), createTypeAttempts('venn', 18, 60)),
  ).toBe('noFault');
});

describe('with no other type to compare', () => {
  test('it is too early to call a type weak', () => {
    expect(getVerdict(createPuzzles(6, 30))).toBe('tooEarly');
  });

  test('a type can still be slow', () => {
    expect(getVerdict(createPuzzles(30, 30, { seconds: 90 }))).toBe('slow');
  });
});

test('a type with no answers has no figures', () => {
  expect(assessType({}, 'puzzle')).toMatchObject({
    figures: null,
    verdict: 'tooEarly',
  });
});

test.each([
  [90, 'mentalMaths'],
  [60, undefined],
])('for percentages at %d s each, the trainer is %s', (seconds, expected) => {
  const records = createTypeRecords(
    createTypeAttempts('percentage', 10, 10, { seconds }),
  );
  expect(assessType(records, 'percentage').trainerId).toBe(expected);
});

test.each([
  ['a weak type, then a perfect drill', [8, 20, {}], [10, 10, {}], 'improved'],
  [
    'a weak type, then a slightly better drill',
    [4, 20, {}],
    [4, 10, {}],
    'weak',
  ],
  [
    'a slow type, then a quick drill',
    [16, 20, { seconds: 75 }],
    [8, 10, { seconds: 45 }],
    'improved',
  ],
  ['a sound type, then a perfect drill', [16, 20, {}], [10, 10, {}], 'noFault'],
])('%s (%j, %j) is %s', (_, mock, drill, expected) => {
  const { typeRecords } = summariseSessions([
    completeTypeMock(
      createPuzzles(...mock),
      createTypeAttempts('venn', 48, 60),
    ),
    completeTypeDrill('puzzle', ...drill),
  ]);
  expect(assessType(typeRecords, 'puzzle').verdict).toBe(expected);
});
