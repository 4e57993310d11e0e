export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function meanBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return sumBy(items, getValue) / items.length;
}

/** Returns the first item with the lowest value. `items` must not be empty. */
export function minBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item {
  return items.reduce((best, item) =>
    getValue(item) < getValue(best) ? item : best,
  );
}

/** Returns the first item with the highest value. `items` must not be empty. */
export function maxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item {
  return minBy(items, item => -getValue(item));
}

/** Returns a copy in ascending order. Equal items keep their order. */
export function sortBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item[] {
  return [...items].sort((a, b) => getValue(a) - getValue(b));
}

/** Returns the integers from `start` up to, but excluding, `end`. */
export function createRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  return createRange(0, Math.ceil(items.length / chunkSize)).map(index =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
