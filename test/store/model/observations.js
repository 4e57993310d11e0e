import {
  getQuestionLog,
  getSecondsLeft,
  getSessionState,
  getSummary,
  loadHistoryIds,
} from '../../support/appActions';
import { launchApp } from '../../support/testApp';
import { findKeys, getStoredData } from '../../support/testStorage';
import { SECTION_IDS } from './content';

// Converts what the real stores hold to the form that the model uses.

function describeResponses({ session, responses }) {
  return {
    startedMs: Date.parse(session.startedAt),
    answers: responses.map(response => response.answer?.[0] ?? null),
    flags: responses.map(response => response.flagged),
  };
}

export function observeMock(app) {
  const state = getSessionState(app);
  if (state?.session.status !== 'inProgress') {
    return null;
  }
  return {
    ...describeResponses(state),
    sectionIndex: state.session.currentSectionIndex,
    sectionStatus: state.session.sectionStatus,
    remainingMs: Math.round(getSecondsLeft(app) * 1000),
    questionIndex: state.session.currentIndex,
  };
}

export function observeAccuracySkills(app) {
  return SECTION_IDS.map(id => getSummary(app).skills[`${id}.accuracy`]);
}

/** Reads everything through a separate app on a copy of `records`, since reading can repair records. */
export async function observeRecords({ services, content }, records) {
  const app = await launchApp({ services, content, records });
  app.stopSync();
  const stored = new Map(app.storage.records);
  const sessionIds = await loadHistoryIds(app);
  const states = await Promise.all(
    sessionIds.map(id => app.progress.loadSessionState(id)),
  );
  return {
    state: {
      wallMs: services.clock.getEpochMs(),
      mock: observeMock(app),
      history: states.map(state => ({
        status: state.session.status,
        ...describeResponses(state),
      })),
      seenCount: getQuestionLog(app).seenIds.size,
    },
    reportMarks: sessionIds
      .map(id => `report:${id}`)
      .map(key => (stored.has(key) ? getStoredData(stored, key).marks : null)),
    storedSessionCount: new Set(
      findKeys(stored, /^(session|response|report):/).map(
        key => key.split(':')[1],
      ),
    ).size,
    hasDamagedRecord: app.status.getState().hasDamagedRecord,
  };
}
