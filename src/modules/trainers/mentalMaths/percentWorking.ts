import { formatText, formatValue } from '../quantities';
import { type Rng, sampleItem, sampleNumber } from '../random';
import type { Level } from '../trainers';

const FRACTION_BY_PERCENT: Partial<Record<number, [number, number]>> = {
  10: [1, 10],
  12.5: [1, 8],
  25: [1, 4],
  37.5: [3, 8],
  62.5: [5, 8],
  75: [3, 4],
};

/** Easy percentages that add up to the key. */
const PARTS_BY_PERCENT: Partial<Record<number, number[]>> = {
  7.5: [5, 2.5],
  9: [10, -1],
  11: [10, 1],
  15: [10, 5],
  17.5: [10, 5, 2.5],
  19: [20, -1],
  21: [20, 1],
  35: [25, 10],
  45: [50, -5],
  49: [50, -1],
  55: [50, 5],
  90: [100, -10],
};

function formatSum(terms: number[], suffix = ''): string {
  return terms
    .map(
      term => `${term < 0 ? '−' : '+'} ${formatValue(Math.abs(term))}${suffix}`,
    )
    .join(' ')
    .replace(/^\+ /, '');
}

/** Returns the smallest round amount of which `percent` is a whole number. */
export function getAmountStep(percent: number): number {
  return [10, 20, 40].find(step => (step * percent) % 100 === 0) ?? 100;
}

export function sampleAmount(rng: Rng, percent: number, level: Level): number {
  return getAmountStep(percent) * sampleNumber(rng, 4, 12 + 6 * level);
}

export function explainPercentOf(percent: number, amount: number): string {
  const result = (amount * percent) / 100;
  const fraction = FRACTION_BY_PERCENT[percent];
  if (fraction) {
    const [numerator, denominator] = fraction;
    return formatText`${percent}% is ${numerator}/${denominator}: ${amount} ÷ ${denominator}${numerator > 1 ? ` × ${numerator}` : ''} = ${result}.`;
  }
  const parts = PARTS_BY_PERCENT[percent];
  if (parts) {
    const values = parts.map(part => (amount * part) / 100);
    return formatText`${percent}% is ${formatSum(parts, '%')}: ${formatSum(values)} = ${result}.`;
  }
  if (percent === 5) {
    return formatText`5% is half of 10%: ${amount / 10} ÷ 2 = ${result}.`;
  }
  const basePercent = percent % 10 === 0 ? 10 : 1;
  const base = (amount * basePercent) / 100;
  return formatText`${basePercent}% is ${base}, so ${percent}% is ${base} × ${percent / basePercent} = ${result}.`;
}

/** Returns the percentages that real mistakes find in place of `percent`, keyed by a description. */
export function listMistakenPercents(percent: number): Record<string, number> {
  const complement = {
    [`That is the other ${100 - percent}%.`]: 100 - percent,
  };
  const lastPart = PARTS_BY_PERCENT[percent]?.at(-1);
  if (lastPart) {
    const size = Math.abs(lastPart);
    return {
      ...complement,
      [`That stops at ${percent - lastPart}%.`]: percent - lastPart,
      [`That ${lastPart > 0 ? 'takes off' : 'adds'} the last ${size}%, instead of ${lastPart > 0 ? 'adding it' : 'taking it off'}.`]:
        percent - 2 * lastPart,
    };
  }
  if (percent < 10) {
    return {
      [`That is ${percent * 10}%: the point is one place out.`]: percent * 10,
      [`That divides by ${percent}, but ${percent}% is not 1/${percent}.`]:
        100 / percent,
    };
  }
  const [numerator, denominator] = FRACTION_BY_PERCENT[percent] ?? [
    percent / 10,
    10,
  ];
  return numerator > 1
    ? {
        ...complement,
        [`That stops at ${100 / denominator}%.`]: 100 / denominator,
      }
    : complement;
}

/** A part that is a whole multiple of an easy percentage of its whole. */
export interface Share {
  whole: number;
  part: number;
  percent: number;
  basePercent: number;
  /** `basePercent` of `whole`. */
  base: number;
}

const TENS = { basePercent: 10, multiples: [2, 3, 4, 6, 7] };
const FIVES = { basePercent: 5, multiples: [3, 7, 9, 11, 13] };
const ONES = {
  basePercent: 1,
  multiples: [6, 7, 8, 9, 12, 14, 16, 18, 22, 24, 32],
};
const SHARES_BY_LEVEL = { 1: TENS, 2: TENS, 3: FIVES, 4: ONES, 5: ONES };

export function sampleShare(rng: Rng, level: Level): Share {
  const { basePercent, multiples } = SHARES_BY_LEVEL[level];
  const multiple = sampleItem(rng, multiples);
  const base = sampleItem(
    rng,
    level < 5 ? [3, 4, 6, 7, 8, 9, 12] : [7, 9, 11, 12, 15, 25],
  );
  return {
    whole: (base * 100) / basePercent,
    part: base * multiple,
    percent: basePercent * multiple,
    basePercent,
    base,
  };
}

export function explainShare({
  whole,
  part,
  percent,
  basePercent,
  base,
}: Share): string {
  const scaling = basePercent > 1 ? `${part / base} × ${basePercent} = ` : '';
  return formatText`${basePercent}% of ${whole} is ${base}, and ${part} ÷ ${base} = ${part / base}, so it is ${scaling}${percent}%.`;
}

/** Returns the largest easy percentage that divides both `percent` and 100. */
export function getBasePercent(percent: number): number {
  return [25, 20, 10].find(base => percent % base === 0) ?? 5;
}

/** Scales from `part`, which is `percent` of a whole, to 100%. */
export function explainWhole(part: number, percent: number): string {
  const basePercent = getBasePercent(percent);
  const base = (part * basePercent) / percent;
  return formatText`${basePercent}% is ${part} ÷ ${percent / basePercent} = ${base}, so 100% is ${base} × ${100 / basePercent} = ${(part * 100) / percent}.`;
}
