import { range } from 'es-toolkit';
import type { Forms } from '../forms';
import { formatMoney, formatText } from '../quantities';
import {
  type Rng,
  sampleBoolean,
  sampleDistinct,
  sampleItem,
  sampleNumber,
} from '../random';
import { type Chain, PERCENT, POUNDS } from './chains';
import type { Step } from './keys';

const CHARGES = [
  'An air fare',
  'A monthly rent',
  'A fee',
  'An insurance bill',
  'A price',
];

function samplePercent(rng: Rng): number {
  return sampleItem(
    rng,
    [4, 6, 7, 8, 9, 12, 13, 14, 16, 17, 18, 22, 23, 24, 27, 35],
  );
}

export const PERCENT_CHAINS: Forms<Chain> = {
  percentOf: {
    levels: [1],
    create(rng) {
      const amount = sampleNumber(rng, 135, 4985, 5);
      const percent = samplePercent(rng);
      return {
        stem: `What is ${percent}% of ${formatMoney(amount)}?`,
        unit: POUNDS,
        steps: [amount, '×', percent, '%'],
        tip: '% divides by 100 and finishes the calculation, so it needs no =.',
      };
    },
  },
  changedAmount: {
    levels: [2],
    create(rng) {
      const amount = sampleNumber(rng, 315, 985);
      const percent = samplePercent(rng);
      const isRise = sampleBoolean(rng);
      const operator = isRise ? '+' : '−';
      return {
        stem: `${sampleItem(rng, CHARGES)} of £${amount} ${isRise ? 'rises' : 'falls'} by ${percent}%. What is it now?`,
        unit: POUNDS,
        steps: [amount, operator, percent, '%'],
        tip: `The keys ${operator} ${percent} % make the whole change in one step. It is the same as multiplying by ${(isRise ? 100 + percent : 100 - percent) / 100}.`,
      };
    },
  },
  percentShare: {
    levels: [2],
    create(rng) {
      const whole = sampleNumber(rng, 420, 1980, 5);
      const part = sampleNumber(rng, 37, whole / 4);
      const outcome = sampleItem(rng, [
        'applicants were interviewed',
        'appointments were missed',
        'seats were empty',
        'samples were retested',
      ]);
      return {
        stem: formatText`${part} of ${whole} ${outcome}. What percentage is that?`,
        unit: PERCENT,
        steps: [part, '÷', whole, '%'],
        tip: 'End a division with % in place of =, and it multiplies by 100 for you.',
      };
    },
  },
  percentChange: {
    levels: [3, 4],
    create(rng, level) {
      const [before, after] = sampleDistinct(2, () =>
        level === 3
          ? sampleNumber(rng, 420, 790)
          : sampleNumber(rng, 2400, 4600, 5),
      );
      const measure = sampleItem(rng, [
        'Admissions',
        'Bookings',
        'Orders',
        'Referrals',
      ]);
      const isRise = after > before;
      return {
        stem: formatText`${measure} went from ${before} to ${after}. What is the percentage ${isRise ? 'increase' : 'decrease'}?`,
        unit: PERCENT,
        steps: [
          Math.max(before, after),
          '−',
          Math.min(before, after),
          '÷',
          before,
          '%',
        ],
        tip: 'Subtract, divide by the original and end with %, all in one chain.',
      };
    },
  },
  originalAmount: {
    levels: [3, 4],
    create(rng) {
      const percent = samplePercent(rng);
      const isRise = sampleBoolean(rng);
      const newPercent = isRise ? 100 + percent : 100 - percent;
      const price = (sampleNumber(rng, 45, 685, 5) * newPercent) / 100;
      return {
        stem: `After a ${isRise ? 'rise' : 'cut'} of ${percent}%, a price is ${formatMoney(price)}. What was it before?`,
        unit: POUNDS,
        steps: [price, '÷', newPercent, '%'],
        tip: `The new price is ${newPercent}% of the old one, so divide by ${newPercent}%. It is the same as dividing by ${newPercent / 100}.`,
      };
    },
  },
  successiveChanges: {
    levels: [4, 5],
    create(rng) {
      const amount = sampleNumber(rng, 425, 1975, 25);
      const [rise, fall] = sampleDistinct(2, () => samplePercent(rng));
      return {
        stem: `${sampleItem(rng, CHARGES)} of ${formatMoney(amount)} rises by ${rise}%, then falls by ${fall}%. What is it now?`,
        unit: POUNDS,
        steps: [amount, '+', rise, '%', '−', fall, '%'],
        tip: 'Each % works on the running result, so chain the two changes.',
      };
    },
  },
  compoundChange: {
    levels: [5],
    create(rng) {
      const amount = sampleNumber(rng, 1250, 6950, 50);
      const percent = sampleNumber(rng, 3, 9);
      const yearCount = sampleNumber(rng, 3, 4);
      const isGrowth = sampleBoolean(rng);
      const operator = isGrowth ? '+' : '−';
      return {
        stem: isGrowth
          ? `${formatMoney(amount)} earns ${percent}% compound interest a year. What is the balance after ${yearCount} years?`
          : `A machine worth ${formatMoney(amount)} loses ${percent}% of its remaining value each year. What is it worth after ${yearCount} years?`,
        unit: POUNDS,
        steps: [
          amount,
          ...range(yearCount).flatMap((): Step[] => [operator, percent, '%']),
        ],
        tip: `Key ${operator} ${percent} % once for each year.`,
      };
    },
  },
};
