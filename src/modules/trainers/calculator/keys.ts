import { isEqual, isSubset, without } from 'es-toolkit';
import {
  isEntryKey,
  pressKeys,
  type CalculatorKey,
} from '../../calculator/calculator';
import type { CalculatorItem, TrainerAnswer, TrainerItem } from '../items';

/** Admits the value rounded to two decimal places, and the calculator's truncation. */
const TOLERANCE = 0.006;

/** A number to type, or a function key. */
export type Step = number | CalculatorKey;

export interface Shortcut {
  stem: string;
  usedKeys: CalculatorKey[];
  shorterKeys: CalculatorKey[];
  tip: string;
}

/** Types each number without a leading zero. */
export function convertToKeys(steps: Step[]): CalculatorKey[] {
  return steps.flatMap(step =>
    typeof step === 'number'
      ? ([...String(step).replace(/^0\./, '.')] as CalculatorKey[])
      : step,
  );
}

/** Joins the keys of each number, for display: ["8.5", "×", "14", "M+"]. */
export function groupKeys(keys: readonly CalculatorKey[]): string[] {
  return keys
    .map(key => (isEntryKey(key) ? key : ` ${key} `))
    .join('')
    .split(' ')
    .filter(Boolean);
}

function listNumbers(keys: CalculatorKey[]): number[] {
  return groupKeys(keys).map(Number).filter(Number.isFinite);
}

/** Ignores the sign, because subtracting the other way round is good technique. */
export function showsValue(
  keys: readonly CalculatorKey[],
  value: number,
): boolean {
  const displayedValue = Math.abs(Number(pressKeys(keys).display));
  return Math.abs(displayedValue - value) <= TOLERANCE;
}

/**
 * Drops the keys before an ON/C after which the user started again. A restart types every number
 * of the chain; retyping only an earlier result is part of the method, and its keys count.
 */
function dropFalseStarts(
  keys: CalculatorKey[],
  item: CalculatorItem,
): CalculatorKey[] {
  const restarts = keys
    .flatMap((key, index) => (key === 'ON/C' ? [keys.slice(index + 1)] : []))
    .filter(
      rest =>
        isSubset(listNumbers(rest), listNumbers(item.keys)) &&
        showsValue(rest, item.value),
    );
  return restarts.at(-1) ?? keys;
}

/** Names the saving if both sequences use the same method. */
function describeSameMethodSaving(
  usedKeys: CalculatorKey[],
  shorterKeys: CalculatorKey[],
): string | undefined {
  const differOnlyIn = (...keys: CalculatorKey[]) =>
    isEqual(without(usedKeys, ...keys), without(shorterKeys, ...keys));
  if (differOnlyIn('0', '.')) {
    return 'Leave out zeros that change nothing, at the start or the end of a decimal.';
  }
  return differOnlyIn('0', '.', '=')
    ? 'There is no need for = before +, −, × or ÷, or after %.'
    : undefined;
}

/** Returns null unless `answer` is a right calculator answer that took more keys than it needed. */
export function findShortcut(
  item: TrainerItem,
  answer: TrainerAnswer,
): Shortcut | null {
  if (
    item.kind !== 'calculator' ||
    !Array.isArray(answer) ||
    !showsValue(answer, item.value)
  ) {
    return null;
  }
  const usedKeys = dropFalseStarts(answer, item);
  if (usedKeys.length <= item.keys.length) {
    return null;
  }
  return {
    stem: item.stem,
    usedKeys,
    shorterKeys: item.keys,
    tip: describeSameMethodSaving(usedKeys, item.keys) ?? item.explanation,
  };
}
