import type {
  ItemGenerator,
  TrainerItem,
} from '../../src/modules/trainers/items';
import { createRng } from '../../src/modules/trainers/random';
import type { Level } from '../../src/modules/trainers/trainers';

/** Returns `count` consecutive items at a fixed level, or fewer if the generator runs out. */
export function generateItems(
  generateItem: ItemGenerator,
  level: Level,
  seed: number,
  count: number,
): TrainerItem[] {
  const rng = createRng(seed);
  const items: TrainerItem[] = [];
  while (items.length < count) {
    const item = generateItem(rng, level, items);
    if (!item) {
      break;
    }
    items.push(item);
  }
  return items;
}
