import { maxBy, minBy, sumBy, uniq } from 'es-toolkit';
import * as v from 'valibot';
import { questionTypeSchema, sectionIdSchema } from '../../content/schema';
import {
  type GradedResponse,
  isTimingCause,
  LOSS_CAUSES,
} from '../exam/grading';
import { getAccuracySkillKey, skillKeySchema } from '../skills/skills';
import {
  computeSectionScores,
  getMarkShare,
  getUnplannedLoss,
  type SectionScore,
} from './score';

/** Null if no marks were lost, in which case the action is the daily drill. */
export const nextActionSchema = v.nullable(
  v.object({
    /** "parked": the only marks lost were on parked questions. */
    cause: v.picklist([...LOSS_CAUSES, 'parked']),
    skillKey: skillKeySchema,
    sectionId: sectionIdSchema,
    /** The marks lost to the cause, in the paper and in the section. Time and rushing exclude planned losses. */
    paperMarksLost: v.number(),
    sectionMarksLost: v.number(),
    /** The section's question type that lost most to the cause. */
    questionType: questionTypeSchema,
    typeMarksLost: v.number(),
  }),
);

export type NextAction = NonNullable<v.InferOutput<typeof nextActionSchema>>;
type Choice = Pick<NextAction, 'cause' | 'sectionId'>;

const sumLosses = (results: readonly GradedResponse[]) =>
  sumBy(results, result => result.marksAvailable - result.marks);

/** Returns a question's loss cause, with planned losses set apart as "parked". */
export function getCause({ lossCause, isParked }: GradedResponse) {
  return isParked && isTimingCause(lossCause) ? 'parked' : lossCause;
}

/** `scores` must hold a lost mark. */
function chooseCause(scores: readonly SectionScore[]): Choice {
  const measureTiming = (cause: 'time' | 'rushing') => ({
    cause,
    sectionId: maxBy(scores, score => getUnplannedLoss(score, cause))!
      .sectionId,
    marksLost: sumBy(scores, score => getUnplannedLoss(score, cause)),
  });
  const weakest = minBy(scores, getMarkShare)!;
  const { marksLost, ...choice } = maxBy<Choice & { marksLost: number }>(
    [
      measureTiming('time'),
      measureTiming('rushing'),
      {
        cause: 'accuracy',
        sectionId: weakest.sectionId,
        marksLost: weakest.marksLostAccuracy,
      },
    ],
    candidate => candidate.marksLost,
  );
  if (marksLost > 0) {
    return choice;
  }
  // The weakest section lost marks on parked questions alone.
  const inaccurate = minBy(
    scores.filter(score => score.marksLostAccuracy > 0),
    getMarkShare,
  );
  return inaccurate
    ? { cause: 'accuracy', sectionId: inaccurate.sectionId }
    : { cause: 'parked', sectionId: weakest.sectionId };
}

/**
 * Targets the largest of the unplanned time losses, the unplanned rushing losses, and the accuracy
 * losses of the section with the lowest share of its marks, with ties in that order.
 */
export function chooseNextAction(
  results: readonly GradedResponse[],
): NextAction | null {
  if (sumLosses(results) === 0) {
    return null;
  }
  const { cause, sectionId } = chooseCause(computeSectionScores(results));
  const paperLosses = results.filter(result => getCause(result) === cause);
  const sectionLosses = paperLosses.filter(
    result => result.sectionId === sectionId,
  );
  const typeLosses = uniq(
    sectionLosses.map(result => result.response.questionType),
  ).map(questionType => ({
    questionType,
    typeMarksLost: sumLosses(
      sectionLosses.filter(
        result => result.response.questionType === questionType,
      ),
    ),
  }));
  const accuracySkillKey = getAccuracySkillKey(sectionId);
  const skillKeys = {
    time: 'triage',
    rushing: 'pace',
    accuracy: accuracySkillKey,
    parked: accuracySkillKey,
  } as const;
  return {
    cause,
    skillKey: skillKeys[cause],
    sectionId,
    paperMarksLost: sumLosses(paperLosses),
    sectionMarksLost: sumLosses(sectionLosses),
    ...maxBy(typeLosses, loss => loss.typeMarksLost)!,
  };
}
