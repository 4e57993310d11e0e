import { without } from 'es-toolkit';
import {
  getTypeSectionId,
  QUESTION_TYPES_BY_SECTION,
  type QuestionType,
} from '../../content/questionTypes';
import type { SectionId } from '../../content/types';
import { RATED_EVIDENCE_COUNT } from '../skills/skills';
import { TRAINER_BY_QUESTION_TYPE, type TrainerId } from '../trainers/trainers';
import {
  type FaultStatus,
  testLowYield,
  testSlowness,
  testWeakness,
} from './faults';
import { computeFigures, type TypeFigures } from './typeFigures';
import {
  sumTypeRecords,
  type TypeRecords,
  type WeightedTally,
} from './typeRecords';

/** "improved" was weak or slow until its latest drill. */
export type TypeVerdict =
  'weakAndSlow' | 'weak' | 'slow' | 'improved' | 'noFault' | 'tooEarly';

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
  /** The speed trainer that helps, if the type is slow and has one. */
  trainerId?: TrainerId;
}

/** True if `before` had a confirmed fault, and its figure is better in `after`. */
function hasFaultImproved(
  before: WeightedTally,
  after: WeightedTally,
  rest: WeightedTally,
): boolean {
  const earlier = computeFigures(before)!;
  const later = computeFigures(after)!;
  return (
    (testWeakness(before, rest) === 'confirmed' &&
      later.accuracy > earlier.accuracy) ||
    (testSlowness(before) === 'confirmed' &&
      later.timeRatio < earlier.timeRatio)
  );
}

function getVerdict(
  { weakness, slowness }: Pick<TypeAssessment, 'weakness' | 'slowness'>,
  tally: WeightedTally,
  tallyBeforeDrill: WeightedTally | null,
  rest: WeightedTally,
): TypeVerdict {
  if (weakness === 'confirmed') {
    return slowness === 'confirmed' ? 'weakAndSlow' : 'weak';
  }
  if (slowness === 'confirmed') {
    return 'slow';
  }
  if (tallyBeforeDrill && hasFaultImproved(tallyBeforeDrill, tally, rest)) {
    return 'improved';
  }
  const isFaultAbsent = weakness === 'absent' && slowness === 'absent';
  return isFaultAbsent && tally.answerCount >= RATED_EVIDENCE_COUNT
    ? 'noFault'
    : 'tooEarly';
}

export function assessType(
  records: TypeRecords,
  questionType: QuestionType,
): TypeAssessment {
  const sectionId = getTypeSectionId(questionType);
  const tally = sumTypeRecords(records, [questionType]);
  const tallyBeforeDrill = records[questionType]?.tallyBeforeDrill ?? null;
  const rest = sumTypeRecords(
    records,
    without(QUESTION_TYPES_BY_SECTION[sectionId], questionType),
  );
  const weakness = testWeakness(tally, rest);
  const slowness = testSlowness(tally);
  return {
    questionType,
    sectionId,
    figures: computeFigures(tally),
    figuresBeforeDrill: computeFigures(tallyBeforeDrill),
    restFigures: computeFigures(rest),
    weakness,
    slowness,
    lowYield: testLowYield(tally, rest),
    verdict: getVerdict({ weakness, slowness }, tally, tallyBeforeDrill, rest),
    trainerId:
      slowness === 'confirmed'
        ? TRAINER_BY_QUESTION_TYPE[questionType]
        : undefined,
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
