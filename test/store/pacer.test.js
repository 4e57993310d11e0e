import { getSecondsLeft, LEAD_IN_SECONDS } from '../../src/modules/pacer/run';
import {
  getSession,
  getSummary,
  leaveSession,
  openSession,
  SPRINT,
} from '../support/appActions';
import { createSectionSetup } from '../support/pacerFixtures';
import {
  advanceSeconds,
  flushPromises,
  installFakeTimers,
  killApp,
  launchApp,
  listOutcomes,
  restartApp,
  restartAtEachKillPoint,
  suspendApp,
} from '../support/testApp';

const VERBAL_SECONDS = 22 * 60;

const getRun = app => app.pacer.getState().run;
const getPapers = app => app.pacer.getState().papers;
const getUsedSeconds = app => VERBAL_SECONDS - getSecondsLeft(getRun(app));
const getHapticCount = app =>
  app.services.haptics.store.getState().warningCount;

/** Resolves at the first moment of the section, with the pacer on screen. */
async function startPacer(app) {
  app.pacer.startRun(createSectionSetup('VR'));
  await advanceSeconds(LEAD_IN_SECONDS);
  app.pacer.setScreenOpen(true);
  return app;
}

const launchPacer = async () => startPacer(await launchApp());

async function savePaper(app) {
  app.pacer.dispatchEvent({ type: 'stop' });
  app.pacer.savePaper(getRun(app).paper);
  await flushPromises();
}

beforeEach(installFakeTimers);

describe('the clock', () => {
  test('keeps wall time through a kill', async () => {
    const app = await launchPacer();
    await advanceSeconds(63);
    const records = killApp(app);
    await advanceSeconds(500);

    expect(getUsedSeconds(await launchApp({ records }))).toBe(563);
  });

  test('keeps wall time in the background', async () => {
    const app = await launchPacer();
    await suspendApp(app, 90);
    expect(getUsedSeconds(app)).toBe(90);
  });

  test.each([3600, -3600])(
    'ignores a change of %d s to the device clock, also after a restart',
    async seconds => {
      const app = await launchPacer();
      app.services.clock.shiftWallClock(seconds);
      await advanceSeconds(2);

      expect(getUsedSeconds(await restartApp(app))).toBe(2);
    },
  );

  test('gains no time from a device clock set back in the background', async () => {
    const app = await launchPacer();
    const { clock } = app.services;
    await advanceSeconds(60);
    clock.setForeground(false);
    clock.shiftWallClock(-3600);
    clock.setForeground(true);

    expect(getUsedSeconds(app)).toBe(60);
  });

  test('is not restarted by a second start', async () => {
    const app = await launchPacer();
    await advanceSeconds(10);
    app.pacer.startRun(createSectionSetup('VR'));

    expect(getUsedSeconds(app)).toBe(10);
  });
});

describe('a haptic', () => {
  test('plays at each checkpoint, the sweep and the end', async () => {
    const app = await launchPacer();
    const minutesLeft = [];
    app.services.haptics.store.subscribe(() =>
      minutesLeft.push(getSecondsLeft(getRun(app)) / 60),
    );

    await advanceSeconds(VERBAL_SECONDS + 10);

    expect(minutesLeft).toEqual([16, 11, 6, 2, 0]);
  });

  test('does not play for a checkpoint that passed in the background', async () => {
    const app = await launchPacer();
    await suspendApp(app, 400);
    expect(getHapticCount(app)).toBe(0);
  });

  test('does not play on another screen', async () => {
    const app = await launchPacer();
    app.pacer.setScreenOpen(false);
    await advanceSeconds(400);
    expect(getHapticCount(app)).toBe(0);
  });
});

describe('storage', () => {
  test('keeps a checkpoint entry through a kill', async () => {
    const app = await launchPacer();
    const position = { secondsLeft: 960, questionNumber: 11 };
    app.pacer.dispatchEvent({
      type: 'enterPosition',
      sectionIndex: 0,
      ...position,
    });
    await flushPromises();

    const { paper } = getRun(await restartApp(app));

    expect(paper.sections[0].positions).toEqual([position]);
  });

  test('holds either the run or its paper after a kill at any point of saving', async () => {
    const app = await launchPacer();
    const apps = await restartAtEachKillPoint(app, () => savePaper(app));
    expect(
      await listOutcomes(apps, restarted => ({
        hasRun: getRun(restarted) !== null,
        paperCount: getPapers(restarted).length,
      })),
    ).toEqual([
      { hasRun: true, paperCount: 0 },
      { hasRun: false, paperCount: 1 },
    ]);
  });

  test('forgets a deleted paper', async () => {
    const app = await launchPacer();
    await savePaper(app);
    app.pacer.deletePaper(getPapers(app)[0].id);
    await flushPromises();

    expect(getPapers(await restartApp(app))).toEqual([]);
  });

  test('is cleared by a reset, with the running pacer', async () => {
    const app = await launchPacer();
    await savePaper(app);
    await startPacer(app);

    await app.resetAllProgress();
    await advanceSeconds(10);

    for (const { pacer } of [app, await restartApp(app)]) {
      expect(pacer.getState()).toMatchObject({ run: null, papers: [] });
    }
  });

  test('keeps the papers when the run is damaged', async () => {
    const app = await launchPacer();
    await savePaper(app);
    await startPacer(app);
    const records = killApp(app);
    records.set(
      'pacerRun',
      records.get('pacerRun').replace('"sectionIndex":0', '"sectionIndex":7'),
    );

    const restarted = await launchApp({ records });

    expect(restarted.pacer.getState()).toMatchObject({
      run: null,
      papers: getPapers(app),
    });
  });
});

test('a saved paper changes no skill and no readiness', async () => {
  const app = await launchApp();
  const summary = getSummary(app);
  await savePaper(await startPacer(app));

  expect(getSummary(await restartApp(app))).toEqual(summary);
});

test('starting the pacer leaves a session in progress', async () => {
  const app = await launchApp();
  await openSession(app, SPRINT);
  leaveSession(app);

  await startPacer(app);

  expect(getSession(app).status).toBe('inProgress');
});
