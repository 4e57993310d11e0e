import { advanceClock } from './clock';
import { applyDrillAction, type DrillAction } from './drillFlow';
import {
  beginQuestions,
  interruptSession,
  leaveClosedSection,
} from './lifecycle';
import { applyMockEvent, type MockEvent } from './mockFlow';
import { recordSelection } from './recorder';
import type { SessionState, Visibility } from './records';
import { isSectionOpen } from './selectors';
import { getRules } from './sessionKinds';

/** Events that only an open section accepts. */
type SectionEvent =
  | MockEvent
  | { type: 'select'; slot: number; value: number }
  | { type: 'triage'; action: DrillAction };

export type SessionEvent =
  | SectionEvent
  | { type: 'tick' }
  | { type: 'setVisibility'; visibility: Visibility }
  | { type: 'endInstructions' }
  | { type: 'endClosingReview' }
  /** Marks what was seen, and counts it. The free sprint is abandoned instead, so that it can be resumed. */
  | { type: 'endNow' }
  | { type: 'abandon' };

function applySectionEvent(
  state: SessionState,
  event: SectionEvent,
): SessionState {
  if (
    state.visibility === 'overview' &&
    (event.type === 'select' || event.type === 'toggleFlag')
  ) {
    // A hardware keyboard can still reach the controls that the navigator covers.
    return state;
  }
  const { player } = getRules(state.session);
  switch (event.type) {
    case 'select':
      return recordSelection(state, event.slot, event.value);
    case 'triage':
      return player === 'drill' ? applyDrillAction(state, event.action) : state;
    default:
      return player === 'mock' ? applyMockEvent(state, event) : state;
  }
}

/** After a section expired while hidden, the next one begins as soon as the session is visible. */
function setVisibility(
  state: SessionState,
  visibility: Visibility,
  epochMs: number,
): SessionState {
  const updated = { ...state, visibility };
  return visibility !== 'hidden' && state.session.phase === 'closed'
    ? leaveClosedSection(updated)
    : advanceClock(updated, epochMs);
}

/** The engine's one entry point. The clock advances first, so an event after the deadline is refused. */
export function applyEvent(
  previousState: SessionState,
  event: SessionEvent,
  epochMs: number,
): SessionState {
  if (previousState.session.status !== 'inProgress') {
    return previousState;
  }
  const state = advanceClock(previousState, epochMs);
  const { status, phase, isFreeSprint } = state.session;
  if (status !== 'inProgress') {
    return state;
  }
  switch (event.type) {
    case 'tick':
      return state;
    case 'setVisibility':
      return setVisibility(state, event.visibility, epochMs);
    case 'endInstructions':
      return phase === 'instructions' ? beginQuestions(state) : state;
    case 'endClosingReview':
      return phase === 'closingReview' ? leaveClosedSection(state) : state;
    case 'endNow':
      return interruptSession(state, isFreeSprint ? 'abandoned' : 'completed');
    case 'abandon':
      return interruptSession(state, 'abandoned');
    default:
      // A section that the clock has only just opened was not on screen when the event was sent.
      return isSectionOpen(previousState.session) &&
        isSectionOpen(state.session)
        ? applySectionEvent(state, event)
        : state;
  }
}
