import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import * as v from 'valibot';
import { createQuestion } from '../../../test/support/questionFixtures';
import { startDrill, startMock } from '../../../test/support/sessionFixtures';
import { DAY_MS } from '../../utils/time';
import { buildReport, reportSchema } from '../reports/report';
import { INITIAL_SKILLS } from '../skills/skills';
import { applyEvent } from './engine';
import { reopenSession } from './lifecycle';
import { getKey } from './marking';
import { responseSchema, sessionSchema } from './records';
import {
  getCurrentQuestion,
  getSectionRange,
  getSectionResponses,
  isSectionOpen,
} from './selectors';
import { getRemainingMs } from './timing';

const RUN_OPTIONS = { seed: 20270301, numRuns: 200 };

function createQuestionsArbitrary(sectionId) {
  const fields = fc.record({
    kind: fc.constantFrom('single', 'yesno', 'rating', 'multi'),
    targetSeconds: fc.integer({ min: 10, max: 120 }),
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

const mockArbitrary = fc
  .tuple(sectionsArbitrary, optionsArbitrary)
  .map(([sections, options]) => startMock(sections, options));

const drillArbitrary = fc
  .tuple(
    fc.constantFrom('pack', 'review', 'pace', 'triage', 'guess', 'stamina'),
    createQuestionsArbitrary('DM'),
    optionsArbitrary,
  )
  .map(([mode, questions, options]) => startDrill(mode, questions, options));

const sessionArbitrary = fc.oneof(mockArbitrary, drillArbitrary);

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
    action: fc.constantFrom('answer', 'flag', 'skip'),
  }),
  createWeightedEvent(8, 'setVisibility', {
    visibility: fc.constantFrom('question', 'overview', 'hidden'),
  }),
  createWeightedEvent(4, 'endSection', { sectionIndex: fc.nat(3) }),
  createWeightedEvent(12, 'openNextSection'),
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
  const nowMs = state.session.lastTickMs + clockChangeMs;
  return state.session.status === 'abandoned'
    ? reopenSession(state, 1, nowMs)
    : applyEvent(state, fitToQuestion(event, getCurrentQuestion(state)), nowMs);
}

/** Calls `assertStates` with every state, in order, of each random input sequence. */
function checkStateSequences(initialStateArbitrary, assertStates) {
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

function checkFinalStates(assertState) {
  checkStateSequences(sessionArbitrary, states => assertState(states.at(-1)));
}

function checkTransitions(initialStateArbitrary, assertTransition) {
  checkStateSequences(initialStateArbitrary, states =>
    states
      .slice(1)
      .forEach((after, index) => assertTransition(states[index], after)),
  );
}

const sumMarksAndLosses = score =>
  score.marks +
  score.marksLostTime +
  score.marksLostRushing +
  score.marksLostAccuracy;
const sumMarksAvailable = questions =>
  sumBy(questions, question => (question.kind === 'yesno' ? 2 : 1));
const parseSerialised = (schema, value) =>
  v.parse(schema, JSON.parse(JSON.stringify(value)));

describe('for any events and clock readings', () => {
  test('score plus lost marks equals the marks available', () => {
    checkFinalStates(state => {
      const report = buildReport(state, INITIAL_SKILLS);
      expect(report.marksAvailable).toBe(sumMarksAvailable(state.questions));
      expect(sumMarksAndLosses(report)).toBe(report.marksAvailable);
    });
  });

  test('score plus lost marks equals the marks available in each section', () => {
    checkFinalStates(state => {
      const expected = state.session.sections.map(({ sectionId }) =>
        sumMarksAvailable(
          state.questions.filter(question => question.sectionId === sectionId),
        ),
      );
      expect(
        buildReport(state, INITIAL_SKILLS).sectionScores.map(sumMarksAndLosses),
      ).toEqual(expected);
    });
  });

  test('every raw skill value is from 0 to 100', () => {
    checkFinalStates(state => {
      const { evidence } = buildReport(state, INITIAL_SKILLS);
      expect(
        evidence.filter(({ rawValue }) => rawValue >= 0 && rawValue <= 100),
      ).toEqual(evidence);
    });
  });

  test('every record is unchanged by serialisation and validation', () => {
    checkFinalStates(state => {
      const report = buildReport(state, INITIAL_SKILLS);
      expect(parseSerialised(sessionSchema, state.session)).toEqual(
        state.session,
      );
      expect(parseSerialised(v.array(responseSchema), state.responses)).toEqual(
        state.responses,
      );
      expect(parseSerialised(reportSchema, report)).toEqual(report);
    });
  });

  test('the remaining time of a section never rises', () => {
    checkStateSequences(sessionArbitrary, states => {
      states[0].session.sections.forEach((section, sectionIndex) => {
        const readings = [
          section.durationSeconds * 1000,
          ...states
            .filter(
              ({ session }) =>
                session.status === 'inProgress' &&
                session.currentSectionIndex === sectionIndex,
            )
            .map(getRemainingMs),
        ];
        expect(readings).toEqual([...readings].sort((a, b) => b - a));
      });
    });
  });

  test('the remaining time of a mock is never negative', () => {
    checkTransitions(mockArbitrary, (_, after) => {
      expect(getRemainingMs(after)).toBeGreaterThanOrEqual(0);
    });
  });

  test('the time spent on a question never falls', () => {
    checkTransitions(sessionArbitrary, (before, after) => {
      const increases = after.responses.map(
        (response, index) =>
          response.secondsSpent - before.responses[index].secondsSpent,
      );
      expect(Math.min(...increases)).toBeGreaterThanOrEqual(0);
    });
  });

  test('a session never ends before it started', () => {
    checkFinalStates(({ session: { startedAt, endedAt } }) => {
      expect(Date.parse(endedAt ?? startedAt)).toBeGreaterThanOrEqual(
        Date.parse(startedAt),
      );
    });
  });

  test('the questions of a mock section never take more than its time limit', () => {
    checkTransitions(mockArbitrary, (_, after) => {
      const { sections, currentSectionIndex } = after.session;
      const spentMs = sumBy(getSectionResponses(after), response =>
        Math.round(response.secondsSpent * 1000),
      );
      expect(spentMs).toBeLessThanOrEqual(
        sections[currentSectionIndex].durationSeconds * 1000,
      );
    });
  });

  test('the responses of a closed section never change', () => {
    checkTransitions(mockArbitrary, (before, after) => {
      const { start, end } = getSectionRange(before.session);
      const closedCount = isSectionOpen(before.session) ? start : end;
      const changed = after.responses
        .slice(0, closedCount)
        .filter((response, index) => response !== before.responses[index]);
      expect(changed).toEqual([]);
    });
  });

  test('the current question belongs to the current section', () => {
    checkTransitions(mockArbitrary, (_, after) => {
      const { sections, currentSectionIndex } = after.session;
      expect(getCurrentQuestion(after).sectionId).toBe(
        sections[currentSectionIndex].sectionId,
      );
    });
  });
});
