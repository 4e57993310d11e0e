import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { BlockOfType } from '../../../content/types';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  seriesRoles,
  spacing,
  typography,
  useTheme,
} from '../../../theme';
import { Row } from '../../atoms/Flex';
import { SvgLabel } from '../../atoms/SvgLabel';
import { Text } from '../../atoms/Text';
import { describeVennDiagram } from './describeFigure';
import { Figure } from './Figure';
import { VENN_LAYOUTS, VENN_WIDTH } from './vennLayouts';

const DASH_PATTERNS = [undefined, [6, 3], [2, 2], undefined];

function SetShape({ path, index }: { path: string; index: number }) {
  const color = useTheme().colors[seriesRoles[index]];
  return (
    <Path
      d={path}
      stroke={color}
      strokeWidth={2}
      strokeDasharray={DASH_PATTERNS[index]}
      fill={color}
      fillOpacity={0.07}
    />
  );
}

function SetNames({ sets, indexes }: { sets: string[]; indexes: number[] }) {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.names}>
      {indexes.map(index => (
        <Text
          key={index}
          variant="label"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          isCentred
          fill
          color={seriesRoles[index]}
        >
          {sets[index]}
        </Text>
      ))}
    </Row>
  );
}

/** Two or three circles are named in place. Four shapes are named in a legend. */
export function VennDiagram({ block }: { block: BlockOfType<'venn'> }) {
  const styles = useStyles();
  const { sets } = block;
  const { height, paths, swatchPaths, labelPoints, outsidePoint } =
    VENN_LAYOUTS[sets.length];
  const legend = swatchPaths?.map((path, index) => ({
    label: sets[index],
    swatch: <SetShape path={path} index={index} />,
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
            <SetShape key={path} path={path} index={index} />
          ))}
          {labels.map(({ point: [x, y], text }) => (
            <SvgLabel
              key={`${x},${y}`}
              x={x}
              y={y}
              text={text}
              size={typography.stem.fontSize}
              color="text"
              isBold
            />
          ))}
        </Svg>
        {sets.length === 3 && <SetNames sets={sets} indexes={[2]} />}
      </View>
    </Figure>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
}));
