import {
  completeSession,
  FULL_MOCK,
  getDailyDrillRequest,
  getSummary,
  leaveSession,
  openSession,
  SPRINT,
  VR_TASTER,
} from '../../test/support/appActions';
import {
  advanceDays,
  completeDay,
  completeTask,
  findTask,
  getItems,
  getTasks,
  playRounds,
  redoMistakes,
} from '../../test/support/planActions';
import {
  createApp,
  installFakeTimers,
  killApp,
  launchApp,
  launchPremiumApp,
  restartApp,
  suspendApp,
} from '../../test/support/testApp';
import { createTestStorage, failCall } from '../../test/support/testStorage';
import { createNextActionRequest } from '../modules/planning/requests';
import { sumMinutes } from '../modules/studyPlan/planItems';

let app;

const listKinds = () => getItems(app).map(({ kind }) => kind);
const listDoneFlags = () => getTasks(app).map(({ isDone }) => isDone);

// Each test starts on a Monday, with no test date.
beforeEach(async () => {
  installFakeTimers();
  app = await launchPremiumApp();
});

describe('on the first day', () => {
  test('the list is the daily drill and a sprint', () => {
    expect(getItems(app)).toMatchObject([
      { kind: 'dailyDrill' },
      { request: SPRINT },
    ]);
  });

  test('a sprint in progress is active, and not done', async () => {
    await openSession(app, SPRINT);
    leaveSession(app);
    expect(findTask(app, 'paper')).toMatchObject({
      isActive: true,
      isDone: false,
    });
  });

  test('a sprint that is ended at its first question is not done', async () => {
    await openSession(app, SPRINT);
    await completeSession(app, VR_TASTER);
    expect(findTask(app, 'paper').isDone).toBe(false);
  });

  test('the same drill, started from Practice, ticks the daily drill', async () => {
    await completeSession(app, {
      ...getDailyDrillRequest(app),
      isDailyDrill: false,
    });
    expect(findTask(app, 'dailyDrill').isDone).toBe(true);
  });

  test('a full mock takes the place of the planned sprint', async () => {
    await completeSession(app, FULL_MOCK);
    expect(findTask(app, 'paper')).toMatchObject({
      request: FULL_MOCK,
      isDone: true,
    });
  });

  test('the report’s next action joins the list', async () => {
    const { report } = await app.progress.loadOutcome(
      await completeSession(app, SPRINT),
    );
    expect(getItems(app)[2].action).toEqual(report.nextAction);
  });

  test('the next action, started from the report, is ticked', async () => {
    await completeSession(app, SPRINT);
    await completeSession(
      app,
      createNextActionRequest(
        getSummary(app).latestMock.nextAction,
        app.practice.getState(),
      ),
    );
    expect(findTask(app, 'nextAction').isDone).toBe(true);
  });

  test('deleting the mock removes its next action', async () => {
    await app.progress.deleteSession(await completeSession(app, SPRINT));
    expect(listKinds()).toEqual(['dailyDrill', 'paper']);
  });

  test('a sprint left open overnight is not followed by another', async () => {
    await suspendApp(app, 12 * 3600);
    await openSession(app, SPRINT);
    leaveSession(app);
    await advanceDays(app);
    expect(listKinds()).not.toContain('paper');
  });
});

describe('on the second day', () => {
  beforeEach(async () => {
    await completeDay(app, { accuracy: 0.4 });
    await advanceDays(app);
  });

  test('the list is the daily drill, the due mistakes and a trainer', () => {
    expect(listKinds()).toEqual(['dailyDrill', 'redo', 'trainer']);
  });

  test.each([0, 1, 2])(
    'completing item %d ticks it alone, and changes no item',
    async index => {
      const items = getItems(app);
      await completeTask(app, getTasks(app)[index]);
      expect(getItems(app)).toEqual(items);
      expect(listDoneFlags()).toEqual(items.map((_, other) => other === index));
    },
  );

  test('one round of three is progress, and not done', async () => {
    await playRounds(app, findTask(app, 'trainer').item.trainerId, 1);
    expect(findTask(app, 'trainer')).toMatchObject({
      doneCount: 1,
      isDone: false,
    });
  });

  test('a restart shows the ticks before the mistakes are loaded', async () => {
    await completeDay(app);
    await app.waitForWrites();
    app = await createApp({ services: app.services, records: killApp(app) });
    await app.loadStores();
    expect(listDoneFlags()).toEqual([true, true, true]);
  });

  test('loading the mistakes replaces neither the tasks nor the practice context', async () => {
    await app.waitForWrites();
    app = await createApp({ services: app.services, records: killApp(app) });
    await app.loadStores();
    const { tasks, inputs } = app.studyPlan.getState();

    await app.mistakes.loadMistakes();

    expect(getTasks(app)).toBe(tasks);
    expect(app.practice.getState()).toBe(inputs.context);
  });

  test('the next day’s first launch has its final list before the mistakes are loaded', async () => {
    await completeDay(app, { accuracy: 0.4 });
    await app.waitForWrites();
    const records = killApp(app);
    app.services.clock.skipSeconds(24 * 3600);
    app = await createApp({ services: app.services, records });
    await app.loadStores();
    const provisionalItems = getItems(app);

    await app.mistakes.loadMistakes();

    expect(listKinds()).toContain('redo');
    expect(provisionalItems).toEqual(getItems(app));
  });

  test('fewer minutes shorten the rest of the day, and keep what is done', async () => {
    await completeTask(app, getTasks(app)[0]);
    app.settings.updateSettings({ minutesPerDay: 20 });
    expect(sumMinutes(getItems(app))).toBeLessThanOrEqual(20);
    expect(findTask(app, 'dailyDrill').isDone).toBe(true);
  });

  test('missed days add nothing to the next list', async () => {
    const items = getItems(app);
    await advanceDays(app, 2);
    expect(getItems(app)).toEqual(items);
  });

  test('a day of redos is remembered after the same questions are redone', async () => {
    await redoMistakes(app, 2);
    await advanceDays(app, 7);
    await redoMistakes(app, 10);
    await app.waitForWrites();
    app = await restartApp(app);
    expect(app.studyPlan.redoDays.getState()).toEqual([
      { date: '2027-03-02', count: 2 },
      { date: '2027-03-09', count: 10 },
    ]);
  });

  test('a reset gives a newcomer’s list, and clears the days of redos', async () => {
    await completeDay(app);
    await app.resetAllProgress();
    expect([listKinds(), app.studyPlan.redoDays.getState()]).toEqual([
      ['dailyDrill', 'paper'],
      [],
    ]);
  });
});

test('losing Premium removes a planned full mock', async () => {
  await completeDay(app);
  await advanceDays(app, 5);
  expect(findTask(app, 'paper').request.kind).toBe('full');

  app.services.billing.setAccountPlan(null);
  await suspendApp(app);

  expect(listKinds()).toEqual(['dailyDrill', 'redo', 'trainer']);
});

test('the day is planned even if the mistakes cannot be read', async () => {
  const storage = createTestStorage();
  storage.beforeRead = keys => keys.includes('questionNotes') && failCall();
  app = await launchApp({ storage });
  expect(listKinds()).toEqual(['dailyDrill', 'paper']);
});
