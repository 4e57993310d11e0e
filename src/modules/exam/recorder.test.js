import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  goToNext,
  goToQuestion,
  selectAnswer,
  selectOption,
  startMock,
  toggleFlag,
  waitSeconds,
} from '../../../test/support/sessionFixtures';

function startSection(kind) {
  return startMock([
    { questions: createQuestions('dm', 3, { kind }), durationSeconds: 600 },
  ]);
}

/** Returns the first question's response after `steps`. */
function recordResponse(steps, kind = 'single') {
  return applySteps(startSection(kind), steps).responses[0];
}

describe('firstAction', () => {
  test.each([
    ['only viewing', null, [waitSeconds(30)]],
    ['a jump from the navigator', 'skip', [goToQuestion(2)]],
    ['choosing the same question in the navigator', null, [goToQuestion(0)]],
    ['an answer', 'answer', [selectAnswer('wrong')]],
    ['an answer, then a flag', 'answer', [selectAnswer('wrong'), toggleFlag()]],
    ['an answer, then next', 'answer', [selectAnswer('wrong'), goToNext()]],
    ['a flag', 'flag', [toggleFlag()]],
    ['a flag, then an answer', 'flag', [toggleFlag(), selectAnswer('wrong')]],
    ['a flag, then next', 'flag', [toggleFlag(), goToNext()]],
    ['a flag that is removed', 'flag', [toggleFlag(), toggleFlag()]],
    ['next without an answer', 'skip', [goToNext()]],
    [
      'a skip, then an answer',
      'skip',
      [goToNext(), goToQuestion(0), selectAnswer('wrong')],
    ],
  ])('after %s, it is %s', (_, expected, steps) => {
    expect(recordResponse(steps).firstAction).toBe(expected);
  });

  test('the first of five statements counts as an answer', () => {
    expect(
      recordResponse([selectOption(0, 1), goToNext()], 'yesno').firstAction,
    ).toBe('answer');
  });

  test('next on the last question of a section counts as a skip', () => {
    const { responses } = applySteps(startSection('single'), [
      goToQuestion(2),
      goToNext(),
    ]);
    expect(responses[2].firstAction).toBe('skip');
  });

  test('its time is not changed by later actions', () => {
    const response = recordResponse([
      waitSeconds(12),
      toggleFlag(),
      waitSeconds(20),
      selectAnswer('correct'),
    ]);
    expect(response).toMatchObject({
      firstActionSeconds: 12,
      secondsSpent: 32,
    });
  });
});

describe('selection', () => {
  test('fills one slot and leaves the others unfilled', () => {
    expect(recordResponse([selectOption(2, 0)], 'yesno').answer).toEqual([
      null,
      null,
      0,
      null,
      null,
    ]);
  });

  test('one action cannot be both the most and the least appropriate', () => {
    expect(
      recordResponse([selectOption(0, 1), selectOption(1, 1)], 'multi').answer,
    ).toEqual([null, 1]);
  });

  test('a slot that the question lacks is ignored', () => {
    expect(recordResponse([selectOption(3, 1)]).answer).toBeNull();
  });

  test('several statements can have the same value', () => {
    expect(
      recordResponse([selectOption(0, 1), selectOption(1, 1)], 'yesno').answer,
    ).toEqual([1, 1, null, null, null]);
  });

  test.each([
    ['correct', true],
    ['half', false],
    ['wrong', false],
  ])('the outcome "%s" sets isCorrect to %s', (outcome, expected) => {
    expect(recordResponse([selectAnswer(outcome)], 'rating').isCorrect).toBe(
      expected,
    );
  });

  test('records the remaining time at the latest change', () => {
    const response = recordResponse([
      waitSeconds(10),
      selectOption(0, 0),
      waitSeconds(90),
      selectOption(0, 1),
    ]);
    expect(response.answeredAtRemainingSec).toBe(500);
  });

  test('selecting the same option again keeps the time of the answer', () => {
    const response = recordResponse([
      waitSeconds(10),
      selectOption(0, 0),
      waitSeconds(580),
      selectOption(0, 0),
    ]);
    expect(response.answeredAtRemainingSec).toBe(590);
  });

  test('other responses keep their identity', () => {
    const before = startSection('single');
    const after = applySteps(before, [waitSeconds(5), selectAnswer('correct')]);
    expect(
      after.responses.map(
        (response, index) => response === before.responses[index],
      ),
    ).toEqual([false, true, true]);
  });
});

describe('changedCount', () => {
  test.each([
    ['a first answer', 0, 'single', [selectOption(0, 0)]],
    [
      'the same option twice',
      0,
      'single',
      [selectOption(0, 0), selectOption(0, 0)],
    ],
    [
      'two changes',
      2,
      'single',
      [selectOption(0, 0), selectOption(0, 1), selectOption(0, 0)],
    ],
    ['filling five statements', 0, 'yesno', [selectAnswer('correct')]],
    [
      'reversing one statement',
      1,
      'yesno',
      [selectOption(3, 1), selectOption(3, 0)],
    ],
    [
      'moving an action from most to least',
      1,
      'multi',
      [selectOption(0, 1), selectOption(1, 1)],
    ],
  ])('after %s, it is %d', (_, expected, kind, steps) => {
    expect(recordResponse(steps, kind).changedCount).toBe(expected);
  });
});

test.each([
  [1, true],
  [2, false],
])('after %d toggles, flagged is %s', (toggleCount, expected) => {
  expect(recordResponse(Array(toggleCount).fill(toggleFlag())).flagged).toBe(
    expected,
  );
});

test('a response keeps what it was marked against', () => {
  expect(recordResponse([selectAnswer('half')], 'yesno')).toMatchObject({
    questionType: 'syllogism',
    key: [1, 0, 1, 1, 0],
    credit: 0.5,
    marksAvailable: 2,
    targetSeconds: 60,
  });
});
