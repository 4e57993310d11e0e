import type { Catalogue, MockTemplate, Pack } from '../../content/types';
import { countUnseen, type QuestionLog } from '../coaching/questionLog';
import type { Readiness } from '../coaching/readiness';
import type { SessionRequest } from '../coaching/requests';

/** Everything that the user may open. Screens and stores read this and nothing else. */
export interface Access {
  unlockedPacks: Pack[];
  unlockedMocks: MockTemplate[];
  hasFullReport: boolean;
}

export function getAccess(
  catalogue: Catalogue,
  isPremium: boolean,
  freeSprintUsed: boolean,
): Access {
  if (isPremium) {
    return {
      unlockedPacks: catalogue.packs,
      unlockedMocks: catalogue.mocks,
      hasFullReport: true,
    };
  }
  return {
    unlockedPacks: catalogue.packs.filter(pack => pack.isTaster),
    unlockedMocks: freeSprintUsed
      ? []
      : catalogue.mocks.filter(mock => mock.kind === 'sprint').slice(0, 1),
    hasFullReport: false,
  };
}

/** Applies to starting a session. One that has started can always be finished. */
export function canStart(request: SessionRequest, access: Access): boolean {
  if (request.type === 'mock') {
    return access.unlockedMocks.some(mock => mock.kind === request.kind);
  }
  return (
    request.mode !== 'pack' ||
    access.unlockedPacks.some(pack => pack.id === request.packId)
  );
}

/** Returns the packs and the mock sections that the user may open. */
export function listUnlockedSets({ unlockedPacks, unlockedMocks }: Access) {
  return [...unlockedPacks, ...unlockedMocks.flatMap(mock => mock.sections)];
}

/** False if a first band needs a mock or more unseen questions than the user may open. */
export function canReachBand(
  readiness: Readiness,
  access: Access,
  questionLog: QuestionLog,
): boolean {
  if (readiness.band !== 'notEnoughData') {
    return true;
  }
  const hasEnoughQuestions = readiness.unratedSections.every(
    ({ sectionId, missingCount }) =>
      countUnseen(
        listUnlockedSets(access).filter(set => set.sectionId === sectionId),
        questionLog,
      ) >= missingCount,
  );
  return (
    hasEnoughQuestions &&
    (!readiness.isMockMissing || access.unlockedMocks.length > 0)
  );
}
