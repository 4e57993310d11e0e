import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import type { BlockOfType } from '../../../content/types';
import { colors, radii } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { Column, Row } from '../../atoms/Flex';
import { Text } from '../../atoms/Text';
import { describeSeriesChart } from './describeFigure';
import { Figure } from './Figure';

/** Dark, medium and light, so that the series differ without colour. */
const FILLS = [colors.navy, colors.lime, colors.quietFill];
/** The rest of the row is left for the value label. */
const MAX_BAR_PERCENT = 70;

/** Horizontal, so that every category and value has room for its label on a phone. */
export function BarChart({ block }: { block: BlockOfType<'bar'> }) {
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
          <Text variant="caption" style={styles.category}>
            {block.categoryLabel}
          </Text>
          <Text variant="caption" fill>
            {block.valueLabel}
          </Text>
        </Row>
        {block.categories.map((category, categoryIndex) => (
          <Row key={category}>
            <Text variant="caption" color="ink" style={styles.category}>
              {category}
            </Text>
            <Column gap="none" fill style={styles.bars}>
              {block.series.map(({ name, values }, seriesIndex) => (
                <Row key={name} gap="xs" wrap>
                  <View
                    style={[
                      styles.bar,
                      {
                        width: `${(MAX_BAR_PERCENT * values[categoryIndex]) / maxValue}%`,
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
  bars: {
    paddingVertical: 5,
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
