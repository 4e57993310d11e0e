/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import fixture from '../fixtures/recordsVersion1.json';
import {
  endSections,
  getQuestionLog,
  getSecondsLeft,
  getSessionState,
  getSummary,
  loadHistoryIds,
} from '../support/appActions';
import { createServices, launchApp, restartApp } from '../support/testApp';
import { findKeys, getStoredData } from '../support/testStorage';

// The fixture is what version 1 leaves on a device. Never edit or regenerate it: if this file
// fails, the change needs a migration. See docs/storage.md.

const RECORDS = new Map(Object.entries(fixture));
const DRILL_ID = '66d2707b-afb6-4912-8ab1-d6ebe3c431db';
const MOCK_ID = '33b31ab6-6058-4740-b87b-52eb922f7136';
const ACTIVE_MOCK_ID = 'ade6a530-ee8a-402a-a0cc-0227e35ea174';

const getFixtureData = key => getStoredData(RECORDS, key);

let app;

// The mock in progress opened DM at 10:00:30 with 750 s, which includes 25% extra time.
beforeEach(async () => {
  setTimeZone('Europe/London');
  jest.useFakeTimers({ now: Date.parse('2027-03-01T10:02:00Z') });
  const services = await createServices();
  services.billing.setOutcome('offline');
  app = await launchApp({ services, records: RECORDS });
});

test('launch finds no damage', () => {
  expect(app.status.getState().hasDamagedRecord).toBe(false);
});

test.each(['settings', 'dailyDrill'])('the %s record opens', key => {
  expect(app[key].getState()).toMatchObject(getFixtureData(key));
});

test('the cached entitlement unlocks the app offline', () => {
  expect(app.entitlement.getState()).toMatchObject({
    isPremium: true,
    cache: getFixtureData('entitlement'),
  });
});

test('the skills open', () => {
  expect(getSummary(app).skills).toMatchObject(
    getFixtureData('overview').summary.skills,
  );
});

test('the question log opens', () => {
  const { seenIds, missedIds } = getQuestionLog(app);
  expect({ seenIds: [...seenIds], missedIds: [...missedIds] }).toEqual(
    getFixtureData('questionLog'),
  );
});

test('the history opens', async () => {
  expect(await app.progress.loadHistory()).toMatchObject(
    getFixtureData('history:0'),
  );
});

test.each([
  ['drill', DRILL_ID],
  ['mock', MOCK_ID],
])('the report of the %s opens', async (_, sessionId) => {
  expect(await app.progress.loadReport(sessionId)).toMatchObject(
    getFixtureData(`report:${sessionId}`),
  );
});

test.each([
  ['drill', DRILL_ID],
  ['mock', MOCK_ID],
  ['mock in progress', ACTIVE_MOCK_ID],
])('every response of the %s opens', async (_, sessionId) => {
  const { responses } = await app.progress.loadSessionState(sessionId);
  expect(responses).toMatchObject(
    findKeys(RECORDS, `response:${sessionId}`).map(getFixtureData),
  );
});

test('the mock in progress resumes at its question and deadline', () => {
  expect(getSessionState(app).session).toMatchObject({
    id: ACTIVE_MOCK_ID,
    currentIndex: 13,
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

test('a reset that version 1 began is finished', async () => {
  const records = new Map(RECORDS);
  records.delete('overview');
  records.set('pendingReset', '{"version":1,"data":true}');
  expect(await loadHistoryIds(await restartApp(app, { records }))).toEqual([]);
});
