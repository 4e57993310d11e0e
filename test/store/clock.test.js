import {
  endSections,
  getSecondsLeft,
  getSession,
  getSessionState,
  getSummary,
  openSession,
  selectOption,
  SPRINT,
} from '../support/appActions';
import {
  advanceSeconds,
  installFakeTimers,
  killApp,
  launchApp,
  restartApp,
  suspendApp,
} from '../support/testApp';

const VR_SECONDS = 6 * 60;
const DM_SECONDS = 10 * 60;
const HOUR_SECONDS = 3600;

let app;
let clock;

const getFirstResponse = () => getSessionState(app).responses[0];

/** Kills the app, changes the wall clock by `seconds`, and resumes the mock. */
async function resumeAfterKill(seconds) {
  await app.waitForWrites();
  killApp(app);
  clock.shiftWallClock(seconds);
  app = await restartApp(app);
  app.session.setScreenVisibility('question');
}

beforeEach(async () => {
  installFakeTimers();
  app = await launchApp();
  clock = app.services.clock;
  await openSession(app, SPRINT);
});

describe('setting the clock back', () => {
  test('in the middle of a section gains no time', async () => {
    await advanceSeconds(30.5);
    clock.shiftWallClock(-HOUR_SECONDS);
    await advanceSeconds(9.5);
    expect(getSecondsLeft(app)).toBe(VR_SECONDS - 40);
  });

  test('in the middle of a section does not change the question time', async () => {
    await advanceSeconds(30.5);
    clock.shiftWallClock(-HOUR_SECONDS);
    await advanceSeconds(9.5);
    expect(getFirstResponse().secondsSpent).toBe(40);
  });

  test.each([45, HOUR_SECONDS])(
    'by %d s in the background still charges the 60 s away',
    seconds => {
      clock.setForeground(false);
      clock.skipSeconds(60);
      clock.shiftWallClock(-seconds);
      clock.setForeground(true);
      expect(getSecondsLeft(app)).toBe(VR_SECONDS - 60);
    },
  );

  test('after a sleep that paused the monotonic clock leaves the last time shown', async () => {
    await advanceSeconds(30);
    clock.setForeground(false);
    clock.shiftWallClock(60 - HOUR_SECONDS);
    clock.setForeground(true);
    expect(getSecondsLeft(app)).toBe(VR_SECONDS - 30);
  });

  test('after a kill in the background leaves the last time shown', async () => {
    await advanceSeconds(33);
    clock.setForeground(false);
    await resumeAfterKill(-HOUR_SECONDS);
    expect(getSecondsLeft(app)).toBe(VR_SECONDS - 33);
  });

  test('after a crash leaves the time of the last 5 s checkpoint', async () => {
    await advanceSeconds(34);
    await resumeAfterKill(-HOUR_SECONDS);
    expect(getSecondsLeft(app)).toBe(VR_SECONDS - 30);
  });

  test('is stored at once, so the time of a later kill is charged', async () => {
    clock.shiftWallClock(-3);
    await advanceSeconds(1);
    await resumeAfterKill(20);
    expect(getSecondsLeft(app)).toBe(VR_SECONDS - 21);
  });

  test('between sections gives the next one exactly its own time', async () => {
    await advanceSeconds(VR_SECONDS);
    clock.shiftWallClock(-HOUR_SECONDS);
    app.session.dispatchEvent({ type: 'endClosingReview' });
    await advanceSeconds(1);
    expect(getSecondsLeft(app)).toBe(DM_SECONDS - 1);
  });

  test('after a kill does not reopen an expired section', async () => {
    await advanceSeconds(2);
    selectOption(app, 0);
    await advanceSeconds(VR_SECONDS - 2);
    await resumeAfterKill(-HOUR_SECONDS);
    selectOption(app, 1);
    expect(getFirstResponse().answer).toEqual([0]);
  });

  test('before the free sprint is reopened leaves the last time shown', async () => {
    await advanceSeconds(33);
    app.session.dispatchEvent({ type: 'abandon' });
    await app.waitForWrites();
    clock.shiftWallClock(-HOUR_SECONDS);
    await openSession(app, SPRINT);
    expect(getSecondsLeft(app)).toBe(VR_SECONDS - 33);
  });
});

describe.each([
  ['a year forward', 365 * 24 * HOUR_SECONDS],
  ['an hour forward', HOUR_SECONDS],
  ['an hour back', -HOUR_SECONDS],
])('setting the clock %s with a question on screen', (_, shiftSeconds) => {
  /** Spends 100 s on the first question, 70 of them under the wrong clock. */
  async function playUnderShiftedClock(seconds) {
    await advanceSeconds(10);
    app.services.clock.shiftWallClock(seconds);
    await advanceSeconds(70);
    selectOption(app, 1);
    app.services.clock.shiftWallClock(-seconds);
    await advanceSeconds(20);
  }

  async function finishAndObserve() {
    endSections(app, 4);
    await app.waitForWrites();
    const { startedAt, endedAt, endedOn } = getSession(app);
    return {
      dates: [startedAt, endedAt, endedOn, app.today.getState()],
      skills: getSummary(app).skills,
      seenLog: app.progress.getState().seenLog,
      dailyDrill: app.dailyDrill.getState(),
    };
  }

  test('and correcting it changes neither the time left nor the time spent', async () => {
    await playUnderShiftedClock(shiftSeconds);
    expect(getSecondsLeft(app)).toBe(VR_SECONDS - 100);
    expect(getFirstResponse().secondsSpent).toBe(100);
  });

  test('and correcting it changes no date and no skill', async () => {
    await playUnderShiftedClock(shiftSeconds);
    await advanceSeconds(60);
    const actual = await finishAndObserve();

    installFakeTimers();
    app = await launchApp();
    await openSession(app, SPRINT);
    await playUnderShiftedClock(0);
    await advanceSeconds(60);
    expect(actual).toEqual(await finishAndObserve());
  });

  test('takes no time off the section after a kill', async () => {
    clock.shiftWallClock(shiftSeconds);
    await advanceSeconds(1);
    await resumeAfterKill(0);
    expect(getSecondsLeft(app)).toBe(VR_SECONDS - 1);
  });
});

describe('in the foreground', () => {
  test('the section closes exactly at its deadline', async () => {
    await advanceSeconds(0.4);
    selectOption(app, 1);
    await advanceSeconds(VR_SECONDS - 0.401);
    expect(getSession(app).phase).toBe('questions');
    await advanceSeconds(0.001);
    expect(getSession(app).phase).toBe('closingReview');
  });

  test('expiry plays one warning haptic', async () => {
    await advanceSeconds(VR_SECONDS + 10);
    expect(app.services.haptics.store.getState().warningCount).toBe(1);
  });
});

describe.each([
  ['in the background', seconds => suspendApp(app, seconds)],
  ['while the app is not running', resumeAfterKill],
])('time %s', (_, leaveForSeconds) => {
  test('comes off the section but not the question', async () => {
    await advanceSeconds(10);
    await leaveForSeconds(60);
    await advanceSeconds(5);
    expect(getSecondsLeft(app)).toBe(VR_SECONDS - 75);
    expect(getFirstResponse().secondsSpent).toBe(15);
  });

  test('past the deadline closes one section, and the next has its full time', async () => {
    await leaveForSeconds(2 * HOUR_SECONDS);
    expect(getSession(app).currentSectionIndex).toBe(1);
    expect(getSecondsLeft(app)).toBe(DM_SECONDS);
  });

  test('past the deadline raises the expiry notice', async () => {
    await leaveForSeconds(VR_SECONDS);
    expect(app.session.getState().hasExpiryNotice).toBe(true);
  });

  test('past 24 hours abandons the mock without a skill update', async () => {
    selectOption(app, 1);
    await leaveForSeconds(24 * HOUR_SECONDS + 1);
    expect(await app.progress.loadHistory()).toMatchObject([
      { status: 'abandoned' },
    ]);
    expect(getSummary(app).skills.pace.evidenceCount).toBe(0);
  });

  test('past the last deadline completes the mock', async () => {
    endSections(app, 3);
    await leaveForSeconds(48 * HOUR_SECONDS);
    expect(await app.progress.loadHistory()).toMatchObject([
      { status: 'completed' },
    ]);
  });
});
