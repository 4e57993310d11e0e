import { range } from 'es-toolkit';
import { formatList } from '../../../utils/format';
import type { Forms } from '../forms';
import { formatMinutes, formatMoney, formatText } from '../quantities';
import { sampleDistinct, sampleItem, sampleNumber } from '../random';
import {
  type Chain,
  createUnit,
  describeOrder,
  POUNDS,
  sampleOrder,
} from './chains';
import type { Step } from './keys';

function listSumSteps(values: number[]): Step[] {
  return values.flatMap((value): Step[] => ['+', value]).slice(1);
}

export const ARITHMETIC_CHAINS: Forms<Chain> = {
  product: {
    levels: [1],
    create(rng) {
      const [line] = sampleOrder(rng, 1);
      return {
        stem: `What is the cost of ${describeOrder([line])}?`,
        unit: POUNDS,
        steps: [line.count, '×', line.price, '='],
        tip: 'Multiply the number by the price.',
      };
    },
  },
  equalShare: {
    levels: [1],
    create(rng) {
      const count = sampleItem(rng, [6, 7, 8, 9, 12, 14, 15, 16]);
      const bill = (count * sampleNumber(rng, 1205, 4895, 5)) / 100;
      return {
        stem: `A bill of ${formatMoney(bill)} is shared equally by ${count} people. What does each pay?`,
        unit: POUNDS,
        steps: [bill, '÷', count, '='],
        tip: 'Divide the bill by the number of people.',
      };
    },
  },
  total: {
    levels: [1],
    create(rng) {
      const fares = range(3).map(() => sampleNumber(rng, 4.1, 39.9, 0.05));
      return {
        stem: `Three train tickets cost ${formatList(fares.map(formatMoney))}. What is the total?`,
        unit: POUNDS,
        steps: [...listSumSteps(fares), '='],
        tip: 'Each + shows the running total, so press = only at the end.',
      };
    },
  },
  currency: {
    levels: [1],
    create(rng) {
      const pounds = sampleNumber(rng, 115, 985, 5);
      const rate = sampleNumber(rng, 1.11, 1.29, 0.01);
      const currency = sampleItem(rng, ['euros', 'dollars', 'francs']);
      return {
        stem: `£1 buys ${rate.toFixed(2)} ${currency}. How many ${currency} does £${pounds} buy?`,
        unit: createUnit(
          currency,
          value => `${formatMoney(value).slice(1)} ${currency}`,
        ),
        steps: [pounds, '×', rate, '='],
        tip: 'From pounds, multiply by the rate.',
      };
    },
  },
  wages: {
    levels: [1, 2],
    create(rng, level) {
      const hours = sampleDistinct(level + 1, () =>
        sampleNumber(rng, 4, 11, 0.5),
      );
      const hourlyRate = sampleNumber(rng, 12.3, 19.9, 0.02);
      return {
        stem: `What is the pay for shifts of ${formatList(hours.map(String))} hours at ${formatMoney(hourlyRate)} an hour?`,
        unit: POUNDS,
        steps: [...listSumSteps(hours), '×', hourlyRate, '='],
        tip: 'The calculator works left to right, so add the hours and multiply once.',
      };
    },
  },
  fixedCharge: {
    levels: [1, 2],
    create(rng) {
      const fee = sampleNumber(rng, 15, 65);
      const rate = sampleNumber(rng, 12.5, 44.5, 0.25);
      const dayCount = sampleNumber(rng, 3, 19);
      const hired = sampleItem(rng, [
        'a van',
        'a generator',
        'a piano',
        'a trailer',
      ]);
      return {
        stem: `Hiring ${hired} costs £${fee}, plus ${formatMoney(rate)} a day. What do ${dayCount} days cost?`,
        unit: POUNDS,
        steps: [rate, '×', dayCount, '+', fee, '='],
        tip: 'The calculator works left to right, so multiply first and add the fee last.',
      };
    },
  },
  mean: {
    levels: [2, 3],
    create(rng, level) {
      const weights = sampleDistinct(level + 2, () =>
        sampleNumber(rng, 2.1, 24.9, 0.1),
      );
      const things = sampleItem(rng, ['Parcels', 'Suitcases', 'Crates']);
      return {
        stem: `${things} weigh ${formatList(weights.map(String))} kg. What is their mean weight?`,
        unit: createUnit('kg'),
        steps: [...listSumSteps(weights), '÷', weights.length, '='],
        tip: '÷ finishes the total, so go straight on to divide.',
      };
    },
  },
  proportion: {
    levels: [2],
    create(rng) {
      const [length, newLength] = sampleDistinct(2, () =>
        sampleNumber(rng, 6, 29),
      );
      const cost = (length * sampleNumber(rng, 135, 895, 5)) / 100;
      const material = sampleItem(rng, ['cable', 'fabric', 'rope', 'hose']);
      return {
        stem: `${length} m of ${material} costs ${formatMoney(cost)}. What does ${newLength} m cost at that rate?`,
        unit: POUNDS,
        steps: [cost, '÷', length, '×', newLength, '='],
        tip: 'Divide for one metre and go straight on to multiply, without retyping.',
      };
    },
  },
  squarePerimeter: {
    levels: [2, 3],
    create(rng) {
      const area = sampleNumber(rng, 13.5, 64, 0.5) ** 2;
      return {
        stem: formatText`A square plot has an area of ${area} m². What is its perimeter?`,
        unit: createUnit('metres'),
        steps: [area, '√', '×', 4, '='],
        tip: '√ comes after its number, and gives the side at once.',
      };
    },
  },
  remainingBudget: {
    levels: [3],
    create(rng) {
      const [line] = sampleOrder(rng, 1);
      const budget = sampleNumber(rng, 500, 950, 25);
      return {
        stem: `What is left of £${budget} after buying ${describeOrder([line])}?`,
        unit: POUNDS,
        steps: [line.count, '×', line.price, '−', budget, '='],
        tip: 'Subtract the other way round and ignore the minus sign. It saves retyping the cost.',
      };
    },
  },
  speed: {
    levels: [3, 4],
    create(rng, level) {
      const minutes =
        level === 3 ? sampleNumber(rng, 21, 57) : sampleNumber(rng, 65, 115);
      const distance = Math.round(minutes * sampleNumber(rng, 1.1, 2.4, 0.01));
      return {
        stem: `A train covers ${distance} km in ${formatMinutes(minutes)}. What is its average speed?`,
        unit: createUnit('km/h'),
        steps: [distance, '×', 60, '÷', minutes, '='],
        tip: `Keep the time as ${minutes} minutes, and multiply the distance by 60. That leaves no decimal hours to retype.`,
      };
    },
  },
  fuelCost: {
    levels: [4],
    create(rng) {
      const consumption = sampleNumber(rng, 4.6, 8.9, 0.1);
      const distance = sampleNumber(rng, 125, 865, 5);
      const price = sampleNumber(rng, 1.32, 1.69, 0.01);
      return {
        stem: `A car uses ${consumption} litres per 100 km. At ${formatMoney(price)} a litre, what does fuel for ${distance} km cost?`,
        unit: POUNDS,
        steps: [consumption, '×', distance / 100, '×', price, '='],
        tip: `Divide by 100 in your head: ${distance} km is ${distance / 100} lots of 100 km.`,
      };
    },
  },
};
