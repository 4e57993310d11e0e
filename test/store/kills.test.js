import { HISTORY_PAGE_SIZE } from '../../src/modules/history/historyPages';
import {
  completeSession,
  endSections,
  fillHistory,
  getQuestionLog,
  getSession,
  getSummary,
  getTaster,
  loadHistoryIds,
  openSession,
  QR_TASTER,
  selectOption,
  SPRINT,
  SPRINT_QUESTION_COUNT,
  TASTER_QUESTION_COUNT,
  VR_TASTER,
} from '../support/appActions';
import {
  advanceSeconds,
  installFakeTimers,
  launchPremiumApp,
  listOutcomes,
  relaunchAtEachKillPoint,
  restartApp,
  restartAtEachKillPoint,
} from '../support/testApp';
import { findKeys } from '../support/testStorage';

const CLOSING_REVIEW_SECONDS = 5;
const SJ_SECONDS = 7 * 60;

let app;

const countKeys = ({ storage }, pattern) =>
  findKeys(storage.records, pattern).length;
const countSeen = ({ progress }) => progress.getState().seenLog.size;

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
    activeKeyCount: 0,
  };

  let sessionId;

  async function countResults(restarted) {
    const historyIds = await loadHistoryIds(restarted);
    await restarted.progress.loadOutcome(sessionId);
    await restarted.waitForWrites();
    return {
      reportCount: countKeys(restarted, /^report:/),
      historyCount: historyIds.length,
      paceEvidenceCount: getSummary(restarted).skills.pace.evidenceCount,
      seenCount: countSeen(restarted),
      activeKeyCount: countKeys(restarted, /^active/),
    };
  }

  beforeEach(async () => {
    sessionId = await openSession(app, SPRINT);
    endSections(app, 3);
    selectOption(app, 1);
    await advanceSeconds(SJ_SECONDS - 1);
  });

  test('gives one report and one skill update', async () => {
    const apps = await restartAtEachKillPoint(app, () =>
      advanceSeconds(1 + CLOSING_REVIEW_SECONDS),
    );
    expect(await listOutcomes(apps, countResults)).toEqual([ONE_RESULT]);
  });

  test('followed by a kill during recovery gives the same', async () => {
    const records = new Map(app.storage.records);
    await advanceSeconds(1 + CLOSING_REVIEW_SECONDS);
    const endedKey = `endedSession:${sessionId}`;
    records.set(endedKey, app.storage.records.get(endedKey));
    records.delete(`activeSession:${sessionId}`);
    const apps = await relaunchAtEachKillPoint(records);
    expect(await listOutcomes(apps, countResults)).toEqual([ONE_RESULT]);
  });
});

test('a kill while a session opens a new history page loses no entry', async () => {
  const earlierIds = await fillHistory(app, HISTORY_PAGE_SIZE);
  const sessionId = await openSession(app, QR_TASTER);
  const apps = await restartAtEachKillPoint(app, () =>
    app.session.dispatchEvent({ type: 'endNow' }),
  );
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
    keyCount: countKeys(restarted, /^active/),
  }));
  expect(outcomes).toEqual([
    { status: null, keyCount: 0 },
    { status: 'inProgress', keyCount: 2 + SPRINT_QUESTION_COUNT },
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
    seenCount: countSeen(restarted),
  }));
  expect(outcomes).toEqual([
    { activeType: 'sprint', historyIds: [], seenCount: 0 },
    { activeType: null, historyIds: [mockId], seenCount: 1 },
    { activeType: 'drill', historyIds: [mockId], seenCount: 1 },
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
      isStored: countKeys(restarted, deletedId) > 0,
      historyIds: await loadHistoryIds(restarted),
      evidenceCount: getSummary(restarted).skills['VR.accuracy'].evidenceCount,
      resultCount:
        (await restarted.progress.loadOutcome(deletedId))?.results.length ?? 0,
    }));
    expect(outcomes).toEqual([
      {
        isStored: true,
        historyIds: [deletedId, keptId],
        evidenceCount: TASTER_QUESTION_COUNT,
        resultCount: TASTER_QUESTION_COUNT,
      },
      {
        isStored: false,
        historyIds: [keptId],
        evidenceCount: 0,
        resultCount: 0,
      },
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
      await listOutcomes(apps, restarted =>
        getTaster('VR').questionIds.filter(
          id =>
            getQuestionLog(restarted).VR[id].attempts.at(-1).outcome !==
            'right',
        ),
      ),
    ).toEqual([[]]);
  });

  test('with the last history page empty does not let the next session overwrite an earlier page', async () => {
    const sessionIds = await fillHistory(app, HISTORY_PAGE_SIZE + 1);
    await app.progress.deleteSession(sessionIds.at(-1));
    const apps = await restartAtEachKillPoint(app, () =>
      app.progress.deleteSession(sessionIds.at(-2)),
    );
    for (const recovered of apps) {
      const relaunched = await restartApp(recovered);
      await fillHistory(relaunched, 1);
      const historyIds = await loadHistoryIds(await restartApp(relaunched));
      expect(historyIds.slice(0, HISTORY_PAGE_SIZE - 1)).toEqual(
        sessionIds.slice(0, -2),
      );
    }
  });
});

const SEEN_COUNT = 2 * TASTER_QUESTION_COUNT + SPRINT_QUESTION_COUNT;

describe.each([
  ['the same user', false, SEEN_COUNT],
  ['a new user', true, 0],
])('a kill during a reset for %s', (_, isForNewUser, expectedSeenCount) => {
  let apps;

  beforeEach(async () => {
    app.settings.updateSettings({ region: 'ANZ' });
    await app.progress.deleteSession(await completeSession(app, QR_TASTER));
    await completeSession(app, VR_TASTER);
    await completeSession(app, SPRINT);
    app.services.billing.setOutcome('offline');
    apps = await restartAtEachKillPoint(app, () =>
      app.resetAllProgress({ isForNewUser }),
    );
  });

  test('leaves all progress or none of it', async () => {
    const outcomes = await listOutcomes(apps, restarted => ({
      sessionCount: getSummary(restarted).completedSessionCount,
      storedCount: countKeys(restarted, /^endedSession:/),
      seenCount: countSeen(restarted),
    }));
    expect(outcomes).toEqual([
      { sessionCount: 2, storedCount: 2, seenCount: SEEN_COUNT },
      { sessionCount: 0, storedCount: 0, seenCount: expectedSeenCount },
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
