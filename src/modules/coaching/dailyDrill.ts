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
  findWeakestOpenSection,
  getSkillTarget,
  type PracticeContext,
  preferSectionsWithUnseen,
} from './requests';
import { getAccuracySkillKey, isRated } from './skills';

export const dailyDrillSchema = v.object({
  date: localDateSchema,
  target: drillTargetSchema,
  reason: v.picklist(['unrated', 'lowest', 'unseen']),
  isDone: v.boolean(),
});

export type DailyDrill = v.InferOutput<typeof dailyDrillSchema>;

function hasOnlyTasters({ unlockedPacks }: PracticeContext): boolean {
  return unlockedPacks.every(pack => pack.isTaster);
}

/** Picks the unrated section with the least evidence, or else the lowest rated skill. */
function chooseWeakestSkill(
  context: PracticeContext,
): Pick<DailyDrill, 'target' | 'reason'> {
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
    target: getSkillTarget(skillKey, context),
    reason: hasUnratedSection ? 'unrated' : 'lowest',
  };
}

/** A free user who has seen all of the weakest section's taster moves on to a taster with unseen questions. */
export function chooseDailyDrill(
  date: string,
  context: PracticeContext,
): DailyDrill {
  const choice = chooseWeakestSkill(context);
  if (
    hasOnlyTasters(context) &&
    !preferSectionsWithUnseen(SECTION_IDS, context).includes(
      choice.target.sectionId,
    )
  ) {
    const sectionId = findWeakestOpenSection(context);
    return {
      date,
      target: { skillKey: getAccuracySkillKey(sectionId), sectionId },
      reason: 'unseen',
      isDone: false,
    };
  }
  return { date, ...choice, isDone: false };
}

/** A free user who has seen every taster question gets the review of wrong answers, if there are any. */
export function createDailyDrillRequest(
  dailyDrill: DailyDrill,
  context: PracticeContext,
): DrillRequest {
  const { unlockedPacks, questionLog } = context;
  const reviewRequest: DrillRequest = { type: 'drill', mode: 'review' };
  const isReview =
    hasOnlyTasters(context) &&
    countUnseen(unlockedPacks, questionLog) === 0 &&
    countDrillQuestions(reviewRequest, context).questionCount > 0;
  const request = isReview
    ? reviewRequest
    : createDrillRequest(dailyDrill.target, context);
  return { ...request, dailyDrillDate: dailyDrill.date };
}
