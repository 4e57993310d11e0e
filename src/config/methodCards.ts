import type { MethodCardId, TechniqueId } from '../content/methods/cardIds';
import { BEHAVIOUR_DRILLS } from './behaviourDrills';
import { CalculatorIcon, type Icon } from './icons';
import { QUESTION_TYPE_NAMES } from './questionTypeNames';

export const METHOD_CARD_TITLES: Record<MethodCardId, string> = {
  ...QUESTION_TYPE_NAMES,
  pacing: 'Pacing',
  triage: 'Triage',
  guessing: 'Guessing',
  stamina: 'Stamina',
  calculator: 'The calculator',
};

export const TECHNIQUE_ICONS: Record<TechniqueId, Icon> = {
  pacing: BEHAVIOUR_DRILLS.pace.icon,
  triage: BEHAVIOUR_DRILLS.triage.icon,
  guessing: BEHAVIOUR_DRILLS.guess.icon,
  stamina: BEHAVIOUR_DRILLS.stamina.icon,
  calculator: CalculatorIcon,
};
