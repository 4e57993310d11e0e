import { QUESTION_TYPES, type QuestionType } from '../questionTypes';

/** The cards that apply to every section. */
export const TECHNIQUE_IDS = [
  'pacing',
  'triage',
  'guessing',
  'stamina',
  'calculator',
] as const;

export const METHOD_CARD_IDS = [...QUESTION_TYPES, ...TECHNIQUE_IDS];

export type TechniqueId = (typeof TECHNIQUE_IDS)[number];
export type MethodCardId = QuestionType | TechniqueId;

export function isTechniqueId(cardId: MethodCardId): cardId is TechniqueId {
  return TECHNIQUE_IDS.some(techniqueId => techniqueId === cardId);
}
