import {
  countUrgentBlanks,
  isDecisionPrompted,
} from '../../modules/exam/drillFlow';
import { isOverBudget } from '../../modules/exam/grading';
import type { SessionState } from '../../modules/exam/records';
import { getCurrentResponse } from '../../modules/exam/selectors';
import { areRepeatsCounted, getRules } from '../../modules/exam/sessionKinds';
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

/** Returns the decision that the drill asks for now, if any. */
export function getDrillPrompt(state: SessionState): string | null {
  const blankCount = countUrgentBlanks(state);
  if (blankCount > 0) {
    return `Guess now: ${blankCount} still blank`;
  }
  return isDecisionPrompted(state) ? 'Solve, or guess and flag?' : null;
}

/** Returns the most useful fact for this moment of a drill, or an empty string. */
export function getDrillHint(state: SessionState): string {
  const { session } = state;
  const rules = getRules(session);
  const response = getCurrentResponse(state);
  const { isFirstSight } = response;
  const parkedCount = session.deferredIndexes.length;
  if (
    isFirstSight &&
    !hasTimeLimit(session) &&
    getRemainingSeconds(state) <= 0
  ) {
    const wasAnsweredInTime =
      response.answer !== null && !isOverBudget(response);
    return wasAnsweredInTime
      ? 'A change now is late'
      : 'Late: blank for skills';
  }
  if (rules.targetCue === 'paceWindow') {
    return describePace(getSecondsAhead(state));
  }
  if (session.isSecondPass) {
    return `Parked: ${parkedCount + 1} left`;
  }
  if (!isFirstSight && !areRepeatsCounted(rules)) {
    return 'Repeat: not counted';
  }
  return parkedCount > 0 ? `${parkedCount} parked` : '';
}
