// The marks that the two plots and the legend share. All coordinates are in points.
import { Circle, G, Path, Polygon, Polyline } from 'react-native-svg';
import { type ColorRole, tones, useTheme } from '../../../theme';
import type { GapSide } from './paceTraces';

export type Coordinate = [x: number, y: number];

const LINE_STYLES = {
  user: { color: 'heading', width: 2 },
  ideal: { color: 'outline', width: 1.5, dashes: [5, 3] },
  expiry: { color: 'behind', width: 2, dashes: [2, 3] },
  behind: { color: 'behind', width: 2 },
  ahead: { color: 'ahead', width: 2 },
  axis: { color: 'outline', width: 1 },
  grid: { color: 'border', width: 1 },
} satisfies Record<string, LineStyle>;

interface LineStyle {
  color: ColorRole;
  width: number;
  dashes?: number[];
}

function formatCoordinates(coordinates: readonly Coordinate[]): string {
  return coordinates
    .map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

export function ChartLine({
  kind,
  coordinates,
}: {
  kind: keyof typeof LINE_STYLES;
  coordinates: readonly Coordinate[];
}) {
  const { colors } = useTheme();
  const { color, width, dashes }: LineStyle = LINE_STYLES[kind];
  return (
    coordinates.length > 1 && (
      <Polyline
        points={formatCoordinates(coordinates)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={width}
        strokeLinejoin="round"
        strokeDasharray={dashes}
      />
    )
  );
}

export function GapArea({
  side,
  coordinates,
}: {
  side: GapSide;
  coordinates: readonly Coordinate[];
}) {
  const { colors } = useTheme();
  return (
    coordinates.length > 2 && (
      <Polygon
        points={formatCoordinates(coordinates)}
        fill={colors[tones[side].background]}
      />
    )
  );
}

export function BlankMark({ at: [x, y] }: { at: Coordinate }) {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={3.5}
      fill={colors.surface}
      stroke={colors.heading}
      strokeWidth={1.5}
    />
  );
}

/** A tick in a disc if the checkpoint was met, otherwise a cross. */
export function CheckpointMark({
  at: [x, y],
  isMet,
}: {
  at: Coordinate;
  isMet: boolean;
}) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={7} fill={isMet ? colors.good : colors.danger} />
      <Path
        d={isMet ? 'M-3 0l2 2.5l4 -5' : 'M-2.5 -2.5l5 5m0 -5l-5 5'}
        fill="none"
        stroke={colors.surface}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </G>
  );
}
