import { upperFirst } from 'es-toolkit';
import type { Sentences } from '../../config/findingPhrases';
import {
  describeAssessment,
  getTypePlural,
} from '../../config/questionTypePhrases';
import { FAULT_VERDICTS } from '../../modules/questionTypes/sectionFocus';
import type {
  TypeAssessment,
  TypeVerdict,
} from '../../modules/questionTypes/typeAssessment';
import type { NextAction } from '../../modules/reports/nextAction';
import { isAccuracySkillKey } from '../../modules/skills/skills';
import { formatMarkCount } from '../../utils/format';

const ADVICE_BY_VERDICT: Record<TypeVerdict, string> = {
  weakAndSlow:
    'Learn the method first, and speed will follow. Then use it in a drill.',
  weak: 'Read the method, and look for the step that you miss. Then use it in a drill.',
  slow: 'Look for a shorter route in the method. Then practise it against the clock.',
  improved: 'Keep using the method, and drill this type again in a few days.',
  noFault:
    'If they cost you marks in a mock, check your route against the method, then drill them.',
  tooEarly:
    'Read the method, then drill this type. It is the quickest way to find out.',
};

function describeAction({
  questionType,
  cause,
  typeMarksLost,
}: NextAction): Sentences {
  const verb = cause === 'parked' ? 'parked' : 'worked through';
  return [
    `${upperFirst(getTypePlural(questionType))} are your next action.`,
    `Those that you ${verb} cost you ${formatMarkCount(typeMarksLost)} in your latest paper. One paper does not make a weak spot, but they are a good place to win marks back.`,
  ];
}

/** A type with no confirmed fault leads with `pendingAction`, if that is what recommends it. */
export function describeType(
  assessment: TypeAssessment,
  pendingAction: NextAction | undefined,
): { lead: Sentences; advice: string } {
  const { questionType, verdict } = assessment;
  const isActionType =
    pendingAction?.questionType === questionType &&
    isAccuracySkillKey(pendingAction.skillKey);
  return isActionType && !FAULT_VERDICTS.includes(verdict)
    ? { lead: describeAction(pendingAction), advice: ADVICE_BY_VERDICT.weak }
    : {
        lead: describeAssessment(assessment),
        advice: ADVICE_BY_VERDICT[verdict],
      };
}
