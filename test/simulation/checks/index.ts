import type { Check } from '../check';
import { FADE_CHECKS } from './fade';
import { NEXT_ACTION_CHECKS } from './nextAction';
import { QUESTION_TYPE_CHECKS } from './questionTypes';
import { READINESS_CHECKS } from './readiness';

/** `npm run simulate` and the tests both run every check listed here. */
export const CHECKS: Check[] = [
  ...READINESS_CHECKS,
  ...NEXT_ACTION_CHECKS,
  ...FADE_CHECKS,
  ...QUESTION_TYPE_CHECKS,
];
