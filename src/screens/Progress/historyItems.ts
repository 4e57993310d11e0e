import { getPacerPaperTitle } from '../../config/pacerLabels';
import { getRules } from '../../modules/exam/sessionKinds';
import type { HistoryEntry } from '../../modules/history/historyEntry';
import type { PacerPaper } from '../../modules/pacer/records';
import { getPaperScore } from '../../modules/pacer/results';
import { getHeadlineScore } from '../../modules/reports/score';
import { formatDateTime, formatScore } from '../../utils/format';
import {
  describeDeletion,
  getEntryStatusLabel,
  getEntryTitle,
} from './helpers';

export type HistoryItem = HistoryEntry | PacerPaper;

export function isPacerPaper(item: HistoryItem): item is PacerPaper {
  return !('sessionId' in item);
}

export function getItemId(item: HistoryItem): string {
  return isPacerPaper(item) ? item.id : item.sessionId;
}

/** Both lists are oldest first. Each keeps its own order, even where the device clock was changed. */
export function mergeNewestFirst(
  entries: readonly HistoryEntry[],
  papers: readonly PacerPaper[],
): HistoryItem[] {
  const remainingPapers = [...papers];
  const items: HistoryItem[] = [];
  for (const entry of entries) {
    while (
      remainingPapers.length > 0 &&
      remainingPapers[0].startedAt < entry.endedAt
    ) {
      items.push(remainingPapers.shift()!);
    }
    items.push(entry);
  }
  return [...items, ...remainingPapers].reverse();
}

export function describeItem(item: HistoryItem) {
  if (isPacerPaper(item)) {
    const score = getPaperScore(item);
    return {
      title: getPacerPaperTitle(item),
      date: formatDateTime(item.startedAt),
      statusLabel: 'Self-reported',
      scoreLabel: score ? formatScore(score) : 'No marks',
      isWholeMock: false,
    };
  }
  const statusLabel = getEntryStatusLabel(item);
  return {
    title: getEntryTitle(item),
    date: formatDateTime(item.endedAt),
    statusLabel,
    scoreLabel: formatScore(getHeadlineScore(item)),
    isWholeMock: !statusLabel && getRules(item).player === 'mock',
  };
}

export function describeItemDeletion(item: HistoryItem): string {
  const { title, date } = describeItem(item);
  return isPacerPaper(item)
    ? `“${title}” from ${date} will be removed for good. Your skills will not change.`
    : describeDeletion(item);
}
