import type { QuestionType } from '../questionTypes';

/** The cards that apply to every section. */
export const TECHNIQUE_IDS = [
  'pacing',
  'triage',
  'guessing',
  'stamina',
  'calculator',
] as const;

export type TechniqueId = (typeof TECHNIQUE_IDS)[number];
export type MethodCardId = QuestionType | TechniqueId;

export function isTechniqueId(cardId: MethodCardId): cardId is TechniqueId {
  return TECHNIQUE_IDS.some(techniqueId => techniqueId === cardId);
}
