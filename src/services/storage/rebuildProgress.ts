import type { Content } from '../../content';
import {
  buildHistoryEntry,
  type HistoryEntry,
} from '../../modules/coaching/historyEntry';
import { summariseHistory } from '../../modules/coaching/progressSummary';
import {
  EMPTY_QUESTION_LOG,
  logSessionQuestions,
} from '../../modules/coaching/questionLog';
import { buildReport, type Report } from '../../modules/coaching/report';
import { sessionSchema, type SessionState } from '../../modules/exam/records';
import { createRange, sortBy } from '../../utils/collections';
import type { Database } from './database';
import { getReportKey, OVERVIEW_KEY, parseKey } from './keys';
import {
  getPageIndex,
  type Progress,
  readHistoryPages,
  readQuestionLog,
  writeHistoryPage,
  writeOverview,
  writeQuestionLog,
} from './progressRecords';
import { readSessionState } from './sessionRecords';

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
async function scanDatabase(database: Database) {
  const keys = (await database.listKeys()).map(parseKey);
  const findKeys = (...kinds: string[]) =>
    keys.filter(key => kinds.includes(key.kind) && !key.isDamagedCopy);
  // A session whose own record was damaged keeps its responses, report and history entry.
  const sessionIds = new Set(
    keys.filter(key => key.kind === 'session').map(key => key.id),
  );
  const orphanedKeys = findKeys('response', 'report').filter(
    ({ id }) => !sessionIds.has(id),
  );
  database.removeKeys(orphanedKeys.map(({ key }) => key));

  const sessions = await database.readRecords(
    findKeys('session').map(({ key }) => key),
    sessionSchema,
  );
  const pageIndexes = findKeys('history').map(({ id }) => Number(id));
  const { entries } = await readHistoryPages(database, pageIndexes);
  return {
    sessions: sortBy(
      sessions.filter(session => session !== null),
      session => session.sequenceNumber,
    ),
    storedEntries: entries.filter(entry => sessionIds.has(entry.sessionId)),
    pageIndexes,
  };
}

/** Derives the history, question log, skills and missing reports from the stored sessions. Idempotent. */
export async function rebuildProgress(
  database: Database,
  content: Content,
): Promise<Progress> {
  database.removeKeys([OVERVIEW_KEY]);
  const { sessions, storedEntries, pageIndexes } = await scanDatabase(database);
  const storedLog = await readQuestionLog(database);
  const entriesById = new Map(
    storedEntries.map(entry => [entry.sessionId, entry]),
  );
  const unrecordedStates: SessionState[] = [];
  let questionLog = storedLog ?? EMPTY_QUESTION_LOG;

  for (const session of sessions.filter(
    ({ status }) => status !== 'inProgress',
  )) {
    if (storedLog && entriesById.has(session.id)) {
      continue;
    }
    const state = await readSessionState(
      database,
      content,
      session,
      questionLog.seenIds,
    );
    questionLog = logSessionQuestions(questionLog, state);
    if (!entriesById.has(session.id)) {
      entriesById.set(session.id, buildHistoryEntry(state));
      unrecordedStates.push(state);
    }
  }

  const entries = sortBy(
    [...entriesById.values()],
    entry => entry.sequenceNumber,
  );
  const progress: Progress = {
    activeSessionId:
      sessions.find(session => session.status === 'inProgress')?.id ?? null,
    nextSequenceNumber:
      Math.max(
        -1,
        ...[...sessions, ...entries].map(item => item.sequenceNumber),
      ) + 1,
    historyPageCount:
      Math.max(-1, ...pageIndexes, ...entries.map(getPageIndex)) + 1,
    summary: summariseHistory(entries),
    questionLog,
    entries,
    firstLoadedPageIndex: 0,
  };
  unrecordedStates
    .filter(state => state.session.status === 'completed')
    .forEach(state => rebuildReport(database, state, entries));
  writeQuestionLog(database, questionLog);
  createRange(0, progress.historyPageCount).forEach(pageIndex =>
    writeHistoryPage(database, entries, pageIndex),
  );
  writeOverview(database, progress);
  return progress;
}
