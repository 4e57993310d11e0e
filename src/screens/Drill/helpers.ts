import { isDecisionPrompted } from '../../modules/exam/drillFlow';
import type { SessionState } from '../../modules/exam/records';
import { getCurrentResponse } from '../../modules/exam/selectors';
import { getRules } from '../../modules/exam/sessionKinds';
import {
  getRemainingSeconds,
  getSecondsAhead,
  hasTimeLimit,
} from '../../modules/exam/timing';
import { formatDuration } from '../../utils/format';

export function describePace(secondsAhead: number): string {
  if (Math.abs(secondsAhead) < 1) {
    return 'On pace';
  }
  return `${formatDuration(Math.abs(secondsAhead))} ${secondsAhead > 0 ? 'ahead' : 'behind'}`;
}

/** Returns the most useful hint for this moment of a drill, or an empty string. */
export function getDrillHint(state: SessionState): string {
  const { isSecondPass, deferredIndexes } = state.session;
  if (getRules(state.session).targetCue === 'paceWindow') {
    return describePace(getSecondsAhead(state));
  }
  if (isSecondPass) {
    return `Parked: ${deferredIndexes.length + 1} left`;
  }
  if (isDecisionPrompted(state)) {
    return 'Solve, or guess and flag?';
  }
  if (!hasTimeLimit(state.session) && getRemainingSeconds(state) <= 0) {
    return 'Over the drill’s time';
  }
  return getCurrentResponse(state).isFirstSight ? '' : 'Repeat: not counted';
}
