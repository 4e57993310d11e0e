import { createQuestions } from '../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  combineSteps,
  completeMock,
  endSessionNow,
  selectAnswer,
  sendTriage,
  startDrill,
} from '../../../test/support/sessionFixtures';
import { buildHistoryEntry } from './historyEntry';

test('an entry holds the score of each section, in paper order', () => {
  const state = completeMock({
    VR: [{}, { outcome: 'blank' }],
    DM: [{ kind: 'yesno', outcome: 'wrong', seconds: 20 }],
  });
  expect(buildHistoryEntry(state)).toMatchObject({
    questionCount: 3,
    secondsSpent: 100,
    sectionScores: [
      { sectionId: 'VR', marks: 1, marksAvailable: 2, marksLostTime: 1 },
      { sectionId: 'DM', marks: 0, marksAvailable: 2, marksLostRushing: 2 },
    ],
  });
});

describe('completesDailyDrill, for ten questions', () => {
  const submitAnswer = combineSteps(
    selectAnswer('wrong'),
    sendTriage('answer'),
  );

  test.each([
    ['a daily drill ended after five answers', true, true, 5, endSessionNow()],
    ['a daily drill ended after four answers', false, true, 4, endSessionNow()],
    [
      'a daily drill abandoned after nine answers',
      false,
      true,
      9,
      abandonSession(),
    ],
    [
      'another drill ended after nine answers',
      false,
      false,
      9,
      endSessionNow(),
    ],
  ])('for %s, is %s', (_, expected, isDailyDrill, answerCount, lastStep) => {
    const state = applySteps(
      startDrill('pack', createQuestions('dm', 10), { isDailyDrill }),
      [...Array(answerCount).fill(submitAnswer), lastStep],
    );
    expect(buildHistoryEntry(state).completesDailyDrill).toBe(expected);
  });
});
