import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { getSection } from '../../content/sections';
import { maxBy, sumBy } from '../../utils/collections';
import { formatMarkCount, formatMarks } from '../../utils/format';
import type { SectionScore } from './score';
import { getAccuracySkillKey, skillKeySchema } from './skills';

/** A skill to train, and the section to train it in. The pack is chosen when the drill starts. */
export const drillTargetSchema = v.object({
  skillKey: skillKeySchema,
  sectionId: sectionIdSchema,
});

export const nextActionSchema = v.object({
  /** Null if no marks were lost, in which case the action is the daily drill. */
  target: v.nullable(drillTargetSchema),
  text: v.string(),
});

export type DrillTarget = v.InferOutput<typeof drillTargetSchema>;
export type NextAction = v.InferOutput<typeof nextActionSchema>;

/** Targets the largest of time, rushing and each section's accuracy losses, with ties in that order. */
export function chooseNextAction(
  sectionScores: readonly SectionScore[],
): NextAction {
  const timeLoss = sumBy(sectionScores, score => score.marksLostTime);
  const rushingLoss = sumBy(sectionScores, score => score.marksLostRushing);
  const largestLoss = Math.max(
    timeLoss,
    rushingLoss,
    ...sectionScores.map(score => score.marksLostAccuracy),
  );

  if (largestLoss === 0) {
    return {
      target: null,
      text: 'You lost no marks. Keep your rhythm with today’s drill.',
    };
  }
  if (timeLoss === largestLoss) {
    const { sectionId, marksLostTime } = maxBy(
      sectionScores,
      score => score.marksLostTime,
    );
    return {
      target: { skillKey: 'triage', sectionId },
      text: `Blanks and last-minute answers cost you ${formatMarkCount(timeLoss)}, including ${formatMarks(marksLostTime)} in ${getSection(sectionId).name}. Practise parking slow questions so that you reach the quick ones.`,
    };
  }
  if (rushingLoss === largestLoss) {
    const { sectionId, marksLostRushing } = maxBy(
      sectionScores,
      score => score.marksLostRushing,
    );
    return {
      target: { skillKey: 'pace', sectionId },
      text: `Rushing cost you ${formatMarkCount(rushingLoss)}, including ${formatMarks(marksLostRushing)} in ${getSection(sectionId).name}. Practise giving each question the time that it needs.`,
    };
  }
  // By share, because the longest section would nearly always lose the most marks.
  const { sectionId, marksLostAccuracy, marksAvailable } = maxBy(
    sectionScores,
    score => score.marksLostAccuracy / score.marksAvailable,
  );
  return {
    target: { skillKey: getAccuracySkillKey(sectionId), sectionId },
    text: `In ${getSection(sectionId).name} you lost ${formatMarks(marksLostAccuracy)} of ${formatMarkCount(marksAvailable)} without rushing or running out of time. Work on the method, not the speed.`,
  };
}
