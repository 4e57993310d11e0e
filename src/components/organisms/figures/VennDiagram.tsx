import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { BlockOfType } from '../../../content/types';
import { colors, radii, seriesColors, typography } from '../../../theme';
import { SvgLabel } from '../../atoms/SvgLabel';
import { describeVennDiagram } from './describeFigure';
import { Figure } from './Figure';
import { VENN_LAYOUTS, VENN_WIDTH } from './vennLayouts';

const DASH_PATTERNS = [undefined, [8, 4], [2, 3], undefined];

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

export function VennDiagram({ block }: { block: BlockOfType<'venn'> }) {
  const { height, shapes, labelPoints, outsidePoint } =
    VENN_LAYOUTS[block.sets.length];
  const legend = block.sets.map((label, index) => ({
    label,
    swatch: <Path d={shapes[index].swatchPath} {...getSetStyle(index)} />,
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
      <Svg width={VENN_WIDTH} height={height} style={styles.diagram}>
        <Rect
          x={1}
          y={1}
          width={VENN_WIDTH - 2}
          height={height - 2}
          rx={radii.sm}
          fill="none"
          stroke={colors.outline}
        />
        {shapes.map(({ path }, index) => (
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
    </Figure>
  );
}

const styles = StyleSheet.create({ diagram: { alignSelf: 'center' } });
