import { sum } from 'es-toolkit';
import type { Forms } from '../forms';
import { formatMoney, formatText, normaliseValue } from '../quantities';
import {
  sampleDistinct,
  sampleIndex,
  sampleItem,
  sampleNumber,
} from '../random';
import {
  type Chain,
  createUnit,
  describeOrder,
  type OrderLine,
  PERCENT,
  POUNDS,
  sampleOrder,
} from './chains';
import type { Step } from './keys';

/** Includes "=", because it is unconfirmed that the real test's memory keys complete an operation. */
function listProductSteps(
  first: number,
  second: number,
  memoryKey: 'M+' | 'M−',
): Step[] {
  return [first, '×', second, '=', memoryKey];
}

function listOrderSteps(lines: OrderLine[]): Step[] {
  return [
    ...lines.flatMap(({ count, price }) =>
      listProductSteps(count, price, 'M+'),
    ),
    'MRC',
  ];
}

export const MEMORY_CHAINS: Forms<Chain> = {
  orderTotal: {
    levels: [3, 4],
    create(rng, level) {
      const lines = sampleOrder(rng, level - 1);
      return {
        stem: `What is the total cost of ${describeOrder(lines)}?`,
        unit: POUNDS,
        steps: listOrderSteps(lines),
        tip: 'Finish each cost with =, and add it to the memory with M+. MRC shows the total, with no = after it.',
      };
    },
  },
  planDifference: {
    levels: [3, 4],
    create(rng) {
      const longCount = sampleItem(rng, [24, 30, 36]);
      const shortCount = sampleItem(rng, [9, 12, 18]);
      const shortPayment = sampleNumber(rng, 31.25, 68.75, 0.25);
      const longPayment = normaliseValue(
        Math.ceil((shortCount * shortPayment) / longCount) +
          sampleNumber(rng, 1.05, 3.95, 0.1),
      );
      return {
        stem: `How much more do ${longCount} payments of ${formatMoney(longPayment)} cost than ${shortCount} payments of ${formatMoney(shortPayment)}?`,
        unit: POUNDS,
        steps: [
          ...listProductSteps(longCount, longPayment, 'M+'),
          ...listProductSteps(shortCount, shortPayment, 'M−'),
          'MRC',
        ],
        tip: 'M+ stores the first total, M− takes the second from it, and MRC shows what is left.',
      };
    },
  },
  shareOfTotal: {
    levels: [4, 5],
    create(rng) {
      const counts = sampleDistinct(3, () => sampleNumber(rng, 115, 895));
      const index = sampleIndex(rng, counts);
      const [first, second, third] = counts;
      return {
        stem: `Clinics A, B and C saw ${first}, ${second} and ${third} patients. What percentage of the total did ${'ABC'[index]} see?`,
        unit: PERCENT,
        steps: [
          first,
          '+',
          second,
          '+',
          third,
          '=',
          'M+',
          counts[index],
          '÷',
          'MRC',
          '%',
        ],
        tip: formatText`Store the total with M+, then divide by MRC instead of retyping ${sum(counts)}.`,
      };
    },
  },
  costPerArea: {
    levels: [3, 4],
    create(rng) {
      const length = sampleNumber(rng, 5.2, 8.8, 0.2);
      const width = sampleNumber(rng, 3.1, 4.9, 0.2);
      const cost = normaliseValue(
        length * width * sampleNumber(rng, 14, 48, 0.5),
      );
      return {
        stem: `Flooring a room ${length} m by ${width} m costs ${formatMoney(cost)}. What is the cost per square metre?`,
        unit: POUNDS,
        steps: [cost, '÷', length, '÷', width, '='],
        tip: 'To divide by a product, divide by each number in turn. It needs no memory.',
      };
    },
  },
  discountedOrder: {
    levels: [5],
    create(rng) {
      const lines = sampleOrder(rng, 2);
      const percent = sampleItem(rng, [8, 12, 15, 16, 24, 35]);
      return {
        stem: `What do ${describeOrder(lines)} cost with ${percent}% off the whole order?`,
        unit: POUNDS,
        steps: [...listOrderSteps(lines), '−', percent, '%'],
        tip: 'Total the order with M+, recall it with MRC, then take off the percentage.',
      };
    },
  },
  diagonal: {
    levels: [5],
    create(rng) {
      const length = sampleNumber(rng, 52, 98);
      const width = sampleNumber(rng, 21, 49);
      return {
        stem: `A rectangular field is ${length} m by ${width} m. How long is its diagonal?`,
        unit: createUnit('metres'),
        steps: [
          ...listProductSteps(length, length, 'M+'),
          ...listProductSteps(width, width, 'M+'),
          'MRC',
          '√',
        ],
        tip: 'Use Pythagoras. Add each side’s square to the memory with M+, then take the root of MRC.',
      };
    },
  },
  energyBill: {
    levels: [5],
    create(rng) {
      const unitCount = sampleNumber(rng, 215, 895);
      const unitPence = sampleNumber(rng, 21, 34);
      const dayCount = sampleItem(rng, [28, 31, 61, 91, 92]);
      const dayPence = sampleNumber(rng, 41, 63);
      return {
        stem: `Electricity costs ${unitPence}p a unit, plus ${dayPence}p a day. What is the bill for ${unitCount} units over ${dayCount} days?`,
        unit: POUNDS,
        steps: [
          ...listProductSteps(unitCount, unitPence / 100, 'M+'),
          ...listProductSteps(dayCount, dayPence / 100, 'M+'),
          'MRC',
        ],
        tip: 'Key the pence as pounds, so that the total in the memory needs no converting.',
      };
    },
  },
  taxBands: {
    levels: [5],
    create(rng) {
      const limit = sampleNumber(rng, 12500, 28500, 500);
      const income = limit + sampleNumber(rng, 4150, 29950, 100);
      const lowRate = sampleItem(rng, [8, 12, 14, 16, 19]);
      const highRate = sampleItem(rng, [27, 32, 35, 38, 42]);
      return {
        stem: `Tax is ${lowRate}% on the first ${formatMoney(limit)} and ${highRate}% on the rest. What is the tax on ${formatMoney(income)}?`,
        unit: POUNDS,
        // prettier-ignore
        steps: [...listProductSteps(limit / 100, lowRate, 'M+'), income, '−', limit, '×', highRate, '%', 'M+', 'MRC'],
        tip: `Add each band to the memory with M+. In the first band, 1% is ${formatMoney(limit / 100)}.`,
      };
    },
  },
  weightedMean: {
    levels: [5],
    create(rng) {
      const [firstCount, secondCount] = sampleDistinct(2, () =>
        sampleNumber(rng, 12, 38),
      );
      const [firstMean, secondMean] = sampleDistinct(2, () =>
        sampleNumber(rng, 52, 84, 0.5),
      );
      const totalCount = firstCount + secondCount;
      return {
        stem: `${firstCount} students average ${firstMean} marks, and another ${secondCount} average ${secondMean}. What is the mean for them all?`,
        unit: createUnit('marks'),
        steps: [
          ...listProductSteps(firstCount, firstMean, 'M+'),
          ...listProductSteps(secondCount, secondMean, 'M+'),
          'MRC',
          '÷',
          totalCount,
          '=',
        ],
        tip: `Total the marks with M+, and count the students in your head: ${firstCount} + ${secondCount} = ${totalCount}.`,
      };
    },
  },
};
