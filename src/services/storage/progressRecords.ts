import * as v from 'valibot';
import {
  type HistoryEntry,
  historyEntrySchema,
} from '../../modules/coaching/historyEntry';
import {
  EMPTY_SUMMARY,
  progressSummarySchema,
} from '../../modules/coaching/progressSummary';
import {
  EMPTY_QUESTION_LOG,
  type QuestionLog,
} from '../../modules/coaching/questionLog';
import { countSchema } from '../../modules/exam/records';
import { createRange } from '../../utils/collections';
import type { Database } from './database';
import { getHistoryPageKey, OVERVIEW_KEY, QUESTION_LOG_KEY } from './keys';

const HISTORY_PAGE_SIZE = 50;

/**
 * The overview is the commit record of every change that spans several keys. While such a change is
 * unfinished, the overview is missing or `activeSessionId` names a session that is not in progress.
 * Launch then rebuilds all derived records.
 */
const overviewSchema = v.object({
  activeSessionId: v.nullable(v.string()),
  nextSequenceNumber: countSchema,
  historyPageCount: countSchema,
  summary: progressSummarySchema,
});

const questionLogSchema = v.object({
  seenIds: v.array(v.string()),
  missedIds: v.array(v.string()),
});

export interface Progress extends v.InferOutput<typeof overviewSchema> {
  questionLog: QuestionLog;
  /** The entries of the loaded history pages, oldest first. The last page is always loaded. */
  entries: readonly HistoryEntry[];
  firstLoadedPageIndex: number;
}

export const EMPTY_PROGRESS: Progress = {
  activeSessionId: null,
  nextSequenceNumber: 0,
  historyPageCount: 0,
  summary: EMPTY_SUMMARY,
  questionLog: EMPTY_QUESTION_LOG,
  entries: [],
  firstLoadedPageIndex: 0,
};

export function getPageIndex({ sequenceNumber }: HistoryEntry): number {
  return Math.floor(sequenceNumber / HISTORY_PAGE_SIZE);
}

export function writeOverview(database: Database, progress: Progress): void {
  const { activeSessionId, nextSequenceNumber, historyPageCount, summary } =
    progress;
  database.writeRecord(OVERVIEW_KEY, {
    activeSessionId,
    nextSequenceNumber,
    historyPageCount,
    summary,
  });
}

export function writeQuestionLog(
  database: Database,
  { seenIds, missedIds }: QuestionLog,
): void {
  database.writeRecord(QUESTION_LOG_KEY, {
    seenIds: [...seenIds],
    missedIds: [...missedIds],
  });
}

export async function readQuestionLog(
  database: Database,
): Promise<QuestionLog | null> {
  const log = await database.readRecord(QUESTION_LOG_KEY, questionLogSchema);
  return (
    log && { seenIds: new Set(log.seenIds), missedIds: new Set(log.missedIds) }
  );
}

export function writeHistoryPage(
  database: Database,
  entries: readonly HistoryEntry[],
  pageIndex: number,
): void {
  database.writeRecord(
    getHistoryPageKey(pageIndex),
    entries.filter(entry => getPageIndex(entry) === pageIndex),
  );
}

/** Resolves to the entries of the readable pages, and whether every page was readable. */
export async function readHistoryPages(
  database: Database,
  pageIndexes: number[],
) {
  const pages = await database.readRecords(
    pageIndexes.map(getHistoryPageKey),
    v.array(historyEntrySchema),
  );
  return {
    entries: pages.flatMap(page => page ?? []),
    isComplete: !pages.includes(null),
  };
}

/** Reads a fixed number of records. Resolves to null if any is missing or damaged. */
export async function readProgress(
  database: Database,
): Promise<Progress | null> {
  const [overview, questionLog] = await Promise.all([
    database.readRecord(OVERVIEW_KEY, overviewSchema),
    readQuestionLog(database),
  ]);
  if (!overview || !questionLog) {
    return null;
  }
  const firstLoadedPageIndex = Math.max(0, overview.historyPageCount - 1);
  const { entries, isComplete } = await readHistoryPages(
    database,
    createRange(firstLoadedPageIndex, overview.historyPageCount),
  );
  return isComplete
    ? { ...overview, questionLog, entries, firstLoadedPageIndex }
    : null;
}
