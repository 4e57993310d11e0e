import { toTimestamp } from '../../utils/time';
import {
  beginQuestions,
  closeSection,
  interruptSession,
  leaveClosedSection,
  restartClosingReview,
} from './lifecycle';
import type { SessionState } from './records';
import { getCurrentResponse, isLastSection, isSectionOpen } from './selectors';
import {
  getAbandonMs,
  getDeadlineMs,
  getElapsedSeconds,
  hasTimeLimit,
  roundToMilliseconds,
} from './timing';
import { updateCurrentResponse, updateSession } from './updates';

/**
 * Keeps a change of the device clock out of the session's clock. Off screen, a forward change is
 * indistinguishable from time spent asleep, so it counts as time away.
 */
export function compensateClockChange(
  state: SessionState,
  changeMs: number,
): SessionState {
  return changeMs < 0 || state.visibility !== 'hidden'
    ? updateSession(state, {
        clockOffsetMs: state.session.clockOffsetMs + changeMs,
      })
    : state;
}

function addViewingTime(state: SessionState, seconds: number): SessionState {
  const viewed = updateCurrentResponse(state, {
    secondsSpent: roundToMilliseconds(
      getCurrentResponse(state).secondsSpent + seconds,
    ),
  });
  return updateSession(viewed, {
    lastViewedSeconds: getElapsedSeconds(viewed),
  });
}

/** Time away postpones the instructions or the closing review, and is charged to a drill's budget. */
function addTimeAway(state: SessionState, seconds: number): SessionState {
  const { session } = state;
  if (session.phaseDeadline !== null) {
    return updateSession(state, {
      phaseDeadline: toTimestamp(
        Date.parse(session.phaseDeadline) + Math.round(seconds * 1000),
      ),
    });
  }
  const { secondsAway, targetSeconds } = getCurrentResponse(state);
  return hasTimeLimit(session) || secondsAway >= targetSeconds
    ? state
    : updateCurrentResponse(state, {
        secondsAway: Math.min(
          targetSeconds,
          roundToMilliseconds(secondsAway + seconds),
        ),
      });
}

/** Moves the session's clock forward to `untilMs`, and accounts for the time that passes. */
function spendTime(state: SessionState, untilMs: number): SessionState {
  const seconds = (untilMs - state.session.lastTickMs) / 1000;
  if (seconds <= 0 || state.session.status !== 'inProgress') {
    return state;
  }
  const ticked = updateSession(state, { lastTickMs: untilMs });
  if (state.visibility === 'hidden') {
    return addTimeAway(ticked, seconds);
  }
  return state.visibility === 'question' && isSectionOpen(state.session)
    ? addViewingTime(ticked, seconds)
    : ticked;
}

/** Each new phase starts at `nowMs`, so a late tick takes nothing from it. */
function advanceOnScreen(state: SessionState, nowMs: number): SessionState {
  const deadlineMs = getDeadlineMs(state.session);
  if (nowMs < deadlineMs) {
    return spendTime(state, nowMs);
  }
  if (state.session.phase === 'instructions') {
    return beginQuestions(spendTime(state, nowMs));
  }
  if (state.session.phase === 'closingReview') {
    return leaveClosedSection(spendTime(state, nowMs));
  }
  const closed = closeSection(spendTime(state, deadlineMs), 'expired');
  return closed.session.phase === 'closingReview'
    ? restartClosingReview(spendTime(closed, nowMs))
    : closed;
}

function advanceOffScreen(
  initialState: SessionState,
  nowMs: number,
): SessionState {
  const { session } = initialState;
  if (session.phase === 'closingReview' && isLastSection(session)) {
    return leaveClosedSection(initialState);
  }
  const deadlineMs = getDeadlineMs(session);
  const abandonMs = getAbandonMs(session);
  const untilMs = Math.min(nowMs, abandonMs);
  let state = initialState;
  if (isSectionOpen(session) && deadlineMs <= untilMs) {
    state = closeSection(spendTime(state, deadlineMs), 'expiredWhileAway');
  }
  state = spendTime(state, untilMs);
  return state.session.status === 'inProgress' && nowMs > abandonMs
    ? interruptSession(state, 'abandoned')
    : state;
}

/** Brings a session up to the device time `epochMs`: question time, phases, then the 24-hour limit. */
export function advanceClock(
  initialState: SessionState,
  epochMs: number,
): SessionState {
  const { lastTickMs, clockOffsetMs } = initialState.session;
  const elapsedMs = epochMs - clockOffsetMs - lastTickMs;
  const state =
    elapsedMs < 0
      ? compensateClockChange(initialState, elapsedMs)
      : initialState;
  const nowMs = epochMs - state.session.clockOffsetMs;
  return state.visibility === 'hidden'
    ? advanceOffScreen(state, nowMs)
    : advanceOnScreen(state, nowMs);
}
