import { range, uniq } from 'es-toolkit';
import * as v from 'valibot';
import {
  INITIAL_TRAINER_RECORD,
  MAX_STORED_PASSAGES,
  MAX_STORED_ROUNDS,
  trainerRecordSchema,
} from '../../src/modules/trainers/record';
import { finishRound } from '../../src/modules/trainers/result';
import {
  LEVELS,
  TRAINER_IDS,
  TRAINERS,
} from '../../src/modules/trainers/trainers';
import {
  createRound,
  expireRound,
  playOutcomes,
  submitAnswer,
} from './support/rounds';

const ENDED_MS = Date.parse('2027-03-01T09:00:00Z');

/** Plays a two-minute round, at four seconds an answer unless `answerMs` is given. */
function finishOutcomes(
  outcomes,
  {
    record = INITIAL_TRAINER_RECORD,
    level = 3,
    answerMs = 4000,
    trainerId,
  } = {},
) {
  const round = playOutcomes(
    createRound({ trainerId, level }),
    outcomes,
    answerMs,
  );
  return finishRound({ ...record, level }, expireRound(round), ENDED_MS);
}

/** Plays one faultless round for each of `rightCounts`, and returns the outcome of the last. */
function finishSeries(rightCounts) {
  return rightCounts.reduce(
    ({ record }, count) => finishOutcomes('R'.repeat(count), { record }),
    {},
  );
}

describe('the score', () => {
  test('is right answers less misses, a minute', () => {
    expect(finishOutcomes('RRRRMRRRRR').result).toMatchObject({
      rightCount: 9,
      missCount: 1,
      netRightCount: 8,
      score: 4,
      accuracy: 0.9,
    });
  });

  test('loses two for a missed syllogism', () => {
    expect(
      finishOutcomes('RRRRMRRRRR', { trainerId: 'syllogisms' }).result
        .netRightCount,
    ).toBe(7);
  });

  test('is never negative', () => {
    expect(finishOutcomes('MMMR').result.score).toBe(0);
  });

  test('has no accuracy without an answer', () => {
    expect(finishOutcomes('').result).toMatchObject({
      score: 0,
      accuracy: null,
    });
  });
});

test.each([
  ['accurate and quick', 'RRRRRRRR', 4000, 'qualified', 4],
  ['accurate but slow', 'RRRRRR', 18_000, 'qualified', 3],
  ['too short to rule out luck', 'RRRR', 4000, 'tooFewAnswers', 3],
  ['quick but inaccurate', 'RRM'.repeat(9), 4000, 'inaccurate', 3],
  ['half wrong', 'RMRMRM', 15_000, 'inaccurate', 2],
  ['tapped through', 'RMRMRM', 1000, 'rushed', 3],
  ['one miss', 'M', 15_000, 'tooFewAnswers', 3],
])(
  'a level 3 round that is %s (%s, %i ms each) is "%s", and leads to level %i',
  (_, outcomes, answerMs, verdict, nextLevel) => {
    expect(finishOutcomes(outcomes, { answerMs }).result).toMatchObject({
      verdict,
      nextLevel,
    });
  },
);

test.each(TRAINER_IDS)(
  'in %s, every accurate round that reaches the promotion score raises the level',
  trainerId => {
    const results = LEVELS.slice(0, -1).flatMap(level => {
      const { roundSeconds, missPenalty, promotionScores } =
        TRAINERS[trainerId];
      const netRightCount = Math.ceil(
        (promotionScores[level] * roundSeconds) / 60,
      );
      return range(12).map(missCount => {
        const outcomes =
          'R'.repeat(netRightCount + missPenalty * missCount) +
          'M'.repeat(missCount);
        return finishOutcomes(outcomes, { trainerId, level, answerMs: 1000 })
          .result;
      });
    });
    const levelChanges = results
      .filter(result => result.accuracy >= 0.75)
      .map(result => result.nextLevel - result.level);
    expect(uniq(levelChanges)).toEqual([1]);
  },
);

test('the last level has no promotion', () => {
  expect(finishOutcomes('R'.repeat(20), { level: 5 }).result).toMatchObject({
    nextLevel: 5,
    promotionScore: null,
  });
});

describe('the personal best', () => {
  test.each([
    [[6], 3, true],
    [[6, 7], 3.5, true],
    [[6, 6], 3, false],
    [[7, 6], 3.5, false],
  ])(
    'after %j right answers is %d, and isNewBest is %s',
    (rightCounts, bestScore, isNewBest) => {
      expect(finishSeries(rightCounts).result).toMatchObject({
        bestScore,
        isNewBest,
      });
    },
  );

  test('is kept for each level', () => {
    const { record } = finishOutcomes('R'.repeat(20), { level: 2 });
    expect(finishOutcomes('R'.repeat(6), { record }).result).toMatchObject({
      bestScore: 3,
      isNewBest: true,
    });
  });

  test('is not set by an inaccurate round', () => {
    expect(finishOutcomes('RRM'.repeat(9)).result).toMatchObject({
      score: 4.5,
      bestScore: null,
    });
  });

  test('outlasts the recent rounds', () => {
    expect(
      finishSeries([20, ...Array(MAX_STORED_ROUNDS).fill(5)]).result.bestScore,
    ).toBe(10);
  });
});

describe('the trend', () => {
  test.each([
    [[6], null],
    [[6, 8, 9], 'up'],
    [[6, 8, 8], 'flat'],
    [[6, 8, 5], 'down'],
  ])('after %j right answers is %s', (rightCounts, direction) => {
    const scores = rightCounts.map(count => count / 2);
    expect(finishSeries(rightCounts).result.trend).toEqual({
      scores,
      direction,
    });
  });

  test('leaves out other levels', () => {
    const { record } = finishOutcomes('R'.repeat(20), { level: 2 });
    expect(
      finishOutcomes('R'.repeat(6), { record }).result.trend.scores,
    ).toEqual([3]);
  });
});

test('the result lists the misses', () => {
  const round = expireRound(playOutcomes(createRound(), 'RMRM'));
  const { misses } = finishRound(
    INITIAL_TRAINER_RECORD,
    round,
    ENDED_MS,
  ).result;
  expect(misses).toEqual([round.attempts[1], round.attempts[3]]);
});

test('the result lists the calculator answers that took too many keys', () => {
  const round = playOutcomes(createRound({ trainerId: 'calculator' }), 'R');
  const answered = submitAnswer(round, [...round.item.keys, '×', '1', '=']);
  const { shortcuts } = finishRound(
    INITIAL_TRAINER_RECORD,
    answered,
    ENDED_MS,
  ).result;
  expect(shortcuts).toMatchObject([
    { stem: round.item.stem, shorterKeys: round.item.keys },
  ]);
});

describe('the record', () => {
  test.each([
    ['left early', playOutcomes(createRound(), 'R'.repeat(10))],
    ['left idle', expireRound(createRound())],
  ])('is unchanged by a round that was %s', (_, round) => {
    expect(finishRound(INITIAL_TRAINER_RECORD, round, ENDED_MS).record).toEqual(
      INITIAL_TRAINER_RECORD,
    );
  });

  test('moves a scanned passage to the end of its list', () => {
    const round = createRound({ trainerId: 'scanning' });
    const record = {
      ...INITIAL_TRAINER_RECORD,
      scannedPassageIds: [round.item.passageId, 'other'],
    };
    expect(
      finishRound(record, playOutcomes(round, 'R'), ENDED_MS).record
        .scannedPassageIds,
    ).toEqual(['other', round.item.passageId]);
  });

  describe('after many rounds and passages', () => {
    const scannedPassageIds = range(MAX_STORED_PASSAGES).map(
      index => `section-1-vr-passage-${index}`,
    );
    const record = range(3 * MAX_STORED_ROUNDS).reduce(
      (previous, index) =>
        finishOutcomes('RRRRR', {
          record: previous,
          level: LEVELS[index % LEVELS.length],
          trainerId: 'scanning',
        }).record,
      { ...INITIAL_TRAINER_RECORD, scannedPassageIds },
    );

    test('passes its schema as JSON', () => {
      expect(
        v.parse(trainerRecordSchema, JSON.parse(JSON.stringify(record))),
      ).toEqual(record);
    });

    test('is under 20 kB', () => {
      expect(JSON.stringify(record).length).toBeLessThan(20_000);
    });
  });

  test.each([
    { level: 6 },
    { recentRounds: [{ score: -1 }] },
    { bestRounds: null },
  ])('fails its schema with %j', fields => {
    expect(
      v.is(trainerRecordSchema, { ...INITIAL_TRAINER_RECORD, ...fields }),
    ).toBe(false);
  });
});
