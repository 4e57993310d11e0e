import { maxBy } from 'es-toolkit';
import type { CheckpointResult } from '../../../modules/checkpoints/checkpointResults';
import { NOTICEABLE_GAP_SECONDS } from '../../../modules/findings/paceVerdict';

/** A moment in a section: `position` questions were done after `seconds`. */
export interface ChartPoint {
  position: number;
  seconds: number;
}

export interface PaceChartPoint {
  /** The number of questions done. Points may leave positions out. */
  position: number;
  /** Null if the user never got this far, or if the time is unknown. */
  seconds: number | null;
  idealSeconds: number;
  isBlank?: boolean;
}

interface CheckpointPoint extends ChartPoint {
  isMet: boolean;
}

export interface PaceChartSection {
  name: string;
  /** At least one, by ascending `position`. Both lines start from zero before the first. */
  points: readonly PaceChartPoint[];
  /** Drawn as a line. Leave it out to fit the axis to the points. */
  limitSeconds?: number;
  /** If true, the user's line ends at `limitSeconds`. */
  ranOutOfTime?: boolean;
  /** If false, time under the ideal line is neither shaded nor labelled. */
  canReadAsAhead: boolean;
  /** If true, the user's line ends at the last known point, and no question reads as not reached. */
  isEndUnknown?: boolean;
  /** The sweep, and a checkpoint that was not judged, are not drawn. */
  checkpointResults: readonly CheckpointResult[];
}

export interface Vertex extends ChartPoint {
  idealSeconds: number;
  /** True for the vertex that the expiry of the clock adds. */
  isExpiry?: boolean;
}

/** One section in the coordinates of the whole chart. */
export interface Trace {
  section: PaceChartSection;
  /** From the section's start. */
  vertices: Vertex[];
  idealPoints: ChartPoint[];
  blankPoints: ChartPoint[];
  checkpoints: CheckpointPoint[];
  startPosition: number;
  reachedPosition: number;
  endPosition: number;
}

export const GAP_SIDES = ['behind', 'ahead'] as const;
export type GapSide = (typeof GAP_SIDES)[number];

function listVertices({
  points,
  limitSeconds,
  ranOutOfTime,
}: PaceChartSection): Vertex[] {
  const reached = [
    { position: 0, seconds: 0, idealSeconds: 0 },
    ...points.flatMap(({ position, seconds, idealSeconds }) =>
      seconds === null ? [] : { position, seconds, idealSeconds },
    ),
  ];
  // The line stops at the last question reached: carried on level, it would read as catching up.
  return ranOutOfTime && limitSeconds !== undefined
    ? [
        ...reached,
        { ...reached.at(-1)!, seconds: limitSeconds, isExpiry: true },
      ]
    : reached;
}

function traceSection(section: PaceChartSection, origin: ChartPoint): Trace {
  const { points, checkpointResults, isEndUnknown } = section;
  const questionCount = points.at(-1)!.position;
  const endPosition = origin.position + questionCount;
  const shiftPoint = <Point extends ChartPoint>(point: Point): Point => ({
    ...point,
    position: origin.position + point.position,
    seconds: origin.seconds + point.seconds,
  });
  const vertices = listVertices(section).map(vertex => ({
    ...shiftPoint(vertex),
    idealSeconds: origin.seconds + vertex.idealSeconds,
  }));
  return {
    section,
    vertices,
    idealPoints: [
      origin,
      ...points.map(({ position, idealSeconds }) =>
        shiftPoint({ position, seconds: idealSeconds }),
      ),
    ],
    blankPoints: points.flatMap(({ position, seconds, isBlank }) =>
      isBlank && seconds !== null ? shiftPoint({ position, seconds }) : [],
    ),
    checkpoints: checkpointResults.flatMap(({ checkpoint, isMet }) =>
      checkpoint.kind === 'question' &&
      checkpoint.questionCount <= questionCount &&
      isMet !== null
        ? shiftPoint({
            position: checkpoint.questionCount,
            seconds: checkpoint.elapsedSeconds,
            isMet,
          })
        : [],
    ),
    startPosition: origin.position,
    reachedPosition: isEndUnknown
      ? endPosition
      : vertices.filter(vertex => !vertex.isExpiry).at(-1)!.position,
    endPosition,
  };
}

/** Joins the sections end to end. Time does not carry over, so each one's ideal line starts on the user's. */
export function traceSections(sections: readonly PaceChartSection[]): Trace[] {
  let origin = { position: 0, seconds: 0 };
  return sections.map(section => {
    const trace = traceSection(section, origin);
    origin = {
      position: trace.endPosition,
      seconds: trace.vertices.at(-1)!.seconds,
    };
    return trace;
  });
}

/** Positive when behind. */
export function getGapSeconds({ seconds, idealSeconds }: Vertex): number {
  return seconds - idealSeconds;
}

/** Adds a vertex wherever the two lines cross. */
function insertCrossings(vertices: readonly Vertex[]): Vertex[] {
  return vertices.flatMap((end, index) => {
    const start = vertices[Math.max(0, index - 1)];
    const [startGap, endGap] = [start, end].map(getGapSeconds);
    if (startGap * endGap >= 0) {
      return end;
    }
    const interpolateField = (field: keyof ChartPoint) =>
      start[field] +
      ((end[field] - start[field]) * startGap) / (startGap - endGap);
    const seconds = interpolateField('seconds');
    return [
      {
        position: interpolateField('position'),
        seconds,
        idealSeconds: seconds,
      },
      end,
    ];
  });
}

/** Returns the user's line, with the parts that are not on `side` moved onto the ideal line. */
export function clipToSide(
  { section, vertices }: Trace,
  side: GapSide,
): Vertex[] {
  if (side === 'ahead' && !section.canReadAsAhead) {
    return [];
  }
  const selectSeconds = side === 'behind' ? Math.max : Math.min;
  return insertCrossings(vertices).map(vertex => ({
    ...vertex,
    seconds: selectSeconds(vertex.seconds, vertex.idealSeconds),
  }));
}

/** Returns the user's line as the gap plot draws it: never under the ideal line, unless it can read as ahead. */
export function listGapVertices(trace: Trace): Vertex[] {
  return trace.section.canReadAsAhead
    ? trace.vertices
    : clipToSide(trace, 'behind');
}

export interface Gap {
  side: GapSide;
  vertex: Vertex;
  /** Always positive. */
  seconds: number;
}

/** Lists the widest gap on each side of the ideal line, if it is noticeable. */
export function listWidestGaps(traces: readonly Trace[]): Gap[] {
  return GAP_SIDES.flatMap(side => {
    const gaps = traces
      .flatMap(trace => clipToSide(trace, side))
      .map(vertex => ({
        side,
        vertex,
        seconds: Math.abs(getGapSeconds(vertex)),
      }))
      .filter(gap => gap.seconds >= NOTICEABLE_GAP_SECONDS);
    return maxBy(gaps, gap => gap.seconds) ?? [];
  });
}
