import type { Question, SectionId } from '../../content/types';
import { getCredit, getMarksAvailable } from './marking';
import type {
  Response,
  Session,
  SessionSection,
  SessionState,
} from './records';
import {
  getFinalWindowSeconds,
  getSectionRange,
  getTargetSeconds,
  isMock,
} from './selectors';

/** Fractions of a question's target time. */
export const GUESS_THRESHOLD = 0.15;
export const RUSHING_THRESHOLD = 0.5;

export type LossCause = 'time' | 'rushing' | 'accuracy';
export const LOSS_CAUSES: readonly LossCause[] = [
  'time',
  'rushing',
  'accuracy',
];

export interface GradedResponse {
  response: Response;
  sectionId: SectionId;
  targetSeconds: number;
  credit: number;
  marks: number;
  marksAvailable: number;
  isBlank: boolean;
  isGuess: boolean;
  /** Null if no marks were lost. */
  lossCause: LossCause | null;
}

function gradeResponse(
  session: Session,
  section: SessionSection,
  question: Question,
  response: Response,
): GradedResponse {
  const { answer, answeredAtRemainingSec, secondsSpent } = response;
  const targetSeconds = getTargetSeconds(session, question);
  const credit = getCredit(question, answer);
  const marksAvailable = getMarksAvailable(question);
  const isBlank = answer === null;
  const isInFinalWindow =
    (isMock(session) || session.drillMode === 'guess') &&
    answeredAtRemainingSec !== null &&
    answeredAtRemainingSec <= getFinalWindowSeconds(section);

  let lossCause: LossCause = 'accuracy';
  if (isBlank || isInFinalWindow) {
    lossCause = 'time';
  } else if (secondsSpent < RUSHING_THRESHOLD * targetSeconds) {
    lossCause = 'rushing';
  }
  return {
    response,
    sectionId: response.sectionId,
    targetSeconds,
    credit,
    marks: credit * marksAvailable,
    marksAvailable,
    isBlank,
    isGuess:
      !isBlank &&
      (isInFinalWindow || secondsSpent < GUESS_THRESHOLD * targetSeconds),
    lossCause: credit < 1 ? lossCause : null,
  };
}

/** Returns one result per question, in paper order. */
export function gradeSession({
  session,
  responses,
  questions,
}: SessionState): GradedResponse[] {
  return session.sections.flatMap((section, sectionIndex) => {
    const { start, end } = getSectionRange(session, sectionIndex);
    return responses
      .slice(start, end)
      .map(response =>
        gradeResponse(
          session,
          section,
          questions[response.orderInSession],
          response,
        ),
      );
  });
}
