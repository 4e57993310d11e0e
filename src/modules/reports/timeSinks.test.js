import { completeMock } from '../../../test/support/sessionFixtures';
import { gradeSession } from '../exam/grading';
import { listTimeSinks } from './timeSinks';

/** Every question has a 60 s target unless its attempt says otherwise. */
function listSinkNumbers(attempts, options) {
  return listTimeSinks(
    gradeSession(completeMock({ DM: attempts }, options)),
  ).map(result => result.number);
}

test('a time sink took more than one and a half times its target', () => {
  expect(listSinkNumbers([{ seconds: 90 }, { seconds: 90.1 }])).toEqual([2]);
});

test('the target includes extra time', () => {
  expect(
    listSinkNumbers([{ seconds: 135 }, { seconds: 136 }], {
      timeMultiplier: 1.5,
    }),
  ).toEqual([2]);
});

test('the longest overrun comes first', () => {
  expect(
    listSinkNumbers([{ seconds: 100 }, { seconds: 70, targetSeconds: 20 }]),
  ).toEqual([2, 1]);
});

test('one that earned nothing comes before a longer one that earned its mark', () => {
  expect(
    listSinkNumbers([{ seconds: 200 }, { seconds: 100, outcome: 'wrong' }]),
  ).toEqual([2, 1]);
});
