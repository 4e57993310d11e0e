import { getSection } from '../../content/sections';
import type { Question } from '../../content/types';
import { toLocalDate, toTimestamp } from '../../utils/time';
import {
  createBlankResponse,
  recordDeparture,
  recordDisplay,
} from './recorder';
import type { SectionEnding, Session, SessionState } from './records';
import {
  getCurrentSection,
  getSectionRange,
  isLastSection,
  isSectionOpen,
} from './selectors';
import { getRules, type SessionFormat } from './sessionKinds';
import { getElapsedSeconds, hasTimeLimit } from './timing';
import { updateSession } from './updates';

const CLOSING_REVIEW_SECONDS = 5;

/** The fields of a session that describe its content. */
export type SessionPlan = SessionFormat &
  Pick<
    Session,
    'templateOrPackId' | 'isDailyDrill' | 'timeMultiplier' | 'sections'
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
    wasEndedEarly: false,
    startedAt: toTimestamp(nowMs),
    reopenedAt: null,
    endedAt: null,
    endedOn: null,
    currentSectionIndex: 0,
    phase: 'closed',
    phaseDeadline: null,
    sectionDeadlines: [],
    sectionEndings: [],
    lastTickMs: nowMs,
    clockOffsetMs: 0,
    currentIndex: 0,
    wasAnsweredOnVisit: false,
    lastViewedSeconds: 0,
    deferredIndexes: [],
    isSecondPass: false,
  };
  const responses = questions.map((_, index) =>
    createBlankResponse(session, questions, index, seenIds),
  );
  return beginSection(
    { session, responses, questions, visibility: 'hidden' },
    0,
  );
}

function createDeadline({ lastTickMs }: Session, seconds: number): string {
  return toTimestamp(lastTickMs + seconds * 1000);
}

function beginSection(state: SessionState, sectionIndex: number): SessionState {
  const begun = updateSession(state, {
    currentSectionIndex: sectionIndex,
    currentIndex: getSectionRange(state.session, sectionIndex).start,
  });
  const { session } = begun;
  if (!getRules(session).hasInstructions) {
    return beginQuestions(begun);
  }
  const section = getSection(getCurrentSection(session).sectionId);
  return updateSession(begun, {
    phase: 'instructions',
    phaseDeadline: createDeadline(session, section.instructionSeconds),
  });
}

export function beginQuestions(state: SessionState): SessionState {
  const { session } = state;
  const deadline = createDeadline(
    session,
    getCurrentSection(session).durationSeconds,
  );
  const opened = updateSession(state, {
    phase: 'questions',
    phaseDeadline: null,
    sectionDeadlines: hasTimeLimit(session)
      ? [...session.sectionDeadlines, deadline]
      : [],
  });
  return recordDisplay(opened, session.currentIndex);
}

function endSession(
  state: SessionState,
  status: 'completed' | 'abandoned',
): SessionState {
  const { lastTickMs } = state.session;
  return updateSession(
    isSectionOpen(state.session) ? recordDeparture(state) : state,
    {
      status,
      endedAt: toTimestamp(lastTickMs),
      endedOn: toLocalDate(lastTickMs),
    },
  );
}

/** Ends the session before its natural end. One whose sections have all closed just completes. */
export function interruptSession(
  state: SessionState,
  status: 'completed' | 'abandoned',
): SessionState {
  const { sections, sectionEndings } = state.session;
  if (sectionEndings.length === sections.length) {
    return endSession(state, 'completed');
  }
  return endSession(
    updateSession(state, { wasEndedEarly: status === 'completed' }),
    status,
  );
}

/** Moves on from a closed section: to the next one, or after the last to the end. */
export function leaveClosedSection(state: SessionState): SessionState {
  return isLastSection(state.session)
    ? endSession(state, 'completed')
    : beginSection(state, state.session.currentSectionIndex + 1);
}

/** Closes the open section at the session's latest clock reading. */
export function closeSection(
  state: SessionState,
  reason: SectionEnding['reason'],
): SessionState {
  const { session } = state;
  const closed = updateSession(recordDeparture(state), {
    phase: 'closed',
    sectionEndings: [
      ...session.sectionEndings,
      { reason, elapsedSeconds: getElapsedSeconds(state) },
    ],
  });
  if (reason === 'expired' && getRules(session).player === 'mock') {
    return restartClosingReview(closed);
  }
  return reason === 'expiredWhileAway' && !isLastSection(session)
    ? closed
    : leaveClosedSection(closed);
}

/** Gives the closing review its full length from the session's latest clock reading. */
export function restartClosingReview(state: SessionState): SessionState {
  return updateSession(state, {
    phase: 'closingReview',
    phaseDeadline: createDeadline(state.session, CLOSING_REVIEW_SECONDS),
  });
}

/** Puts an abandoned session back in progress. Its section deadlines are unchanged. */
export function reopenSession(
  state: SessionState,
  sequenceNumber: number,
  nowMs: number,
): SessionState {
  const { lastTickMs, clockOffsetMs } = state.session;
  // Hidden, so that the period since it was abandoned is not added to the current question.
  const hidden: SessionState = { ...state, visibility: 'hidden' };
  return updateSession(hidden, {
    status: 'inProgress',
    sequenceNumber,
    reopenedAt: toTimestamp(Math.max(lastTickMs, nowMs - clockOffsetMs)),
    endedAt: null,
    endedOn: null,
  });
}
