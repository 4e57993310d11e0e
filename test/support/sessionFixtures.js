import { sum } from 'es-toolkit';
import { startSession } from '../../src/modules/exam/lifecycle';
import { getInitialTargets } from '../../src/modules/exam/readingTime';
import { buildHistoryEntry } from '../../src/modules/history/historyEntry';
import { summariseHistory } from '../../src/modules/history/progressSummary';
import { logSeenQuestions } from '../../src/modules/history/seenLog';
import { buildOutcome } from '../../src/modules/history/sessionOutcome';
import { DRILL_RECIPES } from '../../src/modules/planning/drillPlan';
import { buildPracticeContext } from '../../src/modules/planning/practiceContext';
import { buildReport } from '../../src/modules/reports/report';
import { DEFAULT_SETTINGS } from '../../src/modules/settings/settings';
import { INITIAL_SKILLS } from '../../src/modules/skills/skills';
import { toLocalDate } from '../../src/utils/time';
import { createQuestion, FIXTURE_CATALOGUE, getIds } from './questionFixtures';
import {
  applySteps,
  combineSteps,
  endClosingReview,
  endInstructions,
  endSection,
  goToNext,
  goToPrevious,
  selectAnswer,
  sendTriage,
  setVisibility,
  toggleFlag,
  waitSeconds,
} from './sessionSteps';

export * from './sessionSteps';

export const START_MS = Date.parse('2027-03-01T09:00:00.000Z');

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
    isDailyDrill: false,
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

/**
 * Starts a sprint on screen. Each section is `{ questions, durationSeconds }`. With `type` "full" or
 * "section", it starts on the first instructions.
 */
export function startMock(sections, { type = 'sprint', ...options } = {}) {
  return startVisibleSession(sections, {
    type,
    templateOrPackId: `${type}-1`,
    ...options,
  });
}

/** Starts a drill on screen. Its clock is the sum of the targets, or 60% of that in the guess drill. */
export function startDrill(drillMode, questions, options = {}) {
  // The review drill exists only in stored histories, and had a pack's clock.
  const recipe = DRILL_RECIPES[drillMode === 'review' ? 'pack' : drillMode];
  const durationSeconds = Math.ceil(
    sum(getInitialTargets(questions)) *
      (options.timeMultiplier ?? 1) *
      recipe.clockFraction,
  );
  return startVisibleSession([{ questions, durationSeconds }], {
    type: 'drill',
    templateOrPackId: drillMode,
    drillMode,
    ...options,
  });
}

/**
 * An attempt describes one question and what the candidate does with it. Any other field, such as
 * `kind`, `type`, `targetSeconds` (60 by default) or `stimulusId`, goes to `createQuestion`.
 */
function resolveAttempt(
  {
    isRepeat = false,
    /** The time before the first action, which is also the whole time spent. */
    seconds = 40,
    /** Mocks only: "flag" or "skip" comes before the answer. */
    firstAction = 'answer',
    /** "correct", "half", "wrong" or "blank". */
    outcome = 'correct',
    ...questionFields
  },
  index,
) {
  const id = `${questionFields.sectionId.toLowerCase()}-${index + 1}`;
  const question = createQuestion({
    id,
    stimulusId: `${id}-s`,
    ...questionFields,
  });
  return { isRepeat, seconds, firstAction, outcome, question };
}

export function repeatAttempt(count, attempt = {}) {
  return Array(count).fill(attempt);
}

function resolveAttempts(sectionId, attempts) {
  return attempts.map((attempt, index) =>
    resolveAttempt({ sectionId, ...attempt }, index),
  );
}

const getQuestions = attempts => attempts.map(attempt => attempt.question);
const getRepeatIds = attempts =>
  getIds(getQuestions(attempts.filter(attempt => attempt.isRepeat)));

/** Previous returns from the untouched next question without recording a skip on it. */
function skipAndReturn(state) {
  const skipped = applySteps(state, [goToNext()]);
  return skipped.session.currentIndex === state.session.currentIndex
    ? skipped
    : applySteps(skipped, [goToPrevious()]);
}

function playMockAttempt({ seconds, firstAction, outcome }) {
  return combineSteps(
    waitSeconds(seconds),
    ...(firstAction === 'flag' ? [toggleFlag()] : []),
    ...(firstAction === 'skip' ? [skipAndReturn] : []),
    ...(outcome === 'blank' ? [] : [selectAnswer(outcome)]),
    goToNext(),
  );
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
  return sections.reduce((current, attempts, sectionIndex) => {
    // Attempts after the section has expired must not reach the next section.
    const playWhileOpen = attempt => playing =>
      playing.session.sectionEndings.length === sectionIndex
        ? playMockAttempt(attempt)(playing)
        : playing;
    return applySteps(current, [
      endInstructions(),
      ...attempts.map(playWhileOpen),
      endSection(sectionIndex),
      endClosingReview(),
    ]);
  }, state);
}

/** Plays a drill to its end, in DM unless an attempt has a `sectionId`. Blanks are skipped in both passes. */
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
  const secondPass = attempts
    .filter(({ outcome }) => outcome === 'blank')
    .map(() => sendTriage('skip'));
  return applySteps(state, [...firstPass, ...secondPass]);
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

/** Folds ended sessions, oldest first, into a progress summary. */
export function summariseSessions(records) {
  return summariseHistory(records.map(buildHistoryEntry));
}

/** Builds what a result screen loads for the ended session `record`, after `earlierRecords`. */
export function createOutcome(record, earlierRecords = []) {
  return buildOutcome(record, buildReport(record), {
    openingSummary: summariseSessions(earlierRecords),
    entries: [buildHistoryEntry(record)],
  });
}

/**
 * Builds a premium user's context on `FIXTURE_CATALOGUE`, on the day of `START_MS`. `records` are
 * ended sessions, `seenIds` runs from the least to the most recently seen, `skills` replaces the
 * summary's, and any other field replaces that input of `buildPracticeContext`.
 */
export function createPracticeContext({
  records = [],
  seenIds = [],
  skills,
  summary,
  settings,
  ...inputs
} = {}) {
  const seenLog = new Map(seenIds.map((id, index) => [id, START_MS + index]));
  return buildPracticeContext({
    catalogue: FIXTURE_CATALOGUE,
    today: toLocalDate(START_MS),
    isPremium: true,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    summary: {
      ...summariseSessions(records),
      ...summary,
      ...(skills && { skills }),
    },
    seenLog: logSeenQuestions(seenLog, records),
    activeRecord: null,
    ...inputs,
  });
}
