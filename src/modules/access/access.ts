import type { Catalogue, MockTemplate, Pack } from '../../content/types';

/** Everything that the user may open. Screens and stores read this and nothing else. */
export interface Access {
  isPremium: boolean;
  unlockedPacks: Pack[];
  unlockedMocks: MockTemplate[];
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
    };
  }
  return {
    isPremium,
    unlockedPacks: catalogue.packs.filter(pack => pack.isTaster),
    unlockedMocks: freeSprintUsed
      ? []
      : catalogue.mocks.filter(mock => mock.kind === 'sprint').slice(0, 1),
  };
}

/** Returns the packs and the mock sections that the user may open. */
export function listUnlockedSets({ unlockedPacks, unlockedMocks }: Access) {
  return [...unlockedPacks, ...unlockedMocks.flatMap(mock => mock.sections)];
}
