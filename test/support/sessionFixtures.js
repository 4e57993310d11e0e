import { sumBy } from 'es-toolkit';
import { applyEvent } from '../../src/modules/exam/engine';
import { startSession } from '../../src/modules/exam/lifecycle';
import { getCurrentQuestion } from '../../src/modules/exam/selectors';
import { INITIAL_SKILLS } from '../../src/modules/skills/skills';
import { ANSWERS_BY_KIND, createQuestion, getIds } from './questionFixtures';

export const START_MS = Date.parse('2027-03-01T09:00:00.000Z');

// A step is a function from one session state to the next. Every step goes through `applyEvent`.

export function applySteps(state, steps) {
  return steps.reduce((current, step) => step(current), state);
}

/** Sends `event` at `delaySeconds` after the last clock reading. A negative delay sets the clock back. */
export function sendEvent(event, delaySeconds = 0) {
  const delayMs = Math.round(delaySeconds * 1000);
  return state => applyEvent(state, event, state.session.lastTickMs + delayMs);
}

export const waitSeconds = seconds => sendEvent({ type: 'tick' }, seconds);
export const setClockBack = seconds => sendEvent({ type: 'tick' }, -seconds);
export const toggleFlag = () => sendEvent({ type: 'toggleFlag' });
export const goToNext = () => sendEvent({ type: 'next' });
export const goToQuestion = index => sendEvent({ type: 'goTo', index });
export const sendTriage = action => sendEvent({ type: 'triage', action });
export const abandonSession = () => sendEvent({ type: 'abandon' });
export const selectOption = (slot, value) =>
  sendEvent({ type: 'select', slot, value });
export const endSection = sectionIndex =>
  sendEvent({ type: 'endSection', sectionIndex });
export const setVisibility = (visibility, delaySeconds) =>
  sendEvent({ type: 'setVisibility', visibility }, delaySeconds);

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

function startVisibleSession(
  sections,
  {
    id = 'session-1',
    sequenceNumber = 0,
    isFreeSprint = false,
    seenIds = [],
    startMs = START_MS,
    ...planFields
  },
) {
  const plan = {
    dailyDrillDate: null,
    timeMultiplier: 1,
    ...planFields,
    sections: sections.map(({ questions, durationSeconds }) => ({
      sectionId: questions[0].sectionId,
      questionIds: getIds(questions),
      durationSeconds,
    })),
  };
  const options = {
    id,
    sequenceNumber,
    isFreeSprint,
    plan,
    questions: sections.flatMap(section => section.questions),
    seenIds: new Set(seenIds),
  };
  return applySteps(startSession(options, startMs), [
    setVisibility('question'),
  ]);
}

/** Starts a sprint with its first question visible. Each section is `{ questions, durationSeconds }`. */
export function startMock(sections, options) {
  return startVisibleSession(sections, {
    type: 'sprint',
    templateOrPackId: 'sprint-1',
    drillMode: null,
    ...options,
  });
}

/** Starts a drill with its first question visible. Its budget is the sum of the targets. */
export function startDrill(drillMode, questions, options = {}) {
  const durationSeconds =
    sumBy(questions, question => question.targetSeconds) *
    (options.timeMultiplier ?? 1);
  return startVisibleSession([{ questions, durationSeconds }], {
    type: 'drill',
    templateOrPackId: drillMode,
    drillMode,
    ...options,
  });
}

/** An attempt describes one question and what the candidate does with it. */
const DEFAULT_ATTEMPT = {
  kind: 'single',
  targetSeconds: 60,
  isRepeat: false,
  /** The time before the first action, which is also the whole time spent. */
  seconds: 40,
  /** Mocks only: "flag" or "skip" comes before the answer. */
  firstAction: 'answer',
  /** "correct", "half", "wrong" or "blank". */
  outcome: 'correct',
};

export function repeatAttempt(count, attempt = {}) {
  return Array(count).fill(attempt);
}

function resolveAttempts(sectionId, attempts) {
  return attempts.map((overrides, index) => {
    const attempt = { ...DEFAULT_ATTEMPT, sectionId, ...overrides };
    const question = createQuestion({
      id: `${attempt.sectionId.toLowerCase()}-${index + 1}`,
      sectionId: attempt.sectionId,
      kind: attempt.kind,
      targetSeconds: attempt.targetSeconds,
    });
    return { ...attempt, question };
  });
}

const getQuestions = attempts => attempts.map(attempt => attempt.question);
const getRepeatIds = attempts =>
  getIds(getQuestions(attempts.filter(attempt => attempt.isRepeat)));

function playMockAttempt({ seconds, firstAction, outcome }) {
  return state =>
    applySteps(state, [
      waitSeconds(seconds),
      ...(firstAction === 'flag' ? [toggleFlag()] : []),
      ...(firstAction === 'skip'
        ? [goToNext(), goToQuestion(state.session.currentIndex)]
        : []),
      ...(outcome === 'blank' ? [] : [selectAnswer(outcome)]),
      goToNext(),
    ]);
}

/** Plays a mock such as `{ VR: [{ outcome: 'wrong' }] }` to its end. Question ids are `vr-1` and so on. */
export function completeMock(
  attemptsBySection,
  { durationSeconds = 3600, ...options } = {},
) {
  const sections = Object.entries(attemptsBySection).map(
    ([sectionId, attempts]) => resolveAttempts(sectionId, attempts),
  );
  const state = startMock(
    sections.map(attempts => ({
      questions: getQuestions(attempts),
      durationSeconds,
    })),
    { seenIds: getRepeatIds(sections.flat()), ...options },
  );
  return applySteps(
    state,
    sections.flatMap((attempts, sectionIndex) => [
      ...attempts.map(playMockAttempt),
      endSection(sectionIndex),
    ]),
  );
}

/** Plays a drill to its end, in DM unless an attempt has a `sectionId`. Blanks are skipped. */
export function completeDrill(drillMode, attemptOverrides, options) {
  const attempts = resolveAttempts('DM', attemptOverrides);
  const state = startDrill(drillMode, getQuestions(attempts), {
    seenIds: getRepeatIds(attempts),
    ...options,
  });
  const firstPass = attempts.flatMap(({ seconds, outcome }) =>
    outcome === 'blank'
      ? [waitSeconds(seconds), sendTriage('skip')]
      : [waitSeconds(seconds), selectAnswer(outcome), sendTriage('answer')],
  );
  return applySteps(state, [...firstPass, endSection(0)]);
}

/** Builds all eight skills. `overrides` holds fields by skill key, and `defaults` applies to every skill. */
export function createSkills(overrides = {}, defaults = {}) {
  return Object.fromEntries(
    Object.entries(INITIAL_SKILLS).map(([skillKey, skill]) => [
      skillKey,
      { ...skill, ...defaults, ...overrides[skillKey] },
    ]),
  );
}

/** `seenIds` runs from the least to the most recently seen. */
export function createPracticeContext({
  unlockedPacks,
  seenIds = [],
  missedIds = [],
  skills = INITIAL_SKILLS,
}) {
  return {
    unlockedPacks,
    questionLog: { seenIds: new Set(seenIds), missedIds: new Set(missedIds) },
    skills,
  };
}
