import { joinSentences } from '../../../config/findingPhrases';
import { getItemName } from '../../../config/planPhrases';
import { getTypePlural } from '../../../config/questionTypePhrases';
import { SESSION_RULES } from '../../../modules/exam/sessionKinds';
import type { DailyDrill } from '../../../modules/planning/dailyDrill';
import type { PracticeContext } from '../../../modules/planning/practiceContext';
import type { NextAction } from '../../../modules/reports/nextAction';
import type {
  ItemOfKind,
  PlanItem,
} from '../../../modules/studyPlan/planItems';
import type { PlanInputs, Task } from '../../../modules/studyPlan/tasks';
import { attachUnit, formatCount } from '../../../utils/format';
import {
  describeDrillSize,
  explainDailyDrill,
  getDailyDrillTitle,
} from './dailyDrill';

const ACTION_LABELS: Record<PlanItem['kind'], string> = {
  dailyDrill: 'Start today’s drill',
  paper: 'Start today’s mock',
  nextAction: 'Take your next action',
  drill: 'Start the drill',
  redo: 'Redo your mistakes',
  trainer: 'Start the trainer',
  testDayPlan: 'Open your test-day plan',
};

const ACTION_PURPOSES: Record<NextAction['cause'], string> = {
  time: 'practise reaching every question',
  rushing: 'give each question the time that it needs',
  accuracy: 'read the method, then drill it',
  parked: 'practise these, and you will park fewer',
};

function explainPaper(
  { reason, request }: ItemOfKind<'paper'>,
  { access, summary }: PracticeContext,
): string {
  if (!access.isPremium) {
    return summary.abandonedFreeSprintId
      ? 'Your free sprint is set aside. Finish it for its report.'
      : 'Your one free sprint. It shows how you pace all four sections.';
  }
  const routine = {
    sprint: 'All four sections against the clock, to check your pacing.',
    section: 'One whole section, as in the test.',
    full: 'The whole test, to check your pace and stamina.',
  }[request.kind];
  return {
    routine,
    firstMock: 'Readiness needs one mock, and it shows where your marks go.',
    weakSection: 'Picked as your lowest section.',
    final: 'Your last full rehearsal before the test.',
    repeat: 'A paper that you have seen, as a last rehearsal of your timing.',
  }[reason];
}

function explainTrainer(
  { roundCount, slowType, weakSectionId }: ItemOfKind<'trainer'>,
  doneCount: number,
): string {
  const rounds =
    doneCount > 0
      ? `${doneCount} of ${roundCount} rounds done`
      : formatCount(roundCount, 'round');
  if (slowType) {
    return `${rounds}. It helps with ${getTypePlural(slowType)}, which take you too long.`;
  }
  return weakSectionId
    ? `${rounds}. Picked to build speed in ${weakSectionId}, your lowest section.`
    : `${rounds}. It builds speed, and uses up no new questions.`;
}

function explainItem(
  { item, request, doneCount }: Task,
  inputs: PlanInputs,
): string {
  const { context } = inputs;
  const drillRequest = request?.type === 'drill' ? request : null;
  switch (item.kind) {
    case 'dailyDrill':
      return explainDailyDrill(drillRequest, item.hasStrongResults, inputs);
    case 'paper':
      return joinSentences(
        explainPaper(item, context),
        SESSION_RULES[item.request.kind].hasInstructions &&
          'The time includes instructions.',
      );
    case 'nextAction':
      return `Your report’s next action: ${ACTION_PURPOSES[item.action.cause]}.`;
    case 'drill':
      return `${describeDrillSize(drillRequest!, context)} It keeps this section in practice.`;
    case 'redo':
      return doneCount > 0
        ? `${doneCount} of ${item.questionCount} done.`
        : 'Due today. A second try is how a fix sticks.';
    case 'trainer':
      return explainTrainer(item, doneCount);
    case 'testDayPlan':
      return 'Go over your checkpoints once more.';
  }
}

export function explainTask(task: Task, inputs: PlanInputs): string {
  const { optionalReason } = task.item;
  return optionalReason === 'savingQuestions'
    ? 'Optional: your plan is saving these questions for nearer your test.'
    : joinSentences(
        optionalReason && 'Optional today.',
        explainItem(task, inputs),
      );
}

export function describeStatus({
  item,
  isDone,
  isActive,
}: Task): string | null {
  if (isDone || isActive) {
    return isDone ? 'Done' : 'In progress';
  }
  return item.minutes > 0 ? attachUnit(item.minutes, 'min') : null;
}

/** A done daily drill is not named, because a change of date or an update may have replaced the pick that was played. */
export function getTaskTitle(
  { item, isDone }: Task,
  dailyDrill: DailyDrill,
): string {
  return item.kind === 'dailyDrill' && !item.isReview && !isDone
    ? getDailyDrillTitle(dailyDrill)
    : getItemName(item);
}

export function getActionLabel({ item }: Task): string {
  if (item.kind === 'dailyDrill' && item.isReview) {
    return 'Open Mistakes';
  }
  return item.kind === 'paper' && item.request.kind === 'section'
    ? 'Start today’s paper'
    : ACTION_LABELS[item.kind];
}
