import type { SectionId } from '../../content/types';
import { findParkedResponses } from './parking';
import type { Credit, Response, SessionRecord } from './records';
import {
  getSectionRange,
  getSectionResponses,
  getSeenResponses,
} from './selectors';
import { getRules, type SessionRules } from './sessionKinds';
import { getFinalWindowSeconds } from './timing';

/** Multiples of a question's target time. */
export const GUESS_THRESHOLD = 0.15;
export const RUSHING_THRESHOLD = 0.5;
export const LATE_DECISION_THRESHOLD = 1.5;

export const LOSS_CAUSES = ['time', 'rushing', 'accuracy'] as const;
export const OUTCOMES = ['right', 'half', 'wrong', 'blank'] as const;

export type LossCause = (typeof LOSS_CAUSES)[number];
export type Outcome = (typeof OUTCOMES)[number];
/** "workedLate" is an answer in the final 10% that had at least half of its target time. */
export type GuessKind = 'planned' | 'workedLate' | 'unplanned';

export interface GradedResponse {
  response: Response;
  sectionId: SectionId;
  sectionIndex: number;
  /** The position within the section, counting from 1. */
  number: number;
  targetSeconds: number;
  /** The time spent before the user first left the question. */
  firstVisitSeconds: number;
  credit: Credit;
  marks: number;
  marksAvailable: number;
  outcome: Outcome;
  /** False for a question that a drill's clock ran out before. It stays unseen, so it has no review. */
  isSeen: boolean;
  /** True for an answer after a drill's budget. It keeps its marks, but is blank for skills. */
  isOverBudget: boolean;
  /** True if the question is answered, and had at least half of its target time. */
  isWorked: boolean;
  isParked: boolean;
  isGoodTriageCall: boolean;
  /** Null if the answer is no guess. */
  guessKind: GuessKind | null;
  /** Null if no marks were lost. */
  lossCause: LossCause | null;
}

interface SectionContext {
  rules: SessionRules;
  sectionIndex: number;
  startIndex: number;
  finalWindowSeconds: number;
  seenResponses: ReadonlySet<Response>;
  parkedResponses: ReadonlySet<Response>;
}

export function isOverBudget({ answeredAtRemainingSec }: Response): boolean {
  return answeredAtRemainingSec !== null && answeredAtRemainingSec <= 0;
}

export function getOutcome({
  answer,
  credit,
}: Pick<Response, 'answer' | 'credit'>): Outcome {
  if (answer === null) {
    return 'blank';
  }
  return ({ 0: 'wrong', 0.5: 'half', 1: 'right' } as const)[credit];
}

export function isTimingCause(
  cause: LossCause | 'parked' | null | undefined,
): boolean {
  return cause === 'time' || cause === 'rushing';
}

/** An answer that was worked late is no guess, and neither is a blank. */
export function wasGuessed({ guessKind, outcome }: GradedResponse): boolean {
  return (
    outcome !== 'blank' &&
    (guessKind === 'planned' || guessKind === 'unplanned')
  );
}

/** The guess drill credits every planned guess, however many there are. */
export function isShownAsParked(
  result: GradedResponse,
  { measures }: SessionRules,
): boolean {
  return measures === 'guessOnly'
    ? result.guessKind === 'planned'
    : result.isParked;
}

/** Version 1 stored no visits. Its first action stands in for a deferral, and its totals otherwise. */
function getFirstVisit(response: Response) {
  const { firstVisit, firstAction, firstActionSeconds } = response;
  if (firstVisit) {
    return firstVisit;
  }
  return firstAction === 'answer' || firstActionSeconds === null
    ? response
    : { secondsSpent: firstActionSeconds, credit: 0 };
}

function getGuessKind(
  response: Response,
  rules: SessionRules,
  isInFinalWindow: boolean,
  isWorked: boolean,
): GuessKind | null {
  const isGuessDrill = rules.measures === 'guessOnly';
  if (response.answer === null) {
    return isGuessDrill ? 'unplanned' : null;
  }
  const isGuess =
    isInFinalWindow ||
    response.secondsSpent < GUESS_THRESHOLD * response.targetSeconds ||
    (isGuessDrill && response.flagged);
  if (!isGuess) {
    return null;
  }
  if (response.wasDeferredBeforeAnswer) {
    return 'planned';
  }
  return isWorked ? 'workedLate' : 'unplanned';
}

function gradeResponse(
  response: Response,
  context: SectionContext,
): GradedResponse {
  const { credit, marksAvailable, targetSeconds, answeredAtRemainingSec } =
    response;
  const isBlank = response.answer === null;
  const isParked = context.parkedResponses.has(response);
  const isWorked =
    !isBlank && response.secondsSpent >= RUSHING_THRESHOLD * targetSeconds;
  const isInFinalWindow =
    context.rules.hasFinalWindow &&
    answeredAtRemainingSec !== null &&
    answeredAtRemainingSec <= context.finalWindowSeconds;
  const firstVisit = getFirstVisit(response);
  const wasSolvedOnFirstVisit =
    firstVisit.credit === 1 &&
    firstVisit.secondsSpent >= GUESS_THRESHOLD * targetSeconds;

  let lossCause: LossCause = isWorked ? 'accuracy' : 'rushing';
  if (isBlank || isInFinalWindow || isOverBudget(response)) {
    lossCause = 'time';
  }
  return {
    response,
    sectionId: response.sectionId,
    sectionIndex: context.sectionIndex,
    number: response.orderInSession - context.startIndex + 1,
    targetSeconds,
    firstVisitSeconds: firstVisit.secondsSpent,
    credit,
    marks: credit * marksAvailable,
    marksAvailable,
    outcome: getOutcome(response),
    isSeen: context.seenResponses.has(response),
    isOverBudget: isOverBudget(response),
    isWorked,
    isParked,
    isGoodTriageCall:
      !isBlank &&
      firstVisit.secondsSpent <= LATE_DECISION_THRESHOLD * targetSeconds &&
      (isParked || wasSolvedOnFirstVisit),
    guessKind: getGuessKind(response, context.rules, isInFinalWindow, isWorked),
    lossCause: credit < 1 ? lossCause : null,
  };
}

/**
 * Returns one result per marked question, in paper order. All of a closed section is marked; of a
 * section that never closed, only the questions that were displayed.
 */
export function gradeSession(record: SessionRecord): GradedResponse[] {
  const { session } = record;
  const seenResponses = new Set(getSeenResponses(record));
  return session.sections.flatMap((section, sectionIndex) => {
    const responses = getSectionResponses(record, sectionIndex);
    const isClosed = sectionIndex < session.sectionEndings.length;
    const context: SectionContext = {
      rules: getRules(session),
      sectionIndex,
      startIndex: getSectionRange(session, sectionIndex).start,
      finalWindowSeconds: getFinalWindowSeconds(section),
      seenResponses,
      parkedResponses: new Set(findParkedResponses(responses)),
    };
    return responses
      .filter(
        response =>
          response.marksAvailable > 0 && (isClosed || response.wasDisplayed),
      )
      .map(response => gradeResponse(response, context));
  });
}
