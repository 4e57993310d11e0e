import * as v from 'valibot';
import { SECTION_IDS } from '../../content/sections';
import type { SectionId } from '../../content/types';
import { minBy } from '../../utils/collections';
import { localDateSchema } from '../../utils/time';
import { countDrillQuestions } from './drillPlan';
import { drillTargetSchema } from './nextAction';
import { countUnseen } from './questionLog';
import {
  createDrillRequest,
  type DrillRequest,
  getSkillTarget,
  type PracticeContext,
  preferSectionsWithUnseen,
} from './requests';
import { getAccuracySkillKey, isRated } from './skills';

export const dailyDrillSchema = v.object({
  date: localDateSchema,
  target: drillTargetSchema,
  reason: v.picklist(['unrated', 'lowest']),
  isDone: v.boolean(),
});

export type DailyDrill = v.InferOutput<typeof dailyDrillSchema>;

/** Picks the unrated section with the least evidence, or else the lowest rated skill. */
export function chooseDailyDrill(
  date: string,
  context: PracticeContext,
): DailyDrill {
  const getAccuracySkill = (sectionId: SectionId) =>
    context.skills[getAccuracySkillKey(sectionId)];
  const unratedSectionIds = SECTION_IDS.filter(
    sectionId => !isRated(getAccuracySkill(sectionId)),
  );
  const hasUnratedSection = unratedSectionIds.length > 0;
  const { skillKey } = hasUnratedSection
    ? minBy(
        preferSectionsWithUnseen(unratedSectionIds, context).map(
          getAccuracySkill,
        ),
        skill => skill.evidenceCount,
      )
    : minBy(
        Object.values(context.skills).filter(isRated),
        skill => skill.value,
      );
  return {
    date,
    target: getSkillTarget(skillKey, context),
    reason: hasUnratedSection ? 'unrated' : 'lowest',
    isDone: false,
  };
}

/** A free user who has seen every taster question gets the review of wrong answers, if there are any. */
export function createDailyDrillRequest(
  dailyDrill: DailyDrill,
  context: PracticeContext,
): DrillRequest {
  const { unlockedPacks, questionLog } = context;
  const reviewRequest: DrillRequest = { type: 'drill', mode: 'review' };
  const isReview =
    unlockedPacks.every(pack => pack.isTaster) &&
    countUnseen(unlockedPacks, questionLog) === 0 &&
    countDrillQuestions(reviewRequest, context).questionCount > 0;
  const request = isReview
    ? reviewRequest
    : createDrillRequest(dailyDrill.target, context);
  return { ...request, dailyDrillDate: dailyDrill.date };
}
