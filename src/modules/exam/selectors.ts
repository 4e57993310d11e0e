import type { Question } from '../../content/types';
import { sumBy } from '../../utils/collections';
import { isAnswerComplete } from './marking';
import type {
  DrillMode,
  Response,
  Session,
  SessionSection,
  SessionState,
} from './records';

const TIME_LIMITED_DRILL_MODES: DrillMode[] = ['triage', 'guess', 'stamina'];

export type ResponseStatus = 'answered' | 'incomplete' | 'unseen';

export function isMock(session: Pick<Session, 'type'>): boolean {
  return session.type !== 'drill';
}

export function hasTimeLimit({
  drillMode,
}: Pick<Session, 'drillMode'>): boolean {
  return drillMode === null || TIME_LIMITED_DRILL_MODES.includes(drillMode);
}

export function isSectionOpen(session: Session): boolean {
  return session.status === 'inProgress' && session.sectionStatus === 'open';
}

export function getQuestionIds({
  sections,
}: Pick<Session, 'sections'>): string[] {
  return sections.flatMap(section => section.questionIds);
}

export function getSeenQuestionIds(session: Session): string[] {
  return getQuestionIds(session).slice(0, session.seenCount);
}

export function getCurrentSection(session: Session): SessionSection {
  return session.sections[session.currentSectionIndex];
}

/** Returns a section's range of `orderInSession`. `end` is exclusive. */
export function getSectionRange(
  session: Session,
  sectionIndex = session.currentSectionIndex,
) {
  const start = sumBy(
    session.sections.slice(0, sectionIndex),
    section => section.questionIds.length,
  );
  return {
    start,
    end: start + session.sections[sectionIndex].questionIds.length,
  };
}

/** Returns the position of a question within its section, counting from 1. */
export function getQuestionNumber(
  session: Session,
  orderInSession: number,
): number {
  return session.sections.flatMap(section =>
    section.questionIds.map((_, index) => index + 1),
  )[orderInSession];
}

export function getSectionResponses({
  session,
  responses,
}: SessionState): Response[] {
  const { start, end } = getSectionRange(session);
  return responses.slice(start, end);
}

export function getCurrentQuestion(state: SessionState): Question {
  return state.questions[state.session.currentIndex];
}

export function getCurrentResponse(state: SessionState): Response {
  return state.responses[state.session.currentIndex];
}

/** Returns the question's target, scaled by the session's extra time. */
export function getTargetSeconds(
  session: Pick<Session, 'timeMultiplier'>,
  question: Question,
): number {
  return question.targetSeconds * session.timeMultiplier;
}

/** Returns the length of the section's final 10%, in which an answer counts as a guess. */
export function getFinalWindowSeconds(section: SessionSection): number {
  return Math.floor(section.durationSeconds / 10);
}

/** Returns Infinity if no clock is running. */
export function getDeadlineMs(session: Session): number {
  return isSectionOpen(session) && hasTimeLimit(session)
    ? Date.parse(session.sectionDeadlines[session.currentSectionIndex])
    : Infinity;
}

/** Without a time limit, this is the unspent budget, which can be negative. */
export function getRemainingMs({ session, responses }: SessionState): number {
  if (!hasTimeLimit(session)) {
    return (
      1000 *
      (getCurrentSection(session).durationSeconds -
        sumBy(responses, response => response.secondsSpent))
    );
  }
  return isSectionOpen(session)
    ? Math.max(0, getDeadlineMs(session) - session.lastTickMs)
    : 0;
}

export function getRemainingSeconds(state: SessionState): number {
  // Adding 0 turns -0, which JSON cannot store, into 0.
  return Math.ceil(getRemainingMs(state) / 1000) + 0;
}

export function isOverTarget(state: SessionState): boolean {
  return (
    getCurrentResponse(state).secondsSpent >=
    getTargetSeconds(state.session, getCurrentQuestion(state))
  );
}

/**
 * Returns the seconds saved against the targets so far; negative when behind. A question that is
 * current or still unanswered contributes only its overrun, so skipping saves nothing.
 */
export function getSecondsAhead({
  session,
  responses,
  questions,
}: SessionState): number {
  return sumBy(responses, ({ orderInSession, secondsSpent, answer }) => {
    const savedSeconds =
      getTargetSeconds(session, questions[orderInSession]) - secondsSpent;
    const isFinished =
      orderInSession !== session.currentIndex && isAnswerComplete(answer);
    return isFinished ? savedSeconds : Math.min(0, savedSeconds);
  });
}

export function wasDeferredFirst({ firstAction }: Response): boolean {
  return firstAction === 'flag' || firstAction === 'skip';
}

/** "Incomplete" covers a displayed question that is blank or partly answered. */
export function getResponseStatus(response: Response): ResponseStatus {
  if (isAnswerComplete(response.answer)) {
    return 'answered';
  }
  return response.wasDisplayed ? 'incomplete' : 'unseen';
}
