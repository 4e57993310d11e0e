import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import type { BlockOfType } from '../../../content/types';
import { useFontScale } from '../../../hooks/useLayout';
import { colors, radii, spacing, typography } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { describeSeriesChart } from './describeFigure';
import { Figure } from './Figure';
import { estimateMaxWidth, splitIntoWords } from './textWidth';

/** Dark, medium and light, so that the series differ without colour. */
const FILLS = [colors.navy, colors.lime, colors.quietFill];
/** At the default text size. The rest of the row is left for the value label. */
const MAX_BAR_PERCENT = 70;

/** Horizontal, so that every category and value has room for its label on a phone. */
export function BarChart({ block }: { block: BlockOfType<'bar'> }) {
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
        fill={FILLS[index]}
        stroke={colors.navy}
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
            <Text variant="caption" color="ink" style={categoryStyle}>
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
                        backgroundColor: FILLS[seriesIndex],
                      },
                    ]}
                  />
                  <Text variant="captionBold" color="ink">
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

const styles = StyleSheet.create({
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
    borderColor: colors.navy,
    borderTopRightRadius: radii.xs,
    borderBottomRightRadius: radii.xs,
  },
});
