// Whole drills, played as a candidate would, with every figure that follows from them.
import { gradeSession } from '../../src/modules/exam/grading';
import { buildReport } from '../../src/modules/reports/report';
import { INITIAL_SKILLS } from '../../src/modules/skills/skills';
import { createQuestions, listQuestionIds } from '../support/questionFixtures';
import {
  applySteps,
  combineSteps,
  completeDrill,
  createPracticeContext,
  leaveForSeconds,
  repeatAttempt,
  selectAnswer,
  sendTriage,
  startDrill,
  summariseSessions,
  waitSeconds,
} from '../support/sessionFixtures';

// Every question has a 60 s target, and every skill starts at 50.
const getSkills = state => summariseSessions([state]).skills;

test('a guess drill that is finished with no guess moves no skill', () => {
  const state = completeDrill('guess', repeatAttempt(10, { seconds: 30 }));
  expect(buildReport(state).marks).toBe(10);
  expect(getSkills(state)).toEqual(INITIAL_SKILLS);
});

describe('a stamina drill, all right at 1.4 times the target until the clock ends', () => {
  const state = completeDrill('stamina', repeatAttempt(20, { seconds: 84 }));

  test('has a level chart', () => {
    expect(buildReport(state).fatigueQuarters).toEqual([1, 1, 1, 1]);
  });

  test('names time as the cause', () => {
    expect(buildReport(state).nextAction).toMatchObject({
      cause: 'time',
      paperMarksLost: 6,
    });
  });

  test('raises stamina, from 15 seen questions at 100', () => {
    expect(getSkills(state).fatigue.value).toBe(57.5);
  });

  test('lowers pace, from 20 questions at 10', () => {
    expect(getSkills(state).pace.value).toBe(42);
  });
});

describe.each(['pack', 'pace'])(
  'a %s drill at 1.3 times the target, with its last answer wrong',
  mode => {
    const state = completeDrill(mode, [
      ...repeatAttempt(9, { seconds: 78 }),
      { seconds: 78, outcome: 'wrong' },
    ]);

    test('marks the three late answers for the review, and calls none of them accuracy', () => {
      expect(
        gradeSession(state).filter(result => result.isOverBudget),
      ).toMatchObject([
        { number: 8, lossCause: null },
        { number: 9, lossCause: null },
        { number: 10, lossCause: 'time' },
      ]);
    });

    test('scores 9, and counts 7 of 10 towards accuracy', () => {
      expect(buildReport(state).marks).toBe(9);
      expect(getSkills(state)['DM.accuracy'].value).toBe(52);
    });
  },
);

test('thinking with the app in the background uses up the budget', () => {
  const answerInBackground = combineSteps(
    waitSeconds(45),
    leaveForSeconds(60),
    selectAnswer('correct'),
    sendTriage('answer'),
  );
  const state = applySteps(
    startDrill('pack', createQuestions('dm', 10)),
    Array(10).fill(answerInBackground),
  );
  expect(buildReport(state).overBudgetCount).toBe(5);
});

test('ten quick right answers in a pace drill raise pace', () => {
  const state = completeDrill('pace', repeatAttempt(10, { seconds: 20 }));
  expect(getSkills(state).pace.value).toBe(55);
});

describe('a drill of repeats whose clock runs out on the second question', () => {
  const seenIds = listQuestionIds('dm', 1, 10);
  const state = completeDrill(
    'triage',
    repeatAttempt(10, { seconds: 400, isRepeat: true }),
  );

  test('counts all ten as repeats', () => {
    expect(buildReport(state)).toMatchObject({ repeatCount: 10, seenCount: 2 });
  });

  test('leaves none of them unseen', () => {
    expect([
      ...createPracticeContext({ seenIds, records: [state] }).seenIds,
    ]).toEqual(seenIds);
  });

  test('moves no skill', () => {
    expect(getSkills(state)).toEqual(INITIAL_SKILLS);
  });
});
