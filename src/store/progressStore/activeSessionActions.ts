import { keyBy } from 'es-toolkit';
import type { Content } from '../../content';
import {
  arrangeQuestions,
  withdrawMissingQuestions,
} from '../../modules/exam/bankChanges';
import { reopenSession } from '../../modules/exam/lifecycle';
import { createBlankResponse } from '../../modules/exam/recorder';
import type {
  Session,
  SessionRecord,
  SessionState,
} from '../../modules/exam/records';
import { getQuestionIds } from '../../modules/exam/selectors';
import type { Database } from '../../services/storage/database';
import {
  readActiveResponses,
  readActiveSession,
  readEndedSessions,
  writeActiveResponses,
  writeActiveSession,
} from '../../services/storage/sessionRecords';
import type { HistoryActions } from './historyActions';
import type { ProgressState } from './progressState';

export type SessionStateFactory = (
  sequenceNumber: number,
) => Promise<SessionState>;

/** Stores and loads the session in progress. */
export function createActiveSessionActions(
  database: Database,
  content: Content,
  { store, commitChanges, rebuildState }: ProgressState,
  history: HistoryActions,
) {
  /** Resolves to the session's questions, indexed by `orderInSession`. */
  async function loadQuestions(session: Session) {
    return arrangeQuestions(
      session,
      await content.loadQuestions(getQuestionIds(session)),
    );
  }

  /** Adds the questions to `record`, and a blank response for each that it lacks. */
  async function createState({
    session,
    responses: storedResponses,
  }: SessionRecord): Promise<SessionState> {
    const questions = await loadQuestions(session);
    const responsesByIndex = keyBy(
      storedResponses,
      response => response.orderInSession,
    );
    const responses = questions.map(
      (_, index) =>
        responsesByIndex[index] ??
        createBlankResponse(
          session,
          questions,
          index,
          store.getState().seenLog,
        ),
    );
    return withdrawMissingQuestions({
      session,
      responses,
      questions,
      visibility: 'hidden',
    });
  }

  async function loadActiveState(): Promise<SessionState | null> {
    const { activeSessionId } = store.getState();
    const session =
      activeSessionId && (await readActiveSession(database, activeSessionId));
    if (!session) {
      return null;
    }
    const responses = await readActiveResponses(database, session);
    const state = await createState({ session, responses });
    writeActiveResponses(
      database,
      state.responses.filter(response => !responses.includes(response)),
    );
    return state;
  }

  const getActivationChanges = ({ session }: SessionState) => ({
    activeSessionId: session.id,
    nextSequenceNumber: session.sequenceNumber + 1,
  });

  /** No session may be in progress. An overview that still names one failed to record its end. */
  async function ensureHistoryIsCurrent(): Promise<void> {
    if (store.getState().activeSessionId !== null) {
      await rebuildState();
    }
  }

  /** Stores a new session. The overview goes first, so that launch finds every session in progress. */
  async function activateSession(
    createSessionState: SessionStateFactory,
  ): Promise<SessionState> {
    await ensureHistoryIsCurrent();
    const state = await createSessionState(store.getState().nextSequenceNumber);
    commitChanges(getActivationChanges(state));
    writeActiveSession(database, state, null);
    return state;
  }

  /** Puts the abandoned free sprint back in progress. Resolves to null if it is missing or damaged. */
  async function reactivateFreeSprint(
    nowMs: number,
  ): Promise<SessionState | null> {
    await ensureHistoryIsCurrent();
    const removal = await history.prepareRemoval(
      store.getState().summary.abandonedFreeSprintId,
    );
    const [record] = removal
      ? await readEndedSessions(database, [removal.entry.sessionId])
      : [];
    if (!removal || !record) {
      await rebuildState();
      return null;
    }
    const state = reopenSession(
      await createState(record),
      store.getState().nextSequenceNumber,
      nowMs,
    );
    database.removeKeys([database.getKey('overview')]);
    writeActiveSession(database, state, null);
    database.removeKeys([
      database.getKey('endedSession', record.session.id),
      database.getKey('report', record.session.id),
    ]);
    commitChanges({
      ...history.removeEntry(removal),
      ...getActivationChanges(state),
    });
    return state;
  }

  return {
    loadQuestions,
    loadActiveState,
    activateSession,
    reactivateFreeSprint,
  };
}
