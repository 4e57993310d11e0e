import { DAY_MS, toTimestamp } from '../../utils/time';
import { closeSection, endSession } from './lifecycle';
import type { SessionState } from './records';
import { getCurrentResponse, getDeadlineMs, isSectionOpen } from './selectors';
import { updateCurrentResponse, updateSession } from './updates';

export function setDeadline(
  state: SessionState,
  deadlineMs: number,
): SessionState {
  const { sectionDeadlines, currentSectionIndex } = state.session;
  return updateSession(state, {
    sectionDeadlines: [
      ...sectionDeadlines.slice(0, currentSectionIndex),
      toTimestamp(deadlineMs),
    ],
  });
}

/** Moves the deadline back with a device clock that was set back, so that no time is gained. */
export function compensateClockRollback(
  state: SessionState,
  rollbackMs: number,
): SessionState {
  const deadlineMs = getDeadlineMs(state.session);
  const shifted = updateSession(state, {
    lastTickMs: state.session.lastTickMs - rollbackMs,
  });
  return Number.isFinite(deadlineMs)
    ? setDeadline(shifted, deadlineMs - rollbackMs)
    : shifted;
}

function addVisibleTime(state: SessionState, untilMs: number): SessionState {
  if (state.visibility !== 'question' || !isSectionOpen(state.session)) {
    return state;
  }
  const spentMs =
    getCurrentResponse(state).secondsSpent * 1000 +
    (untilMs - state.session.lastTickMs);
  return updateCurrentResponse(state, {
    secondsSpent: Math.round(spentMs) / 1000,
  });
}

/** Brings a session up to `nowMs`: question time, section expiry, then the 24-hour limit. */
export function advanceClock(
  initialState: SessionState,
  nowMs: number,
): SessionState {
  const { lastTickMs, startedAt, reopenedAt } = initialState.session;
  let state =
    nowMs < lastTickMs
      ? compensateClockRollback(initialState, lastTickMs - nowMs)
      : initialState;
  const deadlineMs = getDeadlineMs(state.session);
  const abandonMs = Date.parse(reopenedAt ?? startedAt) + DAY_MS;

  state = addVisibleTime(state, Math.min(nowMs, deadlineMs));
  state = updateSession(state, { lastTickMs: nowMs });
  if (deadlineMs <= Math.min(nowMs, abandonMs)) {
    state = closeSection(
      state,
      state.visibility === 'hidden' ? 'expiredWhileAway' : 'expired',
      deadlineMs,
    );
  }
  if (state.session.status === 'inProgress' && nowMs > abandonMs) {
    state = endSession(state, 'abandoned', abandonMs);
  }
  return state;
}
