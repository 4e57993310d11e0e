import assert from 'node:assert/strict';
import { isEqual, uniq } from 'es-toolkit';
import {
  getSecondsLeft,
  getSessionState,
  getSummary,
  loadOutcomes,
} from '../../support/appActions';
import { launchApp } from '../../support/testApp';
import { findKeys } from '../../support/testStorage';
import { CORRECT_OPTION, QUESTIONS_PER_SECTION, SECTION_IDS } from './content';

// Converts what the real stores hold to the form that the model uses, and compares the two.

const SKILL_TOLERANCE = 1e-9;

function describeResponse({ orderInSession, answer, flagged, wasDisplayed }) {
  return {
    index: orderInSession,
    answer: answer?.[0] ?? null,
    flagged,
    wasDisplayed,
  };
}

function observeMock(app) {
  const { session, responses } = getSessionState(app) ?? {};
  if (session?.status !== 'inProgress') {
    return null;
  }
  return {
    id: session.id,
    ageMs: session.lastTickMs - Date.parse(session.startedAt),
    phase: session.phase,
    remainingMs: Math.round(getSecondsLeft(app) * 1000),
    questionIndex: session.currentIndex,
    responses: responses.map(describeResponse),
  };
}

const countCorrect = responses =>
  responses.filter(({ answer }) => answer === CORRECT_OPTION).length;

/** Applies one skill update for each completed mock that reached the section. */
function computeAccuracySkill(history, sectionIndex) {
  let value = 50;
  let evidenceCount = 0;
  for (const mock of history.filter(({ status }) => status === 'completed')) {
    const responses = mock.responses.filter(
      ({ index }) => Math.floor(index / QUESTIONS_PER_SECTION) === sectionIndex,
    );
    if (responses.length > 0) {
      const weight = responses.length / 30;
      const raw = (100 * countCorrect(responses)) / responses.length;
      value = 0.7 * value + 0.3 * (weight * raw + (1 - weight) * value);
      evidenceCount += responses.length;
    }
  }
  return { value, evidenceCount };
}

/** Checks the mock in progress and the accuracy skills of a running app. */
export function checkLiveState(app, { mock, history }) {
  assert.deepEqual(observeMock(app), mock);
  SECTION_IDS.forEach((sectionId, sectionIndex) => {
    const skill = getSummary(app).skills[`${sectionId}.accuracy`];
    const expected = computeAccuracySkill(history, sectionIndex);
    assert.equal(skill.evidenceCount, expected.evidenceCount);
    assert.ok(
      Math.abs(skill.value - expected.value) < SKILL_TOLERANCE,
      `${skill.skillKey} is ${skill.value}, expected ${expected.value}`,
    );
  });
}

/**
 * Checks that `records` open as one of `allowedStates`, and resolves to that state. It reads a copy
 * through a separate app, since reading can repair records.
 */
export async function checkRecords(
  { services, content },
  records,
  allowedStates,
) {
  const app = await launchApp({ services, content, records });
  app.stopSync();
  const outcomes = await loadOutcomes(app);
  const state = {
    wallMs: services.clock.getEpochMs(),
    mock: observeMock(app),
    history: outcomes.map(({ session, results }) => ({
      id: session.id,
      status: session.status,
      responses: results.map(result => describeResponse(result.response)),
    })),
    seenCount: app.progress.getState().seenLog.size,
  };
  // With no match, the comparison with the latest state gives a readable difference.
  assert.deepEqual(
    state,
    allowedStates.find(allowed => isEqual(allowed, state)) ??
      allowedStates.at(-1),
  );
  checkLiveState(app, state);
  assert.deepEqual(
    outcomes.map(({ report }) => report.marks),
    state.history.map(mock => countCorrect(mock.responses)),
  );
  const storedIds = findKeys(
    app.storage.records,
    /(session|sections|response|report):/i,
  ).map(key => key.split(':')[1]);
  assert.equal(
    uniq(storedIds).length,
    state.history.length + (state.mock ? 1 : 0),
  );
  assert.equal(app.status.getState().hasDamagedRecord, false);
  return state;
}
