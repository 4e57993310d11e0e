import { createChoiceGenerator } from '../choices';
import { OFFER_FORMS } from './offers';
import { RANKING_FORMS } from './rankings';
import { SURVEY_FORMS } from './surveys';
import { VALUE_FORMS } from './values';

export const generateDataLookupItem = createChoiceGenerator({
  ...VALUE_FORMS,
  ...RANKING_FORMS,
  ...SURVEY_FORMS,
  ...OFFER_FORMS,
});
