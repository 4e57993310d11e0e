import { pick } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { HistoryEntry } from '../../modules/history/historyEntry';
import { EMPTY_SUMMARY } from '../../modules/history/progressSummary';
import {
  EMPTY_QUESTION_LOG,
  type QuestionLog,
} from '../../modules/history/questionLog';
import { EMPTY_SEEN_LOG, type SeenLog } from '../../modules/history/seenLog';
import type { SessionOutcome } from '../../modules/history/sessionOutcome';
import type { ProgressListener } from '../../services/storage/batches';
import type { Database } from '../../services/storage/database';
import {
  readQuestionLog,
  readSeenLog,
} from '../../services/storage/progressRecords';
import { rebuildProgress } from '../../services/storage/rebuildProgress';
import type { RecordData } from '../../services/storage/records';

export interface Progress extends RecordData<'overview'> {
  seenLog: SeenLog;
  /** Empty until loaded, which launch does not wait for. */
  questionLog: QuestionLog;
  isQuestionLogLoaded: boolean;
  /** The latest entries, oldest first: all of them once `firstLoadedPageIndex` is 0. */
  entries: readonly HistoryEntry[];
  /** Null until a page is read. */
  firstLoadedPageIndex: number | null;
  /** Lets the result screen of a session that has just ended open without a read. */
  latestOutcome: SessionOutcome | null;
}

export type ProgressState = ReturnType<typeof createProgressState>;

/** Holds the derived records, loads each part on demand, and rebuilds all of them if one is unreadable. */
export function createProgressState(database: Database) {
  const store = createStore<Progress>(() => ({
    activeSessionId: null,
    nextSequenceNumber: 0,
    historyPageCount: 0,
    summary: EMPTY_SUMMARY,
    seenLog: EMPTY_SEEN_LOG,
    questionLog: EMPTY_QUESTION_LOG,
    isQuestionLogLoaded: false,
    entries: [],
    firstLoadedPageIndex: null,
    latestOutcome: null,
  }));

  async function rebuildState(onProgress?: ProgressListener): Promise<void> {
    store.setState({
      ...(await rebuildProgress(database, onProgress)),
      isQuestionLogLoaded: true,
      firstLoadedPageIndex: 0,
      latestOutcome: null,
    });
  }

  /** Writes the overview, which commits the writes before it. */
  function commitChanges(changes: Partial<Progress>): void {
    database.writeRecord(
      'overview',
      pick({ ...store.getState(), ...changes }, [
        'activeSessionId',
        'nextSequenceNumber',
        'historyPageCount',
        'summary',
      ]),
    );
    store.setState(changes);
  }

  /** Reads a fixed number of records. Resolves to false if any is unreadable. */
  async function loadOverview(): Promise<boolean> {
    const [overview, seenLog] = await Promise.all([
      database.readRecord('overview'),
      readSeenLog(database),
    ]);
    if (!overview || !seenLog) {
      return false;
    }
    store.setState({ ...overview, seenLog });
    return true;
  }

  async function loadQuestionLog(): Promise<QuestionLog> {
    if (!store.getState().isQuestionLogLoaded) {
      const questionLog = await readQuestionLog(database);
      if (questionLog) {
        store.setState({ questionLog, isQuestionLogLoaded: true });
      } else {
        await rebuildState();
      }
    }
    return store.getState().questionLog;
  }

  /**
   * Reads earlier pages until the entries satisfy `isEnough`, or else all of them. It reads one page per
   * storage call, so that parsing never blocks input for long. The latest are published first.
   */
  async function loadHistory(
    isEnough?: (entries: readonly HistoryEntry[]) => boolean,
  ): Promise<readonly HistoryEntry[]> {
    const { firstLoadedPageIndex, historyPageCount } = store.getState();
    let entries = firstLoadedPageIndex === null ? [] : store.getState().entries;
    let pageIndex = firstLoadedPageIndex ?? historyPageCount;
    while (pageIndex > 0 && (entries.length === 0 || !isEnough?.(entries))) {
      pageIndex -= 1;
      const page = await database.readRecord('history', pageIndex);
      if (!page) {
        await rebuildState();
        return store.getState().entries;
      }
      entries = [...page.entries, ...entries];
      if (pageIndex === historyPageCount - 2) {
        store.setState({ entries, firstLoadedPageIndex: pageIndex });
      }
    }
    store.setState({ entries, firstLoadedPageIndex: pageIndex });
    return entries;
  }

  return {
    store,
    rebuildState,
    commitChanges,
    loadOverview,
    loadQuestionLog,
    loadHistory,
  };
}
