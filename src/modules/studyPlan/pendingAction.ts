import { WEEK_DAY_COUNT } from '../../utils/time';
import { getTypeKey } from '../history/completions';
import type { DailyDrill } from '../planning/dailyDrill';
import { countDrillQuestions } from '../planning/drillPlan';
import type { PracticeContext } from '../planning/practiceContext';
import { createNextActionRequest, getTargetKey } from '../planning/requests';
import type { NextAction } from '../reports/nextAction';
import { isAccuracySkillKey } from '../skills/skills';
import { countDaysSince } from './days';
import { getDrillMinutes } from './durations';
import type { ItemOfKind } from './planItems';

type ActionItem = ItemOfKind<'nextAction'>;

export function getActionKey(action: NextAction): string {
  return isAccuracySkillKey(action.skillKey)
    ? getTypeKey(action.questionType)
    : getTargetKey(action);
}

export function isActionDone(
  { action, mockSequenceNumber }: ActionItem,
  { summary }: PracticeContext,
): boolean {
  const completion = summary.completions[getActionKey(action)];
  return (
    completion !== undefined && completion.sequenceNumber > mockSequenceNumber
  );
}

/**
 * Returns the latest report's next action, which is Premium, until it is done or a week old. Returns
 * null if its drill has no unseen question left.
 */
export function findPendingAction(context: PracticeContext): ActionItem | null {
  const mock = context.summary.latestMock;
  if (
    !context.access.isPremium ||
    !mock?.nextAction ||
    countDaysSince(mock.endedOn, context.today) > WEEK_DAY_COUNT
  ) {
    return null;
  }
  const request = createNextActionRequest(mock.nextAction, context);
  const item: ActionItem = {
    kind: 'nextAction',
    action: mock.nextAction,
    mockSequenceNumber: mock.sequenceNumber,
    minutes: getDrillMinutes(request, context),
    optionalReason: null,
  };
  return isActionDone(item, context) ||
    countDrillQuestions(request, context).unseenCount === 0
    ? null
    : item;
}

/** True if the daily drill is the action's own drill. */
export function isActionDailyDrill(
  { action }: ActionItem,
  { pick }: DailyDrill,
): boolean {
  return pick !== null && getTargetKey(pick.target) === getActionKey(action);
}
