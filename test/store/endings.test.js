import { countUnseen } from '../../src/modules/history/seenLog';
import { countDrillQuestions } from '../../src/modules/planning/drillPlan';
import {
  answerDrillQuestions,
  completeSession,
  createTasterRequest,
  endSections,
  FULL_MOCK,
  getEvidenceCount,
  getPracticeContext,
  getSecondsLeft,
  getSeenIds,
  getSession,
  getSessionState,
  getSummary,
  getTaster,
  leaveSession,
  loadHistoryIds,
  openSession,
  selectKey,
  SPRINT,
  TASTER_QUESTION_COUNT,
  VR_TASTER,
  VR_TRIAGE_DRILL,
} from '../support/appActions';
import {
  advanceSeconds,
  installFakeTimers,
  killApp,
  launchApp,
  launchPremiumApp,
  restartApp,
  suspendApp,
} from '../support/testApp';
import { findKeys } from '../support/testStorage';

const HOUR_SECONDS = 3600;

let app;

const countUnseenInTaster = sectionId =>
  countUnseen([getTaster(sectionId)], getSeenIds(app));

beforeEach(async () => {
  installFakeTimers();
  app = await launchApp();
});

describe('a DM taster that another session ends on its second question', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = await openSession(app, createTasterRequest('DM'));
    answerDrillQuestions(app, 1);
    leaveSession(app);
    await openSession(app, VR_TASTER);
  });

  test('is marked on the two questions that were displayed', async () => {
    const { entry, results } = await app.progress.loadOutcome(sessionId);
    expect(entry).toMatchObject({ status: 'completed', wasEndedEarly: true });
    expect(results.map(result => result.outcome)).toEqual(['right', 'blank']);
  });

  test('counts them towards the skills', () => {
    expect(getEvidenceCount(app, 'DM.accuracy')).toBe(2);
  });

  test('leaves the others unseen, so that the taster can still give all of its evidence', async () => {
    expect(countUnseenInTaster('DM')).toBe(TASTER_QUESTION_COUNT - 2);
    await openSession(app, createTasterRequest('DM'));
    answerDrillQuestions(app, TASTER_QUESTION_COUNT);
    await app.waitForWrites();
    expect(getEvidenceCount(app, 'DM.accuracy')).toBe(TASTER_QUESTION_COUNT);
  });
});

describe('a mock that another session ends', () => {
  beforeEach(async () => {
    app = await launchPremiumApp();
  });

  test('counts, but is not the mock that readiness needs', async () => {
    await openSession(app, SPRINT);
    endSections(app, 3);
    await openSession(app, VR_TASTER);
    expect(getEvidenceCount(app, 'SJ.accuracy')).toBe(1);
    expect(getSummary(app).hasReadinessMock).toBe(false);
  });

  test('during its first instructions leaves no record', async () => {
    await app.launcher.launchSession(FULL_MOCK);
    const mockId = getSession(app).id;
    await openSession(app, VR_TASTER);
    await app.waitForWrites();
    expect(await loadHistoryIds(app)).toEqual([]);
    expect(findKeys(app.storage.records, mockId)).toEqual([]);
  });
});

describe('a timed drill of repeats that runs out on its third question', () => {
  let outcome;

  beforeEach(async () => {
    await completeSession(app, VR_TASTER);
    const sessionId = await openSession(app, VR_TRIAGE_DRILL);
    answerDrillQuestions(app, 2);
    await advanceSeconds(getSecondsLeft(app));
    outcome = await app.progress.loadOutcome(sessionId);
  });

  test('counts every question as a repeat, reached or not', () => {
    expect(outcome.report).toMatchObject({
      seenCount: 3,
      repeatCount: outcome.session.sections[0].questionIds.length,
    });
  });

  test('does not make the unreached questions unseen', () => {
    expect(countUnseenInTaster('VR')).toBe(0);
  });

  test('moves no skill', () => {
    expect(outcome.summaryAfter.skills).toEqual(outcome.summaryBefore.skills);
  });
});

describe('a taster that is paused on its 10th question', () => {
  let sessionId;

  beforeEach(async () => {
    sessionId = await openSession(app, VR_TASTER);
    answerDrillQuestions(app, 9);
    leaveSession(app);
    await app.waitForWrites();
  });

  test('is included in the unseen count, also after a restart', async () => {
    expect(countUnseenInTaster('VR')).toBe(TASTER_QUESTION_COUNT - 10);
    app = await restartApp(app);
    expect(countUnseenInTaster('VR')).toBe(TASTER_QUESTION_COUNT - 10);
  });

  test('leaves the next drill the unseen questions that it was promised', async () => {
    const { unseenCount } = countDrillQuestions(
      VR_TASTER,
      getPracticeContext(app),
    );
    await openSession(app, VR_TASTER);
    expect(
      getSessionState(app).responses.filter(response => response.isFirstSight),
    ).toHaveLength(unseenCount);
  });

  describe.each([
    ['in the background', () => suspendApp(app, 25 * HOUR_SECONDS)],
    [
      'with the app closed',
      async () => {
        killApp(app);
        app.services.clock.skipSeconds(25 * HOUR_SECONDS);
        app = await restartApp(app);
      },
    ],
  ])('after 25 hours %s', (_, waitForAbandonment) => {
    beforeEach(waitForAbandonment);

    test('is abandoned, with its marks and its review', async () => {
      const { entry, report, results } =
        await app.progress.loadOutcome(sessionId);
      expect(entry.status).toBe('abandoned');
      expect(report).toMatchObject({ marks: 9, marksAvailable: 10 });
      expect(results).toHaveLength(10);
    });

    test('stays out of the skills', () => {
      expect(getEvidenceCount(app, 'VR.accuracy')).toBe(0);
    });

    test('raises the notice of its end', () => {
      expect(app.session.getState().hasEndNotice).toBe(true);
    });
  });

  describe('on screen at its 24th hour', () => {
    beforeEach(async () => {
      await suspendApp(app, 24 * HOUR_SECONDS - 5);
      app.session.setScreenVisibility('question');
      await advanceSeconds(10);
    });

    test('can be finished, and counts', async () => {
      answerDrillQuestions(app, TASTER_QUESTION_COUNT - 9);
      await app.waitForWrites();
      expect(getSession(app).status).toBe('completed');
      expect(getEvidenceCount(app, 'VR.accuracy')).toBe(TASTER_QUESTION_COUNT);
    });

    test('is abandoned once it is left, with the answer given since', async () => {
      selectKey(app);
      leaveSession(app);
      const { entry, report } = await app.progress.loadOutcome(sessionId);
      expect([entry.status, report.marks]).toEqual(['abandoned', 10]);
    });
  });
});
