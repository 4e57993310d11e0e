import { range } from 'es-toolkit';
import * as v from 'valibot';
import {
  INITIAL_TRAINER_PROGRESS,
  listPlayedTrainerIds,
  MAX_STORED_DAYS,
  recordRound,
  trainerProgressSchema,
} from '../../src/modules/trainers/progress';
import { createRound, expireRound, playOutcomes } from './support/rounds';

const playRound = (trainerId, outcomes = 'R') =>
  expireRound(playOutcomes(createRound({ trainerId }), outcomes));

/** Each of `entries` is a round and its day, counted from 1 March 2027. */
function recordRounds(entries) {
  return entries.reduce(
    (progress, [round, day]) =>
      recordRound(progress, round, new Date(2027, 2, day, 23, 59).getTime())
        .progress,
    INITIAL_TRAINER_PROGRESS,
  );
}

test('a day lists each of its trainers once', () => {
  const progress = recordRounds([
    [playRound('calculator'), 1],
    [playRound('dataLookup'), 2],
    [playRound('syllogisms'), 1],
    [playRound('calculator'), 1],
  ]);
  expect(listPlayedTrainerIds(progress, '2027-03-01')).toEqual([
    'calculator',
    'syllogisms',
  ]);
});

test.each([
  ['idle', ''],
  ['rushed', 'MMMM'],
])('a round that is %s adds no day', (_, outcomes) => {
  expect(recordRounds([[playRound('calculator', outcomes), 1]]).days).toEqual(
    [],
  );
});

test('the oldest days are dropped, so the progress stays within its schema', () => {
  const round = playRound('calculator');
  const progress = recordRounds(
    range(1, MAX_STORED_DAYS + 2).map(day => [round, day]),
  );
  expect(v.parse(trainerProgressSchema, progress).days[0].date).toBe(
    '2027-03-02',
  );
});
