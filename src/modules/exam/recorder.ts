import type { Question } from '../../content/types';
import { fillSlot, getCredit, getKey, getMarksAvailable } from './marking';
import { getInitialReadingSeconds, moveReadingTime } from './readingTime';
import type { Response, Session, SessionState, TriageAction } from './records';
import { getCurrentQuestion, getCurrentResponse } from './selectors';
import { getElapsedSeconds, getRemainingSeconds } from './timing';
import { updateCurrentResponse, updateSession } from './updates';

export function createBlankResponse(
  session: Session,
  questions: readonly Question[],
  orderInSession: number,
  seenIds: Pick<ReadonlySet<string>, 'has'>,
): Response {
  const question = questions[orderInSession];
  const readingSeconds =
    getInitialReadingSeconds(questions, orderInSession) *
    session.timeMultiplier;
  return {
    sessionId: session.id,
    questionId: question.id,
    sectionId: question.sectionId,
    orderInSession,
    questionType: question.type,
    stimulusId: question.stimulusId,
    marksAvailable: getMarksAvailable(question.kind),
    targetSeconds:
      question.workSeconds * session.timeMultiplier + readingSeconds,
    readingSeconds,
    key: null,
    answer: null,
    isCorrect: null,
    credit: 0,
    secondsSpent: 0,
    secondsAway: 0,
    firstAction: null,
    firstActionSeconds: null,
    firstVisit: null,
    flagged: false,
    changedCount: 0,
    answeredAtRemainingSec: null,
    wasDeferred: false,
    wasDeferredBeforeAnswer: false,
    wasDisplayed: false,
    isFirstSight: !seenIds.has(question.id),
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

/** Ignores a `slot` that the question lacks, which a tap meant for the previous question can name. */
export function recordSelection(
  state: SessionState,
  slot: number,
  value: number,
): SessionState {
  const question = getCurrentQuestion(state);
  const response = getCurrentResponse(state);
  const key = [...getKey(question)];
  if (slot >= key.length || response.answer?.[slot] === value) {
    return state;
  }
  const answer = fillSlot(question, response.answer, slot, value);
  const credit = getCredit(question.kind, key, answer);
  const isChange = response.answer?.some(
    (previous, index) => previous !== null && previous !== answer[index],
  );
  return updateCurrentResponse(
    updateSession(state, { wasAnsweredOnVisit: true }),
    {
      answer,
      key,
      credit,
      isCorrect: credit === 1,
      changedCount: response.changedCount + (isChange ? 1 : 0),
      answeredAtRemainingSec: getRemainingSeconds(state),
      wasDeferredBeforeAnswer: response.wasDeferred || response.flagged,
      ...getFirstActionFields(response, 'answer'),
    },
  );
}

/** A flag on the same visit as an answer counts as coming before it. */
export function recordFlag(
  state: SessionState,
  flagged: boolean,
): SessionState {
  const response = getCurrentResponse(state);
  return updateCurrentResponse(state, {
    ...getFirstActionFields(response, 'flag'),
    flagged,
    wasDeferredBeforeAnswer: state.session.wasAnsweredOnVisit
      ? response.wasDeferred || flagged
      : response.wasDeferredBeforeAnswer,
  });
}

export function recordSkip(state: SessionState): SessionState {
  return updateCurrentResponse(state, {
    ...getFirstActionFields(getCurrentResponse(state), 'skip'),
    wasDeferred: true,
  });
}

/** Ends the visit to the current question. */
export function recordDeparture(state: SessionState): SessionState {
  const { firstVisit, secondsSpent, credit, wasDeferred, flagged } =
    getCurrentResponse(state);
  return updateCurrentResponse(
    updateSession(state, { wasAnsweredOnVisit: false }),
    {
      wasDeferred: wasDeferred || flagged,
      firstVisit: firstVisit ?? {
        secondsSpent,
        credit,
        sectionElapsedSeconds: state.session.lastViewedSeconds,
      },
    },
  );
}

/** Begins a visit to the question at `index`. The section must be open. */
export function recordDisplay(
  state: SessionState,
  index: number,
): SessionState {
  const moved = updateSession(state, {
    currentIndex: index,
    lastViewedSeconds: getElapsedSeconds(state),
  });
  return moveReadingTime(updateCurrentResponse(moved, { wasDisplayed: true }));
}
