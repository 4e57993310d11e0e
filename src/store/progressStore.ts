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
import { reopenSession } from '../modules/exam/lifecycle';
import type { SessionState } from '../modules/exam/records';
import type { Database } from '../services/storage/database';
import { getReportKey, OVERVIEW_KEY } from '../services/storage/keys';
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
import { removeProgressRecords } from '../services/storage/resetRecords';
import {
  readSessions,
  readSessionState,
  removeSessionRecords,
  writeSessionState,
} from '../services/storage/sessionRecords';

type SessionStateFactory = (sequenceNumber: number) => Promise<SessionState>;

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
    if (sessionId === null) {
      return null;
    }
    const [session] = await readSessions(database, content, [sessionId]);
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

  /** Resolves to the session in progress or, if a rebuild finds none, to the one that ended last. */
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
    const { activeSessionId, entries } = store.getState();
    return loadSessionState(
      activeSessionId ?? entries.at(-1)?.sessionId ?? null,
    );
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

  /** The overview goes first, so that launch finds every stored session in progress. */
  function saveActiveSession(
    state: SessionState,
    storedState: SessionState | null,
  ): void {
    commitProgress({
      activeSessionId: state.session.id,
      nextSequenceNumber: state.session.sequenceNumber + 1,
    });
    writeSessionState(database, state, storedState);
  }

  /** Stores the result of `createState` as the session in progress. */
  async function activateSession(
    createState: SessionStateFactory,
  ): Promise<SessionState> {
    const state = await createState(store.getState().nextSequenceNumber);
    saveActiveSession(state, null);
    return state;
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
    // A rebuild takes a stored history entry as proof that the log and the report were written.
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

  async function findHistoryEntry(sessionId: string | null) {
    return (await loadHistory()).find(entry => entry.sessionId === sessionId);
  }

  /** Also recomputes the skills. The caller must remove the overview before, and commit after. */
  function removeHistoryEntry(entry: HistoryEntry): void {
    const entries = store.getState().entries.filter(other => other !== entry);
    writeHistoryPage(database, entries, getPageIndex(entry));
    store.setState({ entries, summary: summariseHistory(entries) });
  }

  async function deleteSession(sessionId: string): Promise<void> {
    const entry = await findHistoryEntry(sessionId);
    if (entry) {
      database.removeKeys([OVERVIEW_KEY]);
      removeSessionRecords(database, sessionId, entry.questionCount);
      removeHistoryEntry(entry);
      commitProgress({});
    }
  }

  /** Puts the abandoned free sprint back in progress. Resolves to null if it is missing or damaged. */
  async function reactivateFreeSprint(
    nowMs: number,
  ): Promise<SessionState | null> {
    const sessionId = store.getState().summary.abandonedFreeSprintId;
    const entry = await findHistoryEntry(sessionId);
    if (!entry) {
      return null;
    }
    const storedState = await loadSessionState(sessionId);
    database.removeKeys([OVERVIEW_KEY]);
    // A damaged sprint also leaves the history, so that it is no longer offered.
    removeHistoryEntry(entry);
    if (!storedState) {
      commitProgress({});
      return null;
    }
    const { nextSequenceNumber } = store.getState();
    const state = reopenSession(storedState, nextSequenceNumber, nowMs);
    saveActiveSession(state, storedState);
    return state;
  }

  async function resetProgress(): Promise<void> {
    await removeProgressRecords(database);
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
    activateSession: (createState: SessionStateFactory) =>
      runInOrder(activateSession, createState),
    reactivateFreeSprint: (nowMs: number) =>
      runInOrder(reactivateFreeSprint, nowMs),
    recordEndedSession: (state: SessionState) =>
      runInOrder(recordEndedSession, state),
    deleteSession: (sessionId: string) => runInOrder(deleteSession, sessionId),
    resetProgress: () => runInOrder(resetProgress),
    waitForActions: () => runInOrder(() => {}),
  };
}
