import { computeScore } from '../../src/modules/reports/score';
import {
  completeSession,
  finishSession,
  getSessionState,
  getSummary,
  openSession,
  selectKey,
  TASTER_QUESTION_COUNT,
  VR_TASTER,
} from '../support/appActions';
import { BANK_CHANGES, createChangedContent } from '../support/changedContent';
import { installFakeTimers, launchApp, restartApp } from '../support/testApp';

let app;
let finishedOutcome;
let runningState;

// One finished and one running drill hold the same questions. The running one has answered its first.
beforeEach(async () => {
  installFakeTimers();
  app = await launchApp();
  finishedOutcome = await app.progress.loadOutcome(
    await completeSession(app, VR_TASTER, { accuracy: 1 }),
  );
  await openSession(app, VR_TASTER);
  selectKey(app);
  runningState = getSessionState(app);
  await app.waitForWrites();
});

async function updateBank(changeQuestion, questionIndex) {
  const content = createChangedContent(
    changeQuestion,
    ({ id }) => id === runningState.questions[questionIndex].id,
  );
  app = await restartApp(app, { content });
}

function finishRunningSession() {
  app.session.setScreenVisibility('question');
  finishSession(app);
  return app.progress.loadOutcome(runningState.session.id);
}

describe.each(BANK_CHANGES)(
  'after an answered question is %s',
  (_, changeQuestion) => {
    beforeEach(() => updateBank(changeQuestion, 0));

    test('nothing counts as damaged', () => {
      expect(app.services.logger.errors).toEqual([]);
    });

    test('the finished session opens as it was', async () => {
      expect(
        await app.progress.loadOutcome(finishedOutcome.session.id),
      ).toEqual(finishedOutcome);
    });

    test('the finished session has a question for each response', async () => {
      const questions = await app.progress.loadQuestions(
        finishedOutcome.session,
      );
      expect(questions.map(({ id }) => id)).toEqual(
        finishedOutcome.results.map(({ response }) => response.questionId),
      );
    });

    test('a replay gives the same report and skills', async () => {
      app.storage.records.delete('overview');
      app = await restartApp(app);
      expect(
        await app.progress.loadOutcome(finishedOutcome.session.id),
      ).toEqual(finishedOutcome);
      expect(getSummary(app)).toEqual(finishedOutcome.summaryAfter);
    });

    test('the running session keeps its responses and targets', () => {
      expect(getSessionState(app).responses).toEqual(runningState.responses);
    });

    test('the running session ends with its mark, in a report that agrees with the review', async () => {
      const { report, results } = await finishRunningSession();
      expect(report).toMatchObject({
        marks: 1,
        marksAvailable: TASTER_QUESTION_COUNT,
      });
      expect(report).toMatchObject(computeScore(results));
    });
  },
);

test('a question that is lost before it is answered costs no mark', async () => {
  await updateBank(() => [], 1);
  const { report } = await finishRunningSession();
  expect(report.marksAvailable).toBe(TASTER_QUESTION_COUNT - 1);
});
