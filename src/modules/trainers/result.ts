import { mean, takeRight } from 'es-toolkit';
import { findShortcut, type Shortcut } from './calculator/keys';
import {
  addRound,
  getBestScore,
  isRecordable,
  type TrainerRecord,
} from './record';
import type { Attempt, Round } from './round';
import { type RoundScore, scoreRound } from './score';
import { type Level, type TrainerId, TRAINERS } from './trainers';

const TREND_ROUND_COUNT = 8;
/** A smaller difference, in right answers a round, is noise. */
const MIN_TREND_ANSWERS = 2;

export interface Trend {
  /** The latest scores at one level, oldest first. */
  scores: number[];
  /** The last score against the mean of the others. Null without both. */
  direction: 'up' | 'flat' | 'down' | null;
}

export interface RoundResult extends RoundScore {
  trainerId: TrainerId;
  /** Time on the round's clock. */
  elapsedSeconds: number;
  level: Level;
  nextLevel: Level;
  /** The score that completes `level`. Null at the last level. */
  promotionScore: number | null;
  /** The personal best at `level`, this round included. */
  bestScore: number | null;
  isNewBest: boolean;
  /** Ends with this round. Null if the round was not recorded. */
  trend: Trend | null;
  misses: Attempt[];
  /** Right calculator answers that took more keys than they needed. */
  shortcuts: Shortcut[];
}

function getTrend(
  trainerId: TrainerId,
  record: TrainerRecord,
  level: Level,
): Trend {
  const scores = takeRight(
    record.recentRounds.filter(summary => summary.level === level),
    TREND_ROUND_COUNT,
  ).map(summary => summary.score);
  if (scores.length < 2) {
    return { scores, direction: null };
  }
  const scoreChange = scores[scores.length - 1] - mean(scores.slice(0, -1));
  const answerChange = (scoreChange * TRAINERS[trainerId].roundSeconds) / 60;
  if (Math.round(Math.abs(answerChange)) < MIN_TREND_ANSWERS) {
    return { scores, direction: 'flat' };
  }
  return { scores, direction: answerChange > 0 ? 'up' : 'down' };
}

/** Returns the further right answers that the promotion score needed. Null at the last level. */
export function getPromotionShortfall({
  promotionScore,
  elapsedSeconds,
  netRightCount,
}: RoundResult): number | null {
  return promotionScore === null
    ? null
    : Math.ceil((promotionScore * elapsedSeconds) / 60) - netRightCount;
}

/** Returns the record to store and the result to show. `round` need not have ended. */
export function finishRound(
  previousRecord: TrainerRecord,
  round: Round,
  endedEpochMs: number,
): { record: TrainerRecord; result: RoundResult } {
  const { trainerId, attempts, startLevel: level } = round;
  const record = addRound(previousRecord, round, endedEpochMs);
  const roundScore = scoreRound(round);
  const bestScore = getBestScore(record, level);
  return {
    record,
    result: {
      ...roundScore,
      trainerId,
      elapsedSeconds: round.elapsedMs / 1000,
      level,
      nextLevel: record.level,
      promotionScore: TRAINERS[trainerId].promotionScores[level] ?? null,
      bestScore,
      isNewBest: bestScore !== getBestScore(previousRecord, level),
      trend: isRecordable(roundScore)
        ? getTrend(trainerId, record, level)
        : null,
      misses: attempts.filter(attempt => !attempt.isCorrect),
      shortcuts: attempts.flatMap(
        ({ item, answer }) => findShortcut(item, answer) ?? [],
      ),
    },
  };
}
