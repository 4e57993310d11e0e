import { createChoiceGenerator } from '../choices';
import { ESTIMATE_FORMS } from './estimates';
import { FRACTION_FORMS } from './fractions';
import { PERCENTAGE_FORMS } from './percentages';
import { PERCENT_CHANGE_FORMS } from './percentChanges';
import { RATIO_FORMS } from './ratios';
import { SPEED_AND_TIME_FORMS } from './speedAndTime';
import { UNIT_FORMS } from './units';

export const generateMentalMathsItem = createChoiceGenerator({
  ...PERCENTAGE_FORMS,
  ...PERCENT_CHANGE_FORMS,
  ...FRACTION_FORMS,
  ...RATIO_FORMS,
  ...UNIT_FORMS,
  ...SPEED_AND_TIME_FORMS,
  ...ESTIMATE_FORMS,
});
