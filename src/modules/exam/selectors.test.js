import {
  createQuestion,
  createQuestions,
} from '../../../test/support/questionFixtures';
import {
  applySteps,
  endSection,
  goToNext,
  selectAnswer,
  selectOption,
  sendTriage,
  startDrill,
  startMock,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import {
  getQuestionNumber,
  getResponseStatus,
  getSectionResponses,
  getTargetSeconds,
} from './selectors';
import { getRemainingSeconds, getSecondsAhead, isOverTarget } from './timing';

/** The drill has three questions with 60 s targets. */
function playPaceDrill(steps, options) {
  return applySteps(
    startDrill('pace', createQuestions('dm', 3), options),
    steps,
  );
}

function playMock(steps) {
  const state = startMock([
    {
      questions: createQuestions('dm', 2, { kind: 'yesno' }),
      durationSeconds: 600,
    },
    {
      questions: createQuestions('qr', 2, { sectionId: 'QR' }),
      durationSeconds: 600,
    },
  ]);
  return applySteps(state, steps);
}

const answerAfter = seconds => [
  waitSeconds(seconds),
  selectAnswer('correct'),
  sendTriage('answer'),
];

test.each([
  ['never displayed', 'unseen', []],
  ['displayed and blank', 'incomplete', [goToNext()]],
  ['partly filled', 'incomplete', [goToNext(), selectOption(0, 1)]],
  ['fully filled', 'answered', [goToNext(), selectAnswer('wrong')]],
])('a question that is %s has the status %s', (_, expected, steps) => {
  expect(getResponseStatus(playMock(steps).responses[1])).toBe(expected);
});

test('getQuestionNumber counts from 1 in each section', () => {
  const { session } = playMock([]);
  expect([0, 1, 2, 3].map(index => getQuestionNumber(session, index))).toEqual([
    1, 2, 1, 2,
  ]);
});

test('getSectionResponses returns only the current section', () => {
  const responses = getSectionResponses(playMock([endSection(0)]));
  expect(responses.map(response => response.questionId)).toEqual([
    'qr-1',
    'qr-2',
  ]);
});

test.each([
  [1, 30],
  [1.25, 37.5],
  [1.5, 45],
])(
  'a time multiplier of %d makes a 30 s target %d s',
  (timeMultiplier, expected) => {
    expect(
      getTargetSeconds(
        { timeMultiplier },
        createQuestion({ targetSeconds: 30 }),
      ),
    ).toBe(expected);
  },
);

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
  ])('after %s, it is %d', (_, expected, steps) => {
    expect(getSecondsAhead(playPaceDrill(steps))).toBe(expected);
  });
});

test('getRemainingSeconds is 0, not -0, just after a budget runs out', () => {
  expect(getRemainingSeconds(playPaceDrill([waitSeconds(180.5)]))).toBe(0);
});
