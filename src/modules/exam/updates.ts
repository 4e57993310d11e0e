import type { Response, Session, SessionState } from './records';

export function updateSession(
  state: SessionState,
  changes: Partial<Omit<Session, 'type'>>,
): SessionState {
  return { ...state, session: { ...state.session, ...changes } };
}

/** Other responses keep their identity, which is how storage finds what to write. */
export function updateResponse(
  state: SessionState,
  index: number,
  changes: Partial<Response>,
): SessionState {
  const responses = state.responses.slice();
  responses[index] = { ...responses[index], ...changes };
  return { ...state, responses };
}

export function updateCurrentResponse(
  state: SessionState,
  changes: Partial<Response>,
): SessionState {
  return updateResponse(state, state.session.currentIndex, changes);
}
