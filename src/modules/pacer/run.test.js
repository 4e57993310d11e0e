import { sum } from 'es-toolkit';
import fc from 'fast-check';
import * as v from 'valibot';
import {
  createSectionSetup,
  WHOLE_TEST,
} from '../../../test/support/pacerFixtures';
import { SECTION_IDS } from '../../content/sections';
import {
  isQuestionCheckpoint,
  listCheckpoints,
} from '../checkpoints/checkpoints';
import { pacerRunSchema } from './records';
import {
  advanceRun,
  applyPacerEvent,
  getExpectedQuestion,
  getRunSection,
  getSecondsLeft,
  LEAD_IN_SECONDS,
} from './run';
import { startPacerRun } from './setup';

const VERBAL = createSectionSetup('VR');
const runFor = (setup, seconds) =>
  advanceRun(startPacerRun(setup, 'id', 0), 1000 * seconds);
const describeRun = run =>
  `${getRunSection(run).sectionId} ${run.phase} ${getSecondsLeft(run)}`;

test.each([
  [0, 'VR instructions 90'],
  [90, 'VR questions 1320'],
  [1410, 'DM instructions 90'],
  [3730, 'QR instructions 110'],
  [7049, 'SJ questions 1'],
  [99_999, 'SJ finished 0'],
])('%d s into the whole test is "%s"', (seconds, expected) => {
  expect(describeRun(runFor(WHOLE_TEST, seconds))).toBe(expected);
});

test('extra time lengthens a custom paper', () => {
  const setup = {
    kind: 'custom',
    questionCount: 20,
    minutes: 10,
    timeMultiplier: 1.25,
  };
  expect(getSecondsLeft(runFor(setup, LEAD_IN_SECONDS))).toBe(750);
});

test.each([
  [0, 1],
  [29, 1],
  [30, 2],
  [470, 17],
  [1319, 44],
])('%d s into VR, the expected question is %d', (seconds, expected) => {
  expect(getExpectedQuestion(runFor(VERBAL, LEAD_IN_SECONDS + seconds))).toBe(
    expected,
  );
});

test.each(SECTION_IDS)(
  '%s leaves each checkpoint’s question exactly at its time',
  sectionId => {
    const run = runFor(createSectionSetup(sectionId, 1.25), LEAD_IN_SECONDS);
    const checkpoints = listCheckpoints(getRunSection(run)).filter(
      isQuestionCheckpoint,
    );
    expect(
      checkpoints.map(({ elapsedSeconds }) =>
        [-1, 0].map(offsetMs =>
          getExpectedQuestion(
            advanceRun(run, 1000 * elapsedSeconds + offsetMs),
          ),
        ),
      ),
    ).toEqual(
      checkpoints.map(({ questionCount }) => [
        questionCount,
        questionCount + 1,
      ]),
    );
  },
);

test.each([
  [10, { type: 'endInstructions' }, 'VR questions 1320'],
  [100, { type: 'endInstructions' }, 'VR questions 1310'],
  [100, { type: 'endSection', sectionIndex: 0 }, 'DM instructions 90'],
  [1500, { type: 'endSection', sectionIndex: 0 }, 'DM questions 2220'],
  [190, { type: 'adjustClock', seconds: 10 }, 'VR questions 1230'],
  [190, { type: 'adjustClock', seconds: -10 }, 'VR questions 1210'],
  [93, { type: 'adjustClock', seconds: 10 }, 'VR questions 1320'],
])('at %d s, %j leads to "%s"', (seconds, event, expected) => {
  expect(describeRun(applyPacerEvent(runFor(WHOLE_TEST, seconds), event))).toBe(
    expected,
  );
});

test.each([
  [1420, [1320]],
  [1600, [1320, 100]],
])('stopping at %d s keeps the sections that began', (seconds, expected) => {
  const { paper } = applyPacerEvent(runFor(WHOLE_TEST, seconds), {
    type: 'stop',
  });
  expect(paper.sections.map(section => section.usedSeconds)).toEqual(expected);
});

test('many ticks give the same run as one', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2_000_000)), steps => {
      const run = runFor(WHOLE_TEST, 0);
      expect(steps.reduce(advanceRun, run)).toEqual(
        advanceRun(run, sum(steps)),
      );
    }),
    { seed: 1 },
  );
});

test('any sequence of events leaves a run that can be stored', () => {
  const eventArbitrary = fc.record({
    type: fc.constantFrom(
      'endInstructions',
      'endSection',
      'adjustClock',
      'stop',
    ),
    sectionIndex: fc.nat(3),
    seconds: fc.constantFrom(-10, 10),
    delayMs: fc.nat(1_000_000),
  });
  fc.assert(
    fc.property(fc.array(eventArbitrary), events =>
      v.is(
        pacerRunSchema,
        events.reduce(
          (run, event) =>
            applyPacerEvent(advanceRun(run, event.delayMs), event),
          runFor(WHOLE_TEST, 0),
        ),
      ),
    ),
    { seed: 1, numRuns: 500 },
  );
});
