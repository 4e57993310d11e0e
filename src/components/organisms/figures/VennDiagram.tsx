import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { BlockOfType } from '../../../content/types';
import {
  createThemedStyles,
  MAX_FIXED_FONT_SCALE,
  radii,
  seriesRoles,
  spacing,
  useTheme,
} from '../../../theme';
import { Row } from '../../atoms/Flex';
import { SvgLabel } from '../../atoms/SvgLabel';
import { Text } from '../../atoms/Text';
import { describeVennDiagram } from './describeFigure';
import { Figure } from './Figure';
import { STIMULUS_VENN_SIZES } from './mixedVennLayouts';
import { findVennLayout } from './vennLayouts';
import type { VennLabels, VennLayout } from './vennRegions';

const DASH_PATTERNS = [undefined, [6, 3], [2, 2], undefined];

interface SetShapeProps {
  path: string;
  index: number;
  isSolid?: boolean;
}

export function SetShape({ path, index, isSolid }: SetShapeProps) {
  const color = useTheme().colors[seriesRoles[index]];
  return (
    <Path
      d={path}
      stroke={color}
      strokeWidth={2}
      strokeDasharray={isSolid ? undefined : DASH_PATTERNS[index]}
      fill={color}
      fillOpacity={0.07}
    />
  );
}

export function VennSvg({
  layout,
  labels: { regions, outside },
}: {
  layout: VennLayout;
  labels: VennLabels;
}) {
  const labels = [
    ...Object.entries(regions).map(([key, text]) => ({
      point: layout.labelPoints[key],
      text,
    })),
    { point: layout.outsidePoint, text: outside ?? '' },
  ].filter(({ text }) => text !== '');
  return (
    <Svg testID="venn" width={layout.width} height={layout.height}>
      {layout.paths.map((path, index) => (
        <SetShape
          key={path}
          path={path}
          index={index}
          isSolid={layout.hasSolidOutlines}
        />
      ))}
      {labels.map(({ point: [x, y], text }) => (
        <SvgLabel
          key={`${x},${y}`}
          x={x}
          y={y}
          text={text}
          size={layout.fontSize}
          color="text"
          isBold
        />
      ))}
    </Svg>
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

/** Two or three circles are named in place. Mixed shapes are named in a legend. */
export function VennDiagram({ block }: { block: BlockOfType<'venn'> }) {
  const styles = useStyles();
  const { sets } = block;
  const layout = findVennLayout(block) as VennLayout;
  const legend = layout.legendShapes?.map(({ swatchPath }, index) => ({
    label: sets[index],
    swatch: (
      <SetShape
        path={swatchPath}
        index={index}
        isSolid={layout.hasSolidOutlines}
      />
    ),
  }));
  return (
    <Figure
      title={block.title}
      description={describeVennDiagram(block)}
      legend={legend}
    >
      <View style={styles.frame}>
        {!legend && <SetNames sets={sets} indexes={[0, 1]} />}
        <VennSvg layout={layout} labels={block} />
        {!legend && sets.length === 3 && <SetNames sets={sets} indexes={[2]} />}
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
    width: STIMULUS_VENN_SIZES.width,
    paddingHorizontal: spacing.sm,
  },
}));
