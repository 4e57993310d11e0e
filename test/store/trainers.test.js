import { getRightAnswer } from '../../dev/scenarios/playRound';
import { groupByStimulus } from '../../src/modules/planning/questionOrder';
import { INITIAL_TRAINER_PROGRESS } from '../../src/modules/trainers/progress';
import {
  advanceSeconds,
  installFakeTimers,
  launchApp,
  launchPremiumApp,
  restartApp,
  suspendApp,
} from '../support/testApp';

const getRound = app => app.round.getState().current;

async function submitRightAnswers(app, count) {
  for (let index = 0; index < count; index++) {
    await advanceSeconds(5);
    app.round.submitAnswer(getRightAnswer(getRound(app).item));
  }
}

async function passItem(app) {
  await advanceSeconds(5);
  app.round.submitAnswer(null);
}

async function launchRoundApp(trainerId = 'mentalMaths') {
  const app = await launchPremiumApp();
  if (trainerId === 'scanning') {
    await app.round.loadPassages();
  }
  app.round.launchRound(trainerId);
  return app;
}

async function finishRound(app) {
  await submitRightAnswers(app, 12);
  await advanceSeconds(60);
  return app;
}

beforeEach(installFakeTimers);

describe('a round', () => {
  test('ends on its deadline, after a pause between two ticks', async () => {
    const app = await launchRoundApp();
    await advanceSeconds(0.4);
    app.round.pauseRound();
    app.round.resumeRound();
    await advanceSeconds(119.6);
    expect(getRound(app).phase).toBe('ended');
  });

  test('stays paused after a time in the background', async () => {
    const app = await launchRoundApp();
    await advanceSeconds(10);
    await suspendApp(app, 600);
    await advanceSeconds(10);
    expect(getRound(app)).toMatchObject({ isPaused: true, elapsedMs: 10_000 });
  });

  test('cannot be resumed in the background', async () => {
    const app = await launchRoundApp();
    app.services.clock.setForeground(false);
    app.round.resumeRound();
    expect(getRound(app).isPaused).toBe(true);
  });

  test('ignores a change of the wall clock', async () => {
    const app = await launchRoundApp();
    app.services.clock.shiftWallClock(3600);
    await advanceSeconds(10);
    expect(getRound(app).elapsedMs).toBe(10_000);
  });

  test('pauses if its feedback is unattended', async () => {
    const app = await launchRoundApp();
    await passItem(app);
    await advanceSeconds(180);
    expect(getRound(app)).toMatchObject({ phase: 'feedback', isPaused: true });
  });

  test('plays a tap for a right answer, and a warning for a miss', async () => {
    const app = await launchRoundApp();
    await submitRightAnswers(app, 2);
    await passItem(app);
    expect(app.services.haptics.store.getState()).toMatchObject({
      tapCount: 2,
      warningCount: 1,
    });
  });

  test('of a locked trainer does not start', async () => {
    const app = await launchApp();
    expect(app.round.launchRound('syllogisms')).toBe(false);
    expect(getRound(app)).toBeNull();
  });

  test('that is left records only its scanned passages', async () => {
    const app = await launchRoundApp('scanning');
    const { passageId } = getRound(app).item;
    await submitRightAnswers(app, 1);
    app.round.closeRound();
    await advanceSeconds(120);
    expect(app.trainers.getState()).toMatchObject({
      days: [],
      records: {
        scanning: { recentRounds: [], scannedPassageIds: [passageId] },
      },
    });
  });
});

describe('a finished round', () => {
  test('is recorded once, and survives a restart', async () => {
    const app = await finishRound(await launchRoundApp());
    app.round.closeRound();
    await app.waitForWrites();
    expect((await restartApp(app)).trainers.getState()).toMatchObject({
      days: [{ date: '2027-03-01', trainerIds: ['mentalMaths'] }],
      records: { mentalMaths: { level: 2, recentRounds: [{ score: 6 }] } },
    });
  });

  test('sets the level of the next one', async () => {
    const app = await finishRound(await launchRoundApp());
    app.round.launchRound('mentalMaths');
    expect(getRound(app).startLevel).toBe(2);
  });

  test('leaves the skills, the history and the seen questions unchanged', async () => {
    const app = await launchRoundApp('scanning');
    const progress = app.progress.getState();
    await finishRound(app);
    expect(app.progress.getState()).toEqual(progress);
  });

  test('is cleared by a reset', async () => {
    const app = await finishRound(await launchRoundApp());
    await app.resetAllProgress();
    expect(app.trainers.getState()).toEqual(INITIAL_TRAINER_PROGRESS);
    expect(app.storage.records.has('trainers')).toBe(false);
  });
});

describe('scanning', () => {
  async function listServedPassageIds(app) {
    const questions = await app.content.loadSectionQuestions('VR');
    const passages = await app.round.loadPassages();
    return passages
      .map(passage => passage.id)
      .filter(id =>
        questions.some(
          ({ stimulusId, availability }) =>
            stimulusId === id && availability === 'served',
        ),
      );
  }

  /** An expired section's questions are all seen. */
  async function expireSprintSection(app) {
    await app.launcher.launchSession({ type: 'mock', kind: 'sprint' });
    app.session.setScreenVisibility('question');
    await advanceSeconds(
      app.session.getState().current.session.sections[0].durationSeconds + 10,
    );
    app.session.setScreenVisibility('hidden');
  }

  test('gives a new user no served passage', async () => {
    expect(await listServedPassageIds(await launchPremiumApp())).toEqual([]);
  });

  test('withholds the passages of a mock in progress', async () => {
    const app = await launchPremiumApp();
    await expireSprintSection(app);
    expect(await listServedPassageIds(app)).toEqual([]);
  });

  test('gains the passages of a mock once it has ended', async () => {
    const app = await launchPremiumApp();
    await app.round.loadPassages();
    await expireSprintSection(app);
    app.session.dispatchEvent({ type: 'endNow' });
    await app.waitForWrites();
    const sprint = app.content.catalogue.mocks.find(
      mock => mock.kind === 'sprint',
    );
    const questions = await app.content.loadQuestions(
      sprint.sections[0].questionIds,
    );
    expect(await listServedPassageIds(app)).toHaveLength(
      groupByStimulus(questions).length,
    );
  });
});
