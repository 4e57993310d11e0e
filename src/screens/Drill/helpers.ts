import type { SessionState } from '../../modules/exam/records';
import {
  getCurrentResponse,
  getRemainingSeconds,
  getSecondsAhead,
  hasTimeLimit,
  isOverTarget,
} from '../../modules/exam/selectors';
import { formatDuration } from '../../utils/format';

export function describePace(secondsAhead: number): string {
  if (Math.abs(secondsAhead) < 1) {
    return 'On pace';
  }
  return `${formatDuration(Math.abs(secondsAhead))} ${secondsAhead > 0 ? 'ahead' : 'behind'}`;
}

/** Returns the most useful hint for this moment of a drill, or an empty string. */
export function getDrillHint(state: SessionState): string {
  const { drillMode, isSecondPass, deferredIndexes } = state.session;
  if (drillMode === 'pace') {
    return describePace(getSecondsAhead(state));
  }
  if (isSecondPass) {
    return `${drillMode === 'guess' ? 'Guess now' : 'Parked'}: ${deferredIndexes.length + 1} left`;
  }
  if (drillMode === 'triage' && isOverTarget(state)) {
    return 'Solve, flag or skip?';
  }
  if (!hasTimeLimit(state.session) && getRemainingSeconds(state) <= 0) {
    return 'Over the drill’s time';
  }
  return getCurrentResponse(state).isFirstSight ? '' : 'Repeat: not counted';
}
