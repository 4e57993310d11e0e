import { range } from 'es-toolkit';
import type {
  Response,
  Session,
  SessionRecord,
} from '../../modules/exam/records';
import {
  getQuestionIds,
  getSectionRange,
  getSeenResponses,
} from '../../modules/exam/selectors';
import type { Database } from './database';

interface SessionOutline {
  id: string;
  sections: { questionIds: string[] }[];
}

type ResponseOutline = Pick<
  Response,
  'sessionId' | 'orderInSession' | 'questionId'
>;

const getResponseId = (sessionId: string, orderInSession: number) =>
  `${sessionId}:${orderInSession}`;

export function listResponseIds(session: SessionOutline): string[] {
  return range(getQuestionIds(session).length).map(index =>
    getResponseId(session.id, index),
  );
}

/** Creates the `readRecords` check that rejects a response which does not belong under its key. */
export function createResponseCheck(session: SessionOutline) {
  const questionIds = getQuestionIds(session);
  return <Data extends ResponseOutline>(response: Data, index: number) =>
    response.sessionId === session.id &&
    response.orderInSession === index &&
    response.questionId === questionIds[index]
      ? response
      : null;
}

function isSessionConsistent(session: Session, sessionId: string): boolean {
  const { start, end } = getSectionRange(session);
  return (
    session.id === sessionId &&
    [session.currentIndex, ...session.deferredIndexes].every(
      index => index >= start && index < end,
    )
  );
}

function hasEnded({ status, endedAt, endedOn }: Session): boolean {
  return status !== 'inProgress' && endedAt !== null && endedOn !== null;
}

export function writeActiveResponses(
  database: Database,
  responses: readonly Response[],
): void {
  database.writeRecords(
    'activeResponse',
    responses.map(response => [
      getResponseId(response.sessionId, response.orderInSession),
      response,
    ]),
  );
}

/** Writes what differs from `savedRecord`. The header goes last, so it is never ahead of the others. */
export function writeActiveSession(
  database: Database,
  { session, responses }: SessionRecord,
  savedRecord: SessionRecord | null,
): void {
  const { sections, ...header } = session;
  if (!savedRecord) {
    database.writeRecord('activeSections', sections, session.id);
  }
  writeActiveResponses(
    database,
    responses.filter(
      (response, index) => response !== savedRecord?.responses[index],
    ),
  );
  database.writeRecord('activeSession', header, session.id);
}

export function writeEndedSessions(
  database: Database,
  records: readonly SessionRecord[],
): void {
  database.writeRecords(
    'endedSession',
    records.map(({ session: { sections, ...header }, responses }) => [
      header.id,
      { header, sections, responses: [...responses] },
    ]),
  );
}

/** A session that ended during its first instructions has nothing to keep. */
export function isWorthKeeping(record: SessionRecord): boolean {
  return getSeenResponses(record).length > 0;
}

/** Replaces a session's active records with its ended one. Until its header is removed, it is still in progress. */
export function archiveSession(database: Database, record: SessionRecord) {
  const { session } = record;
  writeEndedSessions(database, [record].filter(isWorthKeeping));
  database.removeKeys([database.getKey('activeSession', session.id)]);
  database.removeKeys([
    database.getKey('activeSections', session.id),
    ...listResponseIds(session).map(id =>
      database.getKey('activeResponse', id),
    ),
  ]);
}

/** A header counts as damaged if its sections are unreadable. */
export async function readActiveSession(
  database: Database,
  sessionId: string,
): Promise<Session | null> {
  const sections = await database.readRecord('activeSections', sessionId);
  const [header] = await database.readRecords(
    'activeSession',
    [sessionId],
    data =>
      sections &&
      data.status === 'inProgress' &&
      isSessionConsistent({ ...data, sections }, sessionId)
        ? data
        : null,
  );
  return header && sections && { ...header, sections };
}

/** Omits a response that is missing or damaged. */
export async function readActiveResponses(
  database: Database,
  session: Session,
): Promise<Response[]> {
  const responses = await database.readRecords(
    'activeResponse',
    listResponseIds(session),
    createResponseCheck(session),
  );
  return responses.filter(response => response !== null);
}

/** Omits a session that is missing or damaged, and a damaged response within a session. */
export async function readEndedSessions(
  database: Database,
  sessionIds: readonly string[],
): Promise<SessionRecord[]> {
  const storedSessions = await database.readRecords(
    'endedSession',
    sessionIds,
    (data, index) => {
      const session = { ...data.header, sections: data.sections };
      if (
        !hasEnded(session) ||
        !isSessionConsistent(session, sessionIds[index])
      ) {
        return null;
      }
      const questionIds = getQuestionIds(session);
      const responses = data.responses.filter(
        response =>
          response &&
          response.questionId === questionIds[response.orderInSession],
      );
      return responses.length === data.responses.length
        ? data
        : { ...data, responses };
    },
  );
  return storedSessions
    .filter(stored => stored !== null)
    .map(({ header, sections, responses }) => ({
      session: { ...header, sections },
      responses: responses.filter(response => response !== null),
    }));
}

/** Removes an ended session, even while writes are failing. If it rejects, the session is still whole. */
export async function removeSessionNow(
  database: Database,
  sessionId: string,
): Promise<void> {
  // The header is still stored if the session's end waits behind a failing write.
  await database.removeKeysNow([
    database.getKey('report', sessionId),
    database.getKey('activeSession', sessionId),
  ]);
  await database.removeKeysNow([database.getKey('endedSession', sessionId)]);
}
