import { Circle, Polyline, Rect } from 'react-native-svg';
import { seriesRoles, useTheme } from '../../../theme';
import { MARKER_RADIUS } from './valueLabels';

// The first series is solid with filled circles. The second is dashed with hollow squares.

interface LineProps {
  seriesIndex: number;
  points: [x: number, y: number][];
}

export function SeriesLine({ seriesIndex, points }: LineProps) {
  const { colors } = useTheme();
  return (
    <Polyline
      points={points.map(([x, y]) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={colors[seriesRoles[seriesIndex]]}
      strokeWidth={2.5}
      strokeLinejoin="round"
      strokeDasharray={seriesIndex === 0 ? undefined : [5, 4]}
    />
  );
}

interface MarkerProps {
  seriesIndex: number;
  x: number;
  y: number;
}

export function SeriesMarker({ seriesIndex, x, y }: MarkerProps) {
  const { colors } = useTheme();
  const color = colors[seriesRoles[seriesIndex]];
  if (seriesIndex === 0) {
    return (
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={color} stroke={color} />
    );
  }
  return (
    <Rect
      x={x - MARKER_RADIUS}
      y={y - MARKER_RADIUS}
      width={2 * MARKER_RADIUS}
      height={2 * MARKER_RADIUS}
      fill={colors.surface}
      stroke={color}
      strokeWidth={1.5}
    />
  );
}
