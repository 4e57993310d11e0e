import { uniqBy } from 'es-toolkit';
import { getFeedback } from '../../src/modules/trainers/marking';
import { getRemainingMs } from '../../src/modules/trainers/round';
import { TRAINER_IDS } from '../../src/modules/trainers/trainers';
import {
  applyAfter,
  createRound,
  expireRound,
  getRightAnswer,
  playOutcomes,
  playToEnd,
} from './support/rounds';

const TICK = { type: 'tick' };
const PASS = { type: 'answer', answer: null };

describe('the clock', () => {
  test('runs while an item is shown', () => {
    expect(applyAfter(createRound(), 7000, TICK).elapsedMs).toBe(7000);
  });

  test('stops while the round is paused', () => {
    const paused = applyAfter(createRound(), 10_000, { type: 'pause' });
    const resumed = applyAfter(paused, 600_000, { type: 'resume' });
    expect(applyAfter(resumed, 5000, TICK).elapsedMs).toBe(15_000);
  });

  test('stops during the feedback of a miss', () => {
    const missed = applyAfter(createRound(), 4000, PASS);
    expect(applyAfter(missed, 600_000, { type: 'continue' })).toMatchObject({
      phase: 'item',
      elapsedMs: 4000,
    });
  });

  test('stays stopped if a pause begins and ends during feedback', () => {
    const paused = applyAfter(applyAfter(createRound(), 4000, PASS), 1000, {
      type: 'pause',
    });
    const resumed = applyAfter(paused, 1000, { type: 'resume' });
    expect(applyAfter(resumed, 1000, TICK)).toMatchObject({
      phase: 'feedback',
      elapsedMs: 4000,
    });
  });

  test('gives no time back if nowMs decreases', () => {
    const round = applyAfter(createRound(), 7000, TICK);
    expect(applyAfter(round, -5000, TICK).elapsedMs).toBe(7000);
  });

  test('ends the round at zero', () => {
    const round = createRound();
    expect(applyAfter(round, getRemainingMs(round), TICK)).toMatchObject({
      phase: 'ended',
      item: null,
    });
  });
});

describe('an answer', () => {
  test('that is right shows the next item at once', () => {
    const round = createRound();
    const next = applyAfter(round, 2000, {
      type: 'answer',
      answer: round.item.correctIndex,
    });
    expect(next.attempts).toMatchObject([
      { item: round.item, isCorrect: true, durationMs: 2000 },
    ]);
    expect(next.phase).toBe('item');
    expect(next.item.id).not.toBe(round.item.id);
  });

  test('that is wrong keeps its item for the feedback', () => {
    const round = createRound();
    const answer = (round.item.correctIndex + 1) % 4;
    expect(applyAfter(round, 2000, { type: 'answer', answer })).toMatchObject({
      phase: 'feedback',
      item: round.item,
    });
  });

  test.each([
    ['after the deadline, though no tick came first', round => round, 600_000],
    [
      'while the round is paused',
      round => applyAfter(round, 1000, { type: 'pause' }),
      1000,
    ],
    ['during feedback', round => applyAfter(round, 1000, PASS), 1000],
    [
      'as the second half of a double tap',
      round => playOutcomes(round, 'R'),
      100,
    ],
  ])('is refused %s', (_, prepareRound, delayMs) => {
    const round = prepareRound(createRound());
    expect(applyAfter(round, delayMs, PASS).attempts).toEqual(round.attempts);
  });
});

test('a second "continue" does not skip an item', () => {
  const round = playOutcomes(createRound(), 'M');
  expect(applyAfter(round, 100, { type: 'continue' }).item).toBe(round.item);
});

test.each([
  [3, 'RR', 3],
  [3, 'RRR', 4],
  [3, 'RRMRR', 3],
  [3, 'MRM', 3],
  [3, 'MM', 2],
  [3, 'RRRMM', 3],
  [3, 'RRRRRRRRR', 4],
  [3, 'MMMMMM', 2],
  [5, 'RRR', 5],
  [1, 'MM', 1],
])(
  'from level %i, the answers %s lead to level %i',
  (level, outcomes, expected) => {
    expect(playOutcomes(createRound({ level }), outcomes).level).toBe(expected);
  },
);

test('the next item is generated at the adapted level', () => {
  const generateItem = jest.fn(createRound().generateItem);
  playOutcomes(createRound({ level: 3, generateItem }), 'RRR');
  expect(generateItem.mock.lastCall[1]).toBe(4);
});

describe.each(TRAINER_IDS)('%s', trainerId => {
  test('a round lasts 60 to 120 seconds', () => {
    const { elapsedMs } = expireRound(createRound({ trainerId }));
    expect(elapsedMs).toBeGreaterThanOrEqual(60_000);
    expect(elapsedMs).toBeLessThanOrEqual(120_000);
  });

  test('the same state and events give the same items', () => {
    const round = createRound({ trainerId });
    expect(playOutcomes(round, 'RMR').item).toEqual(
      playOutcomes(round, 'RMR').item,
    );
  });

  test('another seed gives other items', () => {
    const getIds = seed =>
      playOutcomes(createRound({ trainerId, seed }), 'RRR').attempts.map(
        ({ item }) => item.id,
      );
    expect(getIds(1)).not.toEqual(getIds(2));
  });

  test.each([1, 5])(
    'two answers a second at level %i meet no repeat before time is up',
    level => {
      const round = playToEnd(
        createRound({ trainerId, level }),
        getRightAnswer,
        500,
      );
      const getContent = ({ item }) =>
        JSON.stringify([item.passageId, item.blocks, item.stem]);
      expect(uniqBy(round.attempts, getContent)).toHaveLength(
        round.attempts.length,
      );
      expect(getRemainingMs(round)).toBe(0);
    },
  );

  test('feedback states the right answer as the item marks it', () => {
    const { item } = createRound({ trainerId });
    const { givenAnswer, rightAnswer } = getFeedback(
      item,
      getRightAnswer(item),
    );
    expect(rightAnswer.replaceAll(',', '')).toContain(
      givenAnswer.replaceAll(',', ''),
    );
  });
});
