import { type ChoiceDraft, listSequences } from '../choices';
import type { Forms } from '../forms';
import {
  formatMoney,
  formatPercentage,
  formatText,
  type Formatter,
  formatValue,
} from '../quantities';
import { type Rng, sampleItem, sampleNumber } from '../random';
import type { Level } from '../trainers';

/** The ratio of each option to the one before it. */
const SPACING_BY_LEVEL = { 1: 1.4, 2: 1.35, 3: 1.3, 4: 1.25, 5: 1.2 };

interface Estimate {
  subject: string;
  exactValue: number;
  /** The calculation in round numbers, and its result. */
  working: string;
  roughValue: number;
  format: Formatter;
}

function roundToFigures(value: number, figureCount: number): number {
  return Number(value.toPrecision(figureCount));
}

/** Returns a number of three significant figures, 1% to 3% from `roundValue`. */
function sampleNear(rng: Rng, roundValue: number): number {
  const offset =
    sampleItem(rng, [-1, 1]) * sampleNumber(rng, 0.01, 0.03, 0.001);
  return roundToFigures(roundValue * (1 + offset), 3);
}

function createDraft(rng: Rng, level: Level, estimate: Estimate): ChoiceDraft {
  const { subject, exactValue, working, roughValue, format } = estimate;
  // The offset keeps the right option from being the roundest one.
  const centre = exactValue * sampleNumber(rng, 0.95, 1.05, 0.005);
  const getOption = (step: number) =>
    roundToFigures(centre * SPACING_BY_LEVEL[level] ** step, 2);
  const isClearlyNearest = (value: number) =>
    [-1, 1].every(
      step =>
        Math.abs(getOption(step) - value) > 2 * Math.abs(getOption(0) - value),
    );
  return {
    id: working,
    stem: `Which is nearest to ${subject}?`,
    explanation: formatText`Use easy numbers nearby: ${working} = ${roughValue}. The nearest option is ${format(getOption(0))}.`,
    format,
    candidateSets: [exactValue, roughValue].every(isClearlyNearest)
      ? listSequences(step => ({ value: getOption(step) }))
      : [],
  };
}

export const ESTIMATE_FORMS: Forms<ChoiceDraft> = {
  estimatedProduct: {
    levels: [1, 2, 3],
    create(rng, level) {
      const roundCount = sampleNumber(rng, 200, 900, 100);
      const roundPrice = sampleNumber(rng, 3, 9) * (level === 1 ? 1 : 10);
      const count = sampleNear(rng, roundCount);
      const price = sampleNear(rng, roundPrice);
      const goods = sampleItem(
        rng,
        level === 1
          ? ['tickets', 'meals', 'books']
          : ['chairs', 'jackets', 'tyres'],
      );
      return createDraft(rng, level, {
        subject: `the cost of ${count} ${goods} at ${formatMoney(price)} each`,
        exactValue: count * price,
        working: `${roundCount} × ${roundPrice}`,
        roughValue: roundCount * roundPrice,
        format: formatMoney,
      });
    },
  },
  estimatedQuotient: {
    levels: [2, 3, 4],
    create(rng, level) {
      const roundDivisor = sampleNumber(rng, 20, 90, 10);
      const roughValue = sampleNumber(rng, 30, 90, 10) * (level === 4 ? 10 : 1);
      const dividend = sampleNear(rng, roundDivisor * roughValue);
      const divisor = sampleNear(rng, roundDivisor);
      return createDraft(rng, level, {
        subject: formatText`${dividend} ÷ ${divisor}`,
        exactValue: dividend / divisor,
        working: formatText`${roundDivisor * roughValue} ÷ ${roundDivisor}`,
        roughValue,
        format: formatValue,
      });
    },
  },
  estimatedPercentOf: {
    levels: [1, 3, 4],
    create(rng, level) {
      const denominator = sampleItem(rng, level === 1 ? [4, 5, 10] : [3, 6, 8]);

      const roundAmount = denominator * sampleNumber(rng, 200, 900, 100);
      const percent = sampleNear(rng, 100 / denominator);
      const amount = sampleNear(rng, roundAmount);
      return createDraft(rng, level, {
        subject: formatText`${percent}% of ${amount}`,
        exactValue: (amount * percent) / 100,
        working: formatText`${percent}% is about 1/${denominator}, and ${roundAmount} ÷ ${denominator}`,
        roughValue: roundAmount / denominator,
        format: formatValue,
      });
    },
  },
  estimatedShare: {
    levels: [4, 5],
    create(rng, level) {
      const onePercent = sampleNumber(rng, 30, 90, 10);
      const roughValue = sampleItem(rng, [15, 20, 25, 30, 40]);
      const part = sampleNear(rng, onePercent * roughValue);
      const whole = sampleNear(rng, onePercent * 100);
      return createDraft(rng, level, {
        subject: formatText`${part} as a percentage of ${whole}`,
        exactValue: (100 * part) / whole,
        working: formatText`1% is about ${onePercent}, and ${onePercent * roughValue} ÷ ${onePercent}`,
        roughValue,
        format: formatPercentage,
      });
    },
  },
  estimatedChain: {
    levels: [5],
    create(rng, level) {
      const roundDivisor = sampleNumber(rng, 20, 80, 10);
      const roundFirst = roundDivisor * sampleNumber(rng, 3, 9);
      const roundSecond = sampleNumber(rng, 200, 900, 100);
      const [first, second, divisor] = [
        roundFirst,
        roundSecond,
        roundDivisor,
      ].map(value => sampleNear(rng, value));
      return createDraft(rng, level, {
        subject: formatText`${first} × ${second} ÷ ${divisor}`,
        exactValue: (first * second) / divisor,
        working: `${roundFirst} ÷ ${roundDivisor} × ${roundSecond}`,
        roughValue: (roundFirst / roundDivisor) * roundSecond,
        format: formatValue,
      });
    },
  },
};
