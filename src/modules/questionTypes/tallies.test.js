import { createQuestions } from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  completeDrill,
  completeMock,
  repeatAttempt,
  selectAnswer,
  startDrill,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { gradeSession } from '../exam/grading';
import { tallyTypes } from './tallies';

// By default a DM question is a syllogism with a 60 s target, answered correctly in 40 s.
const tallySession = record => tallyTypes(record.session, gradeSession(record));

test('sums the credit, marks and time of each type', () => {
  const record = completeMock({
    DM: [
      { kind: 'yesno', seconds: 50 },
      { kind: 'yesno', seconds: 80, outcome: 'half' },
      { type: 'venn', outcome: 'wrong' },
    ],
  });
  expect(tallySession(record)).toEqual({
    syllogism: {
      answerCount: 2,
      credit: 1.5,
      squaredCredit: 1.25,
      marks: 3,
      marksAvailable: 4,
      seconds: 130,
      targetSeconds: 120,
      squaredOverrun: 500,
    },
    venn: expect.objectContaining({ answerCount: 1, marks: 0, seconds: 40 }),
  });
});

test.each([
  ['a quick right answer', { seconds: 20 }, 1],
  ['a rushed wrong answer', { seconds: 20, outcome: 'wrong' }, 1],
  ['a flagged answer after real work', { firstAction: 'flag' }, 1],
  ['a blank after real work', { seconds: 120, outcome: 'blank' }, 1],
  ['a lucky instant guess', { seconds: 3 }, 0],
  ['a right guess that was parked', { seconds: 20, firstAction: 'flag' }, 0],
  [
    'a wrong guess that was parked',
    { seconds: 20, firstAction: 'flag', outcome: 'wrong' },
    0,
  ],
  ['a prompt skip', { seconds: 20, outcome: 'blank' }, 0],
  ['a repeat', { isRepeat: true }, 0],
])('%s (%j) counts %d', (_, attempt, expected) => {
  const tallies = tallySession(completeMock({ DM: [attempt] }));
  expect(tallies.syllogism?.answerCount ?? 0).toBe(expected);
});

describe('after 550 s of a 600 s section on another type', () => {
  const tallyRest = attempts =>
    tallySession(
      completeMock(
        { DM: [{ type: 'venn', seconds: 550 }, ...attempts] },
        { durationSeconds: 600 },
      ),
    );

  test.each([
    ['a hurried answer', [{ seconds: 20 }], 0],
    ['a worked answer', [{ seconds: 40 }], 1],
    [
      'a question cut off within its target, and one unreached',
      [{ seconds: 55 }, {}],
      0,
    ],
    [
      'a question cut off after its target',
      [{ seconds: 55, targetSeconds: 45 }],
      1,
    ],
  ])('%s (%j) counts %d', (_, attempts, expected) => {
    expect(tallyRest(attempts).syllogism?.answerCount ?? 0).toBe(expected);
  });

  test('that one question is charged four times its target', () => {
    expect(tallyRest([]).venn.seconds).toBe(240);
  });
});

test('the type that comes first on a passage is not charged for the reading', () => {
  const question = {
    stimulusId: 'passage',
    targetSeconds: 20,
    readingSeconds: 40,
  };
  const record = completeMock({
    VR: [
      { ...question, type: 'inference', seconds: 90 },
      { ...question, type: 'detail', seconds: 30 },
    ],
  });
  const expected = { seconds: 30, targetSeconds: 20 };
  expect(tallySession(record)).toMatchObject({
    inference: expected,
    detail: expected,
  });
});

test('extra time is part of the target', () => {
  const record = completeDrill('pack', [{}], { timeMultiplier: 1.5 });
  expect(tallySession(record).syllogism.targetSeconds).toBe(90);
});

test('a right answer after a drill’s budget is slow, not wrong', () => {
  const record = completeDrill('type', repeatAttempt(2, { seconds: 90 }));
  expect(tallySession(record).syllogism).toMatchObject({
    credit: 2,
    seconds: 180,
  });
});

test('the guess drill counts nothing', () => {
  expect(
    tallySession(completeDrill('guess', repeatAttempt(3, { seconds: 30 }))),
  ).toEqual({});
});

test('an abandoned session counts nothing', () => {
  const record = applySteps(startDrill('pack', createQuestions('dm', 2)), [
    waitSeconds(40),
    selectAnswer('correct'),
    abandonSession(),
  ]);
  expect(tallySession(record)).toEqual({});
});
