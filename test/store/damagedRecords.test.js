import { bundledContent } from '../../src/content';
import {
  completeSession,
  endSections,
  fillHistory,
  getQuestionLog,
  getSession,
  getSessionState,
  getSummary,
  loadHistoryIds,
  openSession,
  QR_TASTER,
  selectOption,
  SPRINT,
  VR_TASTER,
} from '../support/appActions';
import {
  installFakeTimers,
  killApp,
  LAUNCH_MS,
  launchPremiumApp,
  restartApp,
} from '../support/testApp';
import {
  findKeys,
  getStoredData,
  listKillStates,
} from '../support/testStorage';

const EVERY_KEY_TIMEOUT_MS = 120000;
const DERIVED_KEY_PATTERN = /^(overview|questionLog|history|report)/;

const truncateValue = value => value.slice(0, value.length / 2);

/** Two history pages with two drills, an abandoned drill and a sprint, and a second sprint in progress. */
let records;
let historyIds;
let activeId;

async function openEverySession(app) {
  for (const sessionId of await loadHistoryIds(app)) {
    await app.progress.loadReport(sessionId);
    await app.progress.loadSessionState(sessionId);
  }
  await app.waitForWrites();
}

async function launchWithDamage(key, damageValue = truncateValue) {
  const app = await launchPremiumApp({
    records: new Map(records).set(key, damageValue(records.get(key))),
  });
  await openEverySession(app);
  return app;
}

beforeAll(async () => {
  installFakeTimers();
  const app = await launchPremiumApp();
  await completeSession(app, VR_TASTER, { accuracy: 0 });
  for (const sessionId of await fillHistory(app, 49)) {
    await app.progress.deleteSession(sessionId);
  }
  await completeSession(app, VR_TASTER, { accuracy: 1 });
  await openSession(app, QR_TASTER);
  await completeSession(app, SPRINT);
  activeId = await openSession(app, SPRINT);
  selectOption(app, 2);
  historyIds = await loadHistoryIds(app);
  await app.waitForWrites();
  // This launch stores LAUNCH_MS as the last clock reading, so later launches change no record.
  records = killApp(await launchPremiumApp({ records: killApp(app) }));
}, EVERY_KEY_TIMEOUT_MS);

beforeEach(installFakeTimers);

describe.each([
  ['truncated', truncateValue],
  ['given the wrong shape', () => '{"version":1,"data":{"id":7}}'],
])('with each stored key in turn %s', (_, damageValue) => {
  const results = [];

  const findFailingKeys = isExpected =>
    results.filter(result => !isExpected(result)).map(({ key }) => key);

  beforeAll(async () => {
    for (const key of records.keys()) {
      const app = await launchWithDamage(key, damageValue);
      results.push({ key, app, stored: killApp(app) });
    }
  }, EVERY_KEY_TIMEOUT_MS);

  test('the app starts', () => {
    // 5 single records, 2 pages, 5 sessions with their sections, 3 reports, and the responses of 3 tasters and 2 sprints.
    expect(results).toHaveLength(5 + 2 + 5 * 2 + 3 + 3 * 12 + 2 * 47);
  });

  test('the damage is reported', () => {
    expect(
      findFailingKeys(({ app }) => app.status.getState().hasDamagedRecord),
    ).toEqual([]);
  });

  test('the damaged value is kept under a "damaged:" key', () => {
    expect(
      findFailingKeys(
        ({ key, stored }) =>
          stored.get(`damaged:${LAUNCH_MS}:${key}`) ===
          damageValue(records.get(key)),
      ),
    ).toEqual([]);
  });

  test('no other record changes, except the owner of damaged sections and an overview that names the session', () => {
    const changes = results.flatMap(({ key, stored }) =>
      [...records.keys()]
        .filter(
          other => other !== key && stored.get(other) !== records.get(other),
        )
        .map(changedKey => ({ key, changedKey })),
    );
    const sectionsKeys = results
      .map(({ key }) => key)
      .filter(key => key.startsWith('sections:'));
    expect(new Set(changes)).toEqual(
      new Set([
        { key: `session:${activeId}`, changedKey: 'overview' },
        { key: `sections:${activeId}`, changedKey: 'overview' },
        ...sectionsKeys.map(key => ({
          key,
          changedKey: key.replace('sections:', 'session:'),
        })),
      ]),
    );
  });

  test('the skills are unchanged', () => {
    const { skills } = getStoredData(records, 'overview').summary;
    for (const { app } of results) {
      expect(getSummary(app).skills).toEqual(skills);
    }
  });

  test('a derived record is rebuilt exactly', () => {
    expect(
      findFailingKeys(
        ({ key, stored }) =>
          !DERIVED_KEY_PATTERN.test(key) ||
          stored.get(key) === records.get(key),
      ),
    ).toEqual([]);
  });
});

test.each([
  ['empty', () => ''],
  ['JSON null', () => 'null'],
  ['without an envelope', value => JSON.stringify(JSON.parse(value).data)],
  ['of a later version', value => value.replace('"version":1', '"version":99')],
])('a record that is %s counts as damaged', async (_, damageValue) => {
  const app = await launchWithDamage('settings', damageValue);
  expect(findKeys(app.storage.records, /^damaged:/)).toEqual([
    `damaged:${LAUNCH_MS}:settings`,
  ]);
});

test('a kill during recovery never discards the damaged value', async () => {
  const damagedValue = truncateValue(records.get('questionLog'));
  const app = await launchWithDamage('questionLog');
  const killStates = listKillStates(
    new Map(records).set('questionLog', damagedValue),
    app.storage.writtenBatches,
  );
  for (const killState of killStates) {
    expect([...killState.values()]).toContain(damagedValue);
  }
});

test('damage is reported at one launch only', async () => {
  const app = await restartApp(await launchWithDamage('settings'));
  expect(app.status.getState().hasDamagedRecord).toBe(false);
});

test('a mock with a damaged response keeps its other answers and can be finished', async () => {
  const app = await launchWithDamage(`response:${activeId}:1`);
  expect(getSessionState(app).responses[0].answer).toEqual([2]);
  endSections(app, 4);
  expect((await app.progress.loadReport(activeId)).blankCount).toBe(46);
});

test('a completed session with a damaged record keeps its report and skills through a rebuild', async () => {
  const sessionId = historyIds.at(-1);
  let app = await launchWithDamage(`session:${sessionId}`);
  app.storage.records.delete('overview');
  app = await restartApp(app);
  expect(getSummary(app)).toEqual(getStoredData(records, 'overview').summary);
  expect(await app.progress.loadReport(sessionId)).toEqual(
    getStoredData(records, `report:${sessionId}`),
  );
});

test('rebuilding an old page does not restore mistakes that a later session corrected', async () => {
  const app = await launchWithDamage('history:0');
  expect([...getQuestionLog(app).missedIds]).toEqual(
    getStoredData(records, 'questionLog').missedIds,
  );
});

test('rebuilding a page does not overwrite a stored report', async () => {
  const reportKey = `report:${historyIds.at(-1)}`;
  const app = await launchPremiumApp({ records });
  await app.progress.deleteSession(historyIds[0]);
  await app.waitForWrites();
  app.storage.records.delete('history:1');
  const { storage } = await restartApp(app);
  expect(storage.records.get(reportKey)).toBe(records.get(reportKey));
});

test('the app starts after an update removes the paper of the mock in progress', async () => {
  const { catalogue, loadQuestions } = bundledContent;
  const content = {
    catalogue: {
      ...catalogue,
      mocks: catalogue.mocks.filter(mock => mock.id !== 'sprint-2'),
    },
    loadQuestions: questionIds =>
      questionIds[0].startsWith('sprint-2')
        ? Promise.reject(new Error('Question is not in the bank'))
        : loadQuestions(questionIds),
  };
  const app = await launchPremiumApp({ records, content });
  expect(getSession(app)).toBeNull();
  expect(await loadHistoryIds(app)).toEqual(historyIds);
});
