import fc from 'fast-check';
import { applyEvent } from '../../src/modules/exam/engine';
import { reopenSession } from '../../src/modules/exam/lifecycle';
import { getKey } from '../../src/modules/exam/marking';
import { getCurrentQuestion } from '../../src/modules/exam/selectors';
import { DAY_MS } from '../../src/utils/time';
import { createQuestion } from './questionFixtures';
import {
  applySteps,
  endSessionNow,
  startDrill,
  startMock,
} from './sessionFixtures';

const RUN_OPTIONS = { seed: 20270301, numRuns: 200 };

function createQuestionsArbitrary(sectionId) {
  const fields = fc.record({
    kind: fc.constantFrom('single', 'yesno', 'rating', 'multi'),
    targetSeconds: fc.integer({ min: 10, max: 120 }),
    stimulusId: fc.constantFrom(`${sectionId}-s1`, `${sectionId}-s2`),
    readingSeconds: fc.constant(20),
  });
  return fc
    .array(fields, { minLength: 1, maxLength: 5 })
    .map(items =>
      items.map((item, index) =>
        createQuestion({ ...item, sectionId, id: `${sectionId}-${index}` }),
      ),
    );
}

const optionsArbitrary = fc.record({
  timeMultiplier: fc.constantFrom(1, 1.25, 1.5),
});

const sectionsArbitrary = fc.tuple(
  ...['VR', 'DM', 'QR', 'SJ'].map(sectionId =>
    fc.record({
      questions: createQuestionsArbitrary(sectionId),
      durationSeconds: fc.integer({ min: 30, max: 300 }),
    }),
  ),
);

export const mockArbitrary = fc
  .tuple(
    fc.constantFrom('sprint', 'full', 'section'),
    sectionsArbitrary,
    optionsArbitrary,
  )
  .map(([type, sections, options]) =>
    startMock(type === 'section' ? sections.slice(0, 1) : sections, {
      type,
      ...options,
    }),
  );

const drillArbitrary = fc
  .tuple(
    fc.constantFrom(
      'pack',
      'type',
      'review',
      'pace',
      'triage',
      'guess',
      'stamina',
    ),
    createQuestionsArbitrary('DM'),
    optionsArbitrary,
  )
  .map(([mode, questions, options]) => startDrill(mode, questions, options));

export const sessionArbitrary = fc.oneof(mockArbitrary, drillArbitrary);

function createWeightedEvent(weight, type, fields) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }),
  };
}

const eventArbitrary = fc.oneof(
  createWeightedEvent(4, 'tick'),
  createWeightedEvent(40, 'select', { slot: fc.nat(9), value: fc.nat(11) }),
  createWeightedEvent(5, 'toggleFlag'),
  createWeightedEvent(10, 'next'),
  createWeightedEvent(3, 'previous'),
  createWeightedEvent(4, 'goTo', { index: fc.nat(20) }),
  createWeightedEvent(12, 'triage', {
    action: fc.constantFrom('answer', 'flag', 'skip', 'parkSet'),
  }),
  createWeightedEvent(8, 'setVisibility', {
    visibility: fc.constantFrom('question', 'overview', 'hidden'),
  }),
  createWeightedEvent(4, 'endSection', { sectionIndex: fc.nat(3) }),
  createWeightedEvent(12, 'endInstructions'),
  createWeightedEvent(4, 'endClosingReview'),
  createWeightedEvent(1, 'endNow'),
  createWeightedEvent(1, 'abandon'),
);

/** Mostly a few seconds forward, and sometimes a jump of minutes or days in either direction. */
const clockChangeArbitrary = fc.oneof(
  { weight: 60, arbitrary: fc.integer({ min: 0, max: 12000 }) },
  { weight: 5, arbitrary: fc.integer({ min: -120000, max: 120000 }) },
  { weight: 1, arbitrary: fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS }) },
);

const inputsArbitrary = fc.array(
  fc.record({ event: eventArbitrary, clockChangeMs: clockChangeArbitrary }),
  {
    maxLength: 80,
    size: 'max',
  },
);

/** Maps a selection onto a slot and a value that the question offers. */
function fitToQuestion(event, question) {
  if (event.type !== 'select') {
    return event;
  }
  const valueCount = question.kind === 'yesno' ? 2 : question.options.length;
  return {
    ...event,
    slot: event.slot % getKey(question).length,
    value: event.value % valueCount,
  };
}

/** An abandoned session is reopened, so that sequences also cover the resumed free sprint. */
function applyInput(state, { event, clockChangeMs }) {
  const { lastTickMs, clockOffsetMs } = state.session;
  const nowMs = lastTickMs + clockOffsetMs + clockChangeMs;
  return state.session.status === 'abandoned'
    ? reopenSession(state, 1, nowMs)
    : applyEvent(state, fitToQuestion(event, getCurrentQuestion(state)), nowMs);
}

/** Calls `assertStates` with every state, in order, of each random input sequence. */
export function checkStateSequences(initialStateArbitrary, assertStates) {
  fc.assert(
    fc.property(
      initialStateArbitrary,
      inputsArbitrary,
      (initialState, inputs) => {
        const states = [initialState];
        for (const input of inputs) {
          states.push(applyInput(states.at(-1), input));
        }
        assertStates(states);
      },
    ),
    RUN_OPTIONS,
  );
}

/** Calls `assertState` with the last state of each sequence, which is ended if it is still in progress. */
export function checkEndedStates(assertState) {
  checkStateSequences(sessionArbitrary, states =>
    assertState(applySteps(states.at(-1), [endSessionNow()])),
  );
}

export function checkTransitions(initialStateArbitrary, assertTransition) {
  checkStateSequences(initialStateArbitrary, states =>
    states
      .slice(1)
      .forEach((after, index) => assertTransition(states[index], after)),
  );
}
