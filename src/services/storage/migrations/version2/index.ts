import { partition } from 'es-toolkit';
import { getQuestionIds } from '../../../../modules/exam/selectors';
import { processSessionBatches } from '../../batches';
import type { Database } from '../../database';
import { listIds, type ParsedKey } from '../../keys';
import { writeSeenLog } from '../../progressRecords';
import {
  createResponseCheck,
  listResponseIds,
  writeActiveSession,
  writeEndedSessions,
} from '../../sessionRecords';
import type { MigrationContext } from '../types';
import { convertSeenList } from './convertSeenList';
import { convertSession, type Version1Bank } from './convertSession';
import { VERSION_1_RECORDS, type Version1Session } from './version1Records';

const DERIVED_NAMES = ['overview', 'history', 'report', 'dailyDrill'];

const openVersion1 = (database: Database) =>
  database.openTable(VERSION_1_RECORDS);

function isConsistent(session: Version1Session, bank: Version1Bank): boolean {
  const { type, sections, sectionDeadlines, currentSectionIndex } = session;
  return (
    currentSectionIndex < sections.length &&
    (type === 'drill' || currentSectionIndex < sectionDeadlines.length) &&
    getQuestionIds(session).every(id => id in bank)
  );
}

async function readSessions(
  database: Database,
  sessionIds: string[],
  bank: Version1Bank,
): Promise<Version1Session[]> {
  const version1 = openVersion1(database);
  const sectionLists = await version1.readRecords('sections', sessionIds);
  const addSections = <Header>(header: Header, index: number) => ({
    ...header,
    sections: sectionLists[index] ?? [],
  });
  const headers = await version1.readRecords(
    'session',
    sessionIds,
    (header, index) =>
      header.id === sessionIds[index] &&
      isConsistent(addSections(header, index), bank)
        ? header
        : null,
  );
  return headers.flatMap((header, index) =>
    header ? addSections(header, index) : [],
  );
}

async function readResponses(database: Database, session: Version1Session) {
  const responses = await openVersion1(database).readRecords(
    'response',
    listResponseIds(session),
    createResponseCheck(session),
  );
  return responses.filter(response => response !== null);
}

/** A session's old header is removed after its new records are written, and before its other old ones. */
async function migrateSessions(
  database: Database,
  sessions: readonly Version1Session[],
  bank: Version1Bank,
): Promise<void> {
  const { getKey } = openVersion1(database);
  const records = await Promise.all(
    sessions.map(async session =>
      convertSession(session, await readResponses(database, session), bank),
    ),
  );
  const [activeRecords, endedRecords] = partition(
    records,
    ({ session }) => session.status === 'inProgress',
  );
  writeEndedSessions(database, endedRecords);
  activeRecords.forEach(record => writeActiveSession(database, record, null));
  database.removeKeys(sessions.map(({ id }) => getKey('session', id)));
  database.removeKeys(
    sessions.flatMap(session => [
      getKey('sections', session.id),
      ...listResponseIds(session).map(id => getKey('response', id)),
    ]),
  );
  // On a full device this waits, so that the app never opens on a mixture of formats.
  await database.waitForWrites();
}

/** Removes the derived records, and the parts of sessions that have no header, not even a damaged one. */
function removeStaleRecords(database: Database, keys: readonly ParsedKey[]) {
  const headerIds = new Set(
    keys.filter(({ name }) => name === 'session').map(({ id }) => id),
  );
  database.removeKeys(
    keys
      .filter(
        ({ name, id, isDamagedCopy }) =>
          !isDamagedCopy &&
          (DERIVED_NAMES.includes(name) ||
            (['sections', 'response'].includes(name) && !headerIds.has(id))),
      )
      .map(({ key }) => key),
  );
}

/** Stores with each response what it was marked against, and dates the seen questions. */
export async function migrateToVersion2({
  database,
  nowMs,
  onProgress,
}: MigrationContext): Promise<void> {
  const version1 = openVersion1(database);
  const keys = await database.listKeys();
  removeStaleRecords(database, keys);
  const sessionIds = listIds(keys, 'session');
  // A first launch also runs this migration, and must not pay for the bank.
  let bank: Version1Bank = {};
  if (sessionIds.length > 0) {
    onProgress(0);
    bank = (await import('./version1Bank.json'))
      .default as unknown as Version1Bank;
  }
  const sessions = await readSessions(database, sessionIds, bank);

  // The seen list goes first, because its dates come from the unconverted sessions.
  const questionLog = await version1.readRecord('questionLog');
  if (questionLog) {
    writeSeenLog(
      database,
      convertSeenList(questionLog.seenIds, sessions, nowMs),
    );
    database.removeKeys([version1.getKey('questionLog')]);
  }
  await processSessionBatches(sessions, onProgress, batch =>
    migrateSessions(database, batch, bank),
  );
}
