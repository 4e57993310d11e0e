// What the app says about leaving, ending and abandoning a session.
import dayjs from 'dayjs';
import { getSection } from '../content/sections';
import type { Session, SessionRecord } from '../modules/exam/records';
import {
  getCurrentSection,
  getQuestionNumber,
  getSeenResponses,
  isLastSection,
  isSectionOpen,
} from '../modules/exam/selectors';
import { getRules } from '../modules/exam/sessionKinds';
import {
  getAbandonMs,
  getDeadlineMs,
  hasTimeLimit,
  isDeadlineRunning,
} from '../modules/exam/timing';
import { formatCount } from '../utils/format';
import { joinSentences } from './findingPhrases';
import { getSessionTitle } from './labels';

const SET_ASIDE_EFFECT =
  'you can still finish it for its report, but it will not count towards your skills or readiness';
const ABANDON_EFFECT =
  'it keeps its marks and review, but does not count towards your skills';

/** Formats an instant as "10:05 tomorrow". */
function formatTimeAndDay(epochMs: number, today: string): string {
  const time = dayjs(epochMs);
  const dayCount = time.startOf('day').diff(today, 'day');
  const day = ['today', 'tomorrow'][dayCount] ?? `on ${time.format('dddd')}`;
  return `${time.format('HH:mm')} ${day}`;
}

/** Says what happens to a session in progress if the user does not come back, and when. */
export function describeResumeDeadline(
  session: Session,
  today: string,
): string {
  const abandonMs = getAbandonMs(session);
  const outcome = session.isFreeSprint
    ? `set aside: ${SET_ASIDE_EFFECT}`
    : `abandoned: ${ABANDON_EFFECT}`;
  if (session.lastTickMs >= abandonMs) {
    return `It began over 24 hours ago, so if you leave it is ${outcome}.`;
  }
  if (
    isLastSection(session) &&
    isSectionOpen(session) &&
    getDeadlineMs(session) <= abandonMs
  ) {
    return 'Resume before the clock runs out, or it is marked as it stands.';
  }
  // "Resume by" would suggest that a running clock waits until then.
  const verb = isDeadlineRunning(session) ? 'Finish' : 'Resume';
  return `${verb} by ${formatTimeAndDay(abandonMs + session.clockOffsetMs, today)}, or it is ${outcome}.`;
}

function describeClockWhileAway(session: Session): string {
  if (!hasTimeLimit(session)) {
    return 'The drill pauses, but time away comes out of its budget, up to each question’s target time.';
  }
  return isSectionOpen(session)
    ? 'The clock keeps running while you are away.'
    : 'The clock waits until you are back.';
}

export function describeLeaving(
  session: Session,
  today: string,
  isWriteFailing: boolean,
): string[] {
  return [
    describeClockWhileAway(session),
    isWriteFailing
      ? 'Your latest answers are not stored yet, so keep the app open. You can resume from Home.'
      : 'Your answers are saved, and you can resume from Home.',
    describeResumeDeadline(session, today),
  ];
}

/** Says where a session stands while it is off screen. */
export function describeResumePoint(session: Session): string {
  if (!hasTimeLimit(session)) {
    return session.isSecondPass
      ? `Paused, with ${formatCount(session.deferredIndexes.length + 1, 'parked question')} left`
      : `Paused at question ${getQuestionNumber(session)} of ${getCurrentSection(session).questionIds.length}`;
  }
  const [name, nextName] = session.sections
    .slice(session.currentSectionIndex)
    .map(({ sectionId }) => getSection(sectionId).name);
  switch (session.phase) {
    case 'instructions':
      return `${name} is next. The clock waits for you.`;
    case 'questions':
      return `${name}: the clock is running`;
    default:
      return `${name} ran out of time. ${nextName ?? 'Your report'} waits for you.`;
  }
}

function describeSkillEffect({ session, responses }: SessionRecord): string {
  if (getRules(session).measures === 'guessOnly') {
    return 'That counts towards your guess discipline.';
  }
  const newCount = responses.filter(response => response.isFirstSight).length;
  if (newCount === responses.length) {
    return 'That counts towards your skills.';
  }
  return newCount === 0
    ? 'Repeats do not count towards your skills.'
    : 'All but the repeats count towards your skills.';
}

/** Says what starting another session does to the one in progress. */
export function describeEndingNow(record: SessionRecord): string {
  const { session, responses } = record;
  if (session.isFreeSprint) {
    return joinSentences(
      `If you set it aside, ${SET_ASIDE_EFFECT}.`,
      isSectionOpen(session) && 'This section’s clock keeps running.',
    );
  }
  const seenResponses = getSeenResponses(record);
  if (seenResponses.length === 0) {
    return 'You have not seen any of its questions, so ending it marks nothing.';
  }
  const otherCount = responses.length - seenResponses.length;
  return joinSentences(
    seenResponses.length === 1
      ? 'Ending it marks the one question that you have reached, even if it is blank.'
      : `Ending it marks the ${seenResponses.length} questions that you have reached, blanks included.`,
    describeSkillEffect({ session, responses: seenResponses }),
    otherCount > 0 &&
      `The other ${otherCount === 1 ? 'one is' : `${otherCount} are`} left out.`,
    getRules(session).isReadinessMock &&
      'It will not be the finished mock that readiness needs.',
  );
}

/** Says how a session ended while the user was away. */
export function describeUnattendedEnd(record: SessionRecord): string {
  const { session } = record;
  const title = `“${getSessionTitle(session)}”`;
  if (session.status === 'completed') {
    return `${title} ran out of time, and has been marked as it stood.`;
  }
  const opening = `${title} was unfinished after 24 hours, so it has been`;
  if (session.isFreeSprint) {
    return `${opening} set aside: ${SET_ASIDE_EFFECT}.`;
  }
  return getSeenResponses(record).length === 0
    ? `${opening} abandoned. You had not seen any of its questions.`
    : `${opening} abandoned: ${ABANDON_EFFECT}.`;
}
