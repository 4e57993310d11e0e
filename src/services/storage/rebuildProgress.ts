import { sortBy } from 'es-toolkit';
import type { Session } from '../../modules/exam/records';
import {
  buildHistoryEntry,
  type HistoryEntry,
} from '../../modules/history/historyEntry';
import { paginateHistory } from '../../modules/history/historyPages';
import { EMPTY_SUMMARY } from '../../modules/history/progressSummary';
import {
  EMPTY_QUESTION_LOG,
  logAttempts,
} from '../../modules/history/questionLog';
import {
  EMPTY_SEEN_LOG,
  logSeenQuestions,
} from '../../modules/history/seenLog';
import { processSessionBatches, type ProgressListener } from './batches';
import { type Database, findDefinition } from './database';
import { listIds, type ParsedKey } from './keys';
import {
  readSeenLog,
  writeLastHistoryPages,
  writeQuestionLog,
  writeSeenLog,
} from './progressRecords';
import { readActiveSession, readEndedSessions } from './sessionRecords';

/** Removes the derived records, and the parts of a session whose start or end was interrupted. */
function removeStaleRecords(database: Database, keys: readonly ParsedKey[]) {
  // A session whose header was set aside keeps its other parts.
  const headerIds = keys
    .filter(key => key.name === 'activeSession')
    .map(key => key.id);
  const isOrphaned = ({ name, id }: ParsedKey) =>
    (name === 'activeSections' || name === 'activeResponse') &&
    !headerIds.includes(id);
  database.removeKeys(
    keys
      .filter(key => !key.isDamagedCopy)
      .filter(
        key => findDefinition(key.name)?.role === 'derived' || isOrphaned(key),
      )
      .map(({ key }) => key),
  );
}

/** Lists the keys again if the session in progress ended, or was set aside, after they were listed. */
async function scanDatabase(
  database: Database,
): Promise<{ keys: ParsedKey[]; activeSession: Session | null }> {
  const keys = await database.listKeys();
  const [activeId] = listIds(keys, 'activeSession');
  if (!activeId) {
    return { keys, activeSession: null };
  }
  const activeSession = await readActiveSession(database, activeId);
  return activeSession ? { keys, activeSession } : scanDatabase(database);
}

async function replaySessions(
  database: Database,
  sessionIds: readonly string[],
  onProgress?: ProgressListener,
) {
  let seenLog = (await readSeenLog(database)) ?? EMPTY_SEEN_LOG;
  let questionLog = EMPTY_QUESTION_LOG;
  const entries: HistoryEntry[] = [];
  await processSessionBatches(sessionIds, onProgress, async batchIds => {
    const records = await readEndedSessions(database, batchIds);
    seenLog = logSeenQuestions(seenLog, records);
    questionLog = logAttempts(questionLog, records);
    entries.push(...records.map(buildHistoryEntry));
  });
  return { seenLog, questionLog, entries: sortBy(entries, ['sequenceNumber']) };
}

/** Replaces every derived record by replaying the stored sessions. A report is rebuilt when it is opened. Idempotent. */
export async function rebuildProgress(
  database: Database,
  onProgress?: ProgressListener,
) {
  const { keys, activeSession } = await scanDatabase(database);
  const { seenLog, questionLog, entries } = await replaySessions(
    database,
    listIds(keys, 'endedSession').filter(id => id !== activeSession?.id),
    onProgress,
  );
  const { pages, summary } = paginateHistory(entries, 0, EMPTY_SUMMARY);

  database.removeKeys([database.getKey('overview')]);
  removeStaleRecords(database, keys);
  writeSeenLog(database, seenLog);
  writeQuestionLog(database, questionLog, null);
  const overview = {
    activeSessionId: activeSession?.id ?? null,
    nextSequenceNumber:
      ((activeSession ?? entries.at(-1))?.sequenceNumber ?? -1) + 1,
    historyPageCount: writeLastHistoryPages(database, pages, 0, 0),
    summary,
  };
  database.writeRecord('overview', overview);
  return { ...overview, seenLog, questionLog, entries };
}
