import { compact, mean, round } from 'es-toolkit';
import type { Stat } from '../../components/organisms/trainers/HeroStats';
import { formatRoundLength } from '../../config/trainers';
import {
  getPromotionShortfall,
  type RoundResult,
  type Trend,
} from '../../modules/trainers/result';
import { MIN_ACCURACY } from '../../modules/trainers/score';
import { TRAINERS } from '../../modules/trainers/trainers';
import { formatCount, formatPercent } from '../../utils/format';

interface Advice {
  title: string;
  text: string;
}

const MIN_ACCURACY_TEXT = formatPercent(MIN_ACCURACY);
const TREND_COMPARISONS = {
  up: 'above',
  flat: 'about the same as',
  down: 'below',
};

/** Shows how the counts give the score. */
export function describeScore({
  trainerId,
  rightCount,
  missCount,
  netRightCount,
  elapsedSeconds,
}: RoundResult): string {
  const rightText = `${rightCount} right in ${formatRoundLength(elapsedSeconds)}`;
  const missText = formatCount(missCount, 'miss', 'misses');
  if (missCount === 0) {
    return `${rightText}.`;
  }
  if (rightCount === 0) {
    return `${rightText}, with ${missText}.`;
  }
  return netRightCount === 0
    ? `${rightText}, cancelled by ${missText}.`
    : `${rightText}, less ${missCount * TRAINERS[trainerId].missPenalty} for ${missText}.`;
}

export function listResultStats({
  accuracy,
  bestScore,
  level,
  promotionScore,
}: RoundResult): Stat[] {
  return compact([
    accuracy !== null && {
      value: formatPercent(accuracy),
      caption: 'accuracy',
    },
    {
      value: `${bestScore ?? 'None'}`,
      caption: `best at level ${level}`,
    },
    promotionScore && {
      value: `${promotionScore}`,
      caption: `needed for level ${level + 1}`,
    },
  ]);
}

function adviseQualified(result: RoundResult): Advice {
  const { level, nextLevel } = result;
  if (nextLevel > level) {
    return {
      title: `Up to level ${nextLevel}`,
      text: 'That was quick and accurate, so your next round is harder. Expect a lower score at first.',
    };
  }
  const shortfall = getPromotionShortfall(result);
  return shortfall === null
    ? {
        title: 'Accurate at the top level',
        text: 'Come back now and then to keep it up, and use the same habits in a timed drill.',
      }
    : {
        title: 'Accurate enough, so work on speed',
        text: `${formatCount(shortfall, 'more right answer')} would have taken you to level ${level + 1}.`,
      };
}

export function getAdvice(result: RoundResult): Advice {
  const { verdict, accuracy, level, nextLevel } = result;
  switch (verdict) {
    case 'qualified':
      return adviseQualified(result);
    case 'tooFewAnswers':
      return accuracy === null
        ? {
            title: 'Nothing was answered',
            text: 'This round is not recorded. If you are stuck, tap Pass to see the method.',
          }
        : {
            title: 'Too few answers for a best',
            text: 'A best needs enough right answers to rule out luck. Try for a few more next time.',
          };
    case 'inaccurate':
      return {
        title: 'Accuracy first',
        text: `${nextLevel < level ? `Your next round is at level ${nextLevel}.` : `A best needs at least ${MIN_ACCURACY_TEXT} right.`} Read your misses, and let speed wait until the method is sure.`,
      };
    case 'rushed':
      return {
        title: 'Too fast to be accurate',
        text: 'These answers look like guesses, so the round is not recorded. Work each one out, and speed will follow.',
      };
    case 'unfinished':
      return {
        title: 'Nothing was left to ask',
        text: 'The round ended before its clock did, so it is not recorded.',
      };
  }
}

export function describeTrend(
  { scores, direction }: Trend,
  bestScore: number | null,
): string {
  if (direction === null) {
    return 'A trend needs two rounds at one level.';
  }
  const earlierScores = scores.slice(0, -1);
  const baseline =
    earlierScores.length === 1
      ? `your previous one, which scored ${earlierScores[0]}`
      : `your previous ${earlierScores.length}, which averaged ${round(mean(earlierScores), 1)}`;
  const comparison = `This round was ${TREND_COMPARISONS[direction]} ${baseline}.`;
  const maxScore = Math.max(...scores);
  return bestScore !== null && maxScore > bestScore
    ? `${comparison} Your ${maxScore} had too many misses to be a best.`
    : comparison;
}
