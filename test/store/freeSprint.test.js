import {
  completeSession,
  endSections,
  FULL_MOCK,
  getSecondsLeft,
  getSession,
  getSessionState,
  getSummary,
  loadHistoryIds,
  openSession,
  selectOption,
  SPRINT,
  VR_TASTER,
} from '../support/appActions';
import {
  installFakeTimers,
  launchApp,
  listOutcomes,
  restartApp,
  restartAtEachKillPoint,
  suspendApp,
} from '../support/testApp';
import { findKeys } from '../support/testStorage';

const FREE_SPRINT = { type: 'freeSprint' };

let app;

const getSprintDecision = ({ launcher }) => launcher.getLaunchDecision(SPRINT);

beforeEach(async () => {
  installFakeTimers();
  app = await launchApp();
});

test('a kill during its start leaves the sprint unused or in progress', async () => {
  const apps = await restartAtEachKillPoint(app, () =>
    openSession(app, SPRINT),
  );
  const outcomes = await listOutcomes(apps, restarted => ({
    decision: getSprintDecision(restarted),
    sessionCount: findKeys(restarted.storage.records, /^activeSession:/).length,
  }));
  expect(outcomes).toEqual([
    { decision: 'start', sessionCount: 0 },
    { decision: 'resume', sessionCount: 1 },
  ]);
});

describe('in progress', () => {
  let sprintId;

  beforeEach(async () => {
    sprintId = await openSession(app, SPRINT);
  });

  test('is resumed by a second request', async () => {
    expect(await openSession(app, SPRINT)).toBe(sprintId);
  });

  test('is not abandoned by a locked request', async () => {
    await expect(app.launcher.launchSession(FULL_MOCK)).rejects.toThrow(
      'needs premium',
    );
    expect(getSession(app).status).toBe('inProgress');
  });

  test('can be continued after a kill while it is abandoned', async () => {
    const apps = await restartAtEachKillPoint(app, () =>
      openSession(app, VR_TASTER),
    );
    expect(await listOutcomes(apps, getSprintDecision)).toEqual([
      'resume',
      'reopen',
    ]);
  });

  test('is not given back by a reset, wherever that is killed', async () => {
    const apps = await restartAtEachKillPoint(app, app.resetAllProgress);
    expect(await listOutcomes(apps, getSprintDecision)).toEqual([
      'resume',
      'reopen',
      'locked',
    ]);
  });

  test('can be reopened in the same instant as it is abandoned', async () => {
    app.session.dispatchEvent({ type: 'abandon' });
    expect(await openSession(app, SPRINT)).toBe(sprintId);
  });
});

describe('set aside in its second section by a drill', () => {
  let sprintId;
  let secondsLeft;

  beforeEach(async () => {
    sprintId = await openSession(app, SPRINT);
    selectOption(app, 2);
    endSections(app, 1);
    secondsLeft = getSecondsLeft(app);
    await openSession(app, VR_TASTER);
  });

  test('stays out of the skills', async () => {
    expect(await app.progress.loadHistory()).toMatchObject([
      { sessionId: sprintId, status: 'abandoned', evidence: [] },
    ]);
  });

  test('resumes in that section with its answers, and gains no time', async () => {
    await suspendApp(app, 60);
    expect(await openSession(app, SPRINT)).toBe(sprintId);
    expect(getSession(app).currentSectionIndex).toBe(1);
    expect(getSessionState(app).responses[0].answer).toEqual([2]);
    expect(getSecondsLeft(app)).toBe(secondsLeft - 60);
  });

  describe('after buying Premium', () => {
    beforeEach(() => app.purchase.purchasePlan('lifetime'));

    test('can be resumed after another sprint and a restart', async () => {
      expect(await completeSession(app, SPRINT)).not.toBe(sprintId);
      app = await restartApp(app);
      expect(await openSession(app, FREE_SPRINT)).toBe(sprintId);
    });

    test('earns a report, but is not the mock that readiness needs', async () => {
      await completeSession(app, FREE_SPRINT);
      const { entry } = await app.progress.loadOutcome(sprintId);
      expect(entry).toMatchObject({ status: 'completed', evidence: [] });
      expect(getSummary(app).hasReadinessMock).toBe(false);
    });

    test('is no longer offered once it is finished', async () => {
      await completeSession(app, FREE_SPRINT);
      expect(app.launcher.getLaunchDecision(FREE_SPRINT)).toBe('locked');
    });
  });
});

describe('abandoned after 24 hours', () => {
  let sprintId;

  beforeEach(async () => {
    sprintId = await openSession(app, SPRINT);
    selectOption(app, 2);
    await suspendApp(app, 25 * 3600);
  });

  test('reopens at its first unclosed section', async () => {
    await openSession(app, SPRINT);
    expect(getSession(app)).toMatchObject({
      id: sprintId,
      currentSectionIndex: 1,
      phase: 'questions',
    });
  });

  test('earns one report and no skill update, wherever reopening is killed', async () => {
    const apps = await restartAtEachKillPoint(app, () =>
      openSession(app, SPRINT),
    );
    const outcomes = await listOutcomes(apps, async restarted => {
      await openSession(restarted, SPRINT);
      endSections(restarted, 4);
      await restarted.waitForWrites();
      return {
        answer: getSessionState(restarted).responses[0].answer,
        historyIds: await loadHistoryIds(restarted),
        reportKeys: findKeys(restarted.storage.records, /^report:/),
        evidenceCount: getSummary(restarted).skills.pace.evidenceCount,
      };
    });
    expect(outcomes).toEqual([
      {
        answer: [2],
        historyIds: [sprintId],
        reportKeys: [`report:${sprintId}`],
        evidenceCount: 0,
      },
    ]);
  });

  test('is no longer offered once its record is found to be damaged', async () => {
    app.storage.records.set(`endedSession:${sprintId}`, '{');
    await expect(app.launcher.launchSession(SPRINT)).rejects.toThrow('damaged');
    expect(getSprintDecision(app)).toBe('locked');
  });
});

describe('completed', () => {
  let sprintId;

  beforeEach(async () => {
    sprintId = await completeSession(app, SPRINT);
  });

  test.each([
    ['deleting it', () => app.progress.deleteSession(sprintId)],
    ['a reset', () => app.resetAllProgress()],
  ])('is not given back by %s, wherever that is killed', async (_, action) => {
    const apps = await restartAtEachKillPoint(app, action);
    expect(await listOutcomes(apps, getSprintDecision)).toEqual(['locked']);
  });

  test('is not given back by damaged settings, even after it is deleted', async () => {
    await app.progress.deleteSession(sprintId);
    await app.waitForWrites();
    app.storage.records.set('settings', '{');
    expect(getSprintDecision(await restartApp(app))).toBe('locked');
  });
});
