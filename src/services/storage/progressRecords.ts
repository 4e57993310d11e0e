import { groupBy, range, zipObject } from 'es-toolkit';
import { SECTION_IDS } from '../../content/sections';
import type { HistoryPage } from '../../modules/history/historyPages';
import type { QuestionLog } from '../../modules/history/questionLog';
import type { SeenLog } from '../../modules/history/seenLog';
import type { Database } from './database';

/** The questions of one session share a time, so they are stored as a group. */
export function writeSeenLog(database: Database, seenLog: SeenLog): void {
  const groups = groupBy([...seenLog.keys()], id => seenLog.get(id)!);
  database.writeRecord(
    'seenQuestions',
    Object.entries(groups).map(([seenMs, questionIds]) => ({
      seenMs: Number(seenMs),
      questionIds,
    })),
  );
}

export async function readSeenLog(database: Database): Promise<SeenLog | null> {
  const groups = await database.readRecord('seenQuestions');
  return (
    groups &&
    new Map(
      groups.flatMap(({ seenMs, questionIds }) =>
        questionIds.map(id => [id, seenMs]),
      ),
    )
  );
}

/** Writes the sections that differ from `savedLog`. */
export function writeQuestionLog(
  database: Database,
  log: QuestionLog,
  savedLog: QuestionLog | null,
): void {
  database.writeRecords(
    'attempts',
    SECTION_IDS.filter(id => log[id] !== savedLog?.[id]).map(id => [
      id,
      log[id],
    ]),
  );
}

/** Resolves to null if any section is missing or damaged. */
export async function readQuestionLog(
  database: Database,
): Promise<QuestionLog | null> {
  const sections = await database.readRecords('attempts', SECTION_IDS);
  return sections.every(section => section !== null)
    ? zipObject(SECTION_IDS, sections)
    : null;
}

/** Makes `pages` the last pages of the history, and returns its new page count. */
export function writeLastHistoryPages(
  database: Database,
  pages: readonly HistoryPage[],
  firstPageIndex: number,
  savedPageCount: number,
): number {
  const pageCount = firstPageIndex + pages.length;
  database.writeRecords(
    'history',
    pages.map((page, offset) => [firstPageIndex + offset, page]),
  );
  database.removeKeys(
    range(pageCount, savedPageCount).map(pageIndex =>
      database.getKey('history', pageIndex),
    ),
  );
  return pageCount;
}
