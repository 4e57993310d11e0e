import { round } from 'es-toolkit';
import { type Candidate, crossSlips } from '../choices';
import { normaliseValue } from '../quantities';

/** No one would be tempted by an option that is further than this factor from the answer. */
const MAX_FACTOR = 15;

type Method = (operand: number) => number;

interface Working {
  /** A number that the working passes through. */
  operand: number;
  /** How far a slip in the arithmetic moves `operand`, either way. */
  slipSize: number;
  method: Method;
  /** Wrong methods, keyed by the sentence that describes each. */
  wrongMethods: Record<string, Method>;
}

function countDecimals(value: number): number {
  return String(normaliseValue(value)).split('.')[1]?.length ?? 0;
}

/** Crosses each wrong method with a slip in the arithmetic. No option has more decimals than the right method gives. */
export function crossMistakes({
  operand,
  slipSize,
  method,
  wrongMethods,
}: Working): Candidate[][] {
  const decimalCount = Math.max(
    countDecimals(method(operand)),
    countDecimals(method(operand + slipSize)),
  );
  return crossSlips(
    { operand, method },
    working => round(working.method(working.operand), decimalCount),
    [-slipSize, slipSize].map(slip => ({
      change: { operand: operand + slip },
    })),
    Object.entries(wrongMethods).map(([mistake, wrongMethod]) => ({
      change: { method: wrongMethod },
      mistake,
    })),
  ).filter(([right, ...others]) =>
    others.every(
      ({ value }) =>
        Math.max(value / right.value, right.value / value) <= MAX_FACTOR,
    ),
  );
}
