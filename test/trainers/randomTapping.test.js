import { meanBy, range } from 'es-toolkit';
import {
  createRng,
  sampleIndex,
  sampleItem,
  sampleNumber,
} from '../../src/modules/trainers/random';
import { INITIAL_TRAINER_RECORD } from '../../src/modules/trainers/record';
import { finishRound } from '../../src/modules/trainers/result';
import { LEVELS, TRAINER_IDS } from '../../src/modules/trainers/trainers';
import { createRound, playToEnd } from './support/rounds';

const CALCULATOR_KEYS = [
  ...'0123456789.+−×÷=√%',
  '+/−',
  'MRC',
  'M−',
  'M+',
  'ON/C',
];

function sampleAnswer(rng, item) {
  return item.kind === 'calculator'
    ? range(sampleNumber(rng, 1, 8)).map(() => sampleItem(rng, CALCULATOR_KEYS))
    : sampleIndex(rng, item.options ?? item.paragraphs.flat());
}

function playRandomRounds(trainerId, tapMs, roundCount) {
  const rng = createRng(tapMs);
  return range(roundCount).map(seed => {
    const level = LEVELS[seed % LEVELS.length];
    const round = playToEnd(
      createRound({ trainerId, level, seed }),
      item => sampleAnswer(rng, item),
      tapMs,
    );
    return finishRound({ ...INITIAL_TRAINER_RECORD, level }, round, 0).result;
  });
}

describe.each(TRAINER_IDS)('random tapping in %s', trainerId => {
  const fastResults = [
    ...playRandomRounds(trainerId, 50, 5),
    ...playRandomRounds(trainerId, 1000, 10),
    ...playRandomRounds(trainerId, 2500, 25),
  ];
  const slowResults = playRandomRounds(trainerId, 8000, 100);
  const results = [...fastResults, ...slowResults];

  test('scores nothing when it is fast', () => {
    expect(Math.max(...fastResults.map(result => result.score))).toBe(0);
  });

  test('averages under half a point at reading pace', () => {
    expect(meanBy(slowResults, result => result.score)).toBeLessThan(0.5);
  });

  test('sets no personal best', () => {
    expect(results.filter(result => result.bestScore !== null)).toHaveLength(0);
  });

  test('never raises the level', () => {
    expect(
      results.filter(result => result.nextLevel > result.level),
    ).toHaveLength(0);
  });

  test('does not lower the level when it is fast', () => {
    expect(
      fastResults.filter(result => result.nextLevel < result.level),
    ).toHaveLength(0);
  });
});
