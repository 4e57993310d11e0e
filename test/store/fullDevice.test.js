import {
  completeSession,
  endSections,
  getSeenIds,
  getSession,
  getSessionState,
  loadHistoryIds,
  openSession,
  QR_TASTER,
  selectOption,
  SPRINT,
  TASTER_QUESTION_COUNT,
  VR_TASTER,
} from '../support/appActions';
import {
  flushPromises,
  installFakeTimers,
  launchPremiumApp,
  restartApp,
} from '../support/testApp';
import {
  failCall,
  failUnlessRemoval,
  findKeys,
  setQuota,
} from '../support/testStorage';

let app;
let drillIds;
let mockId;

const isWriteFailing = () => app.status.getState().isWriteFailing;

beforeEach(async () => {
  installFakeTimers();
  app = await launchPremiumApp();
  drillIds = [
    await completeSession(app, VR_TASTER),
    await completeSession(app, QR_TASTER),
  ];
  mockId = await openSession(app, SPRINT);
  await app.waitForWrites();
});

describe('on a device with no space for an answer', () => {
  beforeEach(async () => {
    setQuota(app.storage);
    selectOption(app, 2);
    app.session.dispatchEvent({ type: 'next' });
    await flushPromises();
    expect(isWriteFailing()).toBe(true);
  });

  test('deleting a session lets the answer be stored at once', async () => {
    await app.progress.deleteSession(drillIds[0]);
    await flushPromises();
    expect(isWriteFailing()).toBe(false);
    app = await restartApp(app);
    expect(getSessionState(app).responses[0].answer).toEqual([2]);
    expect(await loadHistoryIds(app)).toEqual([drillIds[1]]);
  });

  test('a reset ends the failure, and keeps the seen questions', async () => {
    await app.resetAllProgress();
    await flushPromises();
    expect(isWriteFailing()).toBe(false);
    app = await restartApp(app);
    expect(findKeys(app.storage.records, /^(active|ended)/)).toEqual([]);
    expect(getSeenIds(app).size).toBe(2 * TASTER_QUESTION_COUNT + 2);
  });
});

describe('while writes keep failing', () => {
  beforeEach(() => {
    app.storage.beforeWrite = failUnlessRemoval;
    selectOption(app, 2);
  });

  test('a deletion that resolves survives a kill', async () => {
    await app.progress.deleteSession(drillIds[0]);
    expect(await loadHistoryIds(await restartApp(app))).toEqual([drillIds[1]]);
  });

  test('so does the deletion of a mock whose end was never stored', async () => {
    endSections(app, 4);
    await app.progress.deleteSession(mockId);
    app = await restartApp(app);
    expect(findKeys(app.storage.records, mockId)).toEqual([]);
  });

  test('a reset that resolves survives a kill, and the mock does not return', async () => {
    await app.resetAllProgress();
    app = await restartApp(app);
    expect(await loadHistoryIds(app)).toEqual([]);
    expect(getSession(app)).toBeNull();
  });

  test('a deletion does not hide the failure', async () => {
    await flushPromises();
    const listener = jest.fn();
    app.status.subscribe(listener);
    await app.progress.deleteSession(drillIds[0]);
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('when storage also refuses removals', () => {
  beforeEach(() => {
    app.storage.beforeWrite = failCall;
  });

  test('a deletion rejects, and the session stays in the history', async () => {
    await expect(app.progress.deleteSession(drillIds[0])).rejects.toThrow(
      'Simulated failure',
    );
    expect(await loadHistoryIds(app)).toEqual(drillIds);
  });

  test('a reset rejects, and the sessions stay in the history', async () => {
    await expect(app.resetAllProgress()).rejects.toThrow('Simulated failure');
    expect(await loadHistoryIds(app)).toEqual([...drillIds, mockId]);
  });
});
