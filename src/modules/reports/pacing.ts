import { maxBy, round, sortBy, union } from 'es-toolkit';
import * as v from 'valibot';
import { sectionIdSchema } from '../../content/schema';
import { countSchema } from '../../utils/schemas';
import { listSessionCheckpoints } from '../checkpoints/checkpoints';
import { buildIdealLine } from '../checkpoints/idealLine';
import type { GradedResponse } from '../exam/grading';
import type { SessionRecord } from '../exam/records';
import { getSectionResponses } from '../exam/selectors';
import { getRules } from '../exam/sessionKinds';
import { FINAL_WINDOW_FRACTION } from '../exam/timing';

const pacePointSchema = v.object({
  /** The question's `orderInSession`, and its position in the section counting from 1. */
  index: countSchema,
  number: countSchema,
  status: v.picklist(['answered', 'blank', 'unreached']),
  /** The section's elapsed time when the user first left the question. Null if it was never reached. */
  cumSeconds: v.nullable(v.number()),
  idealSeconds: v.number(),
});

export const sectionPacingSchema = v.object({
  sectionId: sectionIdSchema,
  durationSeconds: v.number(),
  usedSeconds: v.number(),
  /** "unfinished": the session was ended or abandoned during the section. */
  ending: v.picklist(['ended', 'expired', 'expiredWhileAway', 'unfinished']),
  /** True if the clock closed the section on a blank or unreached question. */
  ranOutOfTime: v.boolean(),
  /** In the order in which the user first left the questions, then the unreached ones. */
  pacePoints: v.array(pacePointSchema),
});

export type PacePoint = v.InferOutput<typeof pacePointSchema>;
export type SectionPacing = v.InferOutput<typeof sectionPacingSchema>;

function getPointStatus({
  response,
  outcome,
}: GradedResponse): PacePoint['status'] {
  if (outcome !== 'blank') {
    return 'answered';
  }
  return response.wasDisplayed ? 'blank' : 'unreached';
}

/**
 * A question has no `firstVisit` in version 1 data, or if the user only ever stepped back from it.
 * It then adds its own time to that of the question before, up to `usedSeconds`.
 */
function listDepartures(
  results: readonly GradedResponse[],
  usedSeconds: number,
) {
  let previousSeconds = 0;
  const departures = results.map(result => {
    const { wasDisplayed, firstVisit } = result.response;
    if (!wasDisplayed) {
      return { result, seconds: null };
    }
    previousSeconds =
      firstVisit?.sectionElapsedSeconds ??
      Math.min(usedSeconds, previousSeconds + result.firstVisitSeconds);
    return { result, seconds: round(previousSeconds, 1) };
  });
  // A user who jumps over questions and returns to them is not behind on those questions.
  return sortBy(departures, [({ seconds }) => seconds ?? Infinity]);
}

function buildSectionPacing(
  record: SessionRecord,
  sectionIndex: number,
  results: readonly GradedResponse[],
): SectionPacing {
  const { session } = record;
  const { sectionId, durationSeconds } = session.sections[sectionIndex];
  const ending = session.sectionEndings.at(sectionIndex);
  const usedSeconds = ending?.elapsedSeconds ?? session.lastViewedSeconds;
  const idealFraction = getRules(session).hasFinalWindow
    ? 1 - FINAL_WINDOW_FRACTION
    : 1;
  const departures = listDepartures(results, usedSeconds);
  const idealLine = buildIdealLine(
    union(
      departures.map(({ result }) => result.response),
      getSectionResponses(record, sectionIndex),
    ).map(response => response.targetSeconds),
    listSessionCheckpoints(session, sectionId),
    idealFraction * durationSeconds,
  );
  const pacePoints = departures.map(({ result, seconds }, position) => ({
    index: result.response.orderInSession,
    number: result.number,
    status: getPointStatus(result),
    cumSeconds: seconds,
    idealSeconds: round(idealLine[position], 1),
  }));
  return {
    sectionId,
    durationSeconds,
    usedSeconds,
    ending: ending?.reason ?? 'unfinished',
    ranOutOfTime:
      ending !== undefined &&
      ending.reason !== 'ended' &&
      results.some(result => result.outcome === 'blank'),
    pacePoints,
  };
}

/** Returns the pacing of each section that has a marked question. */
export function buildPacing(
  record: SessionRecord,
  results: readonly GradedResponse[],
): SectionPacing[] {
  return record.session.sections.flatMap((_, sectionIndex) => {
    const sectionResults = results.filter(
      result => result.sectionIndex === sectionIndex,
    );
    return sectionResults.length === 0
      ? []
      : buildSectionPacing(record, sectionIndex, sectionResults);
  });
}

/** A section never reads as ahead if it ran out of time, has an unreached question, or was mostly skipped. */
export function canReadAsAhead({
  ranOutOfTime,
  ending,
  pacePoints,
}: SectionPacing): boolean {
  const blankPoints = pacePoints.filter(point => point.status === 'blank');
  return (
    !ranOutOfTime &&
    ending !== 'unfinished' &&
    pacePoints.every(point => point.status !== 'unreached') &&
    blankPoints.length < pacePoints.length / 2
  );
}

/** Returns the reached point that is furthest behind the ideal line. `secondsBehind` is negative if all are ahead. */
export function findWorstPoint({ pacePoints }: SectionPacing) {
  return maxBy(
    pacePoints.flatMap(point =>
      point.cumSeconds === null
        ? []
        : { ...point, secondsBehind: point.cumSeconds - point.idealSeconds },
    ),
    point => point.secondsBehind,
  );
}
