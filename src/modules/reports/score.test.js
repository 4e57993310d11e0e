import { completeMock } from '../../../test/support/sessionFixtures';
import { gradeSession } from '../exam/grading';
import { computeScore, getMarksLost } from './score';

const score = computeScore(
  gradeSession(
    completeMock({
      DM: [
        { kind: 'yesno', outcome: 'correct' },
        { kind: 'yesno', outcome: 'blank' },
        { kind: 'yesno', outcome: 'half', seconds: 20 },
      ],
      SJ: [{ kind: 'rating', outcome: 'half', seconds: 40 }],
    }),
  ),
);

test('computeScore counts marks, not questions, and keeps halves', () => {
  expect(score).toEqual({
    marks: 3.5,
    marksAvailable: 7,
    marksLostTime: 2,
    marksLostRushing: 1,
    marksLostAccuracy: 0.5,
  });
});

test.each([
  ['time', 2],
  ['rushing', 1],
  ['accuracy', 0.5],
])('getMarksLost for %s is %d', (cause, expected) => {
  expect(getMarksLost(score, cause)).toBe(expected);
});
