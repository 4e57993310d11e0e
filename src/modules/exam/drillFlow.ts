import { takeWhile } from 'es-toolkit';
import { closeSection } from './lifecycle';
import { getKey, isAnswerComplete } from './marking';
import {
  recordDeparture,
  recordDisplay,
  recordFlag,
  recordSelection,
  recordSkip,
} from './recorder';
import type { SessionState, TriageAction } from './records';
import {
  countBlanks,
  getCurrentQuestion,
  getCurrentResponse,
  isQuestionMissing,
} from './selectors';
import { getRules } from './sessionKinds';
import { getRemainingSeconds, isOverTarget } from './timing';
import { updateSession } from './updates';

/** The fraction of the target time at which the triage drill asks for a decision. */
export const PROMPT_THRESHOLD = 0.7;

/** The values that a blind guess tries, in order. It always takes the same one, as tutors advise. */
const GUESS_VALUES = [1, 0];

// Blanks are urgent when there is just time to read a warning and guess them all.
const GUESS_WARNING_SECONDS = 6;
const SECONDS_PER_GUESS = 2;

/** "parkSet" flags the current question and those after it on the same stimulus. */
export type DrillAction = TriageAction | 'parkSet';

/** Counts the current question and those that directly follow it on the same stimulus. */
export function countRemainingInSet(state: SessionState): number {
  const { stimulusId } = getCurrentResponse(state);
  return takeWhile(
    state.responses.slice(state.session.currentIndex),
    response => response.stimulusId === stimulusId,
  ).length;
}

export function isDrillActionAllowed(
  state: SessionState,
  action: DrillAction,
): boolean {
  const { isSecondPass } = state.session;
  const { isFlagAGuess, canParkSet } = getRules(state.session);
  const isComplete = isAnswerComplete(getCurrentResponse(state).answer);
  switch (action) {
    case 'answer':
      return isComplete || isQuestionMissing(state);
    case 'flag':
      return !isSecondPass || (isFlagAGuess && !isComplete);
    case 'skip':
      return true;
    case 'parkSet':
      return canParkSet && !isSecondPass && countRemainingInSet(state) > 1;
  }
}

/** In the guess drill's first pass, work on a question stops at its target time. */
export function isStimulusHidden(state: SessionState): boolean {
  return (
    getRules(state.session).targetCue === 'hideStimulus' &&
    !state.session.isSecondPass &&
    isOverTarget(state)
  );
}

export function isDecisionPrompted(state: SessionState): boolean {
  const { secondsSpent, targetSeconds } = getCurrentResponse(state);
  return (
    getRules(state.session).targetCue === 'prompt' &&
    !state.session.isSecondPass &&
    secondsSpent >= PROMPT_THRESHOLD * targetSeconds
  );
}

/** Counts the blanks that must be guessed now, or none while there is time to spare. */
export function countUrgentBlanks(state: SessionState): number {
  const { session, responses } = state;
  if (!getRules(session).isFlagAGuess) {
    return 0;
  }
  // In the second pass, a question that was left blank again does not return.
  const blankCount = countBlanks(
    session.isSecondPass ? responses.slice(session.currentIndex) : responses,
  );
  const requiredSeconds =
    GUESS_WARNING_SECONDS + SECONDS_PER_GUESS * blankCount;
  return getRemainingSeconds(state) <= requiredSeconds ? blankCount : 0;
}

/** Keeps the slots that the user has filled. */
function guessBlankSlots(initialState: SessionState): SessionState {
  const question = getCurrentQuestion(initialState);
  return getKey(question).reduce((state, _, slot) => {
    const answer = getCurrentResponse(state).answer ?? [];
    const value =
      answer[slot] ??
      GUESS_VALUES.find(
        guess => question.kind !== 'multi' || !answer.includes(guess),
      )!;
    return recordSelection(state, slot, value);
  }, initialState);
}

function flagQuestion(state: SessionState): SessionState {
  const flagged = recordFlag(state, true);
  return getRules(state.session).isFlagAGuess
    ? guessBlankSlots(flagged)
    : flagged;
}

function displayNextQuestion(previousState: SessionState): SessionState {
  const state = recordDeparture(previousState);
  const { currentIndex, isSecondPass } = state.session;
  if (!isSecondPass && currentIndex < state.questions.length - 1) {
    return recordDisplay(state, currentIndex + 1);
  }
  const [nextIndex, ...deferredIndexes] = state.session.deferredIndexes;
  return nextIndex === undefined
    ? closeSection(state, 'ended')
    : recordDisplay(
        updateSession(state, { isSecondPass: true, deferredIndexes }),
        nextIndex,
      );
}

/** A question deferred in the first pass returns once. */
function deferQuestion(state: SessionState): SessionState {
  const { deferredIndexes, currentIndex, isSecondPass } = state.session;
  return displayNextQuestion(
    isSecondPass
      ? state
      : updateSession(state, {
          deferredIndexes: [...deferredIndexes, currentIndex],
        }),
  );
}

function parkSet(initialState: SessionState): SessionState {
  let state = initialState;
  for (let count = countRemainingInSet(state); count > 0; count--) {
    state = deferQuestion(flagQuestion(state));
  }
  return state;
}

/** Records the action and moves on. */
export function applyDrillAction(
  state: SessionState,
  action: DrillAction,
): SessionState {
  if (!isDrillActionAllowed(state, action)) {
    return state;
  }
  switch (action) {
    case 'answer':
      return displayNextQuestion(state);
    case 'flag':
      return deferQuestion(flagQuestion(state));
    case 'skip':
      return deferQuestion(recordSkip(state));
    case 'parkSet':
      return parkSet(state);
  }
}
