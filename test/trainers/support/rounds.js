import { memoize, once, range } from 'es-toolkit';
import { getRightAnswer } from '../../../dev/scenarios/playRound';
import { readVerbalQuestions } from '../../../scripts/trainers/verbalQuestions';
import { getItemGenerator } from '../../../src/modules/trainers/generators';
import { INITIAL_TRAINER_RECORD } from '../../../src/modules/trainers/record';
import {
  applyRoundEvent,
  startRound,
} from '../../../src/modules/trainers/round';
import { preparePassages } from '../../../src/modules/trainers/scanning/passages';
import { LEVELS } from '../../../src/modules/trainers/trainers';

const SEED_COUNT = 10_000;
/** `npm run trainers:exhaustive` sets this to 1. */
const FULL_ROUND_INTERVAL = Number(process.env.FULL_ROUND_INTERVAL ?? 21);
const SAMPLE_ANSWER_MS = 8000;

export const getBankPassages = once(() =>
  preparePassages(readVerbalQuestions()),
);

const getGenerator = memoize(trainerId =>
  getItemGenerator(
    trainerId,
    INITIAL_TRAINER_RECORD,
    trainerId === 'scanning' ? getBankPassages() : [],
  ),
);

/** Starts a round at time 0. */
export function createRound({ trainerId = 'mentalMaths', ...options } = {}) {
  return startRound(
    {
      trainerId,
      generateItem: getGenerator(trainerId),
      level: 1,
      seed: 1,
      ...options,
    },
    0,
  );
}

export { getRightAnswer };

/** Applies `event`, `delayMs` after the round's last event. */
export function applyAfter(round, delayMs, event) {
  return applyRoundEvent(round, event, round.lastEventMs + delayMs);
}

/** Answers the item, and leaves any feedback at once. */
export function submitAnswer(round, answer, answerMs = 1000) {
  return applyAfter(
    applyAfter(round, answerMs, { type: 'answer', answer }),
    0,
    { type: 'continue' },
  );
}

/** Plays one answer for each letter of `outcomes`: R is right, and M is a miss. */
export function playOutcomes(round, outcomes, answerMs) {
  return [...outcomes].reduce(
    (current, outcome) =>
      submitAnswer(
        current,
        outcome === 'R' ? getRightAnswer(current.item) : null,
        answerMs,
      ),
    round,
  );
}

export function playToEnd(initialRound, chooseAnswer, answerMs) {
  let round = initialRound;
  while (round.phase !== 'ended') {
    round = submitAnswer(round, chooseAnswer(round.item), answerMs);
  }
  return round;
}

export function expireRound(round) {
  return applyAfter(round, 600_000, { type: 'tick' });
}

/** With `hasMisses`, it passes two items in five, so that the level also falls. */
function listRoundItems(round, hasMisses) {
  let answerCount = 0;
  const { attempts } = playToEnd(
    round,
    item => (hasMisses && answerCount++ % 5 < 2 ? null : getRightAnswer(item)),
    SAMPLE_ANSWER_MS,
  );
  return attempts.map(attempt => attempt.item);
}

/** Starts a round for each seed, over all levels. One in `FULL_ROUND_INTERVAL` is played to its end. */
export function sampleRounds(trainerId) {
  return range(SEED_COUNT).map(seed => {
    const level = LEVELS[seed % LEVELS.length];
    const round = createRound({ trainerId, level, seed });
    const items =
      seed % FULL_ROUND_INTERVAL === 0
        ? listRoundItems(round, seed % 2 === 1)
        : [round.item];
    return { level, items };
  });
}
