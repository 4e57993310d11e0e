import {
  QUESTION_COUNT,
  QUESTIONS_PER_SECTION,
  SECTION_IDS,
  SECTION_MS,
} from './content';

// The rules of a full mock, restated as pure functions that use nothing from the app.
// A state is `{ wallMs, mock, history, seenCount }`. `mock` is the one in progress, or null.

const DAY_MS = 24 * 3600 * 1000;
const INSTRUCTIONS_MS = [90_000, 90_000, 120_000, 90_000];
const CLOSING_REVIEW_MS = 5000;

const getSectionIndex = questionIndex =>
  Math.floor(questionIndex / QUESTIONS_PER_SECTION);
const isInLastSection = mock =>
  getSectionIndex(mock.questionIndex) === SECTION_IDS.length - 1;
const isSectionClosed = ({ phase }) =>
  phase === 'closingReview' || phase === 'closed';

const updateMock = (state, changes) => ({
  ...state,
  mock: { ...state.mock, ...changes },
});

function updateResponse(state, changes) {
  const { responses, questionIndex } = state.mock;
  return updateMock(state, {
    responses: responses.with(questionIndex, {
      ...responses[questionIndex],
      ...changes,
    }),
  });
}

function displayQuestion(state, questionIndex) {
  return updateResponse(updateMock(state, { questionIndex }), {
    wasDisplayed: true,
  });
}

function beginInstructions(state, sectionIndex) {
  return updateMock(state, {
    phase: 'instructions',
    remainingMs: INSTRUCTIONS_MS[sectionIndex],
    questionIndex: sectionIndex * QUESTIONS_PER_SECTION,
  });
}

function beginQuestions(state) {
  return displayQuestion(
    updateMock(state, { phase: 'questions', remainingMs: SECTION_MS }),
    state.mock.questionIndex,
  );
}

/** Keeps the questions that were displayed or whose section closed. A mock with none leaves no record. */
export function endMock(state, status) {
  const { mock, history, seenCount } = state;
  if (!mock) {
    return state;
  }
  const closedSectionCount =
    getSectionIndex(mock.questionIndex) + (isSectionClosed(mock) ? 1 : 0);
  const responses = mock.responses.filter(
    ({ index, wasDisplayed }) =>
      wasDisplayed || getSectionIndex(index) < closedSectionCount,
  );
  const endedMock = {
    id: mock.id,
    status: closedSectionCount === SECTION_IDS.length ? 'completed' : status,
    responses,
  };
  return {
    ...state,
    mock: null,
    history: responses.length > 0 ? [...history, endedMock] : history,
    seenCount: seenCount + responses.length,
  };
}

function leaveSection(state) {
  return isInLastSection(state.mock)
    ? endMock(updateMock(state, { phase: 'closed' }), 'completed')
    : beginInstructions(state, getSectionIndex(state.mock.questionIndex) + 1);
}

export function startMock(state, id) {
  const responses = Array.from({ length: QUESTION_COUNT }, (_, index) => ({
    index,
    answer: null,
    flagged: false,
    wasDisplayed: false,
  }));
  return beginInstructions({ ...state, mock: { id, ageMs: 0, responses } }, 0);
}

export function returnToMock(state) {
  return state.mock?.phase === 'closed' ? leaveSection(state) : state;
}

export function applyEvent(state, event) {
  const { phase, responses, questionIndex } = state.mock;
  switch (`${phase} ${event.type}`) {
    case 'instructions endInstructions':
      return beginQuestions(state);
    case 'questions select':
      return updateResponse(state, { answer: event.value });
    case 'questions toggleFlag':
      return updateResponse(state, {
        flagged: !responses[questionIndex].flagged,
      });
    case 'questions goTo':
      return getSectionIndex(event.index) === getSectionIndex(questionIndex)
        ? displayQuestion(state, event.index)
        : state;
    case 'questions endSection':
    case 'closingReview endClosingReview':
      return leaveSection(state);
    default:
      return state;
  }
}

export function shiftWallClock(state, shiftMs) {
  return { ...state, wallMs: state.wallMs + shiftMs };
}

/** `durationMs` must not exceed the time left in the mock's phase. */
export function passTimeOnScreen(state, durationMs) {
  if (!state.mock) {
    return state;
  }
  const { phase, ageMs, remainingMs } = state.mock;
  const next = updateMock(state, {
    ageMs: ageMs + durationMs,
    remainingMs: remainingMs - durationMs,
  });
  if (durationMs < remainingMs) {
    return next;
  }
  if (phase === 'questions') {
    return updateMock(next, {
      phase: 'closingReview',
      remainingMs: CLOSING_REVIEW_MS,
    });
  }
  return phase === 'instructions' ? beginQuestions(next) : leaveSection(next);
}

/** Only the questions' clock runs off screen, and only until the mock is 24 hours old. */
export function passTimeOffScreen(state, durationMs) {
  if (!state.mock) {
    return state;
  }
  const { phase, ageMs, remainingMs } = state.mock;
  let next = updateMock(state, { ageMs: ageMs + durationMs });
  if (phase === 'questions') {
    const hasExpired = remainingMs <= Math.min(durationMs, DAY_MS - ageMs);
    next = updateMock(
      next,
      hasExpired
        ? { phase: 'closed', remainingMs: 0 }
        : { remainingMs: remainingMs - durationMs },
    );
  }
  const isOver = isSectionClosed(next.mock) && isInLastSection(next.mock);
  if (isOver) {
    return endMock(next, 'completed');
  }
  return next.mock.ageMs > DAY_MS ? endMock(next, 'abandoned') : next;
}

/** Also removes the mock from an earlier state, in which it was still in progress. */
export function deleteSession(state, id) {
  return {
    ...state,
    mock: state.mock?.id === id ? null : state.mock,
    history: state.history.filter(mock => mock.id !== id),
  };
}

export function resetProgress(state, isForNewUser) {
  return {
    ...state,
    mock: null,
    history: [],
    seenCount: isForNewUser ? 0 : state.seenCount,
  };
}

/**
 * Returns the states that a launch at `wallMs` may find. `recentStates` runs from the last state whose
 * writes all finished up to the kill. Responses are stored before the clock and the position, so they
 * can come from a later state.
 */
export function listRecoverableStates(recentStates, wallMs) {
  const storedStates = recentStates.flatMap((state, index) => {
    if (!state.mock) {
      return state;
    }
    const laterResponses = recentStates
      .slice(index)
      .filter(({ mock }) => mock?.id === state.mock.id)
      .map(({ mock }) => mock.responses);
    return [...new Set(laterResponses)].map(responses =>
      updateMock(state, { responses }),
    );
  });
  return storedStates.map(state =>
    passTimeOffScreen({ ...state, wallMs }, Math.max(0, wallMs - state.wallMs)),
  );
}
