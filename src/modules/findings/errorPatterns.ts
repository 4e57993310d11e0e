import { maxBy } from 'es-toolkit';
import type { GradedResponse } from '../exam/grading';
import {
  listUnplannedLosses,
  summariseQuestions,
  summariseTypes,
} from './questionGroups';
import type { ErrorPattern } from './types';

/** A type is named if its share of the lost marks is this many times its share of the marks available. */
const COSTLY_TYPE_RATIO = 1.5;

/** Describes the accuracy losses in `results`, of which there must be one, by the first kind that applies. */
export function findErrorPattern(
  results: readonly GradedResponse[],
): ErrorPattern {
  const losses = listUnplannedLosses(results, 'accuracy');
  const errors = summariseQuestions(losses);
  const typeErrors = maxBy(summariseTypes(losses), group => group.marksLost)!;
  const questionType = typeErrors.questionType!;
  const lossShare = typeErrors.marksLost / errors.marksLost;
  const availableShare =
    summariseQuestions(
      results.filter(result => result.response.questionType === questionType),
    ).marksAvailable / summariseQuestions(results).marksAvailable;
  if (
    typeErrors.count > 1 &&
    lossShare >= Math.max(1 / 2, COSTLY_TYPE_RATIO * availableShare)
  ) {
    const typeMarksLost = typeErrors.marksLost;
    return { kind: 'costlyType', errors, questionType, typeMarksLost };
  }
  const halfCount = losses.filter(loss => loss.outcome === 'half').length;
  return halfCount > Math.max(1, losses.length / 2)
    ? { kind: 'nearMisses', errors, halfCount }
    : { kind: 'scatteredErrors', errors };
}
