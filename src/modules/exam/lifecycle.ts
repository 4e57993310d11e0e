import type { Question } from '../../content/types';
import { toTimestamp } from '../../utils/time';
import { createBlankResponse } from './recorder';
import type { Session, SessionState } from './records';
import { getSectionRange, hasTimeLimit, isMock } from './selectors';
import { displayQuestion, updateSession } from './updates';

/** The fields of a session that describe its content. */
export type SessionPlan = Pick<
  Session,
  | 'type'
  | 'templateOrPackId'
  | 'drillMode'
  | 'dailyDrillDate'
  | 'timeMultiplier'
  | 'sections'
>;

export interface StartOptions extends Pick<
  Session,
  'id' | 'sequenceNumber' | 'isFreeSprint'
> {
  plan: SessionPlan;
  /** In the order of the plan's question ids. */
  questions: readonly Question[];
  seenIds: ReadonlySet<string>;
}

export function startSession(
  { plan, questions, seenIds, ...identity }: StartOptions,
  nowMs: number,
): SessionState {
  const session: Session = {
    ...identity,
    ...plan,
    status: 'inProgress',
    startedAt: toTimestamp(nowMs),
    reopenedAt: null,
    endedAt: null,
    currentSectionIndex: 0,
    sectionStatus: 'open',
    sectionDeadlines: [],
    lastTickMs: nowMs,
    currentIndex: 0,
    seenCount: 0,
    deferredIndexes: [],
    isSecondPass: false,
  };
  const responses = questions.map((question, index) =>
    createBlankResponse(session.id, question, index, !seenIds.has(question.id)),
  );
  return openSection(
    { session, responses, questions, visibility: 'hidden' },
    0,
  );
}

export function openSection(
  state: SessionState,
  sectionIndex: number,
): SessionState {
  const { session } = state;
  const { start, end } = getSectionRange(session, sectionIndex);
  const deadline = toTimestamp(
    session.lastTickMs + session.sections[sectionIndex].durationSeconds * 1000,
  );
  const opened = updateSession(state, {
    currentSectionIndex: sectionIndex,
    sectionStatus: 'open',
    sectionDeadlines: hasTimeLimit(session)
      ? [...session.sectionDeadlines, deadline]
      : [],
    // Every question of a mock section counts as seen once the section opens.
    seenCount: isMock(session) ? end : start,
  });
  return displayQuestion(opened, start);
}

export function endSession(
  state: SessionState,
  status: 'completed' | 'abandoned',
  endedMs: number,
): SessionState {
  const endedAt = toTimestamp(
    Math.max(endedMs, Date.parse(state.session.startedAt)),
  );
  return updateSession(state, { status, endedAt });
}

/** Closes the current section. Closing the last one completes the session. */
export function closeSection(
  state: SessionState,
  sectionStatus: Exclude<Session['sectionStatus'], 'open'>,
  closedMs = state.session.lastTickMs,
): SessionState {
  const closed = updateSession(state, { sectionStatus });
  const isLastSection =
    state.session.currentSectionIndex === state.session.sections.length - 1;
  return isLastSection ? endSession(closed, 'completed', closedMs) : closed;
}

/** Has no effect unless the session is between two sections. */
export function openNextSection(state: SessionState): SessionState {
  const { status, sectionStatus, currentSectionIndex } = state.session;
  return status === 'inProgress' && sectionStatus !== 'open'
    ? openSection(state, currentSectionIndex + 1)
    : state;
}

/** Puts an abandoned session back in progress. Its deadlines are unchanged. */
export function reopenSession(
  state: SessionState,
  sequenceNumber: number,
  nowMs: number,
): SessionState {
  // Hidden, so that the period since it was abandoned is not added to the current question.
  const hidden: SessionState = { ...state, visibility: 'hidden' };
  return updateSession(hidden, {
    status: 'inProgress',
    sequenceNumber,
    reopenedAt: toTimestamp(nowMs),
    endedAt: null,
  });
}
