import { closeSection } from './lifecycle';
import {
  recordDeparture,
  recordDisplay,
  recordFlag,
  recordSkip,
} from './recorder';
import type { SessionState } from './records';
import { getCurrentResponse, getSectionRange } from './selectors';

export type MockEvent =
  | { type: 'toggleFlag' }
  | { type: 'next' }
  | { type: 'previous' }
  | { type: 'goTo'; index: number }
  /** `sectionIndex` makes a repeated event harmless. */
  | { type: 'endSection'; sectionIndex: number };

function isInSection({ session }: SessionState, index: number): boolean {
  const { start, end } = getSectionRange(session);
  return index >= start && index < end;
}

/** Leaving a blank question is a skip. */
function leaveQuestion(state: SessionState): SessionState {
  const isBlank = getCurrentResponse(state).answer === null;
  return recordDeparture(isBlank ? recordSkip(state) : state);
}

/** On the last question, this only ends the visit: the player then opens the section review. */
function goToNext(state: SessionState): SessionState {
  const index = state.session.currentIndex + 1;
  const departed = leaveQuestion(state);
  return isInSection(state, index) ? recordDisplay(departed, index) : departed;
}

/** Stepping back from an untouched question is no decision about it, so its first visit goes on. */
function goToPrevious(state: SessionState): SessionState {
  const index = state.session.currentIndex - 1;
  if (!isInSection(state, index)) {
    return state;
  }
  const isUntouched = getCurrentResponse(state).firstAction === null;
  return recordDisplay(isUntouched ? state : recordDeparture(state), index);
}

function goToIndex(state: SessionState, index: number): SessionState {
  return isInSection(state, index) && index !== state.session.currentIndex
    ? recordDisplay(leaveQuestion(state), index)
    : state;
}

export function applyMockEvent(
  state: SessionState,
  event: MockEvent,
): SessionState {
  switch (event.type) {
    case 'toggleFlag':
      return recordFlag(state, !getCurrentResponse(state).flagged);
    case 'next':
      return goToNext(state);
    case 'previous':
      return goToPrevious(state);
    case 'goTo':
      return goToIndex(state, event.index);
    case 'endSection':
      return event.sectionIndex === state.session.currentSectionIndex
        ? closeSection(state, 'ended')
        : state;
  }
}
