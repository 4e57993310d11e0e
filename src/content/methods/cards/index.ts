import type { MethodCardId } from '../cardIds';
import type { MethodCard } from '../types';
import { DM_LOGIC_CARDS } from './dmLogic';
import { DM_NUMBER_CARDS } from './dmNumbers';
import { QR_MEASURE_CARDS } from './qrMeasures';
import { QR_PROPORTION_CARDS } from './qrProportions';
import { SJ_CARDS } from './sj';
import { TECHNIQUE_CARDS } from './techniques';
import { VR_CARDS } from './vr';

export const METHOD_CARDS: Record<MethodCardId, MethodCard> = {
  ...VR_CARDS,
  ...DM_LOGIC_CARDS,
  ...DM_NUMBER_CARDS,
  ...QR_PROPORTION_CARDS,
  ...QR_MEASURE_CARDS,
  ...SJ_CARDS,
  ...TECHNIQUE_CARDS,
};
