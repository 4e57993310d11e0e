import fc from 'fast-check';
import {
  completeSession,
  finishSession,
  FULL_MOCK,
  getQuestionLog,
  getSeenIds,
  getSessionState,
  getSummary,
  loadHistoryIds,
  openSession,
  QR_TASTER,
  selectKey,
  SPRINT,
  TASTER_QUESTION_COUNT,
  VR_TASTER,
} from '../../../test/support/appActions';
import {
  installFakeTimers,
  LAUNCH_MS,
  launchPremiumApp,
  restartApp,
} from '../../../test/support/testApp';
import { findKeys } from '../../../test/support/testStorage';
import { CATALOGUE } from '../../content';
import { listSkillChanges } from '../../modules/history/sessionOutcome';

const PROPERTY_TIMEOUT_MS = 60000;

let app;

beforeEach(async () => {
  installFakeTimers();
  app = await launchPremiumApp();
});

describe('deleting a session', () => {
  const REQUESTS = [
    SPRINT,
    ...CATALOGUE.packs.map(({ id }) => ({ ...VR_TASTER, packId: id })),
  ];
  // The requests are distinct, so no session's first sight of a question depends on another.
  const attemptsArbitrary = fc.uniqueArray(
    fc.record({
      request: fc.constantFrom(...REQUESTS),
      accuracy: fc.constantFrom(0, 0.3, 0.7, 1),
      seed: fc.nat(),
    }),
    { minLength: 1, maxLength: 5, selector: ({ request }) => request },
  );

  async function playAttempts(attempts) {
    const played = await launchPremiumApp();
    for (const { request, ...options } of attempts) {
      await completeSession(played, request, options);
    }
    return played;
  }

  const listSkillValues = played =>
    Object.values(getSummary(played).skills).map(
      ({ skillKey, value, evidenceCount }) => [skillKey, value, evidenceCount],
    );

  test(
    'gives the skills of a user who did only the remaining sessions',
    () =>
      fc.assert(
        fc.asyncProperty(
          attemptsArbitrary,
          fc.nat(),
          async (attempts, index) => {
            const deletedIndex = index % attempts.length;
            const played = await playAttempts(attempts);
            const sessionIds = await loadHistoryIds(played);
            await played.progress.deleteSession(sessionIds[deletedIndex]);
            await played.waitForWrites();
            const expected = listSkillValues(
              await playAttempts(
                attempts.filter(attempt => attempt !== attempts[deletedIndex]),
              ),
            );
            expect(listSkillValues(played)).toEqual(expected);
            expect(listSkillValues(await restartApp(played))).toEqual(expected);
          },
        ),
        { seed: 20270301, numRuns: 25 },
      ),
    PROPERTY_TIMEOUT_MS,
  );

  test('removes its record, responses and report', async () => {
    const sessionId = await completeSession(app, SPRINT);
    await app.progress.deleteSession(sessionId);
    await app.waitForWrites();
    expect(findKeys(app.storage.records, sessionId)).toEqual([]);
  });

  test('makes a later summary agree with the skills', async () => {
    const deletedId = await completeSession(app, VR_TASTER, {
      accuracy: 0,
      rushRate: 1,
    });
    const keptId = await completeSession(app, QR_TASTER);
    await app.progress.deleteSession(deletedId);
    const changes = listSkillChanges(await app.progress.loadOutcome(keptId));
    expect(changes.find(({ after }) => after.skillKey === 'pace')).toEqual({
      before: expect.objectContaining({ value: 50, evidenceCount: 0 }),
      after: getSummary(app).skills.pace,
    });
  });

  test('removes its attempts from the question log', async () => {
    await completeSession(app, VR_TASTER, { accuracy: 0 });
    const expected = getQuestionLog(app);
    await app.progress.deleteSession(await completeSession(app, VR_TASTER));
    await app.waitForWrites();
    expect(getQuestionLog(await restartApp(app))).toEqual(expected);
  });

  test('keeps its questions seen, so a repeat adds no evidence', async () => {
    await app.progress.deleteSession(await completeSession(app, VR_TASTER));
    await app.waitForWrites();
    app = await restartApp(app);
    await completeSession(app, VR_TASTER);
    expect(getSummary(app).skills['VR.accuracy'].evidenceCount).toBe(0);
  });
});

describe('a full mock with 4 questions displayed', () => {
  let firstQuestionId;

  beforeEach(async () => {
    await openSession(app, FULL_MOCK);
    firstQuestionId = getSessionState(app).questions[0].id;
    selectKey(app);
    finishSession(app);
    await app.waitForWrites();
    app = await restartApp(app);
  });

  test('logs 4 attempts', () => {
    const attempts = Object.values(getQuestionLog(app))
      .flatMap(Object.values)
      .flatMap(question => question.attempts);
    expect(attempts.map(({ outcome, cause }) => [outcome, cause])).toEqual([
      ['right', null],
      ['blank', 'time'],
      ['blank', 'time'],
      ['blank', 'time'],
    ]);
  });

  test('logs when each was made', () => {
    expect(getQuestionLog(app).VR[firstQuestionId].attempts).toMatchObject([
      { endedMs: LAUNCH_MS },
    ]);
  });
});

describe('a reset', () => {
  async function resetAndRestart(options) {
    await app.resetAllProgress(options);
    await app.waitForWrites();
    app = await restartApp(app);
  }

  beforeEach(async () => {
    await completeSession(app, VR_TASTER);
    await openSession(app, QR_TASTER);
    app.storage.records.set('damaged:1:session:old', '{');
  });

  test('removes every session record, including damaged copies', async () => {
    await resetAndRestart();
    expect(
      findKeys(app.storage.records, /^(active|ended|report|history|damaged)/),
    ).toEqual([]);
  });

  test('clears the skills and the question log', async () => {
    await resetAndRestart();
    expect(getSummary(app).skills.pace.evidenceCount).toBe(0);
    expect(getQuestionLog(app).VR).toEqual({});
  });

  test('keeps the seen questions, including those of the session in progress', async () => {
    await resetAndRestart();
    expect(getSeenIds(app).size).toBe(TASTER_QUESTION_COUNT + 1);
  });

  test('does not let remembered answers count', async () => {
    await resetAndRestart();
    await completeSession(app, VR_TASTER, { accuracy: 1 });
    expect(getSummary(app).skills['VR.accuracy'].evidenceCount).toBe(0);
  });

  test('for a new user clears the seen questions', async () => {
    await resetAndRestart({ isForNewUser: true });
    expect(getSeenIds(app).size).toBe(0);
  });
});
