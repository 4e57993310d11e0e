import { describeGuesses } from '../../config/labels';
import { getSessionKind } from '../../modules/exam/sessionKinds';
import type {
  SessionOutcome,
  SkillChange,
} from '../../modules/history/sessionOutcome';
import { getDisplayValue, isRated } from '../../modules/skills/skills';
import { formatDuration, formatPercent } from '../../utils/format';

/** Returns one sentence on how the drill's own behaviour went. */
export function describeDrillOutcome({
  report,
  entry,
}: SessionOutcome): string {
  const { questionCount } = entry;
  const { fatigueQuarters } = report;
  switch (getSessionKind(entry)) {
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
      const [{ usedSeconds, durationSeconds }] = report.pacing;
      return `You took ${formatDuration(usedSeconds)} against a target of ${formatDuration(durationSeconds)}.`;
    }
  }
}

/** Returns null for a skill that has no value to compare yet. */
export function describeSkillChange({
  before,
  after,
}: SkillChange): string | null {
  if (!isRated(before)) {
    return isRated(after) ? 'now rated' : null;
  }
  const change = getDisplayValue(after) - getDisplayValue(before);
  return change === 0
    ? 'no change'
    : `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
}
