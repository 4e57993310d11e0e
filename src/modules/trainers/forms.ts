import type { TrainerItem } from './items';
import { type Rng, sampleItem } from './random';
import type { Level } from './trainers';

/** A form is not used again within this many items. */
const RECENT_ITEM_COUNT = 2;

/** Item templates by name. */
export type Forms<Draft> = Record<
  string,
  { levels: Level[]; create(rng: Rng, level: Level): Draft }
>;

export function sampleFormName(
  rng: Rng,
  forms: Forms<unknown>,
  level: Level,
  previousItems: readonly TrainerItem[],
): string {
  const recentNames = previousItems
    .slice(-RECENT_ITEM_COUNT)
    .map(item => item.form);
  return sampleItem(
    rng,
    Object.keys(forms).filter(
      name => forms[name].levels.includes(level) && !recentNames.includes(name),
    ),
  );
}
