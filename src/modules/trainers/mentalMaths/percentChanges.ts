import type { ChoiceDraft } from '../choices';
import type { Forms } from '../forms';
import { formatMoney, formatPercentage, formatText } from '../quantities';
import { sampleItem, sampleNumber } from '../random';
import { crossMistakes } from './mistakes';
import {
  explainPercentOf,
  explainShare,
  explainWhole,
  getBasePercent,
  sampleAmount,
  sampleShare,
} from './percentWorking';

const DIRECTIONS = [
  { sign: 1, operator: '+', verb: 'rises', noun: 'increase' },
  { sign: -1, operator: '−', verb: 'falls', noun: 'decrease' },
];
const CHARGES = ['fee', 'price', 'bill', 'budget'];
const PERCENTS_BY_LEVEL = [
  [10, 20, 25],
  [5, 15, 30, 40],
  [4, 6, 12.5, 35, 45],
];

function applyChange(amount: number, signedPercent: number): number {
  return (amount * (100 + signedPercent)) / 100;
}

export const PERCENT_CHANGE_FORMS: Forms<ChoiceDraft> = {
  changedAmount: {
    levels: [1, 2, 3],
    create(rng, level) {
      const { sign, operator, verb } = sampleItem(rng, DIRECTIONS);
      const percent = sampleItem(rng, PERCENTS_BY_LEVEL[level - 1]);
      const amount = sampleAmount(rng, percent, level);
      const difference = (amount * percent) / 100;
      return {
        stem: `A ${sampleItem(rng, CHARGES)} of ${formatMoney(amount)} ${verb} by ${percent}%. What is it now?`,
        explanation: formatText`${explainPercentOf(percent, amount)} Then ${amount} ${operator} ${difference} = ${amount + sign * difference}.`,
        format: formatMoney,
        candidateSets: crossMistakes({
          operand: difference,
          slipSize: difference > 20 ? 10 : 2,
          method: change => amount + sign * change,
          wrongMethods: {
            'That changes it in the wrong direction.': change =>
              amount - sign * change,
            [`That changes it by ${formatMoney(percent)}, not by ${percent}%.`]:
              change => amount + sign * (change - difference + percent),
          },
        }),
      };
    },
  },
  percentChange: {
    levels: [2, 3, 4, 5],
    create(rng, level) {
      const { sign, noun } = sampleItem(rng, DIRECTIONS);
      const share = sampleShare(rng, level);
      const before = share.whole;
      const measure = sampleItem(rng, [
        'Bookings',
        'Orders',
        'Referrals',
        'Complaints',
        'Entries',
      ]);
      return {
        stem: formatText`${measure} went from ${before} to ${before + sign * share.part}. What is the percentage ${noun}?`,
        explanation: formatText`The change is ${share.part}. Compare it with the original: ${explainShare(share)}`,
        format: formatPercentage,
        candidateSets: crossMistakes({
          operand: share.part,
          slipSize: share.base,
          method: change => (100 * change) / before,
          wrongMethods: {
            'That divides by the new value, not the original.': change =>
              (100 * change) / (before + sign * change),
            'That is the new value as a percentage of the original.': change =>
              100 + (100 * sign * change) / before,
            'That is the change itself, not a percentage.': change => change,
          },
        }).filter(candidates =>
          candidates.every(({ value }) => value < (sign > 0 ? 200 : 100)),
        ),
      };
    },
  },
  originalAmount: {
    levels: [4, 5],
    create(rng, level) {
      const { sign, verb } = sampleItem(rng, DIRECTIONS);
      const percent = sampleItem(
        rng,
        level === 4 ? [10, 20, 25] : [15, 30, 35, 40],
      );
      const newPercent = 100 + sign * percent;
      const step = 100 / getBasePercent(percent);
      const price = applyChange(
        step * sampleNumber(rng, 6, 24),
        sign * percent,
      );
      return {
        stem: `A ${sampleItem(rng, CHARGES)} ${verb} by ${percent}% to ${formatMoney(price)}. What was it before?`,
        explanation: `${formatMoney(price)} is ${newPercent}% of the original. ${explainWhole(price, newPercent)}`,
        format: formatMoney,
        candidateSets: crossMistakes({
          operand: price,
          slipSize: applyChange(step, sign * percent),
          method: amount => (100 * amount) / newPercent,
          wrongMethods: {
            [`That uses ${percent}% of the new amount. The change was ${percent}% of the original.`]:
              amount => applyChange(amount, -sign * percent),
            [`That divides by ${100 - sign * percent}%, not by ${newPercent}%.`]:
              amount => (100 * amount) / (100 - sign * percent),
          },
        }),
      };
    },
  },
  riseThenFall: {
    levels: [4, 5],
    create(rng, level) {
      const amount = sampleNumber(rng, 200, level === 4 ? 600 : 1200, 100);
      const rise = sampleNumber(rng, 10, 50, 10);
      const fall = sampleNumber(rng, 10, 40, 10);
      const peak = applyChange(amount, rise);
      return {
        stem: `A ${sampleItem(rng, CHARGES)} of ${formatMoney(amount)} rises by ${rise}%, then falls by ${fall}%. What is it now?`,
        explanation: formatText`The rise gives ${amount} + ${peak - amount} = ${peak}. The fall is ${fall}% of that: ${peak} − ${(peak * fall) / 100} = ${applyChange(peak, -fall)}.`,
        format: formatMoney,
        candidateSets: crossMistakes({
          operand: peak,
          slipSize: amount / 10,
          method: raised => applyChange(raised, -fall),
          wrongMethods: {
            [`That takes off ${fall}% of the original, not of the raised amount.`]:
              raised => raised - (amount * fall) / 100,
            'That leaves out the rise.': raised =>
              applyChange(raised - (peak - amount), -fall),
          },
        }),
      };
    },
  },
  combinedChange: {
    levels: [5],
    create(rng) {
      const { sign, verb, noun } = sampleItem(rng, DIRECTIONS);
      const first = sampleItem(rng, [10, 20, 30, 40]);
      const step = first % 20 === 0 ? 5 : 10;
      const second = sampleNumber(rng, 10, 40, step);
      const middle = 100 + sign * first;
      const secondChange = (middle * second) / 100;
      return {
        stem: `A ${sampleItem(rng, CHARGES)} ${verb} by ${first}%, then ${verb} by ${second}%. What is the overall percentage ${noun}?`,
        explanation: `Start from 100, which becomes ${middle}. ${second}% of ${middle} is ${secondChange}, so the whole change is ${first} + ${secondChange} = ${first + secondChange}.`,
        format: formatPercentage,
        candidateSets: crossMistakes({
          operand: second,
          slipSize: step,
          method: percent => first + (middle * percent) / 100,
          wrongMethods: {
            'That adds the percentages, but the second is of a different amount.':
              percent => first + percent,
          },
        }),
      };
    },
  },
};
