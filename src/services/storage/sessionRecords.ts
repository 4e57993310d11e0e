import * as v from 'valibot';
import type { Content } from '../../content';
import { createBlankResponse } from '../../modules/exam/recorder';
import {
  type Response,
  responseSchema,
  type Session,
  sessionSchema,
  type SessionState,
} from '../../modules/exam/records';
import { getQuestionIds } from '../../modules/exam/selectors';
import { createRange } from '../../utils/collections';
import type { Database } from './database';
import { getReportKey, getResponseKey, getSessionKey } from './keys';

function getResponseKeys(sessionId: string, questionCount: number): string[] {
  return createRange(0, questionCount).map(index =>
    getResponseKey(sessionId, index),
  );
}

function writeResponses(
  database: Database,
  responses: readonly Response[],
): void {
  database.writeRecords(
    responses.map(response => [
      getResponseKey(response.sessionId, response.orderInSession),
      response,
    ]),
  );
}

/** Writes what differs from `savedState`. Responses go first, so a stored session is never ahead of them. */
export function writeSessionState(
  database: Database,
  state: SessionState,
  savedState: SessionState | null,
): void {
  writeResponses(
    database,
    state.responses.filter(
      (response, index) => response !== savedState?.responses[index],
    ),
  );
  database.writeRecord(getSessionKey(state.session.id), state.session);
}

/** A session that names a question missing from the bank cannot be opened, so it counts as damaged. */
export function readSessions(
  database: Database,
  { catalogue }: Content,
  sessionIds: readonly string[],
): Promise<(Session | null)[]> {
  const bankQuestionIds = new Set(
    [
      ...catalogue.packs,
      ...catalogue.mocks.flatMap(mock => mock.sections),
    ].flatMap(group => group.questionIds),
  );
  return database.readRecords(
    sessionIds.map(getSessionKey),
    v.pipe(
      sessionSchema,
      v.check(session =>
        getQuestionIds(session).every(id => bankQuestionIds.has(id)),
      ),
    ),
  );
}

/** Loads a session's questions and responses. An unreadable response is replaced with a blank one. */
export async function readSessionState(
  database: Database,
  content: Content,
  session: Session,
  seenIds: ReadonlySet<string>,
): Promise<SessionState> {
  const questionIds = getQuestionIds(session);
  const [questions, storedResponses] = await Promise.all([
    content.loadQuestions(questionIds),
    database.readRecords(
      getResponseKeys(session.id, questionIds.length),
      responseSchema,
    ),
  ]);
  const responses = questions.map(
    (question, index) =>
      storedResponses[index] ??
      createBlankResponse(
        session.id,
        question,
        index,
        !seenIds.has(question.id),
      ),
  );
  writeResponses(
    database,
    responses.filter((_, index) => storedResponses[index] === null),
  );
  return { session, responses, questions, visibility: 'hidden' };
}

/** The session record goes first: what a kill leaves behind is then recognisable as orphaned. */
export function removeSessionRecords(
  database: Database,
  sessionId: string,
  questionCount: number,
): void {
  database.removeKeys([getSessionKey(sessionId)]);
  database.removeKeys([
    getReportKey(sessionId),
    ...getResponseKeys(sessionId, questionCount),
  ]);
}
