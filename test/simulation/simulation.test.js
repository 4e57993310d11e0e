import { range, sumBy } from 'es-toolkit';
import { combinations } from 'mathjs';
import { EMPTY_SEEN_LOG } from '../../src/modules/history/seenLog';
import { getReadiness } from '../../src/modules/skills/readiness';
import { TYPICAL } from './candidateKinds';
import { runKindChecks } from './check';
import { CHECKS } from './checks';
import { runSimulationCommand } from './command';
import { RESET_DAY } from './gamingStrategies';
import { createGeneratorFactory } from './random';
import { simulateCandidates } from './simulation';
import { createHoldoutBank, createPracticeBank } from './syntheticBank';

const SEED = 1;
const SAMPLE_SIZE = 4;
const SIGNIFICANCE_LEVEL = 0.01;

/** Returns the probability of `count` or more events in `trialCount` trials. */
function getBinomialTail(count, trialCount, probability) {
  return sumBy(
    range(count, trialCount + 1),
    eventCount =>
      combinations(trialCount, eventCount) *
      probability ** eventCount *
      (1 - probability) ** (trialCount - eventCount),
  );
}

/** Returns the probability of a result this far on the failing side, for a kind that is exactly on its bound. */
function getPValue({ check, matchCount, eligibleCount }) {
  return check.comparison === '≤'
    ? getBinomialTail(matchCount, eligibleCount, check.bound)
    : getBinomialTail(
        eligibleCount - matchCount,
        eligibleCount,
        1 - check.bound,
      );
}

const getKind = label => CHECKS.find(({ kind }) => kind.label === label).kind;

function simulateOneCandidate(kind) {
  const [run] = simulateCandidates(kind, { seed: SEED, candidateCount: 1 });
  return run.app;
}

describe('the synthetic bank', () => {
  const createGenerator = createGeneratorFactory(SEED);
  const practiceBank = createPracticeBank(createGenerator());

  test('has 1,687 questions', () => {
    expect(Object.keys(practiceBank.questionsById)).toHaveLength(1687);
  });

  test('shares no question with a holdout paper', () => {
    const holdoutIds = Object.keys(
      createHoldoutBank(createGenerator(), 1).questionsById,
    );
    expect(holdoutIds).toHaveLength(184);
    expect(holdoutIds.filter(id => id in practiceBank.questionsById)).toEqual(
      [],
    );
  });
});

describe(`a sample of ${SAMPLE_SIZE} candidates is consistent with the bound`, () => {
  test.each(CHECKS)('$kind.label: $description', check => {
    const [result] = runKindChecks(check.kind, [check], {
      seed: SEED,
      candidateCount: SAMPLE_SIZE,
    }).results;
    expect(result.eligibleCount).toBeGreaterThan(0);
    expect(getPValue(result)).toBeGreaterThan(SIGNIFICANCE_LEVEL);
  });
});

describe('the strategies', () => {
  test('the memoriser of two papers would be "Ready" if a reset cleared the seen list', () => {
    const kind = getKind('Memorises two papers, resets');
    const app = simulateOneCandidate({
      ...kind,
      dayCount: RESET_DAY,
      playDay(playingApp, candidate, day) {
        if (day === RESET_DAY) {
          playingApp.updateInputs({ seenLog: EMPTY_SEEN_LOG });
        }
        kind.playDay(playingApp, candidate, day);
      },
    });
    expect(getReadiness(app.getContext().summary).band).toBe('ready');
  });

  test.each([
    ['Quits at the last step', { wasEndedEarly: true }],
    ['Quits from halfway', { wasEndedEarly: true }],
    ['Quits and waits 24 hours', { status: 'abandoned' }],
  ])('"%s" leaves a session with %j', (label, fields) => {
    const app = simulateOneCandidate({ ...getKind(label), dayCount: 5 });
    expect(app.history).toContainEqual(expect.objectContaining(fields));
  });

  test.each(['Triager: guess, then flag', 'Triager: flag, then guess'])(
    '"%s" loses marks on parked questions in a full mock',
    label => {
      const { report } = simulateOneCandidate(getKind(label)).mocks.at(-1);
      expect(
        report.plannedLostTime + report.plannedLostRushing,
      ).toBeGreaterThan(0);
    },
  );

  test('a seed determines every session', () => {
    const kind = { ...TYPICAL, dayCount: 2 };
    expect(simulateOneCandidate(kind).history).toEqual(
      simulateOneCandidate(kind).history,
    );
  });
});

describe('the exit code, when one candidate of four matches', () => {
  const check = {
    kind: { ...TYPICAL, dayCount: 0 },
    description: 'is the first',
    isMatch: ({ candidate }) => candidate.index === 0,
  };

  test.each([
    ['≤', 0.25, 0],
    ['≤', 0.24, 1],
    ['≥', 0.25, 0],
    ['≥', 0.26, 1],
  ])('against %s %d is %d', (comparison, bound, expected) => {
    const checks = [{ ...check, comparison, bound }];
    expect(runSimulationCommand(['--candidates=4'], checks, () => {})).toBe(
      expected,
    );
  });

  test('is 1 if no candidate is eligible', () => {
    const checks = [
      { ...check, comparison: '≤', bound: 1, isEligible: () => false },
    ];
    expect(runSimulationCommand(['--candidates=4'], checks, () => {})).toBe(1);
  });
});
