import { sortBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export type { RandomGenerator };
export type Interval = readonly [min: number, max: number];

/** Returns a function whose every call yields the next non-overlapping stream of `seed`. */
export function createGeneratorFactory(seed: number): () => RandomGenerator {
  const source = xoroshiro128plus(seed);
  return () => {
    source.jump();
    return source.clone();
  };
}

export function sampleUniform(
  rng: RandomGenerator,
  [min, max]: Interval,
): number {
  return min + (max - min) * uniformFloat64(rng);
}

export function sampleBoolean(
  rng: RandomGenerator,
  probability: number,
): boolean {
  return uniformFloat64(rng) < probability;
}

export function sampleItem<Item>(
  rng: RandomGenerator,
  items: readonly Item[],
): Item {
  return items[uniformInt(rng, 0, items.length - 1)];
}

/** Samples a normal distribution with mean 0, by the Box-Muller transform. */
export function sampleNormal(rng: RandomGenerator, sigma: number): number {
  const radius = Math.sqrt(-2 * Math.log(1 - uniformFloat64(rng)));
  return sigma * radius * Math.cos(2 * Math.PI * uniformFloat64(rng));
}

/** Samples a log-normal distribution with mean 1. */
export function sampleLogNormal(rng: RandomGenerator, sigma: number): number {
  return Math.exp(sampleNormal(rng, sigma) - sigma ** 2 / 2);
}

export function shuffleItems<Item>(
  rng: RandomGenerator,
  items: readonly Item[],
): Item[] {
  const keyedItems = items.map(item => ({ item, key: uniformFloat64(rng) }));
  return sortBy(keyedItems, ['key']).map(({ item }) => item);
}
