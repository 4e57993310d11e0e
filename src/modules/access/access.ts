import type { Catalogue, MockTemplate, Pack } from '../../content/types';
import { TRAINER_IDS, type TrainerId } from '../trainers/trainers';

const FREE_TRAINER_IDS: readonly TrainerId[] = ['calculator', 'mentalMaths'];

/** Everything that the user may open. Screens and stores read this and nothing else. */
export interface Access {
  isPremium: boolean;
  unlockedPacks: Pack[];
  unlockedMocks: MockTemplate[];
  unlockedTrainerIds: readonly TrainerId[];
}

export function getAccess(
  catalogue: Catalogue,
  isPremium: boolean,
  freeSprintUsed: boolean,
): Access {
  if (isPremium) {
    return {
      isPremium,
      unlockedPacks: catalogue.packs,
      unlockedMocks: catalogue.mocks,
      unlockedTrainerIds: TRAINER_IDS,
    };
  }
  return {
    isPremium,
    unlockedPacks: catalogue.packs.filter(pack => pack.isTaster),
    unlockedMocks: freeSprintUsed
      ? []
      : catalogue.mocks.filter(mock => mock.kind === 'sprint').slice(0, 1),
    unlockedTrainerIds: FREE_TRAINER_IDS,
  };
}

/** Returns the packs and the mock sections that the user may open. */
export function listUnlockedSets({ unlockedPacks, unlockedMocks }: Access) {
  return [...unlockedPacks, ...unlockedMocks.flatMap(mock => mock.sections)];
}
