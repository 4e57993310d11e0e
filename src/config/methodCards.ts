import type { MethodCardId } from '../content/methods/cardIds';
import { QUESTION_TYPE_NAMES } from './questionTypeNames';

export const METHOD_CARD_TITLES: Record<MethodCardId, string> = {
  ...QUESTION_TYPE_NAMES,
  pacing: 'Pacing',
  triage: 'Triage',
  guessing: 'Guessing',
  stamina: 'Stamina',
  calculator: 'The calculator',
};
