export const DATABASE_NAME = 'pacemark';

export const SETTINGS_KEY = 'settings';
export const ENTITLEMENT_KEY = 'entitlement';
export const OVERVIEW_KEY = 'overview';
export const QUESTION_LOG_KEY = 'questionLog';
export const DAILY_DRILL_KEY = 'dailyDrill';
export const PENDING_RESET_KEY = 'pendingReset';

export const getHistoryPageKey = (pageIndex: number) => `history:${pageIndex}`;
export const getSessionKey = (sessionId: string) => `session:${sessionId}`;
export const getSectionsKey = (sessionId: string) => `sections:${sessionId}`;
export const getReportKey = (sessionId: string) => `report:${sessionId}`;
export const getResponseKey = (sessionId: string, orderInSession: number) =>
  `response:${sessionId}:${orderInSession}`;
export const getDamagedKey = (key: string, epochMs: number) =>
  `damaged:${epochMs}:${key}`;

/** For the copy of a damaged record, `kind` and `id` are those of the original key. */
export function parseKey(key: string) {
  const parts = key.split(':');
  const isDamagedCopy = parts[0] === 'damaged';
  const [kind, id] = isDamagedCopy ? parts.slice(2) : parts;
  return { key, kind, id, isDamagedCopy };
}
