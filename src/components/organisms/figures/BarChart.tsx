import { View } from 'react-native';
import { Rect } from 'react-native-svg';
import type { BlockOfType } from '../../../content/types';
import { useFontScale } from '../../../hooks/useLayout';
import {
  barRoles,
  createThemedStyles,
  radii,
  spacing,
  typography,
  useTheme,
} from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { describeSeriesChart } from './describeFigure';
import { Figure } from './Figure';
import { estimateMaxWidth, splitIntoWords } from './textWidth';

/** At the default text size. The rest of the row is left for the value label. */
const MAX_BAR_PERCENT = 70;

/** Horizontal, so that every category and value has room for its label on a phone. */
export function BarChart({ block }: { block: BlockOfType<'bar'> }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const fontScale = useFontScale();
  const longestWordWidth = estimateMaxWidth(
    splitIntoWords([block.categoryLabel, ...block.categories]),
    typography.caption.fontSize * fontScale,
  );
  const categoryStyle = [styles.category, { minWidth: longestWordWidth }];
  const maxBarPercent = MAX_BAR_PERCENT / Math.max(1, fontScale);
  const maxValue = Math.max(...block.series.flatMap(series => series.values));
  const legend = block.series.map(({ name }, index) => ({
    label: name,
    swatch: (
      <Rect
        x={1}
        y={4}
        width={22}
        height={12}
        rx={2}
        fill={colors[barRoles[index]]}
        stroke={colors.barStrong}
      />
    ),
  }));
  return (
    <Figure
      title={block.title}
      description={describeSeriesChart(block)}
      legend={legend}
    >
      <View>
        <Row>
          <Text variant="captionBold" style={categoryStyle}>
            {block.categoryLabel}
          </Text>
          <Column fill style={[styles.axis, styles.valueLabel]}>
            <Text variant="captionBold">{block.valueLabel}</Text>
          </Column>
        </Row>
        {block.categories.map((category, categoryIndex) => (
          <Row key={category}>
            <Text variant="caption" color="text" style={categoryStyle}>
              {category}
            </Text>
            <Column gap="none" fill style={styles.axis}>
              {block.series.map(({ name, values }, seriesIndex) => (
                <Row key={name} gap="xs" wrap>
                  <View
                    style={[
                      styles.bar,
                      {
                        width: `${(maxBarPercent * values[categoryIndex]) / maxValue}%`,
                        backgroundColor: colors[barRoles[seriesIndex]],
                      },
                    ]}
                  />
                  <Text variant="captionBold" color="text">
                    {formatNumber(values[categoryIndex])}
                  </Text>
                </Row>
              ))}
            </Column>
          </Row>
        ))}
      </View>
    </Figure>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  category: { width: '28%', textAlign: 'right' },
  valueLabel: { paddingLeft: spacing.sm },
  axis: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
  bar: {
    height: 14,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.barStrong,
    borderTopRightRadius: radii.xs,
    borderBottomRightRadius: radii.xs,
  },
}));
