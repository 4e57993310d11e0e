import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { type Theme, useTheme } from '../../../theme';

const RING_RADII = [138, 116, 94];

const createDrawings = ({ colors }: Theme) => ({
  // One path that forks three ways: to a tick, a flag and a skip arrow.
  triage: (
    <>
      <Path d="M0 48 V-8 M0 26 C0 12 -36 20 -36 2 M0 26 C0 12 36 20 36 2" />
      <Path d="M-47 -20 l8 8 l14 -16 M26 -29 l9 9 l-9 9 M38 -29 l9 9 l-9 9" />
      <Path d="M-6 -22 V-52 l20 8 l-20 8" fill={colors.onHeroAccent} />
    </>
  ),
  timing: (
    <>
      <Path d="M0 6 V-32 A38 38 0 0 1 33 25 Z" fill={colors.onHeroAccent} />
      <Circle cy={6} r={38} />
      <Path d="M-11 -46 H11 M0 -46 V-32 M29 -25 l7 -7" />
    </>
  ),
  reporting: (
    <>
      <Path d="M-42 -42 V42" />
      <Rect
        x={-30}
        y={-35}
        width={72}
        height={16}
        rx={5}
        fill={colors.onAccent}
      />
      <Rect
        x={-30}
        y={-8}
        width={46}
        height={16}
        rx={5}
        fill={colors.onHeroAccent}
      />
      <Rect x={-30} y={19} width={28} height={16} rx={5} />
    </>
  ),
});

export type DrawingName = keyof ReturnType<typeof createDrawings>;

export function Illustration({
  name,
  size,
}: {
  name: DrawingName;
  size: number;
}) {
  const theme = useTheme();
  const { colors } = theme;
  return (
    <Svg aria-hidden width="100%" height={size} viewBox="-140 -140 280 280">
      {RING_RADII.map(radius => (
        <Circle
          key={radius}
          r={radius}
          fill={colors.accent}
          fillOpacity={0.05}
          stroke={colors.accent}
          strokeOpacity={0.16}
        />
      ))}
      <Circle r={72} fill={colors.accent} />
      <G
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {createDrawings(theme)[name]}
      </G>
    </Svg>
  );
}
