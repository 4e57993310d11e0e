import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Content } from '../content';
import {
  buildHistoryEntry,
  type HistoryEntry,
} from '../modules/coaching/historyEntry';
import {
  applyHistoryEntry,
  summariseHistory,
} from '../modules/coaching/progressSummary';
import { logSessionQuestions } from '../modules/coaching/questionLog';
import {
  buildReport,
  type Report,
  reportSchema,
} from '../modules/coaching/report';
import type { SessionState } from '../modules/exam/records';
import type { Database } from '../services/storage/database';
import {
  ENTITLEMENT_KEY,
  getReportKey,
  OVERVIEW_KEY,
  parseKey,
  QUESTION_LOG_KEY,
  SETTINGS_KEY,
} from '../services/storage/keys';
import {
  EMPTY_PROGRESS,
  getPageIndex,
  type Progress,
  readHistoryPages,
  readProgress,
  writeHistoryPage,
  writeOverview,
  writeQuestionLog,
} from '../services/storage/progressRecords';
import {
  rebuildProgress,
  rebuildReport,
} from '../services/storage/rebuildProgress';
import {
  readSession,
  readSessionState,
  removeSessionRecords,
} from '../services/storage/sessionRecords';

export type ProgressStore = ReturnType<typeof createProgressStore>;

/** Holds the ended sessions and everything derived from them. */
export function createProgressStore(database: Database, content: Content) {
  const store = createStore<Progress>(() => EMPTY_PROGRESS);
  const runInOrder = pLimit(1);

  function commitProgress(changes: Partial<Progress>): void {
    store.setState(changes);
    writeOverview(database, store.getState());
  }

  async function loadSessionState(
    sessionId: string | null,
  ): Promise<SessionState | null> {
    const session =
      sessionId === null ? null : await readSession(database, sessionId);
    return (
      session &&
      readSessionState(
        database,
        content,
        session,
        store.getState().questionLog.seenIds,
      )
    );
  }

  /** Resolves to the session in progress, if there is one. */
  async function loadProgress(): Promise<SessionState | null> {
    const progress = await readProgress(database);
    if (progress) {
      store.setState(progress);
      const activeState = await loadSessionState(progress.activeSessionId);
      if (
        progress.activeSessionId === null ||
        activeState?.session.status === 'inProgress'
      ) {
        return activeState;
      }
    }
    store.setState(await rebuildProgress(database, content));
    return loadSessionState(store.getState().activeSessionId);
  }

  /** Reads one page per storage call, so that parsing never blocks input for long. */
  async function loadHistory(): Promise<readonly HistoryEntry[]> {
    let { entries } = store.getState();
    for (
      let pageIndex = store.getState().firstLoadedPageIndex - 1;
      pageIndex >= 0;
      pageIndex--
    ) {
      const page = await readHistoryPages(database, [pageIndex]);
      if (!page.isComplete) {
        store.setState(await rebuildProgress(database, content));
        return store.getState().entries;
      }
      entries = [...page.entries, ...entries];
    }
    store.setState({ entries, firstLoadedPageIndex: 0 });
    return entries;
  }

  async function loadReport(sessionId: string): Promise<Report | null> {
    const report = await database.readRecord(
      getReportKey(sessionId),
      reportSchema,
    );
    if (report) {
      return report;
    }
    const state = await loadSessionState(sessionId);
    return state?.session.status === 'completed'
      ? rebuildReport(database, state, await loadHistory())
      : null;
  }

  /** Call before the session's own records are written. Returns its sequence number. */
  function activateSession(sessionId: string): number {
    const sequenceNumber = store.getState().nextSequenceNumber;
    commitProgress({
      activeSessionId: sessionId,
      nextSequenceNumber: sequenceNumber + 1,
    });
    return sequenceNumber;
  }

  function recordEndedSession(state: SessionState): void {
    const progress = store.getState();
    if (progress.entries.at(-1)?.sessionId === state.session.id) {
      // A rebuild that was running when the session ended has already recorded it.
      return;
    }
    const entry = buildHistoryEntry(state);
    const entries = [...progress.entries, entry];
    const questionLog = logSessionQuestions(progress.questionLog, state);
    if (entry.status === 'completed') {
      database.writeRecord(
        getReportKey(entry.sessionId),
        buildReport(state, progress.summary.skills),
      );
    }
    // A rebuild takes a stored history entry as proof that the report and the log were written.
    writeQuestionLog(database, questionLog);
    writeHistoryPage(database, entries, getPageIndex(entry));
    commitProgress({
      activeSessionId: null,
      historyPageCount: getPageIndex(entry) + 1,
      summary: applyHistoryEntry(progress.summary, entry),
      questionLog,
      entries,
    });
  }

  /** Removes a session from the history and the skills. The caller must commit. */
  async function removeHistoryEntry(
    sessionId: string,
  ): Promise<HistoryEntry | undefined> {
    const allEntries = await loadHistory();
    const entry = allEntries.find(
      candidate => candidate.sessionId === sessionId,
    );
    if (entry) {
      const entries = allEntries.filter(candidate => candidate !== entry);
      database.removeKeys([OVERVIEW_KEY]);
      writeHistoryPage(database, entries, getPageIndex(entry));
      store.setState({ entries, summary: summariseHistory(entries) });
    }
    return entry;
  }

  async function reactivateSession(sessionId: string): Promise<number> {
    await removeHistoryEntry(sessionId);
    return activateSession(sessionId);
  }

  async function deleteSession(sessionId: string): Promise<void> {
    const entry = await removeHistoryEntry(sessionId);
    if (entry) {
      removeSessionRecords(database, sessionId, entry.questionCount);
      commitProgress({});
    }
  }

  async function resetProgress(): Promise<void> {
    const keys = (await database.listKeys())
      .map(parseKey)
      .filter(({ kind }) => kind !== SETTINGS_KEY && kind !== ENTITLEMENT_KEY);
    database.removeKeys([OVERVIEW_KEY, QUESTION_LOG_KEY]);
    database.removeKeys(
      keys.filter(({ kind }) => kind === 'session').map(({ key }) => key),
    );
    database.removeKeys(
      keys.filter(({ kind }) => kind !== 'session').map(({ key }) => key),
    );
    writeQuestionLog(database, EMPTY_PROGRESS.questionLog);
    commitProgress(EMPTY_PROGRESS);
  }

  // Each action reads and then writes shared records, so they must not overlap.
  return {
    ...store,
    loadProgress: () => runInOrder(loadProgress),
    loadHistory: () => runInOrder(loadHistory),
    loadReport: (sessionId: string) => runInOrder(loadReport, sessionId),
    loadSessionState: (sessionId: string | null) =>
      runInOrder(loadSessionState, sessionId),
    activateSession: (sessionId: string) =>
      runInOrder(activateSession, sessionId),
    reactivateSession: (sessionId: string) =>
      runInOrder(reactivateSession, sessionId),
    recordEndedSession: (state: SessionState) =>
      runInOrder(recordEndedSession, state),
    deleteSession: (sessionId: string) => runInOrder(deleteSession, sessionId),
    resetProgress: () => runInOrder(resetProgress),
  };
}
