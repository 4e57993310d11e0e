import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFontScale } from '../../hooks/useLayout';
import type { Score } from '../../modules/reports/score';
import { typography, useTheme } from '../../theme';
import { formatMarks, formatScore } from '../../utils/format';
import { SvgLabel } from '../atoms/SvgLabel';

const SIZE = 64;
const STROKE_WIDTH = 5;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: CENTRE,
  cy: CENTRE,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function ScoreRing({ score }: { score: Score }) {
  const { colors } = useTheme();
  const scaledSize = SIZE * useFontScale();
  return (
    <View accessible role="img" aria-label={`${formatScore(score)} marks`}>
      <Svg
        width={scaledSize}
        height={scaledSize}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
      >
        <Circle {...CIRCLE} stroke={colors.quietFill} />
        <Circle
          {...CIRCLE}
          stroke={colors.accent}
          strokeDasharray={[
            (CIRCUMFERENCE * score.marks) / score.marksAvailable,
            CIRCUMFERENCE,
          ]}
          transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
        />
        <SvgLabel
          x={CENTRE}
          y={CENTRE - 7}
          text={formatMarks(score.marks)}
          size={typography.title.fontSize}
          color="heading"
          isBold
        />
        <SvgLabel
          x={CENTRE}
          y={CENTRE + 11}
          text={`of ${score.marksAvailable}`}
        />
      </Svg>
    </View>
  );
}
