import { range } from 'es-toolkit';
import {
  completeMock,
  repeatAttempt,
} from '../../../test/support/sessionFixtures';
import { gradeSession } from './grading';

const FLAGGED = { firstAction: 'flag' };

/** Returns the numbers, counting from 1, of the parked questions in a one-section mock. */
function listParkedNumbers(attempts) {
  return gradeSession(completeMock({ VR: attempts }))
    .filter(result => result.isParked)
    .map(result => result.number);
}

/** Builds three passages of four questions, all answered. */
function flagInPassages(flaggedNumbers) {
  return range(12).map(index => ({
    stimulusId: `passage-${Math.floor(index / 4)}`,
    ...(flaggedNumbers.includes(index + 1) && FLAGGED),
  }));
}

test.each([
  ['flag', 'wrong', [1]],
  ['skip', 'correct', [1]],
  ['answer', 'wrong', []],
  ['flag', 'blank', []],
  ['skip', 'blank', []],
])(
  'a first action of %s, ending %s, parks %j',
  (firstAction, outcome, expected) => {
    expect(listParkedNumbers([{ firstAction, outcome }, {}])).toEqual(expected);
  },
);

test.each([
  [8, [1, 2]],
  [9, [1, 2, 3]],
  [12, [1, 2, 3]],
])('flagging all of %d stand-alone questions parks %j', (count, expected) => {
  expect(listParkedNumbers(repeatAttempt(count, FLAGGED))).toEqual(expected);
});

test('a flagged question that stays blank uses none of the allowance', () => {
  expect(
    listParkedNumbers([{ ...FLAGGED, outcome: 'blank' }, FLAGGED]),
  ).toEqual([2]);
});

test.each([
  ['a whole passage', [5, 6, 7, 8], [5, 6, 7, 8]],
  ['two whole passages', [5, 6, 7, 8, 9, 10, 11, 12], [5, 6, 7, 8]],
  ['four questions across two passages', [3, 4, 5, 6], [3, 4, 5]],
])(
  'of 12 questions, flagging %s (%j) parks %j',
  (_, flaggedNumbers, expected) => {
    expect(listParkedNumbers(flagInPassages(flaggedNumbers))).toEqual(expected);
  },
);

test('each section has its own allowance', () => {
  const attempts = repeatAttempt(2, FLAGGED);
  const results = gradeSession(completeMock({ VR: attempts, DM: attempts }));
  expect(results.map(result => result.isParked)).toEqual([
    true,
    false,
    true,
    false,
  ]);
});
