import { sumBy } from 'es-toolkit';
import type { Question } from '../../content/types';
import { isAnswerComplete } from './marking';
import type {
  Response,
  Session,
  SessionRecord,
  SessionSection,
  SessionState,
} from './records';
import { getRules } from './sessionKinds';

export type ResponseStatus = 'answered' | 'incomplete' | 'unseen';

/** True while the current section accepts answers. */
export function isSectionOpen(session: Session): boolean {
  return session.status === 'inProgress' && session.phase === 'questions';
}

/** True for an abandoned free sprint, which can still be resumed. */
export function isSetAside({
  isFreeSprint,
  status,
}: Pick<Session, 'isFreeSprint' | 'status'>): boolean {
  return isFreeSprint && status === 'abandoned';
}

export function isLastSection(session: Session): boolean {
  return session.currentSectionIndex === session.sections.length - 1;
}

export function getQuestionIds({
  sections,
}: {
  sections: readonly { questionIds: string[] }[];
}): string[] {
  return sections.flatMap(section => section.questionIds);
}

export function getCurrentSection(session: Session): SessionSection {
  return session.sections[session.currentSectionIndex];
}

function countQuestionsBefore(session: Session, sectionIndex: number): number {
  return sumBy(
    session.sections.slice(0, sectionIndex),
    section => section.questionIds.length,
  );
}

/** Returns a section's range of `orderInSession`. `end` is exclusive. */
export function getSectionRange(
  session: Session,
  sectionIndex = session.currentSectionIndex,
) {
  return {
    start: countQuestionsBefore(session, sectionIndex),
    end: countQuestionsBefore(session, sectionIndex + 1),
  };
}

export function getSectionResponses(
  { session, responses }: SessionRecord,
  sectionIndex = session.currentSectionIndex,
): Response[] {
  const { start, end } = getSectionRange(session, sectionIndex);
  return responses.filter(
    ({ orderInSession }) => orderInSession >= start && orderInSession < end,
  );
}

/** Returns the position of a question within the current section, counting from 1. */
export function getQuestionNumber(
  session: Session,
  orderInSession = session.currentIndex,
): number {
  return orderInSession - getSectionRange(session).start + 1;
}

/** A question is seen once it is displayed, or when its mock section closes. */
export function getSeenResponses({
  session,
  responses,
}: SessionRecord): Response[] {
  const closedCount =
    getRules(session).player === 'mock'
      ? countQuestionsBefore(session, session.sectionEndings.length)
      : 0;
  return responses.filter(
    response => response.wasDisplayed || response.orderInSession < closedCount,
  );
}

export function getCurrentQuestion(state: SessionState): Question {
  return state.questions[state.session.currentIndex];
}

/** Returns the question after the current one, within its section. */
export function getFollowingQuestion({
  session,
  questions,
}: SessionState): Question | undefined {
  const index = session.currentIndex + 1;
  return index < getSectionRange(session).end ? questions[index] : undefined;
}

/** True if the current question has left the bank. */
export function isQuestionMissing(state: SessionState): boolean {
  return getCurrentQuestion(state).availability === 'missing';
}

export function getCurrentResponse(state: SessionState): Response {
  return state.responses[state.session.currentIndex];
}

/** Leaves out a withdrawn question, which carries no marks. */
export function countBlanks(responses: readonly Response[]): number {
  return responses.filter(
    ({ answer, marksAvailable }) => answer === null && marksAvailable > 0,
  ).length;
}

/** "Incomplete" covers a displayed question that is blank or partly answered. */
export function getResponseStatus(response: Response): ResponseStatus {
  if (isAnswerComplete(response.answer)) {
    return 'answered';
  }
  return response.wasDisplayed ? 'incomplete' : 'unseen';
}
