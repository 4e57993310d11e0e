import { pick, sortBy } from 'es-toolkit';
import { computeScore } from '../../src/modules/reports/score';
import { loadFixture } from '../fixtures/fixtureFiles';
import {
  getSessionState,
  listMissingQuestionIds,
  loadOutcomes,
} from '../support/appActions';
import { createApp } from '../support/testApp';
import { findKeys, getStoredData } from '../support/testStorage';

// Version 1's own stores wrote the fixture: 1,000 ended sessions of every kind, and a full mock in
// progress. Its history and reports give the expected results. Never regenerate it.

const FIXTURE = loadFixture('largeVersion1');
const RECORDS = new Map(Object.entries(FIXTURE.records));

const getFixtureData = key => getStoredData(RECORDS, key);

let app;
let outcomes;
let completedOutcomes;
const upgradeFractions = [];

beforeAll(async () => {
  jest.useFakeTimers({ now: Date.parse(FIXTURE.savedAt) });
  app = await createApp({ records: RECORDS });
  app.status.subscribe(status => upgradeFractions.push(status.upgradeFraction));
  await app.loadStores();
  outcomes = await loadOutcomes(app);
  completedOutcomes = outcomes.filter(
    ({ session }) => session.status === 'completed',
  );
});

test('no record counts as damaged', () => {
  expect(app.services.logger.errors).toEqual([]);
});

test('all 1,000 sessions open, in order, with their marks', () => {
  const fields = ['sessionId', 'status', 'endedAt', 'isCounted'];
  const expectedEntries = sortBy(
    findKeys(RECORDS, /^history:/).flatMap(getFixtureData),
    ['sequenceNumber'],
  );
  expect(outcomes).toHaveLength(1000);
  expect(
    outcomes.map(({ entry, report }) => [pick(entry, fields), report.marks]),
  ).toEqual(expectedEntries.map(entry => [pick(entry, fields), entry.marks]));
});

test('every completed session keeps its marks available, and the targets that its report named', () => {
  for (const { session, report, results } of completedOutcomes) {
    const expected = getFixtureData(`report:${session.id}`);
    expect(report.marksAvailable).toBe(expected.marksAvailable);
    for (const { index, targetSeconds } of expected.timeOverruns) {
      expect(results[index].targetSeconds).toBe(targetSeconds);
    }
  }
});

test('every completed mock keeps the causes of its lost marks', () => {
  const fields = ['marksLostTime', 'marksLostRushing', 'marksLostAccuracy'];
  const mocks = completedOutcomes.filter(({ entry }) => entry.type !== 'drill');
  expect(mocks.map(({ report }) => pick(report, fields))).toEqual(
    mocks.map(({ session }) =>
      pick(getFixtureData(`report:${session.id}`), fields),
    ),
  );
});

test('every report agrees with its review', () => {
  for (const { report, results } of outcomes) {
    expect(report).toMatchObject(computeScore(results));
  }
});

test('every question can be reviewed', async () => {
  expect(await listMissingQuestionIds(app, outcomes)).toEqual([]);
});

test('the seen questions stay seen', () => {
  expect([...app.progress.getState().seenLog.keys()].sort()).toEqual(
    getFixtureData('questionLog').seenIds.sort(),
  );
});

test('the mock in progress resumes with its answers, question and deadlines', () => {
  const { activeSessionId } = getFixtureData('overview');
  const { session, responses } = getSessionState(app);
  expect(session).toMatchObject(
    pick(getFixtureData(`session:${activeSessionId}`), [
      'id',
      'status',
      'currentIndex',
      'sectionDeadlines',
    ]),
  );
  expect(responses.map(response => response.answer)).toEqual(
    findKeys(RECORDS, `^response:${activeSessionId}`).map(
      key => getFixtureData(key).answer,
    ),
  );
});

test('progress is reported from 0 to nearly 1, in small forward steps', () => {
  const steps = [...upgradeFractions, 1].map(
    (fraction, index) => fraction - (upgradeFractions[index - 1] ?? 0),
  );
  expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...steps)).toBeLessThan(0.05);
});
