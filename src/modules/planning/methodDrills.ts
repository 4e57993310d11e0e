import { invert, uniq } from 'es-toolkit';
import {
  isTechniqueId,
  type MethodCardId,
} from '../../content/methods/cardIds';
import type { Catalogue, SectionId } from '../../content/types';
import {
  findWeakestOpenSection,
  type PracticeContext,
} from './practiceContext';
import type { DrillRequest } from './requests';

const DRILL_MODES = {
  pacing: 'pace',
  triage: 'triage',
  guessing: 'guess',
  stamina: 'stamina',
} as const;

/** Returns the drill that practises a method card. The calculator card has a trainer instead. */
export function createMethodDrillRequest(
  cardId: Exclude<MethodCardId, 'calculator'>,
  context: PracticeContext,
): DrillRequest {
  return isTechniqueId(cardId)
    ? {
        type: 'drill',
        mode: DRILL_MODES[cardId],
        sectionId: findWeakestOpenSection(context),
      }
    : { type: 'drill', mode: 'type', questionType: cardId };
}

/** Returns the card that teaches a drill, or the section of a pack that mixes question types. */
export function findDrillMethod(
  request: DrillRequest,
  catalogue: Catalogue,
): { cardId: MethodCardId } | { sectionId: SectionId } {
  switch (request.mode) {
    case 'type':
      return { cardId: request.questionType };
    case 'pack': {
      const pack = catalogue.packs.find(({ id }) => id === request.packId)!;
      return uniq(pack.questionTypes).length === 1
        ? { cardId: pack.questionTypes[0] }
        : { sectionId: pack.sectionId };
    }
    default:
      return { cardId: invert(DRILL_MODES)[request.mode] };
  }
}
