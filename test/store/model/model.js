import {
  CORRECT_OPTION,
  QUESTIONS_PER_SECTION,
  SECTION_IDS,
  SECTION_MS,
} from './content';

// The rules of a mock, restated as pure functions that use nothing from the app.
// A state is `{ wallMs, mock, history, seenCount }`. `mock` is the one in progress, or null.

const DAY_MS = 24 * 3600 * 1000;
const QUESTION_COUNT = SECTION_IDS.length * QUESTIONS_PER_SECTION;

const updateMock = (state, changes) => ({
  ...state,
  mock: { ...state.mock, ...changes },
});

function openSection(state, sectionIndex) {
  return updateMock(state, {
    sectionIndex,
    sectionStatus: 'open',
    remainingMs: SECTION_MS,
    questionIndex: sectionIndex * QUESTIONS_PER_SECTION,
  });
}

function endMock(state, status) {
  const { startedMs, answers, flags, sectionIndex } = state.mock;
  return {
    ...state,
    mock: null,
    history: [...state.history, { status, startedMs, answers, flags }],
    seenCount: state.seenCount + (sectionIndex + 1) * QUESTIONS_PER_SECTION,
  };
}

function closeSection(state, sectionStatus) {
  return state.mock.sectionIndex === SECTION_IDS.length - 1
    ? endMock(state, 'completed')
    : updateMock(state, { sectionStatus, remainingMs: 0 });
}

export const isSectionOpen = state => state.mock?.sectionStatus === 'open';

export function startMock(state) {
  const mock = {
    startedMs: state.wallMs,
    answers: Array(QUESTION_COUNT).fill(null),
    flags: Array(QUESTION_COUNT).fill(false),
  };
  return openSection({ ...state, mock }, 0);
}

export function abandonMock(state) {
  return state.mock ? endMock(state, 'abandoned') : state;
}

function openNextSection(state) {
  return state.mock && !isSectionOpen(state)
    ? openSection(state, state.mock.sectionIndex + 1)
    : state;
}

export function returnToMock(state) {
  return state.mock?.sectionStatus === 'expiredWhileAway'
    ? openNextSection(state)
    : state;
}

export function applyEvent(state, event) {
  if (!isSectionOpen(state)) {
    return event.type === 'openNextSection' ? openNextSection(state) : state;
  }
  const { answers, flags, questionIndex, sectionIndex } = state.mock;
  switch (event.type) {
    case 'select':
      return updateMock(state, {
        answers: answers.with(questionIndex, event.value),
      });
    case 'toggleFlag':
      return updateMock(state, {
        flags: flags.with(questionIndex, !flags[questionIndex]),
      });
    case 'goTo':
      return Math.floor(event.index / QUESTIONS_PER_SECTION) === sectionIndex
        ? updateMock(state, { questionIndex: event.index })
        : state;
    case 'endSection':
      return openNextSection(closeSection(state, 'ended'));
    default:
      return state;
  }
}

/** Moves the wall clock to `wallMs`, and takes `chargedMs` off the open section. */
export function passTime(state, { wallMs, chargedMs, isVisible }) {
  let next = { ...state, wallMs };
  if (isSectionOpen(next)) {
    const remainingMs = next.mock.remainingMs - chargedMs;
    const deadlineMs = wallMs + remainingMs;
    next =
      remainingMs <= 0 && deadlineMs <= next.mock.startedMs + DAY_MS
        ? closeSection(next, isVisible ? 'expired' : 'expiredWhileAway')
        : updateMock(next, { remainingMs });
  }
  return next.mock && wallMs > next.mock.startedMs + DAY_MS
    ? abandonMock(next)
    : next;
}

export function deleteSession(state, historyIndex) {
  return { ...state, history: state.history.toSpliced(historyIndex, 1) };
}

export function resetProgress(state) {
  return { ...state, history: [], seenCount: 0 };
}

const countCorrect = answers =>
  answers.filter(answer => answer === CORRECT_OPTION).length;

/** Applies one skill update for each completed mock. */
function computeAccuracySkill(completedMocks, sectionIndex) {
  const weight = QUESTIONS_PER_SECTION / 20;
  const start = sectionIndex * QUESTIONS_PER_SECTION;
  let value = 50;
  for (const { answers } of completedMocks) {
    const sectionAnswers = answers.slice(start, start + QUESTIONS_PER_SECTION);
    const raw = (100 * countCorrect(sectionAnswers)) / QUESTIONS_PER_SECTION;
    value = 0.7 * value + 0.3 * (weight * raw + (1 - weight) * value);
  }
  return {
    value,
    evidenceCount: completedMocks.length * QUESTIONS_PER_SECTION,
  };
}

/** Returns what must be derived from `history`. An abandoned mock has no report. */
export function deriveResults({ history }) {
  const isCompleted = mock => mock.status === 'completed';
  return {
    reportMarks: history.map(mock =>
      isCompleted(mock) ? countCorrect(mock.answers) : null,
    ),
    accuracySkills: SECTION_IDS.map((_, sectionIndex) =>
      computeAccuracySkill(history.filter(isCompleted), sectionIndex),
    ),
  };
}

const isInSameSection = (first, second) =>
  isSectionOpen(second) &&
  first.mock.startedMs === second.mock.startedMs &&
  first.mock.sectionIndex === second.mock.sectionIndex;

/**
 * Returns the states that a launch at `wallMs` may find. `recentStates` runs from the last state
 * whose writes all finished up to the kill.
 *
 * An answer and the clock are separate writes, so the clock may come from any recent state of the
 * same section. `observedRemainingMs` is clamped to that range, which is a single value unless the
 * wall clock was changed.
 */
export function listRecoverableStates(
  recentStates,
  wallMs,
  observedRemainingMs,
) {
  const getRemainingMs = state =>
    state.mock.remainingMs - Math.max(0, wallMs - state.wallMs);

  function getChargedMs(state) {
    const range = recentStates
      .filter(other => isInSameSection(state, other))
      .map(getRemainingMs);
    const remainingMs = Math.min(
      Math.max(...range),
      Math.max(Math.min(...range), observedRemainingMs),
    );
    return state.mock.remainingMs - remainingMs;
  }

  return recentStates.map(state =>
    passTime(state, {
      wallMs,
      chargedMs: isSectionOpen(state) ? getChargedMs(state) : 0,
      isVisible: false,
    }),
  );
}
