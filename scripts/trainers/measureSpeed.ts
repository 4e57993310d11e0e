// Usage: npm run trainers:speed
// Times a right answer, which includes generating the next item. It runs without a JIT, as Hermes does.
import { range, round as roundNumber } from 'es-toolkit';
import { getRightAnswer } from '../../dev/scenarios/playRound';
import { getItemGenerator } from '../../src/modules/trainers/generators';
import { INITIAL_TRAINER_RECORD } from '../../src/modules/trainers/record';
import {
  applyRoundEvent,
  type RoundOptions,
  startRound,
} from '../../src/modules/trainers/round';
import { preparePassages } from '../../src/modules/trainers/scanning/passages';
import { LEVELS, TRAINER_IDS } from '../../src/modules/trainers/trainers';
import { readVerbalQuestions } from './verbalQuestions';

const ROUND_COUNT = 100;
const ANSWER_MS = 5000;

function measureRound(options: RoundOptions): number[] {
  const durationsMs: number[] = [];
  let round = startRound(options, 0);
  while (round.item) {
    const { item, lastEventMs } = round;
    const answer = getRightAnswer(item);
    const startMs = performance.now();
    round = applyRoundEvent(
      round,
      { type: 'answer', answer },
      lastEventMs + ANSWER_MS,
    );
    durationsMs.push(performance.now() - startMs);
  }
  // The last answer is late, and generates nothing.
  return durationsMs.slice(0, -1);
}

const questions = readVerbalQuestions();
const prepareStartMs = performance.now();
const passages = preparePassages(questions);
console.log(
  `Prepared ${passages.length} passages in ${Math.round(performance.now() - prepareStartMs)} ms`,
);

console.table(
  TRAINER_IDS.map(trainerId => {
    const generateItem = getItemGenerator(
      trainerId,
      INITIAL_TRAINER_RECORD,
      passages,
    );
    const durationsMs = range(ROUND_COUNT)
      .flatMap(seed =>
        measureRound({
          trainerId,
          generateItem,
          level: LEVELS[seed % LEVELS.length],
          seed,
        }),
      )
      .sort((a, b) => a - b);
    const getQuantile = (fraction: number) =>
      roundNumber(durationsMs[Math.ceil(fraction * durationsMs.length) - 1], 2);
    return {
      trainerId,
      medianMs: getQuantile(0.5),
      p99Ms: getQuantile(0.99),
      maxMs: getQuantile(1),
    };
  }),
);
