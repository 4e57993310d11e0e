import { range, round } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

/** A seeded generator. Every sample advances it. */
export type Rng = RandomGenerator;

/** Uses the low 32 bits of `seed`. */
export function createRng(seed: number): Rng {
  const rng = xoroshiro128plus(seed);
  // Without a jump, close seeds begin with close outputs.
  rng.jump();
  return rng;
}

/** Samples from `min`, `min + step`, and so on up to `max` inclusive. */
export function sampleNumber(
  rng: Rng,
  min: number,
  max: number,
  step = 1,
): number {
  const stepCount = Math.floor(round((max - min) / step, 6));
  return round(min + step * uniformInt(rng, 0, stepCount), 6);
}

export function sampleBoolean(rng: Rng): boolean {
  return uniformInt(rng, 0, 1) === 1;
}

export function sampleIndex(rng: Rng, items: readonly unknown[]): number {
  return uniformInt(rng, 0, items.length - 1);
}

/** `items` must not be empty. */
export function sampleItem<Item>(rng: Rng, items: readonly Item[]): Item {
  return items[sampleIndex(rng, items)];
}

/** Samples `count` items without replacement, in random order. */
export function sampleItems<Item>(
  rng: Rng,
  items: readonly Item[],
  count: number,
): Item[] {
  const remaining = [...items];
  return range(count).map(
    () => remaining.splice(sampleIndex(rng, remaining), 1)[0],
  );
}

/** Samples `count` consecutive items. */
export function sampleSlice<Item>(
  rng: Rng,
  items: readonly Item[],
  count: number,
): Item[] {
  const start = uniformInt(rng, 0, items.length - count);
  return items.slice(start, start + count);
}

/** Calls `sample` until it has returned `count` different values. */
export function sampleDistinct<Value>(
  count: number,
  sample: () => Value,
): Value[] {
  const values = new Set<Value>();
  while (values.size < count) {
    values.add(sample());
  }
  return [...values];
}
