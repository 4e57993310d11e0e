import { partition, range } from 'es-toolkit';
import Svg, { Rect } from 'react-native-svg';
import { spacing, typography, useTheme } from '../../../theme';
import { formatDuration, formatNumber } from '../../../utils/format';
import { SvgLabel } from '../../atoms/SvgLabel';
import { getAxisTicks } from '../figures/scale';
import { estimateMaxWidth } from '../figures/textWidth';
import type { PlotProps } from './GapPlot';
import {
  BlankMark,
  ChartLine,
  CheckpointMark,
  type Coordinate,
  GapArea,
} from './marks';
import {
  type ChartPoint,
  clipToSide,
  GAP_SIDES,
  type Trace,
  type Vertex,
} from './paceTraces';

const { fontSize, lineHeight } = typography.caption;
const PLOT_TOP = 26;
const PLOT_BOTTOM = 176;
const X_TICK_Y = PLOT_BOTTOM + 14;
const X_LABEL_Y = X_TICK_Y + lineHeight + spacing.xs;
const X_TICK_STEPS = [1, 2, 5, 10, 20, 50];
const MAX_X_TICK_COUNT = 7;

type ToCoordinate = (point: ChartPoint) => Coordinate;

function getIdealPoint({ position, idealSeconds }: Vertex): ChartPoint {
  return { position, seconds: idealSeconds };
}

/** One section is labelled by its question counts, and several by their names. */
function listXTicks(traces: readonly Trace[]) {
  if (traces.length > 1) {
    return traces.map(({ section, startPosition, endPosition }) => ({
      position: (startPosition + endPosition) / 2,
      label: section.name,
    }));
  }
  const [{ endPosition }] = traces;
  const step =
    X_TICK_STEPS.find(size => endPosition / size <= MAX_X_TICK_COUNT) ?? 100;
  return range(step, endPosition + 1, step).map(position => ({
    position,
    label: String(position),
  }));
}

function UnreachedBand({
  trace: { reachedPosition, endPosition },
  getX,
}: Pick<PlotProps, 'getX'> & { trace: Trace }) {
  const { colors } = useTheme();
  const left = getX(reachedPosition);
  const width = getX(endPosition) - left;
  const lines = [`${endPosition - reachedPosition} not`, 'reached'];
  return (
    width > 0 && (
      <>
        <Rect
          x={left}
          y={PLOT_TOP}
          width={width}
          height={PLOT_BOTTOM - PLOT_TOP}
          fill={colors.border}
        />
        {estimateMaxWidth(lines, fontSize) <= width &&
          lines.map((text, index) => (
            <SvgLabel
              key={text}
              x={left + width / 2}
              y={PLOT_BOTTOM - (lines.length - index) * lineHeight}
              text={text}
              color="text"
              isBold
            />
          ))}
      </>
    )
  );
}

function SectionTrace({
  trace,
  toCoordinate,
}: {
  trace: Trace;
  toCoordinate: ToCoordinate;
}) {
  const [expired, reached] = partition(trace.vertices, vertex =>
    Boolean(vertex.isExpiry),
  );
  return (
    <>
      {GAP_SIDES.map(side => {
        const edge = clipToSide(trace, side);
        const outline = [...edge, ...edge.map(getIdealPoint).reverse()];
        return (
          <GapArea
            key={side}
            side={side}
            coordinates={outline.map(toCoordinate)}
          />
        );
      })}
      <ChartLine
        kind="ideal"
        coordinates={trace.idealPoints.map(toCoordinate)}
      />
      <ChartLine kind="user" coordinates={reached.map(toCoordinate)} />
      <ChartLine
        kind="expiry"
        coordinates={[reached.at(-1)!, ...expired].map(toCoordinate)}
      />
      {trace.blankPoints.map(point => (
        <BlankMark key={point.position} at={toCoordinate(point)} />
      ))}
      {trace.checkpoints.map(checkpoint => (
        <CheckpointMark
          key={checkpoint.position}
          at={toCoordinate(checkpoint)}
          isMet={checkpoint.isMet}
        />
      ))}
    </>
  );
}

/** Plots the time used against the questions done, with the ideal line. */
export function CumulativePlot({ width, traces, gaps, getX }: PlotProps) {
  const { limitSeconds, ranOutOfTime } =
    traces.length === 1
      ? traces[0].section
      : { limitSeconds: undefined, ranOutOfTime: false };
  const maxSeconds = Math.max(
    limitSeconds ?? 60,
    ...traces
      .flatMap(trace => [...trace.vertices, ...trace.idealPoints])
      .map(point => point.seconds),
  );
  const getY = (seconds: number) =>
    PLOT_BOTTOM - (seconds / maxSeconds) * (PLOT_BOTTOM - PLOT_TOP);
  const toCoordinate: ToCoordinate = ({ position, seconds }) => [
    getX(position),
    getY(seconds),
  ];
  const getLevel = (seconds: number) =>
    [0, traces.at(-1)!.endPosition].map(position =>
      toCoordinate({ position, seconds }),
    );
  const minuteTicks = getAxisTicks(maxSeconds / 60).filter(
    minutes => 60 * minutes <= maxSeconds,
  );
  return (
    <Svg width={width} height={X_LABEL_Y + spacing.sm}>
      <SvgLabel x={0} y={lineHeight / 2} text="Minutes used" anchor="start" />
      {minuteTicks.map(minutes => (
        <ChartLine
          key={minutes}
          kind="grid"
          coordinates={getLevel(60 * minutes)}
        />
      ))}
      {minuteTicks.map(minutes => (
        <SvgLabel
          key={minutes}
          x={getX(0) - spacing.xs}
          y={getY(60 * minutes)}
          text={formatNumber(minutes)}
          anchor="end"
        />
      ))}
      {traces.map(trace => (
        <UnreachedBand key={trace.section.name} trace={trace} getX={getX} />
      ))}
      <ChartLine kind="axis" coordinates={getLevel(0)} />
      {limitSeconds !== undefined && (
        <>
          <ChartLine kind="axis" coordinates={getLevel(limitSeconds)} />
          <SvgLabel
            x={width}
            y={lineHeight / 2}
            text={`${ranOutOfTime ? 'Ran out at' : 'Limit:'} ${formatDuration(limitSeconds)}`}
            anchor="end"
            color={ranOutOfTime ? 'behind' : 'textBody'}
            isBold={ranOutOfTime}
          />
        </>
      )}
      {traces.map(trace => (
        <SectionTrace
          key={trace.section.name}
          trace={trace}
          toCoordinate={toCoordinate}
        />
      ))}
      {gaps.map(({ side, vertex }) => (
        <ChartLine
          key={side}
          kind={side}
          coordinates={[vertex, getIdealPoint(vertex)].map(toCoordinate)}
        />
      ))}
      {listXTicks(traces).map(({ position, label }) => (
        <SvgLabel
          key={label}
          x={getX(position)}
          y={X_TICK_Y}
          text={label}
          color="text"
        />
      ))}
      <SvgLabel
        x={(getX(0) + width) / 2}
        y={X_LABEL_Y}
        text="Questions reached"
      />
    </Svg>
  );
}
