import type { SessionRecord } from '../../modules/exam/records';
import {
  buildHistoryEntry,
  type HistoryEntry,
} from '../../modules/history/historyEntry';
import {
  extendHistory,
  getPageIndex,
  type HistoryPage,
  paginateHistory,
} from '../../modules/history/historyPages';
import { EMPTY_SUMMARY } from '../../modules/history/progressSummary';
import { logAttempts, removeAttempts } from '../../modules/history/questionLog';
import { logSeenQuestions } from '../../modules/history/seenLog';
import {
  buildOutcome,
  type SessionOutcome,
} from '../../modules/history/sessionOutcome';
import { buildReport } from '../../modules/reports/report';
import type { Database } from '../../services/storage/database';
import {
  writeLastHistoryPages,
  writeQuestionLog,
  writeSeenLog,
} from '../../services/storage/progressRecords';
import {
  isWorthKeeping,
  readEndedSessions,
  removeSessionNow,
} from '../../services/storage/sessionRecords';
import type { ProgressState } from './progressState';

/** An entry to remove, and the page from which the history must be folded again. */
interface Removal extends Pick<HistoryPage, 'openingSummary'> {
  entry: HistoryEntry;
  pageIndex: number;
}

export type HistoryActions = ReturnType<typeof createHistoryActions>;

/** Adds, opens and removes ended sessions. */
export function createHistoryActions(database: Database, state: ProgressState) {
  const { store, commitChanges, rebuildState } = state;

  async function readLastPage(): Promise<HistoryPage | null> {
    const { historyPageCount } = store.getState();
    return historyPageCount === 0
      ? { openingSummary: EMPTY_SUMMARY, entries: [] }
      : database.readRecord('history', historyPageCount - 1);
  }

  function saveReport(record: SessionRecord) {
    const report = buildReport(record);
    database.writeRecord('report', report, record.session.id);
    return report;
  }

  function appendSession(record: SessionRecord, lastPage: HistoryPage): void {
    const progress = store.getState();
    const entry = buildHistoryEntry(record);
    const seenLog = logSeenQuestions(progress.seenLog, [record]);
    const questionLog = logAttempts(progress.questionLog, [record]);
    const lastPageIndex = Math.max(0, progress.historyPageCount - 1);
    const { pages, summary } = extendHistory(
      lastPage,
      lastPageIndex,
      progress.summary,
      entry,
    );
    writeSeenLog(database, seenLog);
    writeQuestionLog(database, questionLog, progress.questionLog);
    commitChanges({
      activeSessionId: null,
      nextSequenceNumber: entry.sequenceNumber + 1,
      historyPageCount: writeLastHistoryPages(
        database,
        pages,
        lastPageIndex,
        progress.historyPageCount,
      ),
      summary,
      seenLog,
      questionLog,
      entries: [...progress.entries, entry],
      latestOutcome: buildOutcome(record, saveReport(record), pages.at(-1)!),
    });
  }

  /** `record` must already be archived, so that a rebuild finds it. */
  async function recordEndedSession(record: SessionRecord): Promise<void> {
    if (!isWorthKeeping(record)) {
      commitChanges({ activeSessionId: null });
      return;
    }
    await state.loadQuestionLog();
    const lastPage = await readLastPage();
    if (!lastPage) {
      await rebuildState();
    } else if (lastPage.entries.at(-1)?.sessionId !== record.session.id) {
      appendSession(record, lastPage);
    }
  }

  async function readOutcome(sessionId: string) {
    const [[record], report] = await Promise.all([
      readEndedSessions(database, [sessionId]),
      database.readRecord('report', sessionId),
    ]);
    const page =
      record &&
      (await database.readRecord('history', getPageIndex(record.session)));
    return page
      ? buildOutcome(record, report ?? saveReport(record), page)
      : null;
  }

  /** Resolves to null if the session is missing or damaged, in which case it also leaves the history. */
  async function loadOutcome(
    sessionId: string,
  ): Promise<SessionOutcome | null> {
    const { latestOutcome } = store.getState();
    const outcome =
      latestOutcome?.session.id === sessionId
        ? latestOutcome
        : await readOutcome(sessionId);
    if (outcome) {
      return outcome;
    }
    await rebuildState();
    return readOutcome(sessionId);
  }

  /** Loads what `removeEntry` needs. Resolves to null if the history lacks the session. */
  async function prepareRemoval(
    sessionId: string | null,
  ): Promise<Removal | null> {
    await state.loadQuestionLog();
    const findIndex = (entries: readonly HistoryEntry[]) =>
      entries.findIndex(entry => entry.sessionId === sessionId);
    const entries = await state.loadHistory(latest => findIndex(latest) > 0);
    const index = findIndex(entries);
    if (index === -1) {
      return null;
    }
    const entry = entries[index];
    // The previous entry's page outlives the removal, which the entry's own may not.
    const pageIndex = index > 0 ? getPageIndex(entries[index - 1]) : 0;
    const page = await database.readRecord('history', pageIndex);
    return page
      ? { entry, pageIndex, openingSummary: page.openingSummary }
      : { entry, pageIndex: 0, openingSummary: EMPTY_SUMMARY };
  }

  /** Folds the later sessions again. Returns the changes, which the caller commits. */
  function removeEntry({
    entry: { sequenceNumber },
    pageIndex,
    openingSummary,
  }: Removal) {
    const progress = store.getState();
    const entries = progress.entries.filter(
      entry => entry.sequenceNumber !== sequenceNumber,
    );
    const questionLog = removeAttempts(progress.questionLog, sequenceNumber);
    const { pages, summary } = paginateHistory(
      entries,
      pageIndex,
      openingSummary,
    );
    writeQuestionLog(database, questionLog, progress.questionLog);
    const historyPageCount = writeLastHistoryPages(
      database,
      pages,
      pageIndex,
      progress.historyPageCount,
    );
    return {
      entries,
      questionLog,
      summary,
      historyPageCount,
      latestOutcome: null,
    };
  }

  /** Rejects, leaving the session in the history, if storage refuses the removal. */
  async function deleteSession(sessionId: string): Promise<void> {
    const removal = await prepareRemoval(sessionId);
    if (removal) {
      await database.removeKeysNow([database.getKey('overview')]);
      await removeSessionNow(database, sessionId);
      commitChanges(removeEntry(removal));
    }
  }

  return {
    recordEndedSession,
    loadOutcome,
    prepareRemoval,
    removeEntry,
    deleteSession,
  };
}
