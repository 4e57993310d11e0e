import { range } from 'es-toolkit';
import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  completeMock,
  repeatAttempt,
  selectAnswer,
  startMock,
  toggleFlag,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { gradeSession } from '../exam/grading';
import {
  countGoodTriageCalls,
  countGuesses,
  splitIntoQuarters,
} from './metrics';

function gradeAttempts(attempts, options) {
  return gradeSession(completeMock({ DM: attempts }, options));
}

describe('countGoodTriageCalls, for a 60 s target', () => {
  test.each([
    ['answer', 8.999, 'correct', 0],
    ['answer', 9, 'correct', 1],
    ['answer', 90, 'correct', 1],
    ['answer', 90.001, 'correct', 0],
    ['answer', 40, 'half', 0],
    ['answer', 40, 'wrong', 0],
    ['flag', 15, 'correct', 1],
    ['flag', 15, 'wrong', 1],
    ['flag', 15, 'blank', 0],
    ['flag', 100, 'correct', 0],
    ['skip', 15, 'wrong', 1],
    ['skip', 15, 'blank', 0],
    ['skip', 2, 'correct', 0],
  ])(
    '%s at %d s, ending %s, counts %d',
    (firstAction, seconds, outcome, expected) => {
      const results = gradeAttempts([
        { kind: 'rating', firstAction, seconds, outcome },
      ]);
      expect(countGoodTriageCalls(results)).toBe(expected);
    },
  );

  test('uses the time of the first action, not the total time', () => {
    const state = applySteps(
      startMock([
        { questions: createQuestions('dm', 1), durationSeconds: 600 },
      ]),
      [
        waitSeconds(15),
        toggleFlag(),
        waitSeconds(200),
        selectAnswer('correct'),
      ],
    );
    expect(countGoodTriageCalls(gradeSession(state))).toBe(1);
  });

  test('scales with extra time', () => {
    expect(
      countGoodTriageCalls(
        gradeAttempts([{ seconds: 135 }], { timeMultiplier: 1.5 }),
      ),
    ).toBe(1);
  });

  test.each([
    [8, 2],
    [9, 3],
    [12, 3],
  ])('deferring all of %d questions counts %d', (questionCount, expected) => {
    const results = gradeAttempts(
      repeatAttempt(questionCount, { firstAction: 'flag' }),
    );
    expect(countGoodTriageCalls(results)).toBe(expected);
  });

  test('a deferred question that stays blank still uses the allowance', () => {
    const results = gradeAttempts([
      { firstAction: 'skip', outcome: 'blank' },
      { firstAction: 'flag', outcome: 'correct' },
    ]);
    expect(countGoodTriageCalls(results)).toBe(0);
  });
});

test('countGuesses counts a guess as planned only after a flag or a skip', () => {
  const results = gradeAttempts([
    { seconds: 3, firstAction: 'flag' },
    { seconds: 3, firstAction: 'skip' },
    { seconds: 3, firstAction: 'answer' },
    { seconds: 40, firstAction: 'flag' },
    { seconds: 3, firstAction: 'flag', outcome: 'blank' },
  ]);
  expect(countGuesses(results)).toEqual({
    guessCount: 3,
    plannedGuessCount: 2,
    blankCount: 1,
  });
});

describe('splitIntoQuarters', () => {
  test.each([4, 5, 10, 47, 184])('keeps %d results in order', count => {
    const results = range(0, count);
    expect(splitIntoQuarters(results).flat()).toEqual(results);
  });

  test.each([
    [4, [1, 1, 1, 1]],
    [10, [2, 2, 3, 3]],
    [47, [11, 12, 12, 12]],
    [184, [46, 46, 46, 46]],
  ])(
    'splits %d results into sizes that differ by one at most',
    (count, expectedSizes) => {
      const sizes = splitIntoQuarters(range(0, count)).map(
        quarter => quarter.length,
      );
      expect(sizes.sort((a, b) => a - b)).toEqual(expectedSizes);
    },
  );

  test('returns no quarters for three results', () => {
    expect(splitIntoQuarters(range(0, 3))).toEqual([]);
  });
});
