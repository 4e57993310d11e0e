import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  leaveForSeconds,
  selectAnswer,
  sendTriage,
  startDrill,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { getRemainingSeconds, getSecondsAhead, isOverTarget } from './timing';

/** The drill has three questions with 60 s targets, so its budget is 180 s. */
function playDrill(mode, steps, options) {
  return applySteps(startDrill(mode, createQuestions('dm', 3), options), steps);
}

const playPaceDrill = (steps, options) => playDrill('pace', steps, options);
const answerAfter = seconds => [
  waitSeconds(seconds),
  selectAnswer('correct'),
  sendTriage('answer'),
];

describe.each(['pack', 'type', 'review', 'pace'])(
  'the budget of the %s drill',
  mode => {
    test('does not refuse a later answer', () => {
      const { responses } = playDrill(mode, answerAfter(190));
      expect(responses[0]).toMatchObject({
        isCorrect: true,
        answeredAtRemainingSec: -10,
      });
    });

    test.each([
      ['20 s away', 160, [leaveForSeconds(20)]],
      ['an hour away', 120, [leaveForSeconds(3600)]],
      [
        '10 s on a question and an hour away',
        110,
        [waitSeconds(10), leaveForSeconds(3600)],
      ],
      [
        'two absences of 40 s from one question',
        120,
        [leaveForSeconds(40), leaveForSeconds(40)],
      ],
      [
        'an hour away from each of two questions',
        60,
        [leaveForSeconds(3600), ...answerAfter(0), leaveForSeconds(3600)],
      ],
    ])('after %s, has %d s left', (_, expected, steps) => {
      expect(getRemainingSeconds(playDrill(mode, steps))).toBe(expected);
    });

    test('keeps time away out of the time spent on the question', () => {
      const { responses } = playDrill(mode, [
        waitSeconds(10),
        leaveForSeconds(20),
      ]);
      expect(responses[0]).toMatchObject({ secondsSpent: 10, secondsAway: 20 });
    });
  },
);

describe.each([
  ['triage', 180],
  ['guess', 108],
  ['stamina', 180],
])('the shared clock of the %s drill', (mode, clockSeconds) => {
  test('runs across questions, and for the whole of an absence', () => {
    const state = playDrill(mode, [...answerAfter(20), leaveForSeconds(70)]);
    expect(getRemainingSeconds(state)).toBe(clockSeconds - 90);
  });

  test('completes the drill when it runs out', () => {
    const { session } = playDrill(mode, [
      sendTriage('skip'),
      waitSeconds(clockSeconds),
    ]);
    expect(session.status).toBe('completed');
  });
});

test.each([
  [1, 59.9, false],
  [1, 60, true],
  [1.5, 89.9, false],
  [1.5, 90, true],
])(
  'at ×%d, isOverTarget after %d s of a 60 s target is %s',
  (timeMultiplier, seconds, expected) => {
    expect(
      isOverTarget(playPaceDrill([waitSeconds(seconds)], { timeMultiplier })),
    ).toBe(expected);
  },
);

describe('getSecondsAhead, for 60 s targets', () => {
  test.each([
    ['part of the first target', 0, [waitSeconds(20)]],
    ['an answer in 48 s', 12, answerAfter(48)],
    ['an answer in 80 s', -20, answerAfter(80)],
    ['answers in 48 s and 80 s', -8, [...answerAfter(48), ...answerAfter(80)]],
    [
      'an answer in 48 s and 65 s on the current question',
      7,
      [...answerAfter(48), waitSeconds(65)],
    ],
    [
      'a selection that is not yet submitted',
      0,
      [waitSeconds(20), selectAnswer('correct')],
    ],
    ['a quick skip', 0, [waitSeconds(5), sendTriage('skip')]],
    [
      'a quick guess that is due to return',
      0,
      [waitSeconds(5), selectAnswer('wrong'), sendTriage('flag')],
    ],
    [
      '20 s away and an answer in 48 s',
      -8,
      [leaveForSeconds(20), ...answerAfter(48)],
    ],
  ])('after %s, it is %d', (_, expected, steps) => {
    expect(getSecondsAhead(playPaceDrill(steps))).toBe(expected);
  });
});

test('getRemainingSeconds is 0, not -0, just after a budget runs out', () => {
  expect(getRemainingSeconds(playPaceDrill([waitSeconds(180.5)]))).toBe(0);
});
