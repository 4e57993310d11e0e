import * as v from 'valibot';
import { countSchema } from '../../utils/schemas';
import { localDateSchema } from '../../utils/time';
import type { GradedResponse } from '../exam/grading';
import type { Session } from '../exam/records';
import { getRules } from '../exam/sessionKinds';
import { countStandardErrors, type Sample } from '../skills/sample';
import {
  computeScore,
  computeSectionScores,
  getHeadlineScore,
  getUnplannedLoss,
} from './score';

/** The standard errors from which a difference is a change. It allows for testing three measures. */
const CHANGE_THRESHOLD = 2.6;
const MAX_REPEAT_SHARE = 0.1;
const MIN_ANSWERED_SHARE = 1 / 3;

const markCountSchema = v.object({
  marks: v.number(),
  marksAvailable: countSchema,
});

/** The figures of a mock that can fairly be compared with another of the same `kind`. */
export const comparableMockSchema = v.object({
  /** Identifies the type of mock, its sections and its extra time. */
  kind: v.string(),
  endedOn: localDateSchema,
  /** The headline score. */
  score: markCountSchema,
  /** The unplanned losses of the whole paper. */
  time: markCountSchema,
  rushing: markCountSchema,
});

type MarkCount = v.InferOutput<typeof markCountSchema>;
export type ComparableMock = v.InferOutput<typeof comparableMockSchema>;
export type ChangeMeasure = 'score' | 'time' | 'rushing';

export interface MockChange {
  measure: ChangeMeasure;
  /** "unclear": the difference is within what chance would give. */
  direction: 'rose' | 'fell' | 'unclear';
  before: MarkCount;
  after: MarkCount;
  previousDate: string;
}

/** Returns null unless the session is a counted mock that was sat whole, on mostly new questions. */
export function measureComparableMock(
  session: Session,
  results: readonly GradedResponse[],
): ComparableMock | null {
  const getShare = (predicate: (result: GradedResponse) => boolean) =>
    results.filter(predicate).length / results.length;
  const isComparable =
    getRules(session).player === 'mock' &&
    session.sectionEndings.length === session.sections.length &&
    session.reopenedAt === null &&
    getShare(({ response }) => !response.isFirstSight) <= MAX_REPEAT_SHARE &&
    getShare(({ outcome }) => outcome !== 'blank') >= MIN_ANSWERED_SHARE &&
    // Only running out of time on screen excuses a question that was never reached.
    results.every(
      ({ response, sectionIndex }) =>
        response.wasDisplayed ||
        session.sectionEndings[sectionIndex].reason === 'expired',
    );
  if (!isComparable) {
    return null;
  }
  const sectionIds = session.sections.map(section => section.sectionId);
  const sectionScores = computeSectionScores(results);
  const { marks, marksAvailable } = getHeadlineScore({
    ...session,
    sectionScores,
  });
  const paperScore = computeScore(results);
  const measureLoss = (cause: 'time' | 'rushing') => ({
    marks: getUnplannedLoss(paperScore, cause),
    marksAvailable: paperScore.marksAvailable,
  });
  return {
    kind: [session.type, ...sectionIds, session.timeMultiplier].join(' '),
    endedOn: session.endedOn!,
    score: { marks, marksAvailable },
    time: measureLoss('time'),
    rushing: measureLoss('rushing'),
  };
}

/** Keeps the latest mock of each kind. */
export function applyComparableMock(
  mocks: ComparableMock[],
  mock: ComparableMock | null,
): ComparableMock[] {
  return mock
    ? [...mocks.filter(({ kind }) => kind !== mock.kind), mock]
    : mocks;
}

/** Treats each mark as one observation of 0 or 1. */
function toSample({ marks, marksAvailable }: MarkCount): Sample {
  return { count: marksAvailable, total: marks, squaredTotal: marks };
}

/**
 * Compares `mock` with the earlier one of its kind. Returns the first of `measures` that changed,
 * or else the first as "unclear". Returns null if there is nothing to compare.
 */
export function findMockChange(
  earlierMocks: readonly ComparableMock[],
  mock: ComparableMock | null,
  measures: readonly ChangeMeasure[],
): MockChange | null {
  const previous = earlierMocks.find(({ kind }) => kind === mock?.kind);
  if (!mock || !previous) {
    return null;
  }
  const changes = measures.map((measure): MockChange => {
    const before = previous[measure];
    const after = mock[measure];
    const errorCount = countStandardErrors(toSample(after), toSample(before));
    const direction = errorCount > 0 ? 'rose' : 'fell';
    return {
      measure,
      direction:
        Math.abs(errorCount) >= CHANGE_THRESHOLD ? direction : 'unclear',
      before,
      after,
      previousDate: previous.endedOn,
    };
  });
  return changes.find(({ direction }) => direction !== 'unclear') ?? changes[0];
}
