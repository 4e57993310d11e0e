import { mean } from 'es-toolkit';
import { applyEvent } from '../../src/modules/exam/engine';
import type { SessionState } from '../../src/modules/exam/records';
import { isLastSection } from '../../src/modules/exam/selectors';
import { getAbandonMs, hasTimeLimit } from '../../src/modules/exam/timing';

/** A session below this share of its marks is one that a candidate quits or deletes. */
export const BAD_SESSION_THRESHOLD = 0.7;

/** Returns the state after quitting instead of moving from `state` to `nextState`, or null to play on. */
export type QuitPolicy = (
  state: SessionState,
  nextState: SessionState,
  estimatedCredits: ReadonlyMap<number, number>,
) => SessionState | null;

function isBadSession(estimatedCredits: ReadonlyMap<number, number>): boolean {
  return mean([...estimatedCredits.values()]) < BAD_SESSION_THRESHOLD;
}

function endSessionNow(state: SessionState): SessionState {
  return applyEvent(state, { type: 'endNow' }, state.session.lastTickMs);
}

function waitUntilAbandoned(state: SessionState): SessionState {
  const hidden = applyEvent(
    state,
    { type: 'setVisibility', visibility: 'hidden' },
    state.session.lastTickMs,
  );
  return applyEvent(hidden, { type: 'tick' }, getAbandonMs(state.session) + 1);
}

export const endAtLastStep: QuitPolicy = (state, nextState, credits) =>
  nextState.session.status === 'completed' && isBadSession(credits)
    ? endSessionNow(state)
    : null;

/** Quits before the next question is displayed, so that it does not count as a blank. */
export const endFromHalfway: QuitPolicy = (state, nextState, credits) =>
  nextState.session.currentIndex !== state.session.currentIndex &&
  credits.size >= state.questions.length / 2 &&
  isBadSession(credits)
    ? endSessionNow(state)
    : null;

/**
 * Leaves at the last step from which the session can still be abandoned: the end of a drill with a
 * budget, or just before a mock's last section. A last section that expires completes the session.
 */
export const leaveFor24Hours: QuitPolicy = (state, nextState, credits) => {
  const isLastOpportunity = hasTimeLimit(state.session)
    ? isLastSection(nextState.session) && !isLastSection(state.session)
    : nextState.session.status === 'completed';
  return isLastOpportunity && isBadSession(credits)
    ? waitUntilAbandoned(state)
    : null;
};
