import { sumBy } from 'es-toolkit';
import { DAY_MS } from '../../utils/time';
import { isAnswerComplete } from './marking';
import type {
  Session,
  SessionRecord,
  SessionSection,
  SessionState,
} from './records';
import {
  getCurrentResponse,
  getCurrentSection,
  isSectionOpen,
} from './selectors';
import { getRules, type SessionFormat } from './sessionKinds';

export const FINAL_WINDOW_FRACTION = 0.1;

/** Keeps a stored duration free of floating-point residue. */
export function roundToMilliseconds(seconds: number): number {
  return Math.round(seconds * 1000) / 1000;
}

export function hasTimeLimit(format: SessionFormat): boolean {
  return getRules(format).clock === 'deadline';
}

/** True while time away takes from the open section's time limit. */
export function isDeadlineRunning(session: Session): boolean {
  return hasTimeLimit(session) && isSectionOpen(session);
}

/** Returns the length of the section's final 10%, in which an answer counts as a guess. */
export function getFinalWindowSeconds(section: SessionSection): number {
  return Math.floor(section.durationSeconds * FINAL_WINDOW_FRACTION);
}

/** Returns the end of the current phase on the session's clock, or Infinity if it has none. */
export function getDeadlineMs(session: Session): number {
  const deadline = isSectionOpen(session)
    ? session.sectionDeadlines[session.currentSectionIndex]
    : session.phaseDeadline;
  return deadline ? Date.parse(deadline) : Infinity;
}

/** Returns the time, on the session's clock, after which it is abandoned once it is off screen. */
export function getAbandonMs({ startedAt, reopenedAt }: Session): number {
  return Date.parse(reopenedAt ?? startedAt) + DAY_MS;
}

/** Returns the time left in the current phase. An unspent budget can be negative. */
export function getRemainingMs({ session, responses }: SessionRecord): number {
  if (!hasTimeLimit(session)) {
    const chargedSeconds = sumBy(
      responses,
      response => response.secondsSpent + response.secondsAway,
    );
    return Math.round(
      1000 * (getCurrentSection(session).durationSeconds - chargedSeconds),
    );
  }
  const deadlineMs = getDeadlineMs(session);
  return Number.isFinite(deadlineMs)
    ? Math.max(0, deadlineMs - session.lastTickMs)
    : 0;
}

export function getRemainingSeconds(record: SessionRecord): number {
  // Adding 0 turns -0, which JSON cannot store, into 0.
  return Math.ceil(getRemainingMs(record) / 1000) + 0;
}

/** Returns the time that the open section's clock has used. */
export function getElapsedSeconds(record: SessionRecord): number {
  return roundToMilliseconds(
    getCurrentSection(record.session).durationSeconds -
      getRemainingMs(record) / 1000,
  );
}

export function isOverTarget(state: SessionState): boolean {
  const { secondsSpent, targetSeconds } = getCurrentResponse(state);
  return secondsSpent >= targetSeconds;
}

/**
 * Returns the seconds saved against the targets so far; negative when behind. A question that is
 * current, unanswered or due to return contributes only its overrun, so deferring saves nothing.
 */
export function getSecondsAhead({ session, responses }: SessionRecord): number {
  return sumBy(responses, response => {
    const savedSeconds =
      response.targetSeconds - response.secondsSpent - response.secondsAway;
    const isFinished =
      response.orderInSession !== session.currentIndex &&
      !session.deferredIndexes.includes(response.orderInSession) &&
      isAnswerComplete(response.answer);
    return isFinished ? savedSeconds : Math.min(0, savedSeconds);
  });
}
