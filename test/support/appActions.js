import { difference, uniq } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { playSession } from '../../dev/scenarios/playSession';
import { CATALOGUE } from '../../src/content';
import { getKey } from '../../src/modules/exam/marking';
import {
  getCurrentQuestion,
  getQuestionIds,
} from '../../src/modules/exam/selectors';
import { getRules } from '../../src/modules/exam/sessionKinds';
import { getRemainingMs } from '../../src/modules/exam/timing';
import { createDailyDrillRequest } from '../../src/modules/planning/dailyDrill';

export function getTaster(sectionId) {
  return CATALOGUE.packs.find(
    pack => pack.isTaster && pack.sectionId === sectionId,
  );
}

export function createTasterRequest(sectionId) {
  return { type: 'drill', mode: 'pack', packId: getTaster(sectionId).id };
}

export const SPRINT = { type: 'mock', kind: 'sprint' };
export const FULL_MOCK = { type: 'mock', kind: 'full' };
export const VR_TASTER = createTasterRequest('VR');
export const QR_TASTER = createTasterRequest('QR');
export const VR_TRIAGE_DRILL = {
  type: 'drill',
  mode: 'triage',
  sectionId: 'VR',
};

export const TASTER_QUESTION_COUNT = getTaster('VR').questionIds.length;
export const SPRINT_QUESTION_COUNT = getQuestionIds(
  CATALOGUE.mocks.find(mock => mock.kind === 'sprint'),
).length;

export const getSessionState = app => app.session.getState().current;
export const getSession = app => getSessionState(app)?.session ?? null;
export const getSummary = app => app.progress.getState().summary;
export const getEvidenceCount = (app, skillKey) =>
  getSummary(app).skills[skillKey].evidenceCount;
export const getQuestionLog = app => app.progress.getState().questionLog;
export const getPracticeContext = app => app.practice.getState();
/** Includes the questions of the session in progress. */
export const getSeenIds = app => getPracticeContext(app).seenIds;
export const getSecondsLeft = app =>
  getRemainingMs(getSessionState(app)) / 1000;

export function getDailyDrillRequest(app) {
  return createDailyDrillRequest(
    app.dailyDrill.getState(),
    getPracticeContext(app),
  );
}

/** Ends a closing review and a section's instructions, if either is showing. */
export function skipToQuestions(app) {
  app.session.dispatchEvent({ type: 'endClosingReview' });
  app.session.dispatchEvent({ type: 'endInstructions' });
}

/** Starts a session and shows its first question. Resolves to its id. */
export async function openSession(app, request) {
  await app.launcher.launchSession(request);
  app.session.setScreenVisibility('question');
  if (getSession(app).phase !== 'questions') {
    skipToQuestions(app);
  }
  return getSession(app).id;
}

/** Leaves the player for another screen. The session stays in progress. */
export function leaveSession(app) {
  app.session.setScreenVisibility('hidden');
}

export function selectOption(app, value) {
  app.session.dispatchEvent({ type: 'select', slot: 0, value });
}

/** Gives the current question its right answer, and stays on it. */
export function selectKey(app) {
  getKey(getCurrentQuestion(getSessionState(app))).forEach((value, slot) =>
    app.session.dispatchEvent({ type: 'select', slot, value }),
  );
}

/** Answers the next `questionCount` questions of the drill in progress correctly. */
export function answerDrillQuestions(app, questionCount) {
  for (let index = 0; index < questionCount; index++) {
    selectKey(app);
    app.session.dispatchEvent({ type: 'triage', action: 'answer' });
  }
}

/** Ends the first `sectionCount` sections of the mock in progress, and shows the next one's first question. */
export function endSections(app, sectionCount) {
  for (let sectionIndex = 0; sectionIndex < sectionCount; sectionIndex++) {
    app.session.dispatchEvent({ type: 'endSection', sectionIndex });
    if (getSession(app).phase !== 'questions') {
      skipToQuestions(app);
    }
  }
}

/** Plays the session in progress to its end, with no further answer. */
export function finishSession(app) {
  if (getRules(getSession(app)).player === 'mock') {
    endSections(app, getSession(app).sections.length);
    return;
  }
  while (getSession(app).status === 'inProgress') {
    app.session.dispatchEvent({ type: 'triage', action: 'skip' });
  }
}

/**
 * Answers every question, each correctly with probability `accuracy`. Takes the other rates of a
 * `Candidate` too. Resolves to the session's id.
 */
export async function completeSession(
  app,
  request,
  { seed = 1, ...candidate } = {},
) {
  const generator = mersenne(seed);
  const sessionId = await openSession(app, request);
  playSession(app, {
    accuracy: 0.7,
    rushRate: 0,
    deferRate: 0.1,
    timeFactor: 0.7,
    getRandom: () => uniformFloat64(generator),
    spendSeconds: app.services.clock.skipSeconds,
    ...candidate,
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
    finishSession(app);
    await app.waitForWrites();
  }
  return sessionIds;
}

export async function loadHistoryIds(app) {
  const entries = await app.progress.loadHistory();
  return entries.map(entry => entry.sessionId);
}

/** Opens every session in the history, oldest first. */
export async function loadOutcomes(app) {
  const sessionIds = await loadHistoryIds(app);
  return Promise.all(sessionIds.map(id => app.progress.loadOutcome(id)));
}

/** Lists the questions of `outcomes` that the bank can no longer show. */
export async function listMissingQuestionIds(app, outcomes) {
  const questionIds = uniq(
    outcomes.flatMap(({ session }) => getQuestionIds(session)),
  );
  const questions = await app.content.loadQuestions(questionIds);
  return difference(
    questionIds,
    questions.map(({ id }) => id),
  );
}
