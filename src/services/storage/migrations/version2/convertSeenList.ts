import { getQuestionIds } from '../../../../modules/exam/selectors';
import type { SeenLog } from '../../../../modules/history/seenLog';
import type { Version1Session } from './version1Records';

/**
 * Dates each seen question by its latest ended session. One whose session was deleted takes the date
 * of the next dated question in `seenIds`, or `nowMs`: the latest that it can have been seen.
 */
export function convertSeenList(
  seenIds: readonly string[],
  sessions: readonly Version1Session[],
  nowMs: number,
): SeenLog {
  const seenLog = new Map<string, number>();
  for (const session of sessions.filter(({ endedAt }) => endedAt !== null)) {
    const endedMs = Date.parse(session.endedAt!);
    for (const id of getQuestionIds(session).slice(0, session.seenCount)) {
      seenLog.set(id, Math.max(seenLog.get(id) ?? 0, endedMs));
    }
  }
  let laterMs = nowMs;
  for (const id of [...seenIds].reverse()) {
    laterMs = seenLog.get(id) ?? laterMs;
    seenLog.set(id, laterMs);
  }
  return seenLog;
}
