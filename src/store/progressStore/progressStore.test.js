import fc from 'fast-check';
import { CATALOGUE } from '../../content';
import {
  completeSession,
  getQuestionLog,
  getSummary,
  loadHistoryIds,
  QR_TASTER,
  SPRINT,
  VR_TASTER,
} from '../../test/support/appActions';
import {
  installFakeTimers,
  launchPremiumApp,
  restartApp,
} from '../../test/support/testApp';
import { findKeys } from '../../test/support/testStorage';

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

  test('keeps its questions seen, so a repeat adds no evidence', async () => {
    await app.progress.deleteSession(await completeSession(app, VR_TASTER));
    await app.waitForWrites();
    app = await restartApp(app);
    await completeSession(app, VR_TASTER);
    expect(getSummary(app).skills['VR.accuracy'].evidenceCount).toBe(0);
  });
});

describe('a reset', () => {
  beforeEach(async () => {
    await completeSession(app, VR_TASTER);
    await completeSession(app, QR_TASTER);
    app.storage.records.set('damaged:1:session:old', '{');
    await app.resetAllProgress();
    await app.waitForWrites();
  });

  test('removes every session record, including damaged copies', () => {
    expect([...app.storage.records.keys()].sort()).toEqual([
      'dailyDrill',
      'entitlement',
      'overview',
      'questionLog',
    ]);
  });

  test('clears the skills and the seen questions', async () => {
    app = await restartApp(app);
    expect(getSummary(app).skills.pace.evidenceCount).toBe(0);
    expect(getQuestionLog(app).seenIds.size).toBe(0);
  });
});
