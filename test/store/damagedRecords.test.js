import { isDeepStrictEqual } from 'node:util';
import { computeScore, sumScores } from '../../src/modules/reports/score';
import { findDefinition } from '../../src/services/storage/database';
import { parseKey } from '../../src/services/storage/keys';
import {
  endSections,
  getSession,
  getSessionState,
  getSummary,
  loadHistoryIds,
  SPRINT_QUESTION_COUNT,
} from '../support/appActions';
import { openEverySession, playTwoPageHistory } from '../support/playedHistory';
import {
  createApp,
  installFakeTimers,
  killApp,
  LAUNCH_MS,
  launchPremiumApp,
  restartApp,
} from '../support/testApp';
import {
  editRecord,
  findKeys,
  getStoredData,
  listKillStates,
} from '../support/testStorage';

const truncateValue = value => value.slice(0, value.length / 2);
const getRole = key => findDefinition(parseKey(key).name).role;
const getCopyKey = key => `damaged:${LAUNCH_MS}:${key}`;

let records;
let historyIds;
let activeId;

async function launchWithDamage(key, damageValue = truncateValue) {
  const damagedRecords = new Map(records).set(
    key,
    damageValue(records.get(key)),
  );
  return openEverySession(await launchPremiumApp({ records: damagedRecords }));
}

async function launchWithEdit(key, editData) {
  const editedRecords = editRecord(new Map(records), key, ({ data }) =>
    editData(data),
  );
  return openEverySession(await launchPremiumApp({ records: editedRecords }));
}

beforeAll(async () => {
  installFakeTimers();
  ({ records, historyIds, activeId } = await playTwoPageHistory());
});

beforeEach(installFakeTimers);

describe.each([
  ['truncated', truncateValue],
  [
    'given the wrong shape',
    value => JSON.stringify({ ...JSON.parse(value), data: 'text' }),
  ],
])('with each stored key in turn %s', (_, damageValue) => {
  const results = [];

  const findFailingKeys = (isRelevant, isExpected) =>
    results
      .filter(result => isRelevant(result.key) && !isExpected(result))
      .map(({ key }) => key);
  const isOriginal = key => getRole(key) === 'original';
  const isEndedSession = key => key.startsWith('endedSession:');

  beforeAll(async () => {
    for (const key of records.keys()) {
      const app = await launchWithDamage(key, damageValue);
      results.push({ key, app, stored: killApp(app) });
    }
  });

  test('the app starts', () => {
    expect(results.map(({ key }) => parseKey(key).name)).toEqual(
      expect.arrayContaining([
        'formatVersion',
        'settings',
        'entitlement',
        'seenQuestions',
        'activeSession',
        'activeSections',
        'activeResponse',
        'endedSession',
        'overview',
        'history',
        'report',
        'attempts',
        'dailyDrills',
      ]),
    );
  });

  test('the damage is logged with its cause', () => {
    for (const { key, app } of results) {
      expect(app.services.logger.errors).toContainEqual({
        message: `Record "${key}" failed validation`,
        cause: expect.stringContaining('Invalid'),
      });
    }
  });

  test('the user is told exactly if it is an original', () => {
    const reportedKeys = results
      .filter(({ app }) => app.status.getState().hasDamagedRecord)
      .map(({ key }) => key);
    expect(reportedKeys).toEqual([...records.keys()].filter(isOriginal));
  });

  test('an original is kept under a "damaged:" key', () => {
    expect(
      findFailingKeys(
        isOriginal,
        ({ key, stored }) =>
          stored.get(getCopyKey(key)) === damageValue(records.get(key)),
      ),
    ).toEqual([]);
  });

  test('no other original changes, except the header of damaged sections', () => {
    const changes = results.flatMap(({ key, stored }) =>
      [...records.keys()]
        .filter(isOriginal)
        .filter(
          other => other !== key && stored.get(other) !== records.get(other),
        )
        .map(changedKey => ({ key, changedKey })),
    );
    expect(changes).toEqual([
      {
        key: `activeSections:${activeId}`,
        changedKey: `activeSession:${activeId}`,
      },
    ]);
  });

  test('the skills are unchanged, unless it is an ended session', () => {
    const { skills } = getStoredData(records, 'overview').summary;
    for (const { app } of results.filter(({ key }) => !isEndedSession(key))) {
      expect(getSummary(app).skills).toEqual(skills);
    }
  });

  test('an ended session leaves the history, and no other does', () => {
    for (const { key, app } of results) {
      const { entries } = app.progress.getState();
      expect(entries.map(entry => entry.sessionId)).toEqual(
        historyIds.filter(id => key !== `endedSession:${id}`),
      );
    }
  });

  test('a derived record is rebuilt exactly', () => {
    expect(
      findFailingKeys(
        key => getRole(key) === 'derived',
        ({ key, stored }) =>
          isDeepStrictEqual(
            getStoredData(stored, key),
            getStoredData(records, key),
          ),
      ),
    ).toEqual([]);
  });
});

test.each([
  ['empty', () => ''],
  ['JSON null', () => 'null'],
  ['without an envelope', value => JSON.stringify(JSON.parse(value).data)],
])('a record that is %s counts as damaged', async (_, damageValue) => {
  const app = await launchWithDamage('settings', damageValue);
  expect(findKeys(app.storage.records, /^damaged:/)).toEqual([
    getCopyKey('settings'),
  ]);
});

test('a kill during recovery never discards the damaged value', async () => {
  const damagedValue = truncateValue(records.get('seenQuestions'));
  const app = await launchWithDamage('seenQuestions');
  const killStates = listKillStates(
    new Map(records).set('seenQuestions', damagedValue),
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

describe('a response whose orderInSession has changed from 19 to 99', () => {
  describe('in the mock in progress', () => {
    let app;
    let key;

    beforeEach(async () => {
      key = `activeResponse:${activeId}:19`;
      app = await launchWithEdit(key, response => {
        response.orderInSession = 99;
      });
    });

    test('is set aside', () => {
      expect(
        getStoredData(app.storage.records, getCopyKey(key)).orderInSession,
      ).toBe(99);
    });

    test('leaves the other answers, and a mock that can be finished', async () => {
      expect(getSessionState(app).responses[0].answer).toEqual([2]);
      endSections(app, 4);
      const { report } = await app.progress.loadOutcome(activeId);
      expect(report.blankCount).toBe(SPRINT_QUESTION_COUNT - 1);
    });
  });

  describe('in an ended mock', () => {
    let app;
    let key;

    beforeEach(async () => {
      key = `endedSession:${historyIds.at(-1)}`;
      app = await launchWithEdit(key, ({ responses }) => {
        responses[19].orderInSession = 99;
      });
    });

    test('is set aside', () => {
      const { responses } = getStoredData(app.storage.records, getCopyKey(key));
      expect(responses[19].orderInSession).toBe(99);
    });

    test('leaves the other responses', async () => {
      const { results } = await app.progress.loadOutcome(historyIds.at(-1));
      expect(results.map(result => result.response)).toEqual(
        getStoredData(records, key).responses.toSpliced(19, 1),
      );
    });

    test('leaves a report, a review and a history entry that agree', async () => {
      const { results, report, entry } = await app.progress.loadOutcome(
        historyIds.at(-1),
      );
      expect(report).toMatchObject(computeScore(results));
      expect(sumScores(entry.sectionScores)).toEqual(computeScore(results));
    });
  });
});

test.each([
  ['currentIndex', 99],
  ['currentSectionIndex', 99],
  ['currentSectionIndex', 2],
  ['deferredIndexes', [99]],
  ['status', 'completed'],
])(
  'a session in progress whose %s has changed to %j is set aside',
  async (field, value) => {
    const key = `activeSession:${activeId}`;
    const app = await launchWithEdit(key, header => {
      header[field] = value;
    });
    expect(getSession(app)).toBeNull();
    expect(findKeys(app.storage.records, /^damaged:/)).toEqual([
      getCopyKey(key),
    ]);
  },
);

test('a reset recovers from a valid record that crashes every launch', async () => {
  const app = await createApp({
    records: editRecord(
      new Map(records),
      `activeSession:${activeId}`,
      ({ data }) => {
        data.lastTickMs = 1e20;
      },
    ),
  });
  await expect(app.loadStores()).rejects.toThrow();
  await app.resetAllProgress();
  await app.loadStores();
  expect(await loadHistoryIds(app)).toEqual([]);
});
