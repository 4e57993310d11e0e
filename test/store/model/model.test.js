import fc from 'fast-check';
import { fillHistory, FULL_MOCK } from '../../support/appActions';
import {
  installFakeTimers,
  killApp,
  launchPremiumApp,
} from '../../support/testApp';
import { SECTION_MS, SHORT_PAPER_CONTENT } from './content';
import { observeRecords } from './observations';
import { SequenceRunner } from './sequenceRunner';
import { NO_FAULT } from './writeFaults';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 50);
const SEED = Number(process.env.MODEL_SEED ?? 20270301);
const TIMEOUT_MS = 120000 + 1000 * SEQUENCE_COUNT;
const MAX_STEP_COUNT = 50;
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
  [12, createActionArbitrary('openNextSection')],
  [4, createActionArbitrary('start')],
  [6, createActionArbitrary('delete', { offsetFromNewest: fc.nat(2) })],
  [1, createActionArbitrary('reset')],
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
  isThrowing: fc.boolean(),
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

/** Keeps only the 48th of 48 mocks, so that a sequence's third mock opens a second history page. */
async function createInitialRecords() {
  installFakeTimers();
  const app = await launchPremiumApp({ content: SHORT_PAPER_CONTENT });
  const mockIds = await fillHistory(app, 48, FULL_MOCK);
  for (const mockId of mockIds.slice(0, -1)) {
    await app.progress.deleteSession(mockId);
  }
  await app.waitForWrites();
  const records = killApp(app);
  const { state } = await observeRecords(app, records);
  return { records, state };
}

test(
  `${SEQUENCE_COUNT} random sequences lose no stored answer, gain no time, and count each mock once`,
  async () => {
    const { records, state } = await createInitialRecords();

    async function runSequence(steps) {
      installFakeTimers();
      const runner = new SequenceRunner(
        await launchPremiumApp({ records, content: SHORT_PAPER_CONTENT }),
        state,
      );
      for (const step of steps) {
        await runner.runStep(step);
      }
      await runner.finishSequence();
    }

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
        runSequence,
      ),
      { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true },
    );
  },
  TIMEOUT_MS,
);
