import { CATALOGUE } from '../../src/content';
import { CANDIDATE_KINDS } from './candidateKinds';
import { CHECKS, evaluateCheck } from './checks';
import { createGeneratorFactory } from './random';
import { simulateKind } from './simulation';
import { createHoldoutBank, createPracticeBank } from './syntheticBank';

const SEED = 1;

function simulateSample(kindId, options) {
  return simulateKind(CANDIDATE_KINDS[kindId], {
    seed: SEED,
    candidateCount: 3,
    groundTruthCount: 0,
    ...options,
  });
}

const getCheck = kindId => CHECKS.find(check => check.kindId === kindId);

function measureRate(kindId, options) {
  return evaluateCheck(getCheck(kindId), simulateSample(kindId, options)).rate;
}

describe('synthetic bank', () => {
  const createGenerator = createGeneratorFactory(SEED);
  const practiceBank = createPracticeBank(createGenerator());

  test('has the packs and papers of the bundled bank', () => {
    const listSetSizes = ({ packs, mocks }) =>
      [...packs, ...mocks.flatMap(mock => mock.sections)]
        .map(set => `${set.sectionId} ${set.questionIds.length}`)
        .sort();

    expect(listSetSizes(practiceBank.catalogue)).toEqual(
      listSetSizes(CATALOGUE),
    );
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

describe('24 simulated days', () => {
  test.each(['weak', 'randomTapper', 'memoriser', 'cherryPicker', 'overTime'])(
    '%s is never "Ready"',
    kindId => {
      expect(measureRate(kindId)).toBe(0);
    },
  );

  test('no strong candidate is below "Ready" on the last day', () => {
    expect(measureRate('strong', { groundTruthCount: 3 })).toBe(0);
  });

  test.each(['rusher', 'perfectionist'])(
    'the first full mock names the cause for %s',
    kindId => {
      expect(measureRate(kindId)).toBe(1);
    },
  );

  test('the first full mock names one weak section at least 85% of the time', () => {
    expect(
      measureRate('oneWeakSection', { candidateCount: 20 }),
    ).toBeGreaterThanOrEqual(0.85);
  });

  test('a seed determines the outcome', () => {
    const options = { candidateCount: 1, groundTruthCount: 1 };

    expect(simulateSample('quitter', options)).toEqual(
      simulateSample('quitter', options),
    );
  });
});

describe('evaluateCheck', () => {
  test.each([
    [5, true],
    [6, false],
  ])(
    '%i of 100 against an upper bound of 0.05 gives isPassed %s',
    (readyCount, expected) => {
      const outcomes = Array.from({ length: 100 }, (_, index) => ({
        wasEverReady: index < readyCount,
      }));

      expect(evaluateCheck(getCheck('borderline'), outcomes).isPassed).toBe(
        expected,
      );
    },
  );
});
