import type { LossCause } from '../exam/grading';
import { getRules } from '../exam/sessionKinds';
import { getUnplannedLoss, sumScores } from '../reports/score';
import type { HistoryEntry } from './historyEntry';

export const MAX_CHARTED_MOCK_COUNT = 10;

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

/** Leaves out planned losses, which rise when a candidate learns to guess, flag and move on. */
export function getLossPercentages(
  mocks: readonly HistoryEntry[],
  cause: LossCause,
): number[] {
  return mocks
    .map(mock => sumScores(mock.sectionScores))
    .map(score =>
      Math.round((100 * getUnplannedLoss(score, cause)) / score.marksAvailable),
    );
}
