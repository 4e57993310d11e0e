/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { generateRecords } from '../../dev/scenarios/generateRecords';
import {
  simulateVeteran,
  VETERAN_DAY_COUNT,
} from '../../dev/scenarios/veteran';
import {
  answerDrillQuestions,
  completeSession,
  createTasterRequest,
  getDailyDrillRequest,
  getPracticeContext,
  getSummary,
  leaveSession,
  openSession,
  VR_TASTER,
  VR_TRIAGE_DRILL,
} from '../../test/support/appActions';
import {
  advanceSeconds,
  createServices,
  killApp,
  launchApp,
  launchPremiumApp,
  listOutcomes,
  restartApp,
  restartAtEachKillPoint,
  suspendApp,
} from '../../test/support/testApp';
import { isDailyDrillDone } from '../modules/planning/dailyDrill';
import { listOpenSections } from '../modules/planning/practiceContext';
import { DAY_MS } from '../utils/time';

let app;

const getDailyDrill = () => app.dailyDrill.getState();
const getRequest = () => getDailyDrillRequest(app);
const isDone = (launched = app) =>
  isDailyDrillDone(getPracticeContext(launched));
const getCompletion = restarted => ({
  sessionCount: getSummary(restarted).completedSessionCount,
  isDone: isDone(restarted),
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
  const FIRST_DRILL = {
    date: '2027-03-01',
    pick: { target: { sectionId: 'VR' } },
  };

  beforeEach(async () => {
    app = await launchPremiumApp();
    await completeSession(app, VR_TASTER);
  });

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
      pick: { target: { sectionId: 'DM' } },
    });
  });

  test('the drill is not done', () => {
    expect(isDone()).toBe(false);
  });
});

test('a free user who finishes the VR taster is given another taster', async () => {
  expect(getRequest()).toMatchObject(VR_TASTER);
  await completeSession(app, VR_TASTER);
  expect(getRequest()).toMatchObject(createTasterRequest('DM'));
});

test('a completed drill is done for that day only', async () => {
  await completeSession(app, getRequest());
  expect(isDone()).toBe(true);
  await suspendUntil('2027-03-02T00:00:00+13:00');
  expect(isDone()).toBe(false);
});

test.each([
  ['ended', 4, false, 'endNow'],
  ['ended', 5, true, 'endNow'],
  ['abandoned', 9, false, 'abandon'],
])(
  'a drill that is %s with %d answers of 10 is done: %s',
  async (_, answerCount, expected, type) => {
    await openSession(app, getRequest());
    answerDrillQuestions(app, answerCount);
    app.session.dispatchEvent({ type });
    await app.waitForWrites();
    expect(isDone()).toBe(expected);
  },
);

test('a timed drill that ends in the background with no answer is not done', async () => {
  await openSession(app, { ...VR_TRIAGE_DRILL, isDailyDrill: true });
  await suspendApp(app, 3600);
  expect(getCompletion(app)).toEqual({ sessionCount: 1, isDone: false });
});

test('the day after a kill in a timed drill, the choice includes that drill', async () => {
  app = await launchPremiumApp();
  await openSession(app, VR_TRIAGE_DRILL);
  answerDrillQuestions(app, 3);
  await app.waitForWrites();
  killApp(app);
  app.services.clock.skipSeconds(DAY_MS / 1000);
  app = await restartApp(app);
  // Without that drill, VR would still be the first section with no evidence.
  expect(getDailyDrill()).toMatchObject({
    date: '2027-03-02',
    pick: { target: { sectionId: 'DM' }, reason: 'unrated' },
  });
});

describe('around midnight', () => {
  beforeEach(() => suspendUntil('2027-03-01T23:58:00+13:00'));

  test('the date turns over while the app stays open', async () => {
    await advanceSeconds(119.999);
    expect(getPracticeContext(app).today).toBe('2027-03-01');
    await advanceSeconds(0.001);
    expect(getPracticeContext(app).today).toBe('2027-03-02');
    expect(getDailyDrill().date).toBe('2027-03-02');
  });

  test('a drill offered at 23:58 and started at 00:01 is done for the new day', async () => {
    const request = getRequest();
    await advanceSeconds(180);
    await completeSession(app, request);
    expect(getSummary(app).dailyDrillDates).toEqual(['2027-03-02']);
    expect(isDone()).toBe(true);
  });

  test('a drill started before it and resumed after it is done for the day on which it ends', async () => {
    const sessionId = await openSession(app, getRequest());
    leaveSession(app);
    await advanceSeconds(180);
    expect(await completeSession(app, getRequest())).toBe(sessionId);
    expect(getSummary(app).dailyDrillDates).toEqual(['2027-03-02']);
  });
});

test('a drill done on 2 March in Auckland is still done when 2 March reaches Perth', async () => {
  await suspendUntil('2027-03-02T00:30:00+13:00');
  await completeSession(app, getRequest());
  const drill = getDailyDrill();

  setTimeZone('Australia/Perth');
  app = await restartApp(app);
  expect([getDailyDrill().date, isDone()]).toEqual(['2027-03-01', false]);

  await suspendUntil('2027-03-02T09:00:00+08:00');
  expect([getDailyDrill(), isDone()]).toEqual([drill, true]);
});

test('each perfect daily drill of the veteran moves its skill, but for one guess drill that needs no guess', async () => {
  const services = await createServices('lifetime');
  const records = await generateRecords(
    services,
    Date.now() - VETERAN_DAY_COUNT * DAY_MS,
    simulateVeteran,
  );
  app = await launchApp({ services, records: Object.entries(records) });
  const hasUnseenQuestions = () =>
    listOpenSections(getPracticeContext(app)).length > 0;
  const days = [];
  while (days.length < 24 && hasUnseenQuestions()) {
    const { skillKey } = getDailyDrill().pick.target;
    const sessionId = await completeSession(app, getRequest(), {
      accuracy: 1,
      deferRate: 0,
    });
    const { entry } = await app.progress.loadOutcome(sessionId);
    days.push({
      skillKey,
      hasMoved: entry.evidence.some(evidence => evidence.skillKey === skillKey),
    });
    await suspendApp(app, DAY_MS / 1000);
  }
  expect(days.length).toBeGreaterThan(10);
  const unmovedKeys = days
    .filter(day => !day.hasMoved)
    .map(day => day.skillKey);
  expect([[], ['guess']]).toContainEqual(unmovedKeys);
});

test('after a kill as it ends, the drill is done exactly if it is in the history', async () => {
  await openSession(app, getRequest());
  answerDrillQuestions(app, 9);
  const apps = await restartAtEachKillPoint(app, () =>
    answerDrillQuestions(app, 1),
  );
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
