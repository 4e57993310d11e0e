import { getKey } from '../../src/modules/exam/marking';
import {
  getCurrentQuestion,
  getCurrentResponse,
  getQuestionNumber,
  getSectionRange,
} from '../../src/modules/exam/selectors';
import { getRules } from '../../src/modules/exam/sessionKinds';

/**
 * A candidate maps a question's number in its section to what they do there. `timeRatio` is the time
 * spent, as a multiple of the target. None depends on the bank's content.
 */
export const CANDIDATES = {
  slow: number => ({ timeRatio: 1.4, isWrong: number % 5 === 0 }),
  stopping: number => (number > 5 ? null : { timeRatio: 0.8 }),
  triaging: number =>
    number % 4 === 2
      ? { timeRatio: 0.1, isWrong: true, isFlagged: true }
      : { timeRatio: 1.1 },
  mixed: number => ({
    timeRatio: [0.8, 1.1, 0.1, 0.9, 2.6, 0.4, 1.3][number % 7],
    isWrong: number % 3 === 0,
    isFlagged: number % 7 === 2,
    isBlank: number % 11 === 8,
  }),
};

function listAnswerValues(question, isWrong) {
  const valueCount = question.kind === 'yesno' ? 2 : question.options.length;
  return getKey(question).map(value =>
    isWrong ? (value + 1) % valueCount : value,
  );
}

/** Plays the session in progress in one pass, to its end or until `candidate` returns null. */
export function playScript({ session }, candidate, spendSeconds) {
  const getState = () => session.getState().current;
  const { dispatchEvent } = session;
  session.setScreenVisibility('question');
  while (getState().session.status === 'inProgress') {
    const state = getState();
    const { phase, currentIndex, currentSectionIndex } = state.session;
    if (phase !== 'questions') {
      dispatchEvent({ type: 'endClosingReview' });
      dispatchEvent({ type: 'endInstructions' });
      continue;
    }
    if (state.session.isSecondPass) {
      dispatchEvent({ type: 'triage', action: 'skip' });
      continue;
    }
    const step = candidate(getQuestionNumber(state.session), state);
    if (!step) {
      return;
    }
    spendSeconds(step.timeRatio * getCurrentResponse(state).targetSeconds);
    dispatchEvent({ type: 'tick' });
    if (!step.isBlank) {
      listAnswerValues(getCurrentQuestion(state), step.isWrong).forEach(
        (value, slot) => dispatchEvent({ type: 'select', slot, value }),
      );
    }
    if (getRules(state.session).player === 'drill') {
      const action = step.isBlank ? 'skip' : 'answer';
      dispatchEvent({
        type: 'triage',
        action: step.isFlagged ? 'flag' : action,
      });
      continue;
    }
    if (step.isFlagged) {
      dispatchEvent({ type: 'toggleFlag' });
    }
    dispatchEvent({ type: 'next' });
    if (currentIndex === getSectionRange(state.session).end - 1) {
      dispatchEvent({ type: 'endSection', sectionIndex: currentSectionIndex });
    }
  }
}
