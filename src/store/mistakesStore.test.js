import {
  answerDrillQuestions,
  completeSession,
  finishSession,
  FULL_MOCK,
  getSummary,
  getTaster,
  leaveSession,
  openSession,
  selectOption,
  SPRINT,
  TASTER_QUESTION_COUNT,
  VR_TASTER,
} from '../../test/support/appActions';
import {
  createApp,
  installFakeTimers,
  killApp,
  launchApp,
  launchPremiumApp,
  restartApp,
  suspendApp,
} from '../../test/support/testApp';
import { bundledContent, CATALOGUE } from '../content';
import { getKey } from '../modules/exam/marking';
import { listDueMistakes } from '../modules/mistakes/dueMistakes';

const getList = app => app.mistakes.getState();
const countDue = app => listDueMistakes(getList(app)).length;
const skipDays = (app, dayCount) => suspendApp(app, dayCount * 24 * 60 * 60);

/** Displays every question of the VR taster, and leaves it blank. Resolves to the session's id. */
async function missTaster(app) {
  const sessionId = await openSession(app, VR_TASTER);
  finishSession(app);
  await app.waitForWrites();
  return sessionId;
}

/** Answers today's redos correctly. Resolves to their outcomes. */
async function redoDueQuestions(app) {
  const queue = await app.mistakes.loadRedoQueue();
  const outcomes = queue.map(item =>
    app.mistakes.recordRedo(item, getKey(item.question)),
  );
  await app.waitForWrites();
  return outcomes;
}

beforeEach(installFakeTimers);

describe('a day after a free user misses a whole taster', () => {
  let app;
  let sessionId;

  beforeEach(async () => {
    app = await launchApp();
    sessionId = await missTaster(app);
    await skipDays(app, 1);
  });

  test('ten questions are due', () => {
    expect(countDue(app)).toBe(10);
  });

  test('the rest are not due once those are redone, even after a restart', async () => {
    await redoDueQuestions(app);
    expect(countDue(await restartApp(app))).toBe(0);
  });

  test('the rest are due on the next day', async () => {
    await redoDueQuestions(app);
    await skipDays(app, 1);
    expect(countDue(app)).toBe(TASTER_QUESTION_COUNT - 10);
  });

  test('redos change no skill, and nothing else in the summary', async () => {
    const summary = getSummary(app);
    await redoDueQuestions(app);
    expect(getSummary(await restartApp(app))).toEqual(summary);
  });

  test('a redo with no answer is not right', async () => {
    const [item] = await app.mistakes.loadRedoQueue();
    expect(app.mistakes.recordRedo(item, null)).toBe('restarted');
  });

  test('a redo replays no other question', async () => {
    const [item, otherItem] = await app.mistakes.loadRedoQueue();
    app.mistakes.recordRedo(item, null);
    expect(getList(app).mistakes).toContain(otherItem.mistake);
  });

  test('deleting the session keeps only a saved question', async () => {
    const [saved] = getList(app).mistakes;
    app.mistakes.setSaved(saved, true);
    await redoDueQuestions(app);
    await app.progress.deleteSession(sessionId);
    expect(getList(app).mistakes).toMatchObject([
      { questionId: saved.questionId },
    ]);
  });

  test('a reset empties the list and the notes', async () => {
    app.mistakes.setSaved(getList(app).mistakes[0], true);
    await app.resetAllProgress();
    const { mistakes, notes } = getList(app);
    expect({ mistakes, notes }).toEqual({ mistakes: [], notes: {} });
  });

  test('the questions of a paused drill are withheld', async () => {
    await openSession(app, VR_TASTER);
    answerDrillQuestions(app, 1);
    leaveSession(app);
    expect(getList(app)).toMatchObject({
      mistakes: [],
      withheldCount: TASTER_QUESTION_COUNT,
    });
  });

  test('questions that an update retires leave the list', async () => {
    const packs = CATALOGUE.packs.map(pack =>
      pack === getTaster('VR')
        ? { ...pack, questionIds: pack.questionIds.slice(0, 3) }
        : pack,
    );
    const updated = await restartApp(app, {
      content: { ...bundledContent, catalogue: { ...CATALOGUE, packs } },
    });
    expect(getList(updated).mistakes).toHaveLength(3);
  });

  test('launch does not wait for the list', async () => {
    const launching = await createApp({
      services: app.services,
      records: killApp(app),
    });
    await launching.loadStores();
    expect(getList(launching).isLoaded).toBe(false);
  });

  test('damaged notes lose the redos, but not the mistakes', async () => {
    await redoDueQuestions(app);
    const records = killApp(app).set('questionNotes', '{');
    expect(countDue(await restartApp(app, { records }))).toBe(10);
  });
});

test('a mistake made while the clock was a year ahead is due once it is corrected', async () => {
  const app = await launchApp();
  const yearSeconds = 365 * 24 * 60 * 60;
  app.services.clock.shiftWallClock(yearSeconds);
  await missTaster(app);
  app.services.clock.shiftWallClock(-yearSeconds);
  await skipDays(app, 1);
  expect(await redoDueQuestions(app)).toEqual(Array(10).fill('advanced'));
});

test('a free user can redo the questions of the free sprint', async () => {
  const app = await launchApp();
  await openSession(app, SPRINT);
  finishSession(app);
  await app.waitForWrites();
  // Only the first question of each section was displayed.
  expect(getList(app).mistakes).toHaveLength(4);
});

test('a free sprint that is set aside adds nothing, since it can be resumed', async () => {
  const app = await launchApp();
  await openSession(app, SPRINT);
  selectOption(app, 0);
  app.session.dispatchEvent({ type: 'next' });
  leaveSession(app);
  await completeSession(app, VR_TASTER, { accuracy: 1, deferRate: 0 });
  expect(getSummary(app).abandonedFreeSprintId).not.toBeNull();
  expect(getList(app).mistakes).toEqual([]);
});

test('when Premium lapses, its questions are locked', async () => {
  const app = await launchPremiumApp();
  await openSession(app, FULL_MOCK);
  finishSession(app);
  await app.waitForWrites();
  app.services.billing.setAccountPlan(null);
  await skipDays(app, 1);
  expect(getList(app)).toMatchObject({ mistakes: [], lockedCount: 4 });
});
