import type { SessionState } from '../exam/records';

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

/** Idempotent, so that recovery can repeat it. */
export function logSessionQuestions(
  log: QuestionLog,
  { session, responses }: SessionState,
): QuestionLog {
  const seenIds = new Set(log.seenIds);
  const missedIds = new Set(log.missedIds);
  for (const { questionId, isCorrect } of responses.slice(
    0,
    session.seenCount,
  )) {
    seenIds.delete(questionId);
    seenIds.add(questionId);
    if (session.status !== 'completed') {
      continue;
    }
    if (isCorrect) {
      missedIds.delete(questionId);
    } else {
      missedIds.add(questionId);
    }
  }
  return { seenIds, missedIds };
}

export function countUnseen(
  groups: readonly { questionIds: readonly string[] }[],
  log: QuestionLog,
): number {
  return groups
    .flatMap(group => group.questionIds)
    .filter(questionId => !log.seenIds.has(questionId)).length;
}
