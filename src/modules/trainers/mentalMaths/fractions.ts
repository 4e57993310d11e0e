import type { ChoiceDraft } from '../choices';
import type { Forms } from '../forms';
import {
  createUnitFormatter,
  formatMoney,
  formatPercentage,
  formatText,
  formatValue,
} from '../quantities';
import { type Rng, sampleItem, sampleItems, sampleNumber } from '../random';
import { crossMistakes } from './mistakes';

/** The numerators above 1 that leave a proper fraction in its lowest terms. */
const NUMERATORS_BY_DENOMINATOR: Record<number, number[]> = {
  3: [2],
  4: [3],
  5: [2, 3, 4],
  6: [5],
  7: [2, 3, 4, 5],
  8: [3, 5, 7],
  9: [2, 4, 5, 7],
  12: [5, 7],
  20: [3, 7, 9, 11, 13, 17],
  25: [4, 6, 7, 8, 9, 11, 14, 16, 17, 18, 21],
  40: [7, 9, 11, 13, 17, 23, 27, 31],
};

function sampleFraction(rng: Rng, denominators: number[]) {
  const denominator = sampleItem(rng, denominators);
  const numerator = sampleItem(rng, NUMERATORS_BY_DENOMINATOR[denominator]);
  return { numerator, denominator, fraction: `${numerator}/${denominator}` };
}

export const FRACTION_FORMS: Forms<ChoiceDraft> = {
  fractionOf: {
    levels: [1, 2],
    create(rng, level) {
      const { numerator, denominator, fraction } = sampleFraction(
        rng,
        level === 1 ? [3, 4, 5] : [6, 7, 8, 9, 12],
      );
      const onePart = sampleNumber(rng, 6, 16);
      const amount = onePart * denominator;
      return {
        stem: sampleItem(rng, [
          `What is ${fraction} of ${amount}?`,
          `${fraction} of ${amount} beds are occupied. How many is that?`,
          `${fraction} of ${amount} seats are booked. How many is that?`,
        ]),
        explanation: `Divide first: ${amount} ÷ ${denominator} = ${onePart}, then ${onePart} × ${numerator} = ${onePart * numerator}.`,
        format: formatValue,
        candidateSets: crossMistakes({
          operand: onePart,
          slipSize: 1,
          method: part => part * numerator,
          wrongMethods: {
            [`That is the other ${denominator - numerator}/${denominator}.`]:
              part => part * (denominator - numerator),
            'That uses the fraction upside down.': part =>
              (part * denominator ** 2) / numerator,
          },
        }),
      };
    },
  },
  fractionAsPercent: {
    levels: [1, 2, 3],
    create(rng, level) {
      const { numerator, denominator, fraction } = sampleFraction(
        rng,
        [[5, 20], [8, 25], [40]][level - 1],
      );
      const partPercent = 100 / denominator;
      return {
        stem: `What is ${fraction} as a percentage?`,
        explanation: `1/${denominator} is ${partPercent}%, so ${fraction} is ${partPercent} × ${numerator} = ${partPercent * numerator}%.`,
        format: formatPercentage,
        candidateSets: crossMistakes({
          operand: numerator,
          slipSize: 1,
          method: count => count * partPercent,
          wrongMethods: {
            [`That is the other ${denominator - numerator}/${denominator}.`]:
              count => 100 - count * partPercent,
          },
        }),
      };
    },
  },
  wholeFromFraction: {
    levels: [2, 3],
    create(rng, level) {
      const { numerator, denominator, fraction } = sampleFraction(
        rng,
        level === 2 ? [3, 4, 5] : [7, 8, 9, 12],
      );
      const onePart = sampleNumber(rng, 6, 18);
      const amount = onePart * numerator;
      return {
        stem: `A ${sampleItem(rng, ['tank', 'barrel', 'cistern'])} contains ${amount} litres and is ${fraction} full. How much does it hold when full?`,
        explanation: `1/${denominator} is ${amount} ÷ ${numerator} = ${onePart}, so the whole is ${onePart} × ${denominator} = ${onePart * denominator}.`,
        format: createUnitFormatter('litres'),
        candidateSets: crossMistakes({
          operand: onePart,
          slipSize: 1,
          method: part => part * denominator,
          wrongMethods: {
            'That is only the empty part.': part =>
              part * (denominator - numerator),
            [`That adds ${denominator - numerator}/${denominator} of ${amount} litres, not of the whole.`]:
              part => part * numerator * (2 - numerator / denominator),
          },
        }),
      };
    },
  },
  fractionOfRemainder: {
    levels: [4, 5],
    create(rng, level) {
      const [first, second] = sampleItems(
        rng,
        level === 4 ? [3, 4, 5] : [3, 4, 5, 6, 8],
        2,
      );
      const step = first * second * 5;
      const budget = step * sampleNumber(rng, 2, 9);
      const remainder = budget - budget / first;
      return {
        stem: `Of a budget of ${formatMoney(budget)}, 1/${first} goes on travel and 1/${second} of the rest on food. How much is left?`,
        explanation: formatText`After travel: ${budget} − ${budget / first} = ${remainder}. Food is 1/${second} of that: ${remainder} − ${remainder / second} = ${remainder - remainder / second}.`,
        format: formatMoney,
        candidateSets: crossMistakes({
          operand: budget,
          slipSize: step,
          method: whole => whole * (1 - 1 / first) * (1 - 1 / second),
          wrongMethods: {
            [`That takes 1/${second} of the whole budget, not of the rest.`]:
              whole => whole * (1 - 1 / first - 1 / second),
            'That leaves out the food.': whole => whole * (1 - 1 / first),
          },
        }).filter(candidates =>
          candidates.every(({ value }) => value < budget),
        ),
      };
    },
  },
};
