import { meanBy, round as roundNumber, sum } from 'es-toolkit';
import type { TrainerItem } from './items';
import {
  type Attempt,
  countRightAnswers,
  getRemainingMs,
  type Round,
} from './round';
import { TRAINERS } from './trainers';

export const MIN_ACCURACY = 0.75;
/** Every accurate round that reaches a promotion score is within this. */
const MAX_LUCK_PROBABILITY = 0.002;
const MIN_ATTEMPT_COUNT = 3;
const RUSHED_ANSWER_MS = 3000;

/**
 * Only a "qualified" round can set a personal best or raise the level.
 * - "tooFewAnswers": there were too few to tell skill from luck.
 * - "inaccurate": accuracy was under `MIN_ACCURACY`.
 * - "rushed": inaccurate, and too fast for the items to have been read.
 * - "unfinished": the user left, or the items ran out, before the clock did.
 */
export type Verdict =
  'qualified' | 'tooFewAnswers' | 'inaccurate' | 'rushed' | 'unfinished';

export interface RoundScore {
  rightCount: number;
  missCount: number;
  /** `rightCount` less the penalty for the misses, and at least 0. */
  netRightCount: number;
  /** `netRightCount` a minute, to one decimal place. */
  score: number;
  /** Null if nothing was answered. */
  accuracy: number | null;
  verdict: Verdict;
}

function getGuessProbability(item: TrainerItem): number {
  switch (item.kind) {
    case 'calculator':
      return 0;
    case 'sentence':
      return 1 / item.paragraphs.flat().length;
    default:
      return 1 / item.options.length;
  }
}

/** Returns the probability that guessing gets at least `rightCount` of `attempts` right. */
function getLuckProbability(attempts: Attempt[], rightCount: number): number {
  let probabilityByCount = [1];
  for (const { item } of attempts) {
    const guessProbability = getGuessProbability(item);
    probabilityByCount = [...probabilityByCount, 0].map(
      (probability, count, previous) =>
        probability * (1 - guessProbability) +
        (previous[count - 1] ?? 0) * guessProbability,
    );
  }
  return sum(probabilityByCount.slice(rightCount));
}

function getVerdict(round: Round, rightCount: number): Verdict {
  const { attempts } = round;
  if (getRemainingMs(round) > 0) {
    return 'unfinished';
  }
  if (attempts.length < MIN_ATTEMPT_COUNT) {
    return 'tooFewAnswers';
  }
  if (rightCount / attempts.length < MIN_ACCURACY) {
    return meanBy(attempts, attempt => attempt.durationMs) < RUSHED_ANSWER_MS
      ? 'rushed'
      : 'inaccurate';
  }
  return getLuckProbability(attempts, rightCount) <= MAX_LUCK_PROBABILITY
    ? 'qualified'
    : 'tooFewAnswers';
}

export function scoreRound(round: Round): RoundScore {
  const { attempts, elapsedMs, trainerId } = round;
  const rightCount = countRightAnswers(round);
  const missCount = attempts.length - rightCount;
  const netRightCount = Math.max(
    0,
    rightCount - missCount * TRAINERS[trainerId].missPenalty,
  );
  return {
    rightCount,
    missCount,
    netRightCount,
    score:
      elapsedMs > 0 ? roundNumber((netRightCount * 60_000) / elapsedMs, 1) : 0,
    accuracy: attempts.length > 0 ? rightCount / attempts.length : null,
    verdict: getVerdict(round, rightCount),
  };
}
