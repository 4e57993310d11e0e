import { createQuestions } from '../../../../test/support/questionFixtures';
import {
  abandonSession,
  applySteps,
  createPracticeContext,
  selectAnswer,
  sendTriage,
  startDrill,
  startMock,
} from '../../../../test/support/sessionFixtures';
import { describeEmptyState } from './today';

const questions = createQuestions('vr-taster', 4);
const drill = startDrill('pack', questions);

function describeAfterAbandoning(state, steps) {
  const records = [applySteps(state, [...steps, abandonSession()])];
  return describeEmptyState(
    createPracticeContext({ isPremium: false, records }),
  );
}

describe('describeEmptyState', () => {
  test('is null after a set-aside free sprint with an answer', () => {
    const sprint = startMock([{ questions, durationSeconds: 60 }], {
      isFreeSprint: true,
    });
    expect(
      describeAfterAbandoning(sprint, [selectAnswer('correct')]),
    ).toBeNull();
  });

  test('is null after an abandoned drill with an answer', () => {
    expect(
      describeAfterAbandoning(drill, [
        selectAnswer('correct'),
        sendTriage('answer'),
      ]),
    ).toBeNull();
  });

  test('remains after an abandoned drill with no answer', () => {
    expect(describeAfterAbandoning(drill, [])).toBe(
      'No practice yet. Try a taster or your free sprint.',
    );
  });
});
