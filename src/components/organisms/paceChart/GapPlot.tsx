import { clamp } from 'es-toolkit';
import Svg, { G, Rect } from 'react-native-svg';
import { spacing, tones, typography, useTheme } from '../../../theme';
import { formatDuration } from '../../../utils/format';
import { SvgLabel } from '../../atoms/SvgLabel';
import { estimateMaxWidth } from '../figures/textWidth';
import { ChartLine, type Coordinate, GapArea } from './marks';
import {
  clipToSide,
  type Gap,
  GAP_SIDES,
  type GapSide,
  getGapSeconds,
  listGapVertices,
  type Trace,
  type Vertex,
} from './paceTraces';

const { fontSize, lineHeight } = typography.caption;
const PLOT_HEIGHT = 56;
const LABEL_HEIGHT = 22;
/** The axis spans at least this, so that a small gap looks small. */
const MIN_SPAN_SECONDS = 90;

export interface PlotProps {
  width: number;
  traces: readonly Trace[];
  gaps: readonly Gap[];
  getX(position: number): number;
}

function GapLabel({
  gap: { side, seconds, vertex },
  at: [x, y],
  maxX,
}: {
  gap: Gap;
  at: Coordinate;
  maxX: number;
}) {
  const { colors } = useTheme();
  const text = vertex.isExpiry
    ? 'Out of time'
    : `${formatDuration(seconds)} ${side}`;
  const width = estimateMaxWidth([text], fontSize) + spacing.sm;
  const left = clamp(x - width / 2, 0, maxX - width);
  const top = side === 'behind' ? y - LABEL_HEIGHT : y;
  return (
    <>
      <Rect
        x={left}
        y={top}
        width={width}
        height={LABEL_HEIGHT}
        rx={6}
        fill={colors[tones[side].foreground]}
      />
      <SvgLabel
        x={left + width / 2}
        y={top + LABEL_HEIGHT / 2}
        text={text}
        color="surface"
        isBold
      />
    </>
  );
}

/** Magnifies the gap between the two lines, by drawing the ideal line flat. */
export function GapPlot({ width, traces, gaps, getX }: PlotProps) {
  const findGap = (side: GapSide) => gaps.find(gap => gap.side === side);
  const [behindSeconds, aheadSeconds] = GAP_SIDES.map(
    side => findGap(side)?.seconds ?? 0,
  );
  const pointsPerSecond =
    PLOT_HEIGHT / Math.max(MIN_SPAN_SECONDS, behindSeconds + aheadSeconds);
  const getSideHeight = (seconds: number) =>
    seconds > 0 ? seconds * pointsPerSecond + LABEL_HEIGHT : spacing.compact;
  const baselineY = lineHeight + spacing.xs + getSideHeight(behindSeconds);
  const toBaseline = (position: number): Coordinate => [
    getX(position),
    baselineY,
  ];
  const toCoordinate = (vertex: Vertex): Coordinate => [
    getX(vertex.position),
    baselineY - getGapSeconds(vertex) * pointsPerSecond,
  ];
  return (
    <Svg width={width} height={baselineY + getSideHeight(aheadSeconds)}>
      <SvgLabel
        x={0}
        y={lineHeight / 2}
        text="Gap to the ideal line"
        anchor="start"
      />
      {traces.map(trace =>
        GAP_SIDES.map(side => (
          <GapArea
            key={`${trace.section.name}-${side}`}
            side={side}
            coordinates={[
              ...clipToSide(trace, side).map(toCoordinate),
              toBaseline(trace.vertices.at(-1)!.position),
            ]}
          />
        )),
      )}
      <ChartLine
        kind="ideal"
        coordinates={[0, traces.at(-1)!.endPosition].map(toBaseline)}
      />
      {traces.map(trace => (
        <ChartLine
          key={trace.section.name}
          kind="user"
          coordinates={listGapVertices(trace).map(toCoordinate)}
        />
      ))}
      {gaps.map(gap => (
        <G key={gap.side}>
          <ChartLine
            kind={gap.side}
            coordinates={[
              toBaseline(gap.vertex.position),
              toCoordinate(gap.vertex),
            ]}
          />
          <GapLabel gap={gap} at={toCoordinate(gap.vertex)} maxX={width} />
        </G>
      ))}
    </Svg>
  );
}
