import { sumBy, uniq } from 'es-toolkit';
import { SECTIONS } from '../../src/content/sections';
import {
  fillHistory,
  FULL_MOCK,
  loadHistoryIds,
  openSession,
  selectOption,
} from '../support/appActions';
import {
  createApp,
  installFakeTimers,
  killApp,
  launchPremiumApp,
} from '../support/testApp';
import {
  createTestStorage,
  failCall,
  findKeys,
  getStoredData,
} from '../support/testStorage';

const FULL_QUESTION_COUNT = sumBy(SECTIONS, section => section.questionCount);

beforeAll(installFakeTimers);

describe('with 200 full mocks in a storage that cannot read a value over 2 MB', () => {
  const MAX_VALUE_BYTES = 2000000;
  let records;
  let mockIds;
  let storage;

  beforeAll(async () => {
    const app = await launchPremiumApp();
    mockIds = await fillHistory(app, 200, FULL_MOCK);
    records = killApp(app);
  });

  beforeEach(() => {
    storage = createTestStorage(records);
    const isTooLarge = key =>
      Buffer.byteLength(storage.records.get(key) ?? '') > MAX_VALUE_BYTES;
    storage.beforeRead = keys => keys.some(isTooLarge) && failCall();
  });

  test('every report and every set of answers opens', async () => {
    const { progress } = await launchPremiumApp({ storage });
    for (const mockId of mockIds) {
      const { results, report } = await progress.loadOutcome(mockId);
      expect(results[0].response.answer).toEqual([1]);
      expect(report.blankCount).toBe(FULL_QUESTION_COUNT - 1);
    }
  });

  test('the history lists them all', async () => {
    const app = await launchPremiumApp({ storage });
    expect(await loadHistoryIds(app)).toEqual(mockIds);
  });

  test('a rebuild keeps them all', async () => {
    storage.records.delete('overview');
    const app = await launchPremiumApp({ storage });
    expect(await loadHistoryIds(app)).toEqual(mockIds);
  });
});

describe('whatever the history size', () => {
  const SESSION_COUNTS = [1, 51, 1000];
  const recordsBySessionCount = new Map();
  const sessionIds = [];

  const launchWithHistory = sessionCount =>
    launchPremiumApp({ records: recordsBySessionCount.get(sessionCount) });

  /** Resolves to the keys that are read before the first screen. Rejects if the keys are listed. */
  async function listLaunchReads(records) {
    const app = await createApp({ planId: 'lifetime', records });
    app.storage.beforeListKeys = failCall;
    await app.loadStores();
    return app.storage.readKeys;
  }

  async function measureAnswerBytes(sessionCount) {
    const app = await launchWithHistory(sessionCount);
    await openSession(app, FULL_MOCK);
    await app.waitForWrites();
    app.storage.writtenBatches = [];
    selectOption(app, 1);
    await app.waitForWrites();
    return sumBy(app.storage.writtenBatches.flat(), ([key, value]) =>
      Buffer.byteLength(key + value),
    );
  }

  async function deleteSessionAt(sessionCount, index) {
    const app = await launchWithHistory(sessionCount);
    await app.progress.deleteSession(sessionIds[index]);
    await app.waitForWrites();
    return app;
  }

  async function readFolds(app) {
    await app.waitForWrites();
    const { records } = app.storage;
    return {
      summary: getStoredData(records, 'overview').summary,
      pages: findKeys(records, /^history:/).map(key =>
        getStoredData(records, key),
      ),
    };
  }

  beforeAll(async () => {
    const app = await launchPremiumApp();
    for (const sessionCount of SESSION_COUNTS) {
      sessionIds.push(
        ...(await fillHistory(app, sessionCount - sessionIds.length)),
      );
      recordsBySessionCount.set(sessionCount, new Map(app.storage.records));
    }
  });

  test.each(SESSION_COUNTS)(
    'launch with %d sessions reads no collection, and no record twice',
    async sessionCount => {
      const keys = await listLaunchReads(
        recordsBySessionCount.get(sessionCount),
      );
      expect(keys).toEqual(uniq(keys).filter(key => !key.includes(':')));
    },
  );

  test.each(SESSION_COUNTS)(
    'launch with %d sessions adds only the records of a full mock in progress',
    async sessionCount => {
      const idleKeys = await listLaunchReads(recordsBySessionCount.get(1));
      const app = await launchWithHistory(sessionCount);
      await openSession(app, FULL_MOCK);
      await app.waitForWrites();
      expect(await listLaunchReads(killApp(app))).toHaveLength(
        idleKeys.length + 2 + FULL_QUESTION_COUNT,
      );
    },
  );

  test.each(SESSION_COUNTS)(
    'an answer with %d sessions writes the bytes of one with none, but for the digits of the sequence number',
    async sessionCount => {
      const extraDigitCount = String(sessionCount).length - 1;
      expect(await measureAnswerBytes(sessionCount)).toBe(
        (await measureAnswerBytes(0)) + extraDigitCount,
      );
    },
  );

  test('an answer in a full mock writes at most 20 kB', async () => {
    expect(await measureAnswerBytes(1000)).toBeLessThanOrEqual(20000);
  });

  test('deleting the newest of 1000 sessions writes one history page', async () => {
    const { storage } = await deleteSessionAt(1000, 999);
    const writtenRecords = new Map(storage.writtenBatches.flat());
    expect(findKeys(writtenRecords, /^history:/)).toHaveLength(1);
  });

  test('deleting the newest of 1000 sessions reads only the last history page', async () => {
    const { storage } = await deleteSessionAt(1000, 999);
    expect(
      uniq(storage.readKeys).filter(key => key.startsWith('history:')),
    ).toEqual(['history:49']);
  });

  test('a partly loaded history loads the rest in order, after a new session', async () => {
    const app = await launchWithHistory(51);
    await app.progress.loadHistory(entries => entries.length > 0);
    const [newId] = await fillHistory(app, 1);
    expect(await loadHistoryIds(app)).toEqual([
      ...sessionIds.slice(0, 51),
      newId,
    ]);
  });

  test.each([0, 20, 21, 50])(
    'deleting session %d of 51 stores the history that a replay gives',
    async index => {
      const app = await deleteSessionAt(51, index);
      const records = new Map(killApp(app));
      records.delete('overview');
      const replayedApp = await launchPremiumApp({ records });
      expect(await readFolds(app)).toEqual(await readFolds(replayedApp));
    },
  );
});
