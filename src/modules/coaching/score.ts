import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { sumBy } from '../../utils/collections';
import type { GradedResponse, LossCause } from '../exam/grading';

/** `marks` plus the three losses always equals `marksAvailable`. */
export const scoreSchema = v.object({
  marks: v.number(),
  marksAvailable: v.number(),
  marksLostTime: v.number(),
  marksLostRushing: v.number(),
  marksLostAccuracy: v.number(),
});

export const sectionScoreSchema = v.object({
  sectionId: sectionIdSchema,
  ...scoreSchema.entries,
});

export type Score = v.InferOutput<typeof scoreSchema>;
export type SectionScore = v.InferOutput<typeof sectionScoreSchema>;

export function computeScore(results: readonly GradedResponse[]): Score {
  const sumLostMarks = (cause: LossCause) =>
    sumBy(results, result =>
      result.lossCause === cause ? result.marksAvailable - result.marks : 0,
    );
  return {
    marks: sumBy(results, result => result.marks),
    marksAvailable: sumBy(results, result => result.marksAvailable),
    marksLostTime: sumLostMarks('time'),
    marksLostRushing: sumLostMarks('rushing'),
    marksLostAccuracy: sumLostMarks('accuracy'),
  };
}

export function getMarksLost(score: Score, cause: LossCause): number {
  return {
    time: score.marksLostTime,
    rushing: score.marksLostRushing,
    accuracy: score.marksLostAccuracy,
  }[cause];
}
