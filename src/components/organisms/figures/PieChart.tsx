import { sumBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { BlockOfType } from '../../../content/types';
import { useFontScale } from '../../../hooks/useLayout';
import { seriesRoles, useTheme } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { Column, Row } from '../../atoms/Flex';
import { SvgLabel } from '../../atoms/SvgLabel';
import { Text } from '../../atoms/Text';
import { describePieChart, LETTERS } from './describeFigure';
import { Figure } from './Figure';

const RADIUS = 64;
const KEY_RADIUS = 10;
/** At the default text size. With less width beside the pie, the key moves below it. */
const MIN_KEY_WIDTH = 144;
const MAX_KEY_WIDTH = 200;

/** `turn` is the fraction of a full turn, clockwise from the top. */
function getPoint(turn: number, distance: number) {
  const angle = 2 * Math.PI * turn;
  return {
    x: RADIUS + distance * Math.sin(angle),
    y: RADIUS - distance * Math.cos(angle),
  };
}

function getSlicePath(startTurn: number, endTurn: number): string {
  const start = getPoint(startTurn, RADIUS);
  const end = getPoint(endTurn, RADIUS);
  const largeArcFlag = endTurn - startTurn > 0.5 ? 1 : 0;
  return `M${RADIUS} ${RADIUS} L${start.x} ${start.y} A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y} Z`;
}

export function PieChart({ block }: { block: BlockOfType<'pie'> }) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const sumSlices = (count: number) =>
    sumBy(block.slices.slice(0, count), slice => slice.value);
  const getTurn = (index: number) =>
    sumSlices(index) / sumSlices(block.slices.length);
  return (
    <Figure title={block.title} description={describePieChart(block)}>
      <Row gap="compact" wrap style={styles.chart}>
        <Svg width={2 * RADIUS} height={2 * RADIUS}>
          {block.slices.map(({ label }, index) => (
            <G key={label}>
              <Path
                d={getSlicePath(getTurn(index), getTurn(index + 1))}
                fill={colors[seriesRoles[index]]}
                stroke={colors.surface}
              />
              <SvgLabel
                {...getPoint(
                  (getTurn(index) + getTurn(index + 1)) / 2,
                  0.78 * RADIUS,
                )}
                text={LETTERS[index]}
                color="onSeries"
                isBold
              />
            </G>
          ))}
        </Svg>
        <Column
          gap="xs"
          style={[
            styles.key,
            {
              flexBasis: MIN_KEY_WIDTH * fontScale,
              maxWidth: MAX_KEY_WIDTH * fontScale,
            },
          ]}
        >
          {block.slices.map(({ label, value }, index) => (
            <Row key={label} gap="xs">
              <Svg width={2 * KEY_RADIUS} height={2 * KEY_RADIUS}>
                <Circle
                  cx={KEY_RADIUS}
                  cy={KEY_RADIUS}
                  r={KEY_RADIUS}
                  fill={colors[seriesRoles[index]]}
                />
                <SvgLabel
                  x={KEY_RADIUS}
                  y={KEY_RADIUS}
                  text={LETTERS[index]}
                  color="onSeries"
                  isBold
                />
              </Svg>
              <Text color="text" fill>
                {label}
              </Text>
              <Text variant="label">{`${formatNumber(value)}${block.unit ?? ''}`}</Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Figure>
  );
}

const styles = StyleSheet.create({
  chart: { justifyContent: 'center' },
  key: { flexGrow: 1, flexShrink: 1 },
});
