import { formatList } from '../../../utils/format';
import {
  createUnitFormatter,
  formatMoney,
  formatPercentage,
  type Formatter,
} from '../quantities';
import {
  type Rng,
  sampleDistinct,
  sampleItem,
  sampleItems,
  sampleNumber,
} from '../random';
import type { Step } from './keys';

interface AnswerUnit {
  instruction: string;
  format: Formatter;
}

export interface Chain {
  stem: string;
  unit: AnswerUnit;
  /** The answer is what the calculator shows after these. They must not rely on the "=" constant. */
  steps: Step[];
  tip: string;
}

export function createUnit(
  name: string,
  format = createUnitFormatter(name),
): AnswerUnit {
  return { instruction: `Show the answer in ${name}.`, format };
}

export const POUNDS = createUnit('pounds', formatMoney);
export const PERCENT: AnswerUnit = {
  instruction: 'Show the percentage: 50 for a half, not 0.5.',
  format: formatPercentage,
};

const GOODS = [
  ['notebooks', 'folders', 'staplers', 'diaries'],
  ['sandwiches', 'salads', 'pies', 'wraps'],
  ['bandages', 'splints', 'slings', 'dressings'],
  ['ferns', 'shrubs', 'roses', 'heathers'],
  ['mugs', 'plates', 'bowls', 'jugs'],
  ['posters', 'maps', 'guidebooks', 'calendars'],
];

export interface OrderLine {
  goods: string;
  count: number;
  price: number;
}

export function sampleOrder(rng: Rng, lineCount: number): OrderLine[] {
  const counts = sampleDistinct(lineCount, () => sampleNumber(rng, 11, 48));
  const prices = sampleDistinct(lineCount, () =>
    sampleNumber(rng, 2.15, 9.95, 0.05),
  );
  return sampleItems(rng, sampleItem(rng, GOODS), lineCount).map(
    (goods, index) => ({
      goods,
      count: counts[index],
      price: prices[index],
    }),
  );
}

export function describeOrder(lines: OrderLine[]): string {
  return formatList(
    lines.map(
      ({ goods, count, price }) =>
        `${count} ${goods} at ${formatMoney(price)} each`,
    ),
  );
}
