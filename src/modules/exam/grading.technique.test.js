import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  completeMock,
  endSection,
  goToNext,
  leaveForSeconds,
  selectAnswer,
  selectOption,
  sendTriage,
  startDrill,
  startMock,
  toggleFlag,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { gradeSession } from './grading';

/** Grades the only question, with a 60 s target, of a 600 s section. */
function gradeSteps(steps, { kind = 'single', ...options } = {}) {
  const state = startMock(
    [{ questions: createQuestions('dm', 1, { kind }), durationSeconds: 600 }],
    options,
  );
  return gradeSession(applySteps(state, [...steps, endSection(0)]))[0];
}

describe('guessKind, for a 60 s target', () => {
  const answer = selectAnswer('wrong');
  const enterFinalWindow = leaveForSeconds(540);

  test.each([
    ['an answer in 8.999 s', 'unplanned', [waitSeconds(8.999), answer]],
    [
      'a right answer in 8.999 s',
      'unplanned',
      [waitSeconds(8.999), selectAnswer('correct')],
    ],
    ['an answer in 9 s', null, [waitSeconds(9), answer]],
    ['a blank', null, [waitSeconds(1)]],
    ['a flag and then a quick answer', 'planned', [toggleFlag(), answer]],
    ['a quick answer and then a flag', 'planned', [answer, toggleFlag()]],
    ['a skip and then a quick answer', 'planned', [goToNext(), answer]],
    [
      'a flag and a worked answer',
      null,
      [waitSeconds(40), toggleFlag(), answer],
    ],
    [
      'a late answer in 29.9 s',
      'unplanned',
      [enterFinalWindow, waitSeconds(29.9), answer],
    ],
    [
      'a late answer in 30 s',
      'workedLate',
      [enterFinalWindow, waitSeconds(30), answer],
    ],
    [
      'a flag and a late answer in 30 s',
      'planned',
      [toggleFlag(), enterFinalWindow, waitSeconds(30), answer],
    ],
  ])('%s is %s', (_, expected, steps) => {
    expect(gradeSteps(steps).guessKind).toBe(expected);
  });

  test.each([
    [13, 'unplanned'],
    [13.5, null],
  ])('at ×1.5, an answer in %d s is %s', (seconds, expected) => {
    expect(
      gradeSteps([waitSeconds(seconds), answer], { timeMultiplier: 1.5 })
        .guessKind,
    ).toBe(expected);
  });
});

test('in the guess drill, a flag is a planned guess and a blank at the end an unplanned one', () => {
  const state = applySteps(startDrill('guess', createQuestions('dm', 5)), [
    waitSeconds(40),
    selectAnswer('correct'),
    sendTriage('answer'),
    waitSeconds(40),
    sendTriage('flag'),
    sendTriage('skip'),
    waitSeconds(100),
  ]);
  expect(gradeSession(state).map(result => result.guessKind)).toEqual([
    null,
    'planned',
    'unplanned',
    'unplanned',
    'unplanned',
  ]);
});

describe('isGoodTriageCall, for a 60 s target', () => {
  test.each([
    ['answer', 8.999, 'correct', false],
    ['answer', 9, 'correct', true],
    ['answer', 90, 'correct', true],
    ['answer', 90.001, 'correct', false],
    ['answer', 40, 'half', false],
    ['answer', 40, 'wrong', false],
    ['flag', 15, 'correct', true],
    ['flag', 15, 'wrong', true],
    ['flag', 1, 'wrong', true],
    ['flag', 15, 'blank', false],
    ['flag', 100, 'correct', false],
    ['skip', 2, 'wrong', true],
    ['skip', 15, 'blank', false],
  ])(
    '%s at %d s, ending %s, is %s',
    (firstAction, seconds, outcome, expected) => {
      const state = completeMock({
        SJ: [{ kind: 'rating', firstAction, seconds, outcome }],
      });
      expect(gradeSession(state)[0].isGoodTriageCall).toBe(expected);
    },
  );

  test.each([
    [
      'a prompt skip and a long return',
      true,
      [waitSeconds(15), goToNext(), waitSeconds(200), selectAnswer('correct')],
    ],
    [
      'an early flag without leaving',
      false,
      [
        waitSeconds(15),
        toggleFlag(),
        waitSeconds(200),
        selectAnswer('correct'),
      ],
    ],
    [
      'a wrong answer corrected on a later visit',
      false,
      [
        waitSeconds(40),
        selectAnswer('wrong'),
        goToNext(),
        selectAnswer('correct'),
      ],
    ],
  ])('%s is %s', (_, expected, steps) => {
    expect(gradeSteps(steps).isGoodTriageCall).toBe(expected);
  });

  test.each([
    [5, 50, true],
    [20, 120, false],
  ])(
    'five statements, first tapped at %d s and left at %d s, is %s',
    (firstTapSeconds, leftSeconds, expected) => {
      const steps = [
        waitSeconds(firstTapSeconds),
        selectOption(0, 1),
        waitSeconds(leftSeconds - firstTapSeconds),
        selectAnswer('correct'),
      ];
      expect(gradeSteps(steps, { kind: 'yesno' }).isGoodTriageCall).toBe(
        expected,
      );
    },
  );

  test('scales with extra time', () => {
    const steps = [waitSeconds(135), selectAnswer('correct')];
    expect(gradeSteps(steps, { timeMultiplier: 1.5 }).isGoodTriageCall).toBe(
      true,
    );
  });
});
