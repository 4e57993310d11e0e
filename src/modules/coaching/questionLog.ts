import type { Session, SessionState } from '../exam/records';
import { getSeenQuestionIds } from '../exam/selectors';

/** Which questions the user has met. It survives deleting or abandoning a session. */
export interface QuestionLog {
  /** Iterates from the least to the most recently seen. */
  seenIds: ReadonlySet<string>;
  /** Questions that lost marks in the latest completed session that showed them. */
  missedIds: ReadonlySet<string>;
}

export const EMPTY_QUESTION_LOG: QuestionLog = {
  seenIds: new Set(),
  missedIds: new Set(),
};

export function logSeenQuestions(
  log: QuestionLog,
  session: Session,
): QuestionLog {
  const seenIds = new Set(log.seenIds);
  for (const questionId of getSeenQuestionIds(session)) {
    seenIds.delete(questionId);
    seenIds.add(questionId);
  }
  return { ...log, seenIds };
}

/** Idempotent, so that recovery can repeat it. */
export function logSessionQuestions(
  log: QuestionLog,
  { session, responses }: SessionState,
): QuestionLog {
  const missedIds = new Set(log.missedIds);
  const markedResponses =
    session.status === 'completed' ? responses.slice(0, session.seenCount) : [];
  for (const { questionId, isCorrect } of markedResponses) {
    if (isCorrect) {
      missedIds.delete(questionId);
    } else {
      missedIds.add(questionId);
    }
  }
  return logSeenQuestions({ ...log, missedIds }, session);
}

export function countUnseen(
  groups: readonly { questionIds: readonly string[] }[],
  log: QuestionLog,
): number {
  return groups
    .flatMap(group => group.questionIds)
    .filter(questionId => !log.seenIds.has(questionId)).length;
}
