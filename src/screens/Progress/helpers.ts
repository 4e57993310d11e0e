import { getSessionTitle } from '../../config/labels';
import type { HistoryEntry } from '../../modules/coaching/historyEntry';
import { getMarksLost } from '../../modules/coaching/score';
import type { LossCause } from '../../modules/exam/grading';
import { isMock } from '../../modules/exam/selectors';
import { formatDateTime } from '../../utils/format';

const MAX_CHARTED_MOCK_COUNT = 10;

/** A behaviour drill's title gains its section, which a pack's title already implies. */
export function getEntryTitle(entry: HistoryEntry): string {
  const isBehaviourDrill =
    !isMock(entry) &&
    entry.drillMode !== 'pack' &&
    entry.drillMode !== 'review';
  return isBehaviourDrill
    ? `${getSessionTitle(entry)}: ${entry.sectionId}`
    : getSessionTitle(entry);
}

export function describeDeletion(entry: HistoryEntry): string {
  const freeSprintWarning = entry.isFreeSprint
    ? ' You will not be able to continue or restart your free sprint.'
    : '';
  return `“${getEntryTitle(entry)}” from ${formatDateTime(entry.endedAt)} will be removed for good, and your skills worked out again without it. Its questions still count as seen.${freeSprintWarning}`;
}

export function getRecentMocks(
  entries: readonly HistoryEntry[],
): HistoryEntry[] {
  return entries
    .filter(entry => isMock(entry) && entry.status === 'completed')
    .slice(-MAX_CHARTED_MOCK_COUNT);
}

export function getLossPercentages(
  mocks: readonly HistoryEntry[],
  cause: LossCause,
): number[] {
  return mocks.map(mock =>
    Math.round((100 * getMarksLost(mock, cause)) / mock.marksAvailable),
  );
}
