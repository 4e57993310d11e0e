import { difference, takeRight, uniq } from 'es-toolkit';
import * as v from 'valibot';
import { countSchema } from '../../utils/schemas';
import { timestampSchema, toTimestamp } from '../../utils/time';
import type { Round } from './round';
import { type RoundScore, scoreRound } from './score';
import { type Level, LEVELS, shiftLevel, TRAINERS } from './trainers';

export const MAX_STORED_ROUNDS = 50;
/** Exceeds the passages in the bank, retired ones included. A dropped id counts as never scanned. */
export const MAX_STORED_PASSAGES = 400;

const levelSchema = v.picklist(LEVELS);

const roundSummarySchema = v.object({
  endedAt: timestampSchema,
  level: levelSchema,
  score: v.pipe(v.number(), v.finite(), v.minValue(0)),
  rightCount: countSchema,
  missCount: countSchema,
});

/** All that is stored for one trainer. */
export const trainerRecordSchema = v.object({
  /** The level at which the next round starts. */
  level: levelSchema,
  /** The personal best of each level that has one. */
  bestRounds: v.pipe(v.array(roundSummarySchema), v.maxLength(LEVELS.length)),
  /** Oldest first. */
  recentRounds: v.pipe(
    v.array(roundSummarySchema),
    v.maxLength(MAX_STORED_ROUNDS),
  ),
  /** Scanned longest ago first. Empty for every trainer but scanning. */
  scannedPassageIds: v.pipe(
    v.array(v.string()),
    v.maxLength(MAX_STORED_PASSAGES),
  ),
});

export type TrainerRecord = v.InferOutput<typeof trainerRecordSchema>;

export const INITIAL_TRAINER_RECORD: TrainerRecord = {
  level: 1,
  bestRounds: [],
  recentRounds: [],
  scannedPassageIds: [],
};

export function getBestScore(
  record: TrainerRecord,
  level: Level,
): number | null {
  return record.bestRounds.find(best => best.level === level)?.score ?? null;
}

/** False for a round that says nothing about the user's speed. */
export function isRecordable({ verdict, accuracy }: RoundScore): boolean {
  return accuracy !== null && verdict !== 'rushed' && verdict !== 'unfinished';
}

function getNextLevel(
  { trainerId, startLevel }: Round,
  { verdict, score }: RoundScore,
): Level {
  const promotionScore =
    TRAINERS[trainerId].promotionScores[startLevel] ?? Infinity;
  if (verdict === 'qualified' && score >= promotionScore) {
    return shiftLevel(startLevel, 1);
  }
  return verdict === 'inaccurate' && score === 0
    ? shiftLevel(startLevel, -1)
    : startLevel;
}

function addScannedPassages(passageIds: string[], round: Round): string[] {
  const roundPassageIds = uniq(
    round.attempts.flatMap(({ item }) =>
      item.kind === 'sentence' ? item.passageId : [],
    ),
  );
  return takeRight(
    [...difference(passageIds, roundPassageIds), ...roundPassageIds],
    MAX_STORED_PASSAGES,
  );
}

export function addRound(
  record: TrainerRecord,
  round: Round,
  endedEpochMs: number,
): TrainerRecord {
  const roundScore = scoreRound(round);
  const scannedPassageIds = addScannedPassages(record.scannedPassageIds, round);
  if (!isRecordable(roundScore)) {
    return { ...record, scannedPassageIds };
  }
  const { score, rightCount, missCount, verdict } = roundScore;
  const level = round.startLevel;
  const summary = {
    endedAt: toTimestamp(endedEpochMs),
    level,
    score,
    rightCount,
    missCount,
  };
  const isNewBest =
    verdict === 'qualified' && score > (getBestScore(record, level) ?? 0);
  return {
    level: getNextLevel(round, roundScore),
    bestRounds: isNewBest
      ? [...record.bestRounds.filter(best => best.level !== level), summary]
      : record.bestRounds,
    recentRounds: takeRight(
      [...record.recentRounds, summary],
      MAX_STORED_ROUNDS,
    ),
    scannedPassageIds,
  };
}
