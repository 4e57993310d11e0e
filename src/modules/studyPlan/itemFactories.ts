import type { SectionId } from '../../content/types';
import {
  countDrillQuestions,
  DRILL_QUESTION_COUNT,
} from '../planning/drillPlan';
import type { PracticeContext } from '../planning/practiceContext';
import { createDrillRequest } from '../planning/requests';
import type { Settings } from '../settings/settings';
import { type BehaviourSkillKey, getAccuracySkillKey } from '../skills/skills';
import { rankSections } from '../skills/weakness';
import { TRAINERS } from '../trainers/trainers';
import { getDrillMinutes, getRedoSeconds, toWholeMinutes } from './durations';
import type { ItemOfKind, PlanItem } from './planItems';
import type { TrainerChoice } from './trainerChoice';

const MAX_ROUND_COUNT = 3;

/** Returns an item that takes at most `minutesLeft`, or null. */
export type ItemFactory = (minutesLeft: number) => PlanItem | null;

export const TEST_DAY_PLAN_ITEM: PlanItem = {
  kind: 'testDayPlan',
  isRead: false,
  minutes: 2,
  optionalReason: null,
};

export function createFixedFactory(item: PlanItem | null): ItemFactory {
  return minutesLeft => (item && item.minutes <= minutesLeft ? item : null);
}

export function createRedoItem(
  questionCount: number,
  settings: Settings,
): ItemOfKind<'redo'> {
  return {
    kind: 'redo',
    questionCount,
    minutes: toWholeMinutes(questionCount * getRedoSeconds(settings)),
    optionalReason: null,
  };
}

export function createRedoFactory(
  dueCount: number,
  settings: Settings,
): ItemFactory {
  return minutesLeft => {
    const questionCount = Math.min(
      dueCount,
      Math.floor((minutesLeft * 60) / getRedoSeconds(settings)),
    );
    return questionCount > 0 ? createRedoItem(questionCount, settings) : null;
  };
}

export function createTrainerFactory(choice: TrainerChoice): ItemFactory {
  const { roundSeconds } = TRAINERS[choice.trainerId];
  return minutesLeft => {
    const roundCount = Math.min(
      MAX_ROUND_COUNT,
      Math.floor((minutesLeft * 60) / roundSeconds),
    );
    const minutes = toWholeMinutes(roundCount * roundSeconds);
    return roundCount > 0
      ? {
          kind: 'trainer',
          ...choice,
          roundCount,
          minutes,
          optionalReason: null,
        }
      : null;
  };
}

/** Drills the weakest of `sectionIds` that has enough unseen questions: for `skillKey`, or else for accuracy. */
export function createDrillFactory(
  sectionIds: readonly SectionId[],
  context: PracticeContext,
  skillKey?: BehaviourSkillKey,
): ItemFactory {
  return minutesLeft => {
    for (const sectionId of rankSections(context.summary.skills).filter(id =>
      sectionIds.includes(id),
    )) {
      const target = {
        skillKey: skillKey ?? getAccuracySkillKey(sectionId),
        sectionId,
      };
      const request = createDrillRequest(target, context);
      const minutes = getDrillMinutes(request, context);
      if (
        minutes <= minutesLeft &&
        countDrillQuestions(request, context).unseenCount >=
          DRILL_QUESTION_COUNT
      ) {
        return { kind: 'drill', target, minutes, optionalReason: null };
      }
    }
    return null;
  };
}
