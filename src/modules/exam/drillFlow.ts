import { setDeadline } from './clock';
import { closeSection } from './lifecycle';
import { isAnswerComplete } from './marking';
import { recordFlag, recordSkip } from './recorder';
import type { SessionState, TriageAction } from './records';
import {
  getCurrentResponse,
  getCurrentSection,
  getDeadlineMs,
  getFinalWindowSeconds,
  isOverTarget,
} from './selectors';
import { displayQuestion, updateSession } from './updates';

export function isTriageActionAllowed(
  state: SessionState,
  action: TriageAction,
): boolean {
  const { isSecondPass, drillMode } = state.session;
  switch (action) {
    case 'answer':
      return isAnswerComplete(getCurrentResponse(state).answer);
    case 'flag':
      return !isSecondPass;
    case 'skip':
      return !(isSecondPass && drillMode === 'guess');
  }
}

/** In the guess drill's first pass, work on a question stops at its target time. */
export function isDecisionForced(state: SessionState): boolean {
  return (
    state.session.drillMode === 'guess' &&
    !state.session.isSecondPass &&
    isOverTarget(state)
  );
}

function startSecondPass(state: SessionState): SessionState {
  const { session, responses } = state;
  if (session.drillMode !== 'guess') {
    return updateSession(state, { isSecondPass: true });
  }
  const finalWindowEndMs =
    session.lastTickMs +
    getFinalWindowSeconds(getCurrentSection(session)) * 1000;
  return updateSession(
    setDeadline(state, Math.min(getDeadlineMs(session), finalWindowEndMs)),
    {
      isSecondPass: true,
      deferredIndexes: session.deferredIndexes.filter(
        index => !isAnswerComplete(responses[index].answer),
      ),
    },
  );
}

function displayNextDrillQuestion(state: SessionState): SessionState {
  const { currentIndex, isSecondPass } = state.session;
  if (!isSecondPass && currentIndex < state.questions.length - 1) {
    return displayQuestion(state, currentIndex + 1);
  }
  const secondPass = isSecondPass ? state : startSecondPass(state);
  const [nextIndex, ...deferredIndexes] = secondPass.session.deferredIndexes;
  return nextIndex === undefined
    ? closeSection(state, 'ended')
    : displayQuestion(
        updateSession(secondPass, { deferredIndexes }),
        nextIndex,
      );
}

/** Records the action and moves on. A question flagged or skipped in the first pass returns once. */
export function applyTriageAction(
  state: SessionState,
  action: TriageAction,
): SessionState {
  if (!isTriageActionAllowed(state, action)) {
    return state;
  }
  if (action === 'answer' || state.session.isSecondPass) {
    return displayNextDrillQuestion(state);
  }
  const { deferredIndexes, currentIndex } = state.session;
  const recorded =
    action === 'flag' ? recordFlag(state, true) : recordSkip(state);
  return displayNextDrillQuestion(
    updateSession(recorded, {
      deferredIndexes: [...deferredIndexes, currentIndex],
    }),
  );
}
