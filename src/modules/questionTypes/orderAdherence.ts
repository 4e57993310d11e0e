import { uniq } from 'es-toolkit';
import type { QuestionType } from '../../content/questionTypes';
import type { SectionId } from '../../content/types';
import {
  type GradedResponse,
  isTimingCause,
  RUSHING_THRESHOLD,
} from '../exam/grading';
import { getParkingLimit } from '../exam/parking';
import {
  isBlank,
  type QuestionGroup,
  summariseQuestions,
} from '../findings/questionGroups';
import { getOrderOfAttack } from './orderOfAttack';
import type { TypeRecords } from './typeRecords';

/** What one section of a mock did with the type that its order of attack leaves until last. */
export interface OrderAdherence {
  sectionId: SectionId;
  questionType: QuestionType;
  verdict: 'followed' | 'partlyFollowed' | 'notFollowed';
  postponedCount: number;
  /** The postponed questions that never got a guess. */
  blankCount: number;
  workedInTurn: QuestionGroup;
  /** Whether the section lost a mark to time or rushing. */
  hasTimingLoss: boolean;
}

function getDepartureSeconds({ response }: GradedResponse): number {
  return response.firstVisit?.sectionElapsedSeconds ?? Infinity;
}

/**
 * Lists the later questions that the order puts before `result`: those of other types on its
 * stimulus or, if its stimulus has no other type, in its section.
 */
function listPreferredQuestions(
  { response }: GradedResponse,
  sectionResults: readonly GradedResponse[],
): GradedResponse[] {
  const inSection = sectionResults.filter(
    other => other.response.questionType !== response.questionType,
  );
  const inSet = inSection.filter(
    other => other.response.stimulusId === response.stimulusId,
  );
  return (inSet.length > 0 ? inSet : inSection).filter(
    other => other.response.orderInSession > response.orderInSession,
  );
}

/** Returns null if the user had no choice to make, or answered too quickly for the order to matter. */
function classifyChoice(
  result: GradedResponse,
  sectionResults: readonly GradedResponse[],
): 'postponed' | 'workedInTurn' | null {
  const { firstVisit, wasDeferred, readingSeconds, targetSeconds } =
    result.response;
  const preferred = listPreferredQuestions(result, sectionResults);
  if (firstVisit === null || preferred.length === 0) {
    return null;
  }
  const wasJumpedOver = preferred.some(
    other => getDepartureSeconds(other) < getDepartureSeconds(result),
  );
  if (wasJumpedOver) {
    return 'postponed';
  }
  const wasWorked =
    firstVisit.secondsSpent - readingSeconds >=
    RUSHING_THRESHOLD * (targetSeconds - readingSeconds);
  if (wasWorked) {
    return 'workedInTurn';
  }
  return wasDeferred ? 'postponed' : null;
}

/** A type with more questions than can be parked needs only most of them postponed. */
function getVerdict(
  postponedCount: number,
  workedCount: number,
  parkingLimit: number,
): OrderAdherence['verdict'] {
  if (postponedCount === 0) {
    return 'notFollowed';
  }
  const isOverLimit = postponedCount + workedCount > parkingLimit;
  return workedCount === 0 || (isOverLimit && postponedCount > workedCount)
    ? 'followed'
    : 'partlyFollowed';
}

function measureSectionAdherence(
  questionType: QuestionType,
  sectionResults: readonly GradedResponse[],
): OrderAdherence | null {
  const listResults = (choice: ReturnType<typeof classifyChoice>) =>
    sectionResults.filter(
      result =>
        result.response.questionType === questionType &&
        classifyChoice(result, sectionResults) === choice,
    );
  const postponed = listResults('postponed');
  const workedInTurn = listResults('workedInTurn');
  if (postponed.length + workedInTurn.length === 0) {
    return null;
  }
  return {
    sectionId: sectionResults[0].sectionId,
    questionType,
    verdict: getVerdict(
      postponed.length,
      workedInTurn.length,
      getParkingLimit(sectionResults.length),
    ),
    postponedCount: postponed.length,
    blankCount: postponed.filter(isBlank).length,
    workedInTurn: summariseQuestions(workedInTurn),
    hasTimingLoss: sectionResults.some(({ lossCause }) =>
      isTimingCause(lossCause),
    ),
  };
}

/**
 * Says whether a mock followed the orders of attack in `recordsBefore`, the type records as they were
 * when it began. A section is left out if it had no ranked order, or gave no occasion to follow it.
 */
export function measureOrderAdherence(
  recordsBefore: TypeRecords,
  results: readonly GradedResponse[],
): OrderAdherence[] {
  return uniq(results.map(result => result.sectionId)).flatMap(sectionId => {
    const order = getOrderOfAttack(recordsBefore, sectionId);
    if (order.kind !== 'ranked') {
      return [];
    }
    const sectionResults = results.filter(
      result => result.sectionId === sectionId,
    );
    return (
      measureSectionAdherence(order.last.questionType, sectionResults) ?? []
    );
  });
}
