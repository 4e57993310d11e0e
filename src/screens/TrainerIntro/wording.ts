import { compact } from 'es-toolkit';
import type { Stat } from '../../components/organisms/trainers/HeroStats';
import { formatRoundLength, TRAINER_COPY } from '../../config/trainers';
import {
  getBestScore,
  type TrainerRecord,
} from '../../modules/trainers/record';
import type { ScanningCounts } from '../../modules/trainers/scanning/generator';
import { MIN_ACCURACY } from '../../modules/trainers/score';
import { type TrainerId, TRAINERS } from '../../modules/trainers/trainers';
import { formatCount, formatPercent } from '../../utils/format';

export function listIntroStats(
  trainerId: TrainerId,
  record: TrainerRecord,
): Stat[] {
  const { level } = record;
  const { roundSeconds, promotionScores } = TRAINERS[trainerId];
  const bestScore = getBestScore(record, level);
  const promotionScore = promotionScores[level];
  return compact([
    { value: formatRoundLength(roundSeconds), caption: 'on the clock' },
    bestScore && { value: `${bestScore}`, caption: 'your best score' },
    promotionScore && {
      value: `${promotionScore}`,
      caption: `score for level ${level + 1}`,
    },
  ]);
}

export function listRules(trainerId: TrainerId): string[] {
  const penalty = formatCount(TRAINERS[trainerId].missPenalty, 'right answer');
  return [
    TRAINER_COPY[trainerId].instruction,
    `A miss or a pass cancels ${penalty}, and stops the clock while you read why.`,
    `Your score is right answers a minute. A best or a new level needs at least ${formatPercent(MIN_ACCURACY)} right.`,
  ];
}

function describeUnscanned({
  passageCount,
  unscannedPassageCount,
}: ScanningCounts): string {
  if (unscannedPassageCount === 0) {
    return 'You have scanned them all, so they now repeat, and memory may lift your score.';
  }
  return unscannedPassageCount === passageCount
    ? 'After that, they repeat.'
    : `After ${unscannedPassageCount} more, they repeat.`;
}

export function describePassageSupply(counts: ScanningCounts): string {
  return counts.passageCount === 0
    ? 'There is no passage to scan yet. One is added when you have seen all of its Verbal Reasoning questions.'
    : `Passages are limited: this level has ${counts.passageCount}. ${describeUnscanned(counts)} None spoils a new question.`;
}
