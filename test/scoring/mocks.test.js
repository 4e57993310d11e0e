// Whole papers, played as a candidate would, with every figure that follows from them.
import { mapValues, range } from 'es-toolkit';
import { gradeSession } from '../../src/modules/exam/grading';
import {
  canReadAsAhead,
  findWorstPoint,
} from '../../src/modules/reports/pacing';
import { buildReport } from '../../src/modules/reports/report';
import { measureEvidence } from '../../src/modules/skills/evidence';
import { getReadiness } from '../../src/modules/skills/readiness';
import { createQuestions } from '../support/questionFixtures';
import {
  applySteps,
  combineSteps,
  completeMock,
  endClosingReview,
  endSection,
  goToNext,
  goToQuestion,
  repeatAttempt,
  selectAnswer,
  selectOption,
  setVisibility,
  startMock,
  summariseSessions,
  toggleFlag,
  waitSeconds,
} from '../support/sessionFixtures';

const answerAfter = (seconds, outcome = 'correct') =>
  combineSteps(waitSeconds(seconds), selectAnswer(outcome), goToNext());

/** Plays a sprint's VR section: three passages of four questions, with 30 s targets, in six minutes. */
function playVerbalSection(steps) {
  const questions = createQuestions('vr', 12, {
    sectionId: 'VR',
    questionsPerStimulus: 4,
    targetSeconds: 30,
  });
  return applySteps(startMock([{ questions, durationSeconds: 360 }]), [
    ...steps,
    endSection(0),
    endClosingReview(),
  ]);
}

describe.each([
  ['guessing quickly and then flagging', [selectAnswer('wrong'), toggleFlag()]],
  ['flagging and then guessing quickly', [toggleFlag(), selectAnswer('wrong')]],
])('%s, for a whole passage', (_, taps) => {
  const parkQuestion = combineSteps(waitSeconds(2), ...taps, goToNext());
  const state = playVerbalSection([
    ...Array(4).fill(parkQuestion),
    ...Array(8).fill(answerAfter(30)),
  ]);

  test('is planned', () => {
    expect(buildReport(state)).toMatchObject({
      guessRate: 1,
      marksLostRushing: 4,
      plannedLostRushing: 4,
    });
  });

  test('does not lead to the pace drill', () => {
    expect(buildReport(state).nextAction).toMatchObject({
      cause: 'parked',
      skillKey: 'VR.accuracy',
    });
  });

  test.each(['pace', 'triage', 'guess'])('scores 100 for %s', skillKey => {
    expect(measureEvidence(state)).toContainEqual(
      expect.objectContaining({ skillKey, rawValue: 100 }),
    );
  });
});

describe('196 of 196, using all but seconds of each section', () => {
  // Every section has 1,200 s, of which its questions take 1,190.
  const paper = mapValues(
    { VR: 44, DM: 35, QR: 36, SJ: 69 },
    (count, sectionId) =>
      range(count).map(index => ({
        kind: sectionId === 'DM' && index < 12 ? 'yesno' : 'single',
        targetSeconds: 1200 / count,
        seconds: 1190 / count,
      })),
  );
  const state = completeMock(paper, { type: 'full', durationSeconds: 1200 });

  test('has answers that were worked late, and no other guess', () => {
    expect(buildReport(state)).toMatchObject({
      marks: 196,
      guessCounts: { planned: 0, unplanned: 0, workedLate: 5 + 4 + 4 + 7 },
    });
  });

  test('does not move the guess skill', () => {
    expect(summariseSessions([state]).skills.guess.evidenceCount).toBe(0);
  });

  test('names no cause to work on', () => {
    expect(buildReport(state).nextAction).toBeNull();
  });

  test('is short of "Ready" for lack of evidence, not for a weakness', () => {
    expect(getReadiness(summariseSessions([state]))).toMatchObject({
      band: 'close',
      needsOnlyEvidence: true,
    });
  });
});

test('parking VR 1, finishing with 2:53 left and returning to it for two minutes is ahead throughout', () => {
  const state = playVerbalSection([
    toggleFlag(),
    goToNext(),
    ...Array(11).fill(answerAfter(17)),
    goToQuestion(0),
    answerAfter(120),
  ]);
  const [pacing] = buildReport(state).pacing;
  expect(canReadAsAhead(pacing)).toBe(true);
  expect(findWorstPoint(pacing).secondsBehind).toBe(-30);
});

test('VR that expires with 7 of 12 unreached ran out of time', () => {
  const state = playVerbalSection([
    ...Array(4).fill(answerAfter(20)),
    setVisibility('overview'),
    waitSeconds(280),
  ]);
  const [pacing] = buildReport(state).pacing;
  expect(pacing).toMatchObject({ ranOutOfTime: true, usedSeconds: 360 });
  expect(
    pacing.pacePoints.filter(point => point.status === 'unreached'),
  ).toHaveLength(7);
});

test('the next action does not name SJ when it lost most marks but is the best section by share', () => {
  const loseMarks = (lostCount, questionCount) => [
    ...repeatAttempt(lostCount, { outcome: 'wrong' }),
    ...repeatAttempt(questionCount - lostCount),
  ];
  const state = completeMock(
    {
      VR: loseMarks(11, 44),
      DM: loseMarks(12, 35),
      QR: loseMarks(9, 36),
      SJ: loseMarks(14, 69),
    },
    { type: 'full' },
  );
  expect(buildReport(state).nextAction.skillKey).toBe('DM.accuracy');
});

test('a cause that is all in one section gives the same figure for the paper and the section', () => {
  const state = completeMock({
    VR: repeatAttempt(16, { outcome: 'blank' }),
    DM: [{}],
  });
  expect(buildReport(state).nextAction).toMatchObject({
    paperMarksLost: 16,
    sectionMarksLost: 16,
  });
});

test('three right statements of five earn nothing, and the two blanks stay identifiable', () => {
  const state = applySteps(
    startMock([
      {
        questions: createQuestions('dm', 1, { kind: 'yesno' }),
        durationSeconds: 600,
      },
    ]),
    [selectOption(0, 1), selectOption(1, 0), selectOption(3, 1), endSection(0)],
  );
  expect(gradeSession(state)).toMatchObject([
    { marks: 0, response: { answer: [1, 0, null, 1, null] } },
  ]);
});

test('a first session ever, however poor, has no falling trend', () => {
  const attempts = repeatAttempt(30, { outcome: 'wrong' });
  const state = completeMock(
    { VR: attempts, DM: attempts, QR: attempts, SJ: attempts },
    { type: 'full' },
  );
  expect(getReadiness(summariseSessions([state]))).toMatchObject({
    band: 'building',
    trend: 'flat',
    hasEarlierBand: false,
  });
});
