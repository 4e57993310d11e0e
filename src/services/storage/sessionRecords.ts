import * as v from 'valibot';
import type { Content } from '../../content';
import { addReadingTime } from '../../modules/exam/readingTime';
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
import {
  getReportKey,
  getResponseKey,
  getSectionsKey,
  getSessionKey,
} from './keys';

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

/** Writes what differs from `savedState`. The session record goes last, so it is never ahead of the others. */
export function writeSessionState(
  database: Database,
  state: SessionState,
  savedState: SessionState | null,
): void {
  // The sections list every question and never change, so they are written once, under their own key.
  const { sections, ...sessionFields } = state.session;
  if (!savedState) {
    database.writeRecord(getSectionsKey(sessionFields.id), sections);
  }
  writeResponses(
    database,
    state.responses.filter(
      (response, index) => response !== savedState?.responses[index],
    ),
  );
  database.writeRecord(getSessionKey(sessionFields.id), sessionFields);
}

/** A session counts as damaged if its sections are unreadable or name a question missing from the bank. */
export async function readSessions(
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
  const sectionLists = await database.readRecords(
    sessionIds.map(getSectionsKey),
    sessionSchema.entries.sections,
  );
  return database.readRecords(
    sessionIds.map(getSessionKey),
    v.pipe(
      v.looseObject({ id: v.string() }),
      v.transform((fields): unknown => ({
        ...fields,
        sections: sectionLists[sessionIds.indexOf(fields.id)],
      })),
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
    content.loadQuestions(questionIds).then(addReadingTime),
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
    getSectionsKey(sessionId),
    getReportKey(sessionId),
    ...getResponseKeys(sessionId, questionCount),
  ]);
}
