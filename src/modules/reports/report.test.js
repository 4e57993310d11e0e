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
import { buildReport } from './report';

// Every question has a 60 s target, and is answered correctly in 40 s, unless its attempt says otherwise.
function buildMockReport(attemptsBySection, options) {
  return buildReport(completeMock(attemptsBySection, options));
}

function buildDrillReport(mode, attempts) {
  return buildReport(completeDrill(mode, attempts));
}

describe('scores', () => {
  const report = buildMockReport({
    VR: [{}, { outcome: 'blank' }],
    DM: [
      { kind: 'yesno', outcome: 'wrong', seconds: 20 },
      { outcome: 'wrong' },
    ],
  });

  test('give each lost mark one cause', () => {
    expect(report).toMatchObject({
      marks: 1,
      marksAvailable: 5,
      marksLostTime: 1,
      marksLostRushing: 2,
      marksLostAccuracy: 1,
    });
  });

  test('decide the next action', () => {
    expect(report.nextAction).toMatchObject({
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
    expect(buildReport(state)).toMatchObject({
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
      guessCounts: { planned: 1, workedLate: 0, unplanned: 3 },
    });
  });

  test('counts an answer that was worked late as a guess of its own kind', () => {
    const report = buildMockReport(
      { VR: [{ seconds: 3, firstAction: 'flag' }, { seconds: 90 }] },
      { durationSeconds: 100 },
    );
    expect(report).toMatchObject({
      guessRate: 0.5,
      guessCounts: { planned: 1, workedLate: 1, unplanned: 0 },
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
