/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import {
  completeSession,
  endSections,
  getSummary,
  openSession,
  VR_TASTER,
} from '../../test/support/appActions';
import {
  launchApp,
  listOutcomes,
  restartApp,
  restartAtEachKillPoint,
  suspendApp,
} from '../../test/support/testApp';
import { createDailyDrillRequest } from '../modules/planning/dailyDrill';

let app;

const getDailyDrill = () => app.dailyDrill.getState();
const getRequest = () =>
  createDailyDrillRequest(getDailyDrill(), app.launcher.getPracticeContext());
const getCompletion = restarted => ({
  sessionCount: getSummary(restarted).completedSessionCount,
  isDone: restarted.dailyDrill.getState().isDone,
});

function suspendUntil(timestamp) {
  const durationMs = Date.parse(timestamp) - app.services.clock.getEpochMs();
  return suspendApp(app, durationMs / 1000);
}

// In Auckland the UTC date changes at 13:00, in the middle of the local day.
beforeEach(async () => {
  setTimeZone('Pacific/Auckland');
  jest.useFakeTimers({ now: Date.parse('2027-03-01T09:00:00+13:00') });
  app = await launchApp();
});

describe('after practice in the section that it chose', () => {
  const FIRST_DRILL = { date: '2027-03-01', target: { sectionId: 'VR' } };

  beforeEach(() => completeSession(app, VR_TASTER));

  test('the drill is the same until local midnight', async () => {
    await suspendUntil('2027-03-01T23:59:59+13:00');
    expect(getDailyDrill()).toMatchObject(FIRST_DRILL);
  });

  test('the drill is the same after a restart', async () => {
    app = await restartApp(app);
    expect(getDailyDrill()).toMatchObject(FIRST_DRILL);
  });

  test('a new drill is chosen at local midnight', async () => {
    await suspendUntil('2027-03-02T00:00:00+13:00');
    expect(getDailyDrill()).toMatchObject({
      date: '2027-03-02',
      target: { sectionId: 'DM' },
    });
  });

  test('the drill is not done', () => {
    expect(getDailyDrill().isDone).toBe(false);
  });
});

test('a completed drill is done for that day only', async () => {
  await completeSession(app, getRequest());
  expect(getDailyDrill().isDone).toBe(true);
  await suspendUntil('2027-03-02T00:00:00+13:00');
  expect(getDailyDrill().isDone).toBe(false);
});

test('an abandoned drill is not done', async () => {
  await openSession(app, getRequest());
  app.session.dispatchEvent({ type: 'abandon' });
  expect(getDailyDrill().isDone).toBe(false);
});

test('completing a drill after midnight does not complete the new one', async () => {
  await openSession(app, getRequest());
  await suspendUntil('2027-03-02T00:05:00+13:00');
  endSections(app, 1);
  expect(getDailyDrill().isDone).toBe(false);
});

test('after a kill as it ends, the drill is done exactly if it is in the history', async () => {
  await openSession(app, getRequest());
  const apps = await restartAtEachKillPoint(app, () => endSections(app, 1));
  expect(await listOutcomes(apps, getCompletion)).toEqual([
    { sessionCount: 0, isDone: false },
    { sessionCount: 1, isDone: true },
  ]);
});

test('a reset clears the completed drill with the history, wherever it is killed', async () => {
  await completeSession(app, getRequest());
  const apps = await restartAtEachKillPoint(app, app.resetAllProgress);
  expect(await listOutcomes(apps, getCompletion)).toEqual([
    { sessionCount: 1, isDone: true },
    { sessionCount: 0, isDone: false },
  ]);
});
