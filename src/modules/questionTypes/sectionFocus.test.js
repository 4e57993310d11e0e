import {
  createTypeAttempts,
  createTypeRecords,
} from '../../../test/support/typeFixtures';
import { findSectionFocus } from './sectionFocus';
import { assessSectionTypes } from './typeAssessment';

const createAccurate = (type, seconds = 60) =>
  createTypeAttempts(type, 18, 20, { seconds });
const findFocus = (...attemptLists) =>
  findSectionFocus(
    assessSectionTypes(createTypeRecords(...attemptLists), 'QR'),
  );
const THREE_SLOW_TYPES = [
  createAccurate('ratio', 80),
  createAccurate('rate', 100),
  createAccurate('units', 90),
];

test('a weak type comes before slow ones', () => {
  const focus = findFocus(
    ...THREE_SLOW_TYPES,
    createTypeAttempts('average', 8, 20),
  );
  expect(focus.assessment.questionType).toBe('average');
});

test('of several slow types, it is the slowest', () => {
  const focus = findFocus(...THREE_SLOW_TYPES, createAccurate('average'));
  expect(focus.assessment.questionType).toBe('rate');
});

test.each([
  ['every measured type is slow', THREE_SLOW_TYPES, 'slowThroughout'],
  [
    'four of seven types have no fault',
    ['ratio', 'rate', 'units', 'average'].map(type => createAccurate(type)),
    'noFault',
  ],
  [
    'only two types are measured',
    [createAccurate('ratio'), createAccurate('rate')],
    'tooEarly',
  ],
])('no type is named when %s', (_, attemptLists, kind) => {
  expect(findFocus(...attemptLists)).toEqual({ kind });
});

test('answers in another section are no answers in this one', () => {
  expect(findFocus(createAccurate('venn'))).toEqual({ kind: 'noAnswers' });
});
