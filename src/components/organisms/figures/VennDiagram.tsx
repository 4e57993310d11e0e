import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { BlockOfType } from '../../../content/types';
import {
  colors,
  MAX_FIXED_FONT_SCALE,
  radii,
  seriesColors,
  spacing,
  typography,
} from '../../../theme';
import { Row } from '../../atoms/Flex';
import { SvgLabel } from '../../atoms/SvgLabel';
import { Text } from '../../atoms/Text';
import { describeVennDiagram } from './describeFigure';
import { Figure } from './Figure';
import { VENN_LAYOUTS, VENN_WIDTH } from './vennLayouts';

const DASH_PATTERNS = [undefined, [6, 3], [2, 2], undefined];

function getSetStyle(index: number) {
  const color = seriesColors[index];
  return {
    stroke: color,
    strokeWidth: 2,
    strokeDasharray: DASH_PATTERNS[index],
    fill: color,
    fillOpacity: 0.07,
  };
}

function SetNames({ sets, indexes }: { sets: string[]; indexes: number[] }) {
  return (
    <Row gap="md" style={styles.names}>
      {indexes.map(index => (
        <Text
          key={index}
          variant="label"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          isCentred
          fill
          style={{ color: seriesColors[index] }}
        >
          {sets[index]}
        </Text>
      ))}
    </Row>
  );
}

/** Two or three circles are named in place. Four shapes are named in a legend. */
export function VennDiagram({ block }: { block: BlockOfType<'venn'> }) {
  const { sets } = block;
  const { height, paths, swatchPaths, labelPoints, outsidePoint } =
    VENN_LAYOUTS[sets.length];
  const legend = swatchPaths?.map((path, index) => ({
    label: sets[index],
    swatch: <Path d={path} {...getSetStyle(index)} />,
  }));
  const labels = Object.entries(block.regions).map(([key, text]) => ({
    point: labelPoints[key],
    text,
  }));
  if (block.outside) {
    labels.push({ point: outsidePoint, text: block.outside });
  }
  return (
    <Figure
      title={block.title}
      description={describeVennDiagram(block)}
      legend={legend}
    >
      <View style={styles.frame}>
        {!legend && <SetNames sets={sets} indexes={[0, 1]} />}
        <Svg testID="venn" width={VENN_WIDTH} height={height}>
          {paths.map((path, index) => (
            <Path key={path} d={path} {...getSetStyle(index)} />
          ))}
          {labels.map(({ point: [x, y], text }) => (
            <SvgLabel
              key={`${x},${y}`}
              x={x}
              y={y}
              text={text}
              size={typography.stem.fontSize}
              color={colors.ink}
              isBold
            />
          ))}
        </Svg>
        {sets.length === 3 && <SetNames sets={sets} indexes={[2]} />}
      </View>
    </Figure>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
  },
  names: {
    alignItems: 'flex-end',
    width: VENN_WIDTH,
    paddingHorizontal: spacing.sm,
  },
});
