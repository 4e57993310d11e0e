import {
  completeSession,
  endSections,
  fillHistory,
  getSecondsLeft,
  getSession,
  getSessionState,
  loadHistoryIds,
  openSession,
  selectKey,
  selectOption,
  SPRINT,
  SPRINT_QUESTION_COUNT,
  VR_TASTER,
} from '../support/appActions';
import {
  advanceSeconds,
  createApp,
  flushPromises,
  installFakeTimers,
  killApp,
  launchApp,
  restartApp,
} from '../support/testApp';
import {
  createTestStorage,
  delayCall,
  failCall,
  parseRecords,
} from '../support/testStorage';

const VR_SECONDS = 6 * 60;

let app;

beforeEach(async () => {
  installFakeTimers();
  app = await launchApp();
});

describe('an answer 100 ms before the deadline, with writes that take 2 s', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = await openSession(app, SPRINT);
    await advanceSeconds(VR_SECONDS - 0.1);
    app.storage.beforeWrite = delayCall(2000);
    app.storage.writtenBatches = [];
    selectKey(app);
    await advanceSeconds(0.1);
  });

  test('is marked without waiting for storage', async () => {
    app.session.dispatchEvent({ type: 'endClosingReview' });
    endSections(app, 4);
    const { report } = await app.progress.loadOutcome(sessionId);
    expect(report.marks).toBe(1);
  });

  test('is stored before the expiry of its section', async () => {
    await advanceSeconds(8);
    const writtenData = app.storage.writtenBatches
      .flat()
      .map(([, value]) => JSON.parse(value).data);
    expect(writtenData).toMatchObject([
      { isCorrect: true, secondsSpent: VR_SECONDS - 0.1 },
      { phase: 'questions' },
      { isCorrect: true, secondsSpent: VR_SECONDS },
      { phase: 'closingReview' },
    ]);
  });
});

describe('when storage is full during a mock', () => {
  let sessionId;

  async function freeStorage() {
    app.storage.beforeWrite = () => {};
    await advanceSeconds(2);
  }

  beforeEach(async () => {
    sessionId = await openSession(app, SPRINT);
    await app.waitForWrites();
    app.storage.beforeWrite = failCall;
    selectOption(app, 2);
    await flushPromises();
  });

  test('the failure is reported until a retry succeeds', async () => {
    await advanceSeconds(60);
    expect(app.status.getState().isWriteFailing).toBe(true);
    await freeStorage();
    expect(app.status.getState().isWriteFailing).toBe(false);
  });

  test('the failure is logged once, with its key and cause', async () => {
    await advanceSeconds(60);
    expect(app.services.logger.errors).toEqual([
      {
        message: `Writing "activeResponse:${sessionId}:0" failed`,
        cause: new Error('Simulated failure'),
      },
    ]);
  });

  test('the mock continues', async () => {
    await advanceSeconds(30);
    app.session.dispatchEvent({ type: 'next' });
    selectOption(app, 1);
    expect(getSessionState(app).responses[1].answer).toEqual([1]);
    expect(getSecondsLeft(app)).toBe(VR_SECONDS - 30);
  });

  test('the report opens', async () => {
    endSections(app, 4);
    const { report } = await app.progress.loadOutcome(sessionId);
    expect(report.blankCount).toBe(SPRINT_QUESTION_COUNT - 1);
  });

  test('the retry stores the answer', async () => {
    await freeStorage();
    app = await restartApp(app);
    expect(getSessionState(app).responses[0].answer).toEqual([2]);
  });

  test('clock checkpoints do not accumulate in the queue', async () => {
    await advanceSeconds(300);
    app.storage.writtenBatches = [];
    await freeStorage();
    // Two writes for the answer, and two for at most one checkpoint.
    expect(app.storage.writtenBatches.length).toBeLessThanOrEqual(4);
  });
});

test('a first launch does not wait for a full storage', async () => {
  app = await createApp();
  app.storage.beforeWrite = failCall;
  await expect(app.loadStores()).resolves.toBeUndefined();
});

describe.each([
  'formatVersion',
  'pendingReset',
  'overview',
  'seenQuestions',
  'activeSession',
  'activeSections',
  'activeResponse',
  'settings',
  'entitlement',
  'dailyDrills',
])('when reading a %s record throws at launch', kind => {
  let sessionId;
  let records;

  beforeEach(async () => {
    await completeSession(app, VR_TASTER);
    sessionId = await openSession(app, SPRINT);
    await app.waitForWrites();
    records = killApp(app);
    app = await createApp({ records, services: app.services });
    app.storage.beforeRead = keys => keys[0].startsWith(kind) && failCall();
    await expect(app.loadStores()).rejects.toThrow('Simulated failure');
  });

  test('no record changes', async () => {
    await flushPromises();
    expect(parseRecords(app.storage.records)).toEqual(parseRecords(records));
  });

  test('a retry resumes the mock', async () => {
    app.storage.beforeRead = () => {};
    await app.loadStores();
    expect(getSession(app).id).toBe(sessionId);
  });
});

test('a deletion that cannot read the history deletes nothing', async () => {
  const sessionIds = await fillHistory(app, 2);
  app = await restartApp(app);
  app.storage.beforeRead = failCall;
  await expect(app.progress.deleteSession(sessionIds[1])).rejects.toThrow();
  await app.waitForWrites();
  expect(await loadHistoryIds(await restartApp(app))).toEqual(sessionIds);
});

test('a reset that cannot list the keys deletes nothing', async () => {
  const sessionIds = await fillHistory(app, 2);
  app.storage.beforeListKeys = failCall;
  await expect(app.resetAllProgress()).rejects.toThrow();
  await app.waitForWrites();
  expect(await loadHistoryIds(await restartApp(app))).toEqual(sessionIds);
});

test('a rebuild that cannot list the keys is repeated at the next read', async () => {
  const sessionIds = await fillHistory(app, 2);
  app.storage.records.delete('history:0');
  app = await restartApp(app);
  app.storage.beforeListKeys = jest.fn().mockImplementationOnce(failCall);
  await expect(app.progress.loadHistory()).rejects.toThrow();
  expect(await loadHistoryIds(app)).toEqual(sessionIds);
});

test('a start whose questions cannot be loaded writes nothing', async () => {
  app = await restartApp(app, {
    content: { ...app.content, loadQuestions: failCall },
  });
  app.storage.writtenBatches = [];
  await expect(app.launcher.launchSession(SPRINT)).rejects.toThrow();
  await flushPromises();
  expect(app.storage.writtenBatches).toEqual([]);
});

describe('a session whose end could not be added to the history', () => {
  let sessionId;

  beforeEach(async () => {
    await fillHistory(app, 1);
    sessionId = await openSession(app, SPRINT);
    app.storage.beforeRead = jest.fn().mockImplementationOnce(failCall);
    endSections(app, 4);
    await app.waitForWrites();
  });

  test('is logged with its cause', () => {
    expect(app.services.logger.errors).toEqual([
      {
        message: 'Recording a session failed',
        cause: new Error('Simulated failure'),
      },
    ]);
  });

  test('opens', async () => {
    const { results } = await app.progress.loadOutcome(sessionId);
    expect(results).toHaveLength(SPRINT_QUESTION_COUNT);
  });

  test('is added before the next session starts', async () => {
    await openSession(app, VR_TASTER);
    expect(await loadHistoryIds(app)).toContain(sessionId);
  });

  test('is added at the next launch', async () => {
    expect(await loadHistoryIds(await restartApp(app))).toContain(sessionId);
  });
});

test('a question log that cannot be read is logged with its cause, and the app starts', async () => {
  const storage = createTestStorage(killApp(app));
  storage.beforeRead = keys => keys[0].startsWith('attempts') && failCall();
  app = await launchApp({ storage });
  expect(app.services.logger.errors).toEqual([
    {
      message: 'Reading the mistakes failed',
      cause: new Error('Simulated failure'),
    },
  ]);
});
