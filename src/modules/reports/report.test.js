import { createQuestions } from '../../../test/support/questionFixtures';
import {
  applySteps,
  completeDrill,
  completeMock,
  repeatAttempt,
  selectAnswer,
  startMock,
  waitSeconds,
} from '../../../test/support/sessionFixtures';
import { INITIAL_SKILLS } from '../skills/skills';
import { buildReport } from './report';

// Every question has a 60 s target, and is answered correctly in 40 s, unless its attempt says otherwise.
function buildMockReport(attemptsBySection, options) {
  return buildReport(completeMock(attemptsBySection, options), INITIAL_SKILLS);
}

function buildDrillReport(mode, attempts) {
  return buildReport(completeDrill(mode, attempts), INITIAL_SKILLS);
}

describe('scores', () => {
  const report = buildMockReport({
    VR: [{}, { outcome: 'blank' }],
    DM: [
      { kind: 'yesno', outcome: 'wrong', seconds: 20 },
      { outcome: 'wrong' },
    ],
  });

  test('are given for each section, in paper order', () => {
    expect(report.sectionScores).toMatchObject([
      { sectionId: 'VR', marks: 1, marksAvailable: 2, marksLostTime: 1 },
      { sectionId: 'DM', marks: 0, marksLostRushing: 2, marksLostAccuracy: 1 },
    ]);
  });

  test('decide the next action', () => {
    expect(report.nextAction.target).toEqual({
      skillKey: 'pace',
      sectionId: 'DM',
    });
  });

  test('three questions unseen at expiry are lost to time', () => {
    const state = applySteps(
      startMock([
        { questions: createQuestions('dm', 4), durationSeconds: 240 },
      ]),
      [waitSeconds(40), selectAnswer('correct'), waitSeconds(200)],
    );
    expect(buildReport(state, INITIAL_SKILLS)).toMatchObject({
      marks: 1,
      marksLostTime: 3,
    });
  });

  test('repeats earn marks and are counted as repeats', () => {
    expect(
      buildMockReport({ VR: [{}, ...repeatAttempt(2, { isRepeat: true })] }),
    ).toMatchObject({ marks: 3, repeatCount: 2 });
  });

  test('an answer after the budget of a drill keeps its mark', () => {
    expect(buildDrillReport('pack', [{}, { seconds: 100 }])).toMatchObject({
      marks: 2,
      overBudgetCount: 1,
    });
  });
});

describe('pacePoints', () => {
  const { pacePoints } = buildMockReport(
    {
      VR: [
        { targetSeconds: 60, seconds: 50 },
        { targetSeconds: 20, seconds: 12.5 },
      ],
      DM: [{ seconds: 0, outcome: 'blank' }, { seconds: 70 }],
    },
    { durationSeconds: 100 },
  );

  test('hold the cumulative time after each question', () => {
    expect(pacePoints).toMatchObject([
      { index: 0, sectionId: 'VR', cumSeconds: 50 },
      { index: 1, sectionId: 'VR', cumSeconds: 62.5 },
      { index: 2, sectionId: 'DM', cumSeconds: 62.5 },
      { index: 3, sectionId: 'DM', cumSeconds: 132.5 },
    ]);
  });

  test('the ideal line divides the time of each section in proportion to the targets', () => {
    expect(pacePoints.map(point => point.idealSeconds)).toEqual([
      75, 100, 150, 200,
    ]);
  });
});

describe('timeOverruns', () => {
  test('are the three furthest over their targets, largest first', () => {
    const { timeOverruns } = buildMockReport({
      VR: [
        { seconds: 80 },
        { seconds: 125, targetSeconds: 120 },
        { seconds: 70, targetSeconds: 20 },
        { seconds: 90 },
      ],
    });
    expect(timeOverruns.map(overrun => overrun.index)).toEqual([2, 3, 0]);
  });

  test('omit questions within their targets', () => {
    expect(
      buildMockReport({ VR: [{ seconds: 59 }, { seconds: 60 }] }).timeOverruns,
    ).toEqual([]);
  });

  test('start at one whole second over the target', () => {
    const { timeOverruns } = buildMockReport({
      VR: [{ seconds: 60.9 }, { seconds: 61 }],
    });
    expect(timeOverruns).toMatchObject([{ secondsSpent: 61 }]);
  });

  test('are numbered within their section', () => {
    const { timeOverruns } = buildMockReport({
      VR: [{}, {}],
      DM: [{}, { seconds: 100, outcome: 'wrong' }],
    });
    expect(timeOverruns).toEqual([
      {
        index: 3,
        sectionId: 'DM',
        number: 2,
        secondsSpent: 100,
        targetSeconds: 60,
        credit: 0,
      },
    ]);
  });

  test('are numbered by position in a review drill that mixes sections', () => {
    const { timeOverruns } = buildDrillReport('review', [
      { sectionId: 'VR' },
      { sectionId: 'QR', seconds: 70 },
    ]);
    expect(timeOverruns).toMatchObject([{ sectionId: 'QR', number: 2 }]);
  });

  test('use targets that include extra time', () => {
    const { timeOverruns } = buildMockReport(
      { VR: [{ seconds: 80 }, { seconds: 100 }] },
      { timeMultiplier: 1.5 },
    );
    expect(timeOverruns).toMatchObject([{ index: 1, targetSeconds: 90 }]);
  });
});

describe('quarters', () => {
  const report = buildMockReport({
    VR: [{}, {}, {}],
    DM: [{ kind: 'yesno', outcome: 'half' }, { outcome: 'wrong' }],
    SJ: [{ outcome: 'blank' }, {}, { outcome: 'wrong' }],
  });

  test('hold the mean credit, in paper order', () => {
    expect(report.fatigueQuarters).toEqual([1, 0.75, 0, 0.5]);
  });

  test('name their sections', () => {
    expect(report.quarterSectionIds).toEqual([
      ['VR'],
      ['VR', 'DM'],
      ['DM', 'SJ'],
      ['SJ'],
    ]);
  });
});

describe('guessRate', () => {
  test('is the share of guesses that were planned', () => {
    const report = buildMockReport({
      VR: [
        { seconds: 3, firstAction: 'flag' },
        ...repeatAttempt(3, { seconds: 3 }),
        {},
      ],
    });
    expect(report).toMatchObject({
      guessRate: 0.25,
      guessCount: 4,
      plannedGuessCount: 1,
    });
  });

  test('is 0 when no guess was planned', () => {
    expect(buildMockReport({ VR: [{ seconds: 3 }] }).guessRate).toBe(0);
  });

  test('is null with no guesses, and the blanks are counted', () => {
    const report = buildMockReport({
      VR: [{}, ...repeatAttempt(2, { outcome: 'blank' })],
    });
    expect(report).toMatchObject({ guessRate: null, blankCount: 2 });
  });
});

test.each([
  [29.9, 'correct', 0],
  [30, 'correct', 1],
  [60, 'wrong', 1],
  [60.1, 'correct', 0],
  [45, 'blank', 0],
])(
  '%d s of a 60 s target, ending %s, gives an onPaceCount of %d',
  (seconds, outcome, expected) => {
    expect(buildDrillReport('pace', [{ seconds, outcome }]).onPaceCount).toBe(
      expected,
    );
  },
);

test('skillChanges hold each measured skill before and after the session', () => {
  const { skillChanges } = buildDrillReport('pack', repeatAttempt(10));
  expect(skillChanges).toMatchObject(
    ['DM.accuracy', 'pace', 'triage', 'guess'].map(skillKey => ({
      before: { skillKey, value: 50, evidenceCount: 0 },
      after: { skillKey, value: 57.5, evidenceCount: 10 },
    })),
  );
});
