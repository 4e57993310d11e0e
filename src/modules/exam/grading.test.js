import { createQuestions } from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  completeDrill,
  completeMock,
  endSection,
  endSessionNow,
  goToNext,
  selectAnswer,
  selectOption,
  setVisibility,
  startDrill,
  startMock,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { gradeSession } from './grading';
import { getRemainingSeconds } from './timing';

/** Grades one attempt at a question with a 60 s target, well before the final 10%. */
function gradeAttempt(attempt, options) {
  return gradeSession(completeMock({ DM: [attempt] }, options))[0];
}

/** Grades the only question, with a 60 s target, of a 600 s section. */
function gradeSteps(steps, kind = 'single') {
  const state = startMock([
    { questions: createQuestions('dm', 1, { kind }), durationSeconds: 600 },
  ]);
  return gradeSession(applySteps(state, steps))[0];
}

describe('loss cause, for a 60 s target', () => {
  test.each([
    ['correct', 2, null],
    ['correct', 200, null],
    ['blank', 0, 'time'],
    ['blank', 45, 'time'],
    ['wrong', 20, 'rushing'],
    ['wrong', 29.999, 'rushing'],
    ['wrong', 30, 'accuracy'],
    ['wrong', 200, 'accuracy'],
    ['half', 20, 'rushing'],
    ['half', 45, 'accuracy'],
  ])('"%s" after %d s is %s', (outcome, seconds, expected) => {
    expect(gradeAttempt({ kind: 'rating', outcome, seconds }).lossCause).toBe(
      expected,
    );
  });
});

describe('the final 10% of a 600 s section', () => {
  test.each([
    [539.999, { lossCause: 'accuracy', guessKind: null }],
    [540, { lossCause: 'time', guessKind: 'workedLate' }],
    [599.9, { lossCause: 'time', guessKind: 'workedLate' }],
  ])('a wrong answer at %d s is %j', (seconds, expected) => {
    expect(
      gradeSteps([waitSeconds(seconds), selectAnswer('wrong')]),
    ).toMatchObject(expected);
  });

  test('time takes precedence over rushing', () => {
    const result = gradeSteps([
      setVisibility('overview'),
      setVisibility('question', 570),
      waitSeconds(2),
      selectAnswer('wrong'),
    ]);
    expect(result).toMatchObject({
      lossCause: 'time',
      response: { secondsSpent: 2 },
    });
  });

  test('a correct answer keeps its mark', () => {
    expect(
      gradeSteps([waitSeconds(590), selectAnswer('correct')]),
    ).toMatchObject({ marks: 1, lossCause: null });
  });

  test('the latest answer decides', () => {
    const result = gradeSteps([
      waitSeconds(40),
      selectAnswer('correct'),
      waitSeconds(550),
      selectAnswer('wrong'),
    ]);
    expect(result.lossCause).toBe('time');
  });

  test('an earlier answer is unaffected when the section expires', () => {
    const result = gradeSteps([
      waitSeconds(40),
      selectAnswer('wrong'),
      waitSeconds(600),
    ]);
    expect(result).toMatchObject({ lossCause: 'accuracy', guessKind: null });
  });
});

test('each section has its own final 10%', () => {
  const state = startMock([
    {
      questions: createQuestions('vr', 1, { sectionId: 'VR' }),
      durationSeconds: 100,
    },
    { questions: createQuestions('dm', 1), durationSeconds: 600 },
  ]);
  const answeredWith50SecondsLeft = applySteps(state, [
    waitSeconds(50),
    selectAnswer('wrong'),
    endSection(0),
    waitSeconds(550),
    selectAnswer('wrong'),
  ]);
  expect(
    gradeSession(answeredWith50SecondsLeft).map(result => result.lossCause),
  ).toEqual(['accuracy', 'time']);
});

test.each([
  ['guess', 'time'],
  ['pack', 'accuracy'],
  ['type', 'accuracy'],
  ['review', 'accuracy'],
  ['pace', 'accuracy'],
  ['triage', 'accuracy'],
  ['stamina', 'accuracy'],
])(
  'a wrong answer in the last second of a %s drill is lost to %s',
  (mode, expected) => {
    const drill = startDrill(mode, createQuestions('dm', 1));
    const state = applySteps(drill, [
      waitSeconds(getRemainingSeconds(drill) - 1),
      selectAnswer('wrong'),
    ]);
    expect(gradeSession(state)[0].lossCause).toBe(expected);
  },
);

test('a partly filled answer is marked as it stands', () => {
  const fourRightStatements = [1, 0, 1, 1].map((value, slot) =>
    selectOption(slot, value),
  );
  expect(
    gradeSteps([waitSeconds(40), ...fourRightStatements], 'yesno'),
  ).toMatchObject({
    outcome: 'half',
    credit: 0.5,
    marks: 1,
    marksAvailable: 2,
    lossCause: 'accuracy',
  });
});

describe('extra time, for a 60 s target', () => {
  test.each([
    [1.25, 37, 'rushing'],
    [1.25, 37.5, 'accuracy'],
    [1.5, 44, 'rushing'],
    [1.5, 45, 'accuracy'],
  ])(
    'at ×%d, a wrong answer after %d s is lost to %s',
    (timeMultiplier, seconds, expected) => {
      expect(
        gradeAttempt({ outcome: 'wrong', seconds }, { timeMultiplier })
          .lossCause,
      ).toBe(expected);
    },
  );
});

describe('an answer after the 60 s budget of a drill', () => {
  const gradeLateAnswer = outcome =>
    gradeSession(completeDrill('pack', [{ seconds: 78, outcome }]))[0];

  test('keeps its mark, and is marked as over the budget', () => {
    expect(gradeLateAnswer('correct')).toMatchObject({
      marks: 1,
      isOverBudget: true,
    });
  });

  test('is lost to time if it is wrong', () => {
    expect(gradeLateAnswer('wrong').lossCause).toBe('time');
  });
});

test.each([
  ['ended now', endSessionNow()],
  ['abandoned', abandonSession()],
])(
  'a session that is %s marks the displayed questions, blanks included',
  (_, step) => {
    const state = applySteps(
      startMock([
        { questions: createQuestions('dm', 5), durationSeconds: 600 },
      ]),
      [selectAnswer('correct'), goToNext(), step],
    );
    expect(gradeSession(state).map(result => result.outcome)).toEqual([
      'right',
      'blank',
    ]);
  },
);
