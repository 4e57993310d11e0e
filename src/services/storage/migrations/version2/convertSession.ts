import { clamp, omit, sumBy } from 'es-toolkit';
import type { QuestionType } from '../../../../content/questionTypes';
import type { QuestionRecord } from '../../../../content/types';
import { getCredit, getMarksAvailable } from '../../../../modules/exam/marking';
import type {
  Response,
  SectionEnding,
  SessionRecord,
} from '../../../../modules/exam/records';
import { getQuestionIds } from '../../../../modules/exam/selectors';
import { toLocalDate } from '../../../../utils/time';
import type { Version1Response, Version1Session } from './version1Records';

/** What version 1's bank said of each question. Its responses did not store this. */
export type Version1Bank = Record<
  string,
  [
    type: QuestionType,
    kind: QuestionRecord['kind'],
    key: number[],
    stimulusId: string,
    targetSeconds: number,
    /** Added to the target if a drill started on this question, part of the way through its stimulus. */
    readingSeconds: number,
  ]
>;

function convertResponse(
  response: Version1Response,
  previousQuestionId: string | undefined,
  timeMultiplier: number,
  bank: Version1Bank,
): Response {
  const { answer, flagged, firstAction, wasDeferredBeforeAnswer } = response;
  const [questionType, kind, key, stimulusId, targetSeconds, readingSeconds] =
    bank[response.questionId];
  const startsStimulus =
    !previousQuestionId || bank[previousQuestionId][3] !== stimulusId;
  return {
    ...response,
    questionType,
    stimulusId,
    marksAvailable: getMarksAvailable(kind),
    targetSeconds:
      (targetSeconds + (startsStimulus ? readingSeconds : 0)) * timeMultiplier,
    // Version 1 never moved reading time, so each question keeps the target that it had.
    readingSeconds: 0,
    key: answer && key,
    credit: getCredit(kind, key, answer),
    secondsAway: 0,
    firstVisit: null,
    wasDeferred:
      wasDeferredBeforeAnswer ||
      firstAction === 'flag' ||
      firstAction === 'skip',
    // Version 1 did not record visits, so a flag counts as made on the same visit as the answer.
    wasDeferredBeforeAnswer:
      wasDeferredBeforeAnswer || (flagged && answer !== null),
  };
}

/** Version 1 stored the time at which it noticed an end, which could be days after the end. */
function getLastTickMs({ lastTickMs, endedAt }: Version1Session): number {
  return endedAt ? Math.min(lastTickMs, Date.parse(endedAt)) : lastTickMs;
}

/** A section that the user ended closed when the next one began, which that one's deadline gives. */
function deriveSectionEndings(
  session: Version1Session,
  totalSecondsSpent: number,
): SectionEnding[] {
  const { sections, sectionDeadlines, sectionStatus, currentSectionIndex } =
    session;
  // The guess drill's second pass brought its deadline forward.
  const getStartMs = (index: number) =>
    session.drillMode === 'guess'
      ? Date.parse(session.startedAt)
      : Date.parse(sectionDeadlines[index]) -
        sections[index].durationSeconds * 1000;
  const getElapsedSeconds = (index: number, closedMs: number) =>
    clamp(
      (closedMs - getStartMs(index)) / 1000,
      0,
      sections[index].durationSeconds,
    );
  const earlierEndings = sections
    .slice(0, currentSectionIndex)
    .map(({ durationSeconds }, index): SectionEnding => {
      const elapsedSeconds = getElapsedSeconds(index, getStartMs(index + 1));
      const reason = elapsedSeconds < durationSeconds ? 'ended' : 'expired';
      return { reason, elapsedSeconds };
    });
  if (sectionStatus === 'open') {
    return earlierEndings;
  }
  const elapsedSeconds =
    sectionDeadlines.length === 0
      ? totalSecondsSpent
      : getElapsedSeconds(currentSectionIndex, getLastTickMs(session));
  return [...earlierEndings, { reason: sectionStatus, elapsedSeconds }];
}

export function convertSession(
  session: Version1Session,
  responses: readonly Version1Response[],
  bank: Version1Bank,
): SessionRecord {
  const { type, drillMode, endedAt, sections, currentSectionIndex } = session;
  const questionIds = getQuestionIds(session);
  const currentSectionSeconds = sumBy(
    responses.filter(({ questionId }) =>
      sections[currentSectionIndex].questionIds.includes(questionId),
    ),
    response => response.secondsSpent,
  );
  return {
    session: {
      ...omit(session, [
        'type',
        'drillMode',
        'dailyDrillDate',
        'sectionStatus',
        'seenCount',
      ]),
      ...(type === 'drill'
        ? { type, drillMode: drillMode ?? 'pack' }
        : { type }),
      isDailyDrill: session.dailyDrillDate !== null,
      wasEndedEarly: false,
      endedOn: endedAt && toLocalDate(endedAt),
      phase: session.sectionStatus === 'open' ? 'questions' : 'closed',
      phaseDeadline: null,
      sectionEndings: deriveSectionEndings(session, currentSectionSeconds),
      lastTickMs: getLastTickMs(session),
      clockOffsetMs: 0,
      wasAnsweredOnVisit: false,
      lastViewedSeconds: currentSectionSeconds,
    },
    responses: responses.map(response =>
      convertResponse(
        response,
        questionIds[response.orderInSession - 1],
        session.timeMultiplier,
        bank,
      ),
    ),
  };
}
