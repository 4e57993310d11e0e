export const MARKER_RADIUS = 3.5;
/** The distance from a label's centre to the marker, line or axis that it must clear. */
const CLEARANCE = 9;

interface Options {
  /** The y coordinate of every point, for one or two series. */
  seriesYs: number[][];
  seriesIndex: number;
  index: number;
  /** The label's width, as a fraction of the horizontal distance between points. */
  relativeWidth: number;
  axisY: number;
}

/**
 * Returns the vertical centre of a point's value label, clear of its own line. The higher of two
 * points is labelled above and the lower one below, so that labels keep the order of their points.
 * At a peak or near the axis, the lower point is labelled above if the higher one is far enough away.
 */
export function getValueLabelY({
  seriesYs,
  seriesIndex,
  index,
  relativeWidth,
  axisY,
}: Options): number {
  const lineYs = seriesYs[seriesIndex];
  const y = lineYs[index];
  const labelEdgeYs = [lineYs[index - 1] ?? y, lineYs[index + 1] ?? y].map(
    neighbourY => y + ((neighbourY - y) * relativeWidth) / 2,
  );
  const aboveY = Math.min(y - MARKER_RADIUS, ...labelEdgeYs) - CLEARANCE;
  const belowY = Math.max(y + MARKER_RADIUS, ...labelEdgeYs) + CLEARANCE;

  const pointYs = seriesYs.map(ys => ys[index]);
  const topY = Math.min(...pointYs);
  if (pointYs.indexOf(topY) === seriesIndex) {
    return aboveY;
  }
  const isPeak = labelEdgeYs.every(edgeY => edgeY > y);
  const crossesAxis = belowY + CLEARANCE > axisY;
  const fitsAbove = aboveY - topY >= 1.5 * (y - aboveY);
  if (fitsAbove && (isPeak || crossesAxis)) {
    return aboveY;
  }
  return crossesAxis ? Math.max(belowY, axisY + CLEARANCE) : belowY;
}
