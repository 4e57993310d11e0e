import { BEHAVIOUR_DRILLS } from '../../config/behaviourDrills';
import { getSessionTitle } from '../../config/labels';
import type { LossCause } from '../../modules/exam/grading';
import { getRules, getSessionKind } from '../../modules/exam/sessionKinds';
import type { HistoryEntry } from '../../modules/history/historyEntry';
import { getMarksLost, sumScores } from '../../modules/reports/score';
import { formatDateTime } from '../../utils/format';

const MAX_CHARTED_MOCK_COUNT = 10;

/** A behaviour drill's title gains its section, which a pack's title already implies. */
export function getEntryTitle(entry: HistoryEntry): string {
  return getSessionKind(entry) in BEHAVIOUR_DRILLS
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
    .filter(
      entry =>
        getRules(entry).isReadinessMock &&
        !entry.wasEndedEarly &&
        entry.status === 'completed',
    )
    .slice(-MAX_CHARTED_MOCK_COUNT);
}

export function getLossPercentages(
  mocks: readonly HistoryEntry[],
  cause: LossCause,
): number[] {
  return mocks
    .map(mock => sumScores(mock.sectionScores))
    .map(score =>
      Math.round((100 * getMarksLost(score, cause)) / score.marksAvailable),
    );
}
