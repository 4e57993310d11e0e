import { without } from 'es-toolkit';
import {
  getTypeSectionId,
  QUESTION_TYPES_BY_SECTION,
  type QuestionType,
} from '../../content/questionTypes';
import type { SectionId } from '../../content/types';
import {
  countStandardErrors,
  getSampleMean,
  getSampleVariance,
  mergeSamples,
} from '../skills/sample';
import { RATED_EVIDENCE_COUNT } from '../skills/skills';
import {
  computeFigures,
  createCreditSample,
  createOverrunSample,
  type TypeFigures,
} from './typeFigures';
import {
  sumTypeRecords,
  type TypeRecords,
  type WeightedTally,
} from './typeRecords';

/** Below this, the normal approximation behind each test is too poor to use. */
export const MIN_TESTED_ANSWER_COUNT = 10;
/** In standard errors. It is high because every user has 21 types tested. */
const FAULT_THRESHOLD = 2.8;
/** In standard errors. It is lower, because postponing an ordinary type by mistake costs little. */
const LOW_YIELD_THRESHOLD = 2;

// A difference must also be large enough to matter.
const STRONG_ACCURACY = 0.8;
const MIN_ACCURACY_GAP = 0.1;
const MIN_SLOW_TIME_RATIO = 1.15;
const MAX_LOW_YIELD_RATIO = 0.75;

/** "suspected" is a fault that is large enough to matter, but within noise. */
export type FaultStatus = 'untested' | 'absent' | 'suspected' | 'confirmed';
export type TypeVerdict =
  'weakAndSlow' | 'weak' | 'slow' | 'noFault' | 'tooEarly';

export interface TypeAssessment {
  questionType: QuestionType;
  sectionId: SectionId;
  figures: TypeFigures | null;
  /** Null unless the latest attempts came from a type drill, and were not the first. */
  figuresBeforeDrill: TypeFigures | null;
  /** The section's other types, pooled. */
  restFigures: TypeFigures | null;
  /** Accuracy, against the rest of the section. */
  weakness: FaultStatus;
  /** Time, against the target. */
  slowness: FaultStatus;
  /** Marks a minute, against the rest of the section. */
  lowYield: FaultStatus;
  verdict: TypeVerdict;
}

function getFaultStatus(
  isMaterial: boolean,
  isSignificant: boolean,
): FaultStatus {
  if (!isMaterial) {
    return 'absent';
  }
  return isSignificant ? 'confirmed' : 'suspected';
}

function testWeakness(tally: WeightedTally, rest: WeightedTally): FaultStatus {
  const credits = createCreditSample(tally);
  const restCredits = createCreditSample(rest);
  const accuracy = getSampleMean(credits);
  return getFaultStatus(
    accuracy < STRONG_ACCURACY &&
      getSampleMean(restCredits) - accuracy >= MIN_ACCURACY_GAP,
    countStandardErrors(restCredits, credits) >= FAULT_THRESHOLD,
  );
}

function testSlowness(tally: WeightedTally): FaultStatus {
  const overruns = createOverrunSample(tally);
  const standardError = Math.sqrt(getSampleVariance(overruns) / overruns.count);
  return getFaultStatus(
    tally.seconds >= MIN_SLOW_TIME_RATIO * tally.targetSeconds,
    getSampleMean(overruns) >= FAULT_THRESHOLD * standardError,
  );
}

/** Compares an answer's marks with what its time would earn on the other types. Both credit and time add noise. */
function testLowYield(tally: WeightedTally, rest: WeightedTally): FaultStatus {
  const restMarksPerSecond = rest.marks / rest.seconds;
  const marks = tally.marks / tally.weight;
  const expectedMarks = (restMarksPerSecond * tally.seconds) / tally.weight;
  const credits = [tally, rest].map(createCreditSample);
  const overruns = [tally, rest].map(createOverrunSample);
  const variance =
    (tally.marksAvailable / tally.weight) ** 2 *
      getSampleVariance(mergeSamples(credits)) +
    restMarksPerSecond ** 2 * getSampleVariance(mergeSamples(overruns));
  const standardError = Math.sqrt(
    variance * (1 / credits[0].count + 1 / credits[1].count),
  );
  return getFaultStatus(
    marks < MAX_LOW_YIELD_RATIO * expectedMarks,
    expectedMarks - marks >= LOW_YIELD_THRESHOLD * standardError,
  );
}

function getVerdict(
  weakness: FaultStatus,
  slowness: FaultStatus,
  answerCount: number,
): TypeVerdict {
  if (weakness === 'confirmed') {
    return slowness === 'confirmed' ? 'weakAndSlow' : 'weak';
  }
  if (slowness === 'confirmed') {
    return 'slow';
  }
  const isFaultAbsent = weakness === 'absent' && slowness === 'absent';
  return isFaultAbsent && answerCount >= RATED_EVIDENCE_COUNT
    ? 'noFault'
    : 'tooEarly';
}

export function assessType(
  records: TypeRecords,
  questionType: QuestionType,
): TypeAssessment {
  const sectionId = getTypeSectionId(questionType);
  const tally = sumTypeRecords(records, [questionType]);
  const rest = sumTypeRecords(
    records,
    without(QUESTION_TYPES_BY_SECTION[sectionId], questionType),
  );
  const isTestable = tally.answerCount >= MIN_TESTED_ANSWER_COUNT;
  const isComparable =
    isTestable && rest.answerCount >= MIN_TESTED_ANSWER_COUNT;
  const weakness = isComparable ? testWeakness(tally, rest) : 'untested';
  const slowness = isTestable ? testSlowness(tally) : 'untested';
  return {
    questionType,
    sectionId,
    figures: computeFigures(tally),
    figuresBeforeDrill: computeFigures(records[questionType]?.tallyBeforeDrill),
    restFigures: computeFigures(rest),
    weakness,
    slowness,
    lowYield: isComparable ? testLowYield(tally, rest) : 'untested',
    verdict: getVerdict(weakness, slowness, tally.answerCount),
  };
}

export function assessSectionTypes(
  records: TypeRecords,
  sectionId: SectionId,
): TypeAssessment[] {
  return QUESTION_TYPES_BY_SECTION[sectionId].map(questionType =>
    assessType(records, questionType),
  );
}
