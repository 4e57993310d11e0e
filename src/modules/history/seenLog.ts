import dayjs from 'dayjs';
import { sumBy } from 'es-toolkit';
import type { SessionRecord } from '../exam/records';
import { getSeenResponses } from '../exam/selectors';

/** A question is new again this long after it was last seen. */
export const SEEN_DAY_COUNT = 120;

/** When each question was last seen, in epoch milliseconds. It survives deleting a session, and a reset. */
export type SeenLog = ReadonlyMap<string, number>;

export const EMPTY_SEEN_LOG: SeenLog = new Map();

/** Idempotent, and independent of the order of `records`, so that recovery can repeat it. */
export function logSeenQuestions(
  log: SeenLog,
  records: readonly SessionRecord[],
): SeenLog {
  const updatedLog = new Map(log);
  for (const record of records) {
    for (const { questionId } of getSeenResponses(record)) {
      updatedLog.set(
        questionId,
        Math.max(updatedLog.get(questionId) ?? 0, record.session.lastTickMs),
      );
    }
  }
  return updatedLog;
}

/** Returns the questions that count as seen on the local date `today`. */
export function getSeenIds(log: SeenLog, today: string): Set<string> {
  const earliestMs = dayjs(today)
    .subtract(SEEN_DAY_COUNT - 1, 'day')
    .valueOf();
  const seenIds = new Set<string>();
  log.forEach((seenMs, questionId) => {
    if (seenMs >= earliestMs) {
      seenIds.add(questionId);
    }
  });
  return seenIds;
}

/** Returns 0 for a question that was never seen. */
export function getLastSeenMs(log: SeenLog, questionId: string): number {
  return log.get(questionId) ?? 0;
}

export function countUnseen(
  groups: readonly { questionIds: readonly string[] }[],
  seenIds: ReadonlySet<string>,
): number {
  return sumBy(
    groups,
    group => group.questionIds.filter(id => !seenIds.has(id)).length,
  );
}
