import {
  completeSession,
  endSections,
  fillHistory,
  getQuestionLog,
  getSession,
  getSummary,
  loadHistoryIds,
  openSession,
  QR_TASTER,
  selectOption,
  SPRINT,
  VR_TASTER,
} from '../support/appActions';
import {
  advanceSeconds,
  installFakeTimers,
  launchPremiumApp,
  listOutcomes,
  restartApp,
  restartAtEachKillPoint,
} from '../support/testApp';
import { findKeys, listKillStates } from '../support/testStorage';

const SPRINT_QUESTION_COUNT = 47;
const SJ_SECONDS = 7 * 60;

let app;

const countKeys = ({ storage }, pattern) =>
  findKeys(storage.records, pattern).length;

beforeEach(async () => {
  installFakeTimers();
  app = await launchPremiumApp();
});

describe('a kill at 0:00 of the last section', () => {
  const ONE_RESULT = {
    reportCount: 1,
    historyCount: 1,
    paceEvidenceCount: SPRINT_QUESTION_COUNT,
    seenCount: SPRINT_QUESTION_COUNT,
  };

  const countResults = async restarted => ({
    reportCount: countKeys(restarted, /^report:/),
    historyCount: (await loadHistoryIds(restarted)).length,
    paceEvidenceCount: getSummary(restarted).skills.pace.evidenceCount,
    seenCount: getQuestionLog(restarted).seenIds.size,
  });

  let sessionId;

  beforeEach(async () => {
    sessionId = await openSession(app, SPRINT);
    endSections(app, 3);
    selectOption(app, 1);
    await advanceSeconds(SJ_SECONDS - 1);
  });

  test('gives one report and one skill update', async () => {
    const apps = await restartAtEachKillPoint(app, () => advanceSeconds(1));
    expect(await listOutcomes(apps, countResults)).toEqual([ONE_RESULT]);
  });

  test('followed by a kill during recovery gives the same', async () => {
    const sessionKey = `session:${sessionId}`;
    const records = new Map(app.storage.records);
    await advanceSeconds(1);
    records.set(sessionKey, app.storage.records.get(sessionKey));
    const { writtenBatches } = (await restartApp(app, { records })).storage;
    const apps = [];
    for (const killState of listKillStates(records, writtenBatches)) {
      apps.push(await restartApp(app, { records: killState }));
    }
    expect(await listOutcomes(apps, countResults)).toEqual([ONE_RESULT]);
  });
});

test('a kill while the 51st session opens a new history page loses no entry', async () => {
  const earlierIds = await fillHistory(app, 50);
  const sessionId = await openSession(app, QR_TASTER);
  const apps = await restartAtEachKillPoint(app, () => endSections(app, 1));
  expect(await listOutcomes(apps, loadHistoryIds)).toEqual([
    earlierIds,
    [...earlierIds, sessionId],
  ]);
});

test('a kill during a start leaves the whole mock or none of it', async () => {
  const apps = await restartAtEachKillPoint(app, () =>
    openSession(app, SPRINT),
  );
  const outcomes = await listOutcomes(apps, restarted => ({
    status: getSession(restarted)?.status ?? null,
    keyCount: countKeys(restarted, /^(session|response):/),
  }));
  expect(outcomes).toEqual([
    { status: null, keyCount: 0 },
    { status: 'inProgress', keyCount: 1 + SPRINT_QUESTION_COUNT },
  ]);
});

test('a kill while a drill replaces a mock leaves the mock in progress or in the history', async () => {
  const mockId = await openSession(app, SPRINT);
  const apps = await restartAtEachKillPoint(app, () =>
    openSession(app, QR_TASTER),
  );
  const outcomes = await listOutcomes(apps, async restarted => ({
    activeType: getSession(restarted)?.type ?? null,
    historyIds: await loadHistoryIds(restarted),
    seenCount: getQuestionLog(restarted).seenIds.size,
  }));
  expect(outcomes).toEqual([
    { activeType: 'sprint', historyIds: [], seenCount: 0 },
    { activeType: null, historyIds: [mockId], seenCount: 12 },
    { activeType: 'drill', historyIds: [mockId], seenCount: 12 },
  ]);
});

describe('a kill during a deletion', () => {
  test('leaves the whole session or none of it', async () => {
    const deletedId = await completeSession(app, VR_TASTER);
    const keptId = await completeSession(app, QR_TASTER);
    const apps = await restartAtEachKillPoint(app, () =>
      app.progress.deleteSession(deletedId),
    );
    const outcomes = await listOutcomes(apps, async restarted => ({
      keyCount: countKeys(restarted, deletedId),
      historyIds: await loadHistoryIds(restarted),
      evidenceCount: getSummary(restarted).skills['VR.accuracy'].evidenceCount,
    }));
    // The session has its sections, 12 responses and a report.
    expect(outcomes).toEqual([
      { keyCount: 15, historyIds: [deletedId, keptId], evidenceCount: 12 },
      { keyCount: 0, historyIds: [keptId], evidenceCount: 0 },
    ]);
  });

  test('keeps the mock in progress', async () => {
    const deletedId = await completeSession(app, VR_TASTER);
    const mockId = await openSession(app, SPRINT);
    const apps = await restartAtEachKillPoint(app, () =>
      app.progress.deleteSession(deletedId),
    );
    expect(
      await listOutcomes(apps, restarted => getSession(restarted).id),
    ).toEqual([mockId]);
  });

  test('does not restore mistakes that a later session corrected', async () => {
    const deletedId = await completeSession(app, VR_TASTER, { accuracy: 0 });
    await completeSession(app, VR_TASTER, { accuracy: 1 });
    const apps = await restartAtEachKillPoint(app, () =>
      app.progress.deleteSession(deletedId),
    );
    expect(
      await listOutcomes(
        apps,
        restarted => getQuestionLog(restarted).missedIds.size,
      ),
    ).toEqual([0]);
  });

  test('with the last history page empty does not let the next session overwrite an earlier page', async () => {
    const sessionIds = await fillHistory(app, 51);
    await app.progress.deleteSession(sessionIds[50]);
    const apps = await restartAtEachKillPoint(app, () =>
      app.progress.deleteSession(sessionIds[49]),
    );
    for (const recovered of apps) {
      const relaunched = await restartApp(recovered);
      await fillHistory(relaunched, 1);
      const historyIds = await loadHistoryIds(await restartApp(relaunched));
      expect(historyIds.slice(0, 49)).toEqual(sessionIds.slice(0, 49));
    }
  });
});

describe('a kill during a reset', () => {
  let apps;

  beforeEach(async () => {
    app.settings.updateSettings({ region: 'ANZ' });
    await app.progress.deleteSession(await completeSession(app, QR_TASTER));
    await completeSession(app, VR_TASTER);
    await completeSession(app, SPRINT);
    app.services.billing.setOutcome('offline');
    apps = await restartAtEachKillPoint(app, app.resetAllProgress);
  });

  test('leaves all progress or none of it', async () => {
    const outcomes = await listOutcomes(apps, restarted => ({
      sessionCount: getSummary(restarted).completedSessionCount,
      responseCount: countKeys(restarted, /^response:/),
      seenCount: getQuestionLog(restarted).seenIds.size,
    }));
    expect(outcomes).toEqual([
      { sessionCount: 2, responseCount: 12 + 47, seenCount: 12 + 12 + 47 },
      { sessionCount: 0, responseCount: 0, seenCount: 0 },
    ]);
  });

  test('keeps the settings and the entitlement', async () => {
    const outcomes = await listOutcomes(apps, restarted => ({
      region: restarted.settings.getState().region,
      isPremium: restarted.entitlement.getState().isPremium,
    }));
    expect(outcomes).toEqual([{ region: 'ANZ', isPremium: true }]);
  });

  test('leaves no marker that would reset later progress', async () => {
    expect(
      await listOutcomes(apps, restarted =>
        countKeys(restarted, 'pendingReset'),
      ),
    ).toEqual([0]);
  });
});
