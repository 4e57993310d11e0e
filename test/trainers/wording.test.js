import { INITIAL_TRAINER_RECORD } from '../../src/modules/trainers/record';
import { finishRound } from '../../src/modules/trainers/result';
import { describePassageSupply } from '../../src/screens/TrainerIntro/wording';
import {
  describeScore,
  describeTrend,
  getAdvice,
} from '../../src/screens/TrainerResult/wording';
import { describeNewItem } from '../../src/screens/TrainerRound/helpers';
import { createRound, expireRound, playOutcomes } from './support/rounds';

function getResult(outcomes, { trainerId, level = 3, answerMs = 4000 } = {}) {
  const round = playOutcomes(
    createRound({ trainerId, level }),
    outcomes,
    answerMs,
  );
  return finishRound(
    { ...INITIAL_TRAINER_RECORD, level },
    expireRound(round),
    0,
  ).result;
}

test.each([
  ['calculator', 'RRR', '3 right in 90\u00a0s.'],
  ['mentalMaths', 'RRRM', '3 right in 2\u00a0min, less 1 for 1 miss.'],
  ['syllogisms', 'RRRRRMM', '5 right in 2\u00a0min, less 4 for 2 misses.'],
  ['syllogisms', 'RMM', '1 right in 2\u00a0min, cancelled by 2 misses.'],
  ['mentalMaths', 'MM', '0 right in 2\u00a0min, with 2 misses.'],
])('the score of %s after %s reads "%s"', (trainerId, outcomes, expected) => {
  expect(describeScore(getResult(outcomes, { trainerId }))).toBe(expected);
});

test.each([
  ['RRRRRRRR', {}, 'Up to level 4'],
  ['RRRRRR', {}, '2 more right answers would have taken you to level 4.'],
  ['RRRR', { trainerId: 'calculator' }, '1 more right answer would'],
  ['RRRRRR', { level: 5 }, 'top level'],
  ['RR', {}, 'Too few answers'],
  ['', {}, 'Nothing was answered'],
  ['RRMRRM', {}, 'A best needs at least 75% right.'],
  ['RMRM', {}, 'Your next round is at level 2.'],
  ['RMRM', { level: 1 }, 'A best needs at least 75% right.'],
  ['RMRM', { answerMs: 500 }, 'not recorded'],
])('the advice after "%s" with %j says "%s"', (outcomes, options, expected) => {
  const { title, text } = getAdvice(getResult(outcomes, options));
  expect(`${title} ${text}`).toContain(expected);
});

test.each([
  [[3], null, 'A trend needs two rounds'],
  [[3, 4], 'up', 'above your previous one, which scored 3.'],
  [[3, 4, 2], 'down', 'below your previous 2, which averaged 3.5.'],
  [[4, 5], 'up', 'Your 5 had too many misses to be a best.'],
])(
  'the trend %j, with a best of 4, is described',
  (scores, direction, expected) => {
    expect(describeTrend({ scores, direction }, 4)).toContain(expected);
  },
);

test.each([
  [0, 0, 'There is no passage to scan yet.'],
  [40, 40, 'this level has 40. After that, they repeat.'],
  [40, 7, 'After 7 more, they repeat.'],
  [40, 0, 'You have scanned them all'],
])(
  '%i passages, with %i unscanned, read "%s"',
  (passageCount, unscannedPassageCount, expected) => {
    expect(
      describePassageSupply({ passageCount, unscannedPassageCount }),
    ).toContain(expected);
  },
);

describe('a screen reader', () => {
  test.each([
    ['R', 'Right. '],
    ['M', ''],
  ])(
    'hears the next stem after %s, with the prefix "%s"',
    (outcome, prefix) => {
      const round = playOutcomes(createRound(), outcome);
      expect(describeNewItem(round)).toBe(prefix + round.item.stem);
    },
  );

  test('hears new premises', () => {
    const round = createRound({ trainerId: 'syllogisms' });
    expect(describeNewItem(round)).toContain(
      round.item.scenario.premiseTexts[0],
    );
  });
});
