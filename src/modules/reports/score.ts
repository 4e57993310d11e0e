import { mapValues, sumBy, uniq } from 'es-toolkit';
import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { getSection } from '../../content/sections';
import type { GradedResponse, LossCause } from '../exam/grading';
import { getRules, type SessionFormat } from '../exam/sessionKinds';

/** `marks` plus the time, rushing and accuracy losses always equals `marksAvailable`. */
export const scoreSchema = v.object({
  marks: v.number(),
  marksAvailable: v.number(),
  marksLostTime: v.number(),
  marksLostRushing: v.number(),
  marksLostAccuracy: v.number(),
  /** The parts of the time and rushing losses that fell on parked questions. */
  plannedLostTime: v.number(),
  plannedLostRushing: v.number(),
});

export const sectionScoreSchema = v.object({
  sectionId: sectionIdSchema,
  ...scoreSchema.entries,
});

export type Score = v.InferOutput<typeof scoreSchema>;
export type SectionScore = v.InferOutput<typeof sectionScoreSchema>;
type Marks = Pick<Score, 'marks' | 'marksAvailable'>;

export function sumMarks(items: readonly Marks[]): Marks {
  return {
    marks: sumBy(items, item => item.marks),
    marksAvailable: sumBy(items, item => item.marksAvailable),
  };
}

function sumLostMarks(
  results: readonly GradedResponse[],
  cause: LossCause,
): number {
  return sumBy(results, result =>
    result.lossCause === cause ? result.marksAvailable - result.marks : 0,
  );
}

export function computeScore(results: readonly GradedResponse[]): Score {
  const parkedResults = results.filter(result => result.isParked);
  return {
    ...sumMarks(results),
    marksLostTime: sumLostMarks(results, 'time'),
    marksLostRushing: sumLostMarks(results, 'rushing'),
    marksLostAccuracy: sumLostMarks(results, 'accuracy'),
    plannedLostTime: sumLostMarks(parkedResults, 'time'),
    plannedLostRushing: sumLostMarks(parkedResults, 'rushing'),
  };
}

export function computeSectionScores(
  results: readonly GradedResponse[],
): SectionScore[] {
  return uniq(results.map(result => result.sectionId)).map(sectionId => ({
    sectionId,
    ...computeScore(results.filter(result => result.sectionId === sectionId)),
  }));
}

export function getMarkShare(score: Marks): number {
  return score.marks / score.marksAvailable;
}

export function sumScores(scores: readonly Score[]): Score {
  return mapValues(scoreSchema.entries, (_, field) =>
    sumBy(scores, score => score[field]),
  );
}

/** Returns the sections in a session's headline total. In a mock, Situational Judgement stands apart unless it is alone. */
export function getHeadlineSections(
  entry: SessionFormat & { sectionScores: SectionScore[] },
): SectionScore[] {
  const totalledScores = entry.sectionScores.filter(
    score => getSection(score.sectionId).isInTotal,
  );
  return getRules(entry).player === 'mock' && totalledScores.length > 0
    ? totalledScores
    : entry.sectionScores;
}

export function getHeadlineScore(
  entry: SessionFormat & { sectionScores: SectionScore[] },
): Score {
  return sumScores(getHeadlineSections(entry));
}

export function getMarksLost(score: Score, cause: LossCause): number {
  return {
    time: score.marksLostTime,
    rushing: score.marksLostRushing,
    accuracy: score.marksLostAccuracy,
  }[cause];
}

export function getPlannedLoss(score: Score, cause: LossCause): number {
  return {
    time: score.plannedLostTime,
    rushing: score.plannedLostRushing,
    accuracy: 0,
  }[cause];
}

export function getUnplannedLoss(score: Score, cause: LossCause): number {
  return getMarksLost(score, cause) - getPlannedLoss(score, cause);
}
