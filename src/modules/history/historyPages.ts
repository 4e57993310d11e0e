import { groupBy, range } from 'es-toolkit';
import * as v from 'valibot';
import { type HistoryEntry, historyEntrySchema } from './historyEntry';
import {
  type ProgressSummary,
  progressSummarySchema,
  summariseHistory,
} from './progressSummary';

export const HISTORY_PAGE_SIZE = 20;

export const historyPageSchema = v.object({
  /** The fold of all earlier pages, so that the summary at any session needs only that session's page. */
  openingSummary: progressSummarySchema,
  entries: v.array(historyEntrySchema),
});

export type HistoryPage = v.InferOutput<typeof historyPageSchema>;

export function getPageIndex(session: { sequenceNumber: number }): number {
  return Math.floor(session.sequenceNumber / HISTORY_PAGE_SIZE);
}

/**
 * Divides `entries`, which are in order, into the pages from `firstPageIndex` to the last entry's.
 * Also returns the summary after them.
 */
export function paginateHistory(
  entries: readonly HistoryEntry[],
  firstPageIndex: number,
  openingSummary: ProgressSummary,
): { pages: HistoryPage[]; summary: ProgressSummary } {
  const entriesByPageIndex = groupBy(entries, getPageIndex);
  const lastEntry = entries.at(-1);
  const endIndex = lastEntry ? getPageIndex(lastEntry) + 1 : firstPageIndex;
  let summary = openingSummary;
  const pages = range(firstPageIndex, endIndex).map(pageIndex => {
    const page = {
      openingSummary: summary,
      entries: entriesByPageIndex[pageIndex] ?? [],
    };
    summary = summariseHistory(page.entries, summary);
    return page;
  });
  return { pages, summary };
}

/** As `paginateHistory`, for `entry` after `lastPage`. `summary` is the fold up to the end of that page. */
export function extendHistory(
  lastPage: HistoryPage,
  lastPageIndex: number,
  summary: ProgressSummary,
  entry: HistoryEntry,
): { pages: HistoryPage[]; summary: ProgressSummary } {
  const extension = paginateHistory([entry], lastPageIndex, summary);
  const [{ entries }, ...newPages] = extension.pages;
  return {
    pages: [
      { ...lastPage, entries: [...lastPage.entries, ...entries] },
      ...newPages,
    ],
    summary: extension.summary,
  };
}
