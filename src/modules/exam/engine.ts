import { advanceClock } from './clock';
import { applyTriageAction } from './drillFlow';
import { closeSection, endSession, openNextSection } from './lifecycle';
import { recordFlag, recordSelection, recordSkip } from './recorder';
import type { SessionState, TriageAction, Visibility } from './records';
import {
  getCurrentResponse,
  getSectionRange,
  isMock,
  isSectionOpen,
} from './selectors';
import { displayQuestion } from './updates';

/** Events that only an open section accepts. */
type SectionEvent =
  | { type: 'select'; slot: number; value: number }
  | { type: 'toggleFlag' }
  | { type: 'next' }
  | { type: 'previous' }
  | { type: 'goTo'; index: number }
  /** `sectionIndex` makes a repeated event harmless. */
  | { type: 'endSection'; sectionIndex: number }
  /** Drills only. */
  | { type: 'triage'; action: TriageAction };

export type SessionEvent =
  | SectionEvent
  | { type: 'tick' }
  | { type: 'setVisibility'; visibility: Visibility }
  | { type: 'openNextSection' }
  | { type: 'abandon' };

function goToQuestion(state: SessionState, index: number): SessionState {
  const { start, end } = getSectionRange(state.session);
  return index >= start && index < end ? displayQuestion(state, index) : state;
}

function applySectionEvent(
  state: SessionState,
  event: SectionEvent,
): SessionState {
  const { currentIndex, currentSectionIndex } = state.session;
  if (
    state.visibility === 'overview' &&
    (event.type === 'select' || event.type === 'toggleFlag')
  ) {
    // A hardware keyboard can still reach the controls that the navigator covers.
    return state;
  }
  switch (event.type) {
    case 'select':
      return recordSelection(state, event.slot, event.value);
    case 'toggleFlag':
      return recordFlag(state, !getCurrentResponse(state).flagged);
    case 'next':
      return goToQuestion(recordSkip(state), currentIndex + 1);
    case 'previous':
      return goToQuestion(state, currentIndex - 1);
    case 'goTo':
      return goToQuestion(state, event.index);
    case 'endSection':
      return event.sectionIndex === currentSectionIndex
        ? openNextSection(closeSection(state, 'ended'))
        : state;
    case 'triage':
      return isMock(state.session)
        ? state
        : applyTriageAction(state, event.action);
  }
}

/** After a section expired while hidden, the next one opens as soon as the session is visible. */
function setVisibility(
  state: SessionState,
  visibility: Visibility,
): SessionState {
  const updated = { ...state, visibility };
  return visibility !== 'hidden' &&
    state.session.sectionStatus === 'expiredWhileAway'
    ? openNextSection(updated)
    : updated;
}

/** The engine's one entry point. The clock advances first, so an event after the deadline is refused. */
export function applyEvent(
  previousState: SessionState,
  event: SessionEvent,
  nowMs: number,
): SessionState {
  if (previousState.session.status !== 'inProgress') {
    return previousState;
  }
  const state = advanceClock(previousState, nowMs);
  if (state.session.status !== 'inProgress') {
    return state;
  }
  switch (event.type) {
    case 'tick':
      return state;
    case 'setVisibility':
      return setVisibility(state, event.visibility);
    case 'openNextSection':
      return openNextSection(state);
    case 'abandon':
      return endSession(state, 'abandoned', nowMs);
    default:
      return isSectionOpen(state.session)
        ? applySectionEvent(state, event)
        : state;
  }
}
