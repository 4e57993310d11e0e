import type { QuestionTiming } from '../../content/types';
import { GUESS_THRESHOLD } from './grading';
import type { Response, SessionState } from './records';
import { getCurrentResponse } from './selectors';
import { updateCurrentResponse, updateResponse } from './updates';

/** Returns the reading time that the question at `index` starts with: all of it if it is the first on its stimulus. */
export function getInitialReadingSeconds(
  questions: readonly QuestionTiming[],
  index: number,
): number {
  const { stimulusId, readingSeconds } = questions[index];
  const firstIndex = questions.findIndex(
    question => question.stimulusId === stimulusId,
  );
  return firstIndex === index ? readingSeconds : 0;
}

/** Returns the targets that `questions` start with in this order, before extra time. */
export function getInitialTargets(
  questions: readonly QuestionTiming[],
): number[] {
  return questions.map(
    (question, index) =>
      question.workSeconds + getInitialReadingSeconds(questions, index),
  );
}

/** The user has read the stimulus on a question that had half of the reading time, or an answer that was no guess. */
function wasWorkedOn(response: Response): boolean {
  const { answer, flagged, secondsSpent, targetSeconds } = response;
  const isGuess = flagged || secondsSpent < GUESS_THRESHOLD * targetSeconds;
  return (
    secondsSpent >= response.readingSeconds / 2 || (answer !== null && !isGuess)
  );
}

/** Moves a stimulus's reading time to the current question, unless the user has worked on the one that carries it. */
export function moveReadingTime(state: SessionState): SessionState {
  const current = getCurrentResponse(state);
  const carrier = state.responses.find(
    response =>
      response.readingSeconds > 0 && response.stimulusId === current.stimulusId,
  );
  if (!carrier || carrier === current || wasWorkedOn(carrier)) {
    return state;
  }
  const { readingSeconds } = carrier;
  return updateCurrentResponse(
    updateResponse(state, carrier.orderInSession, {
      readingSeconds: 0,
      targetSeconds: carrier.targetSeconds - readingSeconds,
    }),
    { readingSeconds, targetSeconds: current.targetSeconds + readingSeconds },
  );
}
