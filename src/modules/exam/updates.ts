import type { Response, Session, SessionState } from './records';

export function updateSession(
  state: SessionState,
  changes: Partial<Session>,
): SessionState {
  return { ...state, session: { ...state.session, ...changes } };
}

/** Other responses keep their identity, which is how storage finds what to write. */
export function updateCurrentResponse(
  state: SessionState,
  changes: Partial<Response>,
): SessionState {
  const { currentIndex } = state.session;
  const responses = state.responses.slice();
  responses[currentIndex] = { ...responses[currentIndex], ...changes };
  return { ...state, responses };
}

export function displayQuestion(
  state: SessionState,
  index: number,
): SessionState {
  const moved = updateSession(state, {
    currentIndex: index,
    seenCount: Math.max(state.session.seenCount, index + 1),
  });
  return updateCurrentResponse(moved, { wasDisplayed: true });
}
