import { joinSentences } from '../../../config/findingPhrases';
import { getSkillName } from '../../../config/labels';
import { describeNextDue } from '../../../config/mistakePhrases';
import { SEEN_DAY_COUNT } from '../../../modules/history/seenLog';
import {
  chooseDailyDrill,
  type DailyDrill,
} from '../../../modules/planning/dailyDrill';
import { countDrillQuestions } from '../../../modules/planning/drillPlan';
import type { PracticeContext } from '../../../modules/planning/practiceContext';
import { findUnseenSource } from '../../../modules/planning/readinessOutlook';
import type { DrillRequest } from '../../../modules/planning/requests';
import {
  getSkillSectionId,
  isAccuracySkillKey,
  isRated,
  type SkillKey,
} from '../../../modules/skills/skills';
import {
  findPendingAction,
  isActionDailyDrill,
} from '../../../modules/studyPlan/pendingAction';
import type { PlanInputs } from '../../../modules/studyPlan/tasks';
import { formatCount } from '../../../utils/format';

const USED_UP = 'You have seen every question in your packs.';

export function getDailyDrillTitle({ pick }: DailyDrill): string {
  const skillKey = pick?.target.skillKey ?? 'guess';
  const section =
    pick && !isAccuracySkillKey(skillKey) ? ` in ${pick.target.sectionId}` : '';
  return `Daily drill: ${getSkillName(skillKey)}${section}`;
}

export function describeDrillSize(
  request: DrillRequest,
  context: PracticeContext,
): string {
  const { questionCount, unseenCount } = countDrillQuestions(request, context);
  const noun = context.access.isPremium ? 'question' : 'taster question';
  if (unseenCount === 0) {
    return `${formatCount(questionCount, noun)} seen before.`;
  }
  return unseenCount === questionCount
    ? `${formatCount(questionCount, `new ${noun}`)}.`
    : `${formatCount(questionCount, noun)}, ${unseenCount} of them new.`;
}

function describePassedOver(
  skillKey: SkillKey,
  context: PracticeContext,
): string {
  const opening = `${getSkillName(skillKey)} was passed over, as`;
  if (!isAccuracySkillKey(skillKey)) {
    return `${opening} your last guess drill needed no guess. Guessing and flagging in a mock would move it.`;
  }
  const sectionId = getSkillSectionId(skillKey);
  const remedy = {
    section: 'A section paper would move it.',
    sprint: `${context.access.isPremium ? 'A sprint mock' : 'Your free sprint'} would move it.`,
    full: 'A full mock would move it.',
    premium: 'The Premium packs would move it.',
    none: `They count as new again after ${SEEN_DAY_COUNT} days.`,
  }[findUnseenSource(sectionId, context)];
  return `${opening} you have seen all its drill questions. ${remedy}`;
}

function describePick(
  {
    target: { skillKey },
    reason,
    passedOverSkillKey,
  }: NonNullable<DailyDrill['pick']>,
  hasStrongResults: boolean,
  context: PracticeContext,
): string {
  if (reason === 'unrated' && !isRated(context.summary.skills[skillKey])) {
    return 'This section has no rating yet.';
  }
  // The pick is fixed for the day, so its reason may no longer hold.
  if (
    reason === 'unrated' ||
    chooseDailyDrill(context).pick?.target.skillKey !== skillKey
  ) {
    return 'Picked before your latest results.';
  }
  if (hasStrongResults) {
    return 'Picked to confirm your strong recent results.';
  }
  return passedOverSkillKey
    ? 'Picked as the lowest skill that a drill can move.'
    : 'Picked as your lowest skill.';
}

/** `request` is null for the review of wrong answers. */
export function explainDailyDrill(
  request: DrillRequest | null,
  hasStrongResults: boolean,
  { context, dailyDrill, mistakeList }: PlanInputs,
): string {
  const { pick } = dailyDrill;
  if (!request) {
    return `${describeNextDue(mistakeList)}. ${USED_UP}`;
  }
  if (!pick) {
    return `${USED_UP} Repeats still train your guessing.`;
  }
  const actionItem = findPendingAction(context);
  return joinSentences(
    describeDrillSize(request, context),
    describePick(pick, hasStrongResults, context),
    actionItem !== null &&
      isActionDailyDrill(actionItem, dailyDrill) &&
      'It is also your report’s next action.',
    pick.passedOverSkillKey !== null &&
      describePassedOver(pick.passedOverSkillKey, context),
  );
}
