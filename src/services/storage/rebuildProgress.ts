import type { Content } from '../../content';
import {
  buildHistoryEntry,
  type HistoryEntry,
} from '../../modules/coaching/historyEntry';
import { summariseHistory } from '../../modules/coaching/progressSummary';
import {
  EMPTY_QUESTION_LOG,
  logSessionQuestions,
  type QuestionLog,
} from '../../modules/coaching/questionLog';
import { buildReport, type Report } from '../../modules/coaching/report';
import type { Session, SessionState } from '../../modules/exam/records';
import { createRange, sortBy } from '../../utils/collections';
import type { Database } from './database';
import {
  getHistoryPageKey,
  getReportKey,
  OVERVIEW_KEY,
  parseKey,
} from './keys';
import {
  getPageIndex,
  type Progress,
  readHistoryPages,
  readQuestionLog,
  writeHistoryPage,
  writeOverview,
  writeQuestionLog,
} from './progressRecords';
import { finishPendingReset } from './resetRecords';
import { readSessions, readSessionState } from './sessionRecords';

const hasEnded = (session: Session) => session.status !== 'inProgress';
const getSequenceNumber = (item: Session | HistoryEntry) => item.sequenceNumber;

/** Builds and stores a completed session's report. `entries` must include every earlier session. */
export function rebuildReport(
  database: Database,
  state: SessionState,
  entries: readonly HistoryEntry[],
): Report {
  const earlierEntries = entries.filter(
    entry => entry.sequenceNumber < state.session.sequenceNumber,
  );
  const report = buildReport(state, summariseHistory(earlierEntries).skills);
  database.writeRecord(getReportKey(report.sessionId), report);
  return report;
}

/** Reads every session and history entry, and removes what an interrupted start or deletion left. */
async function scanDatabase(database: Database, content: Content) {
  const keys = (await database.listKeys()).map(parseKey);
  const findKeys = (...kinds: string[]) =>
    keys.filter(key => kinds.includes(key.kind) && !key.isDamagedCopy);
  // A session whose own record was damaged keeps its responses, report and history entry.
  const sessionIds = new Set(
    keys.filter(key => key.kind === 'session').map(key => key.id),
  );
  const orphanedKeys = findKeys('sections', 'response', 'report').filter(
    ({ id }) => !sessionIds.has(id),
  );
  database.removeKeys(orphanedKeys.map(({ key }) => key));

  const sessions = await readSessions(
    database,
    content,
    findKeys('session').map(({ id }) => id),
  );
  const pageIndexes = findKeys('history').map(({ id }) => Number(id));
  const { entries } = await readHistoryPages(database, pageIndexes);
  return {
    sessions: sortBy(
      sessions.filter(session => session !== null),
      getSequenceNumber,
    ),
    storedEntries: sortBy(
      entries.filter(entry => sessionIds.has(entry.sessionId)),
      getSequenceNumber,
    ),
    reportedIds: new Set(findKeys('report').map(({ id }) => id)),
    pageIndexes,
  };
}

/** A stored log can lack only the latest session. Logging an older one again would undo later results. */
async function rebuildQuestionLog(
  database: Database,
  content: Content,
  sessions: readonly Session[],
  recordedIds: ReadonlySet<string>,
): Promise<QuestionLog> {
  const storedLog = await readQuestionLog(database);
  const unloggedSessions = storedLog
    ? sessions.slice(-1).filter(({ id }) => !recordedIds.has(id))
    : sessions;
  let log = storedLog ?? EMPTY_QUESTION_LOG;
  for (const session of unloggedSessions.filter(hasEnded)) {
    log = logSessionQuestions(
      log,
      await readSessionState(database, content, session, log.seenIds),
    );
  }
  writeQuestionLog(database, log);
  return log;
}

/**
 * Returns the page count. Pages after the last entry are removed: launch loads only the last page,
 * so the next entry must not belong to an earlier one.
 */
function replaceHistoryPages(
  database: Database,
  entries: readonly HistoryEntry[],
  storedPageIndexes: readonly number[],
): number {
  const pageCount = Math.max(-1, ...entries.map(getPageIndex)) + 1;
  for (const pageIndex of createRange(0, pageCount)) {
    writeHistoryPage(database, entries, pageIndex);
  }
  database.removeKeys(
    storedPageIndexes
      .filter(pageIndex => pageIndex >= pageCount)
      .map(getHistoryPageKey),
  );
  return pageCount;
}

/** Derives the question log, missing reports, history and skills from the stored sessions. Idempotent. */
export async function rebuildProgress(
  database: Database,
  content: Content,
): Promise<Progress> {
  database.removeKeys([OVERVIEW_KEY]);
  await finishPendingReset(database);
  const { sessions, storedEntries, reportedIds, pageIndexes } =
    await scanDatabase(database, content);
  const recordedIds = new Set(storedEntries.map(entry => entry.sessionId));
  const questionLog = await rebuildQuestionLog(
    database,
    content,
    sessions,
    recordedIds,
  );

  let entries = storedEntries;
  const unrecordedSessions = sessions.filter(({ id }) => !recordedIds.has(id));
  for (const session of unrecordedSessions.filter(hasEnded)) {
    const state = await readSessionState(
      database,
      content,
      session,
      questionLog.seenIds,
    );
    if (session.status === 'completed' && !reportedIds.has(session.id)) {
      rebuildReport(database, state, entries);
    }
    entries = sortBy([...entries, buildHistoryEntry(state)], getSequenceNumber);
  }
  const historyPageCount = replaceHistoryPages(database, entries, pageIndexes);

  const progress: Progress = {
    activeSessionId: sessions.find(session => !hasEnded(session))?.id ?? null,
    nextSequenceNumber:
      Math.max(-1, ...[...sessions, ...entries].map(getSequenceNumber)) + 1,
    historyPageCount,
    summary: summariseHistory(entries),
    questionLog,
    entries,
    firstLoadedPageIndex: 0,
  };
  writeOverview(database, progress);
  return progress;
}
