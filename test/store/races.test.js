import { bundledContent } from '../../src/content';
import { getSection } from '../../src/content/sections';
import { HISTORY_PAGE_SIZE } from '../../src/modules/history/historyPages';
import {
  endSections,
  fillHistory,
  getSession,
  getSessionState,
  getSummary,
  loadHistoryIds,
  openSession,
  selectOption,
  SPRINT,
} from '../support/appActions';
import {
  advanceSeconds,
  flushPromises,
  installFakeTimers,
  launchPremiumApp,
  listOutcomes,
  restartApp,
  restartAtEachKillPoint,
} from '../support/testApp';
import { delayCall, findKeys, getStoredData } from '../support/testStorage';

const SJ_SECONDS = 7 * 60;

let app;

function delayNextQuestionLoad() {
  jest.spyOn(app.content, 'loadQuestions').mockImplementationOnce(async ids => {
    await delayCall(1000)();
    return bundledContent.loadQuestions(ids);
  });
}

beforeEach(async () => {
  installFakeTimers();
  app = await launchPremiumApp({ content: { ...bundledContent } });
});

test('a double tap on Start starts one mock', async () => {
  await Promise.all([openSession(app, SPRINT), openSession(app, SPRINT)]);
  await app.waitForWrites();
  expect(findKeys(app.storage.records, /^(active|ended)Session:/)).toHaveLength(
    1,
  );
});

describe('in a mock', () => {
  let mockId;

  beforeEach(async () => {
    mockId = await openSession(app, SPRINT);
  });

  test('a double tap on End section closes one section', () => {
    app.session.dispatchEvent({ type: 'endSection', sectionIndex: 0 });
    app.session.dispatchEvent({ type: 'endSection', sectionIndex: 0 });
    expect(getSession(app).currentSectionIndex).toBe(1);
  });

  test('a double tap on End section in the last section records one result', async () => {
    endSections(app, 4);
    app.session.dispatchEvent({ type: 'endSection', sectionIndex: 3 });
    expect(await loadHistoryIds(app)).toEqual([mockId]);
  });

  test('quick taps on Next are all stored', async () => {
    app.session.dispatchEvent({ type: 'next' });
    app.session.dispatchEvent({ type: 'next' });
    app.session.dispatchEvent({ type: 'next' });
    await app.waitForWrites();
    expect(getSession(await restartApp(app)).currentIndex).toBe(3);
  });

  test('an event that a subscriber dispatches is stored after the one that notified it', async () => {
    const unsubscribe = app.session.subscribe(() => {
      unsubscribe();
      selectOption(app, 2);
    });
    selectOption(app, 1);
    await app.waitForWrites();
    app = await restartApp(app);
    expect(getSessionState(app).responses[0].answer).toEqual([2]);
  });

  test('waitForWrites includes the report of a mock that has just ended', async () => {
    await app.waitForWrites();
    endSections(app, 4);
    await app.waitForWrites();
    expect(app.storage.records.has(`report:${mockId}`)).toBe(true);
    expect(
      getStoredData(app.storage.records, 'overview').activeSessionId,
    ).toBeNull();
  });

  test('a mock that replaces it uses another paper', async () => {
    const { templateOrPackId } = getSession(app);
    await openSession(app, SPRINT);
    expect(getSession(app).templateOrPackId).not.toBe(templateOrPackId);
  });

  test('a reset leaves nothing that its clock could write again', async () => {
    await app.resetAllProgress();
    await advanceSeconds(10);
    expect(findKeys(app.storage.records, mockId)).toEqual([]);
  });
});

test('a reset during a start also removes the new mock', async () => {
  delayNextQuestionLoad();
  app.launcher.launchSession(SPRINT);
  await flushPromises();
  app.resetAllProgress();
  await advanceSeconds(10);
  expect(findKeys(app.storage.records, /^(active|ended)/)).toEqual([]);
});

test('a start during a reset survives it', async () => {
  app.storage.beforeListKeys = delayCall(1000);
  app.resetAllProgress();
  app.launcher.launchSession(SPRINT);
  await advanceSeconds(5);
  expect(getSession(await restartApp(app)).status).toBe('inProgress');
});

test('overlapping deletions each remove only their own session', async () => {
  const [firstId, keptId, lastId] = await fillHistory(app, 3);
  await Promise.all(
    [firstId, lastId, firstId].map(id => app.progress.deleteSession(id)),
  );
  await app.waitForWrites();
  expect(await loadHistoryIds(await restartApp(app))).toEqual([keptId]);
});

describe('while a missing history page is rebuilt', () => {
  let earlierIds;

  beforeEach(async () => {
    earlierIds = await fillHistory(app, HISTORY_PAGE_SIZE + 1);
    app.storage.records.delete('history:0');
    app = await restartApp(app);
  });

  test('a mock that starts can be resumed after a kill', async () => {
    delayNextQuestionLoad();
    app.launcher.launchSession(SPRINT);
    await flushPromises();
    app.progress.loadHistory();
    await advanceSeconds(1);
    expect(getSession(await restartApp(app))?.id).toBe(getSession(app).id);
  });

  test.each([0, 1, 2, 3, 4, 5, 6])(
    'a mock that ends after %d reads is recorded once, wherever the app is killed',
    async readCount => {
      const mockId = await openSession(app, SPRINT);
      endSections(app, 3);
      app.storage.beforeRead = delayCall(1000);
      app.progress.loadHistory();
      await advanceSeconds(readCount);
      const apps = await restartAtEachKillPoint(app, async () => {
        endSections(app, 4);
        await advanceSeconds(SJ_SECONDS);
      });
      const outcomes = await listOutcomes(apps, async restarted => ({
        evidenceCount:
          getSummary(restarted).skills['QR.accuracy'].evidenceCount,
        historyIds: await loadHistoryIds(restarted),
      }));
      expect(outcomes).toEqual([
        {
          evidenceCount: getSection('QR').sprintQuestionCount,
          historyIds: [...earlierIds, mockId],
        },
      ]);
    },
  );
});
