/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { omit } from 'es-toolkit';
import { bundledContent } from '../../src/content';
import { isDailyDrillDone } from '../../src/modules/planning/dailyDrill';
import records from '../fixtures/recordsVersion1.json';
import version1Results from '../fixtures/resultsVersion1.json';
import {
  endSections,
  getSecondsLeft,
  getSeenIds,
  getSession,
  getSessionState,
  getSummary,
  listMissingQuestionIds,
  loadHistoryIds,
  loadOutcomes,
} from '../support/appActions';
import { BANK_CHANGES, createChangedContent } from '../support/changedContent';
import {
  advanceSeconds,
  createApp,
  launchApp,
  launchOnFixture,
  relaunchAtEachKillPoint,
} from '../support/testApp';
import {
  editRecord,
  failCall,
  failUnlessRemoval,
  findKeys,
  getStoredData,
  parseRecords,
} from '../support/testStorage';

// The fixture is what version 1 leaves on a device, and the results are how version 1 marked it. Never
// edit either: if this file fails, the change needs a migration. See docs/storage.md.

// The mock in progress opened DM at 10:00:30 with 750 s, which includes 25% extra time.
const FIXTURE = { savedAt: '2027-03-01T10:02:00Z', records };
const RECORDS = new Map(Object.entries(records));
const DRILL_ID = '66d2707b-afb6-4912-8ab1-d6ebe3c431db';
const MOCK_ID = '33b31ab6-6058-4740-b87b-52eb922f7136';
const ACTIVE_MOCK_ID = 'ade6a530-ee8a-402a-a0cc-0227e35ea174';
const ENDED_SESSIONS = [
  ['drill', DRILL_ID],
  ['mock', MOCK_ID],
];

let app;

const getFixtureData = key => getStoredData(RECORDS, key);

/** Omits the one field that the migration derives again. */
function listFixtureResponses(sessionId) {
  return findKeys(RECORDS, `response:${sessionId}`).map(key =>
    omit(getFixtureData(key), ['wasDeferredBeforeAnswer']),
  );
}

beforeEach(async () => {
  setTimeZone('Europe/London');
  app = await launchOnFixture(FIXTURE);
});

test('no record counts as damaged', async () => {
  await loadOutcomes(app);
  expect(app.status.getState().hasDamagedRecord).toBe(false);
});

test('the settings open', () => {
  expect(app.settings.getState()).toMatchObject(getFixtureData('settings'));
});

test('the cached entitlement unlocks the app offline', async () => {
  app.services.billing.setOutcome('offline');
  app = await launchOnFixture(FIXTURE, { services: app.services });
  expect(app.entitlement.getState()).toMatchObject({
    isPremium: true,
    cache: getFixtureData('entitlement'),
  });
});

test.each(['VR.accuracy', 'DM.accuracy', 'QR.accuracy', 'SJ.accuracy', 'pace'])(
  '%s keeps its evidence',
  skillKey => {
    expect(getSummary(app).skills[skillKey]).toMatchObject(
      omit(getFixtureData('overview').summary.skills[skillKey], ['value']),
    );
  },
);

test('the seen questions stay seen', () => {
  expect(new Set(app.progress.getState().seenLog.keys())).toEqual(
    new Set(getFixtureData('questionLog').seenIds),
  );
});

test('the daily drill stays done', () => {
  expect(isDailyDrillDone(app.practice.getState())).toBe(true);
});

test('every question can be reviewed', async () => {
  const outcomes = await loadOutcomes(app);
  expect(await listMissingQuestionIds(app, outcomes)).toEqual([]);
});

test.each(ENDED_SESSIONS)(
  'the %s keeps every response, and gains no visit that version 1 did not record',
  async (_, sessionId) => {
    const { results } = await app.progress.loadOutcome(sessionId);
    expect(results.map(result => result.response)).toMatchObject(
      listFixtureResponses(sessionId).map(response => ({
        ...response,
        firstVisit: null,
      })),
    );
  },
);

describe.each([
  ['as bundled', bundledContent],
  ...BANK_CHANGES.map(([name, changeQuestion]) => [
    name,
    createChangedContent(changeQuestion),
  ]),
])('with every question %s', (_, content) => {
  beforeEach(async () => {
    app = await launchOnFixture(FIXTURE, { content });
  });

  test.each(ENDED_SESSIONS)(
    'the %s is marked as version 1 marked it',
    async (_kind, sessionId) => {
      const { results } = await app.progress.loadOutcome(sessionId);
      expect(
        results.map(result => [
          result.marks,
          result.marksAvailable,
          result.targetSeconds,
          result.lossCause,
          result.response.key,
        ]),
      ).toEqual(version1Results.rowsBySessionId[sessionId]);
    },
  );

  test('the mock in progress resumes with its answers, question and deadline', () => {
    expect(getSessionState(app)).toMatchObject({
      session: { id: ACTIVE_MOCK_ID, currentIndex: 13 },
      responses: listFixtureResponses(ACTIVE_MOCK_ID),
    });
    expect(getSecondsLeft(app)).toBe(750 - 90);
  });

  test('the mock in progress can be finished', async () => {
    endSections(app, 4);
    expect(await loadHistoryIds(app)).toEqual([
      DRILL_ID,
      MOCK_ID,
      ACTIVE_MOCK_ID,
    ]);
  });
});

test('a kill at any write of the migration leads to the same database', async () => {
  const apps = await relaunchAtEachKillPoint(RECORDS, { planId: 'lifetime' });
  expect(apps.length).toBeGreaterThan(app.storage.writtenBatches.length);
  for (const { storage } of apps) {
    expect(parseRecords(storage.records)).toEqual(
      parseRecords(app.storage.records),
    );
  }
});

test('the migration leaves no record of version 1 but the settings and the damaged copy', () => {
  const unchangedKeys = [...RECORDS.keys()].filter(
    key => app.storage.records.get(key) === RECORDS.get(key),
  );
  expect(unchangedKeys.sort()).toEqual([
    'damaged:1803891600000:entitlement',
    'settings',
  ]);
});

describe('on a full device', () => {
  let onLoad;

  beforeEach(async () => {
    app = await createApp({ records: RECORDS });
    app.storage.beforeWrite = failUnlessRemoval;
    onLoad = jest.fn();
    app.loadStores().then(onLoad);
    await advanceSeconds(10);
  });

  test('the migration waits, and reports the failing write', () => {
    expect(onLoad).not.toHaveBeenCalled();
    expect(app.status.getState()).toMatchObject({
      isWriteFailing: true,
      upgradeFraction: 0,
    });
  });

  test('the migration continues once there is space', async () => {
    app.storage.beforeWrite = () => {};
    await advanceSeconds(2);
    expect(onLoad).toHaveBeenCalled();
    expect(await loadHistoryIds(app)).toEqual([DRILL_ID, MOCK_ID]);
  });
});

test('a response whose orderInSession has changed from 19 to 99 is set aside, and its mock opens', async () => {
  const key = `response:${MOCK_ID}:19`;
  app = await launchApp({
    records: editRecord(new Map(RECORDS), key, ({ data }) => {
      data.orderInSession = 99;
    }),
  });
  const { results } = await app.progress.loadOutcome(MOCK_ID);
  expect(results).toHaveLength(listFixtureResponses(MOCK_ID).length - 1);
  expect(findKeys(app.storage.records, /^damaged:.*response/)).toEqual([
    `damaged:${Date.now()}:${key}`,
  ]);
});

test.each(['session', 'sections'])(
  'a truncated %s record costs that session only',
  async name => {
    app = await launchApp({
      records: new Map(RECORDS).set(`${name}:${MOCK_ID}`, '{'),
    });
    expect(await loadHistoryIds(app)).toEqual([DRILL_ID]);
    expect(getSession(app).id).toBe(ACTIVE_MOCK_ID);
  },
);

test('a reset that version 1 began is finished, and clears the seen questions as it promised', async () => {
  const resetRecords = new Map(RECORDS);
  resetRecords.delete('overview');
  resetRecords.set('pendingReset', '{"version":1,"data":true}');
  app = await launchApp({ records: resetRecords });
  expect(await loadHistoryIds(app)).toEqual([]);
  expect(getSeenIds(app).size).toBe(0);
});

test('a reset recovers from a migration that cannot read its records, and keeps the seen questions', async () => {
  app = await createApp({ records: RECORDS });
  app.storage.beforeRead = ([key]) => key.startsWith('response:') && failCall();
  await expect(app.loadStores()).rejects.toThrow('Simulated failure');
  await app.resetAllProgress();
  await app.loadStores();
  expect(await loadHistoryIds(app)).toEqual([]);
  expect(getSeenIds(app)).toEqual(
    new Set(getFixtureData('questionLog').seenIds),
  );
});
