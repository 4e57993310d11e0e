import pLimit from 'p-limit';
import type { Content } from '../../content';
import type { SessionState } from '../../modules/exam/records';
import type { ProgressListener } from '../../services/storage/batches';
import type { Database } from '../../services/storage/database';
import { removeProgressRecords } from '../../services/storage/resetRecords';
import type { Logger } from '../../services/types';
import { createActiveSessionActions } from './activeSessionActions';
import { createHistoryActions } from './historyActions';
import { createProgressState } from './progressState';

export type { Progress } from './progressState';
export type ProgressStore = ReturnType<typeof createProgressStore>;

/** Holds everything derived from the ended sessions. */
export function createProgressStore(
  database: Database,
  content: Content,
  logger: Logger,
) {
  const state = createProgressState(database);
  const history = createHistoryActions(database, state);
  const active = createActiveSessionActions(database, content, state, history);
  const runInOrder = pLimit(1);

  /** Resolves to the session in progress. */
  async function loadProgress(
    onProgress: ProgressListener,
  ): Promise<SessionState | null> {
    if (await state.loadOverview()) {
      const activeState = await active.loadActiveState();
      if (activeState || state.store.getState().activeSessionId === null) {
        return activeState;
      }
    }
    await state.rebuildState(onProgress);
    return active.loadActiveState();
  }

  /** Whether or not the removal succeeds, the state then shows what storage holds. */
  async function resetProgress(isForNewUser: boolean): Promise<void> {
    try {
      await removeProgressRecords(database, logger, isForNewUser);
    } finally {
      await state.rebuildState();
    }
  }

  /** Each action reads and then writes shared records, so they must not overlap. */
  function serialiseAction<Parameters extends unknown[], Result>(
    action: (...parameters: Parameters) => Promise<Result>,
  ) {
    return (...parameters: Parameters) => runInOrder(action, ...parameters);
  }

  return {
    ...state.store,
    loadQuestions: active.loadQuestions,
    loadProgress: serialiseAction(loadProgress),
    loadHistory: serialiseAction(state.loadHistory),
    loadQuestionLog: serialiseAction(state.loadQuestionLog),
    loadOutcome: serialiseAction(history.loadOutcome),
    activateSession: serialiseAction(active.activateSession),
    reactivateFreeSprint: serialiseAction(active.reactivateFreeSprint),
    recordEndedSession: serialiseAction(history.recordEndedSession),
    deleteSession: serialiseAction(history.deleteSession),
    resetProgress: serialiseAction(resetProgress),
    waitForActions: () => runInOrder(() => {}),
  };
}
