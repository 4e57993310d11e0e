import { describeGuesses } from '../../config/labels';
import type { Report } from '../../modules/coaching/report';
import { getDisplayValue, isRated } from '../../modules/coaching/skills';
import { formatDuration, formatPercent } from '../../utils/format';

/** Returns one sentence on how the drill's own behaviour went. */
export function describeDrillOutcome(report: Report): string {
  const { drillMode, questionCount, fatigueQuarters, pacePoints } = report;
  switch (drillMode) {
    case 'pace':
      return `You answered ${report.onPaceCount} of ${questionCount} questions inside the window, neither rushed nor over time.`;
    case 'triage':
      return `You made a good call on ${report.goodTriageCallCount} of ${questionCount} questions: solved promptly, or parked promptly and answered later.`;
    case 'guess':
      return describeGuesses(report);
    case 'stamina': {
      if (report.seenCount < questionCount) {
        return `You reached ${report.seenCount} of ${questionCount} questions, so work on pace before stamina.`;
      }
      const dropPoints = Math.round(
        100 * (fatigueQuarters[0] - fatigueQuarters[3]),
      );
      return dropPoints > 0
        ? `Your accuracy fell by ${dropPoints} points from the first quarter to the last.`
        : `Your accuracy did not fall, and ended at ${formatPercent(fatigueQuarters[3])}.`;
    }
    default: {
      const { cumSeconds, idealSeconds } = pacePoints[pacePoints.length - 1];
      return `You took ${formatDuration(cumSeconds)} against a target of ${formatDuration(idealSeconds)}.`;
    }
  }
}

/** Returns null for a skill that has no value to compare yet. */
export function describeSkillChange({
  before,
  after,
}: Report['skillChanges'][number]): string | null {
  if (!isRated(before)) {
    return isRated(after) ? 'now rated' : null;
  }
  const change = getDisplayValue(after) - getDisplayValue(before);
  return change === 0
    ? 'no change'
    : `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
}
