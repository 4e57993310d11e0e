import { sortBy } from 'es-toolkit';
import * as v from 'valibot';
import { localDateSchema } from '../../utils/time';
import { getDailyRedoStatus, type RedoSchedule } from '../mistakes/dueMistakes';
import {
  ACCURACY_SKILL_KEYS,
  type DrillTarget,
  drillTargetSchema,
  isRated,
  skillKeySchema,
  type SkillScore,
} from '../skills/skills';
import { listOpenSections, type PracticeContext } from './practiceContext';
import {
  createDrillRequest,
  type DrillRequest,
  getSkillTarget,
  getTargetKey,
} from './requests';

export const dailyDrillSchema = v.object({
  date: localDateSchema,
  /** Null if no unlocked question is unseen, so that no drill can move a skill. */
  pick: v.nullable(
    v.object({
      target: drillTargetSchema,
      reason: v.picklist(['unrated', 'lowest']),
      /** The skill that would have been picked if a drill could move it. */
      passedOverSkillKey: v.nullable(skillKeySchema),
    }),
  ),
});

export type DailyDrill = v.InferOutput<typeof dailyDrillSchema>;

/** Unrated sections come first, by least evidence, and then the rated skills from the lowest. */
function rankSkills({ summary: { skills } }: PracticeContext): SkillScore[] {
  const unratedSections = ACCURACY_SKILL_KEYS.map(key => skills[key]).filter(
    skill => !isRated(skill),
  );
  return [
    ...sortBy(unratedSections, ['evidenceCount']),
    ...sortBy(Object.values(skills).filter(isRated), ['value']),
  ];
}

/** The guess drill counts repeats, but gives way to the review once every question is seen. */
function canMoveSkill(
  { skillKey, sectionId }: DrillTarget,
  context: PracticeContext,
): boolean {
  const openSectionIds = listOpenSections(context);
  return skillKey === 'guess'
    ? openSectionIds.length > 0 && !context.summary.isGuessDrillIneffective
    : openSectionIds.includes(sectionId);
}

export function chooseDailyDrill(context: PracticeContext): DailyDrill {
  const rankedSkills = rankSkills(context);
  const skill = rankedSkills.find(({ skillKey }) =>
    canMoveSkill(getSkillTarget(skillKey, context), context),
  );
  return {
    date: context.today,
    pick: skill
      ? {
          target: getSkillTarget(skill.skillKey, context),
          reason: isRated(skill) ? 'lowest' : 'unrated',
          passedOverSkillKey:
            skill === rankedSkills[0] ? null : rankedSkills[0].skillKey,
        }
      : null,
  };
}

export function isDailyDrillDone({ summary, today }: PracticeContext): boolean {
  return summary.dailyDrillDates.includes(today);
}

/** The day's drill is fixed, unless its unseen questions are used up first, or a purchase opens new ones. */
export function isDailyDrillOutdated(
  { pick }: DailyDrill,
  context: PracticeContext,
): boolean {
  if (isDailyDrillDone(context) || context.activeSession?.isDailyDrill) {
    return false;
  }
  return pick
    ? !canMoveSkill(pick.target, context)
    : listOpenSections(context).length > 0;
}

/** When nothing can move, it is the guess drill, which counts repeats. */
export function createDailyDrillRequest(
  { pick }: DailyDrill,
  context: PracticeContext,
): DrillRequest {
  const target = pick?.target ?? getSkillTarget('guess', context);
  return { ...createDrillRequest(target, context), isDailyDrill: true };
}

/** True if the user has done the same drill today, from anywhere in the app. */
function hasEquivalentDrill(
  { pick }: DailyDrill,
  { summary, today }: PracticeContext,
): boolean {
  return (
    pick !== null &&
    summary.completions[getTargetKey(pick.target)]?.date === today
  );
}

/** When nothing can move, any redos take the drill's place, and `request` is null. */
export function getDailyTask(
  dailyDrill: DailyDrill,
  context: PracticeContext,
  mistakeList: RedoSchedule,
): { request: DrillRequest | null; isDone: boolean } {
  const redoStatus =
    dailyDrill.pick || context.activeSession?.isDailyDrill
      ? 'none'
      : getDailyRedoStatus(mistakeList);
  return {
    request:
      redoStatus === 'none'
        ? createDailyDrillRequest(dailyDrill, context)
        : null,
    isDone:
      isDailyDrillDone(context) ||
      hasEquivalentDrill(dailyDrill, context) ||
      redoStatus === 'done',
  };
}
