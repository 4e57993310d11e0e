import type { SectionId } from '../../content/types';
import type { PacePoint } from '../../modules/coaching/report';
import { maxBy } from '../../utils/collections';
import { formatDuration } from '../../utils/format';

export type PacingScope = SectionId | 'All';

/** Returns one section's points with its times starting from zero, or every point. */
export function getScopedPacePoints(
  points: readonly PacePoint[],
  scope: PacingScope,
): PacePoint[] {
  const scopedPoints = points.filter(
    point => scope === 'All' || point.sectionId === scope,
  );
  const origin = points[scopedPoints[0].index - 1] ?? {
    cumSeconds: 0,
    idealSeconds: 0,
  };
  return scopedPoints.map((point, index) => ({
    index,
    sectionId: point.sectionId,
    cumSeconds: point.cumSeconds - origin.cumSeconds,
    idealSeconds: point.idealSeconds - origin.idealSeconds,
  }));
}

export function getSectionSpans(points: readonly PacePoint[]) {
  const sectionIds = points.map(point => point.sectionId);
  return [...new Set(sectionIds)].map(sectionId => ({
    sectionId,
    firstIndex: sectionIds.indexOf(sectionId),
    lastIndex: sectionIds.lastIndexOf(sectionId),
  }));
}

/** Lag is measured within each section, because unused time does not carry over to the next. */
export function describePacing(points: readonly PacePoint[]): string {
  const getLagSeconds = (point: PacePoint) =>
    point.cumSeconds - point.idealSeconds;
  const sectionPoints = getSectionSpans(points).flatMap(({ sectionId }) =>
    getScopedPacePoints(points, sectionId),
  );
  const worstPoint = maxBy(sectionPoints, getLagSeconds);
  const { cumSeconds, idealSeconds } = points[points.length - 1];
  const lagText =
    getLagSeconds(worstPoint) < 1
      ? 'You never fell behind the ideal line.'
      : `You were furthest behind at ${worstPoint.sectionId} question ${worstPoint.index + 1}, by ${formatDuration(getLagSeconds(worstPoint))}.`;
  return `You spent ${formatDuration(cumSeconds)} of ${formatDuration(idealSeconds)} on questions. ${lagText}`;
}
