import type { Question } from '../../content/types';
import type { Response, SessionState } from './records';
import { getCurrentResponse } from './selectors';
import { updateCurrentResponse, updateResponse } from './updates';

/** Returns the reading time that the question at `index` starts with: all of it if it is the first on its stimulus. */
export function getInitialReadingSeconds(
  questions: readonly Question[],
  index: number,
): number {
  const { stimulusId, readingSeconds } = questions[index];
  const firstIndex = questions.findIndex(
    question => question.stimulusId === stimulusId,
  );
  return firstIndex === index ? readingSeconds : 0;
}

/** Returns the targets that `questions` start with in this order, before extra time. */
export function getInitialTargets(questions: readonly Question[]): number[] {
  return questions.map(
    (question, index) =>
      question.workSeconds + getInitialReadingSeconds(questions, index),
  );
}

/** A user who defers a question after half of the reading time has read the stimulus there. */
function wasWorkedOn(response: Response): boolean {
  return (
    response.secondsSpent >= response.readingSeconds / 2 ||
    (response.answer !== null && !response.flagged)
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
