import {
  createTypeAttempts,
  createTypeRecords,
} from '../../test/support/typeFixtures';
import { assessType } from '../modules/questionTypes/typeAssessment';
import {
  describeAssessment,
  describeOrderInSets,
  formatTimeRatio,
} from './questionTypePhrases';

const REST = createTypeAttempts('venn', 48, 60);
const createPuzzles = (rightCount, count, seconds = 60) =>
  createTypeAttempts('puzzle', rightCount, count, { seconds });

test.each([
  ['no answers', [REST], 'No logic puzzles have counted yet.'],
  [
    'a weak type',
    [createPuzzles(4, 20), REST],
    'Logic puzzles are a weak spot. You score 20% on them, against 80% on the rest of the section.',
  ],
  [
    'a slow type',
    [createPuzzles(16, 20, 90), REST],
    'Logic puzzles take you too long. Each takes you 90\u00a0seconds, for a target of 60.',
  ],
  [
    'a poor start',
    [createPuzzles(5, 10), REST],
    'You score 50% on them, against 80% on the rest of the section. After 10 answers, that could still be chance.',
  ],
  [
    'a good start',
    [createPuzzles(1, 1), REST],
    'It takes more than 1 answer to be sure either way.',
  ],
  [
    'a type practised alone',
    [createPuzzles(6, 30)],
    'other types have too few answers',
  ],
  [
    'a sound type',
    [createPuzzles(16, 20), REST],
    'do not stand out as weak or slow',
  ],
])('describeAssessment, for %s', (_, attemptLists, expected) => {
  const assessment = assessType(createTypeRecords(...attemptLists), 'puzzle');
  expect(describeAssessment(assessment).join(' ')).toContain(expected);
});

test.each([
  [1.2, '20% over'],
  [0.95, '5% under'],
  [0.998, 'On target'],
])('a time ratio of %d is "%s"', (timeRatio, expected) => {
  expect(formatTimeRatio({ timeRatio })).toBe(expected);
});

test.each([
  ['VR', 'inference', 'within each passage'],
  ['VR', 'true-false', 'whole passages'],
  ['QR', 'tariff', 'within each data set'],
])(
  'in %s, leaving %s until last applies to "%s"',
  (sectionId, questionType, expected) => {
    expect(describeOrderInSets({ sectionId, questionType })).toContain(
      expected,
    );
  },
);
