import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { playSession } from '../../dev/scenarios/playSession';
import { getRemainingMs } from '../../src/modules/exam/timing';

export const SPRINT = { type: 'mock', kind: 'sprint' };
export const FULL_MOCK = { type: 'mock', kind: 'full' };
export const VR_TASTER = { type: 'drill', mode: 'pack', packId: 'vr-taster' };
export const QR_TASTER = { type: 'drill', mode: 'pack', packId: 'qr-taster' };

export const getSessionState = app => app.session.getState().current;
export const getSession = app => getSessionState(app)?.session ?? null;
export const getSummary = app => app.progress.getState().summary;
export const getQuestionLog = app => app.progress.getState().questionLog;
export const getSecondsLeft = app =>
  getRemainingMs(getSessionState(app)) / 1000;

/** Starts a session and shows its first question. Resolves to its id. */
export async function openSession(app, request) {
  await app.launcher.launchSession(request);
  app.session.setScreenVisibility('question');
  return getSession(app).id;
}

export function selectOption(app, value) {
  app.session.dispatchEvent({ type: 'select', slot: 0, value });
}

/** Ends the first `sectionCount` sections of the session in progress. */
export function endSections(app, sectionCount) {
  for (let sectionIndex = 0; sectionIndex < sectionCount; sectionIndex++) {
    app.session.dispatchEvent({ type: 'endSection', sectionIndex });
  }
}

/** Answers every question, each correctly with probability `accuracy`. Resolves to the session's id. */
export async function completeSession(
  app,
  request,
  { accuracy = 0.7, seed = 1 } = {},
) {
  const generator = mersenne(seed);
  const sessionId = await openSession(app, request);
  playSession(app, {
    accuracy,
    rushRate: 0,
    deferRate: 0.1,
    timeFactor: 0.7,
    getRandom: () => uniformFloat64(generator),
    spendSeconds: app.services.clock.skipSeconds,
  });
  await app.waitForWrites();
  return sessionId;
}

/** Completes `sessionCount` sessions, choosing option 1 of the first question only. Resolves to their ids. */
export async function fillHistory(app, sessionCount, request = VR_TASTER) {
  const sessionIds = [];
  while (sessionIds.length < sessionCount) {
    sessionIds.push(await openSession(app, request));
    selectOption(app, 1);
    endSections(app, getSession(app).sections.length);
    await app.waitForWrites();
  }
  return sessionIds;
}

export async function loadHistoryIds(app) {
  const entries = await app.progress.loadHistory();
  return entries.map(entry => entry.sessionId);
}
