import { compensateClockChange } from '../../src/modules/exam/clock';
import { applyEvent } from '../../src/modules/exam/engine';
import { getCurrentQuestion } from '../../src/modules/exam/selectors';
import { ANSWERS_BY_KIND } from './questionFixtures';

// A step is a function from one session state to the next. Every step goes through the engine.

export function applySteps(state, steps) {
  return steps.reduce((current, step) => step(current), state);
}

/** Combines `steps` into one step. */
export function combineSteps(...steps) {
  return state => applySteps(state, steps);
}

/** Sends `event` at `delaySeconds` after the last clock reading. A negative delay sets the clock back. */
export function sendEvent(event, delaySeconds = 0) {
  const delayMs = Math.round(delaySeconds * 1000);
  return state => {
    const { lastTickMs, clockOffsetMs } = state.session;
    return applyEvent(state, event, lastTickMs + clockOffsetMs + delayMs);
  };
}

/** Moves the device clock against the monotonic clock, and reports it as the session store does. */
export function changeDeviceClock(seconds) {
  const changeMs = seconds * 1000;
  return state =>
    applyEvent(
      compensateClockChange(state, changeMs),
      { type: 'tick' },
      state.session.lastTickMs + state.session.clockOffsetMs + changeMs,
    );
}

export const waitSeconds = seconds => sendEvent({ type: 'tick' }, seconds);
export const setClockBack = seconds => sendEvent({ type: 'tick' }, -seconds);
export const toggleFlag = () => sendEvent({ type: 'toggleFlag' });
export const goToNext = () => sendEvent({ type: 'next' });
export const goToPrevious = () => sendEvent({ type: 'previous' });
export const goToQuestion = index => sendEvent({ type: 'goTo', index });
export const sendTriage = action => sendEvent({ type: 'triage', action });
export const endInstructions = () => sendEvent({ type: 'endInstructions' });
export const endClosingReview = () => sendEvent({ type: 'endClosingReview' });
export const endSessionNow = () => sendEvent({ type: 'endNow' });
export const abandonSession = () => sendEvent({ type: 'abandon' });
export const selectOption = (slot, value) =>
  sendEvent({ type: 'select', slot, value });
export const endSection = sectionIndex =>
  sendEvent({ type: 'endSection', sectionIndex });
export const setVisibility = (visibility, delaySeconds) =>
  sendEvent({ type: 'setVisibility', visibility }, delaySeconds);
export const leaveForSeconds = seconds =>
  combineSteps(setVisibility('hidden'), setVisibility('question', seconds));

/** Fills every slot of the current fixture question. `outcome` is "correct", "half" or "wrong". */
export function selectAnswer(outcome) {
  return state => {
    const answer = ANSWERS_BY_KIND[getCurrentQuestion(state).kind][outcome];
    return applySteps(
      state,
      answer.map((value, slot) => selectOption(slot, value)),
    );
  };
}
