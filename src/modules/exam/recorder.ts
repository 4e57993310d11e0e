import type { Question } from '../../content/types';
import { getCredit, getKey } from './marking';
import type { Response, SessionState, TriageAction } from './records';
import {
  getCurrentQuestion,
  getCurrentResponse,
  getRemainingSeconds,
  wasDeferredFirst,
} from './selectors';
import { updateCurrentResponse } from './updates';

export function createBlankResponse(
  sessionId: string,
  question: Question,
  orderInSession: number,
  isFirstSight: boolean,
): Response {
  return {
    sessionId,
    questionId: question.id,
    sectionId: question.sectionId,
    orderInSession,
    answer: null,
    isCorrect: null,
    secondsSpent: 0,
    firstAction: null,
    firstActionSeconds: null,
    flagged: false,
    changedCount: 0,
    answeredAtRemainingSec: null,
    wasDeferredBeforeAnswer: false,
    wasDisplayed: false,
    isFirstSight,
  };
}

function getFirstActionFields(
  response: Response,
  action: TriageAction,
): Partial<Response> {
  return response.firstAction === null
    ? { firstAction: action, firstActionSeconds: response.secondsSpent }
    : {};
}

export function recordSelection(
  state: SessionState,
  slot: number,
  value: number,
): SessionState {
  const question = getCurrentQuestion(state);
  const response = getCurrentResponse(state);
  const previousAnswer = response.answer ?? getKey(question).map(() => null);
  if (previousAnswer[slot] === value) {
    return state;
  }
  // One action cannot be both the most and the least appropriate.
  const answer = previousAnswer.map(other =>
    question.kind === 'multi' && other === value ? null : other,
  );
  answer[slot] = value;
  const isChange = previousAnswer.some(
    (previous, index) => previous !== null && previous !== answer[index],
  );
  return updateCurrentResponse(state, {
    ...getFirstActionFields(response, 'answer'),
    answer,
    isCorrect: getCredit(question, answer) === 1,
    changedCount: response.changedCount + (isChange ? 1 : 0),
    answeredAtRemainingSec: getRemainingSeconds(state),
    wasDeferredBeforeAnswer:
      response.wasDeferredBeforeAnswer ||
      state.session.isSecondPass ||
      response.flagged ||
      wasDeferredFirst(response),
  });
}

export function recordFlag(
  state: SessionState,
  flagged: boolean,
): SessionState {
  return updateCurrentResponse(state, {
    ...getFirstActionFields(getCurrentResponse(state), 'flag'),
    flagged,
  });
}

/** Has no effect on a question that was already answered or flagged. */
export function recordSkip(state: SessionState): SessionState {
  return updateCurrentResponse(
    state,
    getFirstActionFields(getCurrentResponse(state), 'skip'),
  );
}
