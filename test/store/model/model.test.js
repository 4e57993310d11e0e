import fc from 'fast-check';
import { installFakeTimers } from '../../support/testApp';
import { QUESTION_COUNT, SECTION_MS } from './content';
import { SequenceRunner } from './sequenceRunner';
import { upgradeFromVersion1 } from './upgrade';
import { NO_FAULT } from './writeFaults';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 50);
const SEED = Number(process.env.MODEL_SEED ?? 20270301);
const TIMEOUT_MS = 120000 + 1000 * SEQUENCE_COUNT;
const MAX_STEP_COUNT = 80;
const HOUR_MS = 3600 * 1000;

/** Takes `[weight, arbitrary]` pairs. */
const chooseWeighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const createActionArbitrary = (type, fields) =>
  fc.record({ type: fc.constant(type), ...fields });

const actionArbitrary = chooseWeighted(
  [
    25,
    createActionArbitrary('select', { slot: fc.constant(0), value: fc.nat(2) }),
  ],
  [8, createActionArbitrary('toggleFlag')],
  [
    12,
    createActionArbitrary('goTo', { offset: fc.integer({ min: -1, max: 2 }) }),
  ],
  [25, createActionArbitrary('endSection')],
  [30, createActionArbitrary('endInstructions')],
  [4, createActionArbitrary('endClosingReview')],
  [2, createActionArbitrary('start')],
  [6, createActionArbitrary('delete', { offsetFromNewest: fc.nat(2) })],
  [1, createActionArbitrary('reset', { isForNewUser: fc.boolean() })],
);

const clockShiftArbitrary = chooseWeighted(
  [16, fc.constant(0)],
  [3, fc.integer({ min: -90, max: 90 }).map(seconds => seconds * 1000)],
  [1, fc.constantFrom(-HOUR_MS, HOUR_MS, -30 * HOUR_MS)],
);

const visibleDurationArbitrary = chooseWeighted(
  [12, fc.nat(8000)],
  [1, fc.constantFrom(SECTION_MS - 1, SECTION_MS)],
);

const awayDurationArbitrary = chooseWeighted(
  [12, fc.nat(20000)],
  [6, fc.nat(2 * SECTION_MS)],
  [1, fc.constant(26 * HOUR_MS)],
);

const createIntervalArbitrary = (kind, durationMs) =>
  fc.record({
    kind: fc.constant(kind),
    durationMs,
    clockShiftMs: clockShiftArbitrary,
  });

const faultArbitrary = fc.record({
  allowedWriteCount: fc.nat(8),
  keyMask: fc.array(fc.boolean(), { minLength: 1, maxLength: 8 }),
  isDeviceFull: fc.boolean(),
});

/** In a step, time passes, the wall clock may be changed, and the user acts. `fault` applies throughout. */
const stepArbitrary = fc.record({
  interval: chooseWeighted(
    [4, createIntervalArbitrary('visible', visibleDurationArbitrary)],
    [1, createIntervalArbitrary('background', awayDurationArbitrary)],
    [2, createIntervalArbitrary('killed', awayDurationArbitrary)],
  ),
  action: actionArbitrary,
  fault: fc.oneof(fc.constant(NO_FAULT), faultArbitrary),
});

const createQuestionList = arbitrary =>
  fc.array(arbitrary, { minLength: QUESTION_COUNT, maxLength: QUESTION_COUNT });

const version1MockFields = {
  answers: createQuestionList(fc.option(fc.nat(2))),
  flags: createQuestionList(fc.boolean()),
};

/** What version 1 left on the device. Each of `faults` interrupts one launch of the new release. */
const upgradeArbitrary = fc.record({
  completedMocks: fc.array(fc.record(version1MockFields), { maxLength: 3 }),
  activeMock: fc.option(
    fc.record({
      ...version1MockFields,
      questionIndex: fc.nat(QUESTION_COUNT - 1),
      remainingMs: fc.integer({ min: 1, max: SECTION_MS }),
    }),
  ),
  faults: fc.array(faultArbitrary, { maxLength: 4 }),
});

async function runSequence(upgrade, steps) {
  installFakeTimers();
  const { app, state } = await upgradeFromVersion1(upgrade);
  const runner = new SequenceRunner(app, state);
  for (const step of steps) {
    await runner.runStep(step);
  }
  await runner.finishSequence();
}

test(
  `${SEQUENCE_COUNT} random upgrades and sequences lose no stored answer, gain no time, and count each mock once`,
  () =>
    fc.assert(
      fc.asyncProperty(
        upgradeArbitrary,
        fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
        runSequence,
      ),
      { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true },
    ),
  TIMEOUT_MS,
);
